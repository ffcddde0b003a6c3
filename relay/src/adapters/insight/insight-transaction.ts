import {
	type UtxoTransaction,
	addressSchema,
	heightSchema
} from '@sealpost/core'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import { mapInSlices } from '../coins/iterate'
import {
	type Inclusion,
	POOL_INCLUSION,
	createUtxoTransaction,
	findOutputAddress
} from '../utxo/create-utxo-transaction'
import {
	amountSchema,
	blockTimeSchema,
	bytesSchema,
	coinAmountSchema,
	hashSchema,
	outputIndexSchema
} from '../utxo/utxo-reply.schema'

const inputSchema = z.union([
	z.object({ coinbase: z.string() }),
	z.object({
		txid: hashSchema,
		vout: outputIndexSchema,
		addr: addressSchema.nullish(),
		valueSat: amountSchema.nullish()
	})
])

const outputSchema = z.object({
	value: coinAmountSchema,
	scriptPubKey: z.object({ hex: bytesSchema })
})

export const transactionSchema = z.object({
	txid: hashSchema,
	vin: z.array(inputSchema).min(1),
	vout: z.array(outputSchema).min(1),
	blockhash: hashSchema.nullish(),
	/** -1 in the pool; older versions omit it. */
	blockheight: z.int().nullish(),
	/** At most 0 in the pool and in a block outside the main chain. */
	confirmations: z.int().nullish(),
	blocktime: blockTimeSchema.nullish(),
	time: blockTimeSchema.nullish()
})
type InsightTransaction = z.infer<typeof transactionSchema>

export const tipSchema = z
	.object({ info: z.object({ blocks: heightSchema }) })
	.transform(({ info }) => info.blocks)

/** `null` for the pool. Older versions report only `confirmations`. */
export function calculateHeight(
	{
		height,
		confirmations
	}: { height?: number | null; confirmations?: number | null },
	tipHeight: number
): number | null {
	if (!confirmations || confirmations < 0) return null
	const calculatedHeight = height ?? tipHeight - confirmations + 1
	assertReply(calculatedHeight >= 0, 'hold a height within the chain')
	return calculatedHeight
}

export function getInclusion(
	transaction: InsightTransaction,
	tipHeight: number
): Inclusion {
	const { blockhash, blockheight, confirmations } = transaction
	const height = calculateHeight(
		{ height: blockheight, confirmations },
		tipHeight
	)
	if (height === null) return POOL_INCLUSION
	assertReply(
		typeof blockhash === 'string',
		'name the block of a confirmed transaction'
	)
	return {
		height,
		blockHash: blockhash,
		blockTimeMs: transaction.blocktime ?? transaction.time ?? null
	}
}

export async function convertTransaction(
	{ txid, vin, vout }: InsightTransaction,
	inclusion: Inclusion
): Promise<UtxoTransaction> {
	const inputs = vin
		.filter(input => 'txid' in input)
		.map(input => ({
			transactionId: input.txid,
			outputIndex: input.vout,
			address: input.addr ?? null,
			amount: input.valueSat
		}))
	const outputs = await mapInSlices(vout, ({ value, scriptPubKey }) => ({
		address: findOutputAddress('DOGE', scriptPubKey.hex),
		amount: value
	}))
	return createUtxoTransaction({ id: txid, inputs, outputs }, inclusion)
}
