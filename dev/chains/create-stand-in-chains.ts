import {
	COINS,
	type Coin,
	type CryptoProvider,
	NETWORKS,
	type Network
} from '@sealpost/core'
import type { NodeAdapterFactory } from '@sealpost/relay'

import { type AdmChain, createAdmChain } from './adm/create-adm-chain'
import type { Chain, ChainOptions } from './chain.type'
import { type StandInNode, createNode } from './create-node'
import {
	type EthereumChain,
	createEthereumChain
} from './ethereum/create-ethereum-chain'
import { getAccountKey } from './ethereum/ethereum-entry'
import type { Entry } from './ledger'
import { type UtxoChain, createUtxoChain } from './utxo/create-utxo-chain'

const INITIAL_HEIGHT = 1000
const CONFIRMATION_DELAY_MS = 2000
const NETWORK_DEFAULTS: Record<
	Network,
	{
		nodeCount: number
		blockIntervalMs: number
		maxBlockTransactionCount: number
	}
> = {
	ADM: { nodeCount: 3, blockIntervalMs: 1000, maxBlockTransactionCount: 25 },
	BTC: {
		nodeCount: 2,
		blockIntervalMs: 1000,
		maxBlockTransactionCount: 1000
	},
	ETH: { nodeCount: 2, blockIntervalMs: 500, maxBlockTransactionCount: 1000 },
	DOGE: {
		nodeCount: 2,
		blockIntervalMs: 1000,
		maxBlockTransactionCount: 1000
	},
	DASH: {
		nodeCount: 2,
		blockIntervalMs: 1000,
		maxBlockTransactionCount: 1000
	}
}

export interface StandInChainsOptions {
	crypto: CryptoProvider
	chainOptions?: Partial<Record<Network, Partial<ChainOptions>>>
}

/** The five networks with their nodes. Mining starts paused. */
export interface StandInChains {
	ADM: AdmChain
	BTC: UtxoChain
	ETH: EthereumChain
	DOGE: UtxoChain
	DASH: UtxoChain
	crypto: CryptoProvider
	/** The relay operator's nodes. */
	listedNodes: StandInNode[]
	/** Any other URL than a stand-in node's is unreachable; nothing is ever contacted. */
	createAdapter: NodeAdapterFactory
	/** `nodeName` is a listed node's number from 1, or `custom` for the network's unlisted node. */
	getNode(network: Network, nodeName: number | 'custom'): StandInNode
	getChain(network: Network): Chain<Entry>
	/** The confirmed balance in base units. */
	getBalance(coin: Coin, address: string): bigint
	/** Mines a transfer from the faucet at once and returns its id. */
	fundAddress(coin: Coin, address: string, amount: bigint): string
	getTimeMs(): number
	/** Runs `operation` with the time of all chains fixed at `timeMs`, to build a past history. */
	runAtTime<Result>(timeMs: number, operation: () => Result): Result
	pauseMining(): void
	resumeMining(): void
}

function getNodeUrl(network: Network, nodeName: number | 'custom'): string {
	return `https://${network.toLowerCase()}-${nodeName}.stand-in.test`
}

export function createStandInChains({
	crypto,
	chainOptions
}: StandInChainsOptions): StandInChains {
	let fixedTimeMs: number | null = null
	const getTimeMs = (): number => fixedTimeMs ?? Date.now()

	const getOptions = (network: Network): ChainOptions => ({
		...NETWORK_DEFAULTS[network],
		confirmationDelayMs: CONFIRMATION_DELAY_MS,
		isPoolLastInFirstOut: false,
		getTimeMs,
		...chainOptions?.[network]
	})
	const chains = {
		ADM: createAdmChain(getOptions('ADM'), crypto),
		BTC: createUtxoChain('BTC', getOptions('BTC')),
		ETH: createEthereumChain(getOptions('ETH')),
		DOGE: createUtxoChain('DOGE', getOptions('DOGE')),
		DASH: createUtxoChain('DASH', getOptions('DASH'))
	}
	const getChain = (network: Network): Chain<Entry> => chains[network]
	for (const network of NETWORKS)
		getChain(network).ledger.addEmptyBlocks(INITIAL_HEIGHT)

	const listedNodes = NETWORKS.flatMap(network =>
		Array.from(
			{ length: NETWORK_DEFAULTS[network].nodeCount },
			(_value, nodeIndex) =>
				createNode(
					getChain(network),
					getNodeUrl(network, nodeIndex + 1)
				)
		)
	)
	const nodes = [
		...listedNodes,
		...NETWORKS.map(network =>
			createNode(getChain(network), getNodeUrl(network, 'custom'))
		)
	]
	const findNode = (network: Network, url: string): StandInNode | undefined =>
		nodes.find(node => node.network === network && node.url === url)

	return {
		...chains,
		crypto,
		listedNodes,
		getChain,
		getTimeMs,
		createAdapter({ network, url }) {
			const knownNode = findNode(network, url)
			if (knownNode) return knownNode.adapter
			const unknownNode = createNode(getChain(network), url)
			unknownNode.setCondition('stopped')
			return unknownNode.adapter
		},
		getNode(network, nodeName) {
			const node = findNode(network, getNodeUrl(network, nodeName))
			if (!node)
				throw new RangeError(
					`network ${network} has no node "${nodeName}"`
				)
			return node
		},
		getBalance(coin, address) {
			const { network } = COINS[coin]
			return getChain(network).ledger.getBalance(
				network === 'ETH' ? getAccountKey(coin, address) : address
			)
		},
		fundAddress: (coin, address, amount) =>
			chains[COINS[coin].network].fundAddress(address, amount, coin),
		runAtTime(timeMs, operation) {
			const previousTimeMs = fixedTimeMs
			fixedTimeMs = timeMs
			try {
				return operation()
			} finally {
				fixedTimeMs = previousTimeMs
			}
		},
		pauseMining: () =>
			NETWORKS.forEach(network => chains[network].pauseMining()),
		resumeMining: () =>
			NETWORKS.forEach(network => chains[network].resumeMining())
	}
}
