import { z } from 'zod'

import type { HttpClient } from '../http-client'
import { NodeError } from '../node-error'
import { parseJsonReply, parseReplyValue } from '../parse-json-reply'

const INVALID_PARAMETER_PATTERN =
	/^(Object didn't pass validation|String is too long)/

const envelopeSchema = z.discriminatedUnion('success', [
	z.looseObject({ success: z.literal(true) }),
	z.object({ success: z.literal(false), error: z.string() })
])

interface ApiRequest<Value> {
	/** Without the prefix `/api`. */
	path: string
	/** Sent in insertion order, on which the node's `and:` conditions depend. */
	query?: Record<string, string | number>
	json?: unknown
	schema: z.ZodType<Value>
}

type ApiReply<Value> =
	{ success: true; value: Value } | { success: false; error: string }

/** The REST API of one node, for the duration of one adapter call. */
export interface NodeApi {
	/** Resolves for an application error too, which a node sends with HTTP 200. */
	sendRequest<Value>(request: ApiRequest<Value>): Promise<ApiReply<Value>>
	/** Rejects for every application error. */
	fetchValue<Value>(request: ApiRequest<Value>): Promise<Value>
	/** Resolves with `null` for the application error `absenceError` only. */
	findValue<Value>(
		request: ApiRequest<Value>,
		absenceError: string
	): Promise<Value | null>
}

/** Any other error, such as a database failure, is local to the node and allows a failover. */
function convertApplicationError(error: string): NodeError {
	return INVALID_PARAMETER_PATTERN.test(error)
		? new NodeError('refused', error)
		: new NodeError('unavailable', 'node reported an application error')
}

function formatPath({ path, query = {} }: ApiRequest<unknown>): string {
	const parameters = Object.entries(query).map(
		([name, value]) => `${name}=${encodeURIComponent(value)}`
	)
	return parameters.length > 0
		? `/api${path}?${parameters.join('&')}`
		: `/api${path}`
}

export function createNodeApi(http: HttpClient, signal: AbortSignal): NodeApi {
	async function sendRequest<Value>(
		request: ApiRequest<Value>
	): Promise<ApiReply<Value>> {
		const { status, text } = await http.sendRequest(
			{ path: formatPath(request), json: request.json },
			signal
		)
		if (status !== 200)
			throw new NodeError('unavailable', `HTTP status ${status}`)
		const envelope = parseJsonReply(text, envelopeSchema)
		if (!envelope.success) return envelope
		return {
			success: true,
			value: parseReplyValue(envelope, request.schema)
		}
	}

	return {
		sendRequest,
		async fetchValue(request) {
			const reply = await sendRequest(request)
			if (reply.success) return reply.value
			throw convertApplicationError(reply.error)
		},
		async findValue(request, absenceError) {
			const reply = await sendRequest(request)
			if (reply.success) return reply.value
			if (reply.error === absenceError) return null
			throw convertApplicationError(reply.error)
		}
	}
}
