import {
	MAX_SELECTED_NODE_COUNT,
	type Network,
	type NodeHealth,
	getNodeId
} from '@sealpost/core'

import type { NodePreferences } from '@/services/relay/relay-client.type'

/** Nodes this close to the highest height count as equally current. */
const HEIGHT_TOLERANCE_BLOCKS = 1
/** The node in use stays first unless another is faster by more than this. */
const PING_TOLERANCE_MS = 10

export interface NodeSelectionInput {
	network: Network
	preferences: NodePreferences
	/** The relay's reports for `network`. */
	reportedNodes: readonly NodeHealth[]
	activeUrl?: string
}

function rankNodes(
	nodes: readonly NodeHealth[],
	activeUrl?: string
): NodeHealth[] {
	const onlineHeights = nodes
		.filter(node => node.status === 'online')
		.map(node => node.height ?? 0)
	const currentHeight =
		Math.max(0, ...onlineHeights) - HEIGHT_TOLERANCE_BLOCKS
	const getStatusRank = (node: NodeHealth): number =>
		['online', 'slow', 'offline'].indexOf(node.status)
	const getLag = (node: NodeHealth): number =>
		Math.max(0, currentHeight - (node.height ?? 0))
	const getPing = (node: NodeHealth): number =>
		(node.pingMs ?? Number.MAX_SAFE_INTEGER) -
		(node.url === activeUrl ? PING_TOLERANCE_MS : 0)
	return [...nodes].sort(
		(first, second) =>
			getStatusRank(first) - getStatusRank(second) ||
			getLag(first) - getLag(second) ||
			getPing(first) - getPing(second)
	)
}

/** The `urls` of a `select_nodes` frame: the enabled nodes, best first, or the one chosen manually. */
export function selectNodeUrls({
	network,
	preferences,
	reportedNodes,
	activeUrl
}: NodeSelectionInput): string[] {
	const isEnabled = (url: string): boolean =>
		!preferences.disabledNodeIds.includes(getNodeId({ network, url }))
	const manualUrl = preferences.isAutomatic
		? undefined
		: preferences.manualNodeUrls[network]
	if (manualUrl !== undefined) return [manualUrl].filter(isEnabled)

	const customUrls = preferences.customNodes
		.filter(node => node.network === network)
		.map(node => node.url)
	const candidates = reportedNodes.filter(
		node =>
			isEnabled(node.url) &&
			(!node.isCustom || customUrls.includes(node.url))
	)
	const rankedUrls = rankNodes(candidates, activeUrl).map(node => node.url)
	// A custom node has no report until the relay has been told about it.
	const urls = new Set([...rankedUrls, ...customUrls.filter(isEnabled)])
	return [...urls].slice(0, MAX_SELECTED_NODE_COUNT)
}
