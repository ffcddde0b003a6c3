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

describe('select_nodes', () => {
	it('prefers the lowest ping before any selection', async () => {
		const { client, first, second } = await startHarness({
			nodeOverrides: [{ latenciesMs: { getStatus: 50 } }]
		})

		await client.sendQuery('balance')

		expect([
			first.countCalls('balance'),
			second.countCalls('balance')
		]).toEqual([0, 1])
	})

	it('prefers height to ping before any selection', async () => {
		const nodeOverrides = [
			{ maxHeight: START_HEIGHT - 2 },
			{ latenciesMs: { getStatus: 50 } }
		]
		const { client } = await startHarness({ nodeOverrides })

		expect((await client.sendQuery('balance')).value.height).toBe(
			START_HEIGHT
		)
	})

	it('applies to a frame that arrives in the same tick', async () => {
		const { client, first, second } = await startHarness()

		client.sendText(
			JSON.stringify({
				type: 'select_nodes',
				network: 'ADM',
				urls: [second.url]
			})
		)
		await client.sendQuery('balance')

		expect([
			first.countCalls('balance'),
			second.countCalls('balance')
		]).toEqual([0, 1])
	})

	it('never fails over to a node outside the selection', async () => {
		const { client, first, second } = await startHarness()
		await client.selectNodes(second)
		second.failure = new NodeError('unreachable', 'refused')

		await client.sendQuery('public_key')
		await client.sendFrame(createBroadcast().frame)

		expect(client.getFrames('error').map(({ code }) => code)).toEqual([
			'no_node',
			'no_node'
		])
		expect(
			first.countCalls('public_key') + first.countCalls('broadcast')
		).toBe(0)
	})

	it('answers no_node after an empty selection', async () => {
		const { client } = await startHarness()
		await client.selectNodes()

		expect(
			await client.sendQuery('history_range', {
				address: ALICE,
				fromHeight: START_HEIGHT
			})
		).toMatchObject({ code: 'no_node' })
	})

	it('uses a slow node when the selection has no other', async () => {
		const { client, first } = await startHarness({
			nodeOverrides: [{ maxHeight: 5 }]
		})
		await client.selectNodes(first)

		expect((await client.sendQuery('balance')).value.height).toBe(5)
	})
})

describe('custom nodes', () => {
	it('reports the URL exactly as given', async () => {
		const { client, custom } = await startHarness()
		const url = `${custom.url}:443/Path/`

		await client.selectNodes({ url })

		expect(client.frames.at(-1)).toMatchObject({
			id: `ADM:${url}`,
			url,
			isCustom: true,
			status: 'online'
		})
	})

	it('holds a query until the first check has verified the network', async () => {
		const { client, custom } = await startHarness()
		custom.latenciesMs.getStatus = 500
		await client.selectNodes(custom)

		const requestId = client.startQuery('balance')
		await advanceTime(499)
		expect(custom.countCalls('balance')).toBe(0)
		await advanceTime(1)
		expect(client.getReply(requestId).type).toBe('result')
	})

	it('reports an invalid URL as offline and keeps the rest of the selection', async () => {
		const { client, second } = await startHarness()

		await client.selectNodes({ url: 'not a url' }, second)
		await client.sendQuery('balance')

		expect(client.getFrames('node').at(-1)).toMatchObject({
			url: 'not a url',
			status: 'offline'
		})
		expect(second.countCalls('balance')).toBe(1)
	})

	it('hides a custom node from other clients', async () => {
		const { client, connectClient, custom } = await startHarness()
		const otherClient = connectClient()

		await client.selectNodes(custom)
		await otherClient.sendQuery('node_health', {})

		expect(JSON.stringify(otherClient.frames)).not.toContain(custom.url)
	})

	it('keeps the height of a custom node out of the reference height', async () => {
		const { client, custom } = await startHarness()
		custom.results.getStatus = { height: 1_000_000 }

		await client.selectNodes(custom)
		await advanceTime(60_000)

		expect(client.getFrames('node').map(({ status }) => status)).toEqual([
			'online',
			'online',
			'online'
		])
	})

	it('follows no blocks through a custom node', async () => {
		const { client, custom, chain } = await startHarness({ nodes: [] })
		await client.selectNodes(custom)
		await client.subscribe(ALICE)

		chain.addBlock([createAdmTransaction()])
		await advanceTime(60_000)

		expect([custom.feedListener, custom.countCalls('getBlock')]).toEqual([
			null,
			0
		])
	})

	it('shares no read between clients that name the same URL', async () => {
		const { client, connectClient, custom } = await startHarness()
		const clients = [client, connectClient()]
		for (const eachClient of clients) await eachClient.selectNodes(custom)
		custom.latenciesMs.balance = 100

		for (const eachClient of clients) eachClient.startQuery('balance')
		await advanceTime(100)

		expect(custom.countCalls('balance')).toBe(2)
	})

	it.each([
		['it is deselected', client => client.selectNodes()],
		['the client disconnects', client => client.disconnect()]
	])('stops checking a custom node when %s', async (_title, endSelection) => {
		const { client, custom } = await startHarness()
		await client.selectNodes(custom)

		await endSelection(client)
		await advanceTime(120_000)

		expect(custom.calls).toHaveLength(1)
	})

	it('keeps a custom node that a new selection names again', async () => {
		const { client, first, custom } = await startHarness()

		await client.selectNodes(custom)
		await client.selectNodes(first, custom)

		expect(custom.calls).toHaveLength(1)
	})
})
