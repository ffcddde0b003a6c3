import initSqlJs from 'sql.js'

import type { AppDependencies } from '@/types/dependencies.type'
import type { AppState } from '@/types/device.type'

import { createDevelopmentConfiguration } from '../development.config'
import {
	type ControllableValue,
	createControllableValue
} from '../device/controllable-value'
import {
	type MemoryBiometrics,
	createMemoryBiometrics
} from '../device/memory-biometrics'
import { type MemoryCamera, createMemoryCamera } from '../device/memory-camera'
import {
	type MemoryBackgroundTask,
	type MemoryNotifications,
	createMemoryBackgroundTask,
	createMemoryNotifications
} from '../device/memory-notifications'
import {
	type MemoryStorage,
	createMemoryStorage
} from '../device/memory-storage'
import {
	type MemoryClipboard,
	type MemoryLinks,
	type MemoryScreenCapture,
	type RecordingHaptics,
	type RecordingLogger,
	createMemoryClipboard,
	createMemoryLinks,
	createMemoryScreenCapture,
	createRecordingHaptics,
	createRecordingLogger
} from '../device/memory-system'
import { type OffsetClock, createOffsetClock } from '../device/offset-clock'
import {
	type SqlJsDatabaseStorage,
	createSqlJsDatabaseStorage
} from '../device/sql-js-database'

import { createTestCryptoProvider } from './test-crypto'

/** `AppDependencies` with the controls of each stand-in. */
export interface DeviceStandIns extends AppDependencies {
	secureStorage: MemoryStorage
	keyValueStorage: MemoryStorage
	databaseStorage: SqlJsDatabaseStorage
	clock: OffsetClock
	logger: RecordingLogger
	connectivity: ControllableValue<boolean>
	appState: ControllableValue<AppState>
	camera: MemoryCamera
	biometrics: MemoryBiometrics
	notifications: MemoryNotifications
	backgroundTask: MemoryBackgroundTask
	clipboard: MemoryClipboard
	haptics: RecordingHaptics
	screenCapture: MemoryScreenCapture
	links: MemoryLinks
}

/** By default no relay is reachable: every socket closes and every `fetch` rejects. */
export async function createDeviceStandIns(
	overrides: Partial<DeviceStandIns> = {}
): Promise<DeviceStandIns> {
	return {
		configuration: createDevelopmentConfiguration(['wss://relay-1.test']),
		secureStorage: createMemoryStorage('secureStorage'),
		keyValueStorage: createMemoryStorage('keyValueStorage'),
		databaseStorage: createSqlJsDatabaseStorage({
			sqlJs: await initSqlJs()
		}),
		crypto: createTestCryptoProvider(),
		clock: createOffsetClock(),
		logger: createRecordingLogger(),
		connectivity: createControllableValue(true),
		appState: createControllableValue<AppState>('active'),
		createSocket(_url, handlers) {
			void Promise.resolve().then(handlers.onClose)
			return { send: () => undefined, close: () => undefined }
		},
		fetch: () => Promise.reject(new TypeError('Network request failed')),
		camera: createMemoryCamera(),
		biometrics: createMemoryBiometrics(),
		notifications: createMemoryNotifications(),
		backgroundTask: createMemoryBackgroundTask(),
		clipboard: createMemoryClipboard(),
		haptics: createRecordingHaptics(),
		screenCapture: createMemoryScreenCapture(),
		links: createMemoryLinks(),
		hideSplashScreen: () => undefined,
		getDeviceLocale: () => 'en-US',
		...overrides
	}
}
