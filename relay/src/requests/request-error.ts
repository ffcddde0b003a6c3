import type { RelayErrorCode } from '@sealpost/core'

/** A failure that the client receives as an `error` frame. */
export class RequestError extends Error {
	override readonly name = 'RequestError'

	constructor(
		readonly code: RelayErrorCode,
		message: string,
		readonly retryAfterMs?: number
	) {
		super(message)
	}
}
