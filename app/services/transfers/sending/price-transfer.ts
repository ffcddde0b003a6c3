import { ADM_TRANSFER_FEE, COINS, calculateMaximumAmount } from '@sealpost/core'

import { listUnsettledPayments } from '../storage/transfer-queries'

import { catchShortfall } from './catch-shortfall'
import { priceEthereumTransfer } from './price-ethereum-transfer'
import { priceUtxoTransfer } from './price-utxo-transfer'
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

async function priceAdmTransfer(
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

/** Rejects with `RelayError`, `CoinError` or `TransferError`. */
export async function priceTransfer(
	context: SendContext,
	request: PricingRequest
): Promise<Pricing> {
	const { network } = COINS[request.coin]
	if (network === 'ADM') return priceAdmTransfer(context, request)
	await recheckRejectedTransfers(context, request)
	return network === 'ETH'
		? priceEthereumTransfer(context, request)
		: priceUtxoTransfer(context, network, request)
}
