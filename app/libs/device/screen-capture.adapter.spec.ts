import {
	enableAppSwitcherProtectionAsync,
	preventScreenCaptureAsync
} from 'expo-screen-capture'
import { Platform } from 'react-native'

import { createScreenCapture } from './screen-capture.adapter'

const mockActiveKeys = new Set()

jest.mock('react-native', () => ({ Platform: { OS: 'android' } }))
jest.mock('expo-screen-capture', () => ({
	enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
	preventScreenCaptureAsync: jest.fn(async key => mockActiveKeys.add(key)),
	allowScreenCaptureAsync: async key => mockActiveKeys.delete(key)
}))

const logger = { logWarning: jest.fn() }

beforeEach(() => {
	mockActiveKeys.clear()
	jest.clearAllMocks()
})

it.each([
	['ios', 1],
	['android', 0]
])(
	'on %s, enables the app switcher protection %i times',
	(platform, callCount) => {
		Platform.OS = platform

		createScreenCapture(logger)

		expect(enableAppSwitcherProtectionAsync).toHaveBeenCalledTimes(
			callCount
		)
	}
)

it('prevents capture until the last of two screens releases it', () => {
	const screenCapture = createScreenCapture(logger)
	const releaseFunctions = [
		screenCapture.preventCapture(),
		screenCapture.preventCapture()
	]

	const activeCounts = releaseFunctions.map(releaseCapture => {
		releaseCapture()
		return mockActiveKeys.size
	})

	expect(activeCounts).toEqual([1, 0])
})

it('logs a failure to prevent capture', async () => {
	preventScreenCaptureAsync.mockRejectedValueOnce(new Error('no activity'))

	createScreenCapture(logger).preventCapture()
	await new Promise(setImmediate)

	expect(logger.logWarning).toHaveBeenCalledWith(
		'screen_capture_protection_failed'
	)
})
