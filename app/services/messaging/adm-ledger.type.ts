import type { TransferClaimPayload } from '@sealpost/core'

import type { BotKind } from '@/types/chat.type'
import type {
	AdmTransferContent,
	MessageDirection,
	MessageFailureCode,
	MessageStatus
} from '@/types/message.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

/** Decimal strings of base units. */
export interface AdmBalance {
	confirmed: string
	/** `confirmed` minus the amounts and fees of queued and pending transactions. */
	projected: string
	/** `projected` minus the fees of held claims, which a rejected transfer reserves indefinitely. */
	available: string
	/** Device time of the last read from the chain. */
	syncedAtMs: number
}

interface LedgerEntry {
	/** Stable from queued to confirmed. */
	messageId: string
	status: MessageStatus
	failureCode: MessageFailureCode | null
	/** `null` until signed. */
	transactionId: string | null
	height: number | null
	/** Unix time by the network's clock; the block's time once confirmed. */
	timeMs: number
}

/** A message that carries ADM or claims a transfer of another coin. */
export interface PaymentMessage extends LedgerEntry {
	partnerAddress: string
	direction: MessageDirection
	content: AdmTransferContent | TransferClaimPayload
	/** The ADM fee in base units, paid by the sender. */
	fee: string
	/**
	 * The message that the chat shows for this payment. Claims of one sender,
	 * chat and coin that repeat or replace a hash share the earliest of them.
	 * When an earlier one arrives, each is reported again.
	 */
	cardMessageId: string
	/** `sendAdmTransferAgain` accepts this message. */
	canSendAgain: boolean
}

export interface OwnRecord extends LedgerEntry {
	key: string
	value: string
}

/** Runs inside the transaction that stores the changes; a rejection rolls it back. */
export type LedgerObserver = (
	transaction: DatabaseTransaction,
	changes: { payments: PaymentMessage[]; records: OwnRecord[] }
) => Promise<void>

export interface VerifiedRecord {
	transactionId: string
	value: string
	height: number
	/** The later of the signed time and the block's time, in Unix milliseconds. */
	timeMs: number
}

export interface AdmTransferOrder {
	recipientAddress: string
	amount: bigint
	/** `null` makes a direct transfer (type 0), which needs no public key. */
	comment: string | null
}

export interface ClaimOrder {
	partnerAddress: string
	claim: Omit<TransferClaimPayload, 'kind'>
}

/**
 * The ADM chain as the wallet uses it. Each `enqueue` function writes in the
 * caller's transaction, reports the new message to the observers before it
 * resolves to the message's id, and throws `MessagingError`
 * (`insufficient_balance`, `no_public_key`) or, for a comment, `InputError`
 * (`message_too_long`, `contains_passphrase`).
 */
export interface AdmLedger {
	/** `null` until the balance has been read once. */
	getAdmBalance(): AdmBalance | null
	/** Rejects with `RelayError`. */
	refreshAdmBalance(): Promise<AdmBalance>
	/** Call it before `start`. */
	addLedgerObserver(observer: LedgerObserver): void
	/** With a comment, `findPublicKey` must have found the recipient's key. */
	enqueueAdmTransfer(
		transaction: DatabaseTransaction,
		order: AdmTransferOrder
	): Promise<string>
	/** Reserves the fee and holds the claim until `releaseClaim`. `findPublicKey` must have found the key. */
	enqueueClaim(
		transaction: DatabaseTransaction,
		order: ClaimOrder
	): Promise<string>
	/** The claim then retries until it confirms. Does nothing unless it is held. */
	releaseClaim(
		transaction: DatabaseTransaction,
		messageId: string
	): Promise<void>
	/** Removes the claim of a transfer that can no longer confirm. Does nothing unless it is held. */
	discardHeldClaim(
		transaction: DatabaseTransaction,
		messageId: string
	): Promise<void>
	/** The fee is `ADM_MINIMUM_FEE`. */
	enqueueRecord(
		transaction: DatabaseTransaction,
		record: { key: string; value: string }
	): Promise<string>
	/** The exact ADM fee of a claim, in base units. */
	calculateClaimFee(claim: ClaimOrder['claim']): bigint
	/**
	 * Looks up a failed ADM transfer and follows it if the network has it.
	 * Otherwise a direct transfer broadcasts the same bytes, and one with a message
	 * becomes a new payment. Resolves to the id of the message to watch. Rejects
	 * with `RelayError` or `MessagingError`.
	 */
	sendAdmTransferAgain(messageId: string): Promise<string>
	/** Confirmed records, newest first, with the serving node's height. Rejects with `RelayError`. */
	readRecords(query: {
		address: string
		key: string
	}): Promise<{ records: VerifiedRecord[]; height: number }>
	/** The pinned key, or else the network's, which it pins. Rejects with `RelayError`. */
	findPublicKey(address: string): Promise<string | null>
	/** Whether the chain has an account for `address`. Rejects with `RelayError`. */
	isKnownAddress(address: string): Promise<boolean>
	getBotKind(address: string): Promise<BotKind | null>
}
