import { isTimeReached } from '../chain-state'
import { isOutboxMessage } from '../storage/stored-message'
import type {
	OutboxMessage,
	StoredMessage
} from '../storage/stored-message.type'

/** A node's queue is last in, first out, so a message waits this long for its predecessor to leave it. */
const PREDECESSOR_TIMEOUT_MS = 15_000

export interface SendingPlan {
	/** At most one message of each chat. */
	dueMessages: OutboxMessage[]
	/** Network time at which a waiting message becomes due; `Infinity` without one. */
	nextDueTimeMs: number
}

/** `pendingMessages` is in chat order, with the signed messages first. */
export function planSending(
	pendingMessages: readonly StoredMessage[],
	networkTimeMs: number
): SendingPlan {
	const plan: SendingPlan = { dueMessages: [], nextDueTimeMs: Infinity }
	const blockedUntilMsByChat = new Map<string, number>()
	const plannedChats = new Set<string>()
	for (const message of pendingMessages.filter(isOutboxMessage)) {
		const { content, outbox, partnerAddress } = message
		if (outbox.stage === 'broadcast')
			blockedUntilMsByChat.set(
				partnerAddress,
				message.timeMs + PREDECESSOR_TIMEOUT_MS
			)
		if (outbox.stage !== 'queued' || plannedChats.has(partnerAddress))
			continue
		const dueTimeMs = Math.max(
			outbox.notBeforeMs,
			blockedUntilMsByChat.get(partnerAddress) ?? 0
		)
		if (isTimeReached(dueTimeMs, networkTimeMs))
			plan.dueMessages.push(message)
		else plan.nextDueTimeMs = Math.min(plan.nextDueTimeMs, dueTimeMs)
		// A claim can wait minutes for its retry, so later messages pass it.
		const isSkippable =
			content.kind === 'transfer_claim' &&
			!isTimeReached(outbox.notBeforeMs, networkTimeMs)
		if (!isSkippable) plannedChats.add(partnerAddress)
	}
	return plan
}
