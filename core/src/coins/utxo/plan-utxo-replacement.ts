import { addPercentage, getMaximum } from '../bigint-math'

import { listCandidates } from './list-candidates'
import { createPlan, selectInputs } from './select-inputs'
import { decodeUtxoAddress } from './utxo-address'
import {
	type FeeCalculator,
	calculateFeeRate,
	createFeeCalculator,
	estimateSize,
	getDustLimit
} from './utxo-fee'
import type { UnspentOutput, UtxoPlan } from './utxo.type'

/** Bitcoin Core's incremental relay fee, in satoshis per virtual byte. */
const INCREMENTAL_FEE_PER_BYTE = 1n
/** Exceeds the error of `estimateSize`, so the real fee rate rises too. */
const FEE_RATE_INCREASE_PERCENTAGE = 10n

export type ReplacementKind = 'speed_up' | 'cancel'

interface UtxoReplacementRequest {
	/** `speed_up` keeps the recipient and amount; `cancel` pays the own address. */
	kind: ReplacementKind
	/** The plan of the newest pending BTC transaction. */
	original: UtxoPlan
	/** Confirmed ones are added when the original inputs cannot pay the new fee. */
	unspentOutputs: readonly UnspentOutput[]
	tipHeight: number
	/** The current `fee_rate` estimate. */
	satoshisPerKilobyte: bigint
}

function estimatePlanSize(plan: UtxoPlan): number {
	const inputType = decodeUtxoAddress(plan.network, plan.ownAddress).type
	const recipientType = decodeUtxoAddress(plan.network, plan.recipient).type
	return estimateSize({
		inputType,
		inputCount: plan.inputs.length,
		outputTypes:
			plan.change > 0n ? [recipientType, inputType] : [recipientType]
	})
}

/** A replacement has a higher fee rate, and pays the original fee plus its own relay. */
function createReplacementFeeCalculator(
	original: UtxoPlan,
	satoshisPerKilobyte: bigint
): FeeCalculator {
	const originalRate = calculateFeeRate(
		original.fee,
		estimatePlanSize(original)
	)
	const minimumRate = addPercentage(
		originalRate,
		FEE_RATE_INCREASE_PERCENTAGE
	)
	const calculateRateFee = createFeeCalculator(
		original.network,
		getMaximum(satoshisPerKilobyte, minimumRate)
	)
	return size =>
		getMaximum(
			calculateRateFee(size),
			original.fee + INCREMENTAL_FEE_PER_BYTE * BigInt(size)
		)
}

/**
 * Plans a BIP-125 replacement that spends every original input. Throws
 * `InputError` (`insufficient_balance`) or `CoinError` (`fee_too_high`,
 * `transaction_too_large`).
 */
export function planUtxoReplacement(request: UtxoReplacementRequest): UtxoPlan {
	const { kind, original, unspentOutputs, tipHeight } = request
	const { network, ownAddress, inputs: requiredInputs } = original
	if (network !== 'BTC') {
		throw new TypeError(`network ${network} does not support replacement`)
	}
	const selectionRequest = {
		network,
		ownAddress,
		recipient: kind === 'cancel' ? ownAddress : original.recipient,
		requiredInputs,
		// BIP-125 forbids new unconfirmed inputs.
		candidates: listCandidates({
			network,
			unspentOutputs: unspentOutputs.filter(
				({ height }) => height !== null
			),
			requiredInputs,
			tipHeight
		}),
		calculateFee: createReplacementFeeCalculator(
			original,
			request.satoshisPerKilobyte
		)
	}
	if (kind === 'speed_up') {
		const selection = selectInputs(selectionRequest, original.amount)
		return createPlan(selectionRequest, selection, original.amount)
	}
	const ownType = decodeUtxoAddress(network, ownAddress).type
	const selection = selectInputs(
		selectionRequest,
		getDustLimit(network, ownType)
	)
	return createPlan(selectionRequest, selection, selection.spendableAmount)
}
