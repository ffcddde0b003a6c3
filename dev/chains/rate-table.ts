import { type Coin, type Rate, SUPPORTED_COINS } from '@sealpost/core'

export const USD_PRICES: Record<Coin, string> = {
	ADM: '0.02',
	BTC: '90000',
	ETH: '3000',
	USDT: '1',
	USDC: '1',
	DAI: '1',
	DOGE: '0.2',
	DASH: '40',
	LSK: '0.5',
	FLUX: '0.25',
	BZZ: '0.16',
	SKL: '0.04'
}

export const FIAT_PER_USD: Record<string, string> = {
	USD: '1',
	EUR: '0.92',
	RUB: '90',
	CNY: '7.2',
	JPY: '150'
}

/** The fixed table, fetched at the current time. */
export function getStandInRates(): Rate[] {
	const fetchedAt = new Date().toISOString()
	return SUPPORTED_COINS.flatMap(coin =>
		Object.entries(FIAT_PER_USD).map(([fiat, fiatPerUsd]) => ({
			coin,
			usdPrice: USD_PRICES[coin],
			fiat,
			fiatPerUsd,
			fetchedAt
		}))
	)
}
