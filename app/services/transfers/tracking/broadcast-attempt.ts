import { findRecord } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import type { SignedAttempt, SignedRecord } from '../transfer-record.type'

import { releaseClaims } from './held-claims'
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

/** Broadcasts committed bytes and stores the answer. Resolves to whether a node refused them. */
export async function broadcastAttempt(
	context: TransferContext,
	{ id, coin }: SignedRecord,
	{ hash, rawTx }: SignedAttempt
): Promise<boolean> {
	const { database, messaging, relay, writer } = context
	const { status } = await relay.broadcastTransaction({
		coin,
		id: hash,
		rawTx
	})
	if (status === 'unknown' || status === 'not_sent') return false
	// A node also refuses a transaction that it has already mined.
	const isRefused =
		status === 'rejected' &&
		(await lookUpTransaction(relay, coin, hash)).transaction === null
	await database.runTransaction(async transaction => {
		const record = await findRecord(transaction, id)
		if (record?.origin !== 'signed') return
		await writer.saveRecord(
			transaction,
			isRefused
				? markAsRejected(record, hash)
				: await releaseClaims(messaging, transaction, record, hash)
		)
	})
	return isRefused
}
