import { calculateTransactionId } from '@sealpost/core'

import {
	changeDraft,
	closeChat,
	loadLatestMessages,
	loadMessagesAround,
	loadMoreMessages,
	openChat,
	searchMessages,
	sendDraft,
	sendReaction
} from '@/store/messages/messages.thunk'

import {
	type ChatFixture,
	createAdmAccount,
	createChatDevice,
	createChatFixture
} from '../test-support/chat-fixture'

let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture()
})
afterEach(() => fixture.network.stop())

async function receiveTexts(texts: string[]): Promise<string[]> {
	const { alice, bob, network } = fixture
	const ids = network.seedMessages(
		texts.map(text => ({ sender: bob, recipient: alice, text }))
	)
	await fixture.waitForBlock()
	return ids
}

async function receivePayload(payload, sender = fixture.bob): Promise<string> {
	const id = sender.sendPayload(fixture.alice, payload)
	await fixture.waitForBlock()
	return id
}

describe('paging', () => {
	const TEXTS = Array.from(
		{ length: 200 },
		(_value, index) => `message ${index}`
	)
	let ids: string[]

	beforeEach(async () => {
		await fixture.device.runThunk(closeChat(fixture.bob.address))
		ids = await receiveTexts(TEXTS)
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

		await receivePayload({ kind: 'text', text: 'new' })

		expect(fixture.device.getTexts()).toEqual(TEXTS.slice(0, 40))
	})

	it('jumps to the latest page and back to a message', async () => {
		const { bob, device } = fixture
		await device.runThunk(openChat(bob.address))

		await device.runThunk(loadLatestMessages(bob.address))
		expect(device.getTexts()).toEqual(TEXTS.slice(160))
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
	await receiveTexts(['first'])
	const [message] = fixture.device.getMessages()

	await receivePayload({ kind: 'text', text: 'second' })

	expect(fixture.device.getMessages()[0]).toBe(message)
})

it('leaves most of a long history to paging when it arrives in an open chat', async () => {
	const { device } = fixture
	const texts = Array.from(
		{ length: 450 },
		(_value, index) => `message ${index}`
	)
	device.setOnline(false)
	await receiveTexts(texts)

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

	await receiveTexts(['hello'])

	expect(device.getTexts()).toEqual(['hello'])
})

describe('a reply', () => {
	it('carries the transaction id of the quoted message', async () => {
		const { bob, device } = fixture
		await device.sendText('own')
		await fixture.waitForBlock()
		const [quotedMessage] = device.getMessages()

		await device.runThunk(
			changeDraft(bob.address, {
				text: 'addition',
				replyTo: quotedMessage
			})
		)
		await device.runThunk(sendDraft(bob.address))
		await fixture.waitForBlock()

		expect(bob.readMessages()[1].payload).toEqual({
			kind: 'text',
			text: 'addition',
			replyToId: bob.readMessages()[0].id
		})
		expect(device.getMessages()[1].quote.message.id).toBe(quotedMessage.id)
	})

	it('gets its quote when the quoted message arrives later', async () => {
		const { alice, bob, confirmTransactions, device } = fixture
		const original = bob.signMessage(alice, {
			chatType: 1,
			plaintext: 'original'
		})
		await receivePayload({
			kind: 'text',
			text: 'reply',
			replyToId: calculateTransactionId(original)
		})
		expect(device.getMessages()[0].quote).toEqual({ message: null })

		confirmTransactions(original)
		await fixture.waitForBlock()

		expect(device.getMessages()[0].quote.message.content).toMatchObject({
			text: 'original'
		})
	})

	it('never quotes a message of another chat', async () => {
		const replyToId = await receivePayload(
			{ kind: 'text', text: 'private' },
			createAdmAccount(fixture.network, 'carol')
		)

		await receivePayload({ kind: 'text', text: 'reply', replyToId })

		expect(fixture.device.getMessages()[0].quote).toEqual({ message: null })
	})
})

describe('a reaction', () => {
	const getReactions = () => fixture.device.getMessages()[0].reactions

	it('replaces the earlier one of its sender', async () => {
		const [targetId] = await receiveTexts(['hello'])

		await receivePayload({ kind: 'reaction', targetId, emoji: '👍' })
		await receivePayload({ kind: 'reaction', targetId, emoji: '🔥' })

		expect(getReactions()).toMatchObject([{ direction: 'in', emoji: '🔥' }])
	})

	it('is removed by an empty one', async () => {
		const [messageId] = await receiveTexts(['hello'])
		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		expect(getReactions()).toMatchObject([
			{ direction: 'out', emoji: '👍', status: 'pending' }
		])

		await fixture.device.runThunk(sendReaction({ messageId, emoji: '' }))

		expect(getReactions()).toEqual([])
	})

	it('appears when its target arrives later', async () => {
		const { alice, bob, confirmTransactions } = fixture
		const target = bob.signMessage(alice, {
			chatType: 1,
			plaintext: 'hello'
		})
		await receivePayload({
			kind: 'reaction',
			targetId: calculateTransactionId(target),
			emoji: '👍'
		})

		confirmTransactions(target)
		await fixture.waitForBlock()

		expect(getReactions()).toMatchObject([{ emoji: '👍' }])
	})

	it('from a third account is ignored', async () => {
		const [targetId] = await receiveTexts(['hello'])

		await receivePayload(
			{ kind: 'reaction', targetId, emoji: '👎' },
			createAdmAccount(fixture.network, 'carol')
		)
		await fixture.device.reopen()

		expect(getReactions()).toEqual([])
	})

	it('changes neither the preview nor the unread count', async () => {
		const [targetId] = await receiveTexts(['hello'])
		const chat = fixture.device.getChat()

		await receivePayload({ kind: 'reaction', targetId, emoji: '👍' })

		expect(fixture.device.getChat()).toBe(chat)
	})

	it('is paid for once after two taps', async () => {
		const [messageId] = await receiveTexts(['hello'])

		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		await fixture.waitForBlock()

		expect(fixture.countSignedTransactions()).toBe(1)
	})

	it('shows its failure', async () => {
		const [messageId] = await receiveTexts(['hello'])
		fixture.chain.setBroadcastBehavior('reject')

		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))

		expect(getReactions()).toMatchObject([
			{ emoji: '👍', status: 'failed' }
		])
	})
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
