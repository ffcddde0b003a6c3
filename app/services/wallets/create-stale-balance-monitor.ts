import {
	COINS,
	type Coin,
	type DerivationScheme,
	type Network,
	type QueryResult,
	getNetworkCoins
} from '@sealpost/core'

import type { SessionContext } from '@/services/session/session-context.type'

import { DERIVATION_SCHEMES } from './wallets.constant'

export interface StaleBalanceMonitor {
	recordReading(
		coin: Coin,
		scheme: DerivationScheme,
		reading: QueryResult<'balance'>
	): void
}

function isStale(
	{ confirmed, height, unconfirmed }: QueryResult<'balance'>,
	requiredHeight: number
): boolean {
	return height < requiredHeight || unconfirmed !== confirmed
}

/**
 * Calls `refreshBalance` at each block for the balances that no push will
 * correct: one from a node that was behind the relay's feed, and one that
 * includes a pool transaction, which its sender can replace.
 */
export function createStaleBalanceMonitor(
	{ relay, scope }: SessionContext,
	refreshBalance: (coin: Coin, scheme: DerivationScheme) => void
): StaleBalanceMonitor {
	/** By coin and scheme; absent while a read is in progress. */
	const readings = new Map<string, QueryResult<'balance'>>()
	/** The last block before the pushes began. */
	const startHeights = new Map<Network, number>()
	const pushedHeights = new Map<Coin, number>()

	function handlePush(pushedCoin: Coin, height: number): void {
		// A token transfer also changes the coin that pays its fee.
		for (const coin of [pushedCoin, COINS[pushedCoin].network]) {
			pushedHeights.set(coin, height)
			// The push itself starts a read.
			for (const scheme of DERIVATION_SCHEMES)
				readings.delete(`${coin}:${scheme}`)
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
				const reading = readings.get(key)
				if (!reading || !isStale(reading, requiredHeight)) continue
				readings.delete(key)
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
				readings.delete(`${coin}:${scheme}`)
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
		recordReading: (coin, scheme, reading) =>
			void readings.set(`${coin}:${scheme}`, reading)
	}
}
