import { type Rate, SUPPORTED_COINS, rateSchema } from '@sealpost/core'
import { z } from 'zod'

import { parseJsonReply } from '../adapters/parse-json-reply'

const sourceReplySchema = z.object({
	success: z.literal(true),
	result: z.record(z.string(), z.unknown()),
	/** `date` is only the reply's time, so a table without `last_updated` has no known age. */
	last_updated: z.int().positive().max(8e15)
})

const decimalFormat = new Intl.NumberFormat('en-US', {
	useGrouping: false,
	maximumSignificantDigits: 12
})

/** Converts a currencyinfo `GET /get` reply to rows. A missing or invalid pair gives no row. */
export function parseSourceRates(text: string): Rate[] {
	const { result: pairs, last_updated: updatedAtMs } = parseJsonReply(
		text,
		sourceReplySchema
	)
	const fetchedAt = new Date(updatedAtMs).toISOString()
	const getPrice = (base: string, quote: string) =>
		z.number().positive().safeParse(pairs[`${base}/${quote}`]).data

	function getFiatPerUsd(fiat: string): number | undefined {
		if (fiat === 'USD') return 1
		const usdPerFiat = getPrice(fiat, 'USD')
		return getPrice('USD', fiat) ?? (usdPerFiat && 1 / usdPerFiat)
	}

	const symbols = new Set(Object.keys(pairs).flatMap(pair => pair.split('/')))
	const fiats = Intl.supportedValuesOf('currency').filter(currency =>
		symbols.has(currency)
	)
	return SUPPORTED_COINS.flatMap(coin =>
		fiats.flatMap(fiat => {
			const usdPrice = getPrice(coin, 'USD')
			const fiatPerUsd = getFiatPerUsd(fiat)
			if (usdPrice === undefined || fiatPerUsd === undefined) return []
			const row = {
				coin,
				usdPrice: decimalFormat.format(usdPrice),
				fiat,
				fiatPerUsd: decimalFormat.format(fiatPerUsd),
				fetchedAt
			}
			return rateSchema.safeParse(row).data ?? []
		})
	)
}
