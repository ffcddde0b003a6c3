import {
	type ClientFrame,
	NETWORKS,
	type Network,
	type NodeHealth,
	getNodeId
} from '@sealpost/core'

import type { NodePreferences } from '@/services/relay/relay-client.type'

import { selectNodeUrls } from './select-node-urls'

/** Bounds what a faulty relay can make the app store. */
const MAX_REPORTED_NODE_COUNT = 200

export interface NodeTracker {
	recordReports(nodes: readonly NodeHealth[]): void
	/** Ranks the nodes again and returns a frame for each network whose selection changed. */
	updateSelections(): ClientFrame[]
	/** The frame of the current selection, whether or not it changed. */
	getSelectionFrame(network: Network): ClientFrame
	getReportedNodes(): NodeHealth[]
	/** The first usable node of each network's selection. */
	getActiveUrls(): Partial<Record<Network, string>>
	/** The relay follows blocks only through the operator's nodes. */
	hasFeed(network: Network): boolean
	hasEnabledNode(network: Network): boolean
}

const isUsable = (node: NodeHealth | undefined): boolean =>
	node !== undefined && node.status !== 'offline'

/** The node reports and selections of one relay connection. */
export function createNodeTracker(
	getPreferences: () => NodePreferences
): NodeTracker {
	const reports = new Map<string, NodeHealth>()
	const selections = new Map<Network, string[]>()

	const getNetworkReports = (network: Network): NodeHealth[] =>
		[...reports.values()].filter(node => node.network === network)

	const getActiveUrl = (network: Network): string | undefined =>
		selections
			.get(network)
			?.find(url => isUsable(reports.get(getNodeId({ network, url }))))

	const getSelectionFrame = (network: Network): ClientFrame => ({
		type: 'select_nodes',
		network,
		urls: selections.get(network) ?? []
	})

	function updateSelection(network: Network): ClientFrame[] {
		const reportedNodes = getNetworkReports(network)
		const urls = selectNodeUrls({
			network,
			preferences: getPreferences(),
			reportedNodes,
			activeUrl: getActiveUrl(network)
		})
		// The relay stops checking a custom node that is no longer selected.
		for (const node of reportedNodes) {
			if (node.isCustom && !urls.includes(node.url))
				reports.delete(getNodeId(node))
		}
		if (selections.get(network)?.join(' ') === urls.join(' ')) return []
		selections.set(network, urls)
		return [getSelectionFrame(network)]
	}

	return {
		recordReports(nodes) {
			for (const node of nodes) {
				const nodeId = getNodeId(node)
				if (
					reports.has(nodeId) ||
					reports.size < MAX_REPORTED_NODE_COUNT
				)
					reports.set(nodeId, node)
			}
		},
		updateSelections: () => NETWORKS.flatMap(updateSelection),
		getSelectionFrame,
		getReportedNodes: () => [...reports.values()],
		getActiveUrls() {
			const activeUrls: Partial<Record<Network, string>> = {}
			for (const network of NETWORKS) {
				const url = getActiveUrl(network)
				if (url !== undefined) activeUrls[network] = url
			}
			return activeUrls
		},
		hasFeed: network =>
			getNetworkReports(network).some(
				node => !node.isCustom && isUsable(node)
			),
		hasEnabledNode: network => (selections.get(network)?.length ?? 0) > 0
	}
}
