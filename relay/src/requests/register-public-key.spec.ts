import { NodeError } from '../adapters/node-error'
import { startHarness, useFakeTimers } from '../test-support/relay-harness'
import { PUBLIC_KEY } from '../test-support/scripted-node'

useFakeTimers()

const frame = {
	type: 'register_public_key',
	requestId: 'a',
	publicKey: PUBLIC_KEY
}

it('sends the key to every selected node and to no other', async () => {
	const { client, first, second, custom } = await startHarness()
	await client.selectNodes(second, custom)

	await client.sendFrame(frame)

	expect(
		[first, second, custom].map(node => node.countCalls('register'))
	).toEqual([0, 1, 1])
})

it('succeeds as soon as one node accepts the key', async () => {
	const { client, first } = await startHarness()
	first.failure = 'hang'

	await client.sendFrame(frame)

	expect(client.getReply('a')).toEqual({
		type: 'result',
		requestId: 'a',
		value: null
	})
})

it('fails when no node accepts the key', async () => {
	const { client, first, second } = await startHarness()
	first.failure = second.failure = new NodeError('unavailable', 'failed')

	await client.sendFrame(frame)

	expect(client.getReply('a')).toMatchObject({ code: 'no_node' })
})
