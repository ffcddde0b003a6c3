import { type Coin, formatAmount } from '@sealpost/core'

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
