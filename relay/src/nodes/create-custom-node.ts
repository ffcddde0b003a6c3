import type { NodeAdapter, NodeEndpoint } from '../adapters/node-adapter.type'
import { NodeError } from '../adapters/node-error'
import type { RelayContext } from '../relay-context.type'

import type { NodePool } from './node-pool'
import { type UpstreamNode, createUpstreamNode } from './upstream-node'

interface CustomNodeOptions {
	url: string
	/** Supplies the reference height. The custom node never enters it. */
	pool: NodePool
	onStatusChange(node: UpstreamNode): void
}

function createCustomAdapter(
	endpoint: NodeEndpoint,
	context: RelayContext
): NodeAdapter {
	try {
		return context.createAdapter(endpoint)
	} catch {
		// An invalid or forbidden URL becomes a node that is always offline.
		const rejectCall = () =>
			Promise.reject(
				new NodeError('unreachable', 'custom node url is not allowed')
			)
		return {
			getStatus: rejectCall,
			getBlock: rejectCall,
			broadcastTransaction: rejectCall,
			queryHandlers: {}
		}
	}
}

/** Creates a node for one connection and starts its health checks. */
export function createCustomNode(
	{ url, pool, onStatusChange }: CustomNodeOptions,
	context: RelayContext
): UpstreamNode {
	const endpoint = { network: pool.network, url, isCustom: true }
	let isStopped = false
	const node = createUpstreamNode(
		{
			endpoint,
			adapter: createCustomAdapter(endpoint, context),
			getTipHeight: pool.getTipHeight,
			onStatusChange(changedNode) {
				if (!isStopped) onStatusChange(changedNode)
			}
		},
		context
	)
	const healthTimer = setInterval(
		() => void node.health.checkHealth(),
		context.intervals.customHealthCheckMs
	)
	void node.health.checkHealth()

	return {
		...node,
		stop() {
			isStopped = true
			clearInterval(healthTimer)
			node.stop()
		}
	}
}
