import { Transaction } from '@scure/btc-signer'

import { sumAmounts } from '../bigint-math'
import { CoinError } from '../coin-error'
import type { SignedCoinTransaction } from '../signed-transaction.type'

import { formatOutpoint } from './list-candidates'
import { decodeUtxoAddress } from './utxo-address'
import { OUTPUT_TYPES, UTXO_NETWORKS } from './utxo-network.constant'
import type { UnspentOutput, UtxoPlan } from './utxo.type'
import { verifyUnspentOutput } from './verify-unspent-output'

const TRANSACTION_VERSION = 1

interface UtxoSigningRequest {
	plan: UtxoPlan
	/** The `rawTx` of each input's transaction, by transaction id. */
	previousTransactions: ReadonlyMap<string, string>
	privateKey: Uint8Array
}

function getVerifiedRawTx(
	{ plan, previousTransactions }: UtxoSigningRequest,
	output: UnspentOutput
): string {
	const rawTx = previousTransactions.get(output.transactionId)
	if (rawTx === undefined) {
		const message = `previousTransactions lacks output ${formatOutpoint(output)}`
		throw new CoinError('previous_transaction_mismatch', message)
	}
	const { network, ownAddress } = plan
	verifyUnspentOutput({ network, ownAddress, output, rawTx })
	return rawTx
}

function buildTransaction(request: UtxoSigningRequest): Transaction {
	const { network, ownAddress, inputs, recipient, amount, change } =
		request.plan
	const { type, script: ownScript } = decodeUtxoAddress(network, ownAddress)
	// Given `nonWitnessUtxo`, the library repeats the check of `getVerifiedRawTx`.
	// It cannot parse a Dash special transaction, and does not need the check for
	// a SegWit input, where it would parse a large previous transaction repeatedly.
	const isDash = network === 'DASH'
	const usesWitnessUtxo = isDash || OUTPUT_TYPES[type].isSegwit
	const transaction = new Transaction({
		version: TRANSACTION_VERSION,
		allowLegacyWitnessUtxo: isDash
	})
	for (const input of inputs) {
		const rawTx = getVerifiedRawTx(request, input)
		transaction.addInput({
			txid: input.transactionId,
			index: input.outputIndex,
			sequence: UTXO_NETWORKS[network].sequence,
			...(usesWitnessUtxo
				? { witnessUtxo: { script: ownScript, amount: input.amount } }
				: { nonWitnessUtxo: rawTx })
		})
	}
	const recipientScript = decodeUtxoAddress(network, recipient).script
	transaction.addOutput({ script: recipientScript, amount })
	if (change > 0n)
		transaction.addOutput({ script: ownScript, amount: change })
	return transaction
}

/**
 * Verifies every input against its previous transaction, then signs with
 * RFC 6979: the same plan gives the same bytes. The recipient is output 0.
 */
export function signUtxoTransaction(
	request: UtxoSigningRequest
): SignedCoinTransaction {
	const { inputs, amount, change, fee } = request.plan
	const paidFee = sumAmounts(inputs) - amount - change
	if (paidFee !== fee) {
		const message = `plan pays fee ${paidFee}, but states fee ${fee}`
		throw new CoinError('malformed_transaction', message)
	}
	const transaction = buildTransaction(request)
	transaction.sign(request.privateKey)
	transaction.finalize()
	return { id: transaction.id, rawTx: transaction.hex }
}
