import {
	type GasFeePlan,
	calculateMaximumAmount,
	createTransferCall,
	planGasFee,
	reduceGasFee
} from '@sealpost/core'

import type { SigningPlan } from '../transfer-record.type'
import { TransferError } from '../transfer.error'

import {
	assertCancellationsInPool,
	assertNoBlockedPayment
} from './assert-no-blocked-payment'
import { catchShortfall } from './catch-shortfall'
import { estimateGas, readEthereumFunds } from './ethereum-funds'
import type { CoinOrder } from './order.type'
import type { Pricing, PricingRequest } from './pricing.type'
import type { SendContext } from './send-context'

/**
 * One estimate serves every amount typed for a recipient: the gas margin covers
 * the difference, and `assertEthereumPlanCurrent` estimates the final amount.
 */
async function planGas(
	context: SendContext,
	{ coin, ownAddress, toAddress }: PricingRequest,
	amount: bigint
): Promise<GasFeePlan> {
	const recipient = toAddress ?? ownAddress
	const call = createTransferCall({ coin, recipient, amount })
	return planGasFee(
		await context.getCached(`gas:${coin}:${ownAddress}:${recipient}`, () =>
			estimateGas(context, ownAddress, call)
		)
	)
}

export async function priceEthereumTransfer(
	context: SendContext,
	request: PricingRequest
): Promise<Pricing> {
	const { coin, ownAddress, toAddress, amount } = request
	const { availableAmount, availableEther, blockedRecords, getNextNonce } =
		await readEthereumFunds(context, coin, ownAddress)
	await assertNoBlockedPayment(context, blockedRecords)
	const isCovered = amount !== null && amount <= availableAmount
	const unpriced = {
		availableAmount,
		maxAmount: null,
		fee: null,
		isGasPriceHigh: false,
		plan: null,
		shortfall: amount === null ? null : 'insufficient_balance'
	} as const
	// A node refuses to estimate a transfer of more than the balance.
	if (availableAmount === 0n) return unpriced
	const estimatedGas = await planGas(
		context,
		request,
		isCovered ? amount : 1n
	).catch((error: unknown) => {
		if (!isCovered && error instanceof TransferError) return null
		throw error
	})
	if (!estimatedGas) return unpriced

	const fee = estimatedGas.maximumFee
	// Max stays available without ETH, so that the form can name the missing fee.
	const maxAmount = await catchShortfall(() =>
		calculateMaximumAmount({
			coin,
			balance: availableAmount,
			fee,
			feeBalance: fee
		})
	)
	const estimate = {
		...unpriced,
		fee,
		maxAmount,
		isGasPriceHigh: estimatedGas.isHigh
	}
	if (!isCovered) return estimate

	// The base fee changes with every block, which would otherwise invalidate the amount that Max entered.
	const call = createTransferCall({
		coin,
		recipient: toAddress ?? ownAddress,
		amount
	})
	const gas = reduceGasFee(estimatedGas, availableEther - call.value)
	if (!gas)
		return coin === 'ETH'
			? estimate
			: { ...estimate, shortfall: 'insufficient_fee_balance' }
	return {
		...estimate,
		fee: gas.maximumFee,
		shortfall: null,
		plan:
			toAddress === null
				? null
				: {
						family: 'ethereum',
						ownAddress,
						call,
						gas,
						nonce: getNextNonce()
					}
	}
}

/** Throws `quote_expired` when another transaction took the nonce or the funds, or the gas limit is too low. */
export async function assertEthereumPlanCurrent(
	context: SendContext,
	order: CoinOrder,
	plan: Extract<SigningPlan, { family: 'ethereum' }>
): Promise<void> {
	const funds = await readEthereumFunds(context, order.coin, plan.ownAddress)
	// By unblocking, the user consents to every waiting payment but the cancelled ones.
	if (order.isUnblocking)
		await assertCancellationsInPool(context, funds.blockedRecords)
	else await assertNoBlockedPayment(context, funds.blockedRecords)
	const isCovered =
		order.amount <= funds.availableAmount &&
		plan.call.value + plan.gas.maximumFee <= funds.availableEther
	if (!isCovered || funds.getNextNonce() !== plan.nonce)
		throw new TransferError(
			'quote_expired',
			`nonce ${plan.nonce} or its funds are no longer available`
		)
	const { gasEstimate } = await estimateGas(
		context,
		plan.ownAddress,
		plan.call
	)
	if (BigInt(gasEstimate) > plan.gas.gasLimit)
		throw new TransferError(
			'quote_expired',
			`gas estimate ${gasEstimate} exceeds gasLimit ${plan.gas.gasLimit}`
		)
}
