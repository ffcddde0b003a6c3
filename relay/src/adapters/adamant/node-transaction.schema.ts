import {
	type ReportedAdmTransaction,
	heightSchema,
	reportedAdmTransactionSchema
} from '@sealpost/core'
import { z } from 'zod'

export const nodeIdSchema = z.string().regex(/^\d{1,20}$/)

/**
 * The sender chooses the asset and a node checks little of it. An unusable part
 * is removed, so that it cannot invalidate the list that holds the transaction.
 */
const assetSchema = z
	.object({
		chat: z
			.object({
				message: z.string(),
				// A node confirms a message without a nonce and reports `null`.
				own_message: z.string().catch(''),
				type: z.int()
			})
			.optional()
			.catch(undefined),
		state: reportedAdmTransactionSchema.shape.asset.shape.state.catch(
			undefined
		)
	})
	.catch({})

const nodeTransactionSchema = reportedAdmTransactionSchema
	.omit({ height: true, blockTimestamp: true })
	.extend({
		id: nodeIdSchema,
		// A node credits `u123` to `U123`, but its pool keeps the sender's spelling.
		recipientId: z.string().toUpperCase().nullable().default(null),
		recipientPublicKey: z.string().nullable().catch(null),
		signSignature: z.string().optional().catch(undefined),
		asset: assetSchema
	})

export type ConfirmedTransaction = ReportedAdmTransaction & { height: number }

export const confirmedTransactionSchema = nodeTransactionSchema
	.extend({ height: heightSchema, block_timestamp: z.int32() })
	.transform(({ block_timestamp, ...transaction }): ConfirmedTransaction => ({
		...transaction,
		blockTimestamp: block_timestamp
	}))

/** A pool echoes fields that the sender added, so `height` is never read from it. */
export const poolTransactionSchema = nodeTransactionSchema.transform(
	(transaction): ReportedAdmTransaction => ({
		...transaction,
		height: null,
		blockTimestamp: null
	})
)

export function isTransactionOf(
	{ senderId, recipientId }: ReportedAdmTransaction,
	address: string
): boolean {
	return senderId === address || recipientId === address
}
