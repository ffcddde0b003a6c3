import vectors from '../../../fixtures/coins.json'
import { catchErrorCode } from '../test-support/catch-error-code'
import {
	createFunding,
	deriveTestKey,
	getRecipient
} from '../test-support/test-wallet'

import { decodeUtxoTransaction } from './decode-utxo-transaction'
import { verifyUnspentOutput } from './verify-unspent-output'

describe.each([
	['BTC', 'standard'],
	['BTC', 'adamant'],
	['DOGE', 'standard'],
	['DASH', 'standard']
])('%s with the %s key', (network, scheme) => {
	const ownAddress = deriveTestKey(network, scheme).address
	const { rawTx, unspentOutputs } = createFunding(network, ownAddress, [
		2_000_000n
	])
	const [output] = unspentOutputs
	const verification = {
		network,
		ownAddress,
		output,
		transaction: decodeUtxoTransaction({ network, rawTx })
	}
	const understatedOutput = { ...output, amount: 100_000n }

	it('accepts an output that its transaction confirms', () => {
		expect(verifyUnspentOutput(verification)).toEqual({
			...output,
			isCoinbase: false
		})
	})

	it.each([
		['an understated amount', { output: understatedOutput }],
		[
			'a transaction that was altered to match an understated amount',
			{
				output: understatedOutput,
				transaction: decodeUtxoTransaction({
					network,
					rawTx: createFunding(network, ownAddress, [100_000n]).rawTx
				})
			}
		],
		[
			'an index past the last output',
			{ output: { ...output, outputIndex: 1 } }
		],
		['an output of another address', { ownAddress: getRecipient(network) }]
	])('refuses %s', (_, fault) => {
		expect(
			catchErrorCode(() =>
				verifyUnspentOutput({ ...verification, ...fault })
			)
		).toBe('previous_transaction_mismatch')
	})
})

it('marks the output of a coinbase transaction', () => {
	const [input] = vectors.transactions.utxo.find(({ description }) =>
		description.endsWith('type 5')
	).inputs

	const output = verifyUnspentOutput({
		network: 'DASH',
		ownAddress: deriveTestKey('DASH', 'adamant').address,
		output: {
			transactionId: input.txid,
			outputIndex: input.index,
			amount: BigInt(input.amount),
			height: 1
		},
		transaction: decodeUtxoTransaction({
			network: 'DASH',
			rawTx: input.previousTransaction
		})
	})

	expect(output.isCoinbase).toBe(true)
})
