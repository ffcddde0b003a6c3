import type { Network } from '@sealpost/core'

import { createSessionThunk } from '@/store/thunk'

export const refreshNodeHealth = createSessionThunk(
	({ session }, network: Network) => session.relay.refreshNodeHealth(network)
)

export const checkConnection = createSessionThunk(({ session }) =>
	session.relay.checkConnection()
)
