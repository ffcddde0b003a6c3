import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'

/** A parsed transaction. Entries are plain JSON values, so that a chain can be saved. */
export interface Entry {
	id: string
}

export interface ConfirmedEntry<Item> {
	entry: Item
	height: number
	timeMs: number
}

export type BalanceChange = [balanceKey: string, change: bigint]

export interface EntryIndexer<Item> {
	getIndexKeys(entry: Item): string[]
	getBalanceChanges(entry: Item): BalanceChange[]
}

export interface LedgerSnapshot<Item> {
	height: number
	forkHeights: number[]
	credits: [balanceKey: string, amount: string][]
	entries: ConfirmedEntry<Item>[]
}

/** The confirmed state of one chain. An empty block takes no memory. */
export interface Ledger<Item> {
	getHeight(): number
	getBlockHash(height: number): string
	getBlockEntries(height: number): readonly ConfirmedEntry<Item>[]
	findEntry(id: string): ConfirmedEntry<Item> | undefined
	/** Oldest first. */
	getIndexedEntries(indexKey: string): readonly ConfirmedEntry<Item>[]
	/** The balance after the block at `height`; by default after the tip. */
	getBalance(balanceKey: string, height?: number): bigint
	/** Adds `amount` without a transaction, as a genesis block does. */
	creditBalance(balanceKey: string, amount: bigint): void
	addEmptyBlocks(blockCount: number): void
	/** Adds `entry` to the tip block. */
	appendEntry(entry: Item, timeMs: number): void
	/** Returns the removed entries, oldest first. Later blocks at these heights get new hashes. */
	removeBlocks(blockCount: number): Item[]
	createSnapshot(): LedgerSnapshot<Item>
	/** Requires an empty ledger. */
	restoreSnapshot(snapshot: LedgerSnapshot<Item>): void
}

/** The number of leading `entries` at or below `height`; `entries` is sorted by height. */
export function countEntriesUpTo(
	entries: readonly { height: number }[],
	height: number
): number {
	let lowIndex = 0
	let highIndex = entries.length
	while (lowIndex < highIndex) {
		const middleIndex = (lowIndex + highIndex) >>> 1
		if (entries[middleIndex]!.height <= height) lowIndex = middleIndex + 1
		else highIndex = middleIndex
	}
	return lowIndex
}

export function sumBalanceChanges(
	changes: readonly BalanceChange[],
	balanceKey: string
): bigint {
	return changes.reduce(
		(total, [key, change]) => (key === balanceKey ? total + change : total),
		0n
	)
}

export function createLedger<Item extends Entry>(
	chainName: string,
	indexer: EntryIndexer<Item>
): Ledger<Item> {
	const entries: ConfirmedEntry<Item>[] = []
	const entriesById = new Map<string, ConfirmedEntry<Item>>()
	const entriesByKey = new Map<string, ConfirmedEntry<Item>[]>()
	const balances = new Map<string, bigint>()
	const credits: LedgerSnapshot<Item>['credits'] = []
	const forkHeights: number[] = []
	let tipHeight = 0

	function changeBalance(balanceKey: string, change: bigint): void {
		balances.set(balanceKey, (balances.get(balanceKey) ?? 0n) + change)
	}

	function creditBalance(balanceKey: string, amount: bigint): void {
		credits.push([balanceKey, String(amount)])
		changeBalance(balanceKey, amount)
	}

	function addEntry(confirmedEntry: ConfirmedEntry<Item>): void {
		const { entry } = confirmedEntry
		entries.push(confirmedEntry)
		entriesById.set(entry.id, confirmedEntry)
		for (const indexKey of new Set(indexer.getIndexKeys(entry))) {
			const indexedEntries = entriesByKey.get(indexKey)
			if (indexedEntries) indexedEntries.push(confirmedEntry)
			else entriesByKey.set(indexKey, [confirmedEntry])
		}
		for (const [balanceKey, change] of indexer.getBalanceChanges(entry))
			changeBalance(balanceKey, change)
	}

	function unindexEntry(entry: Item): void {
		entriesById.delete(entry.id)
		for (const indexKey of new Set(indexer.getIndexKeys(entry)))
			entriesByKey.get(indexKey)?.pop()
		for (const [balanceKey, change] of indexer.getBalanceChanges(entry))
			changeBalance(balanceKey, -change)
	}

	return {
		getHeight: () => tipHeight,
		getBlockHash(height) {
			const forkIndex = forkHeights.findLastIndex(
				forkHeight => forkHeight <= height
			)
			return bytesToHex(
				sha256(utf8ToBytes(`${chainName}/${height}/${forkIndex}`))
			)
		},
		getBlockEntries: height =>
			entries.slice(
				countEntriesUpTo(entries, height - 1),
				countEntriesUpTo(entries, height)
			),
		findEntry: id => entriesById.get(id),
		getIndexedEntries: indexKey => entriesByKey.get(indexKey) ?? [],
		getBalance(balanceKey, height = tipHeight) {
			const laterChanges = entries
				.slice(countEntriesUpTo(entries, height))
				.flatMap(({ entry }) => indexer.getBalanceChanges(entry))
			return (
				(balances.get(balanceKey) ?? 0n) -
				sumBalanceChanges(laterChanges, balanceKey)
			)
		},
		creditBalance,
		addEmptyBlocks(blockCount) {
			tipHeight += blockCount
		},
		appendEntry: (entry, timeMs) =>
			addEntry({ entry, height: tipHeight, timeMs }),
		removeBlocks(blockCount) {
			tipHeight -= blockCount
			forkHeights.push(tipHeight + 1)
			const removedEntries = entries
				.splice(countEntriesUpTo(entries, tipHeight))
				.map(({ entry }) => entry)
			removedEntries.forEach(unindexEntry)
			return removedEntries
		},
		createSnapshot: () => ({
			height: tipHeight,
			forkHeights,
			credits,
			entries
		}),
		restoreSnapshot(snapshot) {
			tipHeight = snapshot.height
			forkHeights.push(...snapshot.forkHeights)
			for (const [balanceKey, amount] of snapshot.credits)
				creditBalance(balanceKey, BigInt(amount))
			snapshot.entries.forEach(addEntry)
		}
	}
}
