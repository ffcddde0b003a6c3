import {
	type QueryParams,
	type QueryResult,
	baseUnitsSchema,
	publicKeySchema
} from '@sealpost/core'
import { z } from 'zod'

import { countWithinFrameBudget } from '../../utils/count-within-frame-budget'
import { assertReply } from '../assert-reply'

import { listTransactions } from './list-transactions'
import type { NodeApi } from './node-api'
import {
	isTransactionOf,
	poolTransactionSchema
} from './node-transaction.schema'
import { readHeight } from './read-status'

const MAX_RECORD_COUNT = 100

const balanceSchema = z.object({
	balance: baseUnitsSchema,
	unconfirmedBalance: baseUnitsSchema
})

const accountReplySchema = z.object({
	account: z.object({
		address: z.string(),
		publicKey: publicKeySchema.nullable()
	})
})

/** A pool holds transactions in the form that their senders chose, so a malformed one is skipped. */
const poolSchema = z.object({
	transactions: z.array(poolTransactionSchema.nullable().catch(null))
})

export async function readBalance(
	api: NodeApi,
	address: string
): Promise<QueryResult<'balance'>> {
	const height = await readHeight(api)
	const { balance, unconfirmedBalance } = await api.fetchValue({
		path: '/accounts/getBalance',
		query: { address },
		schema: balanceSchema
	})
	return { confirmed: balance, unconfirmed: unconfirmedBalance, height }
}

/** `/accounts/getPublicKey` does not distinguish an unknown account from one without a key. */
export async function readPublicKey(
	api: NodeApi,
	address: string
): Promise<QueryResult<'public_key'>> {
	const reply = await api.findValue(
		{ path: '/accounts', query: { address }, schema: accountReplySchema },
		'Account not found'
	)
	if (!reply) return { publicKey: null, isKnownAccount: false }
	assertReply(reply.account.address === address, 'hold the requested account')
	return { publicKey: reply.account.publicKey, isKnownAccount: true }
}

export async function registerPublicKey(
	api: NodeApi,
	publicKey: string
): Promise<void> {
	const { account } = await api.fetchValue({
		path: '/accounts/new',
		json: { publicKey },
		schema: accountReplySchema
	})
	assertReply(account.publicKey === publicKey, 'hold the registered key')
}

/**
 * Reads the unconfirmed stage, which the feed also reports. It holds at most 25
 * transactions and the node's own filter cannot match a sender's address. A
 * queued transaction is omitted: its sender's pending spending is not checked yet.
 */
export async function readPoolTransactions(
	api: NodeApi,
	address: string
): Promise<QueryResult<'pool_transactions'>> {
	const pool = await api.fetchValue({
		path: '/transactions/unconfirmed',
		schema: poolSchema
	})
	return {
		transactions: pool.transactions
			.filter(transaction => transaction !== null)
			.filter(transaction => isTransactionOf(transaction, address))
	}
}

export async function readStateRecords(
	api: NodeApi,
	{ address, key }: QueryParams<'state_records'>
): Promise<QueryResult<'state_records'>> {
	const height = await readHeight(api)
	const { transactions } = await listTransactions(api, {
		path: '/states/get',
		query: { senderId: address, key, orderBy: 'timestamp:desc' },
		limit: MAX_RECORD_COUNT,
		matchesFilter: ({ senderId, asset }) =>
			senderId === address && (asset.state?.key ?? key) === key
	})
	// The newest record always fits, since a value has at most 20,480 characters.
	const recordCount = countWithinFrameBudget(transactions)
	return { transactions: transactions.slice(0, recordCount), height }
}
