import { getMonotonicTimeMs } from './monotonic-time.adapter'

jest.mock('expo', () => ({
	requireNativeModule: name =>
		({ MonotonicClock: { getTimeMs: () => 1234.5 } })[name]
}))

it('reads the time from the native clock', () => {
	expect(getMonotonicTimeMs()).toBe(1234.5)
})
