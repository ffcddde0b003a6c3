import { execFileSync } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import path from 'node:path'

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..')
const PERMISSION_PATTERN = /<uses-permission[^>]*android:name="([^"]+)"/g

function introspectConfiguration() {
	const output = execFileSync(
		process.execPath,
		[
			require.resolve('expo/bin/cli'),
			'config',
			'--type',
			'introspect',
			'--json'
		],
		{
			cwd: PROJECT_DIRECTORY,
			env: {
				PATH: process.env.PATH,
				EXPO_OFFLINE: '1',
				EXPO_NO_DOTENV: '1',
				EXPO_NO_TELEMETRY: '1'
			}
		}
	)
	return JSON.parse(output)._internal.modResults
}

/** Gradle merges these manifests into the app's, which introspection does not show. */
function readLibraryPermissions() {
	const { packages } = JSON.parse(
		readFileSync(path.join(PROJECT_DIRECTORY, 'package-lock.json'))
	)
	return Object.keys(packages)
		.filter(directory => directory.includes('node_modules/'))
		.map(directory =>
			path.join(
				PROJECT_DIRECTORY,
				directory,
				'android/src/main/AndroidManifest.xml'
			)
		)
		.filter(manifestPath => existsSync(manifestPath))
		.flatMap(manifestPath =>
			[
				...readFileSync(manifestPath, 'utf8').matchAll(
					PERMISSION_PATTERN
				)
			].map(match => match[1])
		)
}

const { android, ios } = introspectConfiguration()
const { manifest } = android.manifest
const [application] = manifest.application

it('requests no Android permission for contacts, location, microphone or media', () => {
	const entries = manifest['uses-permission'].map(entry => entry.$)
	const permissions = new Set([
		...entries.map(entry => entry['android:name']),
		...readLibraryPermissions()
	])
	for (const entry of entries)
		if (entry['tools:node'] === 'remove')
			permissions.delete(entry['android:name'])

	expect(
		[...permissions]
			.map(name => name.replace('android.permission.', ''))
			.sort()
	).toEqual([
		'ACCESS_NETWORK_STATE',
		'CAMERA',
		'DETECT_SCREEN_CAPTURE',
		'INTERNET',
		'POST_NOTIFICATIONS',
		'RECEIVE_BOOT_COMPLETED',
		'USE_BIOMETRIC',
		'USE_FINGERPRINT',
		'VIBRATE',
		'WAKE_LOCK'
	])
})

it('declares no iOS usage of contacts, location, microphone or photos', () => {
	const usageKeys = Object.keys(ios.infoPlist).filter(key =>
		key.endsWith('UsageDescription')
	)

	// expo-dev-launcher adds the local network key and removes it from release builds.
	expect(usageKeys.sort()).toEqual([
		'NSCameraUsageDescription',
		'NSFaceIDUsageDescription',
		'NSLocalNetworkUsageDescription'
	])
})

it.each(['android', 'apple'])('links the native clock on %s', platform => {
	const output = execFileSync(
		process.execPath,
		[
			require.resolve('expo/bin/autolinking'),
			'resolve',
			'--platform',
			platform,
			'--json'
		],
		{ cwd: PROJECT_DIRECTORY }
	)

	const linkedModule = JSON.parse(output).modules.find(
		({ packageName }) => packageName === 'monotonic-clock'
	)

	expect(JSON.stringify(linkedModule)).toContain('MonotonicClockModule')
})

it('has no push entitlement', () => {
	expect(ios.entitlements).not.toHaveProperty('aps-environment')
})

it('has no background mode for remote notifications', () => {
	expect(ios.infoPlist.UIBackgroundModes).toEqual(['fetch', 'processing'])
})

it('turns Android backups off', () => {
	expect(application.$['android:allowBackup']).toBe('false')
})

it('allows no cleartext traffic to the internet', () => {
	expect(application.$).not.toHaveProperty('android:usesCleartextTraffic')
	expect(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(
		false
	)
})

it('compiles SQLCipher on both platforms', () => {
	expect(android.gradleProperties).toContainEqual({
		type: 'property',
		key: 'expo.sqlite.useSQLCipher',
		value: 'true'
	})
	expect(ios.podfileProperties['expo.sqlite.useSQLCipher']).toBe('true')
})

it('turns over-the-air updates off', () => {
	expect(application['meta-data']).toContainEqual({
		$: {
			'android:name': 'expo.modules.updates.ENABLED',
			'android:value': 'false'
		}
	})
	expect(ios.expoPlist.EXUpdatesEnabled).toBe(false)
})

it.each(['adm', 'bitcoin', 'ethereum', 'dogecoin', 'dash'])(
	'opens %s: links',
	scheme => {
		const intentData = application.activity[0]['intent-filter'].flatMap(
			filter => filter.data ?? []
		)

		expect(intentData).toContainEqual({ $: { 'android:scheme': scheme } })
		expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
			scheme
		)
	}
)
