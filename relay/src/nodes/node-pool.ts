import type { Network } from '@sealpost/core'

import type { OperatorNode, RelayContext } from '../relay-context.type'

import { rankNodes } from './rank-nodes'
import { removeCredentials } from './remove-credentials'
import { type UpstreamNode, createUpstreamNode } from './upstream-node'

interface NodePoolOptions {
	network: Network
	operatorNodes: readonly OperatorNode[]
	onStatusChange(node: UpstreamNode): void
}

/** The operator's nodes of one network. */
export interface NodePool {
	network: Network
	nodes: readonly UpstreamNode[]
	/** The highest height of a reachable node; 0 when there is none. */
	getTipHeight(): number
	/** The usable nodes, best first. */
	getRankedNodes(): UpstreamNode[]
	checkHealth(maxAgeMs?: number): Promise<void>
	/** Resolves after the first health check of every node. */
	start(): Promise<void>
	stop(): void
}

export function createNodePool(
	{ network, operatorNodes, onStatusChange }: NodePoolOptions,
	context: RelayContext
): NodePool {
	let healthTimer: ReturnType<typeof setInterval> | undefined
	let isStopped = false

	const nodes = operatorNodes
		.filter(operatorNode => operatorNode.network === network)
		.map(({ url }) =>
			createUpstreamNode(
				{
					endpoint: {
						network,
						url: removeCredentials(url),
						isCustom: false
					},
					adapter: context.createAdapter({
						network,
						url,
						isCustom: false
					}),
					getTipHeight,
					onStatusChange: reportStatusChange
				},
				context
			)
		)

	function getTipHeight(): number {
		return Math.max(0, ...nodes.map(node => node.health.state.height ?? 0))
	}

	function reportStatusChange(changedNode: UpstreamNode): void {
		if (isStopped) return
		const { status, failureKind } = changedNode.health.state
		// A URL can hold an IP address or an API key, so the log names the node by index.
		const nodeIndex = nodes.indexOf(changedNode)
		context.logger.info(
			{ network, nodeIndex, status, failureKind },
			'node status changed'
		)
		for (const countedStatus of ['online', 'slow', 'offline']) {
			const nodeCount = nodes.filter(
				node => node.health.state.status === countedStatus
			).length
			context.metrics.nodes.set(
				{ network, status: countedStatus },
				nodeCount
			)
		}
		onStatusChange(changedNode)
	}

	async function checkHealth(maxAgeMs?: number): Promise<void> {
		await Promise.all(nodes.map(node => node.health.checkHealth(maxAgeMs)))
	}

	return {
		network,
		nodes,
		getTipHeight,
		getRankedNodes: () => rankNodes(nodes, getTipHeight()),
		checkHealth,
		async start() {
			healthTimer = setInterval(
				() => void checkHealth(),
				context.intervals.healthCheckMs
			)
			await checkHealth()
			// The first replies were classified before the tip was known.
			for (const node of nodes) node.health.updateLagStatus()
		},
		stop() {
			isStopped = true
			clearInterval(healthTimer)
			for (const node of nodes) node.stop()
		}
	}
}
