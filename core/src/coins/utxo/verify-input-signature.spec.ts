import dashcore from '@dashevo/dashcore-lib'
import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { RawTx, Script } from '@scure/btc-signer/script.js'
import bitcore from 'bitcore-lib'
import dogecore from 'bitcore-lib-doge'

import {
	createOutputs,
	deriveTestKey,
	getRecipient
} from '../test-support/test-wallet'

import { decodeUtxoAddress } from './utxo-address'
import {
	calculateUnsignedId,
	verifyInputSignature
} from './verify-input-signature'

const INPUT_AMOUNT = 300_000_000n

/** Signs with an independent library, as another wallet with the same key does. */
function createRequest(network, scheme, library) {
	const { address, privateKey } = deriveTestKey(network, scheme)
	const outputs = createOutputs([INPUT_AMOUNT, INPUT_AMOUNT])
	const transaction = new library.Transaction()
		.from(
			outputs.map(({ transactionId, outputIndex }) => ({
				txId: transactionId,
				outputIndex,
				script: bytesToHex(decodeUtxoAddress(network, address).script),
				satoshis: Number(INPUT_AMOUNT)
			}))
		)
		.to(getRecipient(network), Number(INPUT_AMOUNT))
		.sign(new library.PrivateKey(bytesToHex(privateKey)))
	return {
		network,
		rawTx: transaction.uncheckedSerialize(),
		ownAddress: address,
		output: outputs[1]
	}
}

function alterTransaction(request, alterFields) {
	const fields = RawTx.decode(hexToBytes(request.rawTx))
	alterFields(fields)
	return { ...request, rawTx: bytesToHex(RawTx.encode(fields)) }
}

const lowerAmount = fields => (fields.outputs[0].amount -= 1n)

describe.each([
	['BTC', 'standard', bitcore],
	['BTC', 'adamant', bitcore],
	['DOGE', 'standard', dogecore],
	['DASH', 'standard', dashcore]
])('%s with the %s key', (network, scheme, library) => {
	const request = createRequest(network, scheme, library)

	it('accepts the signature of another wallet', () => {
		expect(verifyInputSignature(request)).toBe(true)
	})

	it('refuses a transaction whose output changed after signing', () => {
		expect(
			verifyInputSignature(alterTransaction(request, lowerAmount))
		).toBe(false)
	})

	it('refuses a valid signature of another key', () => {
		const ownAddress = getRecipient(network)

		expect(verifyInputSignature({ ...request, ownAddress })).toBe(false)
	})

	it('refuses a transaction that does not spend the output', () => {
		const output = { ...request.output, outputIndex: 1 }

		expect(verifyInputSignature({ ...request, output })).toBe(false)
	})
})

it('refuses a SegWit transaction without its witness', () => {
	const request = alterTransaction(
		createRequest('BTC', 'standard', bitcore),
		fields =>
			Object.assign(fields, { segwitFlag: false, witnesses: undefined })
	)

	expect(verifyInputSignature(request)).toBe(false)
})

it('refuses a signature that is not DER', () => {
	const request = alterTransaction(
		createRequest('DOGE', 'standard', dogecore),
		({ inputs: [, input] }) => {
			const [, publicKey] = Script.decode(input.finalScriptSig)
			input.finalScriptSig = Script.encode([
				Uint8Array.of(7, 1),
				publicKey
			])
		}
	)

	expect(verifyInputSignature(request)).toBe(false)
})

describe('calculateUnsignedId', () => {
	const request = createRequest('DOGE', 'standard', dogecore)

	it('ignores the input scripts', () => {
		const malleated = alterTransaction(request, ({ inputs: [input] }) => {
			input.finalScriptSig = Uint8Array.of(0, ...input.finalScriptSig)
		})

		expect(calculateUnsignedId(malleated)).toBe(
			calculateUnsignedId(request)
		)
	})

	it('covers the outputs', () => {
		expect(
			calculateUnsignedId(alterTransaction(request, lowerAmount))
		).not.toBe(calculateUnsignedId(request))
	})
})
