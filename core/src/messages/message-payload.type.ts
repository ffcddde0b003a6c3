import type { Coin } from '../coins/coin.constant'

interface Repliable {
	/** Id of the quoted message when this one is a reply. */
	replyToId?: string
}

/** Also the comment of an ADM transfer, whose amount is in the transaction. */
export interface TextPayload extends Repliable {
	kind: 'text'
	text: string
}

export interface ReactionPayload {
	kind: 'reaction'
	targetId: string
	/** Empty when the sender removes the reaction. */
	emoji: string
}

/** The sender's unverified statement that a transfer exists on another network. */
export interface TransferClaimPayload extends Repliable {
	kind: 'transfer_claim'
	coin: Exclude<Coin, 'ADM'>
	/** Decimal string of base units. */
	amount: string
	/** Lower case; with `0x` on the ETH network only. */
	hash: string
	comment: string
	/** Hash of the transaction that this one replaces with a higher fee. */
	replacesHash?: string
}

/** A claim for a coin that the app cannot look up. */
export interface UnknownCoinClaimPayload extends Repliable {
	kind: 'unknown_coin_claim'
	ticker: string
	/** Decimal string of whole coins. */
	amountText: string
	hash: string
	comment: string
}

export interface AttachmentPayload extends Repliable {
	kind: 'attachment'
	/** `name` includes the extension and may be empty. */
	files: { name: string; byteCount: number }[]
	comment: string
}

export interface UnsupportedPayload extends Repliable {
	kind: 'unsupported'
	/** The sender's `text_fallback`. */
	fallbackText?: string
}

export type OutgoingMessagePayload =
	TextPayload | ReactionPayload | TransferClaimPayload

export type MessagePayload =
	| OutgoingMessagePayload
	| UnknownCoinClaimPayload
	| AttachmentPayload
	| UnsupportedPayload
	| { kind: 'signal' }

/** The decrypted content of a message transaction. */
export interface SerializedMessagePayload {
	chatType: number
	plaintext: string
}
