import { heightSchema } from '@sealpost/core'
import { z } from 'zod'

import { type Inclusion, POOL_INCLUSION } from '../utxo/create-utxo-transaction'
import {
	amountSchema,
	blockTimeSchema,
	bytesSchema,
	hashSchema,
	outputIndexSchema
} from '../utxo/utxo-reply.schema'

export const statusSchema = z
	.discriminatedUnion('confirmed', [
		z.object({ confirmed: z.literal(false) }),
		z.object({
			confirmed: z.literal(true),
			block_height: heightSchema,
			block_hash: hashSchema,
			block_time: blockTimeSchema
		})
	])
	.transform((status): Inclusion =>
		status.confirmed
			? {
					height: status.block_height,
					blockHash: status.block_hash,
					blockTimeMs: status.block_time
				}
			: POOL_INCLUSION
	)

const outputSchema = z.object({
	scriptpubkey: bytesSchema,
	value: amountSchema
})

const inputSchema = z.discriminatedUnion('is_coinbase', [
	z.object({ is_coinbase: z.literal(true) }),
	z.object({
		is_coinbase: z.literal(false),
		txid: hashSchema,
		vout: outputIndexSchema,
		prevout: outputSchema
	})
])

export const transactionSchema = z.object({
	txid: hashSchema,
	vin: z.array(inputSchema).min(1),
	vout: z.array(outputSchema).min(1),
	status: statusSchema
})

const balanceChangeSchema = z
	.object({ funded_txo_sum: amountSchema, spent_txo_sum: amountSchema })
	.transform(sums => sums.funded_txo_sum - sums.spent_txo_sum)

export const balanceSchema = z
	.object({
		chain_stats: balanceChangeSchema,
		mempool_stats: balanceChangeSchema
	})
	.transform(stats => ({
		confirmed: stats.chain_stats,
		poolChange: stats.mempool_stats
	}))

export const unspentOutputSchema = z
	.object({
		txid: hashSchema,
		vout: outputIndexSchema,
		value: amountSchema,
		status: statusSchema
	})
	.transform(({ txid, vout, value, status }) => ({
		transactionId: txid,
		outputIndex: vout,
		amount: String(value),
		height: status.height
	}))
