import type { Network } from '@sealpost/core'
import { NodeError } from '@sealpost/relay'

import { createRefusal } from './chain-state'
import type {
	BroadcastBehavior,
	Chain,
	ChainListener,
	ChainOptions,
	ChainRules,
	ChainState,
	PoolEntry
} from './chain.type'
import type { Entry } from './ledger'

const REJECTION_REASON = 'The stand-in node was told to reject this transaction'

/** The pool, mining and fault controls that every network shares. Mining starts paused. */
export function createChain<Item extends Entry>(definition: {
	network: Network
	options: ChainOptions
	state: ChainState<Item>
	rules: ChainRules<Item>
}): Chain<Item> {
	const { network, options, state, rules } = definition
	const { ledger, pool } = state
	const listeners = new Set<ChainListener<Item>>()
	const receivedBroadcasts: string[] = []
	let behaviorRule: { behavior: BroadcastBehavior; remainingCount: number } =
		{
			behavior: 'accept',
			remainingCount: Infinity
		}
	let miningTimer: ReturnType<typeof setInterval> | undefined

	function announceHeight(): void {
		for (const listener of [...listeners])
			listener.onHeight?.(ledger.getHeight())
	}

	function addToPool(parsedEntry: Item, isStalled: boolean): void {
		if (pool.has(parsedEntry.id) || ledger.findEntry(parsedEntry.id)) return
		const entry = rules.admitEntry(parsedEntry)
		pool.set(entry.id, {
			entry,
			isStalled,
			acceptedAtMs: options.getTimeMs()
		})
		for (const listener of [...listeners]) listener.onPoolEntry?.(entry)
	}

	function mineBlock(confirmationDelayMs: number): void {
		const timeMs = options.getTimeMs()
		const candidates = [...pool.values()].filter(
			({ isStalled, acceptedAtMs }) =>
				!isStalled && timeMs - acceptedAtMs >= confirmationDelayMs
		)
		if (options.isPoolLastInFirstOut) candidates.reverse()
		ledger.addEmptyBlocks(1)
		for (const { entry } of candidates.slice(
			0,
			options.maxBlockTransactionCount
		)) {
			const outcome = rules.executeEntry(entry)
			if (outcome === 'waiting') continue
			pool.delete(entry.id)
			if (outcome !== 'invalid') ledger.appendEntry(outcome, timeMs)
		}
		announceHeight()
	}

	function takeBehavior(): BroadcastBehavior {
		if (behaviorRule.remainingCount <= 0) return 'accept'
		behaviorRule.remainingCount -= 1
		return behaviorRule.behavior
	}

	function replacePool(poolEntries: PoolEntry<Item>[]): void {
		pool.clear()
		for (const poolEntry of poolEntries)
			pool.set(poolEntry.entry.id, poolEntry)
	}

	return {
		...state,
		network,
		options,
		rules,
		receivedBroadcasts,
		receiveBroadcast(rawTx, onParsed) {
			receivedBroadcasts.push(rawTx)
			const behavior = takeBehavior()
			const entry = rules.parseTransaction(rawTx)
			onParsed?.(entry)
			if (behavior !== 'reject' && behavior !== 'drop')
				addToPool(entry, behavior === 'stall')
			if (behavior === 'reject' || behavior === 'reject_yet_mine')
				throw createRefusal(REJECTION_REASON)
			if (behavior === 'lose_reply')
				throw new NodeError(
					'unavailable',
					'the reply to the broadcast was lost'
				)
		},
		submitTransaction(rawTx) {
			const entry = rules.parseTransaction(rawTx)
			addToPool(entry, false)
			return entry.id
		},
		confirmEntries(entries) {
			for (const [entryIndex, entry] of entries.entries()) {
				if (entryIndex % options.maxBlockTransactionCount === 0)
					ledger.addEmptyBlocks(1)
				ledger.appendEntry(entry, options.getTimeMs())
			}
			announceHeight()
		},
		subscribe(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		},
		setBroadcastBehavior(behavior, count = Infinity) {
			behaviorRule = { behavior, remainingCount: count }
		},
		releaseTransactions() {
			for (const poolEntry of pool.values()) poolEntry.isStalled = false
		},
		discardPool: () => pool.clear(),
		pauseMining() {
			clearInterval(miningTimer)
			miningTimer = undefined
		},
		resumeMining() {
			miningTimer ??= setInterval(
				() => mineBlock(options.confirmationDelayMs),
				options.blockIntervalMs
			)
		},
		mineBlocks(blockCount = 1) {
			for (let blockIndex = 0; blockIndex < blockCount; blockIndex++)
				mineBlock(0)
		},
		reorganizeBlocks(depth, { isDiscarding = false } = {}) {
			const removedEntries = ledger.removeBlocks(depth)
			const acceptedAtMs = options.getTimeMs()
			if (!isDiscarding)
				replacePool([
					...removedEntries.map(entry => ({
						entry,
						acceptedAtMs,
						isStalled: false
					})),
					...pool.values()
				])
			ledger.addEmptyBlocks(depth + 1)
			announceHeight()
		},
		createSnapshot: () => ({
			ledger: ledger.createSnapshot(),
			pool: [...pool.values()]
		}),
		restoreSnapshot(snapshot) {
			ledger.restoreSnapshot(snapshot.ledger)
			replacePool(snapshot.pool)
		}
	}
}
