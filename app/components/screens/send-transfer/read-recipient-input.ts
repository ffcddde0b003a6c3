import {
	COINS,
	type Coin,
	InputError,
	type InputErrorCode,
	type PaymentUri,
	parsePaymentUri
} from '@sealpost/core'

/** No coin address contains a colon. */
const isUri = (text: string): boolean => text.includes(':')

export type RecipientInput =
	| { kind: 'text' }
	| { kind: 'payment'; payment: PaymentUri }
	| { kind: 'invalid_uri'; code: InputErrorCode }

/** Classifies typed, pasted or scanned `text` for a form that is set to `currentCoin`. */
export function readRecipientInput(
	text: string,
	currentCoin: Coin
): RecipientInput {
	if (!isUri(text)) return { kind: 'text' }
	try {
		const payment = parsePaymentUri(text)
		// Wallets show a plain `ethereum:` address for their tokens too.
		const isAnyEthereumCoin =
			payment.coin === 'ETH' &&
			payment.amount === undefined &&
			COINS[currentCoin].network === 'ETH'
		return {
			kind: 'payment',
			payment: isAnyEthereumCoin
				? { ...payment, coin: currentCoin }
				: payment
		}
	} catch (error) {
		if (error instanceof InputError)
			return { kind: 'invalid_uri', code: error.code }
		throw error
	}
}
