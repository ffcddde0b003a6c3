import type { SqlExecutor } from '@/types/storage.type'

import { listBlockedRecords } from '../list-blocked-records'
import { listUnsettledPayments } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'

/** Updates `isBlocked` of this device's Ethereum transfers from `address`. */
export async function markBlockedTransfers(
	{ database, relay, writer }: TransferContext,
	address: string
): Promise<void> {
	async function listRecords(sql: SqlExecutor) {
		const payments = await listUnsettledPayments(sql, 'ETH', address)
		return payments.filter(record => record.origin === 'signed')
	}

	const storedRecords = await database.runRead(listRecords)
	// A higher pending nonce never blocks more transfers, so this usually saves the query.
	const canChange =
		listBlockedRecords(storedRecords, 0).length > 0 ||
		storedRecords.some(record => record.isBlocked)
	if (!canChange) return

	const { pending } = await relay.sendQuery('ETH', 'nonce', { address })
	await database.runTransaction(async transaction => {
		const records = await listRecords(transaction)
		const blockedRecords = listBlockedRecords(records, pending)
		for (const record of records) {
			const isBlocked = blockedRecords.includes(record) ? true : undefined
			if (isBlocked !== record.isBlocked)
				await writer.saveRecord(transaction, { ...record, isBlocked })
		}
	})
}
