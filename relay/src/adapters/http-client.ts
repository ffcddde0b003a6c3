import { type Dispatcher, request as requestUrl } from 'undici'

import { NodeError } from './node-error'

/** A proxy in front of the node sends these, so the body is not the node's answer. */
const UNAVAILABLE_STATUSES = [401, 403, 407, 408, 502, 503, 504]

export interface HttpRequest {
	/** Appended to the node's URL; empty, or starts with `/`. May hold a query string. */
	path: string
	/** Defaults to `POST` with a body and to `GET` without. */
	method?: 'GET' | 'POST'
	json?: unknown
	text?: string
	/** `hex` returns a binary body as hexadecimal text. Defaults to `utf8`. */
	replyEncoding?: 'utf8' | 'hex'
}

export interface HttpReply {
	status: number
	text: string
}

export interface HttpClient {
	/**
	 * Rejects with `NodeError` for a transport failure, an oversized reply, a redirect,
	 * 429 and `UNAVAILABLE_STATUSES`. Resolves for every other status, since nodes
	 * send definite errors with 400, 404 and 500.
	 */
	sendRequest(request: HttpRequest, signal: AbortSignal): Promise<HttpReply>
}

interface HttpClientOptions {
	dispatcher: Dispatcher
	maxReplyBytes: number
	/** Caps the replies that all clients of this factory are receiving at one time. */
	maxBufferedBytes: number
}

function parseRetryAfterMs(
	header: string | string[] | undefined
): number | undefined {
	if (typeof header !== 'string') return undefined
	const delayMs = /^\d+$/.test(header)
		? Number(header) * 1000
		: Date.parse(header) - Date.now()
	return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs)
}

function findStatusError({
	statusCode,
	headers
}: Dispatcher.ResponseData): NodeError | null {
	const message = `HTTP status ${statusCode}`
	if (statusCode === 429)
		return new NodeError(
			'rate_limited',
			message,
			parseRetryAfterMs(headers['retry-after'])
		)
	const isRedirect = statusCode >= 300 && statusCode < 400
	return isRedirect || UNAVAILABLE_STATUSES.includes(statusCode)
		? new NodeError('unavailable', message)
		: null
}

function buildUrl(baseUrl: URL, path: string): URL {
	const basePath =
		path === '' ? baseUrl.pathname : baseUrl.pathname.replace(/\/+$/, '')
	const url = new URL(`${baseUrl.origin}${basePath}${path}`)
	for (const [name, value] of baseUrl.searchParams)
		url.searchParams.append(name, value)
	return url
}

export function buildAuthorizationHeaders({
	username,
	password
}: URL): Record<string, string> {
	if (!username && !password) return {}
	const credentials = decodeURIComponent(`${username}:${password}`)
	return {
		authorization: `Basic ${Buffer.from(credentials).toString('base64')}`
	}
}

/** The returned function throws `TypeError` or `URIError` unless `url` is a valid HTTP or HTTPS URL. */
export function createHttpClientFactory(
	options: HttpClientOptions
): (url: string) => HttpClient {
	const { dispatcher, maxReplyBytes, maxBufferedBytes } = options
	let bufferedByteCount = 0

	async function readBody(body: AsyncIterable<Buffer>): Promise<Buffer> {
		const chunks: Buffer[] = []
		let byteCount = 0
		try {
			for await (const chunk of body) {
				byteCount += chunk.length
				bufferedByteCount += chunk.length
				if (byteCount > maxReplyBytes)
					throw new NodeError(
						'malformed_reply',
						`reply exceeds ${maxReplyBytes} bytes`
					)
				if (bufferedByteCount > maxBufferedBytes) {
					throw new NodeError(
						'unavailable',
						`buffered replies exceed ${maxBufferedBytes} bytes`
					)
				}
				chunks.push(chunk)
			}
			return Buffer.concat(chunks)
		} finally {
			bufferedByteCount -= byteCount
		}
	}

	return url => {
		const baseUrl = new URL(url)
		if (!['http:', 'https:'].includes(baseUrl.protocol))
			throw new TypeError('url protocol must be http or https')
		const authorizationHeaders = buildAuthorizationHeaders(baseUrl)

		async function exchangeMessages(
			{ path, method, json, text, replyEncoding }: HttpRequest,
			signal: AbortSignal
		): Promise<HttpReply> {
			const body = json === undefined ? text : JSON.stringify(json)
			const contentType =
				json === undefined ? 'text/plain' : 'application/json'
			const response = await requestUrl(buildUrl(baseUrl, path), {
				dispatcher,
				signal,
				method: method ?? (body === undefined ? 'GET' : 'POST'),
				headers: {
					...authorizationHeaders,
					...(body !== undefined && { 'content-type': contentType })
				},
				body
			})
			const statusError = findStatusError(response)
			if (!statusError)
				return {
					status: response.statusCode,
					text: (await readBody(response.body)).toString(
						replyEncoding
					)
				}
			response.body.dump().catch(() => undefined)
			throw statusError
		}

		return {
			sendRequest: (request, signal) =>
				exchangeMessages(request, signal).catch(error => {
					// A transport error's message names the host, so it is not passed on.
					throw error instanceof NodeError
						? error
						: new NodeError(
								'unavailable',
								'request failed or was aborted'
							)
				})
		}
	}
}
