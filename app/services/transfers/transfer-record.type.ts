import type {
	EthereumCall,
	GasFeePlan,
	ReplacementKind,
	UtxoPlan
} from '@sealpost/core'

import type { ClaimMismatch, Transfer } from '@/types/transfer.type'
import type { CoinNetwork, ExternalCoin } from '@/types/wallet.type'

/** The reviewed values of an unsigned transaction. */
export type SigningPlan =
	| ({ family: 'utxo' } & UtxoPlan)
	| {
			family: 'ethereum'
			ownAddress: string
			call: EthereumCall
			gas: GasFeePlan
			nonce: number
	  }

interface Attempt {
	hash: string
	/** Outpoints, or sender and nonce. Of two transactions that share one, at most one confirms. */
	spendKeys: string[]
}

export interface SignedAttempt extends Attempt {
	replacement: ReplacementKind | null
	plan: SigningPlan
	rawTx: string
	/** A node refused the last broadcast, and none has reported the transaction since. */
	isRejected: boolean
	/** The claim that waits for this transaction's broadcast. */
	heldClaimId: string | null
}

/** What the signed bytes of a claimed transaction prove. */
export type ClaimVerdict =
	/** `publishedAtMs` is the time of the partner's earliest record of its address. */
	| {
			kind: 'payment'
			fromAddress: string
			toAddress: string
			amount: string
			publishedAtMs: number
	  }
	| { kind: 'cancellation' }
	| { kind: 'mismatch'; mismatch: ClaimMismatch; actualAmount?: string }

export interface ClaimedAttempt extends Attempt {
	isReplacement: boolean
	claimedAtMs: number
	/** `null` until a node has reported the transaction. */
	verdict: ClaimVerdict | null
}

/**
 * `active`: unsettled. `recent`: settled, but still checked for a
 * reorganization. `backlog`: an old claim, verified slowly in the background.
 */
export type Tracking = 'active' | 'recent' | 'backlog'

type RecordFields = Omit<Transfer, 'isReplaceable' | 'canSendAgain'>

interface CoinRecordFields extends RecordFields {
	coin: ExternalCoin
	network: CoinNetwork
	hash: string
	blockHash: string | null
	/** `null` once the outcome is final. */
	tracking: Tracking | null
	/** Another transaction that was reported with one of the attempts' spend keys. */
	conflictHash: string | null
}

/** Mirrors a message of the ADM ledger, which tracks it. */
export interface AdmRecord extends RecordFields {
	origin: 'adm'
	network: 'ADM'
	canSendAgain: boolean
}

/** Signed on this device. The first attempt is the original; the others replace it, or are malleated copies of one. */
export interface SignedRecord extends CoinRecordFields {
	origin: 'signed'
	walletAddress: string
	toAddress: string
	attempts: SignedAttempt[]
	isExchangerDeposit: boolean
}

/** Announced in a chat by the partner, or by this account on another device. */
export interface ClaimRecord extends CoinRecordFields {
	origin: 'claim'
	partnerAddress: string
	attempts: ClaimedAttempt[]
	/** The time of the card's message. */
	claimedAtMs: number
	/** `null` while a node reports one of the attempts. */
	unseenSinceMs: number | null
}

/** Found in an address's history. */
export interface HistoryRecord extends CoinRecordFields {
	origin: 'history'
	walletAddress: string
	attempts: [Attempt]
	unseenSinceMs: number | null
}

export type CoinRecord = SignedRecord | ClaimRecord | HistoryRecord

export type TransferRecord = AdmRecord | CoinRecord
