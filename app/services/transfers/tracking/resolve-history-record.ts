import { PENDING_STATE } from '../transfer-defaults'
import type { HistoryRecord } from '../transfer-record.type'
import { UNSEEN_TIMEOUT_MS } from '../transfer.constant'

import { describePayment } from './describe-payment'
import {
	type LookupResult,
	type Observation,
	getReportedState
} from './observation'

/** `null` when the transaction turns out to move nothing at the record's address. */
export function applyHistoryLookup(
	record: HistoryRecord,
	lookupResult: LookupResult
): HistoryRecord | null {
	const { transaction } = lookupResult
	const payment = describePayment(
		record.coin,
		record.walletAddress,
		transaction
	)
	if (!payment) return null
	const isReverted =
		transaction.family === 'ethereum' && transaction.isSuccessful === false
	return {
		...record,
		...payment,
		...getReportedState(
			record.network,
			lookupResult,
			isReverted ? { code: 'reverted' } : null
		),
		unseenSinceMs: null
	}
}

/** `null` removes the row of a transaction that was replaced or dropped; it returns if a node reports it again. */
export function resolveHistoryRecord(
	record: HistoryRecord,
	{ lookupResults, conflict, nowMs }: Observation
): HistoryRecord | null {
	const lookupResult = lookupResults.get(record.hash)
	if (lookupResult) return applyHistoryLookup(record, lookupResult)
	const unseenSinceMs = record.unseenSinceMs ?? nowMs
	if (conflict || nowMs - unseenSinceMs >= UNSEEN_TIMEOUT_MS) return null
	return { ...record, ...PENDING_STATE, unseenSinceMs }
}
