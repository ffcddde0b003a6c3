import type { Network } from '@sealpost/core'

import type { RelayContext } from '../relay-context.type'

import { createCustomNode } from './create-custom-node'
import type { NodePool } from './node-pool'
import { filterUsableNodes } from './rank-nodes'
import type { UpstreamNode } from './upstream-node'

interface SelectionChange {
	createdNodeCount: number
	/** Custom URLs left out because of `maxCustomNodes`. */
	ignoredUrlCount: number
}

/** The nodes that may receive one client's requests. */
export interface NodeSelection {
	selectNodes(pool: NodePool, urls: readonly string[]): SelectionChange
	/** Captures the selection when called, then waits for the first check of its custom nodes. */
	getUsableNodes(pool: NodePool): Promise<UpstreamNode[]>
	getCustomNodes(network: Network): UpstreamNode[]
	stop(): void
}

export function createNodeSelection(
	onCustomStatusChange: (node: UpstreamNode) => void,
	context: RelayContext
): NodeSelection {
	const selectedNodes: Partial<Record<Network, UpstreamNode[]>> = {}

	function getAllCustomNodes(): UpstreamNode[] {
		return Object.values(selectedNodes)
			.flat()
			.filter(node => node.isCustom)
	}

	function getCustomNodes(network: Network): UpstreamNode[] {
		return getAllCustomNodes().filter(node => node.network === network)
	}

	function selectNodes(
		pool: NodePool,
		urls: readonly string[]
	): SelectionChange {
		const previousNodes = getCustomNodes(pool.network)
		const removedNodes = previousNodes.filter(
			node => !urls.includes(node.url)
		)
		const freeSlotCount =
			context.limits.maxCustomNodes -
			getAllCustomNodes().length +
			removedNodes.length
		for (const node of removedNodes) node.stop()

		const knownNodes = [...pool.nodes, ...previousNodes]
		const nodes: UpstreamNode[] = []
		const change = { createdNodeCount: 0, ignoredUrlCount: 0 }
		for (const url of new Set(urls)) {
			const knownNode = knownNodes.find(node => node.url === url)
			if (knownNode) {
				nodes.push(knownNode)
			} else if (change.createdNodeCount < freeSlotCount) {
				nodes.push(
					createCustomNode(
						{ url, pool, onStatusChange: onCustomStatusChange },
						context
					)
				)
				change.createdNodeCount += 1
			} else {
				change.ignoredUrlCount += 1
			}
		}
		selectedNodes[pool.network] = nodes
		return change
	}

	async function getUsableNodes(pool: NodePool): Promise<UpstreamNode[]> {
		const nodes = selectedNodes[pool.network]
		if (!nodes) return pool.getRankedNodes()
		await Promise.all(nodes.map(node => node.health.checkHealth(Infinity)))
		return filterUsableNodes(nodes)
	}

	function stop(): void {
		for (const node of getAllCustomNodes()) node.stop()
	}

	return { selectNodes, getUsableNodes, getCustomNodes, stop }
}
