import { Transaction, Wallet, keccak256 } from 'ethers'
import fc from 'fast-check'

import vectors from '../../../fixtures/coins.json'
import { PROPERTY_OPTIONS, createHexInputs } from '../test-support/arbitraries'
import { catchErrorCode } from '../test-support/catch-error-code'
import { deriveTestKey } from '../test-support/test-wallet'

import { decodeEthereumTransaction } from './decode-ethereum-transaction'

const { ethereum } = vectors.transactions
const { recipient } = ethereum[0]
const wallet = new Wallet(vectors.accounts[0].standard.ETH.privateKey)
const COMMON_FIELDS = {
	to: recipient,
	nonce: 7,
	value: 5n,
	gasLimit: 90_000n,
	chainId: 1n
}
const FEE_FIELDS = { maxFeePerGas: 9n, maxPriorityFeePerGas: 9n }

const signWithEthers = fields =>
	wallet.signTransaction({ ...COMMON_FIELDS, ...fields })

it.each(ethereum)('decodes the $coin vector', entry => {
	const { coin, expected } = entry
	const amount = BigInt(entry.amountBaseUnits)

	expect(decodeEthereumTransaction(expected.raw)).toEqual({
		id: expected.hash,
		chainId: 1n,
		from: deriveTestKey('ETH', 'adamant').address,
		nonce: entry.nonce,
		to: expected.to,
		value: BigInt(expected.value),
		data: expected.data,
		gasLimit: BigInt(entry.gasLimit),
		maxFeePerGas: BigInt(entry.maxFeePerGas),
		maxPriorityFeePerGas: BigInt(entry.maxPriorityFeePerGas),
		tokenTransfer:
			coin === 'ETH' ? null : { coin, to: entry.recipient, amount }
	})
})

it.each([
	{ type: 0, gasPrice: 9n },
	{
		type: 1,
		gasPrice: 9n,
		accessList: [{ address: recipient, storageKeys: [] }]
	},
	{ type: 2, ...FEE_FIELDS },
	{
		type: 3,
		...FEE_FIELDS,
		maxFeePerBlobGas: 1n,
		blobVersionedHashes: [`0x01${'00'.repeat(31)}`]
	},
	{
		type: 4,
		...FEE_FIELDS,
		authorizationList: [
			wallet.authorizeSync({ address: recipient, chainId: 1n, nonce: 0 })
		]
	}
])('decodes a type $type transaction that ethers signed', async fields => {
	const rawTx = await signWithEthers(fields)

	expect(decodeEthereumTransaction(rawTx)).toMatchObject({
		...COMMON_FIELDS,
		...FEE_FIELDS,
		id: keccak256(rawTx),
		from: wallet.address
	})
})

it.each([
	[0n, null],
	[137n, 137n]
])('reports the signed chain id %s as %s', async (chainId, expected) => {
	const rawTx = await signWithEthers({ type: 0, gasPrice: 9n, chainId })

	expect(decodeEthereumTransaction(rawTx).chainId).toBe(expected)
})

it('has no recipient for a contract creation', async () => {
	const rawTx = await signWithEthers({
		...FEE_FIELDS,
		to: null,
		data: '0x00'
	})

	expect(decodeEthereumTransaction(rawTx).to).toBeNull()
})

it('reports no token transfer for a call of an unsupported contract', async () => {
	const rawTx = await signWithEthers({
		...FEE_FIELDS,
		data: ethereum[1].expected.data
	})

	expect(decodeEthereumTransaction(rawTx).tokenTransfer).toBeNull()
})

it.each([
	[
		'no signature',
		Transaction.from(ethereum[0].expected.raw).unsignedSerialized
	],
	['no 0x prefix', ethereum[0].expected.raw.slice(2)],
	['a trailing byte', `${ethereum[0].expected.raw}00`]
])('refuses a transaction with %s', (_, rawTx) => {
	expect(catchErrorCode(() => decodeEthereumTransaction(rawTx))).toBe(
		'malformed_transaction'
	)
})

it('returns the hash of the given bytes or a typed error for any input', () => {
	const inputs = createHexInputs(ethereum.map(entry => entry.expected.raw))

	fc.assert(
		fc.property(inputs, rawTx => {
			const code = catchErrorCode(() => {
				expect(decodeEthereumTransaction(rawTx).id).toBe(
					keccak256(rawTx)
				)
			})
			expect([null, 'malformed_transaction']).toContain(code)
		}),
		PROPERTY_OPTIONS
	)
})
