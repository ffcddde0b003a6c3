import type { z } from 'zod'

import type { HttpClient, HttpReply, HttpRequest } from '../http-client'
import { NodeError } from '../node-error'
import { parseJsonReply } from '../parse-json-reply'

/** The HTTP API of one node, for the duration of one adapter call. JSON is parsed losslessly. */
export interface RestApi {
	sendRequest(request: HttpRequest): Promise<HttpReply>
	/** Rejects unless the status is 200. */
	fetchText(request: HttpRequest): Promise<string>
	fetchJson<Value>(path: string, schema: z.ZodType<Value>): Promise<Value>
	/** Resolves with `null` only for a 404 with the body `absenceText`; a proxy's 404 proves nothing. */
	findText(path: string, absenceText: string): Promise<string | null>
}

export function getSuccessText({ status, text }: HttpReply): string {
	if (status === 200) return text
	throw new NodeError('unavailable', `HTTP status ${status}`)
}

export function parseLosslessJson<Value>(
	text: string,
	schema: z.ZodType<Value>
): Value {
	return parseJsonReply(text, schema, { isLossless: true })
}

export function createRestApi(http: HttpClient, signal: AbortSignal): RestApi {
	const sendRequest = (request: HttpRequest) =>
		http.sendRequest(request, signal)
	const fetchText = async (request: HttpRequest) =>
		getSuccessText(await sendRequest(request))

	return {
		sendRequest,
		fetchText,
		fetchJson: async (path, schema) =>
			parseLosslessJson(await fetchText({ path }), schema),
		async findText(path, absenceText) {
			const reply = await sendRequest({ path })
			const isAbsent =
				reply.status === 404 && reply.text.trim() === absenceText
			return isAbsent ? null : getSuccessText(reply)
		}
	}
}
