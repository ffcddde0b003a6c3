import { ADM_TRANSFER_FEE, calculateMaximumAmount } from '@sealpost/core'

import { catchShortfall } from './catch-shortfall'
import type { Pricing, PricingRequest } from './pricing.type'
import type { SendContext } from './send-context'

export async function getAvailableAdm({
	messaging
}: SendContext): Promise<bigint> {
	return BigInt(
		(messaging.getAdmBalance() ?? (await messaging.refreshAdmBalance()))
			.available
	)
}

export async function priceAdmTransfer(
	context: SendContext,
	{ amount }: PricingRequest
): Promise<Pricing> {
	const availableAmount = await getAvailableAdm(context)
	const maxAmount = await catchShortfall(() =>
		calculateMaximumAmount({
			coin: 'ADM',
			balance: availableAmount,
			fee: ADM_TRANSFER_FEE
		})
	)
	return {
		availableAmount,
		maxAmount,
		fee: ADM_TRANSFER_FEE,
		shortfall:
			amount !== null && amount > (maxAmount ?? 0n)
				? 'insufficient_balance'
				: null,
		isGasPriceHigh: false,
		plan: null
	}
}
