import type { Network } from '@sealpost/core'

import type { Subscriber } from '../feed/subscription-index'
import type { RelayContext } from '../relay-context.type'

import { createCustomNode } from './create-custom-node'
import type { NodePool } from './node-pool'
import { publishNodeHealth } from './publish-node-health'
import { filterUsableNodes } from './rank-nodes'
import type { UpstreamNode } from './upstream-node'

interface SelectionChange {
	createdNodeCount: number
	/** Custom URLs left out because of `maxCustomNodes`. */
	ignoredUrlCount: number
}

/** The nodes that may receive one client's requests. A class, so that connections share its methods. */
export class NodeSelection {
	private readonly selectedNodes: Partial<Record<Network, UpstreamNode[]>> =
		{}

	constructor(
		private readonly client: Subscriber,
		private readonly context: RelayContext
	) {}

	selectNodes(pool: NodePool, urls: readonly string[]): SelectionChange {
		const previousNodes = this.getCustomNodes(pool.network)
		const removedNodes = previousNodes.filter(
			node => !urls.includes(node.url)
		)
		const freeSlotCount =
			this.context.limits.maxCustomNodes -
			this.getAllCustomNodes().length +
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
				nodes.push(this.createNode(pool, url))
				change.createdNodeCount += 1
			} else {
				change.ignoredUrlCount += 1
			}
		}
		this.selectedNodes[pool.network] = nodes
		return change
	}

	/** Captures the selection when called, then waits for the first check of its custom nodes. */
	async getUsableNodes(pool: NodePool): Promise<UpstreamNode[]> {
		const nodes = this.selectedNodes[pool.network]
		if (!nodes) return pool.getRankedNodes()
		await Promise.all(nodes.map(node => node.health.checkHealth(Infinity)))
		return filterUsableNodes(nodes)
	}

	getCustomNodes(network: Network): UpstreamNode[] {
		return this.getAllCustomNodes().filter(node => node.network === network)
	}

	stop(): void {
		for (const node of this.getAllCustomNodes()) node.stop()
	}

	private getAllCustomNodes(): UpstreamNode[] {
		return Object.values(this.selectedNodes)
			.flat()
			.filter(node => node.isCustom)
	}

	private createNode(pool: NodePool, url: string): UpstreamNode {
		const onStatusChange = (node: UpstreamNode) =>
			publishNodeHealth([this.client], node)
		return createCustomNode({ url, pool, onStatusChange }, this.context)
	}
}
