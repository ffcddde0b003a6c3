import type { DatabaseTransaction } from '@/services/database/database.service'

import { findRecordsByHash } from '../storage/transfer-queries'
import type { TransferWriter } from '../storage/transfer-writer'
import type { ClaimRecord, CoinRecord } from '../transfer-record.type'

function getPublicationTimeMs(record: ClaimRecord): number {
	const verdict = record.attempts.find(
		({ hash }) => hash === record.hash
	)?.verdict
	return verdict?.kind === 'payment' ? verdict.publishedAtMs : Infinity
}

/** The earliest address record wins, then the earliest claim, so every device picks the same one. */
function hasPrecedence(
	competingRecord: CoinRecord,
	record: ClaimRecord
): boolean {
	if (competingRecord.origin !== 'claim')
		return competingRecord.origin === 'signed'
	const difference =
		getPublicationTimeMs(competingRecord) - getPublicationTimeMs(record) ||
		competingRecord.claimedAtMs - record.claimedAtMs
	return difference === 0
		? competingRecord.partnerAddress <= record.partnerAddress
		: difference < 0
}

function markAsDuplicate(record: ClaimRecord): ClaimRecord {
	return {
		...record,
		status: 'failed',
		failure: { code: 'mismatch', mismatch: 'duplicate' },
		confirmationCount: 0,
		walletAddress: null,
		hasTimeWarning: false
	}
}

/**
 * Lets one hash settle one claim. The winning claim takes over the wallet's row
 * for the payment, so that it counts once. Returns `record` as it must be stored.
 */
export async function settleClaim(
	writer: TransferWriter,
	transaction: DatabaseTransaction,
	record: ClaimRecord
): Promise<ClaimRecord> {
	if (record.walletAddress === null) return record
	const competingRecords = (
		await findRecordsByHash(transaction, record.network, record.hash)
	).filter(
		competingRecord =>
			competingRecord.id !== record.id &&
			competingRecord.hash === record.hash &&
			competingRecord.coin === record.coin &&
			competingRecord.direction === record.direction &&
			competingRecord.walletAddress !== null
	)
	if (
		competingRecords.some(competingRecord =>
			hasPrecedence(competingRecord, record)
		)
	)
		return markAsDuplicate(record)
	for (const competingRecord of competingRecords) {
		if (competingRecord.origin === 'claim')
			await writer.saveRecord(
				transaction,
				markAsDuplicate(competingRecord)
			)
		else if (competingRecord.walletAddress === record.walletAddress)
			await writer.deleteRecord(transaction, competingRecord.id)
	}
	return record
}
