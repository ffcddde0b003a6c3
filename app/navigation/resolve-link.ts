import { InputError, parsePaymentUri } from '@sealpost/core'

const PAYMENT_SCHEME_PATTERN = /^(adm|bitcoin|dash|dogecoin|ethereum):/i

export type LinkTarget = 'NewChat' | 'SendTransfer' | 'invalid'

/** The system also delivers the development client's URLs, which are not for the app's screens. */
export const isPaymentLink = (url: string): boolean =>
	PAYMENT_SCHEME_PATTERN.test(url)

/** Both screens only prefill a form; a link never sends anything. */
export function resolveLink(url: string): LinkTarget {
	try {
		const { coin, amount } = parsePaymentUri(url)
		return coin === 'ADM' && amount === undefined
			? 'NewChat'
			: 'SendTransfer'
	} catch (error) {
		if (error instanceof InputError) return 'invalid'
		throw error
	}
}
