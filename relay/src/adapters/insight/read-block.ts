import { heightSchema } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { listIntegers, mapInSlices, readConcurrently } from '../coins/iterate'
import type { RestApi } from '../coins/rest-api'
import type { ChainBlock } from '../node-adapter.type'
import { blockTimeSchema, hashSchema } from '../utxo/utxo-reply.schema'

import { convertTransaction, transactionSchema } from './insight-transaction'

const headerSchema = z.object({
	height: heightSchema,
	previousblockhash: hashSchema.nullish(),
	time: blockTimeSchema,
	tx: z.array(hashSchema).min(1)
})
const pageSchema = z.object({
	pagesTotal: z.int().positive(),
	txs: z.array(transactionSchema)
})

/** Older versions have no raw blocks. Without `pageNum` they return the whole list; newer ones its first page. */
export async function readBlock(
	api: RestApi,
	height: number,
	hash: string
): Promise<ChainBlock> {
	const header = await api.fetchJson(`/api/block/${hash}`, headerSchema)
	assertReply(header.height === height, 'hold the requested block')
	assertReply(
		height === 0 || Boolean(header.previousblockhash),
		'name the previous block'
	)

	const listPath = `/api/txs?block=${hash}`
	const firstPage = await api.fetchJson(listPath, pageSchema)
	assertReply(
		firstPage.pagesTotal <= header.tx.length,
		'hold a plausible page count'
	)
	const laterPages = await readConcurrently(
		listIntegers(1, firstPage.pagesTotal - 1),
		pageIndex =>
			api.fetchJson(`${listPath}&pageNum=${pageIndex}`, pageSchema)
	)
	const rows = new Map(
		[firstPage, ...laterPages].flatMap(({ txs }) =>
			txs.map(row => [row.txid, row] as const)
		)
	)

	const transactions = await mapInSlices(header.tx, id => {
		const row = rows.get(id)
		assertReply(row !== undefined, 'list every transaction of the block')
		return convertTransaction(row, {
			height,
			blockHash: hash,
			blockTimeMs: header.time
		})
	})
	return {
		height,
		hash,
		previousHash: header.previousblockhash ?? null,
		transactions
	}
}
