export type InputErrorCode =
	// Passphrases
	| 'word_count'
	| 'numbering_order'
	| 'unknown_word'
	| 'invalid_checksum'
	// Messages
	| 'empty_message'
	| 'message_too_long'
	| 'contains_passphrase'
	// Amounts
	| 'invalid_format'
	| 'ambiguous_separator'
	| 'too_many_decimals'
	| 'not_positive'
	| 'below_minimum'
	| 'insufficient_balance'
	| 'insufficient_fee_balance'
	// Addresses and URIs
	| 'invalid_address'
	| 'token_contract'
	| 'invalid_amount'
	| 'duplicate_parameter'
	| 'unsupported_required_parameter'
	| 'unsupported_function'
	| 'unsupported_chain'
	| 'unsupported_token'

/** Input that a user typed, pasted or scanned is invalid. */
export class InputError extends Error {
	override readonly name = 'InputError'

	constructor(
		readonly code: InputErrorCode,
		message: string,
		readonly details: Readonly<Record<string, number | string>> = {}
	) {
		super(message)
	}
}
