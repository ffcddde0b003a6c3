import { type Coin, SUPPORTED_COINS, formatAmount } from '@sealpost/core'

/** Ignores letter case and surrounding spaces, quotes and punctuation. */
export function parseTicker(text: string): Coin | undefined {
	const ticker = text.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '').toUpperCase()
	return SUPPORTED_COINS.find(coin => coin === ticker)
}

/** Groups the integer digits of a decimal string with spaces, and optionally makes them bold. */
export function formatNumber(text: string, isIntegerBold = false): string {
	return text.replace(/^\d+/, digits => {
		const groupedDigits = digits.replace(/\B(?=(\d{3})+$)/g, ' ')
		return isIntegerBold ? `**${groupedDigits}**` : groupedDigits
	})
}

export function formatCoins(amount: bigint, coin: Coin): string {
	return `${formatNumber(formatAmount({ amount, coin }))} ${coin}`
}
