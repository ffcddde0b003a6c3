import { lookUpTransaction } from '../tracking/observation'
import type { SignedRecord } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import type { SendContext } from './send-context'

/** Until a pool has the cancellation, the payment that it replaces is what would execute. */
async function isCancelledInPool(
	{ relay }: SendContext,
	{ coin, hash, replacement }: SignedRecord
): Promise<boolean> {
	return (
		replacement === 'cancel' &&
		(await lookUpTransaction(relay, coin, hash)).transaction !== null
	)
}

/** A new transfer takes the missing nonce, and would execute the blocked payments without the user's consent. */
export async function assertNoBlockedPayment(
	context: SendContext,
	blockedRecords: readonly SignedRecord[]
): Promise<void> {
	for (const record of blockedRecords)
		if (!(await isCancelledInPool(context, record)))
			throw new TransferError(
				'blocked_transfer',
				'a pending payment waits for the nonce of a rejected transfer'
			)
}
