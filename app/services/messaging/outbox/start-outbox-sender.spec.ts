import { CHAT_TYPE, convertToAdmTimestamp } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { openChat } from '@/store/messages/messages.thunk'

import { TIMEOUT_MS, createChatFixture } from '../test-support/chat-fixture'

const HOUR_MS = 3_600_000

const fixture = createFixturePerTest(() =>
	createChatFixture({
		chainOptions: { ADM: { isPoolLastInFirstOut: true } }
	})
)

describe('sending', () => {
	it('keeps one id from pending to confirmed', async () => {
		const { device, waitForBlock } = fixture

		const id = await device.sendText('hello')
		expect(device.getMessages()).toMatchObject([{ id, status: 'pending' }])
		await waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ id, status: 'confirmed' }
		])
	})

	it('delivers text that the partner decrypts', async () => {
		await fixture.device.sendText('Привет 👍🏽')
		await fixture.waitForBlock()

		expect(fixture.getDeliveredTexts()).toEqual(['Привет 👍🏽'])
	})

	it('keeps the order of messages sent at once through a last-in-first-out pool', async () => {
		const { device, network } = fixture
		const texts = ['1', '2', '3', '4', '5', '6']

		await Promise.all(texts.map(device.sendText))
		await network.advanceTime(15_000)

		expect(device.getTexts()).toEqual(texts)
	})

	it('signs a reply with a later timestamp than the message that it follows', async () => {
		const { alice, bob, chain, device, network } = fixture
		const incomingId = bob.sendText(alice, 'question')
		await network.advanceTime(0)

		await device.sendText('answer')
		await network.advanceTime(1500)

		expect(JSON.parse(chain.receivedBroadcasts[0]).timestamp).toBe(
			chain.pool.get(incomingId).entry.timestamp + 1
		)
	})

	it('ignores a previous timestamp far ahead of network time', async () => {
		const { alice, bob, confirmTransactions, device, network } = fixture
		const nowMs = network.chains.getTimeMs()
		network.chains.runAtTime(nowMs + HOUR_MS, () =>
			confirmTransactions(
				bob.signMessage(alice, {
					chatType: CHAT_TYPE.basic,
					plaintext: 'future'
				})
			)
		)
		await network.advanceTime(0)

		await device.sendText('now')

		expect(JSON.parse(fixture.chain.receivedBroadcasts[0]).timestamp).toBe(
			convertToAdmTimestamp(nowMs)
		)
	})

	it('holds the next message for 15 s while its predecessor is in no pool', async () => {
		const { chain, countSignedTransactions, device, network } = fixture
		chain.setBroadcastBehavior('drop', 1)
		await device.sendText('first')
		await device.sendText('second')

		await network.advanceTime(14_000)
		expect(countSignedTransactions()).toBe(1)
		await network.advanceTime(2000)

		expect(countSignedTransactions()).toBe(2)
	})

	it('sends a message that was queued offline for longer than the timeout', async () => {
		const { device, network } = fixture
		await device.getMessaging().findPublicKey(fixture.bob.address)
		device.setOnline(false)
		await device.sendText('later')
		await network.advanceTime(2 * TIMEOUT_MS)
		expect(device.getMessages()).toMatchObject([
			{ status: 'pending', isQueued: true }
		])

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it.each([-5 * HOUR_MS, 5 * HOUR_MS])(
		'confirms with a device clock that is off by %d ms',
		async offsetMs => {
			const { device, network, waitForBlock } = fixture
			device.standIns.clock.setWallTimeOffset(offsetMs)
			device.runtime.services.account.recordActivity()

			await device.sendText('hello')
			await waitForBlock()

			const [{ status, timeMs }] = device.getMessages()
			expect(status).toBe('confirmed')
			expect(network.chains.getTimeMs() - timeMs).toBeLessThan(10_000)
		}
	)
})

describe('outcomes', () => {
	it('fails a rejected message', async () => {
		fixture.chain.setBroadcastBehavior('reject')

		await fixture.device.sendText('hello')

		expect(fixture.device.getMessages()).toMatchObject([
			{ status: 'failed', failureCode: 'rejected', canRetry: true }
		])
	})

	it('confirms a rejected message that is mined', async () => {
		fixture.chain.setBroadcastBehavior('reject_yet_mine')

		const id = await fixture.device.sendText('hello')
		await fixture.waitForBlock()

		expect(fixture.device.getMessages()).toMatchObject([
			{ id, status: 'confirmed' }
		])
	})

	it('signs once when the reply to the broadcast is lost', async () => {
		fixture.chain.setBroadcastBehavior('lose_reply')

		await fixture.device.sendText('hello')
		await fixture.network.advanceTime(60_000)

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it('repeats the same bytes when the broadcast frame is lost', async () => {
		const { device, network } = fixture
		device.rewriteFrames(frame =>
			frame.type === 'broadcast' ? null : frame
		)
		await device.sendText('hello')
		device.link.interceptFrames(null)

		await network.advanceTime(10_000)

		const [first, second] = device
			.getSentFrames()
			.filter(frame => frame.type === 'broadcast')
		expect(second).toEqual(first)
		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it('stops signing when a relay keeps reporting that no node received the message', async () => {
		const { chain, countSignedTransactions, device, network } = fixture
		chain.setBroadcastBehavior('drop')
		device.rewriteFrames(frame =>
			frame.type === 'ack'
				? { type: 'error', code: 'no_node', message: '', id: frame.id }
				: frame
		)

		await device.sendText('hello')
		await network.advanceTime(60_000)

		expect(countSignedTransactions()).toBe(4)
		expect(device.getMessages()).toMatchObject([
			{ status: 'failed', failureCode: 'not_sent' }
		])
	})

	it('keeps a failed message above later messages', async () => {
		const { alice, bob, chain, device, waitForBlock } = fixture
		chain.setBroadcastBehavior('reject', 1)
		await device.sendText('failed')

		bob.sendText(alice, 'later')
		await waitForBlock()

		expect(device.getTexts()).toEqual(['failed', 'later'])
	})
})

describe('interruption', () => {
	it('sends a queued message after a restart', async () => {
		const { bob, device } = fixture
		await device.getMessaging().findPublicKey(bob.address)
		device.setOnline(false)
		await device.sendText('hello')

		await device.reopen()
		device.setOnline(true)
		await fixture.waitForBlock()

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it.each(['broadcast', 'ack', 'tx'])(
		'delivers once after a restart that loses the "%s" frame',
		async frameType => {
			const { device } = fixture
			device.rewriteFrames(frame =>
				frame.type === frameType ? null : frame
			)
			const id = await device.sendText('hello')
			device.link.interceptFrames(null)

			await device.reopen()
			await fixture.network.advanceTime(20_000)

			expect(fixture.getDeliveredTexts()).toEqual(['hello'])
			expect(device.getMessages()).toMatchObject([
				{ id, status: 'confirmed' }
			])
		}
	)

	it('does not sign again when the restart outlasts the attempt', async () => {
		const { chain, device, network } = fixture
		device.rewriteFrames(frame =>
			frame.type === 'broadcast' ? null : frame
		)
		await device.sendText('hello')
		device.setOnline(false)
		device.link.interceptFrames(null)
		await network.advanceTime(60_000)

		await device.reopen()
		device.setOnline(true)
		await network.advanceTime(TIMEOUT_MS)

		expect(chain.receivedBroadcasts).toEqual([])
		expect(device.getMessages()).toMatchObject([
			{ status: 'failed', failureCode: 'timeout' }
		])
	})

	it('broadcasts nothing while the attempt cannot be committed', async () => {
		const { bob, chain, device, network } = fixture
		await device.getMessaging().findPublicKey(bob.address)
		device.setOnline(false)
		await device.sendText('hello')
		device.standIns.databaseStorage.failOperations('write')

		device.setOnline(true)
		await network.advanceTime(10_000)
		expect(chain.receivedBroadcasts).toEqual([])
		device.standIns.databaseStorage.clearFailures()
		await network.advanceTime(40_000)

		expect(fixture.getDeliveredTexts()).toEqual(['hello'])
	})

	it('sends the rest of the queue after a lock', async () => {
		const { bob, device, network } = fixture
		for (const text of ['1', '2', '3']) await device.sendText(text)

		await device.lock()
		await network.advanceTime(60_000)
		await device.unlock()
		await device.runThunk(openChat(bob.address))
		await network.advanceTime(10_000)

		expect(fixture.getDeliveredTexts().sort()).toEqual(['1', '2', '3'])
	})
})
