import { calculateUnsignedId } from '@sealpost/core'

import { findRecord } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'
import { formatWalletTransferId } from '../transfer-defaults'
import type { SignedRecord } from '../transfer-record.type'

import { lookUpTransaction } from './observation'

/**
 * Anyone can re-encode the signatures of a legacy transaction, which changes its
 * id and not its payment. When such a copy of an attempt is mined, it becomes an
 * attempt too, in place of the row that the history made for it.
 */
export async function adoptMalleatedCopy(
	{ database, rawTransactions, relay, writer }: TransferContext,
	record: SignedRecord
): Promise<SignedRecord> {
	const { conflictHash: hash, network } = record
	if (
		network === 'ETH' ||
		hash === null ||
		record.attempts.some(attempt => attempt.hash === hash)
	)
		return record
	const { transaction: copy } = await lookUpTransaction(relay, network, hash)
	if (!copy || copy.height === null) return record
	const { rawTx } = await rawTransactions.getUtxoTransaction(network, hash)
	const unsignedId = calculateUnsignedId({ network, rawTx })
	const original = record.attempts.find(
		attempt =>
			calculateUnsignedId({ network, rawTx: attempt.rawTx }) ===
			unsignedId
	)
	if (!original) return record

	return database.runTransaction(async transaction => {
		const storedRecord = await findRecord(transaction, record.id)
		if (storedRecord?.origin !== 'signed') return record
		const rowId = formatWalletTransferId({ ...record, hash })
		if ((await findRecord(transaction, rowId))?.origin === 'history')
			await writer.deleteRecord(transaction, rowId)
		const adoptedRecord = {
			...storedRecord,
			attempts: [
				...storedRecord.attempts,
				{ ...original, hash, rawTx, heldClaimId: null }
			]
		}
		await writer.saveRecord(transaction, adoptedRecord)
		return adoptedRecord
	})
}
