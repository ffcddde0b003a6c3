import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	changeDraft,
	closeChat,
	loadLatestMessages,
	loadMessagesAround,
	loadMoreMessages,
	openChat,
	searchMessages,
	sendDraft
} from '@/store/messages/messages.thunk'

import {
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

describe('paging', () => {
	const TEXTS = Array.from(
		{ length: 200 },
		(_value, index) => `message ${index}`
	)
	let ids: string[]

	beforeEach(async () => {
		await fixture.device.runThunk(closeChat(fixture.bob.address))
		ids = await fixture.receiveTexts(TEXTS)
	})

	it('opens at the first unread message', async () => {
		await fixture.device.runThunk(openChat(fixture.bob.address))

		expect(fixture.device.getOpenChat().firstUnreadMessageId).toBe(ids[0])
		expect(fixture.device.getTexts()).toEqual(TEXTS.slice(0, 40))
	})

	it('opens around a given message', async () => {
		await fixture.device.runThunk(openChat(fixture.bob.address, ids[100]))

		expect(fixture.device.getTexts()).toEqual(TEXTS.slice(60, 140))
	})

	it('reaches both ends without a gap or a repeat', async () => {
		const { bob, device } = fixture
		await device.runThunk(openChat(bob.address, ids[100]))

		for (const direction of ['older', 'newer', 'older', 'newer'] as const) {
			await Promise.all([
				device.dispatch(loadMoreMessages(bob.address, direction)),
				device.dispatch(loadMoreMessages(bob.address, direction))
			])
		}

		expect(device.getTexts()).toEqual(TEXTS)
		expect(device.getOpenChat()).toMatchObject({
			olderCursor: null,
			newerCursor: null
		})
	})

	it('leaves a new message out of a page that does not reach the latest', async () => {
		await fixture.device.runThunk(openChat(fixture.bob.address))

		await fixture.receivePayload({ kind: 'text', text: 'new' })

		expect(fixture.device.getTexts()).toEqual(TEXTS.slice(0, 40))
	})

	it('jumps to the latest page', async () => {
		const { bob, device } = fixture
		await device.runThunk(openChat(bob.address))

		await device.runThunk(loadLatestMessages(bob.address))

		expect(device.getTexts()).toEqual(TEXTS.slice(160))
	})

	it('jumps back from the latest page to a message', async () => {
		const { bob, device } = fixture
		await device.runThunk(openChat(bob.address))
		await device.runThunk(loadLatestMessages(bob.address))

		await device.runThunk(loadMessagesAround(bob.address, ids[50]))

		expect(device.getTexts()).toContain('message 50')
	})

	it('shows the latest page after sending from an older one', async () => {
		const { bob, device } = fixture
		await device.runThunk(openChat(bob.address))
		await device.runThunk(changeDraft(bob.address, { text: 'answer' }))

		await device.runThunk(sendDraft(bob.address))

		expect(device.getTexts().at(-1)).toBe('answer')
	})

	it('pages search results newest first', async () => {
		const result = await fixture.device.runThunk(
			searchMessages('message', 150)
		)

		expect(result.messages.map(message => message.id)).toEqual(
			ids.slice(0, 50).reverse()
		)
		expect(result.hasMore).toBe(false)
	})
})

it('keeps loaded messages referentially equal when another arrives', async () => {
	await fixture.receiveTexts(['first'])
	const [message] = fixture.device.getMessages()

	await fixture.receivePayload({ kind: 'text', text: 'second' })

	expect(fixture.device.getMessages()[0]).toBe(message)
})

it('leaves most of a long history to paging when it arrives in an open chat', async () => {
	const { device } = fixture
	const texts = Array.from(
		{ length: 450 },
		(_value, index) => `message ${index}`
	)
	device.setOnline(false)
	await fixture.receiveTexts(texts)

	device.setOnline(true)
	await fixture.waitForBlock()
	expect(device.getTexts()).toEqual(texts.slice(-200))
	await device.loadAllMessages()

	expect(device.getTexts()).toEqual(texts)
})

it('keeps a chat live until its last screen closes', async () => {
	const { bob, device } = fixture
	await device.runThunk(openChat(bob.address))
	await device.runThunk(closeChat(bob.address))

	await fixture.receiveTexts(['hello'])

	expect(device.getTexts()).toEqual(['hello'])
})

describe('the command history', () => {
	beforeEach(async () => {
		for (const text of ['/help', 'thanks', '/rates BTC', '/help'])
			await fixture.device.sendText(text)
	})

	it('lists distinct sent commands, newest first', () => {
		expect(fixture.device.getOpenChat().commands).toEqual([
			'/help',
			'/rates BTC'
		])
	})

	it('survives a restore', async () => {
		await fixture.network.advanceTime(15_000)

		const device = await createChatDevice(
			fixture.network,
			fixture.alice,
			fixture.bob
		)

		expect(device.getOpenChat().commands).toEqual(['/help', '/rates BTC'])
	})
})
