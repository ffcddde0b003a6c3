import { lookUpTransaction } from '../tracking/observation'
import type { SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import type { SendContext } from './send-context'

/** Until a pool has a cancellation, the payment that it replaces is what would execute. */
export async function assertCancellationsInPool(
	{ relay }: SendContext,
	blockedRecords: readonly SignedRecord[]
): Promise<void> {
	for (const { coin, hash, replacement } of blockedRecords)
		if (
			replacement === 'cancel' &&
			!(await lookUpTransaction(relay, coin, hash)).transaction
		)
			throw new TransferError(
				'cancellation_pending',
				'no pool has the cancellation of a blocked payment'
			)
}

/** A new transfer takes the missing nonce, and would execute the blocked payments without the user's consent. */
export async function assertNoBlockedPayment(
	context: SendContext,
	blockedRecords: readonly SignedRecord[]
): Promise<void> {
	if (blockedRecords.some(({ replacement }) => replacement !== 'cancel'))
		throw new TransferError(
			'blocked_transfer',
			'a pending payment waits for the nonce of a rejected transfer'
		)
	await assertCancellationsInPool(context, blockedRecords)
}
