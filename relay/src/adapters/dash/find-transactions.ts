import { type UtxoTransaction, addressSchema } from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import { type JsonRpc, type RpcReply, parseResult } from '../coins/json-rpc'
import {
	type Inclusion,
	POOL_INCLUSION,
	assertTransactionId,
	createUtxoTransaction,
	decodeReplyTransaction
} from '../utxo/create-utxo-transaction'
import {
	amountSchema,
	blockTimeSchema,
	bytesSchema,
	hashSchema
} from '../utxo/utxo-reply.schema'

/** The consensus limit since DIP-1. It bounds the time for which a reply occupies the event loop. */
const MAX_TRANSACTION_BYTES = 100_000
const NOT_FOUND_CODE = -5
/** A node without a complete transaction index sends the same code with another message. */
const ABSENCE_PATTERN = /^No such mempool or blockchain transaction/

const verboseTransactionSchema = z.object({
	hex: bytesSchema.max(2 * MAX_TRANSACTION_BYTES),
	/** The fields exist with `spentindex=1`. */
	vin: z.array(
		z.object({
			address: addressSchema.optional(),
			valueSat: amountSchema.optional()
		})
	),
	blockhash: hashSchema.optional(),
	/** -1 in a block outside the main chain. */
	height: z.int().optional(),
	time: blockTimeSchema.optional()
})

function isAbsence({ error }: RpcReply): boolean {
	return error?.code === NOT_FOUND_CODE && ABSENCE_PATTERN.test(error.message)
}

function getInclusion({
	blockhash,
	height,
	time
}: z.infer<typeof verboseTransactionSchema>): Inclusion {
	if (blockhash === undefined) return POOL_INCLUSION
	assertReply(height !== undefined, 'hold the height of a mined transaction')
	return height < 0
		? POOL_INCLUSION
		: { height, blockHash: blockhash, blockTimeMs: time ?? null }
}

function convertReply(reply: RpcReply, id: string): UtxoTransaction {
	const verbose = parseResult(reply, verboseTransactionSchema)
	const decoded = decodeReplyTransaction('DASH', verbose.hex)
	assertTransactionId(decoded, id)
	const inputs = decoded.inputs.map((input, index) => ({
		...input,
		address: verbose.vin[index]?.address ?? input.address,
		amount: verbose.vin[index]?.valueSat
	}))
	return createUtxoTransaction({ ...decoded, inputs }, getInclusion(verbose))
}

/** The transactions in the order of `ids`, with `null` for an unknown one. */
export async function findTransactions(
	rpc: JsonRpc,
	ids: readonly string[]
): Promise<(UtxoTransaction | null)[]> {
	const replies = await rpc.sendBatch(
		ids.map(id => ['getrawtransaction', id, true])
	)
	return mapInSlices(replies.entries(), ([index, reply]) =>
		isAbsence(reply) ? null : convertReply(reply, ids[index] ?? '')
	)
}

export async function findRawTransaction(
	rpc: JsonRpc,
	id: string
): Promise<string | null> {
	const reply = await rpc.sendCall(['getrawtransaction', id, false])
	return isAbsence(reply) ? null : parseResult(reply, bytesSchema)
}
