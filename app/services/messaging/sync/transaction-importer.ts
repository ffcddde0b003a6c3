import {
	type ReportedAdmTransaction,
	deduplicateMessages
} from '@sealpost/core'

import type { DatabaseTransaction } from '@/services/database/database.service'

import type { AdmBalanceTracker } from '../adm-balance'
import type { PublicKeyDirectory } from '../contacts/public-key-directory'
import type { MessagingContext } from '../messaging-context.type'
import { JSON_LIST } from '../storage/message-table'

import { type CompleteRange, mergeReports } from './merge-reports'
import type { TransactionDecoder } from './transaction-decoder'

interface ImportOptions {
	range?: CompleteRange
	/** Runs in the transaction that stores the messages. */
	saveProgress?(transaction: DatabaseTransaction): Promise<void>
}

export interface TransactionImporter {
	/** Verifies, decrypts and stores untrusted reports. It is safe to repeat. */
	importTransactions(
		transactions: readonly ReportedAdmTransaction[],
		options?: ImportOptions
	): Promise<void>
}

export function createTransactionImporter(
	context: MessagingContext,
	{
		balance,
		decodeTransactions,
		directory
	}: {
		balance: AdmBalanceTracker
		decodeTransactions: TransactionDecoder
		directory: PublicKeyDirectory
	}
): TransactionImporter {
	const { chain, database, keys, writer } = context

	async function omitStoredReports(
		reports: readonly ReportedAdmTransaction[]
	): Promise<ReportedAdmTransaction[]> {
		if (reports.length === 0) return []
		const rows = await database.runRead(sql =>
			sql.selectRows<{ transaction_id: string }>(
				`SELECT transaction_id FROM messages WHERE transaction_id IN ${JSON_LIST}`,
				[JSON.stringify(reports.map(report => report.id))]
			)
		)
		const storedIds = new Set(rows.map(row => row.transaction_id))
		return reports.filter(report => !storedIds.has(report.id))
	}

	return {
		async importTransactions(transactions, { range, saveProgress } = {}) {
			const ownAddress = keys.address
			const reports = deduplicateMessages(
				transactions.filter(
					({ recipientId, senderId }) =>
						senderId === ownAddress || recipientId === ownAddress
				)
			)
			if (reports.length === 0 && !range) return
			const { messages: decodedMessages, newPublicKeys } =
				await decodeTransactions(await omitStoredReports(reports))
			// The connection may have closed since the reports arrived.
			const networkTimeMs = await chain
				.fetchTimeMs()
				.catch(chain.getLastTimeMs)
			await database.runTransaction(async transaction => {
				const changes = await mergeReports(transaction, {
					reports,
					decodedMessages,
					ownAddress,
					networkTimeMs,
					range
				})
				await writer.saveChanges(transaction, changes)
				const hasEncryptedMessage = changes.some(
					change => change.next?.encryptedContent
				)
				if (newPublicKeys.size > 0 || hasEncryptedMessage)
					await directory.pinPublicKeys(transaction, newPublicKeys)
				await saveProgress?.(transaction)
			})
			// Dropped reports count too: an unsupported type, such as a vote, has a fee.
			balance.requireHeight(
				reports.reduce(
					(height, report) => Math.max(height, report.height ?? 0),
					0
				)
			)
		}
	}
}
