import { once } from 'node:events'
import { type IncomingMessage, createServer } from 'node:http'
import type { AddressInfo } from 'node:net'
import { json } from 'node:stream/consumers'
import { z } from 'zod'

import { type ControlTarget, runControlCommand } from './run-control-command'

export interface ControlServer {
	port: number
	stop(): void
}

async function handleRequest(
	target: ControlTarget,
	request: IncomingMessage
): Promise<{ status: number; text: string }> {
	// A browser adds `Origin` to every POST, so a web page cannot send commands to this port.
	if (request.method !== 'POST' || request.headers.origin)
		return { status: 403, text: 'Use `npm run dev:control`.' }
	try {
		runControlCommand(
			target,
			z.array(z.string()).parse(await json(request))
		)
		return { status: 200, text: 'Done.' }
	} catch (error) {
		return { status: 400, text: (error as Error).message }
	}
}

/** Listens on loopback only. A request is a POST whose body is a JSON array of the command's words. */
export async function startControlServer(
	target: ControlTarget,
	port: number
): Promise<ControlServer> {
	const server = createServer((request, response) => {
		void handleRequest(target, request).then(({ status, text }) =>
			response
				.writeHead(status, {
					'content-type': 'text/plain; charset=utf-8'
				})
				.end(text)
		)
	})
	await once(server.listen(port, '127.0.0.1'), 'listening')
	return {
		port: (server.address() as AddressInfo).port,
		stop() {
			server.close()
			server.closeAllConnections()
		}
	}
}
