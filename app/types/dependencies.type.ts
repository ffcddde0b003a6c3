import type { CryptoProvider } from '@sealpost/core'

import type {
	AppState,
	BackgroundTask,
	Biometrics,
	Camera,
	Clipboard,
	Clock,
	Haptics,
	Links,
	Logger,
	Notifications,
	ScreenCapture,
	SocketFactory
} from './device.type'
import type {
	DatabaseStorage,
	KeyValueStorage,
	SecureStorage
} from './storage.type'
import type { Observable } from './subscription.type'

export interface BuildConfiguration {
	/** The default relays, in order of preference. */
	relayUrls: readonly string[]
	/** URL protocols accepted for a relay, such as `wss:`. */
	relayProtocols: readonly string[]
	assistantAddress: string
	exchangerAddress: string
}

/** Everything that differs between a phone, the browser preview and a test. */
export interface AppDependencies {
	configuration: BuildConfiguration
	secureStorage: SecureStorage
	keyValueStorage: KeyValueStorage
	databaseStorage: DatabaseStorage
	crypto: CryptoProvider
	clock: Clock
	logger: Logger
	/** Whether the device has a network connection. */
	connectivity: Observable<boolean>
	appState: Observable<AppState>
	createSocket: SocketFactory
	fetch: typeof fetch
	camera: Camera
	biometrics: Biometrics
	notifications: Notifications
	backgroundTask: BackgroundTask
	clipboard: Clipboard
	haptics: Haptics
	screenCapture: ScreenCapture
	links: Links
	/** The device's BCP 47 language tag, such as `en-US`. */
	getDeviceLocale(): string
	/** The splash screen stays visible until this is called. */
	hideSplashScreen(): void
}
