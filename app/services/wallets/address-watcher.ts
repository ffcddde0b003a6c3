import {
	COINS,
	type Coin,
	type DerivationScheme,
	getNetworkCoins
} from '@sealpost/core'

import type { CoinNetwork } from '@/types/wallet.type'

import type { SessionContext } from '@/services/session/session-context.type'

import { type BalanceReading, createBalanceReader } from './balance-reader'
import type { Keyring } from './keyring'
import { COIN_NETWORKS, DERIVATION_SCHEMES } from './wallets.constant'

/**
 * Keeps the balances of the watched addresses current. The active scheme's are
 * always watched, and the other's once they are published or hold funds.
 */
export interface AddressWatcher {
	watchActiveAddresses(): Promise<void>
	/** Ignores an address that is not the account's. */
	watchAddress(network: CoinNetwork, address: string): Promise<void>
	/** Reads every coin of `network`. The first call of a session reads both schemes. */
	refreshNetwork(network: CoinNetwork): Promise<void>
	/** Reads `coin`, and the coin that pays its fees, at the watched addresses. */
	refreshCoin(coin: Coin): Promise<void>
	refreshAll(): Promise<void>
}

export function createAddressWatcher(
	context: SessionContext,
	keyring: Keyring,
	onBalanceRead: (reading: BalanceReading) => void
): AddressWatcher {
	const { relay, scope } = context
	const watchedKeys = new Set<string>()
	const readKeys = new Set<string>()
	const { refreshBalance } = createBalanceReader(
		context,
		keyring,
		handleBalanceRead
	)

	const isWatched = (coin: Coin, scheme: DerivationScheme): boolean =>
		scheme === keyring.getActiveScheme() ||
		watchedKeys.has(`${COINS[coin].network}:${scheme}`)

	async function watchScheme(
		network: CoinNetwork,
		scheme: DerivationScheme
	): Promise<void> {
		const address = (await keyring.getAddresses())[scheme][network]
		if (watchedKeys.has(`${network}:${scheme}`)) return
		watchedKeys.add(`${network}:${scheme}`)
		for (const coin of getNetworkCoins(network))
			relay.subscribeAddress({ coin, address })
		// A payment between an earlier read and the subscription produced no push.
		if (relay.isNetworkReachable(network))
			await refreshBalances(
				getNetworkCoins(network),
				(_coin, candidate) => candidate === scheme
			)
	}

	function handleBalanceRead(reading: BalanceReading): void {
		const { coin, scheme, confirmed, unconfirmed } = reading
		const { network } = COINS[coin]
		readKeys.add(`${coin}:${scheme}`)
		if (network !== 'ADM' && (confirmed !== '0' || unconfirmed !== '0')) {
			scope.runInBackground('watch_address', () =>
				watchScheme(network, scheme)
			)
		}
		onBalanceRead(reading)
	}

	async function refreshBalances(
		coins: readonly Coin[],
		isIncluded: (coin: Coin, scheme: DerivationScheme) => boolean
	): Promise<void> {
		await Promise.all(
			coins.flatMap(coin =>
				DERIVATION_SCHEMES.filter(scheme =>
					isIncluded(coin, scheme)
				).map(scheme => refreshBalance(coin, scheme))
			)
		)
	}

	return {
		async watchActiveAddresses() {
			await Promise.all(
				COIN_NETWORKS.map(network =>
					watchScheme(network, keyring.getActiveScheme())
				)
			)
		},
		async watchAddress(network, address) {
			const scheme = await keyring.findScheme(network, address)
			if (scheme) await watchScheme(network, scheme)
		},
		refreshNetwork: network =>
			refreshBalances(
				getNetworkCoins(network),
				(coin, scheme) =>
					isWatched(coin, scheme) ||
					!readKeys.has(`${coin}:${scheme}`)
			),
		refreshCoin: coin =>
			refreshBalances(
				[...new Set([coin, COINS[coin].network])],
				isWatched
			),
		refreshAll: () =>
			refreshBalances(COIN_NETWORKS.flatMap(getNetworkCoins), () => true)
	}
}
