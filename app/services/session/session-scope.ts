import type { Clock, Logger } from '@/types/device.type'
import type { Unsubscribe } from '@/types/subscription.type'

import { SessionClosedError } from './session-closed.error'

/** Owns the timers, listeners and background work that must end with a session. */
export interface SessionScope {
	isClosed(): boolean
	addCleanup(cleanup: () => void): void
	scheduleTimeout(callback: () => void, delayMs: number): Unsubscribe
	/** Rejects with `SessionClosedError` when the scope closes. A delay of 0 yields to the UI. */
	waitForDelay(delayMs: number): Promise<void>
	/** Starts `operation` and logs its failure under `operationName`. */
	runInBackground(
		operationName: string,
		operation: () => Promise<unknown>
	): void
	close(): void
}

export function createSessionScope({
	clock,
	logger
}: {
	clock: Clock
	logger: Logger
}): SessionScope {
	const cleanups = new Set<() => void>()
	let isClosed = false

	function addCleanup(cleanup: () => void): void {
		if (isClosed) cleanup()
		else cleanups.add(cleanup)
	}

	function startTimer(
		callback: () => void,
		delayMs: number,
		onCancel?: () => void
	): Unsubscribe {
		const clearTimer = clock.scheduleTimeout(() => {
			cleanups.delete(cancelTimer)
			callback()
		}, delayMs)
		function cancelTimer(): void {
			cleanups.delete(cancelTimer)
			clearTimer()
			onCancel?.()
		}
		addCleanup(cancelTimer)
		return cancelTimer
	}

	return {
		isClosed: () => isClosed,
		addCleanup,
		scheduleTimeout: (callback, delayMs) => startTimer(callback, delayMs),
		waitForDelay: delayMs =>
			new Promise((resolve, reject) => {
				startTimer(resolve, delayMs, () =>
					reject(new SessionClosedError())
				)
			}),
		runInBackground(operationName, operation) {
			operation().catch((error: unknown) => {
				if (isClosed) return
				// An error's message can quote user data, so only its name is logged.
				const errorName =
					error instanceof Error ? error.name : typeof error
				logger.logWarning('operation_failed', {
					operationName,
					errorName
				})
			})
		},
		close() {
			isClosed = true
			for (const cleanup of [...cleanups]) cleanup()
			cleanups.clear()
		}
	}
}
