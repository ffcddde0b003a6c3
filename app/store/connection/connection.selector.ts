import type { Network } from '@sealpost/core'

import type { RootState } from '@/store/root.reducer'

export const selectIsNetworkReachable = (
	state: RootState,
	network: Network
): boolean => state.connection.activeNodeUrls[network] !== undefined
