import { type Coin, convertToFiat, sumFiatValues } from '@sealpost/core'

import type { FiatValue } from '@/types/wallet.type'

import type { StoredRate } from './rates.slice'

interface Holding {
	/** Decimal string of base units. */
	amount: string
	coin: Coin
	rate: StoredRate
}

/** Sums `holdings` without rounding. The result is as old as the oldest rate. */
export function calculateFiatValue(
	holdings: readonly Holding[]
): FiatValue | null {
	const [firstHolding] = holdings
	if (!firstHolding) return null
	const values = holdings.map(holding =>
		convertToFiat({ ...holding, amount: BigInt(holding.amount) })
	)
	return {
		value: Number(sumFiatValues(values)),
		currency: firstHolding.rate.fiat,
		isStale: holdings.some(({ rate }) => rate.isStale),
		fetchedAtMs: Math.min(...holdings.map(({ rate }) => rate.fetchedAtMs))
	}
}
