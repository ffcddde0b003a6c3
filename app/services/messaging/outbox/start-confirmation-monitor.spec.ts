import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	ONE_ADM,
	TIMEOUT_MS,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

it('fails a message 5 minutes after its broadcast', async () => {
	const { chain, device, network } = fixture
	chain.setBroadcastBehavior('stall')
	await device.sendText('hello')

	await network.advanceTime(TIMEOUT_MS - 1000)
	expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
	await network.advanceTime(2000)

	expect(device.getMessages()).toMatchObject([
		{ status: 'failed', failureCode: 'timeout' }
	])
})

it('keeps the timeout when the device clock is set back', async () => {
	const { chain, device, network } = fixture
	chain.setBroadcastBehavior('stall')
	await device.sendText('hello')

	device.standIns.clock.setWallTimeOffset(-3_600_000)
	await network.advanceTime(TIMEOUT_MS + 1000)

	expect(device.getMessages()).toMatchObject([{ status: 'failed' }])
})

it('confirms a message that is mined after its timeout', async () => {
	const { chain, device, network } = fixture
	chain.setBroadcastBehavior('stall')
	await device.sendText('hello')
	await network.advanceTime(TIMEOUT_MS + 1000)

	chain.releaseTransactions()
	await fixture.waitForBlock()

	expect(device.getMessages()).toMatchObject([
		{ status: 'confirmed', failureCode: null }
	])
})

it('never shows a message as failed that confirmed while the device was offline', async () => {
	const { device, network } = fixture
	await device.sendText('hello')
	device.setOnline(false)
	await network.advanceTime(2 * TIMEOUT_MS)
	const statuses = new Set()
	device.runtime.store.subscribe(() =>
		statuses.add(device.getMessages()[0].status)
	)

	device.setOnline(true)
	await fixture.waitForBlock()

	expect([...statuses]).toEqual(['pending', 'confirmed'])
})

it('finds a confirmation whose push was lost within 20 s', async () => {
	const { device, network } = fixture
	device.rewriteFrames(frame => (frame.type === 'tx' ? null : frame))

	await device.sendText('hello')
	await network.advanceTime(20_000)

	expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
})

it('fails an incoming pool message that never confirms', async () => {
	const { alice, bob, chain, device, network } = fixture
	bob.sendText(alice, 'hello')
	await network.advanceTime(0)

	chain.discardPool()
	await network.advanceTime(TIMEOUT_MS + 1000)

	expect(device.getMessages()).toMatchObject([
		{ direction: 'in', status: 'failed', canRetry: false }
	])
})

it('keeps a payment pending while a pool has it', async () => {
	const { bob, chain, device, network } = fixture
	chain.setBroadcastBehavior('stall')
	await device.runTransaction(transaction =>
		device.getMessaging().enqueueAdmTransfer(transaction, {
			recipientAddress: bob.address,
			amount: ONE_ADM,
			comment: null
		})
	)

	await network.advanceTime(TIMEOUT_MS + 60_000)

	expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
})

describe('after a relay reported a time one year ahead', () => {
	const YEAR_MS = 365 * 24 * 3_600_000

	/** Sends a message that this relay answers with `errorCode`, then restores the relay. */
	async function sendThroughFaultyRelay(errorCode: string) {
		const { device, network } = fixture
		fixture.chain.setBroadcastBehavior('reject')
		device.rewriteFrames(frame => {
			if (frame.type === 'pong')
				return { ...frame, networkTimeMs: Date.now() + YEAR_MS }
			if (frame.type === 'reject')
				return {
					type: 'error',
					code: errorCode,
					message: '',
					id: frame.id
				}
			return frame
		})
		await network.advanceTime(30_000)
		await device.sendText('first')
		await network.advanceTime(1000)
		device.link.interceptFrames(null)
		fixture.chain.setBroadcastBehavior('accept')
		await device.reopen()
	}

	it('fails the message that was signed with that time', async () => {
		await sendThroughFaultyRelay('unknown_outcome')

		await fixture.waitForBlock()

		expect(fixture.device.getMessages()).toMatchObject([
			{ status: 'failed' }
		])
	})

	it('sends the message whose retry was scheduled by that time', async () => {
		await sendThroughFaultyRelay('no_node')

		await fixture.waitForBlock()

		expect(fixture.getDeliveredTexts()).toEqual(['first'])
	})
})
