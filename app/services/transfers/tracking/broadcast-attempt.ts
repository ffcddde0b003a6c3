import { holdsSpendKeys } from '../signed-record'
import { findRecord, findReferencedRecords } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'

import { lookUpTransaction } from './observation'
import { resolveUnminedRecord } from './resolve-signed-record'

function markAsRejected(record: SignedRecord, hash: string): SignedRecord {
	const isSettled =
		record.height !== null || record.failure?.code === 'conflict'
	if (isSettled) return record
	return resolveUnminedRecord({
		...record,
		attempts: record.attempts.map(attempt =>
			attempt.hash === hash ? { ...attempt, isRejected: true } : attempt
		)
	})
}

/**
 * Broadcasts committed bytes, and resolves to whether a node refused them. An
 * acknowledgement changes nothing: the claim waits until a lookup finds them.
 */
export async function broadcastAttempt(
	context: TransferContext,
	{ id, coin }: SignedRecord,
	{ hash, rawTx }: SignedAttempt
): Promise<boolean> {
	const { database, relay, writer } = context
	const { status } = await relay.broadcastTransaction({
		coin,
		id: hash,
		rawTx
	})
	if (status !== 'rejected') return false
	// A node also refuses a transaction that it has already mined.
	if ((await lookUpTransaction(relay, coin, hash)).transaction) return false
	await database.runTransaction(async transaction => {
		const record = await findRecord(transaction, id)
		if (record?.origin === 'signed')
			await writer.saveRecord(transaction, markAsRejected(record, hash))
	})
	return true
}

/** A node that lost a transaction has usually lost the one whose change it spends, and needs that first. */
export async function rebroadcastAttempt(
	context: TransferContext,
	record: SignedRecord,
	attempt: SignedAttempt
): Promise<void> {
	const parentHashes =
		attempt.plan.family === 'utxo'
			? attempt.plan.inputs.map(input => input.transactionId)
			: []
	const parents = await context.database.runRead(sql =>
		findReferencedRecords(sql, 'hash', parentHashes)
	)
	for (const parent of parents) {
		if (
			parent.origin !== 'signed' ||
			!holdsSpendKeys(parent) ||
			parent.tracking === null
		)
			continue
		const parentAttempt = parent.attempts.find(
			({ hash }) => hash === parent.hash && parentHashes.includes(hash)
		)
		if (parentAttempt)
			await rebroadcastAttempt(context, parent, parentAttempt)
	}
	if (attempt.replacement !== 'cancel') {
		await broadcastAttempt(context, record, attempt)
		return
	}
	// The reply is ignored: a rejection would restore the payment without the user's knowledge.
	await context.relay.broadcastTransaction({
		coin: record.coin,
		id: attempt.hash,
		rawTx: attempt.rawTx
	})
}
