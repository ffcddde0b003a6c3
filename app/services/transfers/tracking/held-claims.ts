import type { DatabaseTransaction } from '@/services/database/database.service'
import type { AdmLedger } from '@/services/messaging/adm-ledger.type'

import type { SignedRecord } from '../transfer-record.type'

/**
 * Releases the claim of the attempt `hash`, which a node has. The claims of the
 * attempts that it replaces go too, since its `replaces_hash` refers to them.
 */
export async function releaseClaims(
	ledger: AdmLedger,
	transaction: DatabaseTransaction,
	record: SignedRecord,
	hash: string
): Promise<SignedRecord> {
	const lastIndex = record.attempts.findIndex(
		attempt => attempt.hash === hash
	)
	const attempts = [...record.attempts]
	for (const [index, attempt] of record.attempts
		.slice(0, lastIndex + 1)
		.entries()) {
		const isRefusedReplacement =
			attempt.isRejected && attempt.replacement !== null
		if (attempt.heldClaimId === null || isRefusedReplacement) continue
		await ledger.releaseClaim(transaction, attempt.heldClaimId)
		attempts[index] = { ...attempt, heldClaimId: null }
	}
	return { ...record, attempts }
}

/** Removes the unsent claims, and with them the reservation of their fees. `hash` limits it to one attempt. */
export async function discardHeldClaims(
	ledger: AdmLedger,
	transaction: DatabaseTransaction,
	record: SignedRecord,
	hash?: string
): Promise<SignedRecord> {
	const claimIds = record.attempts.flatMap(attempt =>
		hash === undefined || attempt.hash === hash
			? (attempt.heldClaimId ?? [])
			: []
	)
	for (const claimId of claimIds)
		await ledger.discardHeldClaim(transaction, claimId)
	return {
		...record,
		messageIds: record.messageIds.filter(
			messageId => !claimIds.includes(messageId)
		),
		attempts: record.attempts.map(attempt =>
			attempt.heldClaimId !== null &&
			claimIds.includes(attempt.heldClaimId)
				? { ...attempt, heldClaimId: null }
				: attempt
		)
	}
}
