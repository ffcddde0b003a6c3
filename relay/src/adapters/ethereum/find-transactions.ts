import type { EthereumTransaction } from '@sealpost/core'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import { type JsonRpc, parseResult } from '../coins/json-rpc'

import {
	convertMinedTransaction,
	convertPoolTransaction
} from './convert-transaction'
import {
	headerSchema,
	receiptSchema,
	transactionSchema
} from './ethereum-reply.schema'

/** The transactions among `ids` that the node knows, in at most two batches. */
export async function findTransactions(
	rpc: JsonRpc,
	ids: readonly string[]
): Promise<EthereumTransaction[]> {
	const replies = await rpc.sendBatch(
		ids.map(id => ['eth_getTransactionByHash', id])
	)
	const transactions = replies.flatMap((reply, index) => {
		const transaction = parseResult(reply, transactionSchema.nullable())
		assertReply(
			!transaction || transaction.hash === ids[index],
			'hold the requested transaction'
		)
		return transaction ?? []
	})

	const minedTransactions = transactions.filter(
		({ blockHash }) => blockHash !== null
	)
	const details = await rpc.sendBatch(
		minedTransactions.flatMap(({ hash, blockHash }) => [
			['eth_getTransactionReceipt', hash],
			['eth_getBlockByHash', blockHash, false]
		])
	)
	const convertedTransactions = await mapInSlices(
		minedTransactions.entries(),
		([index, transaction]) =>
			convertMinedTransaction(
				transaction,
				parseResult(details[2 * index], receiptSchema),
				parseResult(details[2 * index + 1], headerSchema)
			)
	)
	return [
		...transactions
			.filter(({ blockHash }) => blockHash === null)
			.map(convertPoolTransaction),
		...convertedTransactions
	]
}
