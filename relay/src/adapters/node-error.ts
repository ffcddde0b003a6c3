export type NodeErrorKind =
	/** No connection was made, so the node did not receive the request. */
	| 'unreachable'
	/** A timeout, a lost connection or a server error; the node may have received the request. */
	| 'unavailable'
	/** HTTP 429; the node did not process the request. */
	| 'rate_limited'
	| 'malformed_reply'
	| 'wrong_network'
	/** A definite answer, such as a rejected transaction; `message` is the node's reason. */
	| 'refused'

export class NodeError extends Error {
	override readonly name = 'NodeError'

	constructor(
		readonly kind: NodeErrorKind,
		message: string,
		readonly retryAfterMs?: number
	) {
		super(message)
	}
}
