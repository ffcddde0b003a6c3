import type { TransferFailure } from '@/types/transfer.type'

import { supportsReplacement } from '../signed-record'
import { getTransactionSpendKeys } from '../spend-keys'
import { PENDING_STATE } from '../transfer-defaults'
import type {
	ClaimRecord,
	ClaimVerdict,
	ClaimedAttempt
} from '../transfer-record.type'
import { TRACKING_RULES, UNSEEN_TIMEOUT_MS } from '../transfer.constant'

import { hasReverted } from './describe-payment'
import {
	type LookupResult,
	type Observation,
	getReportedState,
	getTracking,
	isConfirmed
} from './observation'

interface Candidate {
	attempt: ClaimedAttempt
	verdict: ClaimVerdict
	lookupResult: LookupResult
	failure: TransferFailure | null
}

/** Anyone can publish another person's address after seeing a payment from it. */
function isPublishedTooLate(
	record: ClaimRecord,
	publishedAtMs: number,
	{ transaction }: LookupResult
): boolean {
	if (record.direction === 'out' || transaction.blockTimeMs === null)
		return false
	return (
		publishedAtMs >
		transaction.blockTimeMs + TRACKING_RULES[record.network].blockTimeLagMs
	)
}

function getFailure(
	record: ClaimRecord,
	verdict: ClaimVerdict,
	lookupResult: LookupResult
): TransferFailure | null {
	if (verdict.kind === 'mismatch') {
		const { mismatch, actualAmount } = verdict
		return {
			code: 'mismatch',
			mismatch,
			...(actualAmount !== undefined && { actualAmount })
		}
	}
	if (verdict.kind === 'cancellation')
		return isConfirmed(record.network, lookupResult)
			? { code: 'cancelled' }
			: null
	if (isPublishedTooLate(record, verdict.publishedAtMs, lookupResult))
		return { code: 'mismatch', mismatch: 'sender' }
	return hasReverted(lookupResult.transaction, {
		...verdict,
		coin: record.coin
	})
		? { code: 'reverted' }
		: null
}

/** The lowest rank decides the card: a valid payment takes precedence over whatever else its sender claims. */
function rankCandidate({ verdict, lookupResult, failure }: Candidate): number {
	if (verdict.kind === 'payment' && !failure)
		return lookupResult.transaction.height === null ? 1 : 0
	return verdict.kind === 'mismatch' ? 3 : 2
}

function applyCandidate(
	record: ClaimRecord,
	{ attempt, verdict, lookupResult, failure }: Candidate
): ClaimRecord {
	const payment = verdict.kind === 'payment' && !failure ? verdict : null
	const { blockTimeMs } = lookupResult.transaction
	const replacement = verdict.kind === 'cancellation' ? 'cancel' : 'speed_up'
	return {
		...record,
		...getReportedState(record.network, lookupResult, failure),
		...(verdict.kind === 'payment' && {
			fromAddress: verdict.fromAddress,
			toAddress: verdict.toAddress
		}),
		// The confirmations of a cancellation are no progress of the payment.
		...(!payment && { confirmationCount: 0 }),
		walletAddress:
			payment &&
			(record.direction === 'in'
				? payment.toAddress
				: payment.fromAddress),
		hasTimeWarning:
			payment !== null &&
			blockTimeMs !== null &&
			Math.abs(blockTimeMs - attempt.claimedAtMs) >
				TRACKING_RULES[record.network].claimTimeToleranceMs,
		// On the other networks, a replacing claim announces a malleated copy.
		replacement:
			attempt.isReplacement && supportsReplacement(record.network)
				? replacement
				: null,
		unseenSinceMs: null
	}
}

function resolveUnseenRecord(
	record: ClaimRecord,
	{ conflict, nowMs }: Observation
): ClaimRecord {
	const unseenSinceMs = record.unseenSinceMs ?? nowMs
	const unseenRecord = {
		...record,
		...PENDING_STATE,
		walletAddress: null,
		hasTimeWarning: false,
		unseenSinceMs
	}
	if (conflict && isConfirmed(record.network, conflict)) {
		return {
			...unseenRecord,
			status: 'failed',
			failure: { code: 'conflict' },
			tracking: getTracking(record.network, conflict)
		}
	}
	if (nowMs - unseenSinceMs < UNSEEN_TIMEOUT_MS) return unseenRecord
	return {
		...unseenRecord,
		status: 'failed',
		failure: { code: 'not_found' },
		tracking: null
	}
}

/** Only a claim with a valid payment gets a `walletAddress`; `settleClaim` then decides between competing claims. */
export function resolveClaimRecord(
	storedRecord: ClaimRecord,
	observation: Observation,
	verdicts: ReadonlyMap<string, ClaimVerdict>
): ClaimRecord {
	const candidates: Candidate[] = []
	const attempts = storedRecord.attempts.map(attempt => {
		const lookupResult = observation.lookupResults.get(attempt.hash)
		const verdict = verdicts.get(attempt.hash)
		if (!lookupResult || !verdict) return attempt
		candidates.push({
			attempt,
			verdict,
			lookupResult,
			failure: getFailure(storedRecord, verdict, lookupResult)
		})
		return {
			...attempt,
			verdict,
			spendKeys: getTransactionSpendKeys(lookupResult.transaction)
		}
	})
	const record = { ...storedRecord, attempts }
	const [best] = candidates.sort(
		(first, second) =>
			rankCandidate(first) - rankCandidate(second) ||
			second.attempt.claimedAtMs - first.attempt.claimedAtMs
	)
	return best
		? applyCandidate(record, best)
		: resolveUnseenRecord(record, observation)
}
