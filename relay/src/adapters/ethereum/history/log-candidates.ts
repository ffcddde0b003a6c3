import { z } from 'zod'

import { listIntegers } from '../../coins/iterate'
import { type JsonRpc, type RpcCall, parseResult } from '../../coins/json-rpc'
import { NodeError } from '../../node-error'
import { TRANSFER_TOPIC } from '../convert-transaction'
import {
	countSchema,
	formatQuantity,
	logSchema,
	padAddress,
	wordSchema
} from '../ethereum-reply.schema'

import type { Candidate, HistoryScope } from './candidate.type'

/** Blocks per request, tried in this order, since providers limit the range. */
const RANGE_SIZES = [10_000, 1000, 100]
/** With the largest size, the recent logs cover about a week. */
const RECENT_RANGE_COUNT = 5
const ZERO_AMOUNT_PATTERN = /^0x0*$/

const logsSchema = z.array(
	logSchema.extend({
		transactionHash: wordSchema,
		blockNumber: countSchema,
		removed: z.boolean().optional()
	})
)

type BlockRange = [fromHeight: number, toHeight: number]

/** Resolves with `null` when the node refuses a range. */
async function findLogCandidates(
	rpc: JsonRpc,
	{ address, contract }: HistoryScope,
	ranges: BlockRange[]
): Promise<Candidate[] | null> {
	const addressTopic = `0x${padAddress(address)}`
	const topicFilters = [
		[TRANSFER_TOPIC, addressTopic],
		[TRANSFER_TOPIC, null, addressTopic]
	]
	const replies = await rpc.sendBatch(
		ranges.flatMap(([fromHeight, toHeight]) =>
			topicFilters.map((topics): RpcCall => [
				'eth_getLogs',
				{
					address: [contract],
					fromBlock: formatQuantity(fromHeight),
					toBlock: formatQuantity(toHeight),
					topics
				}
			])
		)
	)
	if (replies.some(({ error }) => error)) return null
	// Anyone can log a transfer of 0 from or to an address, which would fill the pages.
	return replies
		.flatMap(reply => parseResult(reply, logsSchema))
		.filter(
			({ removed, data }) => !removed && !ZERO_AMOUNT_PATTERN.test(data)
		)
		.map(({ transactionHash, blockNumber }) => ({
			id: transactionHash,
			height: blockNumber
		}))
}

/** The token's whole history, for a node without the indexer. */
export async function listAllLogCandidates(
	rpc: JsonRpc,
	scope: HistoryScope
): Promise<Candidate[]> {
	const candidates = await findLogCandidates(rpc, scope, [
		[0, scope.toHeight]
	])
	if (candidates) return candidates
	throw new NodeError(
		'unavailable',
		'node has no indexer and limits the log range'
	)
}

/** The transfers that the indexer lacks: those above `indexedHeight`, and recent payouts through a contract. */
export async function listRecentLogCandidates(
	rpc: JsonRpc,
	scope: HistoryScope,
	{ tipHeight, indexedHeight }: { tipHeight: number; indexedHeight: number }
): Promise<Candidate[]> {
	for (const rangeSize of RANGE_SIZES) {
		const lowestHeight = tipHeight - RECENT_RANGE_COUNT * rangeSize + 1
		if (indexedHeight < Math.min(lowestHeight - 1, scope.toHeight)) break
		const ranges = listIntegers(0, RECENT_RANGE_COUNT - 1)
			.map(index => lowestHeight + index * rangeSize)
			.map((fromHeight): BlockRange => [
				Math.max(fromHeight, 0),
				Math.min(fromHeight + rangeSize - 1, scope.toHeight)
			])
			.filter(([fromHeight, toHeight]) => fromHeight <= toHeight)
		const candidates = await findLogCandidates(rpc, scope, ranges)
		if (candidates) return candidates
	}
	throw new NodeError(
		'unavailable',
		`node serves no logs back to indexed height ${indexedHeight}`
	)
}
