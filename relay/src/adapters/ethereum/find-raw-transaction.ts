import { decodeEthereumTransaction } from '@sealpost/core'
import { RLP } from 'micro-eth-signer/core/rlp.js'
import { z } from 'zod'

import { assertReply } from '../assert-reply'
import type { JsonRpc } from '../coins/json-rpc'
import { parseReplyValue } from '../parse-json-reply'

import {
	accountSchema,
	dataSchema,
	quantitySchema,
	wordSchema
} from './ethereum-reply.schema'

type RlpItem = bigint | string | RlpItem[]

const accessListSchema = z.array(
	z
		.object({ address: accountSchema, storageKeys: z.array(wordSchema) })
		.transform(({ address, storageKeys }) => [address, storageKeys])
)
const authorizationListSchema = z.array(
	z
		.object({
			chainId: quantitySchema,
			address: accountSchema,
			nonce: quantitySchema,
			yParity: quantitySchema,
			r: quantitySchema,
			s: quantitySchema
		})
		.transform(({ chainId, address, nonce, yParity, r, s }) => [
			chainId,
			address,
			nonce,
			yParity,
			r,
			s
		])
)

/** Every other field is a quantity. */
const FIELD_SCHEMAS: Record<string, z.ZodType<RlpItem>> = {
	to: accountSchema.nullish().transform(address => address ?? '0x'),
	input: dataSchema,
	accessList: accessListSchema,
	blobVersionedHashes: z.array(wordSchema),
	authorizationList: authorizationListSchema
}

const CALL_FIELDS = ['gas', 'to', 'value', 'input']
const DYNAMIC_FEE_FIELDS = [
	'chainId',
	'nonce',
	'maxPriorityFeePerGas',
	'maxFeePerGas',
	...CALL_FIELDS,
	'accessList'
]
/** The fields before the signature, by type: legacy, EIP-2930, EIP-1559, EIP-4844 and EIP-7702. */
const UNSIGNED_FIELDS = {
	'0x0': ['nonce', 'gasPrice', ...CALL_FIELDS],
	'0x1': ['chainId', 'nonce', 'gasPrice', ...CALL_FIELDS, 'accessList'],
	'0x2': DYNAMIC_FEE_FIELDS,
	'0x3': [...DYNAMIC_FEE_FIELDS, 'maxFeePerBlobGas', 'blobVersionedHashes'],
	'0x4': [...DYNAMIC_FEE_FIELDS, 'authorizationList']
}

const replySchema = z
	.looseObject({ type: z.enum(['0x0', '0x1', '0x2', '0x3', '0x4']) })
	.nullable()

function serializeTransaction(
	transaction: NonNullable<z.infer<typeof replySchema>>
): string {
	const { type } = transaction
	const isLegacy = type === '0x0'
	// In a typed transaction `v` is a deprecated alias of `yParity`.
	const recoveryField =
		isLegacy || transaction.yParity === undefined ? 'v' : 'yParity'
	const items = [...UNSIGNED_FIELDS[type], recoveryField, 'r', 's'].map(
		field =>
			parseReplyValue(
				transaction[field],
				FIELD_SCHEMAS[field] ?? quantitySchema
			)
	)
	const prefix = isLegacy ? '0x' : `0x0${Number(type)}`
	return prefix + Buffer.from(RLP.encode(items)).toString('hex')
}

function hasTransactionId(rawTx: string, id: string): boolean {
	try {
		return decodeEthereumTransaction(rawTx).id === id
	} catch {
		return false
	}
}

/** Rebuilds the signed bytes from their fields, since `eth_getRawTransactionByHash` is not a standard method. */
export async function findRawTransaction(
	rpc: JsonRpc,
	id: string
): Promise<string | null> {
	const transaction = await rpc.fetchResult(
		['eth_getTransactionByHash', id],
		replySchema
	)
	if (!transaction) return null
	const rawTx = serializeTransaction(transaction)
	assertReply(hasTransactionId(rawTx, id), 'hold the requested transaction')
	return rawTx
}
