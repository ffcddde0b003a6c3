import { bytesToHex } from '@noble/hashes/utils.js'
import { Transaction, p2sh, p2wpkh } from '@scure/btc-signer'
import { pubECDSA } from '@scure/btc-signer/utils.js'
import fc from 'fast-check'

import vectors from '../../../fixtures/coins.json'
import { PROPERTY_OPTIONS, createHexInputs } from '../test-support/arbitraries'
import { catchErrorCode } from '../test-support/catch-error-code'
import { deriveTestKey } from '../test-support/test-wallet'

import { decodeUtxoTransaction } from './decode-utxo-transaction'

const { utxo } = vectors.transactions
const findDashPreviousTransaction = type =>
	utxo.find(({ description }) => description.endsWith(`type ${type}`))
		.inputs[0].previousTransaction

const { privateKey } = deriveTestKey('BTC', 'standard')
const nativePayment = p2wpkh(pubECDSA(privateKey))

function createSegwitSpend({ script, redeemScript }) {
	const transaction = new Transaction()
	transaction.addInput({
		txid: '11'.repeat(32),
		index: 0,
		witnessUtxo: { script, amount: 2000n },
		redeemScript
	})
	transaction.addOutput({ script, amount: 1000n })
	transaction.sign(privateKey)
	transaction.finalize()
	return transaction
}

describe.each(utxo)(
	'$coin: $description',
	({ coin, inputs, outputs, expected }) => {
		it('decodes the id, inputs and outputs', () => {
			const { address } = deriveTestKey(coin, 'adamant')

			expect(
				decodeUtxoTransaction({ network: coin, rawTx: expected.raw })
			).toEqual({
				id: expected.txid,
				isCoinbase: false,
				inputs: inputs.map(({ txid, index, sequence }) => ({
					transactionId: txid,
					outputIndex: index,
					sequence,
					address
				})),
				outputs: outputs.map(output => ({
					...output,
					amount: BigInt(output.amount)
				}))
			})
		})

		it.each([
			['a trailing byte', `${inputs[0].previousTransaction}00`],
			['a missing byte', inputs[0].previousTransaction.slice(0, -2)]
		])('refuses its previous transaction with %s', (_, rawTx) => {
			expect(
				catchErrorCode(() =>
					decodeUtxoTransaction({ network: coin, rawTx })
				)
			).toBe('malformed_transaction')
		})
	}
)

it.each([
	['P2WPKH', nativePayment],
	['P2SH-P2WPKH', p2sh(nativePayment)]
])('infers the address of a %s input', (_, payment) => {
	const rawTx = createSegwitSpend(payment).hex

	expect(
		decodeUtxoTransaction({ network: 'BTC', rawTx }).inputs[0].address
	).toBe(payment.address)
})

it('excludes the witness from the id', () => {
	const transaction = createSegwitSpend(nativePayment)
	const strippedRawTx = bytesToHex(transaction.toBytes(true, false))

	const ids = [transaction.hex, strippedRawTx].map(
		rawTx => decodeUtxoTransaction({ network: 'BTC', rawTx }).id
	)

	expect(ids).toEqual([transaction.id, transaction.id])
})

it('infers no address from a scriptSig without a public key', () => {
	const rawTx = utxo[0].inputs[0].previousTransaction

	expect(
		decodeUtxoTransaction({ network: 'BTC', rawTx }).inputs[0].address
	).toBeNull()
})

it('decodes a Dash coinbase transaction', () => {
	const rawTx = findDashPreviousTransaction(5)

	expect(decodeUtxoTransaction({ network: 'DASH', rawTx })).toMatchObject({
		isCoinbase: true,
		inputs: []
	})
})

it('decodes a Dash Platform withdrawal, which has no inputs', () => {
	const rawTx = findDashPreviousTransaction(9)

	expect(decodeUtxoTransaction({ network: 'DASH', rawTx })).toMatchObject({
		isCoinbase: false,
		inputs: []
	})
})

it.each(['BTC', 'DOGE', 'DASH'])(
	'refuses an input count of 2^32 - 1 on %s',
	network => {
		const rawTx = '01000000feffffffff'

		expect(
			catchErrorCode(() => decodeUtxoTransaction({ network, rawTx }))
		).toBe('malformed_transaction')
	}
)

it.each(['BTC', 'DOGE', 'DASH'])(
	'returns a value or a typed error for any %s input',
	network => {
		const inputs = createHexInputs([
			createSegwitSpend(nativePayment).hex,
			...utxo.flatMap(entry => [
				entry.expected.raw,
				entry.inputs[0].previousTransaction
			])
		])

		fc.assert(
			fc.property(inputs, rawTx => {
				const code = catchErrorCode(() =>
					decodeUtxoTransaction({ network, rawTx })
				)
				expect([null, 'malformed_transaction']).toContain(code)
			}),
			PROPERTY_OPTIONS
		)
	}
)
