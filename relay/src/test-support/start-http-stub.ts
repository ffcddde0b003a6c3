import { once } from 'node:events'
import { createServer } from 'node:http'
import { text as readText } from 'node:stream/consumers'

/** A loopback server that records each request before `sendResponse` answers it. */
export async function startHttpStub(sendResponse, host = '127.0.0.1') {
	const stub = { requests: [], connectionCount: 0 }
	const server = createServer(async (request, response) => {
		const { method, url, headers } = request
		stub.requests.push({
			method,
			url,
			headers,
			body: await readText(request)
		})
		sendResponse(response, request)
	})
	server.on('connection', () => (stub.connectionCount += 1))
	await once(server.listen(0, host), 'listening')
	const { port } = server.address()
	const stop = () =>
		new Promise(resolve => server.close(resolve).closeAllConnections())
	return Object.assign(stub, { port, url: `http://${host}:${port}`, stop })
}
