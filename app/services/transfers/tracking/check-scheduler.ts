import { Mutex } from 'async-mutex'

import type { CoinNetwork } from '@/types/wallet.type'

import { createSerialTask } from '@/services/session/serial-task'
import type { SessionContext } from '@/services/session/session-context.type'

import { listTrackedIds } from '../storage/transfer-queries'

const FIRST_POLL_DELAY_MS = 2000
/** Exceeds the block interval of Ethereum, so the timer only covers a lost `block` frame. */
const BLOCK_POLL_DELAY_MS = 20_000
const MAX_POLL_DELAY_MS = 5 * 60_000
/** Exceeds Ethereum's time to finality, and only covers the lost frames of a reorganization. */
const FINALITY_POLL_DELAY_MS = 15 * 60_000
/** Paces the old claims of a restore, which would otherwise flood the relay. */
const BACKLOG_INTERVAL_MS = 1000
/** The backlog waits while this many transfers are being polled. */
const BACKLOG_PAUSE_COUNT = 20

/** A confirmed transfer changes only when a block replaces its own or makes it final. */
interface FinalityWait {
	minedHeight: number
	finalHeight: number
}

/** When a transfer needs its next check. */
export type NextCheck = 'never' | 'after_delay' | 'after_block' | FinalityWait

interface Entry {
	dueAtMs: number
	delayMs: number
	nextCheck: NextCheck
}

function isDueAtHeight({ nextCheck }: Entry, height: number): boolean {
	return typeof nextCheck === 'object'
		? height <= nextCheck.minedHeight || height >= nextCheck.finalHeight
		: nextCheck === 'after_block'
}

/** Checks the transfers of one network, one at a time. */
export interface CheckScheduler {
	requestCheck(id: string): void
	/** Resolves after the check, and rejects when it fails. */
	runCheck(id: string): Promise<void>
	resumeBacklog(): void
	handleBlock(height: number): void
	/** Checks every transfer whose outcome is not final. */
	handleResync(): void
}

export function createCheckScheduler(
	context: SessionContext,
	network: CoinNetwork,
	checkTransfer: (id: string) => Promise<NextCheck>
): CheckScheduler {
	const { clock, database, logger, relay, scope } = context
	const entries = new Map<string, Entry>()
	const mutex = new Mutex()
	const task = createSerialTask(scope, 'check_transfers', runDueChecks)
	let resyncCount = 0
	let loadedResyncCount = 0
	/** `null` while the backlog is empty. */
	let backlogDueAtMs: number | null = null
	let cancelTimer: (() => void) | undefined

	function markAsDue(id: string): void {
		entries.set(id, {
			dueAtMs: 0,
			delayMs: FIRST_POLL_DELAY_MS,
			nextCheck: 'after_delay'
		})
	}

	async function checkAndReschedule(id: string): Promise<void> {
		const entry = entries.get(id)
		let nextCheck: NextCheck = 'after_delay'
		try {
			nextCheck = await checkTransfer(id)
		} finally {
			// A request that arrived during the check stays due.
			if (entries.get(id) === entry)
				reschedule(id, entry?.delayMs ?? FIRST_POLL_DELAY_MS, nextCheck)
		}
	}

	function reschedule(
		id: string,
		delayMs: number,
		nextCheck: NextCheck
	): void {
		if (nextCheck === 'never') return void entries.delete(id)
		const pollDelayMs =
			typeof nextCheck === 'object' ? FINALITY_POLL_DELAY_MS : delayMs
		entries.set(id, {
			dueAtMs: clock.getMonotonicTimeMs() + pollDelayMs,
			delayMs: Math.min(delayMs * 2, MAX_POLL_DELAY_MS),
			nextCheck
		})
	}

	async function loadUnsettledTransfers(): Promise<void> {
		const countAtStart = resyncCount
		const ids = await database.runRead(async sql => [
			...(await listTrackedIds(sql, { network, tracking: 'active' })),
			...(await listTrackedIds(sql, { network, tracking: 'recent' }))
		])
		ids.forEach(markAsDue)
		loadedResyncCount = countAtStart
		backlogDueAtMs ??= 0
	}

	async function loadBacklogTransfer(): Promise<void> {
		// Inside the read, no commit can store a claim before `backlogDueAtMs` is set.
		await database.runRead(async sql => {
			const ids = await listTrackedIds(sql, {
				network,
				tracking: 'backlog',
				limit: entries.size + 1
			})
			const id = ids.find(candidate => !entries.has(candidate))
			backlogDueAtMs =
				id === undefined
					? null
					: clock.getMonotonicTimeMs() + BACKLOG_INTERVAL_MS
			if (id !== undefined) markAsDue(id)
		})
	}

	function getBacklogDueAtMs(): number {
		return entries.size < BACKLOG_PAUSE_COUNT
			? (backlogDueAtMs ?? Infinity)
			: Infinity
	}

	function scheduleNextRun(): void {
		cancelTimer?.()
		const dueAtMs = [...entries.values()].reduce(
			(earliest, entry) => Math.min(earliest, entry.dueAtMs),
			getBacklogDueAtMs()
		)
		if (dueAtMs !== Infinity)
			cancelTimer = scope.scheduleTimeout(
				task.requestRun,
				Math.max(0, dueAtMs - clock.getMonotonicTimeMs())
			)
	}

	async function runDueChecks(): Promise<void> {
		if (!relay.isNetworkReachable(network)) return
		if (loadedResyncCount < resyncCount) await loadUnsettledTransfers()
		if (getBacklogDueAtMs() <= clock.getMonotonicTimeMs())
			await loadBacklogTransfer()
		for (const [id, { dueAtMs }] of [...entries]) {
			if (scope.isClosed() || !relay.isNetworkReachable(network)) return
			if (dueAtMs > clock.getMonotonicTimeMs()) continue
			await mutex
				.runExclusive(() => checkAndReschedule(id))
				.catch(() =>
					logger.logWarning('transfer_check_failed', { network })
				)
		}
		scheduleNextRun()
	}

	return {
		requestCheck(id) {
			markAsDue(id)
			task.requestRun()
		},
		runCheck: id =>
			mutex
				.runExclusive(() => checkAndReschedule(id))
				.finally(scheduleNextRun),
		resumeBacklog() {
			backlogDueAtMs ??= 0
			task.requestRun()
		},
		handleBlock(height) {
			for (const [id, entry] of entries) {
				if (!isDueAtHeight(entry, height)) continue
				entries.set(id, {
					...entry,
					dueAtMs: 0,
					delayMs: BLOCK_POLL_DELAY_MS
				})
				task.requestRun()
			}
		},
		handleResync() {
			resyncCount++
			task.requestRun()
		}
	}
}
