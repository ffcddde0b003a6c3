import { NodeError } from '../adapters/node-error'
import {
	START_HEIGHT,
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'
import { createChain, createScriptedNode } from '../test-support/scripted-node'

useFakeTimers()

const listStatuses = client =>
	client.getFrames('node').map(({ url, status }) => [url, status])

describe('node frames', () => {
	it('reports every operator node before the first pong', async () => {
		const { client, first, second } = await startHarness()

		await client.sendFrame({ type: 'ping' })

		expect(client.frames).toMatchObject([
			{
				type: 'node',
				id: `ADM:${first.url}`,
				isCustom: false,
				status: 'online',
				height: START_HEIGHT
			},
			{ type: 'node', url: second.url, status: 'online' },
			{ type: 'pong' }
		])
	})

	it('sends no frame for a check that changes no status', async () => {
		const { client, chain } = await startHarness()

		chain.addBlock()
		await advanceTime(60_000)

		expect(client.frames).toHaveLength(2)
	})

	it('sends one frame when a node stops and one when it returns', async () => {
		const { client, second } = await startHarness()

		second.failure = new NodeError('unreachable', 'refused')
		await advanceTime(30_000)
		second.failure = null
		await advanceTime(30_000)

		expect(listStatuses(client).slice(2)).toEqual([
			[second.url, 'offline'],
			[second.url, 'online']
		])
	})

	it.each([
		[10, 'online'],
		[11, 'slow']
	])('reports a node %i blocks behind as %s', async (lag, status) => {
		const { client, first } = await startHarness({
			nodeOverrides: [{ maxHeight: START_HEIGHT - lag }]
		})

		expect(listStatuses(client)[0]).toEqual([first.url, status])
	})

	it('reports a node of another chain as offline', async () => {
		const failure = new NodeError('wrong_network', 'nethash differs')
		const { client, first } = await startHarness({
			nodeOverrides: [{ failure }]
		})

		expect(listStatuses(client)[0]).toEqual([first.url, 'offline'])
	})

	it('keeps the status of a node that answers its check with 429', async () => {
		const { client, second } = await startHarness()

		second.failures.getStatus = new NodeError('rate_limited', '429', 60_000)
		await advanceTime(30_000)

		expect(client.frames).toHaveLength(2)
	})

	it('gives the credentials of an operator URL to the adapter only', async () => {
		const url = 'https://user:p@ss@node.test/rpc'
		const createAdapter = jest.fn(
			() => createScriptedNode(url, createChain(1)).adapter
		)

		const { client } = await startHarness({
			nodes: [{ network: 'ADM', url }],
			createAdapter
		})

		expect(createAdapter).toHaveBeenCalledWith({
			network: 'ADM',
			url,
			isCustom: false
		})
		expect(client.frames).toMatchObject([
			{ id: 'ADM:https://node.test/rpc', url: 'https://node.test/rpc' }
		])
	})
})

describe('node_health', () => {
	it('checks again when the last check is old', async () => {
		const { client, chain, second } = await startHarness()
		await advanceTime(4000)
		chain.addBlock()
		second.latenciesMs.getStatus = 70

		const reply = await client.sendQuery('node_health', {}, 70)

		expect(reply.value.nodes[1]).toMatchObject({
			pingMs: 70,
			height: START_HEIGHT + 1
		})
	})

	it('shares one check between clients', async () => {
		const { connectClient, second } = await startHarness()
		await advanceTime(4000)
		second.calls.length = 0

		for (let index = 0; index < 20; index += 1)
			connectClient().startQuery('node_health', {})
		await advanceTime(1000)

		expect(second.countCalls('getStatus')).toBe(1)
	})
})

describe('pong', () => {
	it('extrapolates the time of the ADM nodes', async () => {
		const { client } = await startHarness({
			nodeOverrides: [{ clockOffsetMs: 9000 }, { clockOffsetMs: 9000 }]
		})
		await advanceTime(1234)

		await client.sendFrame({ type: 'ping' })

		expect(client.frames.at(-1).networkTimeMs).toBe(Date.now() + 9000)
	})

	it('has no time until a node has answered', async () => {
		const { client } = await startHarness({ nodes: [] })

		await client.sendFrame({ type: 'ping' })

		expect(client.frames).toEqual([{ type: 'pong', networkTimeMs: null }])
	})

	it.each([
		['ignores the time of a custom node beside operator nodes', {}, 0],
		[
			'uses the time of a custom node without operator nodes',
			{ nodes: [] },
			7000
		]
	])('%s', async (_title, options, expectedOffsetMs) => {
		const { client, custom } = await startHarness(options)
		custom.clockOffsetMs = 7000
		await client.selectNodes(custom)

		await client.sendFrame({ type: 'ping' })

		expect(client.frames.at(-1).networkTimeMs).toBe(
			Date.now() + expectedOffsetMs
		)
	})
})
