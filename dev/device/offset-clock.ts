import type { Clock } from '@/types/device.type'

import { createClock } from '@/libs/device/clock.adapter'

export interface OffsetClock extends Clock {
	/** Makes the wall clock wrong by `offsetMs`; the monotonic clock is unaffected. */
	setWallTimeOffset(offsetMs: number): void
	/** Advances both clocks and runs no timeout, as a sleep of the device does. */
	simulateSleep(durationMs: number): void
}

/** Reads the global time functions, so fake timers apply. */
export function createOffsetClock(): OffsetClock {
	let wallTimeOffsetMs = 0
	let sleepTimeMs = 0
	const clock = createClock(() => performance.now() + sleepTimeMs)
	return {
		...clock,
		getWallTimeMs: () =>
			clock.getWallTimeMs() + sleepTimeMs + wallTimeOffsetMs,
		setWallTimeOffset(offsetMs) {
			wallTimeOffsetMs = offsetMs
		},
		simulateSleep(durationMs) {
			sleepTimeMs += durationMs
		}
	}
}
