import { z } from 'zod'

import { reportedAdmTransactionSchema } from '../adamant/transaction.schema'

import {
	addressSchema,
	baseUnitsSchema,
	heightSchema,
	transactionIdSchema,
	unixTimeMsSchema
} from './primitive.schema'

const inclusionFields = {
	/** Lower-case hexadecimal; with `0x` on Ethereum. */
	id: transactionIdSchema,
	/** `null` while the transaction is in the pool. */
	height: heightSchema.nullable(),
	blockHash: z.string().nullable(),
	blockTimeMs: unixTimeMsSchema.int().nullable(),
	/** The paid fee; `null` when the node does not report it. */
	fee: baseUnitsSchema.nullable()
}

export const utxoTransactionSchema = z.object({
	family: z.literal('utxo'),
	...inclusionFields,
	/** Empty for a coinbase transaction. */
	inputs: z.array(
		z.object({
			transactionId: transactionIdSchema,
			outputIndex: z.int().nonnegative(),
			address: addressSchema.nullable(),
			amount: baseUnitsSchema.nullable()
		})
	),
	outputs: z.array(
		z.object({ address: addressSchema.nullable(), amount: baseUnitsSchema })
	)
})
export type UtxoTransaction = z.infer<typeof utxoTransactionSchema>

/** Every address is in EIP-55 form. */
export const ethereumTransactionSchema = z.object({
	family: z.literal('ethereum'),
	...inclusionFields,
	from: addressSchema,
	to: addressSchema.nullable(),
	value: baseUnitsSchema,
	nonce: z.int().nonnegative(),
	/** The receipt's status; `null` in the pool. */
	isSuccessful: z.boolean().nullable(),
	/**
	 * The `Transfer` logs of supported tokens. A pending or reverted transaction
	 * has no logs, so it lists the transfer that its call data requests.
	 */
	tokenTransfers: z.array(
		z.object({
			contract: addressSchema,
			from: addressSchema,
			to: addressSchema,
			amount: baseUnitsSchema
		})
	)
})
export type EthereumTransaction = z.infer<typeof ethereumTransactionSchema>

export const coinTransactionSchema = z.discriminatedUnion('family', [
	utxoTransactionSchema,
	ethereumTransactionSchema
])
export type CoinTransaction = z.infer<typeof coinTransactionSchema>

/** An ADM transaction keeps the node's JSON form, so it has no `family`. */
export const chainTransactionSchema = z.union([
	reportedAdmTransactionSchema,
	coinTransactionSchema
])
export type ChainTransaction = z.infer<typeof chainTransactionSchema>

export function isAdmTransaction(
	transaction: ChainTransaction
): transaction is Exclude<ChainTransaction, CoinTransaction> {
	return !('family' in transaction)
}
