import { heightSchema } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import type { ChainBlock } from '../node-adapter.type'
import { NodeError } from '../node-error'

import { MAX_LIST_LIMIT, listTransactions } from './list-transactions'
import type { NodeApi } from './node-api'
import {
	type ConfirmedTransaction,
	nodeIdSchema
} from './node-transaction.schema'

const GENESIS_HEIGHT = 1

const headerSchema = z.object({
	id: nodeIdSchema,
	height: heightSchema,
	previousBlock: nodeIdSchema.nullable().default(null),
	numberOfTransactions: z.int().nonnegative()
})

const headerListSchema = z.object({ blocks: z.array(headerSchema) })

async function readBlockTransactions(
	api: NodeApi,
	{ id, height, numberOfTransactions }: z.infer<typeof headerSchema>
): Promise<ConfirmedTransaction[]> {
	if (numberOfTransactions === 0) return []
	const { transactions } = await listTransactions(api, {
		path: '/transactions',
		query: { blockId: id, returnAsset: 1 },
		limit: MAX_LIST_LIMIT,
		matchesFilter: transaction => transaction.height === height
	})
	// The list is empty when the node replaced the block between the two requests.
	assertReply(
		transactions.length === numberOfTransactions,
		`hold the ${numberOfTransactions} transactions of block ${height}`
	)
	return transactions
}

export async function readBlock(
	api: NodeApi,
	height: number
): Promise<ChainBlock> {
	const { blocks } = await api.fetchValue({
		path: '/blocks',
		query: { height },
		schema: headerListSchema
	})
	const [header] = blocks
	if (!header)
		throw new NodeError(
			'unavailable',
			`node has no block at height ${height}`
		)
	assertReply(header.height === height, `hold the block at height ${height}`)
	assertReply(
		header.previousBlock !== null || height === GENESIS_HEIGHT,
		`name the parent of block ${height}`
	)
	return {
		height,
		hash: header.id,
		previousHash: header.previousBlock,
		transactions: await readBlockTransactions(api, header)
	}
}
