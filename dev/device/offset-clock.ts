import type { Clock } from '@/types/device.type'

import { createClock } from '@/libs/device/clock.adapter'

export interface OffsetClock extends Clock {
	/** Makes the wall clock wrong by `offsetMs`; the monotonic clock is unaffected. */
	setWallTimeOffset(offsetMs: number): void
}

/** The production clock uses the global time functions, so fake timers apply. */
export function createOffsetClock(): OffsetClock {
	const clock = createClock()
	let wallTimeOffsetMs = 0
	return {
		...clock,
		getWallTimeMs: () => clock.getWallTimeMs() + wallTimeOffsetMs,
		setWallTimeOffset(offsetMs) {
			wallTimeOffsetMs = offsetMs
		}
	}
}
