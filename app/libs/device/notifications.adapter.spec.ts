import notifee, { AuthorizationStatus } from 'react-native-notify-kit'

import { createNotifications } from './notifications.adapter'

jest.mock('react-native-notify-kit', () => ({
	__esModule: true,
	AuthorizationStatus: {
		NOT_DETERMINED: -1,
		DENIED: 0,
		AUTHORIZED: 1,
		PROVISIONAL: 2
	},
	AndroidImportance: { HIGH: 4 },
	AndroidVisibility: { PRIVATE: 0 },
	default: {
		onBackgroundEvent: jest.fn(),
		requestPermission: jest.fn(),
		createChannel: jest.fn(async channel => channel.id),
		displayNotification: jest.fn()
	}
}))

const CONTENT = { title: 'Sealpost', body: 'New message' }
const notifications = createNotifications()

beforeEach(() => jest.clearAllMocks())

it.each([
	['NOT_DETERMINED', false],
	['DENIED', false],
	['AUTHORIZED', true],
	['PROVISIONAL', true]
])('resolves the authorization status %s to %s', async (status, isGranted) => {
	notifee.requestPermission.mockResolvedValue({
		authorizationStatus: AuthorizationStatus[status]
	})

	expect(await notifications.requestPermission()).toBe(isGranted)
})

it('shows a notification in a channel, with a press action that opens the app', async () => {
	await notifications.showNotification(CONTENT)

	expect(notifee.displayNotification.mock.lastCall[0]).toMatchObject({
		...CONTENT,
		android: { channelId: 'transactions', pressAction: { id: 'default' } }
	})
})

it('replaces the previous notification', async () => {
	await notifications.showNotification(CONTENT)
	await notifications.showNotification(CONTENT)

	const [[first], [second]] = notifee.displayNotification.mock.calls
	expect([first.id, second.id]).toEqual([
		'new-transactions',
		'new-transactions'
	])
})

it('rejects when the notification cannot be shown', async () => {
	notifee.displayNotification.mockRejectedValueOnce(new Error('invalid icon'))

	await expect(notifications.showNotification(CONTENT)).rejects.toThrow(
		'invalid icon'
	)
})
