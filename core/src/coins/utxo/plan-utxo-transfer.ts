import { InputError } from '../../errors/input-error'
import { getMaximum } from '../bigint-math'
import { COINS, type UtxoNetwork } from '../coin.constant'

import { deduplicateOutputs, listCandidates } from './list-candidates'
import {
	type SelectionRequest,
	createPlan,
	listSelections,
	selectInputs
} from './select-inputs'
import { createFeeCalculator } from './utxo-fee'
import type { UnspentOutput, UtxoPlan } from './utxo.type'

interface UtxoTransferRequest {
	network: UtxoNetwork
	ownAddress: string
	recipient: string
	/** `maximum` sends the largest amount that one standard transaction can pay. */
	amount: bigint | 'maximum'
	/** The caller omits outputs that a pending transfer reserves. */
	unspentOutputs: readonly UnspentOutput[]
	/** Always spent, so that this transaction conflicts with an earlier one. */
	requiredInputs?: readonly UnspentOutput[]
	tipHeight: number
	/** The `fee_rate` estimate. BTC requires it; DOGE and DASH ignore it. */
	satoshisPerKilobyte?: bigint
}

// The best prefix leaves out outputs that cost more to spend than they hold.
function planMaximumAmount(request: SelectionRequest): UtxoPlan {
	const maximumAmount = listSelections(request)
		.filter(selection => selection.isStandard)
		.map(selection => selection.spendableAmount)
		.reduce(getMaximum, 0n)
	const { minimumAmount } = COINS[request.network]
	if (maximumAmount < minimumAmount) {
		const message = `spendable amount ${maximumAmount} is below the minimum ${minimumAmount}`
		throw new InputError('insufficient_balance', message)
	}
	return createPlan(
		request,
		selectInputs(request, maximumAmount),
		maximumAmount
	)
}

// A pool output disappears when its sender replaces the transaction, so
// confirmed outputs are used whenever they suffice.
function planFixedAmount(request: SelectionRequest, amount: bigint): UtxoPlan {
	const { minimumAmount } = COINS[request.network]
	if (amount < minimumAmount) {
		const message = `amount ${amount} is below the minimum ${minimumAmount}`
		throw new InputError('below_minimum', message)
	}
	const confirmedRequest = {
		...request,
		candidates: request.candidates.filter(({ height }) => height !== null)
	}
	const confirmedSelection = listSelections(confirmedRequest).find(
		selection => selection.isStandard && selection.spendableAmount >= amount
	)
	return confirmedSelection
		? createPlan(confirmedRequest, confirmedSelection, amount)
		: createPlan(request, selectInputs(request, amount), amount)
}

/**
 * Selects inputs, largest first, and calculates the fee. Throws `InputError`
 * (`below_minimum`, `insufficient_balance`) or `CoinError` (`fee_too_high`,
 * `transaction_too_large`).
 */
export function planUtxoTransfer(request: UtxoTransferRequest): UtxoPlan {
	const { network, ownAddress, recipient, amount } = request
	const requiredInputs = deduplicateOutputs(request.requiredInputs ?? [])
	const selectionRequest = {
		network,
		ownAddress,
		recipient,
		requiredInputs,
		candidates: listCandidates({ ...request, requiredInputs }),
		calculateFee: createFeeCalculator(network, request.satoshisPerKilobyte)
	}
	return amount === 'maximum'
		? planMaximumAmount(selectionRequest)
		: planFixedAmount(selectionRequest, amount)
}
