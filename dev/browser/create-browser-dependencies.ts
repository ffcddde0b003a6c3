import type { AppDependencies } from '@/types/dependencies.type'
import type { Observable } from '@/types/subscription.type'

import { createAppState } from '@/libs/device/app-state.adapter'
import { createClock } from '@/libs/device/clock.adapter'
import { createLogger } from '@/libs/device/logger.adapter'
import { createSocketFactory } from '@/libs/device/socket.adapter'

import { createDevelopmentConfiguration } from '../development.config'
import { createControllableValue } from '../device/controllable-value'
import {
	createMemoryBackgroundTask,
	createMemoryNotifications
} from '../device/memory-notifications'
import { createMemoryScreenCapture } from '../device/memory-system'

import { createBrowserCamera } from './browser-camera'
import { createBrowserCryptoProvider } from './browser-crypto'
import {
	createBrowserBiometrics,
	createBrowserDatabaseStorage,
	createBrowserStorage
} from './browser-storage'
import type { PreviewOptions } from './preview-options'

function createBrowserConnectivity(): Observable<boolean> {
	const connectivity = createControllableValue(navigator.onLine)
	addEventListener('online', () => connectivity.setValue(true))
	addEventListener('offline', () => connectivity.setValue(false))
	return connectivity
}

export async function createBrowserDependencies(
	options: PreviewOptions
): Promise<AppDependencies> {
	const { profile } = options
	const camera = createBrowserCamera(options.cameraPermission)
	return {
		configuration: createDevelopmentConfiguration(options.relayUrls),
		secureStorage: createBrowserStorage(profile, 'secure'),
		keyValueStorage: createBrowserStorage(profile, 'key-value'),
		databaseStorage: await createBrowserDatabaseStorage(profile),
		crypto: createBrowserCryptoProvider(),
		clock: createClock(() => performance.now()),
		logger: createLogger(console),
		connectivity: createBrowserConnectivity(),
		appState: createAppState(),
		createSocket: createSocketFactory(WebSocket),
		fetch: (input, requestOptions) => fetch(input, requestOptions),
		camera,
		biometrics: createBrowserBiometrics(profile, options.hasBiometrics),
		notifications: createMemoryNotifications(),
		backgroundTask: createMemoryBackgroundTask(),
		clipboard: {
			readText: () => navigator.clipboard.readText(),
			writeText: text => navigator.clipboard.writeText(text)
		},
		haptics: { playHaptic: () => undefined },
		screenCapture: createMemoryScreenCapture(),
		links: {
			getInitialUrl: async () => options.initialLink,
			subscribe: () => () => undefined,
			openUrl: async url =>
				void open(url, '_blank', 'noopener,noreferrer'),
			openSystemSettings: async () => camera.changePermission()
		},
		hideSplashScreen: () => undefined,
		getDeviceLocale: () => navigator.language
	}
}
