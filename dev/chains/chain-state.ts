import { NodeError } from '@sealpost/relay'

import type { ChainState, LocatedEntry } from './chain.type'
import { type EntryIndexer, countEntriesUpTo } from './ledger'

const HISTORY_PAGE_SIZE = 25

export function createRefusal(reason: string): NodeError {
	return new NodeError('refused', reason)
}

export function locateInPool<Item>(entry: Item): LocatedEntry<Item> {
	return { entry, height: null, timeMs: null }
}

export function getPoolEntries<Item>({ pool }: ChainState<Item>): Item[] {
	return [...pool.values()].map(({ entry }) => entry)
}

/** A node at `nodeHeight` sees the transactions of later blocks in its pool. */
export function locateEntry<Item>(
	{ ledger, pool }: ChainState<Item>,
	id: string,
	nodeHeight: number
): LocatedEntry<Item> | null {
	const confirmedEntry = ledger.findEntry(id)
	if (confirmedEntry && confirmedEntry.height <= nodeHeight)
		return confirmedEntry
	const entry = (confirmedEntry ?? pool.get(id))?.entry
	return entry ? locateInPool(entry) : null
}

/** The entries of `indexKey` that a node at `nodeHeight` sees in its pool, oldest first. */
export function listUnconfirmedEntries<Item>(
	state: ChainState<Item>,
	indexer: EntryIndexer<Item>,
	{ indexKey, nodeHeight }: { indexKey: string; nodeHeight: number }
): Item[] {
	const indexedEntries = state.ledger.getIndexedEntries(indexKey)
	return [
		...indexedEntries
			.slice(countEntriesUpTo(indexedEntries, nodeHeight))
			.map(({ entry }) => entry),
		...getPoolEntries(state).filter(entry =>
			indexer.getIndexKeys(entry).includes(indexKey)
		)
	]
}

/** Confirmed entries, newest first. The cursor is the count of older entries. */
export function readHistoryPage<Item>(
	{ ledger }: ChainState<Item>,
	{
		indexKey,
		nodeHeight,
		cursor
	}: { indexKey: string; nodeHeight: number; cursor?: string }
): { entries: LocatedEntry<Item>[]; nextCursor: string | null } {
	if (cursor !== undefined && !/^\d+$/.test(cursor))
		throw createRefusal('cursor is not a decimal count')
	const indexedEntries = ledger.getIndexedEntries(indexKey)
	const endIndex = Math.min(
		Number(cursor ?? Infinity),
		countEntriesUpTo(indexedEntries, nodeHeight)
	)
	const startIndex = Math.max(0, endIndex - HISTORY_PAGE_SIZE)
	return {
		entries: indexedEntries.slice(startIndex, endIndex).reverse(),
		nextCursor: startIndex > 0 ? String(startIndex) : null
	}
}
