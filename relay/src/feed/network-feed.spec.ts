import { NodeError } from '../adapters/node-error'
import { BOB, createAdmTransaction } from '../test-support/create-transactions'
import {
	START_HEIGHT,
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'

useFakeTimers()

const unreachable = new NodeError('unreachable', 'refused')

/** Each push as its type and its distance from `START_HEIGHT`. */
const listPushes = client =>
	client.frames
		.filter(({ type }) => type === 'tx' || type === 'block')
		.map(
			({ type, height }) =>
				`${type} ${height === null ? 'pool' : height - START_HEIGHT}`
		)

async function startSubscribedHarness(options) {
	const harness = await startHarness(options)
	await harness.client.subscribe(BOB)
	return harness
}

it('pushes a transaction from the pool, then from its block, then the block', async () => {
	const { client, chain, first } = await startSubscribedHarness()

	first.feedListener.onPoolTransaction(createAdmTransaction())
	chain.addBlock([createAdmTransaction()])
	first.feedListener.onHeight(START_HEIGHT + 1)
	await advanceTime()

	expect(listPushes(client)).toEqual(['tx pool', 'tx 1', 'block 1'])
})

it('finds a block by polling when the push connection is silent', async () => {
	const { client, chain } = await startSubscribedHarness()

	chain.addBlock()
	await advanceTime(2000)

	expect(listPushes(client)).toEqual(['block 1'])
})

it('announces a block once when both a poll and a push report it', async () => {
	const { client, chain, first } = await startSubscribedHarness()
	chain.addBlock()
	await advanceTime(2000)

	first.feedListener.onHeight(START_HEIGHT + 1)
	await advanceTime(10_000)

	expect(listPushes(client)).toEqual(['block 1'])
})

it('sends the same upstream requests for 1 and for 200 idle clients', async () => {
	async function countCalls(clientCount) {
		const { relay, connectClient, chain, first, second } =
			await startHarness()
		for (let index = 0; index < clientCount; index += 1)
			await connectClient().subscribe(`U${index}`)
		chain.addBlocks(3)
		await advanceTime(60_000)
		relay.stop()
		return first.calls.length + second.calls.length
	}

	expect(await countCalls(200)).toBe(await countCalls(1))
})

describe('failover', () => {
	it.each([[unreachable], ['hang']])(
		'moves the feed within 5 s when its node fails with %s',
		async failure => {
			const { client, chain, first, second } =
				await startSubscribedHarness()

			first.failure = failure
			chain.addBlock([createAdmTransaction()])
			await advanceTime(5000)

			expect(listPushes(client)).toEqual(['tx 1', 'block 1'])
			expect([first.feedListener, second.feedListener]).toEqual([
				null,
				expect.anything()
			])
		}
	)

	it.each([1, 2, 11])(
		'delivers within 30 s the %i blocks that the feed node lacks',
		async blockCount => {
			const { client, chain, first } = await startSubscribedHarness()

			first.maxHeight = START_HEIGHT
			chain.addBlocks(blockCount)
			await advanceTime(30_000)

			expect(client.getFrames('block')).toHaveLength(blockCount)
		}
	)

	it.each([[new NodeError('rate_limited', '429', 60_000)], ['hang']])(
		'reads a block from another node when the read fails with %s',
		async failure => {
			const { client, chain, first } = await startSubscribedHarness()

			first.failures.getBlock = failure
			chain.addBlock()
			await advanceTime(5000)

			expect(listPushes(client)).toEqual(['block 1'])
		}
	)

	it('opens the push connection of another node after one closes', async () => {
		const { first, second } = await startSubscribedHarness()

		first.feedListener.onClose()
		await advanceTime(2000)

		expect(second.feedListener).not.toBeNull()
	})

	it('catches up in order over an outage of every node', async () => {
		const { client, chain, first, second } = await startSubscribedHarness()
		first.failure = second.failure = unreachable
		await advanceTime(10_000)
		chain.addBlock()
		chain.addBlock([createAdmTransaction()])
		chain.addBlock()

		second.failure = null
		await advanceTime(10_000)

		expect(listPushes(client)).toEqual([
			'block 1',
			'tx 2',
			'block 2',
			'block 3'
		])
	})

	it('starts once a node is reachable when none was at startup', async () => {
		const { client, chain, first } = await startSubscribedHarness({
			nodeOverrides: [{ failure: unreachable }, { failure: unreachable }]
		})
		first.failure = null
		await advanceTime(10_000)

		chain.addBlock()
		await advanceTime(2000)

		expect(listPushes(client)).toEqual(['block 1'])
	})

	it('skips no block when the first block read fails at startup', async () => {
		const failures = {
			getBlock: new NodeError('malformed_reply', 'not JSON')
		}
		const { client, chain } = await startSubscribedHarness({
			nodeOverrides: [{ failures }, { failures }]
		})

		chain.addBlocks(2)
		failures.getBlock = null
		await advanceTime(2000)

		expect(listPushes(client)).toEqual(['block 1', 'block 2'])
	})
})

describe('reorganization', () => {
	it('sends the replaced heights again, with their new transactions', async () => {
		const { client, chain } = await startSubscribedHarness()
		chain.addBlocks(3)
		await advanceTime(2000)

		chain.removeBlocks(2)
		chain.addBlock([createAdmTransaction()])
		chain.addBlocks(2)
		await advanceTime(2000)

		expect(listPushes(client).slice(3)).toEqual([
			'tx 2',
			'block 2',
			'block 3',
			'block 4'
		])
	})

	it('sends a pushed replacement of the tip', async () => {
		const { client, chain, first } = await startSubscribedHarness()

		chain.removeBlocks(1)
		chain.addBlock()
		first.feedListener.onHeight(START_HEIGHT)
		await advanceTime()

		expect(listPushes(client)).toEqual(['block 0'])
	})

	it('follows a replacement chain that is shorter', async () => {
		const { client, chain } = await startSubscribedHarness()

		chain.removeBlocks(2)
		chain.addBlock()
		await advanceTime(2000)

		expect(listPushes(client)).toEqual(['block -1'])
	})

	it('sends every stored height again when the fork is older than all of them', async () => {
		const { client, chain } = await startSubscribedHarness({
			limits: { recentBlockCount: 2 }
		})

		chain.removeBlocks(5)
		chain.addBlocks(6)
		await advanceTime(2000)

		expect(listPushes(client)).toEqual(['block -1', 'block 0', 'block 1'])
	})

	it('announces no block whose parent the node cannot supply', async () => {
		const { client, chain } = await startSubscribedHarness()

		chain.addBlock()
		chain.blocks.at(-1).previousHash = 'unknown'
		await advanceTime(10_000)

		expect(listPushes(client)).toEqual([])
	})
})
