import {
	COINS,
	type Coin,
	type DerivationScheme,
	type Network,
	getNetworkCoins
} from '@sealpost/core'

import type { SessionContext } from '@/services/session/session-context.type'

import { DERIVATION_SCHEMES } from './wallets.constant'

export interface LagMonitor {
	/** `height` is that of the node that reported the balance. */
	recordReading(coin: Coin, scheme: DerivationScheme, height: number): void
}

/**
 * Pushes come from the relay's feed, and balances from the selected node, which
 * can be behind it. No later push corrects such a balance, so `refreshBalance` is
 * called at each block until the node has reached the blocks that matter.
 */
export function createLagMonitor(
	{ relay, scope }: SessionContext,
	refreshBalance: (coin: Coin, scheme: DerivationScheme) => void
): LagMonitor {
	/** By coin and scheme; absent while a read is in progress. */
	const readHeights = new Map<string, number>()
	/** The last block before the pushes began. */
	const startHeights = new Map<Network, number>()
	const pushedHeights = new Map<Coin, number>()

	function handlePush(pushedCoin: Coin, height: number): void {
		// A token transfer also changes the coin that pays its fee.
		for (const coin of [pushedCoin, COINS[pushedCoin].network]) {
			pushedHeights.set(coin, height)
			// The push itself starts a read.
			for (const scheme of DERIVATION_SCHEMES)
				readHeights.delete(`${coin}:${scheme}`)
		}
	}

	function handleBlock(network: Network, height: number): void {
		const startHeight = startHeights.get(network) ?? height - 1
		startHeights.set(network, startHeight)
		for (const coin of getNetworkCoins(network)) {
			const requiredHeight = Math.max(
				startHeight,
				pushedHeights.get(coin) ?? 0
			)
			for (const scheme of DERIVATION_SCHEMES) {
				const key = `${coin}:${scheme}`
				if ((readHeights.get(key) ?? Infinity) >= requiredHeight)
					continue
				readHeights.delete(key)
				refreshBalance(coin, scheme)
			}
		}
	}

	/** A resync reads the watched balances again. */
	function handleResync(network: Network): void {
		startHeights.delete(network)
		for (const coin of getNetworkCoins(network)) {
			pushedHeights.delete(coin)
			for (const scheme of DERIVATION_SCHEMES)
				readHeights.delete(`${coin}:${scheme}`)
		}
	}

	scope.addCleanup(
		relay.addListener(
			'transaction',
			({ coin, transaction: { height } }) => {
				if (height !== null) handlePush(coin, height)
			}
		)
	)
	scope.addCleanup(
		relay.addListener('block', ({ height, network }) =>
			handleBlock(network, height)
		)
	)
	scope.addCleanup(
		relay.addListener('resync', ({ network }) => handleResync(network))
	)

	return {
		recordReading: (coin, scheme, height) =>
			void readHeights.set(`${coin}:${scheme}`, height)
	}
}
