import {
	type DecodedUtxoTransaction,
	type UtxoNetwork,
	type UtxoTransaction,
	decodeUtxoTransaction,
	getScriptAddress,
	summarizeUtxoTransaction
} from '@sealpost/core'

import { assertReply } from '../assert-reply'
import { NodeError } from '../node-error'

export type Inclusion = Pick<
	UtxoTransaction,
	'height' | 'blockHash' | 'blockTimeMs'
>

export const POOL_INCLUSION: Inclusion = {
	height: null,
	blockHash: null,
	blockTimeMs: null
}

interface TransactionFields {
	id: string
	inputs: {
		transactionId: string
		outputIndex: number
		address: string | null
		amount?: bigint | null
	}[]
	outputs: DecodedUtxoTransaction['outputs']
}

function calculateFee({ inputs, outputs }: TransactionFields): string | null {
	if (inputs.length === 0) return null
	let fee = 0n
	for (const { amount } of inputs) {
		if (typeof amount !== 'bigint') return null
		fee += amount
	}
	for (const { amount } of outputs) fee -= amount
	// Insight rounds amounts above 2^53, so its outputs can exceed its inputs.
	return fee < 0n ? null : String(fee)
}

export function createUtxoTransaction(
	fields: TransactionFields,
	inclusion: Inclusion
): UtxoTransaction {
	return {
		family: 'utxo',
		id: fields.id,
		...inclusion,
		fee: calculateFee(fields),
		inputs: fields.inputs.map(
			({ transactionId, outputIndex, address, amount }) => ({
				transactionId,
				outputIndex,
				address,
				amount: amount?.toString() ?? null
			})
		),
		outputs: fields.outputs.map(({ address, amount }) => ({
			address,
			amount: String(amount)
		}))
	}
}

/** Nodes also label P2PK and multisig outputs with addresses that cannot spend them, so the script decides. */
export function findOutputAddress(
	network: UtxoNetwork,
	scriptHex: string
): string | null {
	return getScriptAddress(
		network,
		Uint8Array.from(Buffer.from(scriptHex, 'hex'))
	)
}

function readReply<Value>(read: () => Value): Value {
	try {
		return read()
	} catch {
		throw new NodeError(
			'malformed_reply',
			'reply does not hold a raw transaction'
		)
	}
}

/** Throws `malformed_reply`. It cannot yield to the event loop, so the caller bounds the size of `rawTx`. */
export function decodeReplyTransaction(
	network: UtxoNetwork,
	rawTx: string
): DecodedUtxoTransaction {
	return readReply(() => decodeUtxoTransaction({ network, rawTx }))
}

/** Throws `malformed_reply`. */
export function summarizeReplyTransaction(
	network: UtxoNetwork,
	rawTx: string
): ReturnType<typeof summarizeUtxoTransaction> {
	return readReply(() => summarizeUtxoTransaction({ network, rawTx }))
}

export function assertTransactionId(
	transaction: { id: string },
	id: string
): void {
	assertReply(transaction.id === id, 'hold the requested transaction')
}
