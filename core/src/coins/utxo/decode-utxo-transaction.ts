import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import {
	BTCArray,
	RawInput,
	RawOldTx,
	RawOutput,
	RawTx,
	VarBytes
} from '@scure/btc-signer/script.js'
import { sha256x2 } from '@scure/btc-signer/utils.js'
import * as packed from 'micro-packed'

import { CoinError } from '../coin-error'
import type { UtxoNetwork } from '../coin.constant'

import { getInputAddress } from './get-input-address'
import { getScriptAddress } from './utxo-address'
import type { Outpoint } from './utxo.type'

interface DecodedUtxoInput extends Outpoint {
	sequence: number
	/**
	 * Inferred from the public key in the scriptSig or witness. The id does not
	 * cover the witness, so only the previous output proves a SegWit sender.
	 */
	address: string | null
}

export interface DecodedUtxoTransaction {
	id: string
	isCoinbase: boolean
	/** Empty for a coinbase transaction and for a Dash Platform withdrawal. */
	inputs: DecodedUtxoInput[]
	outputs: { address: string | null; amount: bigint }[]
}

export interface TransactionFields {
	inputs: packed.UnwrapCoder<typeof RawInput>[]
	outputs: packed.UnwrapCoder<typeof RawOutput>[]
	witnesses?: Uint8Array[][]
	/** The serialization that the id covers. */
	hashedBytes: Uint8Array
}

const COINBASE_TRANSACTION_ID = '0'.repeat(64)
const COINBASE_OUTPUT_INDEX = 0xffffffff
const DASH_SPECIAL_VERSION = 3

/** DIP-2. The input count can be 0, which the Bitcoin format reads as a SegWit marker. */
export const dashTransactionCoder = packed.struct({
	version: packed.U16LE,
	type: packed.U16LE,
	inputs: BTCArray(RawInput),
	outputs: BTCArray(RawOutput),
	lockTime: packed.U32LE,
	trailer: packed.bytes(null)
})

function readDashFields(bytes: Uint8Array): TransactionFields {
	const { version, type, inputs, outputs, trailer } =
		dashTransactionCoder.decode(bytes)
	const hasPayload = version >= DASH_SPECIAL_VERSION && type !== 0
	const trailerCoder = hasPayload ? VarBytes : packed.bytes(0)
	// Throws on a truncated payload and on trailing bytes.
	trailerCoder.decode(trailer)
	return { inputs, outputs, hashedBytes: bytes }
}

function readBitcoinFields(bytes: Uint8Array): TransactionFields {
	const { version, segwitFlag, inputs, outputs, witnesses, lockTime } =
		RawTx.decode(bytes)
	const hashedBytes = segwitFlag
		? RawOldTx.encode({ version, inputs, outputs, lockTime })
		: bytes
	return { inputs, outputs, witnesses, hashedBytes }
}

export function readFields(
	network: UtxoNetwork,
	rawTx: string
): TransactionFields {
	try {
		const bytes = hexToBytes(rawTx)
		if (network === 'BTC') return readBitcoinFields(bytes)
		if (network === 'DASH') return readDashFields(bytes)
		return { ...RawOldTx.decode(bytes), hashedBytes: bytes }
	} catch (cause) {
		const message = `rawTx of length ${rawTx.length} is not a ${network} transaction`
		throw new CoinError('malformed_transaction', message, { cause })
	}
}

function calculateId({ hashedBytes }: TransactionFields): string {
	return bytesToHex(sha256x2(hashedBytes).reverse())
}

/** Like `decodeUtxoTransaction`, without the cost of deriving an address for each input and output. */
export function summarizeUtxoTransaction(request: {
	network: UtxoNetwork
	rawTx: string
}): { id: string; outputAmounts: bigint[] } {
	const fields = readFields(request.network, request.rawTx)
	return {
		id: calculateId(fields),
		outputAmounts: fields.outputs.map(({ amount }) => amount)
	}
}

/** Throws `malformed_transaction`. Does not verify signatures. */
export function decodeUtxoTransaction(request: {
	network: UtxoNetwork
	rawTx: string
}): DecodedUtxoTransaction {
	const { network, rawTx } = request
	const fields = readFields(network, rawTx)
	const inputs = fields.inputs.map((input, inputIndex) => ({
		transactionId: bytesToHex(input.txid),
		outputIndex: input.index,
		sequence: input.sequence,
		address: getInputAddress(
			network,
			input.finalScriptSig,
			fields.witnesses?.[inputIndex] ?? []
		)
	}))
	const isCoinbase =
		inputs.length === 1 &&
		inputs[0]?.transactionId === COINBASE_TRANSACTION_ID &&
		inputs[0].outputIndex === COINBASE_OUTPUT_INDEX
	return {
		id: calculateId(fields),
		isCoinbase,
		inputs: isCoinbase ? [] : inputs,
		outputs: fields.outputs.map(({ script, amount }) => ({
			address: getScriptAddress(network, script),
			amount
		}))
	}
}
