import type { Coin, InputErrorCode, ReplacementKind } from '@sealpost/core'

export type TransferStatus = 'pending' | 'confirmed' | 'failed'

/** What differs between a claim and the chain. `duplicate`: another claim settled the hash. */
export type ClaimMismatch =
	'amount' | 'recipient' | 'sender' | 'coin' | 'duplicate'

export type TransferFailure =
	/** A node refused it. The app keeps tracking it, so it can still confirm. */
	| { code: 'rejected' }
	/** ADM only: unconfirmed after 5 minutes. It can still confirm. */
	| { code: 'timeout' }
	| { code: 'reverted' }
	/** Another transaction with the same nonce or input confirmed. */
	| { code: 'conflict' }
	/** The sender's cancellation confirmed. */
	| { code: 'cancelled' }
	/** A claimed hash has been unseen for 3 hours; `recheckTransfer` looks again. */
	| { code: 'not_found' }
	/** `actualAmount` accompanies the `amount` mismatch. */
	| { code: 'mismatch'; mismatch: ClaimMismatch; actualAmount?: string }

/** One payment. Amounts are decimal strings of base units. */
export interface Transfer {
	id: string
	coin: Coin
	direction: 'in' | 'out'
	amount: string
	/** In the network's native coin: the maximum while pending, then the paid fee. */
	fee: string | null
	fromAddress: string | null
	toAddress: string | null
	/** `null` until an ADM transfer is signed. */
	hash: string | null
	comment: string
	status: TransferStatus
	/** Set exactly when `status` is `failed`. */
	failure: TransferFailure | null
	/** At most the coin's `confirmationThreshold`. */
	confirmationCount: number
	height: number | null
	/** The block's time once mined; before that, when the app learned of the payment. */
	timeMs: number
	/** The ADM address of the chat partner. */
	partnerAddress: string | null
	/** The first message shows the card; the others announce replacements of it. */
	messageIds: string[]
	/** The address whose history lists the payment; `null` for a claim that the chain has not matched. */
	walletAddress: string | null
	/** The claim's time and the block's time differ by more than the tolerance. */
	hasTimeWarning: boolean
	/** The newest replacement of the original transaction. */
	replacement: ReplacementKind | null
	/** Whether to offer Speed up and Cancel. */
	isReplaceable: boolean
	/** A pending Ethereum transfer that waits for the nonce of a rejected one: offer Unblock. */
	isBlocked?: true
	/** A failed ADM transfer: offer `sendTransferAgain`, with a warning that the first may still arrive. */
	canSendAgain: boolean
}

export type TransferRecipient =
	/** An address as typed, pasted or scanned. */
	| { kind: 'address'; text: string }
	/** A chat partner. `publicKey` comes from a QR code when the chain has none yet. */
	| { kind: 'partner'; address: string; publicKey?: string }

/** The send form's values. Blank fields produce no error. */
export interface TransferDraft {
	coin: Coin
	recipient: TransferRecipient
	amountText: string
	/** BCP 47 tag that decides the decimal separator of `amountText`. */
	locale: string
	comment: string
}

export interface TransferFieldError {
	/** `reserved_comment`: an exchanger keeps a transfer with the comment `deposit`. */
	code: InputErrorCode | 'reserved_comment'
	details: Readonly<Record<string, number | string>>
}

/** Why a transfer cannot be sent although its fields may be valid. */
export type TransferErrorCode =
	/** No relay or node answered. */
	| 'network_unavailable'
	| 'partner_key_missing'
	| 'partner_address_missing'
	/** Ask, then dispatch `publishAddresses`. */
	| 'own_address_unpublished'
	/** Quote again when `selectAddressRecordStatus` is `published`. */
	| 'own_address_confirming'
	/** The ADM balance does not cover the claim or the address records. */
	| 'insufficient_message_fee'
	/** The gas estimate failed, so the transaction would revert. */
	| 'estimate_failed'
	/** The relay reports a fee outside the app's bounds. */
	| 'fee_out_of_bounds'
	/** The relay's data failed verification. */
	| 'invalid_relay_data'
	/** The address has a pending Ethereum transaction that this device did not send. */
	| 'foreign_pending_transaction'
	/** A blocked Ethereum payment has to be unblocked or cancelled first. */
	| 'blocked_transfer'
	/** No pool has the cancellation of a blocked Ethereum payment yet. */
	| 'cancellation_pending'
	/** The amount needs more inputs than one transaction can hold. */
	| 'transaction_too_large'
	/** The reviewed values no longer hold; quote and review again. */
	| 'quote_expired'
	/** Replacements: the transfer is mined, is a deposit to an exchanger, or was signed elsewhere. */
	| 'not_replaceable'
	/** Replacements: a later transaction spends one of its outputs. */
	| 'has_descendants'
	/** Replacements: the balance does not cover the higher fee. */
	| 'insufficient_replacement_fee'

export type TransferWarning =
	| 'own_address'
	/** Starts and ends like an earlier recipient's address, but differs. */
	| 'similar_address'
	/** The ADM chain has never seen the address. */
	| 'unknown_address'
	| 'partner_address_changed'
	| 'high_fee'
	/** The ADM that remains does not pay for one message. */
	| 'no_message_balance'
	/** The official ADAMANT apps cannot show LSK. */
	| 'coin_unknown_to_official_apps'
	/** The same amount to the same recipient is pending or under an hour old. */
	| 'repeated_payment'
	/** An earlier transfer to this recipient shows as failed and may still arrive. */
	| 'earlier_transfer_may_arrive'
	/** The partner has no public key, so the comment stays on this device. */
	| 'comment_not_delivered'

/** Amounts are decimal strings of base units, and `null` while they cannot be computed. */
export interface TransferQuote {
	/** Pass it to `submitTransfer`. `null` while the draft is incomplete or invalid. */
	id: string | null
	coin: Coin
	toAddress: string | null
	amount: string | null
	/** The network's native coin: ETH for a token. */
	feeCoin: Coin
	/** On Ethereum, the maximum. An estimate while `amount` or `toAddress` is `null`. */
	fee: string | null
	/** In `coin`: `amount` plus `fee`, or `amount` alone for a token. */
	total: string | null
	/** The balance less pending spending. */
	availableAmount: string | null
	maxAmount: string | null
	/** ADM fee of the linked chat message; `null` when there is none. */
	claimFee: string | null
	/** `false`: the comment is a note on this device only. */
	isCommentSent: boolean
	fieldErrors: Partial<
		Record<'recipient' | 'amount' | 'comment', TransferFieldError>
	>
	blocker: TransferErrorCode | null
	warnings: TransferWarning[]
}

/** `unblock` replaces the rejected transaction that a blocked transfer waits for with an empty one. */
export type ReplacementAction = ReplacementKind | 'unblock'

export interface ReplacementQuote {
	/** Pass it to `submitTransfer`. */
	id: string
	kind: ReplacementAction
	feeCoin: Coin
	/** `null` for `unblock`, whose fee is additional. */
	previousFee: string | null
	fee: string
	claimFee: string | null
	isFeeHigh: boolean
}

export interface SubmittedTransfer {
	transferId: string
	/** A node refused the transaction. Sending again is safe: at most one of the two can confirm. */
	isRejected: boolean
}
