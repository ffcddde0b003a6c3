import type { EthereumTransaction } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import type { JsonRpc } from '../coins/json-rpc'
import type { ChainBlock } from '../node-adapter.type'
import { NodeError } from '../node-error'
import { parseReplyValue } from '../parse-json-reply'

import { convertMinedTransaction } from './convert-transaction'
import {
	type NodeHeader,
	type NodeTransaction,
	countSchema,
	formatQuantity,
	headerSchema,
	receiptSchema,
	transactionSchema
} from './ethereum-reply.schema'

/** Items are validated in slices, since a full block has megabytes of them. */
const itemsSchema = z.array(z.unknown())
const blockSchema = headerSchema
	.extend({ transactions: itemsSchema })
	.nullable()

type NodeBlock = NodeHeader & { transactions: NodeTransaction[] }

export function readHeight(rpc: JsonRpc): Promise<number> {
	return rpc.fetchResult(['eth_blockNumber'], countSchema)
}

async function fetchBlock(
	rpc: JsonRpc,
	height: number,
	hasTransactionBodies: boolean
) {
	const block = await rpc.fetchResult(
		['eth_getBlockByNumber', formatQuantity(height), hasTransactionBodies],
		blockSchema
	)
	if (!block)
		throw new NodeError(
			'unavailable',
			`node has no block at height ${height}`
		)
	assertReply(block.number === height, 'hold the requested block')
	return block
}

export function readHeader(rpc: JsonRpc, height: number): Promise<NodeHeader> {
	return fetchBlock(rpc, height, false)
}

export async function readBlockBody(
	rpc: JsonRpc,
	height: number
): Promise<NodeBlock> {
	const block = await fetchBlock(rpc, height, true)
	return {
		...block,
		transactions: await mapInSlices(block.transactions, item =>
			parseReplyValue(item, transactionSchema)
		)
	}
}

/** Converts the transactions of `block` for which `isIncluded` holds, with one request for all receipts. */
export async function convertBlockTransactions(
	rpc: JsonRpc,
	block: NodeBlock,
	isIncluded: (transaction: NodeTransaction) => boolean = () => true
): Promise<EthereumTransaction[]> {
	const entries = [...block.transactions.entries()].filter(
		([, transaction]) => isIncluded(transaction)
	)
	if (entries.length === 0) return []
	// A request by hash cannot return the receipts of a block that has replaced this one.
	const receipts = await rpc.fetchResult(
		['eth_getBlockReceipts', block.hash],
		itemsSchema
	)
	assertReply(
		receipts.length === block.transactions.length,
		'hold one receipt per transaction'
	)
	return mapInSlices(entries, ([index, transaction]) =>
		convertMinedTransaction(
			transaction,
			parseReplyValue(receipts[index], receiptSchema),
			block
		)
	)
}

export async function readBlock(
	rpc: JsonRpc,
	height: number
): Promise<ChainBlock> {
	const block = await readBlockBody(rpc, height)
	return {
		height,
		hash: block.hash,
		previousHash: height === 0 ? null : block.parentHash,
		transactions: await convertBlockTransactions(rpc, block)
	}
}
