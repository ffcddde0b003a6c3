// Expo compiles only this file; tsx compiles the TypeScript that it imports.
import 'tsx/cjs'

import type { ExpoConfig } from 'expo/config'

import { validateBuildEnvironment } from './app/libs/build-configuration/validate-build-environment'
import { NOTIFICATION_ICON_NAME } from './app/libs/device/notification-icon.constant'
import { version } from './package.json'

const APPLICATION_ID = 'org.sealpost.app'
const BRAND_COLOR = '#7A45F0'
const SPLASH_BACKGROUND_COLOR = '#161320'

const PERMISSION_TEXTS = {
	en: {
		NSCameraUsageDescription:
			'Sealpost uses the camera only to scan QR codes.',
		NSFaceIDUsageDescription:
			'Sealpost uses Face ID to unlock your account.'
	},
	ru: {
		NSCameraUsageDescription:
			'Sealpost использует камеру только для сканирования QR-кодов.',
		NSFaceIDUsageDescription:
			'Sealpost использует Face ID для разблокировки аккаунта.'
	}
}

/** Requested by the template or by a library, for features that the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
	'ACCESS_NOTIFICATION_POLICY',
	'ACCESS_WIFI_STATE',
	'FOREGROUND_SERVICE',
	'READ_EXTERNAL_STORAGE',
	'READ_MEDIA_IMAGES',
	'RECORD_AUDIO',
	'SCHEDULE_EXACT_ALARM',
	'SYSTEM_ALERT_WINDOW',
	'WRITE_EXTERNAL_STORAGE'
]

const PLUGINS: ExpoConfig['plugins'] = [
	'expo-background-task',
	[
		'expo-camera',
		{
			cameraPermission: PERMISSION_TEXTS.en.NSCameraUsageDescription,
			microphonePermission: false,
			recordAudioAndroid: false
		}
	],
	[
		'expo-local-authentication',
		{ faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription }
	],
	['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
	// Its backup rules also keep the keystore's values and the database out of a device transfer.
	[
		'expo-secure-store',
		{ faceIDPermission: PERMISSION_TEXTS.en.NSFaceIDUsageDescription }
	],
	[
		'expo-splash-screen',
		{
			image: './app/assets/splash-icon.png',
			imageWidth: 112,
			backgroundColor: SPLASH_BACKGROUND_COLOR
		}
	],
	['expo-sqlite', { useSQLCipher: true }],
	[
		'react-native-notify-kit',
		{
			android: {
				icons: [
					{
						name: NOTIFICATION_ICON_NAME,
						path: './app/assets/notification-icon.png',
						type: 'small'
					}
				]
			}
		}
	],
	'react-native-quick-crypto',
	'./app/libs/config-plugins/with-privacy-protection.ts'
]

export default function createExpoConfig(): ExpoConfig {
	validateBuildEnvironment()
	return {
		name: 'Sealpost',
		slug: 'sealpost',
		version,
		platforms: ['android', 'ios'],
		orientation: 'portrait',
		icon: './app/assets/icon.png',
		scheme: ['adm', 'bitcoin', 'ethereum', 'dogecoin', 'dash'],
		// Code that handles keys changes only through a signed store release.
		updates: { enabled: false },
		locales: {
			en: { ios: PERMISSION_TEXTS.en },
			ru: { ios: PERMISSION_TEXTS.ru }
		},
		android: {
			package: APPLICATION_ID,
			allowBackup: false,
			adaptiveIcon: {
				foregroundImage: './app/assets/adaptive-icon.png',
				monochromeImage: './app/assets/monochrome-icon.png',
				backgroundColor: BRAND_COLOR
			},
			blockedPermissions: BLOCKED_ANDROID_PERMISSIONS.map(
				name => `android.permission.${name}`
			)
		},
		ios: {
			bundleIdentifier: APPLICATION_ID,
			userInterfaceStyle: 'automatic',
			infoPlist: {
				CFBundleAllowMixedLocalizations: true,
				// Development builds reach Metro and the stand-in relay on the local network.
				NSAppTransportSecurity: {
					NSAllowsArbitraryLoads: false,
					NSAllowsLocalNetworking: true
				}
			}
		},
		plugins: PLUGINS
	}
}
