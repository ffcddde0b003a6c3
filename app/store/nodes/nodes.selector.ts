import { createSelector } from '@reduxjs/toolkit'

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
