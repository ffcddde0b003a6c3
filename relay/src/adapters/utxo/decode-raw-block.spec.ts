import { decodeUtxoTransaction } from '@sealpost/core'
import fc from 'fast-check'

import { NodeError } from '../node-error'

import { decodeRawBlock } from './decode-raw-block'
import {
	BLOCK_HASH,
	BLOCK_TIME,
	COINBASE_TRANSACTION,
	PREVIOUS_HASH,
	createRawBlock,
	listVectors
} from './test-support/utxo-vectors'

/** A P2WPKH spend with the generator point as its public key. */
const SEGWIT_TRANSACTION = [
	'020000000001',
	`01${'11'.repeat(32)}0000000000fdffffff`,
	`01e803000000000000160014${'22'.repeat(20)}`,
	`0247${'30'.repeat(71)}210279be667ef9dcbbac55a06295ce870b07029bfcdb2dce28d959f2815b16f81798`,
	'00000000'
].join('')

const listRawTransactions = network => [
	COINBASE_TRANSACTION,
	...(network === 'BTC' ? [SEGWIT_TRANSACTION] : []),
	...listVectors(network).flatMap(({ inputs, expected }) => [
		inputs[0].previousTransaction,
		expected.raw
	])
]
const decodeBlock = (network, rawBlock) =>
	decodeRawBlock({ network, height: 7, hash: BLOCK_HASH, rawBlock })

it('reads the previous hash and the time from the header', async () => {
	expect(
		await decodeBlock('BTC', createRawBlock([COINBASE_TRANSACTION]))
	).toMatchObject({
		previousHash: PREVIOUS_HASH,
		transactions: [
			{ height: 7, blockTimeMs: BLOCK_TIME * 1000, inputs: [] }
		]
	})
})

it.each([
	['BTC', 'legacy and SegWit'],
	['DASH', 'ordinary and special']
])('splits a %s block into its %s transactions', async network => {
	const rawTransactions = listRawTransactions(network)

	const { transactions } = await decodeBlock(
		network,
		createRawBlock(rawTransactions)
	)

	expect(transactions.map(({ id }) => id)).toEqual(
		rawTransactions.map(
			rawTx => decodeUtxoTransaction({ network, rawTx }).id
		)
	)
})

it('names a SegWit sender and leaves the amounts that a block lacks null', async () => {
	const { transactions } = await decodeBlock(
		'BTC',
		createRawBlock([SEGWIT_TRANSACTION])
	)

	expect(transactions[0]).toMatchObject({
		fee: null,
		inputs: [
			{
				address: 'bc1qw508d6qejxtdg4y5r3zarvary0c5xw7kv8f3t4',
				amount: null
			}
		]
	})
})

it('reads a transaction count of more than one byte', async () => {
	const { transactions } = await decodeBlock(
		'BTC',
		createRawBlock(Array(300).fill(COINBASE_TRANSACTION))
	)

	expect(transactions).toHaveLength(300)
})

it('rejects trailing bytes', async () => {
	await expect(
		decodeBlock('BTC', `${createRawBlock([COINBASE_TRANSACTION])}00`)
	).rejects.toMatchObject({ kind: 'malformed_reply' })
})

describe.each(['BTC', 'DASH'])('a corrupt %s block', network => {
	const bytes = Buffer.from(
		createRawBlock(listRawTransactions(network)),
		'hex'
	)
	const byteIndex = fc.noBias(fc.nat(bytes.length - 1))
	const options = { seed: 20170902, numRuns: 100 }

	it('is rejected when it is truncated', () =>
		fc.assert(
			fc.asyncProperty(byteIndex, length =>
				expect(
					decodeBlock(network, bytes.toString('hex', 0, length))
				).rejects.toMatchObject({ kind: 'malformed_reply' })
			),
			options
		))

	it('causes no exception other than NodeError', () =>
		fc.assert(
			fc.asyncProperty(byteIndex, fc.nat(255), (index, byte) => {
				const corruptBytes = Buffer.from(bytes).fill(
					byte,
					index,
					index + 1
				)
				return decodeBlock(network, corruptBytes.toString('hex')).then(
					() => true,
					error => error instanceof NodeError
				)
			}),
			options
		))
})
