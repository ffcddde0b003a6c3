import { NodeError } from '../adapters/node-error'
import {
	ALICE,
	createAdmTransaction,
	createBroadcast
} from '../test-support/create-transactions'
import {
	START_HEIGHT,
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'

useFakeTimers()

const startHistoryRead = (client, fromHeight) =>
	client.startQuery('history_range', { address: ALICE, fromHeight })

async function startSingleNodeHarness(limits) {
	const harness = await startHarness({
		nodes: [{ network: 'ADM', url: 'https://first.test' }],
		limits
	})
	harness.first.calls.length = 0
	return harness
}

describe('HTTP 429', () => {
	it('sends no read to the node until Retry-After has elapsed', async () => {
		const { client, first } = await startHarness()
		first.failures.balance = new NodeError('rate_limited', '429', 20_000)
		await client.sendQuery('balance', undefined, 19_999)
		first.failures.balance = null

		await client.sendQuery('balance', undefined, 1)
		expect(first.countCalls('balance')).toBe(1)
		await client.sendQuery('balance')
		expect(first.countCalls('balance')).toBe(2)
	})

	it('tells the client the shortest delay when every node is limited', async () => {
		const { client, first, second } = await startHarness()
		first.failures.balance = new NodeError('rate_limited', '429', 20_000)
		second.failures.balance = new NodeError('rate_limited', '429', 7000)

		expect(await client.sendQuery('balance')).toMatchObject({
			code: 'rate_limited',
			retryAfterMs: 7000
		})
	})

	it('still broadcasts after a 429 on a read', async () => {
		const { client, first } = await startSingleNodeHarness()
		first.failures.balance = new NodeError('rate_limited', '429', 20_000)
		await client.sendQuery('balance')

		await client.sendFrame(createBroadcast().frame)

		expect(client.frames.at(-1).type).toBe('ack')
	})
})

describe('coalescing', () => {
	it('answers identical concurrent reads with one node request', async () => {
		const { connectClient, first } = await startHarness()
		first.latenciesMs.balance = 100
		const clients = Array.from({ length: 50 }, connectClient)

		for (const client of clients) client.startQuery('balance')
		await advanceTime(100)

		expect(first.countCalls('balance')).toBe(1)
		expect(
			clients.flatMap(client => client.getFrames('result'))
		).toHaveLength(50)
	})

	it('does not join a read that started before an announced block', async () => {
		const { client, chain, first } = await startHarness()
		first.latenciesMs.balance = 1000
		await client.sendQuery('balance')
		chain.addBlock()
		first.feedListener.onHeight(START_HEIGHT + 1)
		await advanceTime()

		expect(
			(await client.sendQuery('balance', undefined, 1000)).value.height
		).toBe(START_HEIGHT + 1)
	})

	it.each([
		[
			'a pool transaction',
			({ first }) =>
				first.feedListener.onPoolTransaction(createAdmTransaction())
		],
		[
			'a broadcast',
			({ client }) => client.sendFrame(createBroadcast().frame)
		]
	])(
		'does not join a read that started before %s',
		async (_title, changeState) => {
			const harness = await startHarness()
			harness.first.latenciesMs.balance = 1000
			await harness.client.sendQuery('balance')

			await changeState(harness)
			await harness.client.sendQuery('balance')

			expect(harness.first.countCalls('balance')).toBe(2)
		}
	)
})

describe('priority', () => {
	it('serves a waiting broadcast, then a lookup, then history', async () => {
		const { client, first } = await startSingleNodeHarness({
			maxNodeConcurrency: 1
		})
		first.latenciesMs.history_range = 100
		startHistoryRead(client, 1)
		await advanceTime()

		startHistoryRead(client, 2)
		client.startQuery('transaction', { id: '1' })
		await client.sendFrame(createBroadcast().frame)
		await advanceTime(200)

		expect(first.calls.map(({ method }) => method)).toEqual([
			'history_range',
			'broadcast',
			'transaction',
			'history_range'
		])
	})

	it('keeps slots free of history reads', async () => {
		const { client, first } = await startSingleNodeHarness()
		first.failures.history_range = 'hang'
		for (let fromHeight = 1; fromHeight <= 40; fromHeight += 1)
			startHistoryRead(client, fromHeight)
		await advanceTime()

		expect(await client.sendQuery('balance')).toMatchObject({
			type: 'result'
		})
	})

	it('alternates between the clients that wait for a node', async () => {
		const { client, connectClient, first } = await startSingleNodeHarness({
			maxNodeConcurrency: 1
		})
		first.latenciesMs.transaction = 100
		for (let id = 1; id <= 50; id += 1)
			client.startQuery('transaction', { id: String(id) })

		expect(
			await connectClient().sendQuery('balance', undefined, 200)
		).toMatchObject({ type: 'result' })
	})
})

describe('share of an ADM node', () => {
	it('keeps one IP address within maxNodeWritesPerIpPerMinute over all its connections', async () => {
		const { connectClient, first } = await startSingleNodeHarness({
			maxNodeWritesPerIpPerMinute: 2
		})

		for (let index = 0; index < 3; index += 1)
			await connectClient('192.0.2.1').sendFrame(createBroadcast().frame)

		expect(first.countCalls('broadcast')).toBe(2)
	})

	it('serves another IP address after one has used its share', async () => {
		const { connectClient } = await startSingleNodeHarness({
			maxNodeReadsPerIpPerMinute: 1
		})
		const client = connectClient('192.0.2.1')
		await client.sendQuery('balance')

		expect([
			await client.sendQuery('balance'),
			await connectClient('192.0.2.2').sendQuery('balance')
		]).toMatchObject([{ code: 'rate_limited' }, { type: 'result' }])
	})

	it('renews after a minute', async () => {
		const { client } = await startSingleNodeHarness({
			maxNodeReadsPerIpPerMinute: 1
		})
		await client.sendQuery('balance', undefined, 60_000)

		expect(await client.sendQuery('balance')).toMatchObject({
			type: 'result'
		})
	})

	it('overflows to the next node', async () => {
		const { client, second } = await startHarness({
			limits: { maxNodeReadsPerIpPerMinute: 1 }
		})

		await client.sendQuery('balance')
		await client.sendQuery('balance')

		expect(second.countCalls('balance')).toBe(1)
	})

	it('is one for all custom nodes of an IP address', async () => {
		const { client, custom } = await startHarness({
			limits: { maxNodeReadsPerIpPerMinute: 1 }
		})

		for (const path of ['/a', '/b']) {
			await client.selectNodes({ url: custom.url + path })
			await client.sendQuery('balance')
		}

		expect(custom.countCalls('balance')).toBe(1)
	})
})

describe('limits per node', () => {
	it('overflows a read to the next node when the first has no free slot', async () => {
		const { client, first, second } = await startHarness({
			limits: { maxNodeConcurrency: 1 }
		})
		first.latenciesMs.balance = 1000
		await client.sendQuery('balance')

		await client.sendQuery('history_range', {
			address: ALICE,
			fromHeight: 1
		})

		expect(second.countCalls('history_range')).toBe(1)
	})

	it('overflows history reads past maxNodeHistoryReadsPerMinute, then refuses them', async () => {
		const { client, first, second } = await startHarness({
			limits: { maxNodeHistoryReadsPerMinute: 2 }
		})

		for (let index = 0; index < 5; index += 1)
			await client.sendQuery('history_range', {
				address: ALICE,
				fromHeight: 1
			})

		expect(
			[first, second].map(node => node.countCalls('history_range'))
		).toEqual([2, 2])
		expect(client.frames.at(-1)).toMatchObject({
			code: 'rate_limited',
			retryAfterMs: 60_000
		})
	})

	it('refuses a read at once past maxNodeQueueLength', async () => {
		const { client, first } = await startSingleNodeHarness({
			maxNodeConcurrency: 1,
			maxNodeQueueLength: 1
		})
		first.latenciesMs.transaction = 1000
		client.startQuery('transaction', { id: '1' })
		client.startQuery('transaction', { id: '2' })

		expect(await client.sendQuery('balance')).toMatchObject({
			code: 'rate_limited'
		})
	})

	it('admits the first request of another client to a full queue', async () => {
		const { client, connectClient, first } = await startSingleNodeHarness({
			maxNodeConcurrency: 1,
			maxNodeQueueLength: 1
		})
		first.latenciesMs.transaction = 100
		client.startQuery('transaction', { id: '1' })
		client.startQuery('transaction', { id: '2' })

		expect(
			await connectClient().sendQuery('balance', undefined, 200)
		).toMatchObject({ type: 'result' })
	})

	it('does not send a request that waited longer than requestTimeoutMs', async () => {
		const { client, first } = await startSingleNodeHarness({
			maxNodeConcurrency: 1
		})
		first.latenciesMs.transaction = 7000
		client.startQuery('transaction', { id: '1' })
		client.startQuery('transaction', { id: '2' })

		expect(
			await client.sendQuery('balance', undefined, 14_000)
		).toMatchObject({ code: 'rate_limited' })
		expect(first.countCalls('balance')).toBe(0)
	})
})
