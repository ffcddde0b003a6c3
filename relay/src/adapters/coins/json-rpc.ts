import { z } from 'zod'

import { assertReply } from '../assert-reply'
import type { HttpClient } from '../http-client'
import { NodeError } from '../node-error'
import { parseJsonReply, parseReplyValue } from '../parse-json-reply'

import { readInGroups } from './iterate'

const MAX_BATCH_SIZE = 50

const errorSchema = z.object({ code: z.int(), message: z.string() })
const envelopeSchema = z.object({
	id: z.int().nullish(),
	result: z.unknown().optional(),
	error: errorSchema.nullish()
})

export type RpcCall = [method: string, ...params: unknown[]]
export type RpcError = z.infer<typeof errorSchema>
export type RpcReply = z.infer<typeof envelopeSchema>

/** The JSON-RPC API of one node, for the duration of one adapter call. */
export interface JsonRpc {
	/** Resolves for an RPC error too. */
	sendCall(call: RpcCall): Promise<RpcReply>
	/** Rejects for every RPC error. */
	fetchResult<Value>(call: RpcCall, schema: z.ZodType<Value>): Promise<Value>
	/** The replies, RPC errors included, in the order of `calls`. */
	sendBatch(calls: readonly RpcCall[]): Promise<RpcReply[]>
}

/** An RPC error is local to the node, such as a missing index, so it allows a failover. */
export function parseResult<Value>(
	reply: RpcReply | undefined,
	schema: z.ZodType<Value>
): Value {
	if (reply?.error)
		throw new NodeError('unavailable', `RPC error ${reply.error.code}`)
	return parseReplyValue(reply?.result, schema)
}

function formatCall([method, ...params]: RpcCall, id: number) {
	return { jsonrpc: '2.0', id, method, params }
}

export function createJsonRpc(
	http: HttpClient,
	signal: AbortSignal,
	{ isLossless = false } = {}
): JsonRpc {
	// Bitcoin Core and its forks send an RPC error with HTTP 500, so the status is ignored.
	async function postJson<Value>(
		json: unknown,
		schema: z.ZodType<Value>
	): Promise<Value> {
		const { text } = await http.sendRequest({ path: '', json }, signal)
		return parseJsonReply(text, schema, { isLossless })
	}

	const sendCall = (call: RpcCall) =>
		postJson(formatCall(call, 0), envelopeSchema)

	async function sendGroup(calls: RpcCall[]): Promise<RpcReply[]> {
		const replies = await postJson(
			calls.map(formatCall),
			z.array(envelopeSchema)
		)
		// A server may answer a batch in any order.
		return calls.map((_, id) => {
			const reply = replies.find(candidate => candidate.id === id)
			assertReply(reply !== undefined, `answer call ${id} of the batch`)
			return reply
		})
	}

	return {
		sendCall,
		fetchResult: async (call, schema) =>
			parseResult(await sendCall(call), schema),
		sendBatch: calls => readInGroups(calls, MAX_BATCH_SIZE, sendGroup)
	}
}
