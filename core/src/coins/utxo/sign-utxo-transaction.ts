import { Transaction } from '@scure/btc-signer'

import { sumAmounts } from '../bigint-math'
import { CoinError } from '../coin-error'
import type { SignedCoinTransaction } from '../signed-transaction.type'

import {
	type DecodedUtxoTransaction,
	decodeUtxoTransaction
} from './decode-utxo-transaction'
import { formatOutpoint } from './list-candidates'
import { decodeUtxoAddress } from './utxo-address'
import { UTXO_NETWORKS } from './utxo-network.constant'
import type { UtxoPlan } from './utxo.type'
import { verifyUnspentOutput } from './verify-unspent-output'

const TRANSACTION_VERSION = 1

interface UtxoSigningRequest {
	plan: UtxoPlan
	/** The `rawTx` of each input's transaction, by transaction id. */
	previousTransactions: ReadonlyMap<string, string>
	privateKey: Uint8Array
}

function verifyFee({ inputs, amount, change, fee }: UtxoPlan): void {
	const paidFee = sumAmounts(inputs) - amount - change
	if (paidFee !== fee) {
		const message = `plan pays fee ${paidFee}, but states fee ${fee}`
		throw new CoinError('malformed_transaction', message)
	}
}

function* verifyInputs({
	plan,
	previousTransactions
}: UtxoSigningRequest): Generator<void> {
	const { network, ownAddress } = plan
	// Many inputs can come from one large transaction.
	const decodedTransactions = new Map<string, DecodedUtxoTransaction>()
	for (const output of plan.inputs) {
		const rawTx = previousTransactions.get(output.transactionId)
		if (rawTx === undefined) {
			const message = `previousTransactions lacks output ${formatOutpoint(output)}`
			throw new CoinError('previous_transaction_mismatch', message)
		}
		const transaction =
			decodedTransactions.get(output.transactionId) ??
			decodeUtxoTransaction({ network, rawTx })
		decodedTransactions.set(output.transactionId, transaction)
		verifyUnspentOutput({ network, ownAddress, output, transaction })
		yield
	}
}

function* buildTransaction(plan: UtxoPlan): Generator<void, Transaction> {
	const { network, ownAddress, inputs, recipient, amount, change } = plan
	const ownScript = decodeUtxoAddress(network, ownAddress).script
	// With `nonWitnessUtxo` the library would repeat the check of `verifyInputs`
	// many times for each input, and it cannot parse a Dash special transaction.
	const transaction = new Transaction({
		version: TRANSACTION_VERSION,
		allowLegacyWitnessUtxo: true
	})
	for (const input of inputs) {
		transaction.addInput({
			txid: input.transactionId,
			index: input.outputIndex,
			sequence: UTXO_NETWORKS[network].sequence,
			witnessUtxo: { script: ownScript, amount: input.amount }
		})
		yield
	}
	const recipientScript = decodeUtxoAddress(network, recipient).script
	transaction.addOutput({ script: recipientScript, amount })
	if (change > 0n)
		transaction.addOutput({ script: ownScript, amount: change })
	return transaction
}

/** `signUtxoTransaction` with a `yield` after the work on each input, so that a caller can pause it. */
export function* signUtxoTransactionInSteps(
	request: UtxoSigningRequest
): Generator<void, SignedCoinTransaction> {
	const { plan, privateKey } = request
	verifyFee(plan)
	yield* verifyInputs(request)
	const transaction = yield* buildTransaction(plan)
	for (const inputIndex of plan.inputs.keys()) {
		transaction.signIdx(privateKey, inputIndex)
		yield
	}
	for (const inputIndex of plan.inputs.keys()) {
		transaction.finalizeIdx(inputIndex)
		yield
	}
	return { id: transaction.id, rawTx: transaction.hex }
}

/**
 * Verifies every input against its previous transaction, then signs with
 * RFC 6979: the same plan gives the same bytes. The recipient is output 0.
 */
export function signUtxoTransaction(
	request: UtxoSigningRequest
): SignedCoinTransaction {
	const steps = signUtxoTransactionInSteps(request)
	for (;;) {
		const step = steps.next()
		if (step.done) return step.value
	}
}
