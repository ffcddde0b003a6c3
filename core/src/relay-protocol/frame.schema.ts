import { z } from 'zod'

import { chainTransactionSchema } from './chain-transaction.schema'
import { nodeHealthSchema } from './node-health.schema'
import {
	addressSchema,
	coinSchema,
	heightSchema,
	networkSchema,
	publicKeySchema,
	transactionIdSchema,
	unixTimeMsSchema
} from './primitive.schema'
import { QUERY_METHODS } from './query.schema'

/** A relay refuses a `select_nodes` frame past either limit and keeps the previous selection. */
export const MAX_NODE_URL_LENGTH = 300
export const MAX_SELECTED_NODE_COUNT = 100

export const requestIdSchema = z.union([z.string().min(1).max(64), z.int()])

export const clientFrameSchema = z.discriminatedUnion('type', [
	z.object({
		type: z.literal('subscribe'),
		address: addressSchema,
		coin: coinSchema
	}),
	z.object({
		type: z.literal('broadcast'),
		coin: coinSchema,
		rawTx: z.string().min(1)
	}),
	z.object({
		type: z.literal('select_nodes'),
		network: networkSchema,
		urls: z
			.array(z.string().max(MAX_NODE_URL_LENGTH))
			.max(MAX_SELECTED_NODE_COUNT)
	}),
	z.object({
		type: z.literal('register_public_key'),
		requestId: requestIdSchema,
		publicKey: publicKeySchema
	}),
	z.object({
		type: z.literal('query'),
		requestId: requestIdSchema,
		coin: coinSchema,
		method: z.enum(QUERY_METHODS),
		/** Parsed by `QUERY_SCHEMAS[method].params`. */
		params: z.unknown()
	}),
	z.object({ type: z.literal('ping') })
])
export type ClientFrame = z.infer<typeof clientFrameSchema>

export const relayErrorCodeSchema = z.enum([
	/** The frame, its parameters or its `rawTx` are malformed. No node received it. */
	'invalid_request',
	/** The request exceeds a fixed limit. No node received it. */
	'limit_exceeded',
	/** The client or the relay is over a request rate; see `retryAfterMs`. */
	'rate_limited',
	/** No selected node answered. No node received a broadcast. */
	'no_node',
	/** A node answered the read with a definite error, such as a reverted gas estimate. */
	'node_refused',
	/** A node may have accepted the broadcast. */
	'unknown_outcome',
	'internal_error'
])
export type RelayErrorCode = z.infer<typeof relayErrorCodeSchema>

export const relayFrameSchema = z.discriminatedUnion('type', [
	z.object({
		type: z.literal('tx'),
		id: transactionIdSchema,
		coin: coinSchema,
		height: heightSchema.nullable(),
		payload: chainTransactionSchema
	}),
	/** A `height` at or below the previous one reports a reorganization. */
	z.object({
		type: z.literal('block'),
		coin: networkSchema,
		height: heightSchema
	}),
	nodeHealthSchema.extend({ type: z.literal('node') }),
	z.object({ type: z.literal('ack'), id: transactionIdSchema }),
	z.object({
		type: z.literal('reject'),
		id: transactionIdSchema,
		reason: z.string()
	}),
	z.object({
		type: z.literal('result'),
		requestId: requestIdSchema,
		value: z.unknown()
	}),
	z.object({
		type: z.literal('error'),
		code: relayErrorCodeSchema,
		message: z.string(),
		requestId: requestIdSchema.optional(),
		id: transactionIdSchema.optional(),
		retryAfterMs: z.number().nonnegative().optional()
	}),
	/** `networkTimeMs` is Unix time at an ADM node; `null` until one has answered. */
	z.object({
		type: z.literal('pong'),
		networkTimeMs: unixTimeMsSchema.nullable()
	})
])
export type RelayFrame = z.infer<typeof relayFrameSchema>
