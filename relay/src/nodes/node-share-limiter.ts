import type { NodeEndpoint } from '../adapters/node-adapter.type'
import { NodeError } from '../adapters/node-error'
import type { RelayLimits } from '../config/relay-limits.config'

const WINDOW_MS = 60_000

export interface NodeShareLimiter {
	/** Counts one request of `clientKey`, and throws `rate_limited` past its share of `node`. */
	consumeShare(
		node: NodeEndpoint,
		clientKey: string,
		scope: 'read' | 'write'
	): void
}

/**
 * An ADM node limits the relay's IP address as a whole, so without a share for
 * each client's address, one client could cause HTTP 429 for all others.
 */
export function createNodeShareLimiter(limits: RelayLimits): NodeShareLimiter {
	const maxCounts = {
		read: limits.maxNodeReadsPerIpPerMinute,
		write: limits.maxNodeWritesPerIpPerMinute
	}
	// All keys share one window; `RateLimiterMemory` would keep a timer for each.
	const requestCounts = new Map<string, number>()
	let windowEndMs = 0

	return {
		consumeShare({ network, url, isCustom }, clientKey, scope) {
			if (network !== 'ADM') return
			if (Date.now() >= windowEndMs) {
				requestCounts.clear()
				windowEndMs = Date.now() + WINDOW_MS
			}
			// Any number of custom URLs can name one operator node.
			const key = [scope, isCustom ? 'custom' : url, clientKey].join(' ')
			const requestCount = requestCounts.get(key) ?? 0
			if (requestCount >= maxCounts[scope]) {
				throw new NodeError(
					'rate_limited',
					`${scope} requests of one IP address exceed ${maxCounts[scope]} per minute`,
					windowEndMs - Date.now()
				)
			}
			requestCounts.set(key, requestCount + 1)
		}
	}
}
