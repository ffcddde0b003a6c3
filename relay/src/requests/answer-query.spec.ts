import { NodeError } from '../adapters/node-error'
import {
	ALICE,
	BOB,
	CAROL,
	createAdmTransaction
} from '../test-support/create-transactions'
import {
	START_HEIGHT,
	advanceTime,
	startHarness,
	useFakeTimers
} from '../test-support/relay-harness'
import { PUBLIC_KEY } from '../test-support/scripted-node'

useFakeTimers()

describe('failover', () => {
	it.each(['unreachable', 'unavailable', 'malformed_reply', 'rate_limited'])(
		'answers from the next node at once when the first is %s',
		async kind => {
			const { client, first } = await startHarness()
			first.failure = new NodeError(kind, 'failed')

			expect(await client.sendQuery('balance')).toMatchObject({
				value: { confirmed: '5' }
			})
		}
	)

	it('answers within 5 s when the first node is unresponsive', async () => {
		const { client, first } = await startHarness()
		first.failure = 'hang'

		expect(
			await client.sendQuery('balance', undefined, 5000)
		).toMatchObject({ type: 'result' })
	})

	it('stops sending to an unresponsive feed node within 5 s', async () => {
		const { client, first } = await startHarness()
		first.failure = 'hang'
		await advanceTime(5000)

		expect(await client.sendQuery('balance')).toMatchObject({
			type: 'result'
		})
	})

	it('bypasses a lagging node within 30 s', async () => {
		const { client, chain, first, second } = await startHarness()
		await client.selectNodes(first, second)

		first.maxHeight = START_HEIGHT
		chain.addBlocks(11)
		await advanceTime(30_000)

		expect((await client.sendQuery('balance')).value.height).toBe(
			START_HEIGHT + 11
		)
	})

	it('accepts the late answer of the only node', async () => {
		const { client, first } = await startHarness()
		await client.selectNodes(first)
		first.latenciesMs.balance = 9000

		expect(
			await client.sendQuery('balance', undefined, 9000)
		).toMatchObject({ type: 'result' })
	})

	it('keeps a node online when only one request fails on it', async () => {
		const { client, first } = await startHarness()
		first.failures.balance = new NodeError('unavailable', 'HTTP status 500')

		await client.sendQuery('balance', undefined, 10_000)

		expect(client.getFrames('node')).toHaveLength(2)
	})

	it('passes a refusal on without asking another node', async () => {
		const { client, first, second } = await startHarness()
		first.failures.balance = new NodeError('refused', 'invalid address')

		expect(await client.sendQuery('balance')).toMatchObject({
			code: 'node_refused',
			message: 'invalid address'
		})
		expect(second.countCalls('balance')).toBe(0)
	})

	it.each([
		['hang'],
		[new NodeError('malformed_reply', 'not JSON')],
		[new TypeError('adapter fault')]
	])(
		'answers with an error, not a value, when every node fails with %s',
		async failure => {
			const { client, first, second } = await startHarness()
			first.failures.balance = second.failures.balance = failure

			expect(
				await client.sendQuery('balance', undefined, 14_000)
			).toMatchObject({ type: 'error', code: 'no_node' })
		}
	)
})

describe('validation', () => {
	it('names an invalid parameter', async () => {
		const { client } = await startHarness()

		expect(
			await client.sendQuery('balance', { address: '../x' })
		).toMatchObject({
			code: 'invalid_request',
			message: expect.stringContaining('params.address')
		})
	})

	it('refuses a method that the network lacks', async () => {
		const { client } = await startHarness()

		expect(await client.sendQuery('nonce')).toMatchObject({
			code: 'invalid_request'
		})
	})
})

describe('lookups that one node may miss', () => {
	it('finds a public key that only the second node knows', async () => {
		const { client, second } = await startHarness()
		second.results.public_key = {
			publicKey: PUBLIC_KEY,
			isKnownAccount: true
		}

		expect((await client.sendQuery('public_key')).value.publicKey).toBe(
			PUBLIC_KEY
		)
	})

	it('finds an ADM transaction that only the second node knows', async () => {
		const { client, second } = await startHarness()
		const transaction = createAdmTransaction()
		second.results.transaction = { transaction, height: START_HEIGHT }

		expect(
			(await client.sendQuery('transaction', { id: transaction.id }))
				.value.transaction
		).toEqual(transaction)
	})

	it('answers null within 5 s when the other node is unresponsive', async () => {
		const { client, second } = await startHarness()
		second.failure = 'hang'

		expect(
			(await client.sendQuery('public_key', undefined, 5000)).value
				.publicKey
		).toBeNull()
	})

	it('answers with an error when no node can be asked', async () => {
		const { client, first, second } = await startHarness()
		first.failure = second.failure = new NodeError('unreachable', 'refused')

		expect(await client.sendQuery('public_key')).toMatchObject({
			code: 'no_node'
		})
	})
})

describe('history_range', () => {
	const recentRange = { address: BOB, fromHeight: START_HEIGHT - 30 }

	it('answers a range that predates the start from memory', async () => {
		const { client, first, second } = await startHarness()

		const reply = await client.sendQuery('history_range', recentRange)

		expect(reply.value).toEqual({
			transactions: [],
			fromHeight: START_HEIGHT - 30,
			toHeight: START_HEIGHT,
			remainingCount: 0,
			height: START_HEIGHT
		})
		expect(
			first.countCalls('history_range') +
				second.countCalls('history_range')
		).toBe(0)
	})

	it('lists the transactions of the address within the range, newest first', async () => {
		const { client, chain } = await startHarness()
		chain.addBlock([createAdmTransaction({ amount: 1 })])
		chain.addBlock([
			createAdmTransaction({ amount: 2 }),
			createAdmTransaction({ amount: 3, recipientId: CAROL })
		])
		chain.addBlock([
			createAdmTransaction({
				amount: 4,
				senderId: BOB,
				recipientId: ALICE
			})
		])
		chain.addBlock([createAdmTransaction({ amount: 5 })])
		await advanceTime(2000)

		const reply = await client.sendQuery('history_range', {
			address: BOB,
			fromHeight: START_HEIGHT + 2,
			toHeight: START_HEIGHT + 3
		})

		expect(reply.value.transactions.map(({ amount }) => amount)).toEqual([
			4, 2
		])
	})

	it('omits the transactions of a replaced block', async () => {
		const { client, chain } = await startHarness()
		chain.addBlock([createAdmTransaction()])
		await advanceTime(2000)
		chain.removeBlocks(1)
		chain.addBlocks(2)
		await advanceTime(2000)

		expect(
			(await client.sendQuery('history_range', recentRange)).value
				.transactions
		).toEqual([])
	})

	it.each([
		['starts below the stored blocks', { fromHeight: START_HEIGHT - 150 }],
		['ends above the stored blocks', { toHeight: START_HEIGHT + 1 }]
	])('asks a node when the range %s', async (_title, range) => {
		const { client, first } = await startHarness()

		await client.sendQuery('history_range', { ...recentRange, ...range })

		expect(first.countCalls('history_range')).toBe(1)
	})

	it('asks a node while the feed is behind', async () => {
		const { client, chain, first, second } = await startHarness()
		first.failures.getBlock = second.failures.getBlock = new NodeError(
			'malformed_reply',
			'not JSON'
		)
		chain.addBlocks(2)
		await advanceTime(2000)

		expect(
			(await client.sendQuery('history_range', recentRange)).value.height
		).toBe(START_HEIGHT + 2)
	})

	it('asks the custom node of a client that prefers it', async () => {
		const { client, custom, first } = await startHarness()
		await client.selectNodes(custom, first)

		await client.sendQuery('history_range', recentRange)

		expect(custom.countCalls('history_range')).toBe(1)
	})

	it('skips a node that lacks an announced block', async () => {
		const { client, first, second } = await startHarness({
			nodeOverrides: [{}, { maxHeight: START_HEIGHT - 1 }]
		})
		await client.selectNodes(second, first)

		expect(
			(
				await client.sendQuery('history_range', {
					address: BOB,
					fromHeight: 1
				})
			).value.height
		).toBe(START_HEIGHT)
	})
})
