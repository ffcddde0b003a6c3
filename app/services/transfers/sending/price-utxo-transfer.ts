import {
	COINS,
	type UnspentOutput,
	type UtxoNetwork,
	type UtxoPlan,
	formatOutpoint,
	planUtxoTransfer
} from '@sealpost/core'

import { TransferError } from '../transfer.error'

import { catchShortfall } from './catch-shortfall'
import type { Pricing, PricingRequest } from './pricing.type'
import type { SendContext } from './send-context'
import {
	planWithVerifiedInputs,
	readFeeRate,
	readUtxoFunds
} from './utxo-funds'

export async function priceUtxoTransfer(
	context: SendContext,
	network: UtxoNetwork,
	{ ownAddress, toAddress, amount }: PricingRequest
): Promise<Pricing> {
	const [funds, satoshisPerKilobyte] = await Promise.all([
		readUtxoFunds(context, network, ownAddress),
		readFeeRate(context, network)
	])
	const { requiredInputs, tipHeight } = funds
	const createPlan = (
		plannedAmount: bigint | 'maximum',
		unspentOutputs: readonly UnspentOutput[] = funds.unspentOutputs
	): UtxoPlan =>
		planUtxoTransfer({
			network,
			ownAddress,
			recipient: toAddress ?? ownAddress,
			amount: plannedAmount,
			unspentOutputs,
			requiredInputs,
			tipHeight,
			satoshisPerKilobyte
		})

	const createVerifiedPlan = (
		plannedAmount: bigint | 'maximum'
	): Promise<UtxoPlan | null> =>
		catchShortfall(() =>
			planWithVerifiedInputs(context, funds.unspentOutputs, outputs =>
				createPlan(plannedAmount, outputs)
			)
		)

	const plan = amount === null ? null : await createVerifiedPlan(amount)
	// Verifying every output costs a request each, so it is done only when one has proved to be immature.
	const reportedMaximumPlan = await catchShortfall(() =>
		createPlan('maximum')
	)
	const hasImmatureOutput =
		amount !== null &&
		!plan &&
		amount <= (reportedMaximumPlan?.amount ?? 0n)
	const maximumPlan = hasImmatureOutput
		? await createVerifiedPlan('maximum')
		: reportedMaximumPlan
	const estimate =
		amount === null
			? await catchShortfall(() =>
					createPlan(COINS[network].minimumAmount)
				)
			: maximumPlan
	return {
		availableAmount: funds.unspentOutputs.reduce(
			(total, output) => total + output.amount,
			0n
		),
		maxAmount: maximumPlan?.amount ?? null,
		fee: (plan ?? estimate)?.fee ?? null,
		shortfall: amount !== null && !plan ? 'insufficient_balance' : null,
		isGasPriceHigh: false,
		plan: plan && toAddress !== null ? { family: 'utxo', ...plan } : null
	}
}

/** Throws `quote_expired` when an input is spent or reserved, or when a rejected transfer could confirm too. */
export async function assertUtxoPlanCurrent(
	context: SendContext,
	plan: UtxoPlan
): Promise<void> {
	const { reportedOutputs, reservedOutpoints, requiredInputs } =
		await readUtxoFunds(context, plan.network, plan.ownAddress)
	const outpoints = plan.inputs.map(formatOutpoint)
	const areInputsAvailable = outpoints.every(
		outpoint =>
			reportedOutputs.has(outpoint) && !reservedOutpoints.has(outpoint)
	)
	if (
		!areInputsAvailable ||
		!requiredInputs.every(input =>
			outpoints.includes(formatOutpoint(input))
		)
	) {
		throw new TransferError(
			'quote_expired',
			`the unspent outputs of ${plan.network} changed after the quote`
		)
	}
}
