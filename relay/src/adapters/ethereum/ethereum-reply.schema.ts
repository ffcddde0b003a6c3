import { z } from 'zod'

const createHexSchema = (pattern: RegExp) =>
	z.string().regex(pattern).toLowerCase()

/** 32 bytes: a hash, a log topic or an ABI word. */
export const wordSchema = createHexSchema(/^0x[0-9a-f]{64}$/i)
/** Lower case. */
export const accountSchema = createHexSchema(/^0x[0-9a-f]{40}$/i)
export const dataSchema = createHexSchema(/^0x[0-9a-f]*$/i).refine(
	hex => hex.length % 2 === 0
)
export const quantitySchema = z
	.string()
	.regex(/^0x[0-9a-f]{1,64}$/i)
	.transform(hex => BigInt(hex))
/** A quantity that is exact as a `number`, such as a height or a nonce. */
export const countSchema = quantitySchema
	.refine(count => count <= Number.MAX_SAFE_INTEGER)
	.transform(Number)

export const transactionSchema = z.object({
	hash: wordSchema,
	/** `null` in the pool. */
	blockHash: wordSchema.nullable(),
	from: accountSchema,
	to: accountSchema.nullish(),
	value: quantitySchema,
	nonce: countSchema,
	input: dataSchema
})
export type NodeTransaction = z.infer<typeof transactionSchema>

export const logSchema = z.object({
	address: accountSchema,
	topics: z.array(wordSchema),
	data: dataSchema
})

export const receiptSchema = z.object({
	transactionHash: wordSchema,
	blockHash: wordSchema,
	status: z.enum(['0x0', '0x1']),
	gasUsed: countSchema,
	effectiveGasPrice: quantitySchema.refine(price => price < 2n ** 128n),
	logs: z.array(logSchema)
})
export type NodeReceipt = z.infer<typeof receiptSchema>

export const headerSchema = z.object({
	number: countSchema,
	hash: wordSchema,
	parentHash: wordSchema,
	timestamp: countSchema.pipe(z.uint32())
})
export type NodeHeader = z.infer<typeof headerSchema>

export function formatQuantity(value: number | bigint): string {
	return `0x${value.toString(16)}`
}

/** `address` as 64 hexadecimal digits without `0x`. */
export function padAddress(address: string): string {
	return address.slice(2).toLowerCase().padStart(64, '0')
}
