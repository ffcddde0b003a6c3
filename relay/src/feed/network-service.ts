import type { Network } from '@sealpost/core'

import { type NodePool, createNodePool } from '../nodes/node-pool'
import type { UpstreamNode } from '../nodes/upstream-node'
import type { OperatorNode, RelayContext } from '../relay-context.type'

import { type NetworkFeed, createNetworkFeed } from './network-feed'
import type { SubscriptionIndex } from './subscription-index'

interface NetworkServiceOptions {
	network: Network
	operatorNodes: readonly OperatorNode[]
	subscriptions: SubscriptionIndex
	onStatusChange(node: UpstreamNode): void
}

/** The state of one network that all clients share. */
export interface NetworkService {
	pool: NodePool
	feed: NetworkFeed
	/**
	 * Increases with every change that a client is told about. Reads are coalesced
	 * only within one revision, so none joins a read that started before the change.
	 */
	revision: number
	start(): Promise<void>
	stop(): void
}

export function createNetworkService(
	options: NetworkServiceOptions,
	context: RelayContext
): NetworkService {
	const { network, operatorNodes, subscriptions } = options
	let isStopped = false
	const pool = createNodePool(
		{
			network,
			operatorNodes,
			onStatusChange(node) {
				options.onStatusChange(node)
				feed.updateSource()
			}
		},
		context
	)
	const feed = createNetworkFeed(
		{
			pool,
			onPoolTransaction(transaction) {
				service.revision += 1
				subscriptions.publishTransaction(network, transaction)
			},
			onBlock(block) {
				service.revision += 1
				context.metrics.feedHeight.set({ network }, block.height)
				subscriptions.publishBlock(network, block)
			}
		},
		context
	)
	const service: NetworkService = {
		pool,
		feed,
		revision: 0,
		async start() {
			await pool.start()
			if (isStopped || pool.nodes.length === 0) return
			const initialLoad = feed.start()
			// Only ADM reads use the recent blocks, and a BTC block is slow to load.
			if (network === 'ADM') await initialLoad
		},
		stop() {
			isStopped = true
			feed.stop()
			pool.stop()
		}
	}
	return service
}
