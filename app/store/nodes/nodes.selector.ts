import { createSelector } from '@reduxjs/toolkit'
import { type Network, type NodeHealth, getNodeId } from '@sealpost/core'

import type { NodePreferences } from '@/services/relay/relay-client.type'

import type { RootState } from '@/store/root.reducer'

export const selectRelayUrls = createSelector(
	(_state: RootState, defaultRelayUrls: readonly string[]) =>
		defaultRelayUrls,
	(state: RootState) => state.nodes.addedRelayUrls,
	(state: RootState) => state.nodes.removedRelayUrls,
	(defaultUrls, addedUrls, removedUrls): string[] =>
		// A relay that the user added is preferred to the defaults.
		[...new Set([...addedUrls, ...defaultUrls])].filter(
			url => !removedUrls.includes(url)
		)
)

export const selectNodePreferences = createSelector(
	selectRelayUrls,
	(state: RootState) => state.nodes.isAutomatic,
	(state: RootState) => state.nodes.manualNodeUrls,
	(state: RootState) => state.nodes.disabledNodeIds,
	(state: RootState) => state.nodes.customNodes,
	(
		relayUrls,
		isAutomatic,
		manualNodeUrls,
		disabledNodeIds,
		customNodes
	): NodePreferences => ({
		relayUrls,
		isAutomatic,
		manualNodeUrls,
		disabledNodeIds,
		customNodes
	})
)

export interface NodeItem {
	network: Network
	url: string
	isCustom: boolean
	isEnabled: boolean
	isInUse: boolean
	/** The manual choice for its network; never set in automatic mode. */
	isChosen: boolean
	/** `null` until a relay has reported it. */
	health: NodeHealth | null
}

/** The relay's nodes in its order, then the user's own. */
export const selectNodeItems = createSelector(
	(state: RootState) => state.nodes,
	(state: RootState, network: Network) =>
		state.connection.activeNodeUrls[network],
	(_state: RootState, network: Network) => network,
	(nodes, activeUrl, network): NodeItem[] => {
		const reports = nodes.reportedNodes.filter(
			node => node.network === network
		)
		const customUrls = nodes.customNodes
			.filter(node => node.network === network)
			.map(node => node.url)
		const chosenUrl = nodes.isAutomatic
			? undefined
			: nodes.manualNodeUrls[network]
		const urls = new Set([
			...reports.filter(node => !node.isCustom).map(node => node.url),
			...customUrls
		])
		// The chosen node may come from the list of another relay.
		if (chosenUrl !== undefined) urls.add(chosenUrl)
		return [...urls].map(url => ({
			network,
			url,
			isCustom: customUrls.includes(url),
			isEnabled: !nodes.disabledNodeIds.includes(
				getNodeId({ network, url })
			),
			isInUse: url === activeUrl,
			isChosen: url === chosenUrl,
			health: reports.find(node => node.url === url) ?? null
		}))
	}
)
