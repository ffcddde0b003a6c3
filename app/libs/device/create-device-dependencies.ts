import AsyncStorage from '@react-native-async-storage/async-storage'
import { getLocales } from 'expo-localization'
import * as SplashScreen from 'expo-splash-screen'
import QuickCrypto from 'react-native-quick-crypto'

import type {
	AppDependencies,
	BuildConfiguration
} from '@/types/dependencies.type'

import { createAppState } from './app-state.adapter'
import { createBackgroundTask } from './background-task.adapter'
import { createBiometrics } from './biometrics.adapter'
import { createCamera } from './camera.adapter'
import { createClipboard } from './clipboard.adapter'
import { createClock } from './clock.adapter'
import { createConnectivity } from './connectivity.adapter'
import { createCryptoProvider } from './crypto.adapter'
import { createDatabaseStorage } from './database.adapter'
import { createHaptics } from './haptics.adapter'
import { createLinks } from './links.adapter'
import { createLogger } from './logger.adapter'
import { getMonotonicTimeMs } from './monotonic-time.adapter'
import { createNotifications } from './notifications.adapter'
import { getRandomBytes } from './random.adapter'
import { createScreenCapture } from './screen-capture.adapter'
import { createSecureStorage } from './secure-storage.adapter'
import { createSocketFactory } from './socket.adapter'

/** Call it while the entry module is evaluated: later, the splash screen has already gone. */
export function createDeviceDependencies(
	configuration: BuildConfiguration
): AppDependencies {
	const logger = createLogger(console)
	const appState = createAppState()
	SplashScreen.preventAutoHideAsync().catch(() =>
		logger.logWarning('splash_screen_failed')
	)

	return {
		configuration,
		secureStorage: createSecureStorage(),
		keyValueStorage: AsyncStorage,
		databaseStorage: createDatabaseStorage(),
		crypto: { ...createCryptoProvider(QuickCrypto), getRandomBytes },
		clock: createClock(getMonotonicTimeMs),
		logger,
		connectivity: createConnectivity(appState, logger),
		appState,
		createSocket: createSocketFactory(WebSocket),
		fetch: (input, options) => fetch(input, options),
		camera: createCamera(),
		biometrics: createBiometrics(),
		notifications: createNotifications(),
		backgroundTask: createBackgroundTask(),
		clipboard: createClipboard(),
		haptics: createHaptics(),
		screenCapture: createScreenCapture(logger),
		links: createLinks(),
		getDeviceLocale: () => getLocales()[0].languageTag,
		hideSplashScreen: () => SplashScreen.hide()
	}
}
