import { type Coin, SUPPORTED_COINS } from '@sealpost/core'

/** Ignores letter case and surrounding spaces, quotes and punctuation. */
export function parseTicker(text: string): Coin | undefined {
	const ticker = text.replace(/^[^\p{L}\d]+|[^\p{L}\d]+$/gu, '').toUpperCase()
	return SUPPORTED_COINS.find(coin => coin === ticker)
}
