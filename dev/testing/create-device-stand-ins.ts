import initSqlJs from 'sql.js'

import type { AppDependencies } from '@/types/dependencies.type'
import type { AppState } from '@/types/device.type'

import type { ControllableValue } from '../device/controllable-value'
import { createMemoryStandIns } from '../device/create-memory-stand-ins'
import type { MemoryBiometrics } from '../device/memory-biometrics'
import type { MemoryCamera } from '../device/memory-camera'
import type {
	MemoryBackgroundTask,
	MemoryNotifications
} from '../device/memory-notifications'
import type { MemoryStorage } from '../device/memory-storage'
import type {
	MemoryClipboard,
	MemoryLinks,
	MemoryScreenCapture,
	RecordingHaptics,
	RecordingLogger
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
		...createMemoryStandIns(),
		databaseStorage: createSqlJsDatabaseStorage({
			sqlJs: await initSqlJs()
		}),
		crypto: createTestCryptoProvider(),
		clock: createOffsetClock(),
		createSocket(_url, handlers) {
			void Promise.resolve().then(handlers.onClose)
			return { send: () => undefined, close: () => undefined }
		},
		...overrides
	}
}
