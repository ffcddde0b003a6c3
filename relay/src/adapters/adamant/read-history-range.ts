import type { QueryParams, QueryResult } from '@sealpost/core'

import { countWithinFrameBudget } from '../../utils/count-within-frame-budget'
import { assertReply } from '../assert-reply'

import {
	MAX_LIST_LIMIT,
	type TransactionPage,
	listTransactions
} from './list-transactions'
import type { NodeApi } from './node-api'
import {
	type ConfirmedTransaction,
	isTransactionOf
} from './node-transaction.schema'
import { readHeight } from './read-status'

interface AddressRange {
	address: string
	fromHeight: number
	toHeight: number
}

async function listRange(
	api: NodeApi,
	{ address, fromHeight, toHeight }: AddressRange,
	limit: number
): Promise<TransactionPage> {
	const page = await listTransactions(api, {
		path: '/transactions',
		// Without `and:` the node joins the conditions with OR.
		query: {
			inId: address,
			'and:fromHeight': fromHeight,
			'and:toHeight': toHeight,
			orderBy: 'height:desc',
			returnAsset: 1
		},
		limit,
		matchesFilter: transaction =>
			isTransactionOf(transaction, address) &&
			transaction.height >= fromHeight &&
			transaction.height <= toHeight
	})
	assertReply(
		page.transactions.every(
			({ height }, index) =>
				height <= (page.transactions[index - 1]?.height ?? height)
		),
		'descend by height'
	)
	return page
}

async function listWholeHeight(
	api: NodeApi,
	address: string,
	height: number
): Promise<ConfirmedTransaction[]> {
	const { transactions, count } = await listRange(
		api,
		{ address, fromHeight: height, toHeight: height },
		MAX_LIST_LIMIT
	)
	assertReply(
		count > 0 && transactions.length === count,
		`hold every transaction at height ${height}`
	)
	return transactions
}

/**
 * The node's order within one height varies between requests, so `offset` would
 * repeat and omit rows. A truncated page loses its lowest height instead.
 */
async function selectWholeBlocks(
	api: NodeApi,
	address: string,
	{ transactions, count }: TransactionPage
): Promise<ConfirmedTransaction[]> {
	const firstExcess = transactions[countWithinFrameBudget(transactions)]
	const isTruncated = count > transactions.length
	const lowestHeight = transactions.at(-1)?.height
	const incompleteHeight =
		firstExcess?.height ?? (isTruncated ? lowestHeight : undefined)
	if (incompleteHeight === undefined) return transactions

	const newerTransactions = transactions.filter(
		({ height }) => height > incompleteHeight
	)
	if (newerTransactions.length > 0) return newerTransactions
	// The newest block is returned at any size, since the client could not advance otherwise.
	return isTruncated && incompleteHeight === lowestHeight
		? listWholeHeight(api, address, incompleteHeight)
		: transactions.filter(({ height }) => height === incompleteHeight)
}

export async function readHistoryRange(
	api: NodeApi,
	params: QueryParams<'history_range'>,
	pageSize: number
): Promise<QueryResult<'history_range'>> {
	const { address, fromHeight } = params
	// Capping the range at this height keeps a new block out of the requests below.
	const height = await readHeight(api)
	const toHeight = Math.min(params.toHeight ?? height, height)
	// The node refuses a height of 0.
	const range = { address, fromHeight: Math.max(fromHeight, 1), toHeight }
	if (range.fromHeight > toHeight)
		return {
			transactions: [],
			fromHeight,
			toHeight,
			remainingCount: 0,
			height
		}

	const page = await listRange(api, range, pageSize)
	const transactions = await selectWholeBlocks(api, address, page)
	const remainingCount = page.count - transactions.length
	assertReply(remainingCount >= 0, 'agree with the count of its range')
	const oldestTransaction = transactions.at(-1)
	const coveredHeight =
		oldestTransaction && remainingCount > 0
			? oldestTransaction.height
			: fromHeight
	return {
		transactions,
		fromHeight: coveredHeight,
		toHeight,
		remainingCount,
		height
	}
}
