export type CoinErrorCode =
	/** A fee rate or gas limit exceeds its upper bound. */
	| 'fee_too_high'
	/** The inputs that cover the amount exceed the standardness limit. */
	| 'transaction_too_large'
	/** The bytes or fields are not a valid transaction of the network. */
	| 'malformed_transaction'
	/** A previous transaction is absent or contradicts a reported output. */
	| 'previous_transaction_mismatch'

/** A transaction cannot be built or read from the data that a node or client sent. */
export class CoinError extends Error {
	override readonly name = 'CoinError'

	constructor(
		readonly code: CoinErrorCode,
		message: string,
		options?: ErrorOptions
	) {
		super(message, options)
	}
}
