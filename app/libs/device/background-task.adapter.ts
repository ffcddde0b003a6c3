import {
	BackgroundTaskResult,
	registerTaskAsync,
	unregisterTaskAsync
} from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import type { BackgroundTask } from '@/types/device.type'

const TASK_NAME = 'sealpost.check-transactions'
// The lowest interval that Android allows; both systems may wait longer.
const MINIMUM_INTERVAL_MINUTES = 15

export function createBackgroundTask(): BackgroundTask {
	return {
		defineTask(runTask) {
			defineTask(TASK_NAME, () =>
				runTask().then(
					() => BackgroundTaskResult.Success,
					() => BackgroundTaskResult.Failed
				)
			)
		},
		registerTask: () =>
			registerTaskAsync(TASK_NAME, {
				minimumInterval: MINIMUM_INTERVAL_MINUTES
			}),
		unregisterTask: () => unregisterTaskAsync(TASK_NAME)
	}
}
