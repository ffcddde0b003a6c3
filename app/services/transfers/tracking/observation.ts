import {
	COINS,
	type Coin,
	type CoinTransaction,
	isAdmTransaction
} from '@sealpost/core'

import type { TransferFailure } from '@/types/transfer.type'
import type { CoinNetwork } from '@/types/wallet.type'

import type { RelayClient } from '@/services/relay/relay-client.type'

import type { Tracking } from '../transfer-record.type'
import { TRACKING_RULES } from '../transfer.constant'
import { TransferError } from '../transfer.error'

/** A transaction in a pool or a block, with the height of the node that reported it. */
export interface LookupResult {
	transaction: CoinTransaction
	tipHeight: number
}

/** What the relay reported about one transfer during one check. */
export interface Observation {
	/** By hash; an attempt that no node has is absent. */
	lookupResults: ReadonlyMap<string, LookupResult>
	/** Another transaction whose bytes spend one of the attempts' inputs, or their nonce. */
	conflict: LookupResult | null
	nowMs: number
}

export async function lookUpTransaction(
	relay: RelayClient,
	coin: Coin,
	id: string
): Promise<{ transaction: CoinTransaction | null; tipHeight: number }> {
	const { transaction, height } = await relay.sendQuery(coin, 'transaction', {
		id
	})
	if (
		transaction &&
		(isAdmTransaction(transaction) ||
			transaction.id !== id ||
			transaction.family !== COINS[coin].family)
	) {
		throw new TransferError(
			'invalid_relay_data',
			`the relay returned another transaction than the requested one of ${coin}`
		)
	}
	return { transaction, tipHeight: height }
}

/** The node's height is read before the transaction, so it can be below the transaction's. */
function countConfirmations({ transaction, tipHeight }: LookupResult): number {
	return transaction.height === null
		? 0
		: Math.max(1, tipHeight - transaction.height + 1)
}

export function isConfirmed(
	network: CoinNetwork,
	lookupResult: LookupResult
): boolean {
	return (
		countConfirmations(lookupResult) >= COINS[network].confirmationThreshold
	)
}

export function getTracking(
	network: CoinNetwork,
	lookupResult: LookupResult
): Tracking | null {
	if (!isConfirmed(network, lookupResult)) return 'active'
	return countConfirmations(lookupResult) >=
		TRACKING_RULES[network].finalityDepth
		? null
		: 'recent'
}

/** The state of a record whose transaction is `lookupResult`. A `failure` overrides the confirmations. */
export function getReportedState(
	network: CoinNetwork,
	lookupResult: LookupResult,
	failure: TransferFailure | null
) {
	const { id, height, blockHash, blockTimeMs, fee } = lookupResult.transaction
	const progress = isConfirmed(network, lookupResult)
		? 'confirmed'
		: 'pending'
	return {
		hash: id,
		height,
		blockHash,
		...(blockTimeMs !== null && { timeMs: blockTimeMs }),
		...(fee !== null && { fee }),
		status: failure ? 'failed' : progress,
		failure,
		confirmationCount: failure
			? 0
			: Math.min(
					countConfirmations(lookupResult),
					COINS[network].confirmationThreshold
				),
		tracking: getTracking(network, lookupResult)
	} as const
}
