import { decodeUtxoAddress, decodeUtxoTransaction } from '@sealpost/core'

import vectors from '../../../../../core/fixtures/coins.json'

export const BLOCK_HASH = 'b1'.repeat(32)
export const PREVIOUS_HASH = '00'.repeat(31) + 'a0'
export const BLOCK_TIME = 1_799_530_000

export const COINBASE_TRANSACTION = `0100000001${'00'.repeat(32)}ffffffff0151ffffffff0100f2052a01000000015100000000`

export const listVectors = network =>
	vectors.transactions.utxo.filter(({ coin }) => coin === network)

export const getScriptHex = (network, address) =>
	Buffer.from(decodeUtxoAddress(network, address).script).toString('hex')

/** A signed transaction of the test vectors, decoded, with its sender and input amounts. */
export function getPayment(network) {
	const [vector] = listVectors(network)
	const rawTx = vector.expected.raw
	const { id, inputs, outputs } = decodeUtxoTransaction({ network, rawTx })
	return {
		id,
		rawTx,
		sender: inputs[0].address,
		fee: vector.fee,
		inputs: inputs.map((input, index) => ({
			...input,
			amount: BigInt(vector.inputs[index].amount),
			previousTransaction: vector.inputs[index].previousTransaction
		})),
		outputs
	}
}

/** `payment` as the relay protocol reports it, mined at `height`. */
export function describeMinedPayment({ id, fee, inputs, outputs }, height) {
	return {
		family: 'utxo',
		id,
		height,
		blockHash: BLOCK_HASH,
		blockTimeMs: BLOCK_TIME * 1000,
		fee,
		inputs: inputs.map(
			({ transactionId, outputIndex, address, amount }) => ({
				transactionId,
				outputIndex,
				address,
				amount: String(amount)
			})
		),
		outputs: outputs.map(({ address, amount }) => ({
			address,
			amount: String(amount)
		}))
	}
}

export function createRawBlock(rawTransactions: string[]) {
	const header = Buffer.alloc(80)
	Buffer.from(PREVIOUS_HASH, 'hex').reverse().copy(header, 4)
	header.writeUInt32LE(BLOCK_TIME, 68)
	const { length } = rawTransactions
	const count = Buffer.from(
		length < 0xfd ? [length] : [0xfd, length % 256, length >> 8]
	)
	return (
		header.toString('hex') +
		count.toString('hex') +
		rawTransactions.join('')
	)
}
