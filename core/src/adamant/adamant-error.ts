export type AdamantErrorCode =
	| 'invalid_public_key'
	| 'malformed_transaction'
	| 'decryption_failed'
	| 'plaintext_too_long'
	| 'invalid_contact_list'
	| 'contact_list_too_large'

/** A value violates the ADAMANT protocol. The message holds no key and no plaintext. */
export class AdamantError extends Error {
	override readonly name = 'AdamantError'

	constructor(
		readonly code: AdamantErrorCode,
		message: string
	) {
		super(message)
	}
}
