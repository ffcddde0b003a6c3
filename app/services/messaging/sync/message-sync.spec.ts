import { selectUnreadTotal } from '@/store/chats/chats.selector'

import { createTestDevice } from '../../../../dev/testing/create-test-device'
import {
	type ChatFixture,
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture({ relayCount: 2 })
})
afterEach(() => fixture.network.stop())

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

async function receiveConfirmedText(text: string) {
	const id = fixture.bob.sendText(fixture.alice, text)
	await fixture.waitForBlock()
	return id
}

function setNodeLag(blockCount: number): void {
	for (const nodeNumber of [1, 2, 3] as const)
		fixture.network.chains.getNode('ADM', nodeNumber).setLag(blockCount)
}

async function reconnect(): Promise<void> {
	fixture.device.link.dropSockets()
	await fixture.waitForBlock()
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

		await receiveConfirmedText('hello')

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

		await receiveConfirmedText('hello')

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it('finds a message whose pushes were lost within a minute', async () => {
		fixture.device.rewriteFrames(frame =>
			frame.type === 'tx' ? null : frame
		)

		await receiveConfirmedText('hello')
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
		await receiveConfirmedText('hello')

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
		await receiveConfirmedText('hello')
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

describe('a reorganization', () => {
	it('returns a removed message to pending', async () => {
		await receiveConfirmedText('hello')

		fixture.chain.reorganizeBlocks(5, { isDiscarding: true })
		await fixture.waitForBlock()

		expect(fixture.device.getMessages()).toMatchObject([
			{ status: 'pending', blockHeight: null }
		])
	})

	it('overwrites the height of a message that is mined again', async () => {
		const { chain, device } = fixture
		const id = await receiveConfirmedText('hello')

		chain.reorganizeBlocks(5)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([
			{
				status: 'confirmed',
				blockHeight: chain.ledger.findEntry(id).height
			}
		])
	})

	it('is found after a long absence', async () => {
		const { chain, device } = fixture
		await receiveConfirmedText('hello')
		device.setOnline(false)
		chain.reorganizeBlocks(5, { isDiscarding: true })
		await fixture.network.advanceTime(100_000)

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getMessages()).toMatchObject([{ status: 'pending' }])
	})
})

describe('a lower height', () => {
	it.each([10, 100])(
		'of a node %d blocks behind leaves newer messages confirmed',
		async lagBlockCount => {
			fixture.chain.mineBlocks(200)
			await receiveConfirmedText('hello')
			await reconnect()

			setNodeLag(lagBlockCount + 10)
			await reconnect()

			expect(fixture.device.getMessages()).toMatchObject([
				{ status: 'confirmed' }
			])
		}
	)

	it('does not hide the messages of a chain that restarted', async () => {
		const { alice, bob, chain, device, network } = fixture
		chain.mineBlocks(200)
		await reconnect()
		device.setOnline(false)
		chain.ledger.removeBlocks(200)
		network.seedMessages([
			{ sender: bob, recipient: alice, text: 'on the new chain' }
		])
		chain.mineBlocks(50)

		device.setOnline(true)
		await fixture.waitForBlock()

		expect(device.getTexts()).toEqual(['on the new chain'])
	})
})

describe('a new relay', () => {
	function omitTransactions(relayUrl: string): void {
		fixture.device.link.interceptFrames((frame, deliver) => {
			const parsedFrame = JSON.parse(frame.text)
			if (frame.relayUrl !== relayUrl) return deliver(frame.text)
			if (parsedFrame.value?.transactions)
				parsedFrame.value.transactions = []
			if (parsedFrame.type !== 'tx') deliver(JSON.stringify(parsedFrame))
		})
	}

	async function failOver(): Promise<void> {
		fixture.network.relays[0].stop()
		await fixture.network.advanceTime(10_000)
	}

	it('repairs what the previous one omitted', async () => {
		const { device, network } = fixture
		omitTransactions(network.relays[0].url)
		await receiveConfirmedText('omitted')
		await network.advanceTime(3 * 60_000)

		await failOver()

		expect(device.getTexts()).toEqual(['omitted'])
	})

	it('cannot unconfirm a message older than 30 blocks', async () => {
		const { device, network } = fixture
		await receiveConfirmedText('final')
		await network.advanceTime(60_000)
		omitTransactions(network.relays[1].url)

		await failOver()

		expect(device.getMessages()).toMatchObject([{ status: 'confirmed' }])
	})

	it('causes no second verification of a stored message', async () => {
		const { alice, bob, network } = fixture
		let verificationCount = 0
		const { crypto } = network.chains
		const device = await createChatDevice(network, alice, bob, {
			crypto: {
				...crypto,
				createSignatureVerifier: publicKey => (message, signature) => {
					verificationCount += 1
					return crypto.createSignatureVerifier(publicKey)(
						message,
						signature
					)
				}
			}
		})
		await receiveConfirmedText('hello')

		await failOver()

		expect(device.getState().connection.relayUrl).toBe(
			network.relays[1].url
		)
		expect(verificationCount).toBe(1)
	})
})
