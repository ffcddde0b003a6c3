import { CHAT_TYPE, calculateTransactionId } from '@sealpost/core'

import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import {
	changeDraft,
	sendDraft,
	sendReaction
} from '@/store/messages/messages.thunk'

import {
	createAdmAccount,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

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
			chatType: CHAT_TYPE.basic,
			plaintext: 'original'
		})
		await fixture.receivePayload({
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
		const replyToId = await fixture.receivePayload(
			{ kind: 'text', text: 'private' },
			createAdmAccount(fixture.network, 'carol')
		)

		await fixture.receivePayload({ kind: 'text', text: 'reply', replyToId })

		expect(fixture.device.getMessages()[0].quote).toEqual({ message: null })
	})
})

describe('a reaction', () => {
	const getReactions = () => fixture.device.getMessages()[0].reactions

	it('replaces the earlier one of its sender', async () => {
		const [targetId] = await fixture.receiveTexts(['hello'])

		await fixture.receivePayload({
			kind: 'reaction',
			targetId,
			emoji: '👍'
		})
		await fixture.receivePayload({
			kind: 'reaction',
			targetId,
			emoji: '🔥'
		})

		expect(getReactions()).toMatchObject([{ direction: 'in', emoji: '🔥' }])
	})

	it('is removed by an empty one', async () => {
		const [messageId] = await fixture.receiveTexts(['hello'])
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
			chatType: CHAT_TYPE.basic,
			plaintext: 'hello'
		})
		await fixture.receivePayload({
			kind: 'reaction',
			targetId: calculateTransactionId(target),
			emoji: '👍'
		})

		confirmTransactions(target)
		await fixture.waitForBlock()

		expect(getReactions()).toMatchObject([{ emoji: '👍' }])
	})

	it('from a third account is ignored', async () => {
		const [targetId] = await fixture.receiveTexts(['hello'])

		await fixture.receivePayload(
			{ kind: 'reaction', targetId, emoji: '👎' },
			createAdmAccount(fixture.network, 'carol')
		)
		await fixture.device.reopen()

		expect(getReactions()).toEqual([])
	})

	it('changes neither the preview nor the unread count', async () => {
		const [targetId] = await fixture.receiveTexts(['hello'])
		const chat = fixture.device.getChat()

		await fixture.receivePayload({
			kind: 'reaction',
			targetId,
			emoji: '👍'
		})

		expect(fixture.device.getChat()).toBe(chat)
	})

	it('is paid for once after two taps', async () => {
		const [messageId] = await fixture.receiveTexts(['hello'])

		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))
		await fixture.waitForBlock()

		expect(fixture.countSignedTransactions()).toBe(1)
	})

	it('shows its failure', async () => {
		const [messageId] = await fixture.receiveTexts(['hello'])
		fixture.chain.setBroadcastBehavior('reject')

		await fixture.device.runThunk(sendReaction({ messageId, emoji: '👍' }))

		expect(getReactions()).toMatchObject([
			{ emoji: '👍', status: 'failed' }
		])
	})
})
