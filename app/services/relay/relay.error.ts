import type { RelayErrorCode } from '@sealpost/core'

export type RelayFailureCode =
	RelayErrorCode | 'disconnected' | 'timeout' | 'malformed_result'

/** A request to the relay produced no result. */
export class RelayError extends Error {
	override readonly name = 'RelayError'

	constructor(
		readonly code: RelayFailureCode,
		message: string,
		readonly retryAfterMs?: number
	) {
		super(message)
	}
}
