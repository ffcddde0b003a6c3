import { NodeError } from './node-error'

/** Throws `malformed_reply` unless `isSatisfied`; `expectation` completes "reply does not ...". */
export function assertReply(
	isSatisfied: boolean,
	expectation: string
): asserts isSatisfied {
	if (!isSatisfied)
		throw new NodeError('malformed_reply', `reply does not ${expectation}`)
}
