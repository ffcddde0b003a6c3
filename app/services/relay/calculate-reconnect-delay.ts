const MIN_DELAY_MS = 1000
const MAX_DELAY_MS = 30_000

export interface ReconnectAttempt {
	/** Consecutive failed connections, at least 1. */
	failureCount: number
	relayCount: number
	/** From 0 to 1; spreads the clients of a restarted relay over time. */
	jitter: number
}

/** The next relay is tried at once; the delay grows each time that all of them have failed. */
export function calculateReconnectDelay({
	failureCount,
	relayCount,
	jitter
}: ReconnectAttempt): number {
	if (failureCount % relayCount !== 0) return 0
	const roundCount = failureCount / relayCount
	const upperBoundMs = Math.min(MIN_DELAY_MS * 2 ** roundCount, MAX_DELAY_MS)
	return Math.round((upperBoundMs / 2) * (1 + jitter))
}
