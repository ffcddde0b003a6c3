import type { UtxoTransaction } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import { assertHeightReached, parseCursor } from '../coins/parse-request'
import type { RestApi } from '../coins/rest-api'
import { parseReplyValue } from '../parse-json-reply'
import type { HistoryPage } from '../utxo/utxo-node.type'

import {
	convertTransaction,
	getInclusion,
	transactionSchema
} from './insight-transaction'

const PAGE_SIZE = 20
/** Rows of the previous page that are read again, as evidence that none was skipped. */
const OVERLAP_SIZE = 3
/**
 * The count of older rows, which new transactions do not change, and the lowest
 * height served, or 0 while no row was confirmed.
 */
const CURSOR_PATTERN = /^(\d{1,9})-(\d{1,9})$/

const rowSchema = z
	.looseObject({
		txid: z.unknown().optional(),
		possibleDoubleSpend: z.boolean().optional()
	})
	.nullable()
const windowSchema = z.object({
	totalItems: z.int32().nonnegative(),
	items: z.array(rowSchema)
})

interface HistoryRequest {
	address: string
	cursor?: string
	tipHeight: number
}

interface HistoryWindow {
	transactions: UtxoTransaction[]
	totalCount: number
	olderCount: number
}

/** The rows from index `from` to the exclusive index `to`; index 0 is the newest. */
async function readWindow(
	api: RestApi,
	{ address, tipHeight }: HistoryRequest,
	from: number,
	to: number
): Promise<HistoryWindow> {
	const { totalItems, items } = await api.fetchJson(
		`/api/addrs/${address}/txs?from=${from}&to=${to}`,
		windowSchema
	)
	assertReply(
		items.length > 0 || from >= totalItems,
		'hold the requested rows'
	)
	// Insight keeps a row for a transaction that its node has dropped.
	const rows = items.filter(
		row => row?.txid !== undefined && !row.possibleDoubleSpend
	)
	const transactions = await mapInSlices(rows, row => {
		const transaction = parseReplyValue(row, transactionSchema)
		return convertTransaction(
			transaction,
			getInclusion(transaction, tipHeight)
		)
	})
	return {
		transactions,
		totalCount: totalItems,
		olderCount: Math.max(0, totalItems - to)
	}
}

function listHeights(transactions: readonly UtxoTransaction[]): number[] {
	return transactions.flatMap(({ height }) => height ?? [])
}

function createPage(
	{ transactions, olderCount }: HistoryWindow,
	previousLowestHeight: number
): HistoryPage {
	const heights = listHeights(transactions)
	const lowestHeight =
		heights.length > 0 ? Math.min(...heights) : previousLowestHeight
	return {
		transactions,
		nextCursor: olderCount > 0 ? `${olderCount}-${lowestHeight}` : null
	}
}

/** Consecutive pages overlap. */
export async function readHistory(
	api: RestApi,
	request: HistoryRequest
): Promise<HistoryPage> {
	if (request.cursor === undefined)
		return createPage(await readWindow(api, request, 0, PAGE_SIZE), 0)

	const [olderCount = 0, lowestHeight = 0] = parseCursor(
		request.cursor,
		CURSOR_PATTERN
	).map(Number)
	assertHeightReached(request.tipHeight, lowestHeight)
	const { totalCount } = await readWindow(api, request, 0, 1)
	let from = Math.max(0, totalCount - olderCount - OVERLAP_SIZE)
	const window = await readWindow(api, request, from, from + PAGE_SIZE)

	// Nodes keep different dropped rows, so after a failover the window can start too late.
	while (
		from > 0 &&
		lowestHeight > 0 &&
		listHeights(window.transactions).every(height => height < lowestHeight)
	) {
		const to = from
		from = Math.max(0, to - PAGE_SIZE)
		const { transactions } = await readWindow(api, request, from, to)
		window.transactions.unshift(...transactions)
	}
	return createPage(window, lowestHeight)
}
