import type { AppDependencies } from '@/types/dependencies.type'
import type { AppState } from '@/types/device.type'

import { createDevelopmentConfiguration } from '../development.config'

import { createControllableValue } from './controllable-value'
import { createMemoryBiometrics } from './memory-biometrics'
import { createMemoryCamera } from './memory-camera'
import {
	createMemoryBackgroundTask,
	createMemoryNotifications
} from './memory-notifications'
import { createMemoryStorage } from './memory-storage'
import {
	createMemoryClipboard,
	createMemoryLinks,
	createMemoryScreenCapture,
	createRecordingHaptics,
	createRecordingLogger
} from './memory-system'

/** The stand-ins that need neither Node.js nor WebAssembly, so that they also run on Hermes. */
export function createMemoryStandIns() {
	return {
		configuration: createDevelopmentConfiguration(['wss://relay-1.test']),
		secureStorage: createMemoryStorage('secureStorage'),
		keyValueStorage: createMemoryStorage('keyValueStorage'),
		logger: createRecordingLogger(),
		connectivity: createControllableValue(true),
		appState: createControllableValue<AppState>('active'),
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
		getDeviceLocale: () => 'en-US'
	} satisfies Partial<AppDependencies>
}
