import {
	ADM_TRANSACTION_TYPE,
	CHAT_TYPE,
	type ReportedAdmTransaction,
	createTransactionVerifier
} from '@sealpost/core'

import type { AppDependencies } from '@/types/dependencies.type'

import { createRelayClient } from '@/services/relay/relay-client.service'
import type { RelayClient } from '@/services/relay/relay-client.type'
import { SessionClosedError } from '@/services/session/session-closed.error'
import type { SessionScope } from '@/services/session/session-scope'

import type { AddressHasher, NotificationState } from './notification-store'

interface CheckRequest {
	dependencies: AppDependencies
	/** Closing it ends the check and the connection. */
	scope: SessionScope
	state: NotificationState
	hashAddress: AddressHasher
}

export interface CheckResult {
	hasNewTransaction: boolean
	cursorHeight: number
}

function connectRelay({
	dependencies,
	scope,
	state
}: CheckRequest): Promise<RelayClient> {
	return new Promise((resolve, reject) => {
		const preferences = {
			getValue: () => state.nodePreferences,
			subscribe: () => () => undefined
		}
		const relay = createRelayClient({
			dependencies,
			scope,
			preferences,
			emitEvent: () => undefined
		})
		relay.addListener('resync', ({ network }) => {
			if (network === 'ADM') resolve(relay)
		})
		scope.addCleanup(() => reject(new SessionClosedError()))
		if (!scope.isClosed()) relay.start()
	})
}

function createTransactionFilter({
	dependencies,
	state,
	hashAddress
}: CheckRequest): (transaction: ReportedAdmTransaction) => boolean {
	const verifyTransaction = createTransactionVerifier(dependencies.crypto)
	const hiddenAddressHashes = new Set(state.hiddenAddressHashes)
	const shownIds = new Set(state.shownTransactionIds)

	return transaction => {
		const { senderId, recipientId, type, asset, amount } = transaction
		if (recipientId !== state.address || senderId === state.address)
			return false
		if (hiddenAddressHashes.has(hashAddress(senderId))) return false
		const verdict = verifyTransaction(transaction)
		if (
			!verdict.isValid ||
			shownIds.has(verdict.id) ||
			shownIds.has(verdict.deduplicationId)
		)
			return false
		const isVisibleMessage =
			type === ADM_TRANSACTION_TYPE.message &&
			verdict.encryptedMessage !== null &&
			asset.chat?.type !== CHAT_TYPE.signal
		return isVisibleMessage || amount > 0
	}
}

/** Reads the blocks above the cursor, newest first, until a transaction deserves a notification. */
export async function checkTransactions(
	request: CheckRequest
): Promise<CheckResult> {
	const { address, cursorHeight } = request.state
	const relay = await connectRelay(request)
	if (cursorHeight === null) {
		const { height } = await relay.sendQuery('ADM', 'balance', { address })
		return { hasNewTransaction: false, cursorHeight: height }
	}

	const isNewTransaction = createTransactionFilter(request)
	const fromHeight = cursorHeight + 1
	let page = await relay.sendQuery('ADM', 'history_range', {
		address,
		fromHeight
	})
	const checkedHeight = Math.max(cursorHeight, page.toHeight)
	while (!page.transactions.some(isNewTransaction)) {
		if (page.fromHeight <= fromHeight)
			return { hasNewTransaction: false, cursorHeight: checkedHeight }
		page = await relay.sendQuery('ADM', 'history_range', {
			address,
			fromHeight,
			toHeight: page.fromHeight - 1
		})
	}
	return { hasNewTransaction: true, cursorHeight: checkedHeight }
}
