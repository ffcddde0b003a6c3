import type { TransferFailure } from '@/types/transfer.type'

import { findCurrentAttempt, getPlanFee } from '../signed-record'
import { PENDING_STATE } from '../transfer-defaults'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'

import { hasReverted } from './describe-payment'
import {
	type LookupResult,
	type Observation,
	getReportedState,
	getTracking,
	isConfirmed
} from './observation'

function getMinedFailure(
	record: SignedRecord,
	attempt: SignedAttempt,
	lookupResult: LookupResult
): TransferFailure | null {
	if (attempt.replacement === 'cancel')
		return isConfirmed(record.network, lookupResult)
			? { code: 'cancelled' }
			: null
	return hasReverted(lookupResult.transaction, record)
		? { code: 'reverted' }
		: null
}

/** The state of a transfer that no block holds, from the nodes' answers to its broadcasts. */
export function resolveUnminedRecord(record: SignedRecord): SignedRecord {
	const attempt = findCurrentAttempt(record)
	if (!attempt)
		return {
			...record,
			...PENDING_STATE,
			status: 'failed',
			failure: { code: 'rejected' }
		}
	return {
		...record,
		...PENDING_STATE,
		hash: attempt.hash,
		fee: String(getPlanFee(attempt.plan)),
		replacement: attempt.replacement
	}
}

/** Elapsed time is not an input: signed bytes can confirm at any later time. */
export function resolveSignedRecord(
	storedRecord: SignedRecord,
	{ lookupResults, conflict }: Observation
): SignedRecord {
	const attempts = storedRecord.attempts.map(attempt =>
		lookupResults.has(attempt.hash)
			? { ...attempt, isRejected: false }
			: attempt
	)
	const record = { ...storedRecord, attempts }
	for (const attempt of attempts) {
		const lookupResult = lookupResults.get(attempt.hash)
		if (!lookupResult || lookupResult.transaction.height === null) continue
		const state = getReportedState(
			record.network,
			lookupResult,
			getMinedFailure(record, attempt, lookupResult)
		)
		return {
			...record,
			fee: String(getPlanFee(attempt.plan)),
			...state,
			replacement: attempt.replacement
		}
	}
	if (conflict && isConfirmed(record.network, conflict)) {
		return {
			...record,
			...PENDING_STATE,
			status: 'failed',
			failure: { code: 'conflict' },
			tracking: getTracking(record.network, conflict)
		}
	}
	return resolveUnminedRecord(record)
}
