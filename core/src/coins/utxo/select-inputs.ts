import { InputError } from '../../errors/input-error'
import { sumAmounts } from '../bigint-math'
import { CoinError } from '../coin-error'
import type { UtxoNetwork } from '../coin.constant'

import { decodeUtxoAddress } from './utxo-address'
import { type FeeCalculator, estimateSize, getDustLimit } from './utxo-fee'
import { STANDARD_SIZE_LIMIT } from './utxo-network.constant'
import type { UnspentOutput, UtxoPlan } from './utxo.type'

export interface SelectionRequest {
	network: UtxoNetwork
	ownAddress: string
	recipient: string
	requiredInputs: readonly UnspentOutput[]
	/** In order of preference. */
	candidates: readonly UnspentOutput[]
	calculateFee: FeeCalculator
}

/** The required inputs and a prefix of the candidates. */
interface Selection {
	inputCount: number
	total: bigint
	/** `total` minus the fee without a change output. Can be negative. */
	spendableAmount: bigint
	feeWithChange: bigint
	isStandard: boolean
}

/** One selection for each prefix of the candidates, shortest first, in linear time. */
export function listSelections(request: SelectionRequest): Selection[] {
	const { network, requiredInputs, candidates, calculateFee } = request
	const inputType = decodeUtxoAddress(network, request.ownAddress).type
	const recipientType = decodeUtxoAddress(network, request.recipient).type

	function createSelection(inputCount: number, total: bigint): Selection {
		const inputs = { inputType, inputCount }
		const size = estimateSize({ ...inputs, outputTypes: [recipientType] })
		const sizeWithChange = estimateSize({
			...inputs,
			outputTypes: [recipientType, inputType]
		})
		return {
			inputCount,
			total,
			spendableAmount: total - calculateFee(size),
			feeWithChange: calculateFee(sizeWithChange),
			isStandard: sizeWithChange < STANDARD_SIZE_LIMIT
		}
	}

	let selection = createSelection(
		requiredInputs.length,
		sumAmounts(requiredInputs)
	)
	const selections = [selection]
	for (const { amount } of candidates) {
		selection = createSelection(
			selection.inputCount + 1,
			selection.total + amount
		)
		selections.push(selection)
	}
	return selections
}

/** The shortest selection that pays `amount` and its fee. */
export function selectInputs(
	request: SelectionRequest,
	amount: bigint
): Selection {
	const selection = listSelections(request).find(
		({ spendableAmount }) => spendableAmount >= amount
	)
	if (!selection) {
		const message = `amount ${amount} and its fee exceed the spendable outputs`
		throw new InputError('insufficient_balance', message)
	}
	if (!selection.isStandard) {
		const message = `inputCount ${selection.inputCount} exceeds the size limit ${STANDARD_SIZE_LIMIT}`
		throw new CoinError('transaction_too_large', message)
	}
	return selection
}

/** `amount` is at most the selection's `spendableAmount`. */
export function createPlan(
	request: SelectionRequest,
	selection: Selection,
	amount: bigint
): UtxoPlan {
	const { network, ownAddress, recipient, requiredInputs, candidates } =
		request
	const changeType = decodeUtxoAddress(network, ownAddress).type
	const remainder = selection.total - amount - selection.feeWithChange
	const change =
		remainder >= getDustLimit(network, changeType) ? remainder : 0n
	return {
		network,
		ownAddress,
		inputs: [...requiredInputs, ...candidates].slice(
			0,
			selection.inputCount
		),
		recipient,
		amount,
		change,
		fee: selection.total - amount - change
	}
}
