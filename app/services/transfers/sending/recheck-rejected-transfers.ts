import { COINS } from '@sealpost/core'

import { listUnsettledPayments } from '../storage/transfer-queries'

import type { PricingRequest } from './pricing.type'
import type { SendContext } from './send-context'

/** A transfer that shows as rejected may be in the pool; the next one must know. */
export async function recheckRejectedTransfers(
	context: SendContext,
	{ coin, ownAddress }: Pick<PricingRequest, 'coin' | 'ownAddress'>
): Promise<void> {
	const { network } = COINS[coin]
	await context.getCached(`rejected:${network}:${ownAddress}`, async () => {
		const payments = await context.database.runRead(sql =>
			listUnsettledPayments(sql, network, ownAddress)
		)
		for (const record of payments) {
			if (record.failure?.code === 'rejected')
				await context.tracker.runCheck(record)
		}
	})
}
