export type MessagingErrorCode =
	/** The available ADM balance is below the amount plus the fee. */
	| 'insufficient_balance'
	/** The partner has no public key on the network. */
	| 'no_public_key'
	/** A scanned key belongs to another address, or differs from the pinned key. */
	| 'public_key_mismatch'
	| 'own_address'
	| 'nickname_too_long'
	| 'contact_list_too_large'
	/** The message is gone, or its state no longer allows the action. */
	| 'message_unavailable'

/** A messaging action was refused and changed nothing. */
export class MessagingError extends Error {
	override readonly name = 'MessagingError'

	constructor(
		readonly code: MessagingErrorCode,
		message: string
	) {
		super(message)
	}
}
