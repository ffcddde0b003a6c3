import type {
	Message,
	MessageDirection,
	MessageSummary,
	Reaction
} from '@/types/message.type'
import type { SqlExecutor } from '@/types/storage.type'

import { selectMessagesIn } from '../storage/message-table'
import {
	canDelete,
	canReply,
	canRetry,
	getSortKey,
	getTargetId,
	isMessageContent,
	isUnsigned
} from '../storage/stored-message'
import type { StoredMessage } from '../storage/stored-message.type'

const DIRECTIONS: readonly MessageDirection[] = ['in', 'out']

/** `null` for a message that no chat shows. A repeated claim resolves to its card. */
export function createMessageSummary(
	message: StoredMessage
): MessageSummary | null {
	const { content, direction, partnerAddress, status, timeMs } = message
	if (!isMessageContent(content)) return null
	return {
		id: message.cardMessageId ?? message.id,
		partnerAddress,
		direction,
		content,
		status,
		timeMs,
		transactionId: message.signed?.transactionId ?? null
	}
}

function findLatestReaction(
	candidates: readonly StoredMessage[],
	direction: MessageDirection
): Reaction[] {
	const newestFirst = candidates
		.filter(candidate => candidate.direction === direction)
		.sort((first, second) =>
			getSortKey(first) < getSortKey(second) ? 1 : -1
		)
	for (const { content, id, outbox, status } of newestFirst) {
		if (content.kind !== 'reaction') continue
		// A failed reaction stays visible only where the user can retry or delete it.
		if (status === 'failed' && (outbox === null || content.emoji === ''))
			continue
		return content.emoji === ''
			? []
			: [{ messageId: id, direction, emoji: content.emoji, status }]
	}
	return []
}

/** Adds quotes and reactions to the visible `messages` of one chat, with two statements. */
export async function createMessageViews(
	sql: SqlExecutor,
	messages: readonly StoredMessage[]
): Promise<Message[]> {
	// Transaction ids are public, so a third party could name one from another chat.
	const isInChat = (candidate: StoredMessage) =>
		candidate.partnerAddress === messages[0]?.partnerAddress
	const targetIds = messages.flatMap(message => getTargetId(message) ?? [])
	const transactionIds = messages.flatMap(
		message => message.signed?.transactionId ?? []
	)
	const quotedMessages = (
		await selectMessagesIn(sql, 'transaction_id', targetIds)
	).filter(isInChat)
	const referringMessages = (
		await selectMessagesIn(sql, 'target_id', transactionIds)
	).filter(isInChat)

	return messages.flatMap(message => {
		const summary = createMessageSummary(message)
		if (!summary) return []
		const { signed } = message
		const targetId = getTargetId(message)
		const quotedMessage = quotedMessages.find(
			candidate => candidate.signed?.transactionId === targetId
		)
		const candidates = referringMessages.filter(
			candidate => getTargetId(candidate) === signed?.transactionId
		)
		return {
			...summary,
			sortKey: getSortKey(message),
			failureCode: message.failure?.code ?? null,
			isQueued: isUnsigned(message),
			quote:
				targetId === null
					? null
					: {
							message: quotedMessage
								? createMessageSummary(quotedMessage)
								: null
						},
			reactions: DIRECTIONS.flatMap(direction =>
				findLatestReaction(candidates, direction)
			),
			canReply: canReply(message),
			canRetry: canRetry(message),
			canDelete: canDelete(message),
			fee: message.fee,
			blockHeight: message.height,
			signature: signed?.signature ?? null,
			nonce: signed?.nonce ?? null
		}
	})
}
