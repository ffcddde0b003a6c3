import vectors from '../../../fixtures/coins.json'
import { catchErrorCode } from '../test-support/catch-error-code'
import { deriveTestKey } from '../test-support/test-wallet'

import { signEthereumTransaction } from './sign-ethereum-transaction'
import { createTransferCall } from './transfer-call'

const { ethereum } = vectors.transactions
const { privateKey } = deriveTestKey('ETH', 'adamant')

const createRequest = entry => ({
	call: createTransferCall({
		...entry,
		amount: BigInt(entry.amountBaseUnits)
	}),
	fee: {
		gasLimit: BigInt(entry.gasLimit),
		maxFeePerGas: BigInt(entry.maxFeePerGas),
		maxPriorityFeePerGas: BigInt(entry.maxPriorityFeePerGas)
	},
	nonce: entry.nonce,
	privateKey
})

it.each(ethereum)('reproduces the $coin vector', entry => {
	expect(signEthereumTransaction(createRequest(entry))).toEqual({
		id: entry.expected.hash,
		rawTx: entry.expected.raw
	})
})

it.each([
	['an implausibly high nonce', { nonce: 1_000_000 }],
	[
		'a gas limit below the intrinsic cost of the call data',
		{ gasLimit: '21000' }
	]
])('refuses %s', (_, fault) => {
	const request = createRequest({ ...ethereum[1], ...fault })

	expect(catchErrorCode(() => signEthereumTransaction(request))).toBe(
		'malformed_transaction'
	)
})
