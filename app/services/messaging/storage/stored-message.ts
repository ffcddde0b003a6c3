import type { MessageContent } from '@/types/message.type'

import type {
	MessageChange,
	OutboxMessage,
	StoredContent,
	StoredMessage
} from './stored-message.type'

export const NO_PARTNER = ''

/** Digits of the largest transaction id, which also exceed any safe integer's. */
const SORT_FIELD_LENGTH = 20
/** Sorts after every digit. */
const LAST_SORT_FIELD = '~'
/** Makes every 32-bit timestamp non-negative. */
const TIMESTAMP_BIAS = 2 ** 31

function padSortField(value: number | string): string {
	return String(value).padStart(SORT_FIELD_LENGTH, '0')
}

/** Height, timestamp and transaction id; then the pending messages; then the unsigned ones. */
export function getSortKey(message: StoredMessage): string {
	const { id, failure, height, outbox, signed } = message
	if (failure) {
		return (
			padSortField(failure.height) +
			LAST_SORT_FIELD +
			padSortField(message.timeMs) +
			id
		)
	}
	const heightField = height === null ? LAST_SORT_FIELD : padSortField(height)
	if (!signed || isUnsigned(message)) {
		return (
			heightField +
			LAST_SORT_FIELD +
			padSortField(outbox?.sequenceNumber ?? 0) +
			id
		)
	}
	return (
		heightField +
		padSortField(signed.timestamp + TIMESTAMP_BIAS) +
		padSortField(signed.transactionId)
	)
}

/** Exceeds every result of `getSortKey`. */
export const MAX_SORT_KEY = LAST_SORT_FIELD.repeat(3)

export function isOutboxMessage(
	message: StoredMessage
): message is OutboxMessage {
	return message.outbox !== null
}

/** The message waits for its first or its next attempt. */
export function isUnsigned({ status, outbox }: StoredMessage): boolean {
	return (
		status === 'pending' &&
		(outbox?.stage === 'held' || outbox?.stage === 'queued')
	)
}

export function isMessageContent(
	content: StoredContent
): content is MessageContent {
	return (
		content.kind !== 'reaction' &&
		content.kind !== 'record' &&
		content.kind !== 'hidden'
	)
}

export function isDirectTransfer({ content }: StoredMessage): boolean {
	return content.kind === 'adm_transfer' && content.comment === null
}

/** The message has its own row in a chat. */
export function isVisible(message: StoredMessage): boolean {
	return (
		isMessageContent(message.content) &&
		(message.cardMessageId ?? message.id) === message.id
	)
}

export function isCommand({ content, direction }: StoredMessage): boolean {
	return (
		direction === 'out' &&
		content.kind === 'text' &&
		/^\/\S/.test(content.text)
	)
}

/** The id of the transaction that a reply or a reaction refers to. */
export function getTargetId({ content }: StoredMessage): string | null {
	if (content.kind === 'reaction') return content.targetId
	return isMessageContent(content) ? (content.replyToId ?? null) : null
}

/** What the sender pays, in base units. */
export function getCost({ content, fee }: StoredMessage): bigint {
	return (
		BigInt(fee) +
		(content.kind === 'adm_transfer' ? BigInt(content.amount) : 0n)
	)
}

export function canRetry({ content, outbox, status }: StoredMessage): boolean {
	return status === 'failed' && outbox !== null && content.kind !== 'record'
}

export function canDelete(message: StoredMessage): boolean {
	const { kind } = message.content
	return (
		(kind === 'text' || kind === 'reaction') &&
		(message.status === 'failed' || isUnsigned(message))
	)
}

/** A pool or a block has the transaction, so its id is final enough to refer to. */
export function canReply({ outbox, status }: StoredMessage): boolean {
	return (
		status === 'confirmed' ||
		(status === 'pending' && (outbox === null || outbox.stage === 'seen'))
	)
}

export function getChangedMessage(change: MessageChange): StoredMessage {
	return change.next === null ? change.previous : change.next
}
