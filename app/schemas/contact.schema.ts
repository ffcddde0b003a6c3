import {
	InputError,
	type PaymentUri,
	countCodePoints,
	parsePaymentUri
} from '@sealpost/core'
import { z } from 'zod'

import { MAX_NICKNAME_LENGTH } from '@/config/contact.constant'

/** Reads an ADM address, an `adm:` URI or a share link. Returns `null` for any other `text`. */
export function parseContactUri(text: string): PaymentUri | null {
	try {
		const uri = parsePaymentUri(text)
		return uri.coin === 'ADM' ? uri : null
	} catch (error) {
		if (error instanceof InputError) return null
		throw error
	}
}

export const nicknameFormSchema = z.object({
	nickname: z
		.string()
		.refine(
			text => countCodePoints(text.trim()) <= MAX_NICKNAME_LENGTH,
			'nickname_too_long'
		)
})

export const newChatFormSchema = nicknameFormSchema.extend({
	address: z.string().transform((text, context) => {
		const uri = parseContactUri(text)
		if (uri) return uri.address
		context.addIssue('invalid_address')
		return z.NEVER
	}),
	/** The link or QR code that filled `address`; it can carry a key and a first message. */
	uri: z.string()
})

export type NewChatForm = z.infer<typeof newChatFormSchema>
