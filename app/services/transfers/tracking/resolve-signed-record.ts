import type { TransferFailure } from '@/types/transfer.type'

import { findCurrentAttempt, getPlanFee } from '../signed-record'
import { PENDING_STATE } from '../transfer-defaults'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'

import { hasReverted } from './describe-payment'
import {
	type Observation,
	type Sighting,
	getSightedState,
	getTracking,
	isConfirmed
} from './observation'

function getMinedFailure(
	record: SignedRecord,
	attempt: SignedAttempt,
	sighting: Sighting
): TransferFailure | null {
	if (attempt.replacement === 'cancel')
		return isConfirmed(record.network, sighting)
			? { code: 'cancelled' }
			: null
	return hasReverted(sighting.transaction, record)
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
	{ sightings, conflict }: Observation
): SignedRecord {
	const attempts = storedRecord.attempts.map(attempt =>
		sightings.has(attempt.hash)
			? { ...attempt, isRejected: false }
			: attempt
	)
	const record = { ...storedRecord, attempts }
	for (const attempt of attempts) {
		const sighting = sightings.get(attempt.hash)
		if (!sighting || sighting.transaction.height === null) continue
		const state = getSightedState(
			record.network,
			sighting,
			getMinedFailure(record, attempt, sighting)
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
