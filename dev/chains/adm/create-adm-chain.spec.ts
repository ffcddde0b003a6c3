import { CHAT_TYPE } from '@sealpost/core'

import {
	type TestNetwork,
	createTestNetwork
} from '../../testing/create-test-network'

const { signal } = new AbortController()

let network: TestNetwork
let alice, bob

beforeEach(async () => {
	network = await createTestNetwork({ relayCount: 0 })
	alice = network.createFundedAccount('alice', {
		balances: { ADM: '1' },
		hasAddressRecords: false
	})
	bob = network.createEmptyAccount('bob')
})
afterEach(() => network.stop())

const signMessage = (sender = alice, amount = 0n) =>
	sender.signMessage(bob, {
		chatType: CHAT_TYPE.basic,
		plaintext: 'hello',
		amount
	})
const getAdapter = (nodeNumber = 1) =>
	network.chains.getNode('ADM', nodeNumber).adapter
const broadcastTransaction = transaction =>
	getAdapter().broadcastTransaction(JSON.stringify(transaction), signal)
const sendQuery = (method, params, nodeNumber = 1) =>
	getAdapter(nodeNumber).queryHandlers[method](
		{ coin: 'ADM', params },
		signal
	)

describe('admission', () => {
	it('confirms a message after 2 s', async () => {
		await broadcastTransaction(signMessage())

		await network.advanceTime(1999)
		expect(bob.readMessages()).toHaveLength(0)
		await network.advanceTime(1)
		expect(bob.readMessages()).toHaveLength(1)
	})

	it('refuses a changed amount', async () => {
		await expect(
			broadcastTransaction({ ...signMessage(), amount: 1 })
		).rejects.toThrow('Failed to verify signature')
	})

	it('refuses amount plus fee above the balance', async () => {
		await expect(
			broadcastTransaction(signMessage(alice, 50_000_001n))
		).rejects.toThrow(
			`Account does not have enough ADM: ${alice.address} balance: 1`
		)
	})

	it('checks the timestamp before it looks for a duplicate', async () => {
		const transaction = signMessage()
		await broadcastTransaction(transaction)
		await network.advanceTime(10_000)

		await expect(broadcastTransaction(transaction)).rejects.toThrow(
			'more than 5 seconds in the past'
		)
	})

	it('discards the second of two admitted transfers that together exceed the balance', async () => {
		await broadcastTransaction(signMessage(alice, 30_000_000n))
		await broadcastTransaction(signMessage(alice, 30_000_000n))

		await network.advanceTime(5000)

		expect([alice.getBalance('ADM'), bob.getBalance('ADM')]).toEqual([
			20_000_000n,
			30_000_000n
		])
	})
})

describe('blocks', () => {
	it('holds at most 25 transactions', () => {
		for (let index = 0; index < 26; index++) alice.sendText(bob, 'hello')

		network.chains.ADM.mineBlocks()

		expect(bob.readMessages()).toHaveLength(25)
	})

	it('takes the newest transaction first from a last-in-first-out pool', () => {
		network.chains.ADM.options.isPoolLastInFirstOut = true
		const ids = [
			alice.sendText(bob, 'first'),
			alice.sendText(bob, 'second')
		]

		network.chains.ADM.mineBlocks()

		expect(bob.readMessages().map(({ id }) => id)).toEqual(ids.reverse())
	})

	it('returns a reorganized transaction to the pool and its fee to the sender', async () => {
		const id = alice.sendText(bob, 'hello')
		network.chains.ADM.mineBlocks()

		network.chains.ADM.reorganizeBlocks(1)

		expect(
			(await sendQuery('transaction', { id })).transaction.height
		).toBeNull()
		expect(alice.getBalance('ADM')).toBe(100_000_000n)
	})

	it('gives a replaced block another hash', async () => {
		const height = network.chains.ADM.ledger.getHeight()
		const originalBlock = await getAdapter().getBlock(height, signal)

		network.chains.ADM.reorganizeBlocks(1)

		const block = await getAdapter().getBlock(height, signal)
		expect(block.hash).not.toBe(originalBlock.hash)
		expect(block.previousHash).toBe(originalBlock.previousHash)
	})
})

describe('broadcast behavior', () => {
	it.each([
		['reject', 'refused', 0],
		['stall', 'acknowledged', 0],
		['drop', 'acknowledged', 0],
		['reject_yet_mine', 'refused', 1],
		['lose_reply', 'unavailable', 1]
	])(
		'%s is reported as %s and confirms %i messages',
		async (behavior, expectedReply, expectedCount) => {
			network.chains.ADM.setBroadcastBehavior(behavior)

			const reply = await broadcastTransaction(signMessage()).then(
				() => 'acknowledged',
				error => error.kind
			)
			await network.advanceTime(5000)

			expect([reply, bob.readMessages().length]).toEqual([
				expectedReply,
				expectedCount
			])
		}
	)

	it('ends after its count', async () => {
		network.chains.ADM.setBroadcastBehavior('drop', 1)
		await broadcastTransaction(signMessage())

		await broadcastTransaction(signMessage())

		expect(network.chains.ADM.pool.size).toBe(1)
	})

	it('mines a stalled transaction after its release', async () => {
		network.chains.ADM.setBroadcastBehavior('stall')
		await broadcastTransaction(signMessage())

		network.chains.ADM.releaseTransactions()
		await network.advanceTime(2000)

		expect(bob.readMessages()).toHaveLength(1)
	})
})

describe('nodes', () => {
	it('keeps a registered public key on one node', async () => {
		const publicKey = Buffer.from(bob.publicKey).toString('hex')

		await getAdapter(1).registerPublicKey(publicKey, signal)

		expect(
			await sendQuery('public_key', { address: bob.address }, 1)
		).toMatchObject({ publicKey })
		expect(
			await sendQuery('public_key', { address: bob.address }, 2)
		).toMatchObject({ publicKey: null })
	})

	it('reports the earlier balance while it lags', async () => {
		network.chains.fundAddress('ADM', bob.address, 5n)

		network.chains.getNode('ADM', 1).setLag(1)

		expect(
			await sendQuery('balance', { address: bob.address })
		).toMatchObject({ confirmed: '0' })
	})

	it('is unreachable while it is stopped', async () => {
		network.chains.getNode('ADM', 1).setCondition('stopped')

		await expect(getAdapter().getStatus(signal)).rejects.toMatchObject({
			kind: 'unreachable'
		})
	})

	it('pages a history in whole blocks without loss or repetition', async () => {
		const ids = network.seedMessages(
			Array.from({ length: 460 }, () => ({
				sender: alice,
				recipient: bob,
				text: 'hello'
			}))
		)
		const readIds = []

		let page
		do {
			page = await sendQuery('history_range', {
				address: bob.address,
				fromHeight: 0,
				toHeight: page && page.fromHeight - 1
			})
			readIds.push(...page.transactions.map(({ id }) => id))
		} while (page.remainingCount > 0)

		expect(readIds).toEqual(ids.reverse())
	})
})
