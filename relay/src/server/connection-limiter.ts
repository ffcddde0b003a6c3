import { RateLimiterMemory } from 'rate-limiter-flexible'

import type { RelayLimits } from '../config/relay-limits.config'

/** Bounds reconnection loops, each of which would get a fresh request allowance. */
const ATTEMPTS_PER_CONNECTION_PER_MINUTE = 10

export interface ConnectionLimiter {
	/** Resolves with the function that releases the slot, or `null` over a limit. */
	acquireSlot(clientKey: string): Promise<(() => void) | null>
}

export function createConnectionLimiter({
	maxConnections,
	maxConnectionsPerIp
}: RelayLimits): ConnectionLimiter {
	const maxAttempts = maxConnectionsPerIp * ATTEMPTS_PER_CONNECTION_PER_MINUTE
	const attemptLimiter = new RateLimiterMemory({
		points: maxAttempts,
		duration: 60
	})
	const countsByKey = new Map<string, number>()
	let totalCount = 0

	function changeCount(clientKey: string, difference: number): void {
		const count = (countsByKey.get(clientKey) ?? 0) + difference
		if (count === 0) countsByKey.delete(clientKey)
		else countsByKey.set(clientKey, count)
		totalCount += difference
	}

	return {
		async acquireSlot(clientKey) {
			const { consumedPoints: attemptCount } =
				await attemptLimiter.penalty(clientKey)
			const isOverLimit =
				attemptCount > maxAttempts ||
				totalCount >= maxConnections ||
				(countsByKey.get(clientKey) ?? 0) >= maxConnectionsPerIp
			if (isOverLimit) return null
			changeCount(clientKey, 1)
			return () => changeCount(clientKey, -1)
		}
	}
}
