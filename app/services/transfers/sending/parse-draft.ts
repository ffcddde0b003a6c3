import {
	type Coin,
	InputError,
	parseAddress,
	parseAmount,
	validateMessageText
} from '@sealpost/core'

import type { TransferDraft, TransferQuote } from '@/types/transfer.type'

type FieldErrors = TransferQuote['fieldErrors']

/** A value is `null` when its field is blank or invalid. */
export interface ParsedDraft {
	typedAddress: string | null
	amount: bigint | null
	comment: string
	fieldErrors: FieldErrors
}

/**
 * Apps show an address in groups, and e-mail wraps it. An ADM address has no
 * checksum or fixed length, so joining its parts could give another account.
 */
function parseRecipient(text: string, coin: Coin): string {
	return parseAddress({
		text: coin === 'ADM' ? text : text.replace(/\s/g, ''),
		coin
	})
}

export function parseDraft(
	{ coin, recipient, amountText, locale, comment }: TransferDraft,
	passphrase: string
): ParsedDraft {
	const fieldErrors: FieldErrors = {}

	function parseField<Value>(
		field: keyof FieldErrors,
		text: string,
		parseText: (text: string) => Value
	): Value | null {
		if (text.trim() === '') return null
		try {
			return parseText(text)
		} catch (error) {
			if (!(error instanceof InputError)) throw error
			// A comment of invisible characters counts as blank.
			if (error.code !== 'empty_message')
				fieldErrors[field] = {
					code: error.code,
					details: error.details
				}
			return null
		}
	}

	function parseComment(text: string): string {
		validateMessageText({ text, passphrase })
		return text.trim()
	}

	return {
		typedAddress:
			recipient.kind === 'address'
				? parseField('recipient', recipient.text, text =>
						parseRecipient(text, coin)
					)
				: null,
		amount: parseField('amount', amountText, text =>
			parseAmount({ text, coin, locale })
		),
		comment: parseField('comment', comment, parseComment) ?? '',
		fieldErrors
	}
}

/** An exchanger keeps such a transfer as a top-up. It ignores case, and punctuation around the word. */
export function isTopUpComment(comment: string): boolean {
	return /^[^a-z0-9]*deposit[^a-z0-9]*$/i.test(comment)
}
