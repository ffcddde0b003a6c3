import { requireNativeModule } from 'expo'

interface MonotonicClockModule {
	getTimeMs(): number
}

// Defined in modules/monotonic-clock.
const monotonicClock =
	requireNativeModule<MonotonicClockModule>('MonotonicClock')

/** `performance.now()` cannot replace this: on both platforms, it pauses while the device sleeps. */
export const getMonotonicTimeMs = (): number => monotonicClock.getTimeMs()
