import { calculateUnsignedId } from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'
import { MessagingError } from '@/services/messaging/messaging.error'

import { saveWithClaim } from '../save-with-claim'
import { findRecord } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import { formatWalletTransferId } from '../transfer-defaults'
import type { SignedRecord } from '../transfer-record.type'

import { lookUpTransaction } from './observation'

/** A relay can invent any number of copies, and the claim of each costs an ADM fee. */
const MAXIMUM_ANNOUNCED_COPY_COUNT = 3

interface MalleatedCopy {
	hash: string
	rawTx: string
	/** The newest attempt that differs from the copy only in its signatures. */
	replacesHash: string
	shouldAnnounce: boolean
}

async function findMalleatedCopy(
	{ rawTransactions, relay }: TransferContext,
	{ attempts, conflictHash: hash, network }: SignedRecord
): Promise<MalleatedCopy | null> {
	if (
		network === 'ETH' ||
		hash === null ||
		attempts.some(attempt => attempt.hash === hash) ||
		!(await lookUpTransaction(relay, network, hash)).transaction
	)
		return null
	const { rawTx } = await rawTransactions.getUtxoTransaction(network, hash)
	const unsignedId = calculateUnsignedId({ network, rawTx })
	const equalAttempts = attempts.filter(
		attempt =>
			calculateUnsignedId({ network, rawTx: attempt.rawTx }) ===
			unsignedId
	)
	const replacesHash = equalAttempts.at(-1)?.hash
	const shouldAnnounce = equalAttempts.length <= MAXIMUM_ANNOUNCED_COPY_COUNT
	return replacesHash ? { hash, rawTx, replacesHash, shouldAnnounce } : null
}

async function saveCopy(
	context: TransferContext,
	transaction: DatabaseTransaction,
	storedRecord: SignedRecord,
	{ hash, rawTx, replacesHash, shouldAnnounce }: MalleatedCopy
): Promise<SignedRecord> {
	const record = {
		...storedRecord,
		conflictHash: null,
		attempts: storedRecord.attempts.flatMap(attempt => {
			if (attempt.hash !== replacesHash) return [attempt]
			// A node that has the copy rejects the original, which is then no failure.
			const original = { ...attempt, isRejected: false }
			// The copy follows its original, so that it never supersedes a later cancellation.
			return [original, { ...original, hash, rawTx, heldClaimId: null }]
		})
	}
	if (!shouldAnnounce) {
		await context.writer.saveRecord(transaction, record)
		return record
	}
	try {
		return await saveWithClaim(context, transaction, record, {
			hash,
			replacesHash
		})
	} catch (error) {
		// `record` is stored at this point, and its status must not depend on the ADM balance.
		if (
			error instanceof MessagingError &&
			error.code === 'insufficient_balance'
		)
			return record
		throw error
	}
}

/**
 * Anyone can re-encode the signatures of a legacy transaction, which changes its
 * id and not its payment. Such a copy of an attempt becomes an attempt too, in
 * place of the row that the history made for it, and is announced in the chat.
 */
export async function adoptMalleatedCopy(
	context: TransferContext,
	record: SignedRecord
): Promise<SignedRecord> {
	const copy = await findMalleatedCopy(context, record)
	if (!copy) return record
	return context.database.runTransaction(async transaction => {
		const storedRecord = await findRecord(transaction, record.id)
		if (
			storedRecord?.origin !== 'signed' ||
			storedRecord.conflictHash !== copy.hash
		)
			return record
		const rowId = formatWalletTransferId({ ...record, hash: copy.hash })
		if ((await findRecord(transaction, rowId))?.origin === 'history')
			await context.writer.deleteRecord(transaction, rowId)
		return saveCopy(context, transaction, storedRecord, copy)
	})
}
