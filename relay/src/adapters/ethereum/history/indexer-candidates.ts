import { heightSchema } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../../assert-reply'
import {
	type RestApi,
	getSuccessText,
	parseLosslessJson
} from '../../coins/rest-api'
import { padAddress } from '../ethereum-reply.schema'

import type { Candidate, CandidateRange, HistoryScope } from './candidate.type'

const ROW_LIMIT = 25
/** The indexer's default cap, and more transactions than a block holds. */
const BLOCK_ROW_LIMIT = 10_000

const maxBlockSchema = z.tuple([z.object({ max: heightSchema.nullable() })])
const rowsSchema = z.array(
	z.object({
		time: z.uint32(),
		block: heightSchema,
		/** Older rows start with `\x`. */
		txhash: z.string().regex(/^[0\\]x[0-9a-f]{64}$/i)
	})
)

/** The highest indexed block, or `null` when the host has no indexer or an empty one. */
export async function findIndexedHeight(api: RestApi): Promise<number | null> {
	const reply = await api.sendRequest({ path: '/max_block' })
	if (reply.status >= 400 && reply.status < 500) return null
	return parseLosslessJson(getSuccessText(reply), maxBlockSchema)[0].max
}

/** For ETH, one filter for both directions can exceed the indexer's statement timeout. */
function listFilters({ address, contract }: HistoryScope): string[] {
	return contract
		? [
				`and=(txto.eq.${contract},or(txfrom.eq.${address},contract_to.eq.${padAddress(address)}))`
			]
		: [
				`txfrom=eq.${address}&contract_to=eq.`,
				`txto=eq.${address}&contract_to=eq.`
			]
}

function convertRow({
	block,
	txhash
}: z.infer<typeof rowsSchema>[number]): Candidate {
	return { id: `0x${txhash.slice(2).toLowerCase()}`, height: block }
}

async function readRange(
	api: RestApi,
	filter: string,
	toTime: number
): Promise<CandidateRange> {
	const fetchRows = (timeCondition: string, limit: number) =>
		api.fetchJson(
			`/ethtxs?${filter}&time=${timeCondition}&order=time.desc,txhash.desc&limit=${limit}`,
			rowsSchema
		)

	const rows = await fetchRows(`lte.${toTime}`, ROW_LIMIT)
	assertReply(
		rows.every(({ time }) => time <= toTime),
		'apply the time filter'
	)
	const lastRow = rows[ROW_LIMIT - 1]
	if (!lastRow) return { candidates: rows.map(convertRow), lowestHeight: 0 }

	// The limit can cut the last block, and a page consists of whole blocks.
	const lastBlockRows = await fetchRows(`eq.${lastRow.time}`, BLOCK_ROW_LIMIT)
	return {
		candidates: [...rows, ...lastBlockRows].map(convertRow),
		lowestHeight: lastRow.block
	}
}

/** `toTime` is the Unix time, in seconds, of the block at `scope.toHeight`. */
export function readIndexerRanges(
	api: RestApi,
	scope: HistoryScope,
	toTime: number
): Promise<CandidateRange[]> {
	return Promise.all(
		listFilters(scope).map(filter => readRange(api, filter, toTime))
	)
}
