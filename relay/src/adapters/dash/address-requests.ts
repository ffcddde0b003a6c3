import { formatOutpoint, heightSchema } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { type JsonRpc, parseResult } from '../coins/json-rpc'
import { assertHeightReached } from '../coins/parse-request'
import { formatAnchorCursor, parseAnchorCursor } from '../utxo/anchor-cursor'
import type { HistoryPage, UnspentOutput } from '../utxo/utxo-node.type'
import {
	amountSchema,
	hashSchema,
	outputIndexSchema,
	signedAmountSchema
} from '../utxo/utxo-reply.schema'

import { findTransactions } from './find-transactions'

const PAGE_SIZE = 25
const MAX_POOL_TRANSACTION_COUNT = 50

const balanceSchema = z.object({ balance: amountSchema })
const idsSchema = z.array(hashSchema)
const confirmedOutputsSchema = z.array(
	z.object({
		txid: hashSchema,
		outputIndex: outputIndexSchema,
		satoshis: amountSchema,
		height: heightSchema
	})
)
/** Oldest first. An entry with `prevtxid` is an input, and any other an output. */
const poolEntriesSchema = z.array(
	z
		.object({
			txid: hashSchema,
			index: outputIndexSchema,
			satoshis: signedAmountSchema,
			prevtxid: hashSchema.optional(),
			prevout: outputIndexSchema.optional()
		})
		.refine(
			({ satoshis, prevtxid, prevout }) =>
				satoshis >= 0n ||
				(prevtxid !== undefined && prevout !== undefined)
		)
)

/** The address index covers only blocks, so each read also needs the pool. */
async function readWithPool<Value>(
	rpc: JsonRpc,
	method: string,
	address: string,
	schema: z.ZodType<Value>
) {
	const filter = { addresses: [address] }
	const [confirmedReply, poolReply] = await rpc.sendBatch([
		[method, filter],
		['getaddressmempool', filter]
	])
	return {
		confirmed: parseResult(confirmedReply, schema),
		poolEntries: parseResult(poolReply, poolEntriesSchema)
	}
}

export async function readBalance(
	rpc: JsonRpc,
	address: string
): Promise<{ confirmed: bigint; poolChange: bigint }> {
	const { confirmed, poolEntries } = await readWithPool(
		rpc,
		'getaddressbalance',
		address,
		balanceSchema
	)
	return {
		confirmed: confirmed.balance,
		poolChange: poolEntries.reduce(
			(sum, { satoshis }) => sum + satoshis,
			0n
		)
	}
}

export async function readUnspentOutputs(
	rpc: JsonRpc,
	address: string
): Promise<UnspentOutput[]> {
	const { confirmed, poolEntries } = await readWithPool(
		rpc,
		'getaddressutxos',
		address,
		confirmedOutputsSchema
	)
	const outputs: UnspentOutput[] = confirmed.map(
		({ txid, outputIndex, satoshis, height }) => ({
			transactionId: txid,
			outputIndex,
			amount: String(satoshis),
			height
		})
	)
	const spentOutpoints = new Set<string>()
	for (const { txid, index, satoshis, prevtxid, prevout } of poolEntries) {
		if (prevtxid !== undefined && prevout !== undefined)
			spentOutpoints.add(
				formatOutpoint({
					transactionId: prevtxid,
					outputIndex: prevout
				})
			)
		else
			outputs.push({
				transactionId: txid,
				outputIndex: index,
				amount: String(satoshis),
				height: null
			})
	}
	return outputs.filter(output => !spentOutpoints.has(formatOutpoint(output)))
}

/** The newest page of `ids`, which are confirmed and oldest first. */
async function readConfirmedPage(
	rpc: JsonRpc,
	ids: readonly string[]
): Promise<HistoryPage> {
	const results = await findTransactions(rpc, ids.slice(-PAGE_SIZE).reverse())
	const transactions = results.map(transaction => {
		assertReply(
			transaction !== null && transaction.height !== null,
			'hold each listed transaction in a block'
		)
		return transaction
	})
	return {
		transactions,
		nextCursor:
			ids.length > PAGE_SIZE
				? formatAnchorCursor(transactions.at(-1))
				: null
	}
}

async function readFirstPage(
	rpc: JsonRpc,
	address: string
): Promise<HistoryPage> {
	const { confirmed, poolEntries } = await readWithPool(
		rpc,
		'getaddresstxids',
		address,
		idsSchema
	)
	const poolIds = [...new Set(poolEntries.map(({ txid }) => txid))]
		.slice(-MAX_POOL_TRANSACTION_COUNT)
		.reverse()
	// A transaction can leave the pool between the two requests.
	const poolTransactions = (await findTransactions(rpc, poolIds)).filter(
		transaction => transaction !== null
	)
	const page = await readConfirmedPage(rpc, confirmed)
	return {
		...page,
		transactions: [...poolTransactions, ...page.transactions]
	}
}

export async function readHistory(
	rpc: JsonRpc,
	{
		address,
		cursor,
		tipHeight
	}: { address: string; cursor?: string; tipHeight: number }
): Promise<HistoryPage> {
	if (cursor === undefined) return readFirstPage(rpc, address)

	const anchor = parseAnchorCursor(cursor)
	assertHeightReached(tipHeight, anchor.height)
	const ids = await rpc.fetchResult(
		[
			'getaddresstxids',
			{ addresses: [address], start: 1, end: anchor.height }
		],
		idsSchema
	)
	// When a reorganization has removed the anchor, the page starts at its height.
	const anchorIndex = ids.indexOf(anchor.id)
	return readConfirmedPage(
		rpc,
		anchorIndex === -1 ? ids : ids.slice(0, anchorIndex)
	)
}
