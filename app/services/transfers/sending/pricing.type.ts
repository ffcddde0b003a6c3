import type { Coin, InputErrorCode } from '@sealpost/core'

import type { SigningPlan } from '../transfer-record.type'

export interface PricingRequest {
	coin: Coin
	ownAddress: string
	/** `null` while the field is blank or invalid. */
	toAddress: string | null
	amount: bigint | null
}

/** Amounts are in base units; `fee` is in the network's native coin. */
export interface Pricing {
	availableAmount: bigint
	maxAmount: bigint | null
	fee: bigint | null
	shortfall: Extract<
		InputErrorCode,
		'insufficient_balance' | 'insufficient_fee_balance'
	> | null
	isGasPriceHigh: boolean
	/** `null` for ADM, which the ledger signs, and without a recipient and a covered amount. */
	plan: SigningPlan | null
}
