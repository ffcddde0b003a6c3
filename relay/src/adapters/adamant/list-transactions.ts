import { calculateTransactionId } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'

import type { NodeApi } from './node-api'
import {
	type ConfirmedTransaction,
	confirmedTransactionSchema
} from './node-transaction.schema'

/** The node's largest `limit`. It covers any block: a genesis block has about 200 transactions, others at most 25. */
export const MAX_LIST_LIMIT = 1000

const listSchema = z.object({
	transactions: z.array(confirmedTransactionSchema),
	// An older node sends the total as a decimal string.
	count: z.union([
		z.int().nonnegative(),
		z
			.string()
			.regex(/^\d{1,15}$/)
			.transform(Number)
	])
})

interface ListRequest {
	path: '/transactions' | '/states/get'
	query: Record<string, string | number>
	limit: number
	/** Repeats the filter of `query`, because a node or a proxy may have ignored it. */
	matchesFilter(transaction: ConfirmedTransaction): boolean
}

export interface TransactionPage {
	transactions: ConfirmedTransaction[]
	/** The count of all matching transactions, including those past `limit`. */
	count: number
}

/**
 * `/transactions` omits the `signSignature` of a sender with a second passphrase,
 * although the node's id covers it, and a client drops a transaction whose id it
 * cannot recompute. The id of the listed bytes is the client's `deduplicationId`.
 */
function recomputeId(transaction: ConfirmedTransaction): ConfirmedTransaction {
	try {
		return { ...transaction, id: calculateTransactionId(transaction) }
	} catch {
		// The type is unsupported or a field is irregular, so no client can verify it.
		return transaction
	}
}

/** Reads the first `limit` confirmed transactions that match a filter. */
export async function listTransactions(
	api: NodeApi,
	{ path, query, limit, matchesFilter }: ListRequest
): Promise<TransactionPage> {
	const { transactions, count } = await api.fetchValue({
		path,
		query: { ...query, limit },
		schema: listSchema
	})
	assertReply(transactions.every(matchesFilter), 'match the requested filter')
	const expectedCount = Math.min(count, limit)
	const distinctCount = new Set(transactions.map(({ id }) => id)).size
	assertReply(
		transactions.length === expectedCount &&
			distinctCount === expectedCount,
		`hold ${expectedCount} distinct transactions`
	)
	return { transactions: transactions.map(recomputeId), count }
}
