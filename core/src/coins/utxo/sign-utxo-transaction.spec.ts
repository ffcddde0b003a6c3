import dashcore from '@dashevo/dashcore-lib'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { RawTx, Transaction } from '@scure/btc-signer'
import bitcore from 'bitcore-lib'
import dogecore from 'bitcore-lib-doge'

import vectors from '../../../fixtures/coins.json'
import { catchErrorCode } from '../test-support/catch-error-code'
import {
	createFunding,
	deriveTestKey,
	getRecipient
} from '../test-support/test-wallet'

import { planUtxoTransfer } from './plan-utxo-transfer'
import {
	signUtxoTransaction,
	signUtxoTransactionInSteps
} from './sign-utxo-transaction'
import { decodeUtxoAddress } from './utxo-address'
import { estimateSize } from './utxo-fee'

const INPUT_AMOUNT = 300_000_000

it.each(vectors.transactions.utxo)(
	'reproduces the $coin vector: $description',
	({ coin, inputs, outputs: [payment, change], fee, expected }) => {
		const { address, privateKey } = deriveTestKey(coin, 'adamant')
		const plan = {
			network: coin,
			ownAddress: address,
			inputs: inputs.map(({ txid, index, amount }) => ({
				transactionId: txid,
				outputIndex: index,
				amount: BigInt(amount),
				height: 1
			})),
			recipient: payment.address,
			amount: BigInt(payment.amount),
			change: BigInt(change.amount),
			fee: BigInt(fee)
		}
		const previousTransactions = new Map(
			inputs.map(input => [input.txid, input.previousTransaction])
		)

		expect(
			signUtxoTransaction({ plan, previousTransactions, privateKey })
		).toEqual({ id: expected.txid, rawTx: expected.raw })
	}
)

describe.each([
	['BTC', 'standard', bitcore],
	['BTC', 'adamant', bitcore],
	['DOGE', 'standard', dogecore],
	['DASH', 'standard', dashcore]
])('%s with the %s key', (network, scheme, library) => {
	const { address, privateKey } = deriveTestKey(network, scheme)
	const { unspentOutputs, previousTransactions } = createFunding(
		network,
		address,
		[BigInt(INPUT_AMOUNT), BigInt(INPUT_AMOUNT)]
	)
	const plan = planUtxoTransfer({
		network,
		ownAddress: address,
		recipient: getRecipient(network),
		amount: 400_000_000n,
		unspentOutputs,
		tipHeight: 1,
		satoshisPerKilobyte: 2000n
	})
	const request = { plan, previousTransactions, privateKey }
	const signed = signUtxoTransaction(request)

	/** The verdict of the independent script interpreter for each input. */
	function interpretInputs(rawTx) {
		const { Interpreter } = library.Script
		const flags =
			Interpreter.SCRIPT_VERIFY_P2SH |
			Interpreter.SCRIPT_VERIFY_STRICTENC |
			Interpreter.SCRIPT_VERIFY_DERSIG |
			Interpreter.SCRIPT_VERIFY_LOW_S |
			(Interpreter.SCRIPT_VERIFY_WITNESS ?? 0)
		const transaction = new library.Transaction(rawTx)
		return transaction.inputs.map((input, inputIndex) =>
			new Interpreter().verify(
				input.script,
				library.Script.fromAddress(address),
				transaction,
				inputIndex,
				flags,
				input.getWitnesses?.() ?? [],
				INPUT_AMOUNT
			)
		)
	}

	it('passes an independent script interpreter', () => {
		expect(interpretInputs(signed.rawTx)).toEqual([true, true])
	})

	it('fails that interpreter after an output amount changes', () => {
		const fields = RawTx.decode(hexToBytes(signed.rawTx))
		fields.outputs[0].amount += 1n

		expect(interpretInputs(bytesToHex(RawTx.encode(fields)))).toEqual([
			false,
			false
		])
	})

	it('has the id that the independent library calculates', () => {
		expect(signed.id).toBe(new library.Transaction(signed.rawTx).id)
	})

	it('stays within the estimated size', () => {
		const inputType = decodeUtxoAddress(network, address).type
		const size = estimateSize({
			inputType,
			inputCount: 2,
			outputTypes: ['pkh', inputType]
		})

		expect(
			Transaction.fromRaw(hexToBytes(signed.rawTx)).vsize
		).toBeLessThanOrEqual(size)
	})

	it('creates at most one signature in a step', () => {
		const signInput = jest.spyOn(Transaction.prototype, 'signIdx')

		const signatureCounts = Array.from(
			signUtxoTransactionInSteps(request),
			() => signInput.mock.calls.length
		)
		signInput.mockRestore()

		expect([...new Set(signatureCounts)]).toEqual([0, 1, 2])
	})

	it('refuses an input amount that a node understated', () => {
		const inputs = plan.inputs.map(input => ({
			...input,
			amount: input.amount - 1n
		}))
		const understatedPlan = { ...plan, inputs, change: plan.change - 2n }

		expect(
			catchErrorCode(() =>
				signUtxoTransaction({ ...request, plan: understatedPlan })
			)
		).toBe('previous_transaction_mismatch')
	})

	it('refuses an input without its previous transaction', () => {
		expect(
			catchErrorCode(() =>
				signUtxoTransaction({
					...request,
					previousTransactions: new Map()
				})
			)
		).toBe('previous_transaction_mismatch')
	})

	it('refuses a plan that pays more than its stated fee', () => {
		expect(
			catchErrorCode(() =>
				signUtxoTransaction({
					...request,
					plan: { ...plan, change: 0n }
				})
			)
		).toBe('malformed_transaction')
	})

	it('refuses the key of another address', () => {
		const otherKey = deriveTestKey('ETH', scheme).privateKey

		expect(() =>
			signUtxoTransaction({ ...request, privateKey: otherKey })
		).toThrow("Input script doesn't have pubKey")
	})
})
