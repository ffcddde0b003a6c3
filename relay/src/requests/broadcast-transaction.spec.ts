import { NodeError } from '../adapters/node-error'
import { createBroadcast } from '../test-support/create-transactions'
import {
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'

useFakeTimers()

const { id, frame } = createBroadcast()
const refusal = new NodeError('refused', 'not enough ADM')
const createFailure = kind => new NodeError(kind, 'failed')

async function broadcastWithFailures(firstFailure, secondFailure, waitMs = 0) {
	const { client, first, second } = await startHarness()
	first.failures.broadcast = firstFailure
	second.failures.broadcast = secondFailure
	await client.sendFrame(frame)
	await advanceTime(waitMs)
	return {
		replies: client.frames.filter(({ type }) => type !== 'node'),
		second
	}
}

it('acknowledges an accepted transaction without sending it to another node', async () => {
	const { replies, second } = await broadcastWithFailures(null, null)

	expect(replies).toEqual([{ type: 'ack', id }])
	expect(second.countCalls('broadcast')).toBe(0)
})

it('rejects on a definite refusal', async () => {
	const { replies } = await broadcastWithFailures(refusal, null)

	expect(replies).toEqual([{ type: 'reject', id, reason: 'not enough ADM' }])
})

it.each(['unreachable', 'rate_limited'])(
	'rejects when the node before the refusal was %s',
	async kind => {
		const { replies } = await broadcastWithFailures(
			createFailure(kind),
			refusal
		)

		expect(replies).toMatchObject([{ type: 'reject', id }])
	}
)

it.each([
	[createFailure('unavailable')],
	[createFailure('malformed_reply')],
	[new TypeError('adapter fault')],
	['hang']
])('reports an unknown outcome when a refusal follows %s', async failure => {
	const { replies } = await broadcastWithFailures(failure, refusal, 20_000)

	expect(replies).toMatchObject([
		{ type: 'error', code: 'unknown_outcome', id }
	])
})

it('reaches the next node within 2 s when the first is unresponsive', async () => {
	const { replies } = await broadcastWithFailures('hang', null, 2000)

	expect(replies).toEqual([{ type: 'ack', id }])
})

it('reports no_node when no node received the transaction', async () => {
	const { replies } = await broadcastWithFailures(
		createFailure('unreachable'),
		createFailure('unreachable')
	)

	expect(replies).toMatchObject([{ code: 'no_node', id }])
})

it('sends a malformed transaction to no node', async () => {
	const { client, first } = await startHarness()

	await client.sendFrame({ ...frame, rawTx: '{}' })

	expect(client.frames.at(-1)).toMatchObject({ code: 'invalid_request' })
	expect(first.countCalls('broadcast')).toBe(0)
})
