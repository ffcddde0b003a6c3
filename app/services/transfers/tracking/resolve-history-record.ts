import { PENDING_STATE } from '../transfer-defaults'
import type { HistoryRecord } from '../transfer-record.type'
import { UNSEEN_TIMEOUT_MS } from '../transfer.constant'

import { describePayment } from './describe-payment'
import { type Observation, type Sighting, getSightedState } from './observation'

/** `null` when the transaction turns out to move nothing at the record's address. */
export function applyHistorySighting(
	record: HistoryRecord,
	sighting: Sighting
): HistoryRecord | null {
	const { transaction } = sighting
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
		...getSightedState(
			record.network,
			sighting,
			isReverted ? { code: 'reverted' } : null
		),
		unseenSinceMs: null
	}
}

/** `null` removes the row of a transaction that was replaced or dropped; it returns if a node reports it again. */
export function resolveHistoryRecord(
	record: HistoryRecord,
	{ sightings, conflict, nowMs }: Observation
): HistoryRecord | null {
	const sighting = sightings.get(record.hash)
	if (sighting) return applyHistorySighting(record, sighting)
	const unseenSinceMs = record.unseenSinceMs ?? nowMs
	if (conflict || nowMs - unseenSinceMs >= UNSEEN_TIMEOUT_MS) return null
	return { ...record, ...PENDING_STATE, unseenSinceMs }
}
