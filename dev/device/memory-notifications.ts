import type { BackgroundTask, Notifications } from '@/types/device.type'

export interface MemoryNotifications extends Notifications {
	isPermissionGranted: boolean
	shownNotifications: { title: string; body: string }[]
}

export function createMemoryNotifications(): MemoryNotifications {
	const notifications: MemoryNotifications = {
		isPermissionGranted: true,
		shownNotifications: [],
		requestPermission: async () => notifications.isPermissionGranted,
		async showNotification(content) {
			notifications.shownNotifications.push(content)
		},
		async clearNotifications() {
			notifications.shownNotifications = []
		}
	}
	return notifications
}

export interface MemoryBackgroundTask extends BackgroundTask {
	isRegistered: boolean
	/** Runs the defined task as the system would: only while it is registered. */
	runTask(): Promise<void>
}

export function createMemoryBackgroundTask(): MemoryBackgroundTask {
	let runDefinedTask: (() => Promise<void>) | undefined
	const backgroundTask: MemoryBackgroundTask = {
		isRegistered: false,
		defineTask(runTask) {
			runDefinedTask = runTask
		},
		async registerTask() {
			backgroundTask.isRegistered = true
		},
		async unregisterTask() {
			backgroundTask.isRegistered = false
		},
		async runTask() {
			if (backgroundTask.isRegistered) await runDefinedTask?.()
		}
	}
	return backgroundTask
}
