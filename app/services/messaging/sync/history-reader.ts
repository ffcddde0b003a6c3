import { RelayError } from '@/services/relay/relay.error'

import { REORGANIZATION_WINDOW_BLOCKS } from '../chain-state'
import type { MessagingContext } from '../messaging-context.type'
import { saveState, selectState } from '../storage/state-table'

import {
	type SyncGap,
	deleteRelayProgress,
	saveCursor,
	saveGap,
	selectCursor
} from './sync-table'
import type { TransactionImporter } from './transaction-importer'

/** Reads closed height ranges. A cursor or a gap advances in the transaction that stores its rows. */
export interface HistoryReader {
	/** Reads the newest page above the relay's cursor, and records the rest as a gap. */
	readRecentBlocks(relayUrl: string): Promise<void>
	/** Reads the newest page of `gap`. */
	readGap(gap: SyncGap): Promise<void>
}

export function createHistoryReader(
	context: MessagingContext,
	importer: TransactionImporter
): HistoryReader {
	const { chain, database, keys, relay } = context

	async function fetchRange(
		relayUrl: string,
		range: { fromHeight: number; toHeight?: number }
	) {
		// Progress is recorded for `relayUrl`, so no other relay may answer.
		if (relay.getRelayUrl() !== relayUrl)
			throw new RelayError(
				'disconnected',
				'relay changed during the sync'
			)
		return relay.sendQuery('ADM', 'history_range', {
			address: keys.address,
			...range
		})
	}

	async function readRecentBlocks(relayUrl: string): Promise<void> {
		const stored = await database.runRead(async sql => ({
			cursor: await selectCursor(sql, relayUrl),
			syncedHeight: await selectState(sql, 'syncedHeight'),
			restoreHeight: await selectState(sql, 'restoreHeight')
		}))
		const fromHeight = Math.max(
			0,
			(stored.cursor ?? 0) - REORGANIZATION_WINDOW_BLOCKS
		)
		const page = await fetchRange(relayUrl, { fromHeight })
		if (page.height < fromHeight) {
			// The node lags far behind, or serves another chain. Stored messages stay as they are.
			await database.runTransaction(transaction =>
				deleteRelayProgress(transaction, relayUrl)
			)
			return readRecentBlocks(relayUrl)
		}
		chain.setHeight(page.height)
		const restoreHeight = stored.restoreHeight ?? page.toHeight
		const mutableFromHeight =
			(stored.syncedHeight ?? page.toHeight) -
			REORGANIZATION_WINDOW_BLOCKS
		await importer.importTransactions(page.transactions, {
			range: {
				fromHeight: page.fromHeight,
				toHeight: page.toHeight,
				mutableFromHeight,
				restoreHeight
			},
			async saveProgress(transaction) {
				const { remainingCount } = page
				const totalCount = remainingCount + page.transactions.length
				await saveGap(transaction, {
					id: null,
					relayUrl,
					fromHeight,
					toHeight: page.fromHeight - 1,
					mutableFromHeight,
					totalCount,
					remainingCount
				})
				await saveCursor(transaction, relayUrl, page.toHeight)
				await saveState(
					transaction,
					'syncedHeight',
					Math.max(stored.syncedHeight ?? 0, page.toHeight)
				)
				await saveState(transaction, 'lastReadHeight', page.toHeight)
				if (stored.restoreHeight === null)
					await saveState(transaction, 'restoreHeight', restoreHeight)
				await chain.saveClockOffset(transaction)
			}
		})
	}

	async function readGap(gap: SyncGap): Promise<void> {
		const { fromHeight, mutableFromHeight, toHeight } = gap
		const page = await fetchRange(gap.relayUrl, { fromHeight, toHeight })
		if (page.toHeight !== toHeight || page.fromHeight > toHeight) {
			throw new RelayError(
				'malformed_result',
				`range ${page.fromHeight} to ${page.toHeight} does not include height ${toHeight}`
			)
		}
		const restoreHeight =
			(await database.runRead(sql =>
				selectState(sql, 'restoreHeight')
			)) ?? toHeight
		await importer.importTransactions(page.transactions, {
			range: {
				fromHeight: page.fromHeight,
				toHeight,
				mutableFromHeight,
				restoreHeight
			},
			saveProgress: transaction =>
				saveGap(transaction, {
					...gap,
					toHeight: page.fromHeight - 1,
					remainingCount: page.remainingCount
				})
		})
	}

	return { readRecentBlocks, readGap }
}
