import { pino } from 'pino'

import { NodeError } from './adapters/node-error'
import { ALICE, createBroadcast } from './test-support/create-transactions'
import {
	advanceTime,
	startHarness,
	useFakeTimers
} from './test-support/relay-harness'

useFakeTimers()

it('logs no address, URL or payload, also when an error quotes one', async () => {
	const logLines = []
	const logger = pino(
		{ level: 'trace' },
		{ write: line => logLines.push(line) }
	)
	const { client, first, second, custom } = await startHarness({ logger })
	const { id, frame } = createBroadcast()
	first.failure = new NodeError(
		'unreachable',
		`connect to 192.0.2.1 for ${ALICE}`
	)
	second.failure = custom.failure = new TypeError(
		`cannot read\n    at ${frame.rawTx}`
	)

	await client.selectNodes(custom, first, second)
	await client.sendFrame(frame)
	await client.sendQuery('balance', undefined, 10_000)

	const logText = logLines.join('')
	expect(logText).toContain('node status changed')
	expect(logText).toContain('TypeError')
	expect(logText).not.toMatch(
		new RegExp(`${ALICE}|${id}|192\\.0\\.2\\.1|\\.test\\b`)
	)
})

describe('stop', () => {
	it('closes current and later connections with 1001', async () => {
		const { relay, client, connectClient } = await startHarness()

		relay.stop()

		expect([client.closure.code, connectClient().closure.code]).toEqual([
			1001, 1001
		])
	})

	it('leaves no timer and no push connection', async () => {
		const { relay, client, first, custom } = await startHarness()
		await client.selectNodes(first, custom)
		first.failure = 'hang'
		await client.sendQuery('balance')

		relay.stop()
		await advanceTime()

		expect([jest.getTimerCount(), first.feedListener]).toEqual([0, null])
	})
})
