import { createSelector } from '@reduxjs/toolkit'
import { COINS, type Coin } from '@sealpost/core'

import type { FiatValue } from '@/types/wallet.type'

import type { RootState } from '@/store/root.reducer'

import { calculateFiatValue } from './calculate-fiat-value'
import type { StoredRate } from './rates.slice'

export function selectRate(state: RootState, coin: Coin): StoredRate | null {
	return state.rates.ratesByFiat[state.settings.fiat]?.[coin] ?? null
}

/** `selectFiatValue(state, coin, amount)`: `null` without an amount or a rate. */
export const selectFiatValue = createSelector(
	[
		selectRate,
		(_state: RootState, coin: Coin) => coin,
		(_state: RootState, _coin: Coin, amount: string | null) => amount
	],
	(rate, coin, amount): FiatValue | null =>
		rate && amount !== null
			? calculateFiatValue([{ amount, coin, rate }])
			: null
)

/** The price of one whole coin. */
export function selectUnitPrice(
	state: RootState,
	coin: Coin
): FiatValue | null {
	return selectFiatValue(state, coin, '1' + '0'.repeat(COINS[coin].decimals))
}

/** The currencies that have rates, with USD and the chosen one, in alphabetical order. */
export const selectFiatOptions = createSelector(
	[
		(state: RootState) => state.rates.ratesByFiat,
		(state: RootState) => state.settings.fiat
	],
	(ratesByFiat, chosenFiat) =>
		[...new Set(['USD', chosenFiat, ...Object.keys(ratesByFiat)])].sort()
)
