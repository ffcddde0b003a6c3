import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { selectUnreadTotal } from '@/store/chats/chats.selector'

import { createTestDevice } from '../../../../dev/testing/create-test-device'
import {
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(() => createChatFixture({ relayCount: 2 }))

/** Alternates the direction. */
function seedHistory(messageCount: number): string[] {
	const { alice, bob, network } = fixture
	const texts = Array.from(
		{ length: messageCount },
		(_value, index) => `message ${index}`
	)
	network.seedMessages(
		texts.map((text, index) =>
			index % 2 === 0
				? { sender: bob, recipient: alice, text }
				: { sender: alice, recipient: bob, text }
		)
	)
	return texts
}

describe('receiving', () => {
	it('shows a message from the pool, then confirms it', async () => {
		const { alice, bob, device, network } = fixture
		const id = bob.sendText(alice, 'hello')

		await network.advanceTime(0)
		expect(device.getMessages()).toMatchObject([{ id, status: 'pending' }])
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ id, status: 'confirmed', content: { text: 'hello' } }
		])
	})

	it('stores a message once when every frame is repeated', async () => {
		const { device } = fixture
		device.link.interceptFrames(({ text }, deliver) =>
			[text, text].forEach(deliver)
		)

		await fixture.receiveText('hello')

		expect(device.getChat().unreadCount).toBe(1)
		expect(device.getTexts()).toEqual(['hello'])
	})

	it('keeps a message confirmed when its pool push arrives late', async () => {
		const { device } = fixture
		device.link.interceptFrames(({ text }, deliver) =>
			text.includes('"height":null')
				? setTimeout(deliver, 4500, text)
				: deliver(text)
		)

		await fixture.receiveText('hello')

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it('finds a message whose pushes were lost within a minute', async () => {
		fixture.device.rewriteFrames(frame =>
			frame.type === 'tx' ? null : frame
		)

		await fixture.receiveText('hello')
		await fixture.network.advanceTime(60_000)

		expect(fixture.device.getTexts()).toEqual(['hello'])
	})

	it('reads the pool after a reconnection', async () => {
		const { alice, bob, chain, device } = fixture
		chain.pauseMining()
		device.setOnline(false)
		bob.sendText(alice, 'hello')

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
	})

	it('marks every message of a long absence as unread', async () => {
		const { device, network } = fixture
		device.setOnline(false)
		seedHistory(500)
		await network.advanceTime(60_000)

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getChat().unreadCount).toBe(250)
	})

	it('shows an own message from another device as read', async () => {
		const { alice, bob, device } = fixture

		alice.sendText(bob, 'from the laptop')
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{ direction: 'out', content: { text: 'from the laptop' } }
		])
		expect(device.getChat().unreadCount).toBe(0)
	})

	it('stores a message after a failed write', async () => {
		const { device, network } = fixture
		device.standIns.databaseStorage.failOperations('write')
		await fixture.receiveText('hello')

		device.standIns.databaseStorage.clearFailures()
		await network.advanceTime(10_000)

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it('sends one query in an idle minute', async () => {
		const { device, network } = fixture
		const countQueries = () =>
			device
				.getSentFrames()
				.filter(frame => frame.type === 'query' && frame.coin === 'ADM')
				.length
		await fixture.receiveText('hello')
		const queryCount = countQueries()

		await network.advanceTime(3 * 60_000)

		expect(countQueries() - queryCount).toBe(3)
	})
})

describe('a restore', () => {
	it.each([120, 700])(
		'reads %d messages completely and in order',
		async messageCount => {
			const { alice, bob, network } = fixture
			await fixture.device.lock()
			const texts = seedHistory(messageCount)

			const device = await createChatDevice(network, alice, bob)
			await fixture.waitForBlock()
			await device.loadAllMessages()

			expect(device.getTexts()).toEqual(texts)
		}
	)

	it('marks nothing as unread', async () => {
		await fixture.device.lock()
		seedHistory(300)

		const device = await createChatDevice(
			fixture.network,
			fixture.alice,
			fixture.bob
		)
		await fixture.waitForBlock()

		expect(selectUnreadTotal(device.getState())).toBe(0)
	})

	async function startStalledRestore() {
		await fixture.device.lock()
		seedHistory(500)
		const device = await createTestDevice(fixture.network)
		device.link.interceptFrames(({ sender, text }, deliver) => {
			if (sender === 'relay' || !text.includes('toHeight')) deliver(text)
		})
		await device.logIn(fixture.alice)
		await fixture.network.advanceTime(1000)
		return device
	}

	it('shows the newest message and the progress before it finishes', async () => {
		const { chats } = (await startStalledRestore()).getState()

		expect(
			chats.chatsByAddress[fixture.bob.address].lastMessage.content
		).toMatchObject({ text: 'message 499' })
		expect(chats.restoreProgress).toEqual({
			restoredCount: 200,
			totalCount: 500
		})
	})

	it('resumes after a restart', async () => {
		const device = await startStalledRestore()
		device.link.interceptFrames(null)

		await device.restart()
		await fixture.waitForBlock()

		const { messages } = await device
			.getSession()
			.messaging.searchMessages({ text: 'message 0' })
		expect(messages).toHaveLength(1)
		expect(device.getState().chats.restoreProgress).toBeNull()
	})
})
