import type { AppDependencies } from '@/types/dependencies.type'
import type { Unsubscribe } from '@/types/subscription.type'

interface ExpiryOptions {
	getDurationMs(): number
	/** Called at most once. */
	onExpire(): void
}

export interface ExpiryTimer {
	/** Counts the duration from now, without scheduling anything. */
	postponeExpiry(): void
	/** Applies a changed duration. */
	checkExpiry(): void
	cancelTimer(): void
}

/**
 * A timeout that also counts time in which the process was suspended. The
 * system pauses timers then, so each change of the app state checks the
 * monotonic clock. The wall clock has no effect.
 */
export function startExpiryTimer(
	{ clock, appState }: Pick<AppDependencies, 'clock' | 'appState'>,
	{ getDurationMs, onExpire }: ExpiryOptions
): ExpiryTimer {
	let startTimeMs = clock.getMonotonicTimeMs()
	let cancelTimeout: Unsubscribe | undefined
	let isFinished = false

	const getRemainingMs = (): number =>
		startTimeMs + getDurationMs() - clock.getMonotonicTimeMs()

	function cancelTimer(): void {
		isFinished = true
		cancelTimeout?.()
		unsubscribeFromAppState()
	}

	function checkExpiry(): void {
		if (isFinished) return
		const remainingMs = getRemainingMs()
		if (remainingMs > 0) {
			cancelTimeout?.()
			cancelTimeout = clock.scheduleTimeout(
				checkExpiry,
				Math.ceil(remainingMs)
			)
		} else {
			cancelTimer()
			onExpire()
		}
	}

	const unsubscribeFromAppState = appState.subscribe(checkExpiry)
	checkExpiry()

	return {
		postponeExpiry() {
			// A touch can arrive before the return to the foreground is reported.
			if (getRemainingMs() <= 0) checkExpiry()
			else if (appState.getValue() === 'active')
				startTimeMs = clock.getMonotonicTimeMs()
		},
		checkExpiry,
		cancelTimer
	}
}
