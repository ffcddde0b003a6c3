import type { AdmTransaction, ReactionPayload } from '@sealpost/core'

import type {
	MessageContent,
	MessageDirection,
	MessageFailureCode,
	MessageStatus
} from '@/types/message.type'

export type StoredContent =
	| MessageContent
	| ReactionPayload
	| { kind: 'record'; key: string; value: string }
	/** A signal or an undecryptable message. Its row prevents a second verification. */
	| { kind: 'hidden' }

export interface OutboxState {
	/**
	 * `held` waits for its owner and `queued` for the sender. `broadcast` has a
	 * committed attempt that a node may have; `seen` was reported in a pool.
	 */
	stage: 'held' | 'queued' | 'broadcast' | 'seen'
	/** Orders the pending entries. */
	sequenceNumber: number
	automaticRetryCount: number
	/** Network time before which a queued entry is not signed. */
	notBeforeMs: number
}

/** Hexadecimal fields of a verified message. */
export interface EncryptedContent {
	ciphertext: string
	nonce: string
	chatType: number
}

export interface StoredMessage {
	/** A cuid2 for an outbox entry; otherwise the transaction's deduplication id. */
	id: string
	/** `NO_PARTNER` for a record. */
	partnerAddress: string
	direction: MessageDirection
	content: StoredContent
	/** Present while the partner's public key is unknown. */
	encryptedContent?: EncryptedContent
	/** For a claim, the claim whose card the chat shows. */
	cardMessageId?: string
	fee: string
	status: MessageStatus
	/** `height` is that of the chain at the failure, where the message stays in its chat. */
	failure: { code: MessageFailureCode; height: number } | null
	/** The latest attempt, or the one that confirmed. */
	signed: {
		transactionId: string
		timestamp: number
		signature: string
		nonce: string | null
	} | null
	height: number | null
	timeMs: number
	/** Network time at which a signed, pending transaction is looked up. */
	deadlineMs: number | null
	/** `null` unless this device sends the message. */
	outbox: OutboxState | null
	isUnread: boolean
}

export type OutboxMessage = StoredMessage & { outbox: OutboxState }

/** `previous` is `null` for an added message, and `next` for a removed one. */
export type MessageChange =
	| { previous: StoredMessage | null; next: StoredMessage }
	| { previous: StoredMessage; next: null }

export interface Attempt {
	transactionId: string
	messageId: string
	transaction: AdmTransaction
}
