import { isSameAddress } from '../address'
import { CoinError } from '../coin-error'
import type { UtxoNetwork } from '../coin.constant'

import type { DecodedUtxoTransaction } from './decode-utxo-transaction'
import { formatOutpoint } from './list-candidates'
import type { UnspentOutput } from './utxo.type'

interface OutputVerification {
	network: UtxoNetwork
	ownAddress: string
	/** As a node reported it. */
	output: UnspentOutput
	/** The transaction that is said to have created `output`. */
	transaction: DecodedUtxoTransaction
}

/**
 * A legacy signature does not cover input amounts, so an amount that a node
 * understates would become fee. Returns `output` with `isCoinbase`; throws
 * `previous_transaction_mismatch`.
 */
export function verifyUnspentOutput(
	verification: OutputVerification
): UnspentOutput {
	const { network, ownAddress, output, transaction } = verification
	const createError = (reason: string) =>
		new CoinError(
			'previous_transaction_mismatch',
			`output ${formatOutpoint(output)}: ${reason}`
		)

	const { id, outputs, isCoinbase } = transaction
	if (id !== output.transactionId)
		throw createError(`transaction has id ${id}`)
	const actualOutput = outputs[output.outputIndex]
	if (!actualOutput)
		throw createError(`transaction has ${outputs.length} outputs`)
	if (
		!actualOutput.address ||
		!isSameAddress(network, actualOutput.address, ownAddress)
	) {
		throw createError('the script does not pay ownAddress')
	}
	if (actualOutput.amount !== output.amount) {
		throw createError(
			`amount is ${actualOutput.amount}, not ${output.amount}`
		)
	}
	return { ...output, isCoinbase }
}
