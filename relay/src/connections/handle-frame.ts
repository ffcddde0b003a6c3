import { COINS, type Network, type RelayFrame } from '@sealpost/core'

import { estimateNetworkTimeMs } from '../nodes/estimate-network-time'
import { answerQuery } from '../requests/answer-query'
import { broadcastTransaction } from '../requests/broadcast-transaction'
import { registerPublicKey } from '../requests/register-public-key'
import { RequestError } from '../requests/request-error'
import type { RequestScope } from '../requests/request-scope.type'

import { CUSTOM_NODE_POINTS } from './calculate-frame-cost'
import type { Client, ConnectionContext } from './connection.type'
import type { DecodedFrame } from './decode-frame'

async function getNetworkTimeMs({
	service,
	selection
}: RequestScope): Promise<number | null> {
	const operatorTimeMs = estimateNetworkTimeMs(service.pool.nodes)
	if (operatorTimeMs !== null) return operatorTimeMs
	const nodes = await selection.getUsableNodes(service.pool)
	return estimateNetworkTimeMs(nodes)
}

/**
 * Resolves with the reply, or `null` for a frame that has none. Subscriptions and
 * node selections take effect before this function returns its promise.
 */
export async function handleFrame(
	frame: DecodedFrame,
	client: Client,
	context: ConnectionContext
): Promise<RelayFrame | null> {
	const { services, intervals, limits } = context
	const createScope = (network: Network): RequestScope => ({
		clientId: client.id,
		clientKey: client.key,
		selection: client.selection,
		service: services[network],
		intervals
	})

	switch (frame.type) {
		case 'subscribe':
			if (
				context.subscriptions.addSubscription(
					client,
					frame.coin,
					frame.address
				)
			)
				return null
			throw new RequestError(
				'limit_exceeded',
				`subscription count exceeds ${limits.maxSubscriptions}`
			)
		case 'select_nodes': {
			const change = client.selection.selectNodes(
				services[frame.network].pool,
				frame.urls
			)
			await context.requestLimiter.penalty(
				client.id,
				change.createdNodeCount * CUSTOM_NODE_POINTS
			)
			if (change.ignoredUrlCount === 0) return null
			throw new RequestError(
				'limit_exceeded',
				`custom node count exceeds ${limits.maxCustomNodes}`
			)
		}
		case 'ping':
			return {
				type: 'pong',
				networkTimeMs: await getNetworkTimeMs(createScope('ADM'))
			}
		case 'broadcast':
			return broadcastTransaction(
				frame,
				createScope(COINS[frame.coin].network)
			)
		case 'register_public_key':
			await registerPublicKey(frame.publicKey, createScope('ADM'))
			return { type: 'result', requestId: frame.requestId, value: null }
		case 'query': {
			const value = await answerQuery(
				frame,
				createScope(COINS[frame.coin].network)
			)
			return { type: 'result', requestId: frame.requestId, value }
		}
	}
}
