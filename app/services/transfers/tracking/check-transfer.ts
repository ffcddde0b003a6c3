import type { DatabaseTransaction } from '@/services/database/database.service'

import { findCurrentAttempt } from '../signed-record'
import { serializeRecord } from '../storage/record-json'
import { findRecord, isCoinRecord } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import type {
	ClaimVerdict,
	CoinRecord,
	SignedRecord
} from '../transfer-record.type'

import { adoptMalleatedCopy } from './adopt-malleated-copy'
import { rebroadcastAttempt } from './broadcast-attempt'
import { discardHeldClaims, releaseClaims } from './held-claims'
import { markConflicts } from './mark-conflicts'
import type { Observation } from './observation'
import { observeTransfer } from './observe-transfer'
import { resolveClaimRecord } from './resolve-claim-record'
import { resolveHistoryRecord } from './resolve-history-record'
import { resolveSignedRecord } from './resolve-signed-record'
import { settleClaim } from './settle-claim'
import { verifyClaim } from './verify-claim'

export interface CheckResult {
	/** `null` when the record is gone. */
	record: CoinRecord | null
	/** A recent transaction entered or left a block, so balances have changed. */
	hasInclusionChanged: boolean
	/** The next block can change the outcome. */
	awaitsBlocks: boolean
	/** Other records that this check found a conflict for. */
	conflictingRecords: CoinRecord[]
}

const ABSENT_RESULT: CheckResult = {
	record: null,
	hasInclusionChanged: false,
	awaitsBlocks: false,
	conflictingRecords: []
}

async function collectVerdicts(
	context: TransferContext,
	record: CoinRecord,
	{ lookupResults }: Observation
): Promise<Map<string, ClaimVerdict>> {
	const verdicts = new Map<string, ClaimVerdict>()
	if (record.origin !== 'claim') return verdicts
	for (const attempt of record.attempts) {
		const lookupResult = lookupResults.get(attempt.hash)
		if (lookupResult)
			verdicts.set(
				attempt.hash,
				await verifyClaim(context, record, attempt, lookupResult)
			)
	}
	return verdicts
}

async function updateHeldClaims(
	{ messaging }: TransferContext,
	transaction: DatabaseTransaction,
	storedRecord: SignedRecord,
	{ lookupResults }: Observation
): Promise<SignedRecord> {
	let record = storedRecord
	for (const hash of lookupResults.keys())
		record = await releaseClaims(messaging, transaction, record, hash)
	return record.tracking === 'active'
		? record
		: discardHeldClaims(messaging, transaction, record)
}

async function resolveRecord(
	context: TransferContext,
	transaction: DatabaseTransaction,
	record: CoinRecord,
	observation: Observation,
	verdicts: Map<string, ClaimVerdict>
): Promise<CoinRecord | null> {
	switch (record.origin) {
		case 'history':
			return resolveHistoryRecord(record, observation)
		case 'claim':
			return settleClaim(
				context.writer,
				transaction,
				resolveClaimRecord(record, observation, verdicts)
			)
		case 'signed':
			return updateHeldClaims(
				context,
				transaction,
				resolveSignedRecord(record, observation),
				observation
			)
	}
}

/** A replacement or an earlier claim can arrive while the relay answers. */
function isSamePayment(first: CoinRecord, second: CoinRecord): boolean {
	const listHashes = (record: CoinRecord): string =>
		record.attempts.map(({ hash }) => hash).join()
	return (
		first.origin === second.origin &&
		first.amount === second.amount &&
		listHashes(first) === listHashes(second)
	)
}

async function applyObservation(
	context: TransferContext,
	observedRecord: CoinRecord,
	observation: Observation
): Promise<CheckResult> {
	const { database, writer } = context
	const verdicts = await collectVerdicts(context, observedRecord, observation)
	const lookupResults = [...observation.lookupResults.values()]
	return database.runTransaction(async transaction => {
		const storedRecord = await findRecord(transaction, observedRecord.id)
		if (!isCoinRecord(storedRecord)) return ABSENT_RESULT
		// Whatever changed the record has requested another check.
		if (!isSamePayment(storedRecord, observedRecord))
			return { ...ABSENT_RESULT, record: storedRecord }
		const record = await resolveRecord(
			context,
			transaction,
			storedRecord,
			observation,
			verdicts
		)
		if (!record) await writer.deleteRecord(transaction, storedRecord.id)
		else if (serializeRecord(record) !== serializeRecord(storedRecord))
			await writer.saveRecord(transaction, record)
		const conflictingRecords: CoinRecord[] = []
		for (const lookupResult of lookupResults)
			conflictingRecords.push(
				...(await markConflicts(
					writer,
					transaction,
					storedRecord.network,
					lookupResult.transaction
				))
			)
		return {
			record,
			hasInclusionChanged:
				storedRecord.tracking !== 'backlog' &&
				(record?.height !== storedRecord.height ||
					record.blockHash !== storedRecord.blockHash),
			awaitsBlocks: [...lookupResults, observation.conflict].some(
				lookupResult =>
					lookupResult !== null &&
					lookupResult.transaction.height !== null
			),
			conflictingRecords
		}
	})
}

/** Reads a transfer's state from its chain, stores it, and broadcasts signed bytes that no node has. */
export async function checkTransfer(
	context: TransferContext,
	id: string
): Promise<CheckResult> {
	const storedRecord = await context.database.runRead(sql =>
		findRecord(sql, id)
	)
	if (!isCoinRecord(storedRecord)) return ABSENT_RESULT
	const observedRecord =
		storedRecord.origin === 'signed'
			? await adoptMalleatedCopy(context, storedRecord)
			: storedRecord
	const observation = await observeTransfer(context, observedRecord)
	const result = await applyObservation(context, observedRecord, observation)
	const { record } = result
	if (
		record?.origin !== 'signed' ||
		record.status !== 'pending' ||
		result.awaitsBlocks
	)
		return result
	const attempt = findCurrentAttempt(record)
	// A rebroadcast could displace the conflicting payment of the account's other device.
	if (
		attempt &&
		!observation.lookupResults.has(attempt.hash) &&
		!observation.conflict
	)
		await rebroadcastAttempt(context, record, attempt)
	return result
}
