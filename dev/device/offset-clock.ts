import type { Clock } from '@/types/device.type'

export interface OffsetClock extends Clock {
	/** Makes the wall clock wrong by `offsetMs`; the monotonic clock is unaffected. */
	setWallTimeOffset(offsetMs: number): void
}

/** Reads the global time functions on every call, so that fake timers apply. */
export function createOffsetClock(): OffsetClock {
	let wallTimeOffsetMs = 0
	return {
		getWallTimeMs: () => Date.now() + wallTimeOffsetMs,
		getMonotonicTimeMs: () => performance.now(),
		scheduleTimeout(callback, delayMs) {
			const timer = setTimeout(callback, delayMs)
			return () => clearTimeout(timer)
		},
		setWallTimeOffset(offsetMs) {
			wallTimeOffsetMs = offsetMs
		}
	}
}
