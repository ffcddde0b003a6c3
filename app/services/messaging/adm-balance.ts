import { Mutex } from 'async-mutex'

import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'
import { createSerialTask } from '@/services/session/serial-task'

import type { AdmBalance } from './adm-ledger.type'
import { REORGANIZATION_WINDOW_BLOCKS } from './chain-state'
import type { MessagingContext } from './messaging-context.type'
import {
	selectConfirmedMessages,
	selectPendingMessages
} from './storage/message-table'
import { saveState, selectState } from './storage/state-table'
import {
	getChangedMessage,
	getCost,
	isUnsigned
} from './storage/stored-message'
import type { StoredMessage } from './storage/stored-message.type'

export interface Funds {
	confirmed: bigint
	/** `confirmed` minus the signed transactions that it does not reflect yet. */
	unspent: bigint
	/** `unspent` minus the queued messages. */
	projected: bigint
	/** `projected` minus the held messages. */
	available: bigint
	height: number
	syncedAtMs: number
}

export interface AdmBalanceTracker {
	load(sql: SqlExecutor): Promise<void>
	getBalance(): AdmBalance | null
	/** Rejects with `RelayError`. */
	refreshBalance(): Promise<AdmBalance>
	/** Refreshes in the background until the balance reflects the block at `height`. */
	requireHeight(height: number): void
	addRefreshListener(listener: () => void): void
}

function sumCosts(messages: readonly StoredMessage[]): bigint {
	return messages.reduce(
		(total, message) =>
			message.direction === 'out' ? total + getCost(message) : total,
		0n
	)
}

/** `null` until the balance has been read once. */
export async function selectFunds(sql: SqlExecutor): Promise<Funds | null> {
	const balance = await selectState(sql, 'balance')
	if (!balance) return null
	const { height, syncedAtMs } = balance
	const pendingMessages = await selectPendingMessages(sql)
	const laterMessages = await selectConfirmedMessages(sql, {
		fromHeight: height + 1,
		// The bound keeps the history of a chain whose height fell from counting as spending.
		toHeight: height + REORGANIZATION_WINDOW_BLOCKS
	})
	const confirmed = BigInt(balance.confirmed)
	const available =
		confirmed - sumCosts(laterMessages) - sumCosts(pendingMessages)
	const unspent = available + sumCosts(pendingMessages.filter(isUnsigned))
	const heldMessages = pendingMessages.filter(
		({ outbox }) => outbox?.stage === 'held'
	)
	const projected = available + sumCosts(heldMessages)
	return { confirmed, unspent, projected, available, height, syncedAtMs }
}

function convertToBalance({
	available,
	confirmed,
	projected,
	syncedAtMs
}: Funds): AdmBalance {
	return {
		confirmed: confirmed.toString(),
		projected: (projected > 0n ? projected : 0n).toString(),
		available: (available > 0n ? available : 0n).toString(),
		syncedAtMs
	}
}

export function createAdmBalanceTracker(
	context: MessagingContext
): AdmBalanceTracker {
	const { clock, database, emitEvent, keys, relay, scope, writer } = context
	// An earlier reply must not overwrite a later one.
	const refreshMutex = new Mutex()
	const refreshListeners: (() => void)[] = []
	let funds: Funds | null = null
	let requiredHeight = 0

	function publishFunds(nextFunds: Funds | null): void {
		if (!nextFunds) return
		funds = nextFunds
		emitEvent({
			type: 'messaging/balanceChanged',
			payload: convertToBalance(funds)
		})
	}

	async function publishAfterCommit(
		transaction: DatabaseTransaction
	): Promise<Funds | null> {
		const nextFunds = await selectFunds(transaction)
		transaction.addCommitListener(() => publishFunds(nextFunds))
		return nextFunds
	}

	async function readBalance(): Promise<AdmBalance> {
		const { confirmed, height } = await relay.sendQuery('ADM', 'balance', {
			address: keys.address
		})
		const storedFunds = await database.runTransaction(async transaction => {
			await saveState(transaction, 'balance', {
				confirmed,
				height,
				syncedAtMs: clock.getWallTimeMs()
			})
			return publishAfterCommit(transaction)
		})
		if (!storedFunds)
			throw new Error('state "balance" is absent after its write')
		for (const listener of refreshListeners) listener()
		return convertToBalance(storedFunds)
	}

	async function refreshBalance(): Promise<AdmBalance> {
		try {
			return await refreshMutex.runExclusive(readBalance)
		} catch (error) {
			emitEvent({ type: 'messaging/balanceSyncFailed' })
			throw error
		}
	}

	const refreshTask = createSerialTask(
		scope,
		'refresh_adm_balance',
		async () => {
			if (relay.isNetworkReachable('ADM')) await refreshBalance()
		}
	)

	function requireHeight(height: number): void {
		requiredHeight = Math.max(requiredHeight, height)
		if (funds && funds.height < requiredHeight) refreshTask.requestRun()
	}

	writer.addObserver(async (transaction, changes) => {
		if (
			changes.some(
				change => getChangedMessage(change).direction === 'out'
			)
		)
			await publishAfterCommit(transaction)
		const isReorganized = changes.some(
			({ previous, next }) =>
				previous?.status === 'confirmed' &&
				previous.height !== next?.height
		)
		if (isReorganized) transaction.addCommitListener(refreshTask.requestRun)
	})
	relay.addListener('resync', ({ network }) => {
		if (network !== 'ADM') return
		requiredHeight = 0
		refreshTask.requestRun()
	})
	relay.addListener('block', ({ network }) => {
		if (network === 'ADM') requireHeight(requiredHeight)
	})

	return {
		load: async sql => publishFunds(await selectFunds(sql)),
		getBalance: () => funds && convertToBalance(funds),
		refreshBalance,
		requireHeight,
		addRefreshListener(listener) {
			refreshListeners.push(listener)
		}
	}
}
