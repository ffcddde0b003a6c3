import { secp256k1 } from '@noble/curves/secp256k1.js'
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js'
import { OutScript, SigHash, Transaction } from '@scure/btc-signer'
import { hash160, sha256x2 } from '@scure/btc-signer/utils.js'
import * as packed from 'micro-packed'

import type { UtxoNetwork } from '../coin.constant'

import {
	type TransactionFields,
	dashTransactionCoder,
	readFields
} from './decode-utxo-transaction'
import { getInputAddress, readStack } from './get-input-address'
import { decodeUtxoAddress } from './utxo-address'
import type { UnspentOutput } from './utxo.type'

const EMPTY_SCRIPT = new Uint8Array()

/** The Dash format also reads a Bitcoin or Dogecoin transaction without its witness. */
function replaceInputScripts(
	{ hashedBytes }: TransactionFields,
	getScript: (inputIndex: number) => Uint8Array
): Uint8Array {
	const transaction = dashTransactionCoder.decode(hashedBytes)
	return dashTransactionCoder.encode({
		...transaction,
		inputs: transaction.inputs.map((input, inputIndex) => ({
			...input,
			finalScriptSig: getScript(inputIndex)
		}))
	})
}

/** The library's legacy hash is private, and omits the payload of a Dash special transaction. */
function calculateLegacyHash(
	fields: TransactionFields,
	inputIndex: number,
	scriptCode: Uint8Array
): Uint8Array {
	const bytes = replaceInputScripts(fields, index =>
		index === inputIndex ? scriptCode : EMPTY_SCRIPT
	)
	return sha256x2(concatBytes(bytes, packed.U32LE.encode(SigHash.ALL)))
}

function calculateSegwitHash(
	{ hashedBytes }: TransactionFields,
	inputIndex: number,
	scriptCode: Uint8Array,
	amount: bigint
): Uint8Array {
	return Transaction.fromRaw(hashedBytes, {
		allowUnknownVersion: true,
		allowUnknownOutputs: true,
		disableScriptCheck: true
	}).preimageWitnessV0(inputIndex, scriptCode, SigHash.ALL, amount)
}

/**
 * Whether `rawTx` spends `output` with a `SIGHASH_ALL` signature of the key of
 * `ownAddress`, which is P2PKH or P2WPKH. Such a signature covers all inputs and
 * outputs. Throws `malformed_transaction`.
 */
export function verifyInputSignature(request: {
	network: UtxoNetwork
	rawTx: string
	ownAddress: string
	output: UnspentOutput
}): boolean {
	const { network, rawTx, ownAddress, output } = request
	const fields = readFields(network, rawTx)
	const inputIndex = fields.inputs.findIndex(
		({ txid, index }) =>
			bytesToHex(txid) === output.transactionId &&
			index === output.outputIndex
	)
	const scriptSig = fields.inputs[inputIndex]?.finalScriptSig
	const witness = fields.witnesses?.[inputIndex] ?? []
	if (
		!scriptSig ||
		getInputAddress(network, scriptSig, witness) !== ownAddress
	)
		return false

	const isSegwit = decodeUtxoAddress(network, ownAddress).type === 'wpkh'
	const [signature, publicKey] = isSegwit ? witness : readStack(scriptSig)
	if (
		!(signature instanceof Uint8Array) ||
		!(publicKey instanceof Uint8Array) ||
		signature.at(-1) !== SigHash.ALL
	)
		return false
	const scriptCode = OutScript.encode({
		type: 'pkh',
		hash: hash160(publicKey)
	})
	const hash = isSegwit
		? calculateSegwitHash(fields, inputIndex, scriptCode, output.amount)
		: calculateLegacyHash(fields, inputIndex, scriptCode)
	// A high S value is not relayed, but is valid in a block.
	return secp256k1.verify(signature.slice(0, -1), hash, publicKey, {
		format: 'der',
		prehash: false,
		lowS: false
	})
}

/**
 * The hash of `rawTx` without its input scripts. Anyone can re-encode those and
 * so change the transaction id, but not this value. Throws `malformed_transaction`.
 */
export function calculateUnsignedId(request: {
	network: UtxoNetwork
	rawTx: string
}): string {
	const fields = readFields(request.network, request.rawTx)
	return bytesToHex(sha256x2(replaceInputScripts(fields, () => EMPTY_SCRIPT)))
}
