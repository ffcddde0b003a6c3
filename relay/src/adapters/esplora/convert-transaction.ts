import type { UtxoTransaction } from '@sealpost/core'

import { mapInSlices } from '../coins/iterate'
import { parseReplyValue } from '../parse-json-reply'
import {
	createUtxoTransaction,
	findOutputAddress
} from '../utxo/create-utxo-transaction'

import { transactionSchema } from './esplora-reply.schema'

function convertOutput(output: { scriptpubkey: string; value: bigint }) {
	return {
		address: findOutputAddress('BTC', output.scriptpubkey),
		amount: output.value
	}
}

/** Rejects with `malformed_reply` unless `reply` is a transaction in Esplora's JSON form. */
export async function convertTransaction(
	reply: unknown
): Promise<UtxoTransaction> {
	const { txid, vin, vout, status } = parseReplyValue(
		reply,
		transactionSchema
	)
	const inputs = await mapInSlices(
		vin.filter(input => !input.is_coinbase),
		input => ({
			transactionId: input.txid,
			outputIndex: input.vout,
			...convertOutput(input.prevout)
		})
	)
	const outputs = await mapInSlices(vout, convertOutput)
	return createUtxoTransaction({ id: txid, inputs, outputs }, status)
}
