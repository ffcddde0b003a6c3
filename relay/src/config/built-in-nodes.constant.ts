import { NETWORKS, type Network } from '@sealpost/core'

import type { OperatorNode } from '../relay-context.type'

export const ADM_MAINNET_NETHASH =
	'bd330166898377fb28743ceef5e43a5d9d0a3efd9b3451fb7bc53530bb0a6d64'

/** The HTTPS nodes that the ADAMANT project runs for its own apps. */
const HOSTNAMES: Record<Network, string[]> = {
	ADM: [
		'clown.adamant.im',
		'lake.adamant.im',
		'endless.adamant.im',
		'bid.adamant.im',
		'debate.adamant.im',
		'tegmine.adm.im',
		'tauri.adm.im',
		'dschubba.adm.im',
		'sunshine.bbry.org',
		'clown.bbry.org'
	],
	BTC: ['btcnode3.adamant.im', 'btcnode3.bbry.org'],
	ETH: ['ethnode3.adamant.im', 'ethnode2.bbry.org'],
	DOGE: ['dogenode2.adamant.im', 'dogenode3.adm.im', 'dogenode3.bbry.org'],
	DASH: ['dashnode1.adamant.im', 'dashnode1.bbry.org']
}

export const BUILT_IN_NODES: readonly OperatorNode[] = NETWORKS.flatMap(
	network =>
		HOSTNAMES[network].map(hostname => ({
			network,
			url: `https://${hostname}`
		}))
)
