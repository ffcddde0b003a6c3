import * as ExpoHaptics from 'expo-haptics'

import { createHaptics } from './haptics.adapter'

jest.mock('expo-haptics', () => ({
	ImpactFeedbackStyle: { Light: 'light', Medium: 'medium' },
	NotificationFeedbackType: { Success: 'success', Error: 'error' },
	impactAsync: jest.fn(async () => undefined),
	notificationAsync: jest.fn(async () => undefined),
	selectionAsync: jest.fn(async () => undefined)
}))

it.each([
	['light', 'impactAsync'],
	['medium', 'impactAsync'],
	['success', 'notificationAsync'],
	['error', 'notificationAsync']
])('plays %s with %s', (kind, functionName) => {
	createHaptics().playHaptic(kind)

	expect(ExpoHaptics[functionName]).toHaveBeenLastCalledWith(kind)
})

it('handles the rejection of a device without haptics', () => {
	const rejection = Promise.reject(new Error('unavailable'))
	const catchSpy = jest.spyOn(rejection, 'catch')
	ExpoHaptics.selectionAsync.mockReturnValueOnce(rejection)

	createHaptics().playHaptic('selection')

	expect(catchSpy).toHaveBeenCalled()
})
