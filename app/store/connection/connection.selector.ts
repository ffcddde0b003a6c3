import type { Network } from '@sealpost/core'

import type { RootState } from '@/store/root.reducer'

export const selectIsNetworkReachable = (
	state: RootState,
	network: Network
): boolean => state.connection.activeNodeUrls[network] !== undefined

export type ConnectionProblem =
	'offline' | 'no_relay' | 'connecting' | 'no_node'

export function selectConnectionProblem(
	state: RootState,
	network: Network
): ConnectionProblem | null {
	const { status } = state.connection
	if (status !== 'connected') return status
	return selectIsNetworkReachable(state, network) ? null : 'no_node'
}
