import type { UtxoTransaction } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import { assertHeightReached } from '../coins/parse-request'
import type { RestApi } from '../coins/rest-api'
import { formatAnchorCursor, parseAnchorCursor } from '../utxo/anchor-cursor'
import type { HistoryPage } from '../utxo/utxo-node.type'

import { convertTransaction } from './convert-transaction'
import { statusSchema } from './esplora-reply.schema'

async function listTransactions(
	api: RestApi,
	path: string
): Promise<UtxoTransaction[]> {
	return mapInSlices(
		await api.fetchJson(path, z.array(z.unknown())),
		convertTransaction
	)
}

async function readConfirmedPage(
	api: RestApi,
	path: string
): Promise<HistoryPage> {
	const transactions = await listTransactions(api, path)
	assertReply(
		transactions.every(({ height }) => height !== null),
		'hold only confirmed transactions'
	)
	return { transactions, nextCursor: formatAnchorCursor(transactions.at(-1)) }
}

async function readFirstPage(
	api: RestApi,
	basePath: string
): Promise<HistoryPage> {
	const poolTransactions = await listTransactions(api, `${basePath}/mempool`)
	const page = await readConfirmedPage(api, `${basePath}/chain`)
	return {
		...page,
		transactions: [...poolTransactions, ...page.transactions]
	}
}

export async function readHistory(
	api: RestApi,
	{
		address,
		cursor,
		tipHeight
	}: { address: string; cursor?: string; tipHeight: number }
): Promise<HistoryPage> {
	const basePath = `/address/${address}/txs`
	if (cursor === undefined) return readFirstPage(api, basePath)

	const anchor = parseAnchorCursor(cursor)
	assertHeightReached(tipHeight, anchor.height)
	// Esplora answers an id outside its chain with an empty page. After a reorganization
	// has removed or moved the anchor, only a restart from the newest transaction leaves no gap.
	const { height } = await api.fetchJson(
		`/tx/${anchor.id}/status`,
		statusSchema
	)
	return readConfirmedPage(
		api,
		height === anchor.height
			? `${basePath}/chain/${anchor.id}`
			: `${basePath}/chain`
	)
}
