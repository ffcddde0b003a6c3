import { COINS, type Coin } from './coin.constant'
import { formatDecimal } from './decimal'

/** Base units as whole coins, with a dot and no grouping, exponent or trailing zeros. */
export function formatAmount(request: { amount: bigint; coin: Coin }): string {
	const { amount, coin } = request
	if (amount < 0n) return `-${formatAmount({ amount: -amount, coin })}`
	return formatDecimal({ coefficient: amount, scale: COINS[coin].decimals })
}
