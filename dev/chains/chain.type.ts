import type { ChainTransaction, Network } from '@sealpost/core'
import type { NodeAdapter } from '@sealpost/relay'

import type { ConfirmedEntry, Ledger, LedgerSnapshot } from './ledger'

export const BROADCAST_BEHAVIORS = [
	'accept',
	/** The node refuses the transaction. */
	'reject',
	/** The transaction enters the pool and stays there until `releaseTransactions`. */
	'stall',
	/** The node acknowledges the transaction and discards it. */
	'drop',
	/** The node reports a refusal, yet the transaction is mined. */
	'reject_yet_mine',
	/** The transaction is mined, but the node's reply is lost. */
	'lose_reply'
] as const
export type BroadcastBehavior = (typeof BROADCAST_BEHAVIORS)[number]

export interface ChainOptions {
	blockIntervalMs: number
	/** A transaction enters the first block after it has waited this long in the pool. */
	confirmationDelayMs: number
	maxBlockTransactionCount: number
	/** The real ADM node takes its newest queued transactions first. */
	isPoolLastInFirstOut: boolean
	getTimeMs(): number
}

export interface PoolEntry<Item> {
	entry: Item
	acceptedAtMs: number
	isStalled: boolean
}

export interface ChainState<Item> {
	ledger: Ledger<Item>
	/** By id, in order of arrival. */
	pool: Map<string, PoolEntry<Item>>
}

/** An entry with the block that holds it, or with `null` while a node sees it in the pool. */
export type LocatedEntry<Item> =
	ConfirmedEntry<Item> | { entry: Item; height: null; timeMs: null }

/** What differs between the nodes of one chain. `createNode` answers the `transaction` query with `reportEntry`. */
export interface NodeApi<Item> extends Pick<
	NodeAdapter,
	'queryHandlers' | 'registerPublicKey'
> {
	reportEntry(locatedEntry: LocatedEntry<Item>): ChainTransaction
	/** Called with every well-formed broadcast, whether or not the pool then admits it. */
	observeBroadcast?(entry: Item): void
}

/** The methods that refuse a transaction throw a `NodeError` of the kind `refused`. */
export interface ChainRules<Item> {
	parseTransaction(rawTx: string): Item
	/** Checks a new entry against the chain and the pool, and removes the entries that it replaces. */
	admitEntry(entry: Item): Item
	/** Returns the entry as the next block records it. An `invalid` entry leaves the pool. */
	executeEntry(entry: Item): Item | 'waiting' | 'invalid'
	createNodeApi(getNodeHeight: () => number): NodeApi<Item>
}

export interface ChainListener<Item> {
	onPoolEntry?(entry: Item): void
	onHeight?(height: number): void
}

export interface ChainSnapshot<Item> {
	ledger: LedgerSnapshot<Item>
	pool: PoolEntry<Item>[]
}

export interface ChainControls {
	/** Applies to the next `count` broadcasts through any node; by default to all of them. */
	setBroadcastBehavior(behavior: BroadcastBehavior, count?: number): void
	releaseTransactions(): void
	/** Empties the pool, as a node restart or an expiry does. */
	discardPool(): void
	pauseMining(): void
	resumeMining(): void
	/** Mines at once, without the confirmation delay. Stalled transactions stay in the pool. */
	mineBlocks(blockCount?: number): void
	/** Replaces the last `depth` blocks with `depth + 1` empty ones. Their transactions return to the pool unless `isDiscarding`. */
	reorganizeBlocks(depth: number, options?: { isDiscarding?: boolean }): void
}

export interface Chain<Item> extends ChainControls, ChainState<Item> {
	network: Network
	options: ChainOptions
	rules: ChainRules<Item>
	/** Every `rawTx` that a node has received, in order. */
	receivedBroadcasts: string[]
	/** A broadcast through a node, subject to the broadcast behavior. */
	receiveBroadcast(rawTx: string, onParsed?: (entry: Item) => void): void
	/** Adds a valid transaction to the pool whatever the broadcast behavior, and returns its id. */
	submitTransaction(rawTx: string): string
	/** Mines `entries` into new blocks without any check. */
	confirmEntries(entries: readonly Item[]): void
	subscribe(listener: ChainListener<Item>): () => void
	createSnapshot(): ChainSnapshot<Item>
	restoreSnapshot(snapshot: ChainSnapshot<Item>): void
}
