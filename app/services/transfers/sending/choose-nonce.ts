import type { QueryResult } from '@sealpost/core'

import { TransferError } from '../transfer.error'

interface LocalNonces {
	/** Of this device's transfers that are pending or mined. */
	usedNonces: readonly number[]
	/** The subset of `usedNonces` that is in a block. */
	minedNonces: readonly number[]
	/** Of this device's transfers that a node refused, which can be mined all the same. */
	rejectedNonces: readonly number[]
}

/**
 * The nonce of the next transfer of ETH or any token. It reuses a rejected
 * transfer's nonce, so that at most one of the two can confirm.
 */
export function chooseNonce(
	{ latest, pending }: QueryResult<'nonce'>,
	{ usedNonces, minedNonces, rejectedNonces }: LocalNonces
): number {
	const knownPendingCount = new Set(
		usedNonces.filter(nonce => nonce >= latest && nonce < pending)
	).size
	if (pending - latest > knownPendingCount) {
		throw new TransferError(
			'foreign_pending_transaction',
			`pending nonce ${pending} exceeds latest ${latest} by more than the ${knownPendingCount} local transfers`
		)
	}
	// A gap below a pending transfer is filled: after an overstated nonce, no higher one would be mined.
	let nextNonce = Math.max(
		latest,
		pending,
		...minedNonces.map(nonce => nonce + 1)
	)
	while (usedNonces.includes(nextNonce)) nextNonce++
	return Math.min(
		nextNonce,
		...rejectedNonces.filter(
			nonce => nonce >= latest && !usedNonces.includes(nonce)
		)
	)
}
