import { z } from 'zod'

const chatAssetSchema = z.object({
	/** Ciphertext. A node does not check that it is hexadecimal. */
	message: z.string(),
	/** Nonce. A node does not check its length. */
	own_message: z.string(),
	type: z.int()
})

const stateAssetSchema = z.object({
	key: z.string(),
	value: z.string(),
	type: z.int()
})

/** A signed transaction in the node's JSON form; `rawTx` of an ADM broadcast. */
export const admTransactionSchema = z.object({
	type: z.int().nonnegative(),
	timestamp: z.int32(),
	amount: z.number().nonnegative().refine(Number.isInteger),
	senderPublicKey: z.string(),
	senderId: z.string(),
	recipientId: z.string().nullable(),
	signature: z.string(),
	signSignature: z.string().optional(),
	asset: z.object({
		chat: chatAssetSchema.optional(),
		state: stateAssetSchema.optional()
	})
})
export type AdmTransaction = z.infer<typeof admTransactionSchema>

/** A transaction as a node reports it. No signature covers the added fields. */
export const reportedAdmTransactionSchema = admTransactionSchema.extend({
	id: z.string(),
	fee: z.int().nonnegative(),
	/** `null` while the transaction is in the pool. */
	height: z.int().nonnegative().nullable(),
	recipientPublicKey: z.string().nullable(),
	/** ADM timestamp of the including block; `null` in the pool. */
	blockTimestamp: z.int32().nullable()
})
export type ReportedAdmTransaction = z.infer<
	typeof reportedAdmTransactionSchema
>
