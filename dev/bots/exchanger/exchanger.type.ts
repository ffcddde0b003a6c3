import type { Coin } from '@sealpost/core'

import type { Partner, ScriptedAccount } from '../../accounts/scripted-account'
import type { StandInChains } from '../../chains/create-stand-in-chains'

/** The pairs are `acceptedCoins` × `payoutCoins`. */
export interface ExchangerSettings {
	feePercent: number
	/** Per user over 24 hours; reaching it exactly is refused. 0 means no limit. */
	dailyLimitUsd: number
	acceptedCoins: readonly Coin[]
	payoutCoins: readonly Coin[]
}

export interface SwapRequest {
	user: Partner
	coin: Coin
	amount: bigint
	targetCoin: Coin
}

export interface Deposit extends Omit<SwapRequest, 'targetCoin'> {
	hash: string
	receivedAtMs: number
	/** `null` until the user has named a payout coin or cancelled. */
	target: Coin | 'refund' | null
}

export interface Exchanger {
	chains: StandInChains
	account: ScriptedAccount
	settings: ExchangerSettings
	swaps: { userAddress: string; valueUsd: number; timeMs: number }[]
}
