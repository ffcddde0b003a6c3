import type { Coin } from '@sealpost/core'

import type { HistoryPosition } from '@/services/wallets/wallets.type'

import { convertToTransfer } from '../storage/convert-to-transfer'
import { listWalletRecords } from '../storage/transfer-queries'
import type { TransferContext } from '../transfer-context.type'

import { type WalletKey, findHistoryRange } from './history-range'
import type { HistorySync } from './history-sync'

const PAGE_SIZE = 20
/** A history can consist of hidden transactions for many pages. */
const MAX_RELAY_PAGE_COUNT = 10

export interface HistoryPager {
	loadHistory(coin: Coin): Promise<void>
	loadOlderHistory(coin: Coin, before: HistoryPosition): Promise<void>
}

export function createHistoryPager(
	context: TransferContext,
	historySync: HistorySync
): HistoryPager {
	const { database, emitEvent, keyring } = context

	/** Resolves to whether the relay has rows that the emitted page lacks. */
	function emitStoredPage(
		wallet: WalletKey,
		before: HistoryPosition | null
	): Promise<boolean> {
		// Emitting inside the read orders the page correctly among `transfers/changed` events.
		return database.runRead(async sql => {
			const range = await findHistoryRange(sql, wallet)
			// Below the range there are only isolated rows, such as verified claims.
			const oldestTimeMs = range?.olderCursor
				? (range.oldestTimeMs ?? 0)
				: 0
			const records = await listWalletRecords(sql, {
				...wallet,
				before,
				oldestTimeMs,
				limit: PAGE_SIZE + 1
			})
			const transfers = records.slice(0, PAGE_SIZE).map(convertToTransfer)
			const lastRecord =
				records.length > PAGE_SIZE ? records[PAGE_SIZE - 1] : undefined
			const rangeEnd = range?.olderCursor
				? { timeMs: oldestTimeMs, hash: null, id: '' }
				: null
			const endPosition = lastRecord
				? {
						timeMs: lastRecord.timeMs,
						hash: lastRecord.hash,
						id: lastRecord.id
					}
				: rangeEnd
			emitEvent({
				type: 'transfers/pageLoaded',
				payload: { ...wallet, transfers, endPosition }
			})
			return transfers.length < PAGE_SIZE && rangeEnd !== null
		})
	}

	async function fillPage(
		wallet: WalletKey,
		before: HistoryPosition | null
	): Promise<void> {
		const { coin, address } = wallet
		for (
			let pageCount = 0;
			(await emitStoredPage(wallet, before)) &&
			pageCount < MAX_RELAY_PAGE_COUNT;
			pageCount++
		) {
			if (coin !== 'ADM')
				await historySync.syncOlderPage({ coin, address })
		}
	}

	return {
		async loadHistory(coin) {
			const wallet = {
				coin,
				address: await keyring.getActiveAddress(coin)
			}
			await emitStoredPage(wallet, null)
			// The ADM ledger keeps its own history complete.
			if (coin === 'ADM') return
			await historySync.syncNewest({ ...wallet, coin })
			await fillPage(wallet, null)
		},
		loadOlderHistory: async (coin, before) =>
			fillPage(
				{ coin, address: await keyring.getActiveAddress(coin) },
				before
			)
	}
}
