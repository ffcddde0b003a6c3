import { NETWORKS } from '@sealpost/core'
import { startRelayServer } from '@sealpost/relay'
import nodeCrypto from 'node:crypto'

import { createCryptoProvider } from '@/libs/device/crypto.adapter'

import {
	type StandInChains,
	createStandInChains
} from '../chains/create-stand-in-chains'
import { getStandInRates } from '../chains/rate-table'
import { createRelayOptions } from '../chains/relay-options'

const LATENCY_STEP_MS = 8
/** Above the latency of every listed node. */
const CUSTOM_NODE_LATENCY_MS = 120

export interface StandInRelay {
	port: number
	stop(): Promise<void>
}

/** Each further node of a network answers more slowly, so the automatic choice is predictable. */
export function createServerChains(): StandInChains {
	const chains = createStandInChains({
		crypto: createCryptoProvider(nodeCrypto)
	})
	for (const node of chains.listedNodes) {
		const nodeIndex = chains.listedNodes
			.filter(({ network }) => network === node.network)
			.indexOf(node)
		node.setLatency(LATENCY_STEP_MS * (1 + 3 * nodeIndex))
	}
	for (const network of NETWORKS)
		chains.getNode(network, 'custom').setLatency(CUSTOM_NODE_LATENCY_MS)
	return chains
}

/** The production relay server in front of `chains`. Port 0 selects a free port. */
export function startStandInRelay(
	chains: StandInChains,
	address: { host: string; port: number }
): Promise<StandInRelay> {
	return startRelayServer({
		...createRelayOptions(chains),
		...address,
		getRates: getStandInRates
	})
}
