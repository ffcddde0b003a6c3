import { getPoolEntries } from '../../chains/chain-state'
import type { BroadcastBehavior } from '../../chains/chain.type'
import {
	SIMULATED_NETWORKS,
	type SimulatedNetwork
} from '../simulation.constant'
import type { Fault } from '../simulation.type'

/**
 * The app treats a block as final at a depth of 30 on ADM, 6 on BTC and DASH, 64
 * on ETH and 20 on DOGE, which no reorganization of the real networks reaches.
 */
const MAX_REORGANIZATION_DEPTHS: Record<SimulatedNetwork, number> = {
	ADM: 10,
	BTC: 2,
	ETH: 14,
	DOGE: 7,
	DASH: 2
}
const DISCARD_PROBABILITY = 0.3
const MAX_LAG_BLOCK_COUNT = 5

/** A fault that changes how the nodes of every network treat their next broadcasts. */
export function createBroadcastFault(
	name: string,
	behavior: BroadcastBehavior
): Fault {
	return ({ network, random, recordEvent }) => {
		const endFaults = SIMULATED_NETWORKS.map(networkName => {
			const chain = network.chains.getChain(networkName)
			const initialCount = chain.receivedBroadcasts.length
			chain.setBroadcastBehavior(behavior, random.drawInteger(1, 2))
			return () => {
				if (chain.receivedBroadcasts.length > initialCount)
					recordEvent(name, `ended on ${networkName}`)
				chain.setBroadcastBehavior('accept')
				chain.releaseTransactions()
			}
		})
		return () => endFaults.forEach(endFault => endFault())
	}
}

/**
 * When the Ethereum pool gets a transaction, it evicts the sender's previous one
 * and rejects the next broadcast. If that is the rebroadcast of the evicted
 * transaction, the later transfer goes on hold.
 */
export const evictPreviousNonce: Fault = ({ network, recordEvent }) => {
	const chain = network.chains.ETH
	const unsubscribe = chain.subscribe({
		onPoolEntry({ from, nonce }) {
			const previousEntry = getPoolEntries(chain).find(
				entry => entry.from === from && entry.nonce === nonce - 1
			)
			if (!previousEntry) return
			recordEvent('evicted from the pool', previousEntry.id)
			chain.pool.delete(previousEntry.id)
			chain.setBroadcastBehavior('reject', 1)
		}
	})
	return () => {
		unsubscribe()
		chain.setBroadcastBehavior('accept')
	}
}

export const stopRelay: Fault = ({ network, random, recordEvent }, { app }) => {
	const relay =
		network.relays.find(
			({ url }) => url === app.getState().connection.relayUrl
		) ?? random.drawItem(network.relays)
	if (!relay.getCore()) return
	recordEvent('relay failure', relay.url)
	relay.stop()
	return () => void relay.start()
}

export const failNode: Fault = ({ network, random, recordEvent }) => {
	const node = network.chains.getNode(
		random.drawItem(SIMULATED_NETWORKS),
		random.drawItem([1, 1, 2])
	)
	const condition = random.drawItem(['stopped', 'stalled'] as const)
	recordEvent('node failure', `${node.url} ${condition}`)
	node.setCondition(condition)
	return () => node.setCondition('running')
}

export const delayNode: Fault = ({ network, random, recordEvent }) => {
	const node = network.chains.getNode(
		random.drawItem(SIMULATED_NETWORKS),
		random.drawItem([1, 1, 2])
	)
	const blockCount = random.drawInteger(1, MAX_LAG_BLOCK_COUNT)
	recordEvent('lagging node', `${node.url} by ${blockCount}`)
	node.setLag(blockCount)
	return () => node.setLag(0)
}

/** With one transaction per block, the order of the pool becomes the order of the chain. */
export const reversePool: Fault = ({ network, recordEvent }) => {
	const { options } = network.chains.ADM
	if (options.isPoolLastInFirstOut) return
	const originalOptions = { ...options }
	recordEvent('last-in-first-out pool')
	Object.assign(options, {
		isPoolLastInFirstOut: true,
		maxBlockTransactionCount: 1
	})
	return () => void Object.assign(options, originalOptions)
}

export const reorganizeChain: Fault = ({ network, random, recordEvent }) => {
	const networkName = random.drawItem(SIMULATED_NETWORKS)
	const depth = random.drawInteger(1, MAX_REORGANIZATION_DEPTHS[networkName])
	const isDiscarding = random.drawBoolean(DISCARD_PROBABILITY)
	recordEvent(
		'reorganization',
		`${networkName}, depth ${depth}, isDiscarding ${isDiscarding}`
	)
	network.chains
		.getChain(networkName)
		.reorganizeBlocks(depth, { isDiscarding })
}
