import { createRecordingLogger } from '../../../dev/device/memory-system'
import { createOffsetClock } from '../../../dev/device/offset-clock'

import { createSerialTask } from './serial-task'
import { createSessionScope } from './session-scope'

let scope

beforeEach(() => {
	jest.useFakeTimers()
	scope = createSessionScope({
		clock: createOffsetClock(),
		logger: createRecordingLogger()
	})
})
afterEach(() => jest.useRealTimers())

it('merges the requests made during a run into one further run', async () => {
	const runTask = jest.fn(() => scope.waitForDelay(100))
	const task = createSerialTask(scope, 'task', runTask)

	task.requestRun()
	task.requestRun()
	task.requestRun()
	await jest.advanceTimersByTimeAsync(1000)

	expect(runTask).toHaveBeenCalledTimes(2)
})

it('retries a failure until a run succeeds', async () => {
	const runTask = jest
		.fn()
		.mockRejectedValueOnce(new Error())
		.mockRejectedValueOnce(new Error())
		.mockResolvedValue()

	createSerialTask(scope, 'task', runTask).requestRun()
	await jest.advanceTimersByTimeAsync(60_000)

	expect(runTask).toHaveBeenCalledTimes(3)
})

it('stops retrying when the session closes', async () => {
	const runTask = jest.fn().mockRejectedValue(new Error())
	createSerialTask(scope, 'task', runTask).requestRun()

	scope.close()
	await jest.advanceTimersByTimeAsync(60_000)

	expect(runTask).toHaveBeenCalledTimes(1)
})
