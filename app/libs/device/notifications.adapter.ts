import notifee, {
	AndroidImportance,
	AndroidVisibility,
	AuthorizationStatus
} from 'react-native-notify-kit'

import type { Notifications } from '@/types/device.type'

import { NOTIFICATION_ICON_NAME } from './notification-icon.constant'

// One id: a new notification replaces the previous one, which has the same text.
const NOTIFICATION_ID = 'new-transactions'
const CHANNEL_ID = 'transactions'

export function createNotifications(): Notifications {
	// The library requires a handler; a press only opens the app.
	notifee.onBackgroundEvent(async () => undefined)

	return {
		async requestPermission() {
			const { authorizationStatus } = await notifee.requestPermission()
			return authorizationStatus >= AuthorizationStatus.AUTHORIZED
		},
		async showNotification({ title, body }) {
			const channelId = await notifee.createChannel({
				id: CHANNEL_ID,
				name: title,
				importance: AndroidImportance.HIGH,
				sound: 'default'
			})
			await notifee.displayNotification({
				id: NOTIFICATION_ID,
				title,
				body,
				android: {
					channelId,
					smallIcon: NOTIFICATION_ICON_NAME,
					visibility: AndroidVisibility.PRIVATE,
					pressAction: { id: 'default' }
				},
				ios: { sound: 'default' }
			})
		},
		clearNotifications: () => notifee.cancelDisplayedNotifications()
	}
}
