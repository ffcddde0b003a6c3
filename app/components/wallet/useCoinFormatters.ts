import type { Coin } from '@sealpost/core'

import { useFormatters } from '@/hooks/useFormatters'

/** Amounts in base units, followed by the ticker. */
interface CoinFormatters {
	/** At most 8 decimals, for lists. */
	formatCoins(amount: bigint | string, coin: Coin): string
	formatFullCoins(amount: bigint | string, coin: Coin): string
}

export function useCoinFormatters(): CoinFormatters {
	const { formatAmount, formatFullAmount } = useFormatters()
	return {
		formatCoins: (amount, coin) => `${formatAmount(amount, coin)} ${coin}`,
		formatFullCoins: (amount, coin) =>
			`${formatFullAmount(amount, coin)} ${coin}`
	}
}
