import type { AppDependencies } from '@/types/dependencies.type'
import type { AppState } from '@/types/device.type'
import type { Unsubscribe } from '@/types/subscription.type'

// Automatic time synchronization moves the wall clock by less than this.
const CLOCK_TOLERANCE_MS = 2000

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
 * A timeout that also counts time in which the process was suspended.
 *
 * The foreground uses only the monotonic clock. That clock may pause while the
 * device sleeps, so time in the background also counts by the wall clock, and
 * a wall clock that was set back expires the timer.
 */
export function startExpiryTimer(
	{ clock, appState }: Pick<AppDependencies, 'clock' | 'appState'>,
	{ getDurationMs, onExpire }: ExpiryOptions
): ExpiryTimer {
	const getClockOffsetMs = (): number =>
		clock.getWallTimeMs() - clock.getMonotonicTimeMs()
	let startTimeMs = clock.getMonotonicTimeMs()
	let backgroundOffsetMs: number | null = null
	let cancelTimeout: Unsubscribe | undefined
	let isFinished = false

	function cancelTimer(): void {
		isFinished = true
		cancelTimeout?.()
		unsubscribeFromAppState()
	}

	function getSleepTimeMs(): number {
		if (backgroundOffsetMs === null) return 0
		const differenceMs = getClockOffsetMs() - backgroundOffsetMs
		return differenceMs < -CLOCK_TOLERANCE_MS
			? Infinity
			: Math.max(0, differenceMs)
	}

	function checkExpiry(): void {
		if (isFinished) return
		const elapsedMs =
			clock.getMonotonicTimeMs() - startTimeMs + getSleepTimeMs()
		const remainingMs = getDurationMs() - elapsedMs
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

	function handleAppState(state: AppState): void {
		if (state === 'active') {
			startTimeMs -= getSleepTimeMs()
			backgroundOffsetMs = null
		} else {
			backgroundOffsetMs ??= getClockOffsetMs()
		}
		checkExpiry()
	}

	const unsubscribeFromAppState = appState.subscribe(handleAppState)
	handleAppState(appState.getValue())

	return {
		postponeExpiry() {
			// A touch can arrive before the return to the foreground is reported.
			if (backgroundOffsetMs === null)
				startTimeMs = clock.getMonotonicTimeMs()
		},
		checkExpiry,
		cancelTimer
	}
}
