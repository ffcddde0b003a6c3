import { checkTimestampWindow } from '@sealpost/core'

import type { MessageFailureCode } from '@/types/message.type'

import type { BroadcastOutcome } from '@/services/relay/relay-client.type'

import type { MessagingContext } from '../messaging-context.type'
import { selectAttemptsIn } from '../storage/attempt-table'
import { isDirectTransfer } from '../storage/stored-message'
import type { Attempt, StoredMessage } from '../storage/stored-message.type'

import { resolveFailure } from './resolve-failure'

/** Allows at least one repeat before a message's timestamp expires. */
const EXPIRING_REBROADCAST_INTERVAL_MS = 3000
const DIRECT_TRANSFER_REBROADCAST_INTERVAL_MS = 15_000

export interface AttemptBroadcaster {
	/** Broadcasts a just committed attempt in the background, and applies the outcome. */
	broadcastAttempt(attempt: Attempt, networkTimeMs: number): void
	/**
	 * Repeats the bytes of attempts that no pool has shown or that another relay
	 * received, which cannot duplicate a message. Resolves to the network time of
	 * the next repeat, or `Infinity`.
	 */
	repeatAttempts(
		pendingMessages: readonly StoredMessage[],
		networkTimeMs: number
	): Promise<number>
}

function getFailureCode(outcome: BroadcastOutcome): MessageFailureCode | null {
	if (outcome.status === 'not_sent') return 'not_sent'
	if (outcome.status !== 'rejected') return null
	return outcome.reason.includes('does not have enough ADM')
		? 'insufficient_balance'
		: 'rejected'
}

export function createAttemptBroadcaster({
	chain,
	database,
	relay,
	scope,
	writer
}: MessagingContext): AttemptBroadcaster {
	/** By transaction id. `isRepeated` voids the first outcome, since a repeat may have succeeded. */
	const broadcasts = new Map<
		string,
		{
			timeMs: number
			relayUrl: string | null
			isAccepted: boolean
			isRepeated: boolean
		}
	>()

	async function sendBytes({
		transaction,
		transactionId
	}: Attempt): Promise<BroadcastOutcome> {
		const outcome = await relay.broadcastTransaction({
			coin: 'ADM',
			id: transactionId,
			rawTx: JSON.stringify(transaction)
		})
		const broadcast = broadcasts.get(transactionId)
		if (broadcast && outcome.status === 'accepted')
			broadcast.isAccepted = true
		return outcome
	}

	function applyFailure(
		message: StoredMessage,
		attempt: Attempt,
		code: MessageFailureCode
	): StoredMessage {
		const isAwaitingOutcome =
			message.status === 'pending' &&
			message.outbox?.stage === 'broadcast' &&
			message.signed?.transactionId === attempt.transactionId
		if (!isAwaitingOutcome) return message
		// A payment keeps its bytes, and other bytes may have been repeated since.
		if (
			code === 'not_sent' &&
			(message.content.kind === 'adm_transfer' ||
				broadcasts.get(attempt.transactionId)?.isRepeated)
		)
			return message
		return resolveFailure(message, code, {
			height: chain.estimateHeight(),
			timeMs: chain.getLastTimeMs()
		})
	}

	/** Returns `Infinity` when the attempt of `message` is not to be repeated. */
	function getRepeatTimeMs(
		message: StoredMessage,
		attempt: Attempt,
		networkTimeMs: number
	): number {
		const isExpired =
			checkTimestampWindow(attempt.transaction, networkTimeMs) ===
				'expired' || networkTimeMs >= (message.deadlineMs ?? 0)
		if (isExpired) return Infinity
		const broadcast = broadcasts.get(attempt.transactionId)
		// A relay can invent both the acknowledgement and the pool report.
		if (!broadcast || broadcast.relayUrl !== relay.getRelayUrl())
			return networkTimeMs
		if (message.outbox?.stage === 'seen') return Infinity
		if (isDirectTransfer(message))
			return broadcast.timeMs + DIRECT_TRANSFER_REBROADCAST_INTERVAL_MS
		return broadcast.isAccepted
			? Infinity
			: broadcast.timeMs + EXPIRING_REBROADCAST_INTERVAL_MS
	}

	return {
		broadcastAttempt(attempt, networkTimeMs) {
			broadcasts.set(attempt.transactionId, {
				timeMs: networkTimeMs,
				relayUrl: relay.getRelayUrl(),
				isAccepted: false,
				isRepeated: false
			})
			scope.runInBackground('broadcast_attempt', async () => {
				const code = getFailureCode(await sendBytes(attempt))
				if (!code) return
				await database.runTransaction(transaction =>
					writer.updateMessage(
						transaction,
						attempt.messageId,
						message => applyFailure(message, attempt, code)
					)
				)
			})
		},
		async repeatAttempts(pendingMessages, networkTimeMs) {
			const messages = pendingMessages.filter(
				({ outbox }) =>
					outbox?.stage === 'broadcast' || outbox?.stage === 'seen'
			)
			const transactionIds = messages.flatMap(
				message => message.signed?.transactionId ?? []
			)
			for (const id of broadcasts.keys())
				if (!transactionIds.includes(id)) broadcasts.delete(id)
			const attempts = await database.runRead(sql =>
				selectAttemptsIn(sql, 'transaction_id', transactionIds)
			)
			let nextRepeatTimeMs = Infinity
			for (const attempt of attempts) {
				const message = messages.find(
					candidate => candidate.id === attempt.messageId
				)
				if (!message) continue
				if (
					getRepeatTimeMs(message, attempt, networkTimeMs) <=
					networkTimeMs
				) {
					broadcasts.set(attempt.transactionId, {
						timeMs: networkTimeMs,
						relayUrl: relay.getRelayUrl(),
						isAccepted: false,
						isRepeated: true
					})
					// A node checks the timestamp before duplicates, so refusing a repeat proves nothing.
					scope.runInBackground('repeat_attempt', () =>
						sendBytes(attempt)
					)
				}
				nextRepeatTimeMs = Math.min(
					nextRepeatTimeMs,
					getRepeatTimeMs(message, attempt, networkTimeMs)
				)
			}
			return nextRepeatTimeMs
		}
	}
}
