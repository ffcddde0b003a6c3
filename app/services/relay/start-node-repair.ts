import { COINS, NETWORKS, type Network } from '@sealpost/core'

import type { SessionScope } from '@/services/session/session-scope'

import type { RelayClient } from './relay-client.type'
import { RelayError } from './relay.error'

const REPAIR_INTERVAL_MS = 60_000

type SendQuery = RelayClient['sendQuery']

export interface NodeRepair {
	/** Wraps `sendQuery`, so that a `no_node` error marks its network for the next repair. */
	observeQueries(sendQuery: SendQuery): SendQuery
}

/**
 * Node reports and selections are sent only when they change, so one lost frame
 * would leave a network unusable until the next connection. This calls
 * `repairNodes` periodically for each network that either side finds no node for.
 */
export function startNodeRepair(
	scope: SessionScope,
	client: {
		isNetworkReachable(network: Network): boolean
		repairNodes(network: Network): Promise<void>
	}
): NodeRepair {
	const failedNetworks = new Set<Network>()

	function repairNetworks(): void {
		scope.scheduleTimeout(repairNetworks, REPAIR_INTERVAL_MS)
		const networks = NETWORKS.filter(
			network =>
				failedNetworks.has(network) ||
				!client.isNetworkReachable(network)
		)
		failedNetworks.clear()
		for (const network of networks)
			scope.runInBackground('repair_nodes', () =>
				client.repairNodes(network)
			)
	}

	scope.scheduleTimeout(repairNetworks, REPAIR_INTERVAL_MS)
	return {
		observeQueries: sendQuery => (coin, method, params) =>
			sendQuery(coin, method, params).catch((error: unknown) => {
				if (error instanceof RelayError && error.code === 'no_node')
					failedNetworks.add(COINS[coin].network)
				throw error
			})
	}
}
