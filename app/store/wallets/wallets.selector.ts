import { createSelector } from '@reduxjs/toolkit'
import {
	ADM_MINIMUM_FEE,
	COINS,
	type Coin,
	type DerivationScheme,
	SUPPORTED_COINS
} from '@sealpost/core'

import type {
	AddressRecordStatus,
	CoinNetwork,
	FiatValue,
	Wallet
} from '@/types/wallet.type'

import { COIN_NETWORKS } from '@/services/wallets/wallets.constant'

import { calculateFiatValue } from '@/store/rates/calculate-fiat-value'
import { selectRate } from '@/store/rates/rates.selector'
import type { RootState } from '@/store/root.reducer'

import type { BalanceEntry } from './wallets.slice'

const selectCoinArgument = (_state: RootState, coin: Coin): Coin => coin

export const selectScheme = (state: RootState): DerivationScheme =>
	state.wallets.scheme

export const selectInactiveScheme = (state: RootState): DerivationScheme =>
	selectScheme(state) === 'standard' ? 'adamant' : 'standard'

/** All coins, in the user's order. */
export const selectCoinOrder = (state: RootState): Coin[] =>
	state.wallets.coinOrder

export const selectVisibleCoins = createSelector(
	[selectCoinOrder, (state: RootState) => state.wallets.hiddenCoins],
	(coins, hiddenCoins): Coin[] =>
		coins.filter(coin => !hiddenCoins.includes(coin))
)

export function selectWalletAddress(
	state: RootState,
	coin: Coin,
	scheme = selectScheme(state)
): string | null {
	return state.wallets.addresses?.[scheme][COINS[coin].network] ?? null
}

function selectBalanceEntry(
	state: RootState,
	coin: Coin,
	scheme = selectScheme(state)
): BalanceEntry | undefined {
	return state.wallets.balances[scheme][coin]
}

/** `selectWallet(state, coin)`, or `selectWallet(state, coin, scheme)` for a given scheme. */
export const selectWallet = createSelector(
	[
		selectCoinArgument,
		selectWalletAddress,
		selectBalanceEntry,
		selectRate,
		(state: RootState, coin: Coin) =>
			!state.wallets.hiddenCoins.includes(coin)
	],
	(coin, address, entry, rate, isVisible): Wallet => {
		const balance = entry?.balance ?? null
		const fiatValue =
			balance &&
			rate &&
			calculateFiatValue([{ amount: balance.amount, coin, rate }])
		return {
			coin,
			address,
			balance,
			isOutdated: entry?.isOutdated ?? false,
			isVisible,
			fiatValue
		}
	}
)

/** The value of the visible wallets that have a balance and a rate; `null` when none has. */
export const selectTotalFiatValue = createSelector(
	[
		selectVisibleCoins,
		(state: RootState) => state.wallets.balances[selectScheme(state)],
		(state: RootState) => state.rates.ratesByFiat[state.settings.fiat]
	],
	(coins, balances, rates): FiatValue | null =>
		calculateFiatValue(
			coins.flatMap(coin => {
				const amount = balances[coin]?.balance?.amount
				const rate = rates?.[coin]
				return amount !== undefined && rate
					? [{ amount, coin, rate }]
					: []
			})
		)
)

/** The coins, ADM excepted, that the addresses of `scheme` hold. */
export const selectFundedCoins = createSelector(
	[
		(state: RootState, scheme: DerivationScheme) =>
			state.wallets.balances[scheme]
	],
	(balances): Coin[] =>
		SUPPORTED_COINS.filter(coin => {
			const balance = balances[coin]?.balance
			return (
				coin !== 'ADM' &&
				!!balance &&
				(balance.amount !== '0' || balance.incomingAmount !== '0')
			)
		})
)

/** The account comes from the official apps, and the user has not chosen a scheme yet. */
export function selectIsAdamantSchemeOffered(state: RootState): boolean {
	const { addresses, addressRecords, isSchemeChosen } = state.wallets
	if (isSchemeChosen || !addresses) return false
	const hasMatchingRecord = COIN_NETWORKS.some(
		network =>
			addressRecords[network]?.address === addresses.adamant[network]
	)
	return hasMatchingRecord || selectFundedCoins(state, 'adamant').length > 0
}

/** ADM needs no record, so its status is always `published`. */
export function selectAddressRecordStatus(
	state: RootState,
	coin: Coin
): AddressRecordStatus {
	const { network } = COINS[coin]
	if (network === 'ADM') return 'published'
	const record = state.wallets.addressRecords[network]
	const address = selectWalletAddress(state, coin)
	if (!record || !address) return 'unknown'
	if (record.address === null) return 'unpublished'
	if (record.address !== address) return 'different'
	return record.isConfirming ? 'confirming' : 'published'
}

/** The records that the active scheme lacks, and their total fee in ADM base units. */
export const selectAddressPublication = createSelector(
	[
		(state: RootState) => state.wallets.addressRecords,
		(state: RootState) => state.wallets.addresses?.[selectScheme(state)]
	],
	(records, addresses): { networks: CoinNetwork[]; fee: string } => {
		const networks = COIN_NETWORKS.filter(network => {
			const record = records[network]
			return record && addresses && record.address !== addresses[network]
		})
		return {
			networks,
			fee: String(ADM_MINIMUM_FEE * BigInt(networks.length))
		}
	}
)
