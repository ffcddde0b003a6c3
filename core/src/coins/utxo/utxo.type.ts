import type { UtxoNetwork } from '../coin.constant'

export interface Outpoint {
	transactionId: string
	outputIndex: number
}

export interface UnspentOutput extends Outpoint {
	amount: bigint
	/** `null` while the transaction is in the pool. */
	height: number | null
	/** A node does not report it; `verifyUnspentOutput` sets it. */
	isCoinbase?: boolean
}

/** An unsigned transaction. The inputs add up to `amount + change + fee`. */
export interface UtxoPlan {
	network: UtxoNetwork
	/** Owns every input and receives the change. */
	ownAddress: string
	inputs: UnspentOutput[]
	recipient: string
	amount: bigint
	/** Zero when the transaction has no change output. */
	change: bigint
	/** Includes change that is below the dust limit. */
	fee: bigint
}
