import type { DatabaseTransaction } from '@/services/database/database.service'
import type { SessionContext } from '@/services/session/session-context.type'

import { listSpendKeys } from '../spend-keys'
import type { TransferRecord } from '../transfer-record.type'

import { convertToTransfer } from './convert-to-transfer'
import { serializeRecord } from './record-json'
import type { ReferenceKind } from './transfer-queries'

/** Emits one `transfers/changed` event for each committed database transaction. */
export interface TransferWriter {
	saveRecord(
		transaction: DatabaseTransaction,
		record: TransferRecord
	): Promise<void>
	deleteRecord(transaction: DatabaseTransaction, id: string): Promise<void>
}

/** By transfer id; `null` marks a deletion. */
type Changes = Map<string, TransferRecord | null>

function listReferences(
	record: TransferRecord
): [ReferenceKind, readonly string[]][] {
	if (record.origin === 'adm') return [['message', record.messageIds]]
	return [
		['message', record.messageIds],
		['hash', record.attempts.map(attempt => attempt.hash)],
		['spend_key', record.tracking === null ? [] : listSpendKeys(record)]
	]
}

async function writeReferences(
	transaction: DatabaseTransaction,
	record: TransferRecord
): Promise<void> {
	await transaction.runStatement(
		'DELETE FROM transfer_references WHERE transfer_id = ?',
		[record.id]
	)
	for (const [kind, values] of listReferences(record)) {
		if (values.length === 0) continue
		await transaction.runStatement(
			'INSERT OR IGNORE INTO transfer_references SELECT ?, value, ? FROM json_each(?)',
			[kind, record.id, JSON.stringify(values)]
		)
	}
}

export function createTransferWriter(
	emitEvent: SessionContext['emitEvent']
): TransferWriter {
	const changesByTransaction = new WeakMap<DatabaseTransaction, Changes>()

	function emitChanges(changes: Changes): void {
		const transfers = [...changes.values()].flatMap(record =>
			record ? [convertToTransfer(record)] : []
		)
		const removedIds = [...changes.keys()].filter(
			id => changes.get(id) === null
		)
		emitEvent({
			type: 'transfers/changed',
			payload: { transfers, removedIds }
		})
	}

	function getChanges(transaction: DatabaseTransaction): Changes {
		const existingChanges = changesByTransaction.get(transaction)
		if (existingChanges) return existingChanges
		const changes: Changes = new Map()
		changesByTransaction.set(transaction, changes)
		transaction.addCommitListener(() => emitChanges(changes))
		return changes
	}

	return {
		async saveRecord(transaction, record) {
			const isWalletPayment =
				record.direction === 'out' && record.walletAddress !== null
			await transaction.runStatement(
				'INSERT OR REPLACE INTO transfers VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)',
				[
					record.id,
					record.coin,
					record.network,
					record.walletAddress,
					record.timeMs,
					record.hash ?? '',
					record.origin === 'adm' ? null : record.tracking,
					isWalletPayment ? record.toAddress : null,
					record.partnerAddress,
					serializeRecord(record)
				]
			)
			await writeReferences(transaction, record)
			getChanges(transaction).set(record.id, record)
		},
		async deleteRecord(transaction, id) {
			await transaction.runStatement(
				'DELETE FROM transfers WHERE id = ?',
				[id]
			)
			await transaction.runStatement(
				'DELETE FROM transfer_references WHERE transfer_id = ?',
				[id]
			)
			getChanges(transaction).set(id, null)
		}
	}
}
