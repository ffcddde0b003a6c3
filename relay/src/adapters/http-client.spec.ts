import { startHttpStub } from '../test-support/start-http-stub'

import { createDispatcher } from './create-dispatcher'
import { createHttpClientFactory } from './http-client'
import { isAllowedAddress } from './is-allowed-address'

let stub
afterEach(() => stub.stop())

const respondWith = (status, headers, body) => response =>
	response.writeHead(status, headers).end(body)

function createClient(url, { isAllowed = () => true, ...options } = {}) {
	const dispatcher = createDispatcher(isAllowed)
	return createHttpClientFactory({
		dispatcher,
		maxReplyBytes: 100,
		maxBufferedBytes: 1000,
		...options
	})(url)
}

const sendRequest = (client, request = { path: '/' }) =>
	client.sendRequest(request, new AbortController().signal)

describe('requests', () => {
	beforeEach(async () => {
		stub = await startHttpStub(respondWith(200, {}, 'ok'))
	})

	it.each([
		['', '/api?a=1', '/api?a=1'],
		['/base/', '/api', '/base/api'],
		['/base/', '', '/base/'],
		['/base?key=k', '/api?a=1', '/base/api?a=1&key=k'],
		[
			'',
			'/list?inId=U1&and:fromHeight=2&or=(a.eq.1,b.lt.2)',
			'/list?inId=U1&and:fromHeight=2&or=(a.eq.1,b.lt.2)'
		]
	])(
		'joins the base "%s" and the path "%s"',
		async (base, path, expectedUrl) => {
			await sendRequest(createClient(stub.url + base), { path })

			expect(stub.requests).toMatchObject([
				{ method: 'GET', url: expectedUrl }
			])
		}
	)

	it.each([
		[{ json: { a: 1 } }, 'application/json', '{"a":1}'],
		[{ text: 'ab' }, 'text/plain', 'ab']
	])('posts %j as %s', async (request, contentType, body) => {
		await sendRequest(createClient(stub.url), { path: '', ...request })

		expect(stub.requests).toMatchObject([
			{ method: 'POST', headers: { 'content-type': contentType }, body }
		])
	})

	it('sends the credentials of the URL as Basic authentication', async () => {
		await sendRequest(
			createClient(`http://user:p%40ss@127.0.0.1:${stub.port}`)
		)

		expect(stub.requests[0].headers.authorization).toBe(
			`Basic ${btoa('user:p@ss')}`
		)
	})

	it('throws for a URL that is not HTTP', () => {
		expect(() => createClient(`ftp://127.0.0.1:${stub.port}`)).toThrow(
			'http or https'
		)
	})
})

describe('replies', () => {
	it.each([200, 400, 404, 500])(
		'returns the body of status %i',
		async status => {
			stub = await startHttpStub(respondWith(status, {}, 'body'))

			expect(await sendRequest(createClient(stub.url))).toEqual({
				status,
				text: 'body'
			})
		}
	)

	it.each([401, 403, 502, 503, 504])(
		'maps status %i to unavailable',
		async status => {
			stub = await startHttpStub(respondWith(status))

			await expect(
				sendRequest(createClient(stub.url))
			).rejects.toMatchObject({ kind: 'unavailable' })
		}
	)

	it.each([
		['7', 7000],
		['Thu, 01 Jan 2015 00:00:00 GMT', 0],
		['soon', undefined]
	])(
		'maps 429 with Retry-After "%s" to rate_limited',
		async (header, retryAfterMs) => {
			stub = await startHttpStub(
				respondWith(429, { 'retry-after': header })
			)

			await expect(
				sendRequest(createClient(stub.url))
			).rejects.toMatchObject({ kind: 'rate_limited', retryAfterMs })
		}
	)

	it('follows no redirect', async () => {
		stub = await startHttpStub(respondWith(302, { location: '/other' }))

		await expect(sendRequest(createClient(stub.url))).rejects.toMatchObject(
			{ kind: 'unavailable' }
		)
		expect(stub.requests).toHaveLength(1)
	})

	it.each([
		[{ maxReplyBytes: 9 }, 'malformed_reply'],
		[{ maxBufferedBytes: 9 }, 'unavailable']
	])('stops reading an unfinished reply past %j', async (options, kind) => {
		stub = await startHttpStub(response => response.write('x'.repeat(10)))

		await expect(
			sendRequest(createClient(stub.url, options))
		).rejects.toMatchObject({ kind })
	})

	it('releases the buffered bytes of a finished reply', async () => {
		stub = await startHttpStub(respondWith(200, {}, 'x'.repeat(10)))
		const client = createClient(stub.url, { maxBufferedBytes: 10 })
		await sendRequest(client)

		expect((await sendRequest(client)).status).toBe(200)
	})
})

describe('transport failures', () => {
	it('maps a refused connection to unreachable', async () => {
		stub = await startHttpStub(respondWith(200))
		await stub.stop()

		await expect(sendRequest(createClient(stub.url))).rejects.toMatchObject(
			{ kind: 'unreachable' }
		)
	})

	it('maps a connection lost after the request to unavailable', async () => {
		stub = await startHttpStub(response => response.destroy())

		await expect(sendRequest(createClient(stub.url))).rejects.toMatchObject(
			{ kind: 'unavailable' }
		)
	})

	it('maps an abort to unavailable', async () => {
		const controller = new AbortController()
		stub = await startHttpStub(() => controller.abort())

		await expect(
			createClient(stub.url).sendRequest({ path: '/' }, controller.signal)
		).rejects.toMatchObject({ kind: 'unavailable' })
	})
})

describe('address guard', () => {
	const createGuard = ranges => ({
		isAllowed: address => isAllowedAddress(address, ranges)
	})

	it.each([
		['127.0.0.1', '127.0.0.1'],
		['2130706433', '127.0.0.1'],
		['0x7f.1', '127.0.0.1'],
		['[::ffff:127.0.0.1]', '127.0.0.1'],
		['localhost', 'localhost']
	])('makes no connection to %s', async (hostname, listeningHost) => {
		stub = await startHttpStub(respondWith(200), listeningHost)
		const client = createClient(
			`http://${hostname}:${stub.port}`,
			createGuard([])
		)

		await expect(sendRequest(client)).rejects.toMatchObject({
			kind: 'unreachable'
		})
		expect(stub.connectionCount).toBe(0)
	})

	it.each(['127.0.0.1', 'localhost'])(
		'connects to %s within an allowed range',
		async hostname => {
			stub = await startHttpStub(respondWith(200), hostname)
			const client = createClient(
				stub.url,
				createGuard(['127.0.0.0/8', '::1/128'])
			)

			expect((await sendRequest(client)).status).toBe(200)
		}
	)
})
