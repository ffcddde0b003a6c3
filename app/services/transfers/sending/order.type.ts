import type { ReplacementKind } from '@sealpost/core'

import type { CoinNetwork, ExternalCoin } from '@/types/wallet.type'

import type { SigningPlan } from '../transfer-record.type'

import type { Partner } from './resolve-recipient'

interface PaymentFields {
	toAddress: string
	amount: bigint
	comment: string
	/** `null` when no chat message accompanies the payment. */
	partner: Partner | null
}

export interface AdmOrder extends PaymentFields {
	kind: 'adm'
	network: 'ADM'
}

export interface CoinOrder extends PaymentFields {
	kind: 'coin'
	coin: ExternalCoin
	network: CoinNetwork
	plan: SigningPlan
	isExchangerDeposit: boolean
	/** Takes a rejected nonce, so that the transfers behind it execute. */
	isUnblocking: boolean
}

export interface ReplacementOrder {
	kind: 'replacement'
	network: CoinNetwork
	transferId: string
	replacedHash: string
	replacement: ReplacementKind
	plan: SigningPlan
}

/** The values that a user reviews, and that are signed unchanged. */
export type Order = AdmOrder | CoinOrder | ReplacementOrder
