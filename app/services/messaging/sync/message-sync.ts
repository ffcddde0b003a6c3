import { type ReportedAdmTransaction, isAdmTransaction } from '@sealpost/core'

import type { Unsubscribe } from '@/types/subscription.type'

import { createSerialTask } from '@/services/session/serial-task'

import type { MessagingContext } from '../messaging-context.type'

import { createHistoryReader } from './history-reader'
import { calculateProgress, selectGaps } from './sync-table'
import type { TransactionImporter } from './transaction-importer'

/** Bounds the delay after a lost push, with one query. */
const IDLE_SYNC_INTERVAL_MS = 60_000
const MAX_PUSH_BATCH_SIZE = 200

export interface MessageSync {
	/** Reads the blocks above the cursor now. */
	requestSync(): void
}

function startPushImport(
	{ relay, scope }: MessagingContext,
	importer: TransactionImporter
): void {
	const pushedTransactions: ReportedAdmTransaction[] = []
	const importTask = createSerialTask(
		scope,
		'import_pushed_transactions',
		async () => {
			while (pushedTransactions.length > 0) {
				const batch = pushedTransactions.slice(0, MAX_PUSH_BATCH_SIZE)
				await importer.importTransactions(batch)
				pushedTransactions.splice(0, batch.length)
			}
		}
	)
	relay.addListener('transaction', ({ transaction }) => {
		if (!isAdmTransaction(transaction)) return
		pushedTransactions.push(transaction)
		importTask.requestRun()
	})
}

/** Pushes make messages arrive at once; reading height ranges makes the history complete. */
export function createMessageSync(
	context: MessagingContext,
	importer: TransactionImporter
): MessageSync {
	const { chain, database, emitEvent, keys, relay, scope } = context
	const reader = createHistoryReader(context, importer)
	let isRecentReadDue = true
	let isPoolReadDue = true
	let cancelIdleTimer: Unsubscribe | undefined

	async function readRecentState(relayUrl: string): Promise<void> {
		const shouldReadPool = isPoolReadDue
		isRecentReadDue = false
		isPoolReadDue = false
		try {
			await reader.readRecentBlocks(relayUrl)
			if (shouldReadPool) {
				const { transactions } = await relay.sendQuery(
					'ADM',
					'pool_transactions',
					{ address: keys.address }
				)
				await importer.importTransactions(transactions)
			}
		} catch (error) {
			isRecentReadDue = true
			isPoolReadDue ||= shouldReadPool
			throw error
		}
		cancelIdleTimer?.()
		cancelIdleTimer = scope.scheduleTimeout(
			requestSync,
			IDLE_SYNC_INTERVAL_MS
		)
	}

	// Recent blocks are read between the pages of a gap, so a restore delays no new message.
	const syncTask = createSerialTask(scope, 'sync_messages', async () => {
		for (;;) {
			const relayUrl = relay.getRelayUrl()
			if (relayUrl === null || !relay.isNetworkReachable('ADM')) return
			if (isRecentReadDue) await readRecentState(relayUrl)
			const gaps = await database.runRead(sql =>
				selectGaps(sql, relayUrl)
			)
			emitEvent({
				type: 'messaging/restoreProgressed',
				payload: calculateProgress(gaps)
			})
			if (!gaps[0]) return
			try {
				await reader.readGap(gaps[0])
			} catch (error) {
				// A gap above a height that fell is resolved by reading the tip again.
				isRecentReadDue = true
				throw error
			}
		}
	})

	function requestSync(): void {
		isRecentReadDue = true
		syncTask.requestRun()
	}

	startPushImport(context, importer)
	relay.addListener('block', ({ height, network }) => {
		if (network === 'ADM') chain.setHeight(height)
	})
	relay.addListener('resync', ({ network }) => {
		if (network !== 'ADM') return
		isPoolReadDue = true
		requestSync()
	})

	return { requestSync }
}
