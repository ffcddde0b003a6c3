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
function outranks(rival: CoinRecord, record: ClaimRecord): boolean {
	if (rival.origin !== 'claim') return rival.origin === 'signed'
	const difference =
		getPublicationTimeMs(rival) - getPublicationTimeMs(record) ||
		rival.claimedAtMs - record.claimedAtMs
	return difference === 0
		? rival.partnerAddress <= record.partnerAddress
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
	const rivals = (
		await findRecordsByHash(transaction, record.network, record.hash)
	).filter(
		rival =>
			rival.id !== record.id &&
			rival.hash === record.hash &&
			rival.coin === record.coin &&
			rival.direction === record.direction &&
			rival.walletAddress !== null
	)
	if (rivals.some(rival => outranks(rival, record)))
		return markAsDuplicate(record)
	for (const rival of rivals) {
		if (rival.origin === 'claim')
			await writer.saveRecord(transaction, markAsDuplicate(rival))
		else if (rival.walletAddress === record.walletAddress)
			await writer.deleteRecord(transaction, rival.id)
	}
	return record
}
