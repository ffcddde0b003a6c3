import { type Coin, formatAmount } from '@sealpost/core'

interface SwapPair {
	/** Base units of `depositCoin`. */
	amount: string
	depositCoin: Coin
	payoutCoin: Coin
}

/** The exchanger reads exactly four arguments, and an amount with a dot and no grouping. */
export function formatQuoteCommand({
	amount,
	depositCoin,
	payoutCoin
}: SwapPair): string {
	const wholeCoins = formatAmount({
		amount: BigInt(amount),
		coin: depositCoin
	})
	return `/test ${wholeCoins} ${depositCoin} to ${payoutCoin}`
}
