import type { DatabaseTransaction } from '@/services/database/database.service'

import { findRecord } from './storage/transfer-queries'
import type { TransferContext } from './transfer-context.type'
import type { SignedRecord } from './transfer-record.type'

/** Stores `record` together with the held claim of its new attempt `hash`, and resolves to what it stored. */
export async function saveWithClaim(
	{ messaging, writer }: TransferContext,
	transaction: DatabaseTransaction,
	record: SignedRecord,
	{ hash, replacesHash }: { hash: string; replacesHash?: string }
): Promise<SignedRecord> {
	const { id, coin, amount, comment, partnerAddress } = record
	await writer.saveRecord(transaction, record)
	if (partnerAddress === null) return record
	const heldClaimId = await messaging.enqueueClaim(transaction, {
		partnerAddress,
		claim: { coin, amount, comment, hash, replacesHash }
	})
	const claimedRecord = {
		...record,
		// The ledger observer has added the claim to the stored record's `messageIds`.
		messageIds: (await findRecord(transaction, id))?.messageIds ?? [],
		attempts: record.attempts.map(attempt =>
			attempt.hash === hash ? { ...attempt, heldClaimId } : attempt
		)
	}
	await writer.saveRecord(transaction, claimedRecord)
	return claimedRecord
}
