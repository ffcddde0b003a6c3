import {
	allowScreenCaptureAsync,
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync
} from 'expo-screen-capture'
import { Platform } from 'react-native'

import type { Logger, ScreenCapture } from '@/types/device.type'

const MAXIMUM_BLUR_INTENSITY = 1

export function createScreenCapture(logger: Logger): ScreenCapture {
	const logFailure = (): void =>
		logger.logWarning('screen_capture_protection_failed')
	let requestCount = 0

	// The module offers this on iOS only; a config plugin does it for Android.
	if (Platform.OS === 'ios')
		enableAppSwitcherProtectionAsync(MAXIMUM_BLUR_INTENSITY).catch(
			logFailure
		)

	return {
		preventCapture() {
			// The module allows capture again once every key is released.
			requestCount += 1
			const key = `request-${requestCount}`
			preventScreenCaptureAsync(key).catch(logFailure)
			return () => void allowScreenCaptureAsync(key).catch(logFailure)
		}
	}
}
