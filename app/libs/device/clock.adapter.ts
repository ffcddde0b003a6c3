import type { Clock } from '@/types/device.type'

export function createClock(getMonotonicTimeMs: () => number): Clock {
	return {
		getWallTimeMs: () => Date.now(),
		getMonotonicTimeMs,
		scheduleTimeout(callback, delayMs) {
			const timeoutId = setTimeout(callback, delayMs)
			return () => clearTimeout(timeoutId)
		}
	}
}
