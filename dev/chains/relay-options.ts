import type { RelayOptions } from '@sealpost/relay'

import type { StandInChains } from './create-stand-in-chains'

/** The stand-in chains mine far faster than the real ones, so the relay has to look more often. */
export function createRelayOptions(chains: StandInChains): RelayOptions {
	return {
		nodes: chains.listedNodes.map(({ network, url }) => ({ network, url })),
		createAdapter: chains.createAdapter,
		intervals: {
			blockPollMs: 500,
			healthCheckMs: 3000,
			customHealthCheckMs: 3000
		}
	}
}
