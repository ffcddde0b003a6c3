import { connectSocket } from '../test-support/connect-socket'
import {
	ALICE,
	BOB,
	createAdmTransaction
} from '../test-support/create-transactions'
import {
	START_HEIGHT,
	createScriptedNetwork
} from '../test-support/relay-harness'

import { startRelayServer } from './start-relay-server'

const RATES = [
	{
		coin: 'ETH',
		usdPrice: '3000.5',
		fiat: 'EUR',
		fiatPerUsd: '0.92',
		fetchedAt: '2025-01-01T10:00:00Z'
	}
]
const BALANCE_QUERY = {
	type: 'query',
	requestId: 1,
	coin: 'ADM',
	method: 'balance',
	params: { address: ALICE }
}

let server
afterEach(() => server.stop())

async function startServer(options) {
	const network = createScriptedNetwork()
	server = await startRelayServer({
		...network.relayOptions,
		host: '127.0.0.1',
		port: 0,
		getRates: () => RATES,
		...options
	})
	return network
}

const fetchPath = (path, options) =>
	fetch(`http://127.0.0.1:${server.port}${path}`, options)
const forwardFor = address => ({ headers: { 'x-forwarded-for': address } })

describe('HTTP', () => {
	beforeEach(() => startServer())

	it('serves the rate table to any origin', async () => {
		const response = await fetchPath('/rates')

		expect(await response.json()).toEqual(RATES)
		expect(response.headers.get('access-control-allow-origin')).toBe('*')
	})

	it('reports each network in /health', async () => {
		const { networks } = await (await fetchPath('/health')).json()

		expect(networks.slice(0, 2)).toEqual([
			{
				network: 'ADM',
				nodeCount: 2,
				usableNodeCount: 2,
				feedHeight: START_HEIGHT
			},
			{
				network: 'BTC',
				nodeCount: 0,
				usableNodeCount: 0,
				feedHeight: null
			}
		])
	})

	it.each([
		['GET', '/', 200],
		['GET', '/metrics', 404],
		['POST', '/rates', 405]
	])('answers %s %s with %i', async (method, path, status) => {
		expect((await fetchPath(path, { method })).status).toBe(status)
	})

	it('fails to start on a port in use', async () => {
		await expect(startServer({ port: server.port })).rejects.toMatchObject({
			code: 'EADDRINUSE'
		})
	})
})

describe('socket', () => {
	it('pushes a block to a subscriber', async () => {
		const { chain } = await startServer({ intervals: { blockPollMs: 10 } })
		const client = await connectSocket(server.port)
		client.sendFrame({ type: 'subscribe', coin: 'ADM', address: BOB })
		await client.sendPing()

		chain.addBlock([createAdmTransaction()])
		await client.waitForFrame('block')

		expect(client.frames.map(({ type }) => type)).toEqual([
			'node',
			'node',
			'pong',
			'tx',
			'block'
		])
	})

	it.each([
		['an oversized frame', 'x'.repeat(101), 1009],
		['a binary frame', Buffer.from('{}'), 1003]
	])(
		'closes only the client that sends %s',
		async (_title, data, expectedCode) => {
			await startServer({ limits: { maxFrameBytes: 100 } })
			const client = await connectSocket(server.port)
			const otherClient = await connectSocket(server.port)

			client.socket.send(data)

			expect(await client.closeCode).toBe(expectedCode)
			expect(await otherClient.sendPing()).toMatchObject({ type: 'pong' })
		}
	)

	it('closes with 1013 past maxConnectionsPerIp, whatever an untrusted peer forwards', async () => {
		await startServer({ limits: { maxConnectionsPerIp: 1 } })
		await connectSocket(server.port, forwardFor('192.0.2.1'))

		const client = await connectSocket(server.port, forwardFor('192.0.2.2'))

		expect(await client.closeCode).toBe(1013)
	})

	it('counts connections by the forwarded address behind a trusted proxy', async () => {
		await startServer({
			limits: { maxConnectionsPerIp: 1 },
			trustedProxies: ['127.0.0.1/32']
		})
		await connectSocket(server.port, forwardFor('192.0.2.1'))

		const sameClient = await connectSocket(
			server.port,
			forwardFor('192.0.2.1')
		)
		const otherClient = await connectSocket(
			server.port,
			forwardFor('192.0.2.2')
		)

		expect(await sameClient.closeCode).toBe(1013)
		expect(await otherClient.sendPing()).toMatchObject({ type: 'pong' })
	})

	it('ends a socket that does not answer the heartbeat', async () => {
		await startServer({ intervals: { heartbeatMs: 20 } })

		const client = await connectSocket(server.port, { autoPong: false })

		expect(await client.closeCode).toBe(1006)
	})
})

describe('stop', () => {
	async function startPendingQuery() {
		const client = await connectSocket(server.port)
		client.sendFrame(BALANCE_QUERY)
		await client.sendPing()
		return client
	}

	it('answers a pending request before it closes with 1001', async () => {
		const { first, second } = await startServer()
		first.latenciesMs.balance = second.latenciesMs.balance = 200
		const client = await startPendingQuery()

		await server.stop()

		expect(await client.closeCode).toBe(1001)
		expect(client.frames.at(-1)).toMatchObject({
			type: 'result',
			requestId: 1
		})
	})

	it('abandons a request after shutdownTimeoutMs', async () => {
		const { first, second } = await startServer({
			intervals: { shutdownTimeoutMs: 20 }
		})
		first.failures.balance = second.failures.balance = 'hang'
		const client = await startPendingQuery()

		await server.stop()

		expect(await client.closeCode).toBe(1001)
		expect(client.frames.at(-1).type).toBe('pong')
	})
})
