import { z } from 'zod'

import { reportedAdmTransactionSchema } from '../adamant/transaction.schema'

import {
	chainTransactionSchema,
	coinTransactionSchema
} from './chain-transaction.schema'
import { nodeHealthSchema } from './node-health.schema'
import {
	addressSchema,
	baseUnitsSchema,
	heightSchema,
	hexSchema,
	publicKeySchema,
	transactionIdSchema
} from './primitive.schema'

const addressParamsSchema = z.object({ address: addressSchema })
const idParamsSchema = z.object({ id: transactionIdSchema })

/**
 * The closed list of reads. Every `height` in a result is the serving node's
 * height, read before the data.
 */
export const QUERY_SCHEMAS = {
	/** Every coin. */
	balance: {
		params: addressParamsSchema,
		result: z.object({
			confirmed: baseUnitsSchema,
			/** `confirmed` after the pool transactions that the node accounts for. */
			unconfirmed: baseUnitsSchema,
			height: heightSchema
		})
	},
	/** Every coin. `transaction` is `null` when it is in no pool and no block. */
	transaction: {
		params: idParamsSchema,
		result: z.object({
			transaction: chainTransactionSchema.nullable(),
			height: heightSchema
		})
	},
	/**
	 * ADM. The newest part of a height range, in whole blocks: the result holds
	 * every confirmed transaction of `address` from its `fromHeight` to its
	 * `toHeight`, inclusive and newest first. The requested range is complete
	 * when the result's `fromHeight` equals the requested one.
	 */
	history_range: {
		params: z.object({
			address: addressSchema,
			fromHeight: heightSchema,
			/** Defaults to, and is capped at, the serving node's height. */
			toHeight: heightSchema.optional()
		}),
		result: z.object({
			transactions: z.array(reportedAdmTransactionSchema),
			fromHeight: heightSchema,
			toHeight: heightSchema,
			/** Transactions of the requested range below the result's `fromHeight`. */
			remainingCount: z.int().nonnegative(),
			height: heightSchema
		})
	},
	/** ADM. Transactions of `address` that wait in the node's pool. */
	pool_transactions: {
		params: addressParamsSchema,
		result: z.object({
			transactions: z.array(reportedAdmTransactionSchema)
		})
	},
	/** ADM. */
	public_key: {
		params: addressParamsSchema,
		result: z.object({
			publicKey: publicKeySchema.nullable(),
			isKnownAccount: z.boolean()
		})
	},
	/** ADM. Confirmed key-value records of `address`, newest first, at most 100. */
	state_records: {
		params: z.object({
			address: addressSchema,
			key: z.string().regex(/^[a-z_:]{1,20}$/)
		}),
		result: z.object({
			transactions: z.array(reportedAdmTransactionSchema),
			height: heightSchema
		})
	},
	/** Every coin but ADM. Newest first; the first page includes pool transactions. */
	history: {
		params: z.object({
			address: addressSchema,
			cursor: z.string().max(1000).optional()
		}),
		result: z.object({
			transactions: z.array(coinTransactionSchema),
			nextCursor: z.string().nullable(),
			height: heightSchema
		})
	},
	/** Every coin but ADM. The signed bytes, which the client checks against `id`. */
	raw_transaction: {
		params: idParamsSchema,
		result: z.object({ rawTx: hexSchema.nullable() })
	},
	/** BTC, DOGE and DASH. Includes pool outputs and omits outputs spent in the pool. */
	unspent_outputs: {
		params: addressParamsSchema,
		result: z.object({
			outputs: z.array(
				z.object({
					transactionId: transactionIdSchema,
					outputIndex: z.int().nonnegative(),
					amount: baseUnitsSchema,
					height: heightSchema.nullable()
				})
			),
			height: heightSchema
		})
	},
	/** BTC. The estimate for confirmation within 2 blocks. */
	fee_rate: {
		params: z.object({}),
		result: z.object({ satoshisPerKilobyte: baseUnitsSchema })
	},
	/** ETH and tokens. `to`, `value` and `data` are those of the transaction. */
	gas_fee: {
		params: z.object({
			from: addressSchema,
			to: addressSchema,
			value: baseUnitsSchema,
			data: hexSchema.max(138)
		}),
		result: z.object({
			baseFeePerGas: baseUnitsSchema,
			priorityFeePerGas: baseUnitsSchema,
			gasEstimate: baseUnitsSchema
		})
	},
	/** ETH and tokens. The address's transaction counts. */
	nonce: {
		params: addressParamsSchema,
		result: z.object({
			latest: z.int().nonnegative(),
			pending: z.int().nonnegative()
		})
	},
	/** Every coin. The operator's nodes and this client's custom nodes of the coin's network. */
	node_health: {
		params: z.object({}),
		result: z.object({ nodes: z.array(nodeHealthSchema) })
	}
} as const

export type QueryMethod = keyof typeof QUERY_SCHEMAS
export type QueryParams<Method extends QueryMethod> = z.infer<
	(typeof QUERY_SCHEMAS)[Method]['params']
>
export type QueryResult<Method extends QueryMethod> = z.infer<
	(typeof QUERY_SCHEMAS)[Method]['result']
>

export const QUERY_METHODS = Object.keys(
	QUERY_SCHEMAS
) as readonly QueryMethod[]
