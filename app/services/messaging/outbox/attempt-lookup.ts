import { type ReportedAdmTransaction, isAdmTransaction } from '@sealpost/core'

import type { MessagingContext } from '../messaging-context.type'
import { selectAttemptsIn } from '../storage/attempt-table'
import { selectMessage } from '../storage/message-table'
import {
	attachTransaction,
	markAwaitingBlock
} from '../storage/message-transitions'
import type { StoredMessage } from '../storage/stored-message.type'
import type { TransactionImporter } from '../sync/transaction-importer'

/**
 * Asks the network for every transaction of `message` and stores a confirmation.
 * With `shouldFollowPool`, one in the pool gets a new timeout. Resolves to whether
 * `message` is now confirmed or followed. Rejects with `RelayError`.
 */
export type AttemptLookup = (
	message: StoredMessage,
	options: { shouldFollowPool: boolean }
) => Promise<boolean>

export function createAttemptLookup(
	{ chain, database, relay, writer }: MessagingContext,
	importer: TransactionImporter
): AttemptLookup {
	async function fetchTransactions(
		ids: Iterable<string>
	): Promise<ReportedAdmTransaction[]> {
		const reports: ReportedAdmTransaction[] = []
		for (const id of ids) {
			const { transaction } = await relay.sendQuery(
				'ADM',
				'transaction',
				{ id }
			)
			if (
				transaction &&
				isAdmTransaction(transaction) &&
				transaction.id === id
			)
				reports.push(transaction)
		}
		return reports
	}

	return async ({ id, signed }, { shouldFollowPool }) => {
		if (!signed) return false
		const attempts = await database.runRead(sql =>
			selectAttemptsIn(sql, 'message_id', [id])
		)
		const reports = await fetchTransactions(
			new Set([
				signed.transactionId,
				...attempts.map(attempt => attempt.transactionId)
			])
		)
		await importer.importTransactions(
			reports.filter(report => report.height !== null)
		)
		const poolId = shouldFollowPool
			? reports.find(report => report.height === null)?.id
			: undefined
		const networkTimeMs = await chain.fetchTimeMs()
		return database.runTransaction(async transaction => {
			const previous = await selectMessage(transaction, id)
			if (previous?.status === 'confirmed') return true
			if (!previous || poolId === undefined) return false
			const attempt = attempts.find(
				candidate => candidate.transactionId === poolId
			)
			const next = markAwaitingBlock(
				attempt ? attachTransaction(previous, attempt) : previous,
				'seen',
				networkTimeMs
			)
			await writer.saveChanges(transaction, [{ previous, next }])
			return true
		})
	}
}
