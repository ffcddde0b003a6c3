import type { Unsubscribe } from '@/types/subscription.type'

import type { SessionScope } from './session-scope'

const FIRST_RETRY_DELAY_MS = 1000
const MAX_RETRY_DELAY_MS = 30_000

export interface SerialTask {
	/** Runs the task now, or once more after the run in progress. */
	requestRun(): void
}

/** A background task that never overlaps itself and retries with backoff after a failure. */
export function createSerialTask(
	scope: SessionScope,
	taskName: string,
	runTask: () => Promise<void>
): SerialTask {
	let isRunning = false
	let isRunRequested = false
	let retryDelayMs = FIRST_RETRY_DELAY_MS
	let cancelRetry: Unsubscribe | undefined

	async function runOnce(): Promise<void> {
		isRunning = true
		isRunRequested = false
		try {
			await runTask()
			retryDelayMs = FIRST_RETRY_DELAY_MS
		} catch (error) {
			cancelRetry = scope.scheduleTimeout(requestRun, retryDelayMs)
			retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS)
			throw error
		} finally {
			isRunning = false
			if (isRunRequested) requestRun()
		}
	}

	function requestRun(): void {
		if (scope.isClosed()) return
		cancelRetry?.()
		if (isRunning) isRunRequested = true
		else scope.runInBackground(taskName, runOnce)
	}

	return { requestRun }
}
