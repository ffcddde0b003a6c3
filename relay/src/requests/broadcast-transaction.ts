import type { RelayFrame } from '@sealpost/core'

import type { NodeErrorKind } from '../adapters/node-error'
import { requestWithFailover } from '../nodes/request-with-failover'

import { RequestError } from './request-error'
import type { RequestScope } from './request-scope.type'
import { findRefusalReason, summarizeNodeErrors } from './summarize-node-errors'

const UNKNOWN_OUTCOME_KINDS: readonly NodeErrorKind[] = [
	'unavailable',
	'malformed_reply'
]

/** Resolves with an `ack` or `reject` frame, or rejects with `RequestError`. */
export async function broadcastTransaction(
	{ id, rawTx }: { id: string; rawTx: string },
	{ clientId, clientKey, selection, service, intervals }: RequestScope
): Promise<RelayFrame> {
	const outcome = await requestWithFailover({
		nodes: await selection.getUsableNodes(service.pool),
		hedgeDelayMs: intervals.hedgeDelayMs,
		sendAttempt: node =>
			node.sendRequest({
				priority: 'write',
				clientId,
				clientKey,
				call: signal => node.adapter.broadcastTransaction(rawTx, signal)
			})
	})
	service.revision += 1
	if (outcome.isAnswered) return { type: 'ack', id }

	// A refusal can be caused by the copy that an earlier node accepted, so it proves nothing here.
	if (
		outcome.hasPendingAttempt ||
		outcome.errors.some(({ kind }) => UNKNOWN_OUTCOME_KINDS.includes(kind))
	) {
		throw new RequestError(
			'unknown_outcome',
			'a node may have accepted the transaction'
		)
	}
	const reason = findRefusalReason(outcome.errors)
	if (reason !== undefined) return { type: 'reject', id, reason }
	throw summarizeNodeErrors(outcome.errors)
}
