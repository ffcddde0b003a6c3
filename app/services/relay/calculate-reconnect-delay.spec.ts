import { calculateReconnectDelay } from './calculate-reconnect-delay'

it('starts at 1 s', () => {
	expect(
		calculateReconnectDelay({ failureCount: 1, relayCount: 1, jitter: 0 })
	).toBe(1000)
})

it('doubles up to 30 s', () => {
	const delays = [1, 2, 3, 4, 5, 5000].map(failureCount =>
		calculateReconnectDelay({ failureCount, relayCount: 1, jitter: 1 })
	)

	expect(delays).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000])
})

it('is 0 until every relay has failed', () => {
	const delays = [1, 2, 3].map(failureCount =>
		calculateReconnectDelay({ failureCount, relayCount: 3, jitter: 0 })
	)

	expect(delays).toEqual([0, 0, 1000])
})
