import type { Rate } from '../relay-protocol/rate.schema'

import { COINS, type Coin } from './coin.constant'
import { formatDecimal, readDecimal } from './decimal'

interface FiatConversion {
	/** Non-negative base units. */
	amount: bigint
	coin: Coin
	rate: Pick<Rate, 'usdPrice' | 'fiatPerUsd'>
}

/** The exact value as a decimal string. Only the view rounds it. */
export function convertToFiat({ amount, coin, rate }: FiatConversion): string {
	const usdPrice = readDecimal(rate.usdPrice)
	const fiatPerUsd = readDecimal(rate.fiatPerUsd)
	return formatDecimal({
		coefficient: amount * usdPrice.coefficient * fiatPerUsd.coefficient,
		scale: COINS[coin].decimals + usdPrice.scale + fiatPerUsd.scale
	})
}

/** The exact sum of results of `convertToFiat`. */
export function sumFiatValues(values: readonly string[]): string {
	const decimals = values.map(readDecimal)
	const scale = Math.max(0, ...decimals.map(decimal => decimal.scale))
	const coefficient = decimals.reduce(
		(total, decimal) =>
			total + decimal.coefficient * 10n ** BigInt(scale - decimal.scale),
		0n
	)
	return formatDecimal({ coefficient, scale })
}
