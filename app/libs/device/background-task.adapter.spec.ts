import {
	BackgroundTaskResult,
	registerTaskAsync,
	unregisterTaskAsync
} from 'expo-background-task'
import { defineTask } from 'expo-task-manager'

import { createBackgroundTask } from './background-task.adapter'

jest.mock('expo-background-task', () => ({
	BackgroundTaskResult: { Success: 1, Failed: 2 },
	registerTaskAsync: jest.fn(),
	unregisterTaskAsync: jest.fn()
}))
jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }))

const backgroundTask = createBackgroundTask()

function defineTestTask(runTask = async () => undefined) {
	backgroundTask.defineTask(runTask)
	const [taskName, executeTask] = defineTask.mock.lastCall
	return { taskName, executeTask }
}

it('reports a finished task as a success', async () => {
	expect(await defineTestTask().executeTask()).toBe(
		BackgroundTaskResult.Success
	)
})

it('reports a rejected task as a failure', async () => {
	const { executeTask } = defineTestTask(() =>
		Promise.reject(new Error('failed'))
	)

	expect(await executeTask()).toBe(BackgroundTaskResult.Failed)
})

it('registers the defined task with an interval of 15 minutes', async () => {
	const { taskName } = defineTestTask()

	await backgroundTask.registerTask()

	expect(registerTaskAsync).toHaveBeenCalledWith(taskName, {
		minimumInterval: 15
	})
})

it('unregisters the defined task', async () => {
	const { taskName } = defineTestTask()

	await backgroundTask.unregisterTask()

	expect(unregisterTaskAsync).toHaveBeenCalledWith(taskName)
})

it('rejects when the system refuses the registration', async () => {
	registerTaskAsync.mockRejectedValueOnce(new Error('restricted'))

	await expect(backgroundTask.registerTask()).rejects.toThrow('restricted')
})
