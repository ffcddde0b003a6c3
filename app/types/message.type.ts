import type {
	AttachmentPayload,
	TextPayload,
	TransferClaimPayload,
	UnknownCoinClaimPayload,
	UnsupportedPayload
} from '@sealpost/core'

export type MessageDirection = 'in' | 'out'

export type MessageStatus = 'pending' | 'confirmed' | 'failed'

export type MessageFailureCode =
	/** A node refused the transaction. */
	| 'rejected'
	/** The balance no longer covered the amount and the fee. */
	| 'insufficient_balance'
	/** The relay repeatedly reached no node. */
	| 'not_sent'
	/** No block included the transaction within 5 minutes. */
	| 'timeout'

export interface AdmTransferContent {
	kind: 'adm_transfer'
	/** Decimal string of base units. */
	amount: string
	/** `null` for a direct transfer (type 0), which has no message. */
	comment: string | null
	replyToId?: string
}

export type MessageContent =
	| TextPayload
	| AdmTransferContent
	| TransferClaimPayload
	| UnknownCoinClaimPayload
	| AttachmentPayload
	| UnsupportedPayload

/** Enough of a message for a preview, a quote or a search result. */
export interface MessageSummary {
	/** Stable from queued to confirmed. */
	id: string
	partnerAddress: string
	direction: MessageDirection
	content: MessageContent
	/** The status on the ADM chain. A transfer card shows its transfer's status instead. */
	status: MessageStatus
	/** Unix time by the network's clock; the block's time once confirmed. */
	timeMs: number
	/** `null` until signed. */
	transactionId: string | null
}

export interface Reaction {
	/** The reaction's own id, with which a failed one is retried or deleted. */
	messageId: string
	direction: MessageDirection
	emoji: string
	status: MessageStatus
}

export interface Message extends MessageSummary {
	/** Orders the messages of a chat by string comparison, oldest first. */
	sortKey: string
	failureCode: MessageFailureCode | null
	/** Waits in the outbox and has not been signed. */
	isQueued: boolean
	/** `null` unless this is a reply; `message` is `null` while the chat lacks the quoted one. */
	quote: { message: MessageSummary | null } | null
	/** At most one for each direction. */
	reactions: Reaction[]
	/** The network has the message, so a reply or a reaction can refer to it. */
	canReply: boolean
	/** For an ADM transfer this means "Send again", which needs the PIN. */
	canRetry: boolean
	canDelete: boolean
	/** Decimal string of base units. */
	fee: string
	blockHeight: number | null
	/** Only messages with a valid signature are stored. */
	signature: string | null
	nonce: string | null
}

/** Consecutive messages of one chat, newest first. */
export interface MessagePage {
	messages: Message[]
	/** The `sortKey` below which more messages exist, or `null`. */
	olderCursor: string | null
	/** The `sortKey` above which more messages exist, or `null`. */
	newerCursor: string | null
}

export interface Draft {
	text: string
	replyTo: MessageSummary | null
}
