import { readBuildConfiguration } from './read-build-configuration'

/** Fails a build whose app would fail at launch, or would be released without a relay. */
export function validateBuildEnvironment(): void {
	const { relayUrls } = readBuildConfiguration()
	// Expo CLI sets NODE_ENV when Gradle or Xcode asks it for a release bundle.
	const isRelease =
		process.env.NODE_ENV === 'production' &&
		process.env.SEALPOST_BUNDLE_CHECK !== '1'
	if (isRelease && relayUrls.length === 0) {
		throw new Error(
			'EXPO_PUBLIC_RELAY_URLS is empty, but a release build needs at least one wss:// relay URL. See docs/phone-builds.md.'
		)
	}
}
