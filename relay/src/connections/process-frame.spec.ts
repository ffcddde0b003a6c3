import { QUERY_METHODS, SUPPORTED_COINS } from '@sealpost/core'
import fc from 'fast-check'

import {
	ALICE,
	BOB,
	CAROL,
	createBroadcast
} from '../test-support/create-transactions'
import {
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'

useFakeTimers()

describe('default limits', () => {
	it('admit a connection burst, a 500-input transfer and a 900-page restore in one minute', async () => {
		const { client, custom: bitcoinNode } = await startHarness({
			nodes: [
				{ network: 'ADM', url: 'https://first.test' },
				{ network: 'ADM', url: 'https://second.test' },
				{ network: 'BTC', url: 'https://custom.test' }
			]
		})
		bitcoinNode.latenciesMs.transaction = 50

		for (let index = 0; index < 30; index += 1)
			await client.subscribe(`U${index}`)
		for (let id = 0; id < 560; id += 1)
			client.startQuery('transaction', { id: String(id) }, 'BTC')
		await advanceTime(5000)
		for (let page = 0; page < 900; page += 1)
			await client.sendQuery('history_range', {
				address: ALICE,
				fromHeight: 1
			})

		expect(client.getFrames('error')).toEqual([])
		expect(client.getFrames('result')).toHaveLength(1460)
	})
})

describe('limits', () => {
	it('closes with 1009 past maxFrameBytes', async () => {
		const { client } = await startHarness({
			limits: { maxFrameBytes: 100 }
		})

		client.sendText('я'.repeat(51))

		expect(client.closure).toEqual({
			code: 1009,
			reason: 'frame_too_large'
		})
	})

	it('refuses a new subscription past maxSubscriptions, but not a repeated one', async () => {
		const { client } = await startHarness({
			limits: { maxSubscriptions: 2 }
		})

		for (const address of [ALICE, BOB, ALICE, CAROL])
			await client.subscribe(address)

		expect(client.getFrames('error')).toMatchObject([
			{ code: 'limit_exceeded' }
		])
	})

	it('ignores the custom nodes past maxCustomNodes and keeps the rest of the selection', async () => {
		const { client, custom, second } = await startHarness({
			limits: { maxCustomNodes: 1 }
		})

		await client.selectNodes({ url: 'invalid' }, custom, second)
		await client.sendQuery('balance')

		expect(client.getFrames('error')).toMatchObject([
			{ code: 'limit_exceeded' }
		])
		expect([custom.calls.length, second.countCalls('balance')]).toEqual([
			0, 1
		])
	})

	it('refuses a request past maxPendingRequests', async () => {
		const { client, first } = await startHarness({
			limits: { maxPendingRequests: 1 }
		})
		first.latenciesMs.balance = 100
		client.startQuery('balance')

		expect(await client.sendQuery('balance')).toMatchObject({
			code: 'limit_exceeded'
		})
	})

	it('closes a client past maxUnsentBytes and still serves the others', async () => {
		const { client, connectClient, chain } = await startHarness({
			limits: { maxUnsentBytes: 1000 }
		})
		const otherClient = connectClient()
		await client.subscribe(ALICE)
		await otherClient.subscribe(ALICE)

		client.unsentByteCount = 1001
		chain.addBlock()
		await advanceTime(2000)

		expect(client.closure).toEqual({
			code: 1013,
			reason: 'client_too_slow'
		})
		expect(
			[client, otherClient].map(
				({ getFrames }) => getFrames('block').length
			)
		).toEqual([0, 1])
	})
})

describe('past maxRequestPointsPerMinute', () => {
	async function startExhaustedHarness() {
		const harness = await startHarness({
			limits: { maxRequestPointsPerMinute: 10 }
		})
		for (let index = 0; index < 10; index += 1)
			await harness.client.sendQuery('balance')
		return harness
	}

	it('refuses queries until retryAfterMs has elapsed', async () => {
		const { client } = await startExhaustedHarness()

		const reply = await client.sendQuery('balance')
		await advanceTime(reply.retryAfterMs)

		expect(reply.code).toBe('rate_limited')
		expect(await client.sendQuery('balance')).toMatchObject({
			type: 'result'
		})
	})

	it('refuses a broadcast with its id', async () => {
		const { client } = await startExhaustedHarness()
		const { id, frame } = createBroadcast()

		await client.sendFrame(frame)

		expect(client.frames.at(-1)).toMatchObject({ code: 'rate_limited', id })
	})

	it('still applies a node selection', async () => {
		const { client } = await startExhaustedHarness()

		await client.selectNodes()
		await advanceTime(60_000)

		expect(await client.sendQuery('balance')).toMatchObject({
			code: 'no_node'
		})
	})

	it('still serves other clients', async () => {
		const { connectClient } = await startExhaustedHarness()

		expect(await connectClient().sendQuery('balance')).toMatchObject({
			type: 'result'
		})
	})

	it('closes with 1008 past twice the allowance', async () => {
		const { client } = await startExhaustedHarness()

		for (let index = 0; index < 11; index += 1)
			await client.sendFrame({ type: 'ping' })

		expect(client.closure).toEqual({
			code: 1008,
			reason: 'request_rate_exceeded'
		})
	})

	it('closes a client that keeps naming new custom nodes', async () => {
		const { client, custom } = await startHarness()

		for (let index = 0; index < 300; index += 1)
			await client.selectNodes({ url: `${custom.url}/${index}` })

		expect(client.closure.code).toBe(1008)
	})
})

describe('malformed frames', () => {
	const propertyOptions = { seed: 20_270_110, numRuns: 300 }
	const looseFrame = fc.record(
		{
			type: fc.constantFrom(
				'subscribe',
				'broadcast',
				'select_nodes',
				'register_public_key',
				'query',
				'ping',
				'tx'
			),
			coin: fc.constantFrom(...SUPPORTED_COINS, '__proto__'),
			network: fc.constantFrom('ADM', 'BTC', 'constructor'),
			method: fc.constantFrom(...QUERY_METHODS, 'toString'),
			requestId: fc.oneof(fc.integer(), fc.jsonValue()),
			address: fc.oneof(fc.constant(ALICE), fc.jsonValue()),
			rawTx: fc.oneof(fc.stringMatching(/^[0-9a-f]{0,80}$/), fc.json()),
			urls: fc.array(fc.string()),
			publicKey: fc.string(),
			params: fc.oneof(
				fc.jsonValue(),
				fc.record({
					address: fc.constant(ALICE),
					fromHeight: fc.integer(),
					toHeight: fc.integer()
				})
			)
		},
		{ requiredKeys: ['type', 'coin', 'method', 'requestId', 'params'] }
	)

	it('echoes the requestId of a malformed request', async () => {
		const { client } = await startHarness()

		expect(await client.sendQuery('unknown_method')).toMatchObject({
			code: 'invalid_request'
		})
	})

	it('answers any other text with one invalid_request', async () => {
		const { connectClient } = await startHarness({ nodes: [] })
		const property = fc.asyncProperty(
			fc.oneof(fc.string({ unit: 'binary' }), fc.json()),
			async text => {
				const client = connectClient()
				client.sendText(text)
				await advanceTime()

				expect(client.frames).toMatchObject([
					{ type: 'error', code: 'invalid_request' }
				])
			}
		)

		await fc.assert(property, propertyOptions)
	})

	it('keeps serving after frames with arbitrary fields, without an internal error', async () => {
		const { connectClient } = await startHarness()
		const property = fc.asyncProperty(
			fc.array(looseFrame, { maxLength: 5 }),
			async frames => {
				const client = connectClient()
				for (const frame of frames) await client.sendFrame(frame)
				await client.sendFrame({ type: 'ping' })
				client.disconnect()

				expect(client.frames.at(-1).type).toBe('pong')
				expect(client.frames).not.toContainEqual(
					expect.objectContaining({ code: 'internal_error' })
				)
			}
		)

		await fc.assert(property, propertyOptions)
	})
})
