import {
	createConnectedClient,
	createScriptedClient
} from './test-support/create-scripted-client'

const BROADCAST = { coin: 'ADM', id: '42', rawTx: '{}' }
const BALANCE = { confirmed: '5', unconfirmed: '5', height: 100 }

const queryBalance = client =>
	client.sendQuery('ADM', 'balance', { address: 'U123456' })
const answerQuery = (socket, reply) =>
	socket.receiveFrame({
		requestId: socket.getFrames('query').at(-1).requestId,
		...reply
	})

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

describe('sendQuery', () => {
	it('resolves with the result', async () => {
		const { client, socket } = createConnectedClient()

		const balance = queryBalance(client)
		answerQuery(socket, { type: 'result', value: BALANCE })

		await expect(balance).resolves.toEqual(BALANCE)
	})

	it('rejects a result that does not match its schema', async () => {
		const { client, socket } = createConnectedClient()

		const balance = queryBalance(client)
		answerQuery(socket, { type: 'result', value: { confirmed: null } })

		await expect(balance).rejects.toMatchObject({
			code: 'malformed_result'
		})
	})

	it('rejects when the socket closes', async () => {
		const { client, socket } = createConnectedClient()

		const balance = queryBalance(client)
		socket.dropConnection()

		await expect(balance).rejects.toMatchObject({ code: 'disconnected' })
	})

	it('repeats a rate-limited query after retryAfterMs', async () => {
		const { client, socket } = createConnectedClient()

		const balance = queryBalance(client)
		answerQuery(socket, {
			type: 'error',
			code: 'rate_limited',
			message: '',
			retryAfterMs: 500
		})
		await jest.advanceTimersByTimeAsync(500)
		answerQuery(socket, { type: 'result', value: BALANCE })

		await expect(balance).resolves.toEqual(BALANCE)
	})

	it('leaves a relay that answers pings but no queries', async () => {
		const { client, socket } = createConnectedClient()

		const queries = Promise.allSettled(
			[1, 2, 3].map(() => queryBalance(client))
		)
		await jest.advanceTimersByTimeAsync(25_000)
		socket.receiveFrame({ type: 'pong', networkTimeMs: 0 })
		await jest.advanceTimersByTimeAsync(5000)
		await queries

		expect(socket.isClosed).toBe(true)
	})
})

describe('broadcastTransaction', () => {
	it.each([
		[{ type: 'ack' }, 'accepted'],
		[{ type: 'reject', reason: 'dust' }, 'rejected'],
		[{ type: 'error', code: 'no_node', message: '' }, 'not_sent'],
		[{ type: 'error', code: 'unknown_outcome', message: '' }, 'unknown'],
		[{ type: 'error', code: 'internal_error', message: '' }, 'unknown']
	])('maps %j to %s', async (reply, expectedStatus) => {
		const { client, socket } = createConnectedClient()

		const outcome = client.broadcastTransaction(BROADCAST)
		socket.receiveFrame({ ...reply, id: '42' })

		await expect(outcome).resolves.toMatchObject({ status: expectedStatus })
	})

	it('has an unknown outcome when the socket closes first', async () => {
		const { client, socket } = createConnectedClient()

		const outcome = client.broadcastTransaction(BROADCAST)
		socket.dropConnection()

		await expect(outcome).resolves.toEqual({ status: 'unknown' })
	})

	it('is not sent before the handshake', async () => {
		const { client } = createScriptedClient()

		await expect(client.broadcastTransaction(BROADCAST)).resolves.toEqual({
			status: 'not_sent'
		})
	})
})
