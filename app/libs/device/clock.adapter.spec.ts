import { createClock } from './clock.adapter'

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('keeps the monotonic time when the system time changes', () => {
	const clock = createClock(() => performance.now())
	const monotonicTimeMs = clock.getMonotonicTimeMs()

	jest.setSystemTime(1000)

	expect([clock.getWallTimeMs(), clock.getMonotonicTimeMs()]).toEqual([
		1000,
		monotonicTimeMs
	])
})

it('runs only the timeouts that were not cancelled', () => {
	const clock = createClock(() => performance.now())
	const calls = []
	clock.scheduleTimeout(() => calls.push('kept'), 10)
	clock.scheduleTimeout(() => calls.push('cancelled'), 10)()

	jest.advanceTimersByTime(10)

	expect(calls).toEqual(['kept'])
})
