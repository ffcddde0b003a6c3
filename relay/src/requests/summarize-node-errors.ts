import type { NodeError } from '../adapters/node-error'

import { RequestError } from './request-error'

const MAX_REASON_LENGTH = 500

/** The reason of the first definite refusal in `errors`. */
export function findRefusalReason(
	errors: readonly NodeError[]
): string | undefined {
	return errors
		.find(error => error.kind === 'refused')
		?.message.slice(0, MAX_REASON_LENGTH)
}

/** The client's error for a request that no node answered. */
export function summarizeNodeErrors(
	errors: readonly NodeError[]
): RequestError {
	const refusalReason = findRefusalReason(errors)
	if (refusalReason !== undefined)
		return new RequestError('node_refused', refusalReason)
	const retryDelaysMs = errors.flatMap(error => error.retryAfterMs ?? [])
	if (retryDelaysMs.length > 0) {
		return new RequestError(
			'rate_limited',
			'the selected nodes are over their request rate',
			Math.min(...retryDelaysMs)
		)
	}
	return new RequestError('no_node', 'no selected node answered')
}
