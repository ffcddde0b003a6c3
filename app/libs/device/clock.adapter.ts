import type { Clock } from '@/types/device.type'

export function createClock(): Clock {
	return {
		getWallTimeMs: () => Date.now(),
		getMonotonicTimeMs: () => performance.now(),
		scheduleTimeout(callback, delayMs) {
			const timeoutId = setTimeout(callback, delayMs)
			return () => clearTimeout(timeoutId)
		}
	}
}
