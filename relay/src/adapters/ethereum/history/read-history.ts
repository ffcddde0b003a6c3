import {
	COINS,
	type Coin,
	type EthereumTransaction,
	type QueryResult
} from '@sealpost/core'

import { readConcurrently } from '../../coins/iterate'
import type { JsonRpc } from '../../coins/json-rpc'
import { assertHeightReached, parseCursor } from '../../coins/parse-request'
import type { RestApi } from '../../coins/rest-api'
import { NodeError } from '../../node-error'
import { findTransactions } from '../find-transactions'
import {
	convertBlockTransactions,
	readBlockBody,
	readHeader,
	readHeight
} from '../read-block'

import type { BlockScanner } from './block-candidates'
import type { Candidate, CandidateRange, HistoryScope } from './candidate.type'
import { findIndexedHeight, readIndexerRanges } from './indexer-candidates'
import { listAllLogCandidates, listRecentLogCandidates } from './log-candidates'

const PAGE_SIZE = 25
/** The highest block of the page, which means the same on every node. */
const CURSOR_PATTERN = /^(\d{1,10})$/

interface HistorySources {
	rpc: JsonRpc
	indexer: RestApi
	scanBlocks: BlockScanner
}

async function collectRanges(
	{ rpc, indexer, scanBlocks }: HistorySources,
	scope: HistoryScope,
	tipHeight: number
): Promise<CandidateRange[]> {
	const indexedHeight = await findIndexedHeight(indexer)
	if (indexedHeight === null) {
		if (!scope.contract)
			throw new NodeError(
				'unavailable',
				'ETH history requires the indexer'
			)
		return [
			{
				candidates: await listAllLogCandidates(rpc, scope),
				lowestHeight: 0
			}
		]
	}
	const { timestamp } = await readHeader(rpc, scope.toHeight)
	const [indexerRanges, unindexedCandidates] = await Promise.all([
		readIndexerRanges(indexer, scope, timestamp),
		scope.contract
			? listRecentLogCandidates(rpc, scope, { tipHeight, indexedHeight })
			: scanBlocks(rpc, scope, indexedHeight)
	])
	return [
		...indexerRanges,
		{ candidates: unindexedCandidates, lowestHeight: 0 }
	]
}

/** The newest whole blocks that every source covers. `lowestHeight` is 0 on the last page. */
function selectPage(
	ranges: readonly CandidateRange[],
	toHeight: number
): CandidateRange {
	// A later source is the node itself, so its height for an id replaces the indexer's.
	const candidatesById = new Map(
		ranges.flatMap(({ candidates }) =>
			candidates.map(candidate => [candidate.id, candidate] as const)
		)
	)
	const candidates = [...candidatesById.values()]
		.filter(({ height }) => height <= toHeight)
		.sort((first, second) => second.height - first.height)
	const sizeLimitHeight =
		candidates.length > PAGE_SIZE
			? (candidates[PAGE_SIZE - 1]?.height ?? 0)
			: 0
	const lowestHeight = Math.min(
		toHeight,
		Math.max(sizeLimitHeight, ...ranges.map(range => range.lowestHeight))
	)
	return {
		candidates: candidates.filter(({ height }) => height >= lowestHeight),
		lowestHeight
	}
}

/**
 * A node finds no transaction by hash when a reorganization has removed it, which the
 * indexer does not repair, and when it is older than the node's transaction index.
 * The candidate's block tells the two apart.
 */
async function confirmCandidates(
	rpc: JsonRpc,
	candidates: readonly Candidate[]
): Promise<EthereumTransaction[]> {
	const found = await findTransactions(
		rpc,
		candidates.map(({ id }) => id)
	)
	const foundIds = new Set(found.map(({ id }) => id))
	const missing = candidates.filter(({ id }) => !foundIds.has(id))
	const missingIds = new Set(missing.map(({ id }) => id))
	const recovered = await readConcurrently(
		[...new Set(missing.map(({ height }) => height))],
		async height =>
			convertBlockTransactions(
				rpc,
				await readBlockBody(rpc, height),
				({ hash }) => missingIds.has(hash)
			)
	)
	return [...found, ...recovered.flat()]
}

function isInvolved(
	transaction: EthereumTransaction,
	{ address, contract }: HistoryScope
): boolean {
	const transfers = contract
		? transaction.tokenTransfers.filter(
				transfer => transfer.contract === contract
			)
		: [transaction]
	return transfers.some(({ from, to }) => from === address || to === address)
}

/** Ethereum nodes do not list an address's pool transactions, so the pages hold mined ones only. */
export async function readHistory(
	sources: HistorySources,
	{ coin, address, cursor }: { coin: Coin; address: string; cursor?: string }
): Promise<QueryResult<'history'>> {
	const cursorHeight =
		cursor === undefined
			? null
			: Number(parseCursor(cursor, CURSOR_PATTERN)[0])
	const height = await readHeight(sources.rpc)
	const scope = {
		address,
		contract: COINS[coin].contract,
		toHeight: cursorHeight ?? height
	}
	assertHeightReached(height, scope.toHeight)

	const { candidates, lowestHeight } = selectPage(
		await collectRanges(sources, scope, height),
		scope.toHeight
	)
	const transactions = (await confirmCandidates(sources.rpc, candidates))
		.filter(
			transaction =>
				transaction.height !== null && isInvolved(transaction, scope)
		)
		.sort((first, second) => (second.height ?? 0) - (first.height ?? 0))
	return {
		transactions,
		nextCursor: lowestHeight > 0 ? String(lowestHeight - 1) : null,
		height
	}
}
