import { type CoinTransaction, type QueryResult } from '@sealpost/core'
import { Mutex } from 'async-mutex'

import type { ExternalCoin } from '@/types/wallet.type'

import { getCoinNetwork } from '@/services/wallets/get-coin-network'
import { getCurrentTimeMs } from '@/services/wallets/get-current-time'

import type { TransferTracker } from '../tracking/transfer-tracker'
import type { TransferContext } from '../transfer-context.type'
import { TRACKING_RULES } from '../transfer.constant'
import { TransferError } from '../transfer.error'

import {
	type HistoryRange,
	findHistoryRange,
	saveHistoryRange
} from './history-range'
import { storeReportedTransaction } from './store-reported-transaction'

const EMPTY_BALANCE_KEY = '0/0'
/** An honest page is empty only when the relay has omitted all of its candidates, which is rare. */
const MAX_EMPTY_PAGE_COUNT = 50

interface ExternalWallet {
	coin: ExternalCoin
	address: string
}

/** Reads the histories of the coins other than ADM into the database. */
export interface HistorySync {
	/** Reads from the newest transaction down to the stored range; the first time, one page. */
	syncNewest(wallet: ExternalWallet): Promise<void>
	/** As `syncNewest`, unless the balance is the one of the last sync. */
	syncAfterBalanceChange(
		wallet: ExternalWallet,
		balance: QueryResult<'balance'>
	): Promise<void>
	/** Extends the stored range by one page. */
	syncOlderPage(wallet: ExternalWallet): Promise<void>
	storePush(coin: ExternalCoin, transaction: CoinTransaction): Promise<void>
}

function extendRangeDown(
	range: HistoryRange,
	page: QueryResult<'history'>
): HistoryRange {
	const times = [
		range.oldestTimeMs,
		...page.transactions.map(({ blockTimeMs }) => blockTimeMs)
	].filter(timeMs => timeMs !== null)
	return {
		...range,
		oldestTimeMs: times.length > 0 ? Math.min(...times) : null,
		olderCursor: page.nextCursor
	}
}

export function createHistorySync(
	context: TransferContext,
	tracker: TransferTracker,
	onBalanceChange: (coin: ExternalCoin) => void
): HistorySync {
	const { database, keyring, relay, writer } = context
	const mutexes = new Map<string, Mutex>()

	function runWithRange(
		wallet: ExternalWallet,
		operation: (range: HistoryRange | undefined) => Promise<void>
	): Promise<void> {
		const key = `${wallet.coin}:${wallet.address}`
		const mutex = mutexes.get(key) ?? new Mutex()
		mutexes.set(key, mutex)
		return mutex.runExclusive(async () =>
			operation(
				await database.runRead(sql => findHistoryRange(sql, wallet))
			)
		)
	}

	async function storeTransactions(
		{ coin, address }: ExternalWallet,
		transactions: readonly CoinTransaction[],
		tipHeight: number | null
	): Promise<void> {
		const report = {
			coin,
			network: getCoinNetwork(coin),
			walletAddress: address,
			tipHeight,
			nowMs: await getCurrentTimeMs(context)
		}
		await database.runTransaction(async transaction => {
			for (const reported of transactions) {
				const records = await storeReportedTransaction(
					writer,
					transaction,
					{ ...report, reported }
				)
				transaction.addCommitListener(() =>
					records.forEach(tracker.requestCheck)
				)
				// A page can list a transaction whose push never arrived.
				if (tipHeight !== null && records.length > 0)
					transaction.addCommitListener(() => onBalanceChange(coin))
			}
		})
	}

	async function syncPage(
		wallet: ExternalWallet,
		cursor?: string
	): Promise<QueryResult<'history'>> {
		const page = await relay.sendQuery(wallet.coin, 'history', {
			address: wallet.address,
			cursor
		})
		if (page.nextCursor === cursor)
			throw new TransferError(
				'invalid_relay_data',
				`the history cursor of ${wallet.coin} does not advance`
			)
		await storeTransactions(wallet, page.transactions, page.height)
		return page
	}

	// The range advances only after the last page, so an interrupted sync leaves no gap.
	async function extendRangeUp(
		wallet: ExternalWallet,
		range: HistoryRange | undefined,
		balanceKey: string | null
	): Promise<void> {
		const firstPage = await syncPage(wallet)
		const listHeights = (page: QueryResult<'history'>): number[] =>
			page.transactions.flatMap(({ height }) => height ?? [])
		const finalHeight =
			(range?.newestHeight ?? Infinity) -
			TRACKING_RULES[getCoinNetwork(wallet.coin)].finalityDepth
		let page = firstPage
		let emptyPageCount = 0
		let newestHeight = Math.max(0, ...listHeights(page))
		while (
			range &&
			page.nextCursor !== null &&
			listHeights(page).every(height => height > finalHeight)
		) {
			if (page.transactions.length === 0) emptyPageCount += 1
			if (emptyPageCount > MAX_EMPTY_PAGE_COUNT)
				throw new TransferError(
					'invalid_relay_data',
					`the history of ${wallet.coin} has more than ${MAX_EMPTY_PAGE_COUNT} empty pages`
				)
			page = await syncPage(wallet, page.nextCursor)
			newestHeight = Math.max(newestHeight, ...listHeights(page))
		}
		const newRange = {
			oldestTimeMs: null,
			olderCursor: null,
			...range,
			newestHeight,
			balanceKey
		}
		const hasReachedStoredRange =
			range !== undefined && page.nextCursor !== null
		await database.runTransaction(transaction =>
			saveHistoryRange(
				transaction,
				wallet,
				hasReachedStoredRange
					? newRange
					: extendRangeDown(newRange, page)
			)
		)
	}

	return {
		syncNewest: wallet =>
			runWithRange(wallet, range =>
				extendRangeUp(wallet, range, range?.balanceKey ?? null)
			),
		syncAfterBalanceChange: (wallet, { confirmed, unconfirmed }) =>
			runWithRange(wallet, async range => {
				const balanceKey = `${confirmed}/${unconfirmed}`
				if (balanceKey !== (range?.balanceKey ?? EMPTY_BALANCE_KEY))
					await extendRangeUp(wallet, range, balanceKey)
			}),
		syncOlderPage: wallet =>
			runWithRange(wallet, async range => {
				if (!range?.olderCursor) return
				const page = await syncPage(wallet, range.olderCursor)
				await database.runTransaction(transaction =>
					saveHistoryRange(
						transaction,
						wallet,
						extendRangeDown(range, page)
					)
				)
			}),
		async storePush(coin, transaction) {
			// A push does not name the subscription that it answers.
			for (const address of await keyring.listOwnAddresses(
				getCoinNetwork(coin)
			))
				await storeTransactions({ coin, address }, [transaction], null)
		}
	}
}
