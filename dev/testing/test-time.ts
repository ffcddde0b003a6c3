import { install } from '@sinonjs/fake-timers'

const START_TIME_MS = Date.UTC(2027, 0, 15, 12)
const POLL_INTERVAL_MS = 100
const DEFAULT_TIMEOUT_MS = 60_000

export type TimeAdvancer = (durationMs: number) => Promise<unknown>

export interface TestTime {
	advanceTime(durationMs: number): Promise<void>
	/** Advances time until `getValue` returns a truthy value, and resolves to it. `timeoutMs` is fake time. */
	waitUntil<Value>(
		getValue: () => Value | Promise<Value>,
		timeoutMs?: number
	): Promise<NonNullable<Value>>
	/** Advances time until `promise` settles. */
	awaitResult<Result>(
		promise: Promise<Result>,
		timeoutMs?: number
	): Promise<Result>
}

export function installFakeTimers(): {
	advanceTime: TimeAdvancer
	uninstall(): void
} {
	const clock = install({
		now: START_TIME_MS,
		toFake: [
			'setTimeout',
			'clearTimeout',
			'setInterval',
			'clearInterval',
			'Date',
			'performance'
		]
	})
	return {
		advanceTime: durationMs => clock.tickAsync(durationMs),
		uninstall: () => clock.uninstall()
	}
}

export function createTestTime(advanceTime: TimeAdvancer): TestTime {
	async function awaitResult<Result>(
		promise: Promise<Result>,
		timeoutMs = DEFAULT_TIMEOUT_MS
	): Promise<Result> {
		let isSettled = false
		const markSettled = (): void => void (isSettled = true)
		promise.then(markSettled, markSettled)
		await advanceTime(0)
		for (let elapsedMs = 0; !isSettled; elapsedMs += POLL_INTERVAL_MS) {
			if (elapsedMs >= timeoutMs)
				throw new Error(
					`promise is still pending after ${timeoutMs} ms`
				)
			await advanceTime(POLL_INTERVAL_MS)
		}
		return promise
	}

	return {
		awaitResult,
		async advanceTime(durationMs) {
			await advanceTime(durationMs)
		},
		async waitUntil(getValue, timeoutMs = DEFAULT_TIMEOUT_MS) {
			for (
				let elapsedMs = 0;
				elapsedMs <= timeoutMs;
				elapsedMs += POLL_INTERVAL_MS
			) {
				const value = await awaitResult(
					Promise.resolve(getValue()),
					timeoutMs
				)
				if (value) return value
				await advanceTime(POLL_INTERVAL_MS)
			}
			throw new Error(
				`condition is still false after ${timeoutMs} ms: ${getValue}`
			)
		}
	}
}
