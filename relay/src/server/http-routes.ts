import { once } from 'node:events'
import { type Server, type ServerResponse, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'

interface HttpReply {
	contentType: string
	body: string
}

type HttpRoutes = Record<`/${string}`, () => HttpReply | Promise<HttpReply>>

const REQUEST_TIMEOUT_MS = 10_000

export function createJsonReply(value: unknown): HttpReply {
	return { contentType: 'application/json', body: JSON.stringify(value) }
}

function sendReply(
	response: ServerResponse,
	status: number,
	{ contentType, body }: HttpReply
): void {
	response
		.writeHead(status, {
			'content-type': contentType,
			'cache-control': 'no-store'
		})
		.end(body)
}

/** A read-only server. `corsOrigin` is the value of `Access-Control-Allow-Origin`. */
export function createHttpServer(
	routes: HttpRoutes,
	corsOrigin?: string
): Server {
	const routesByPath = new Map(Object.entries(routes))
	const timeouts = {
		requestTimeout: REQUEST_TIMEOUT_MS,
		headersTimeout: REQUEST_TIMEOUT_MS
	}
	return createServer(timeouts, async (request, response) => {
		if (corsOrigin)
			response.setHeader('access-control-allow-origin', corsOrigin)
		const route = routesByPath.get(request.url?.split('?')[0] ?? '')
		if (!route)
			return sendReply(
				response,
				404,
				createJsonReply({ error: 'not_found' })
			)
		if (request.method !== 'GET' && request.method !== 'HEAD') {
			response.setHeader('allow', 'GET, HEAD')
			return sendReply(
				response,
				405,
				createJsonReply({ error: 'method_not_allowed' })
			)
		}
		try {
			sendReply(response, 200, await route())
		} catch {
			sendReply(
				response,
				500,
				createJsonReply({ error: 'internal_error' })
			)
		}
	})
}

/** Resolves with the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(
	server: Server,
	host: string,
	port: number
): Promise<number> {
	await once(server.listen({ host, port, backlog: 4096 }), 'listening')
	return (server.address() as AddressInfo).port
}
