import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

import { selectDraft, selectDraftFee } from '@/store/messages/messages.selector'
import {
	changeDraft,
	closeChat,
	openChat,
	sendDraft
} from '@/store/messages/messages.thunk'

import { MESSAGE_FEE, createChatFixture } from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

describe('a draft', () => {
	const typeText = (text: string) =>
		fixture.device.dispatch(changeDraft(fixture.bob.address, { text }))
	const getDraft = () =>
		selectDraft(fixture.device.getState(), fixture.bob.address)

	it('survives a lock right after a keystroke', async () => {
		const { bob, device } = fixture
		void typeText('unsent')

		await device.lock()
		await device.unlock()
		await device.runThunk(openChat(bob.address))

		expect(getDraft().text).toBe('unsent')
	})

	it('keeps its quoted message across a restart', async () => {
		const { bob, device } = fixture
		await fixture.receiveText()
		await device.runThunk(
			changeDraft(bob.address, { replyTo: device.getMessages()[0] })
		)

		await device.reopen()

		expect(getDraft().replyTo).toMatchObject({ content: { text: 'hello' } })
	})

	it('reaches the chat list when the chat closes, not on a keystroke', async () => {
		const { bob, device } = fixture
		const { chats } = device.getState()

		await typeText('unsent')
		expect(device.getState().chats).toBe(chats)
		await device.runThunk(closeChat(bob.address))

		expect(device.getChat().draftText).toBe('unsent')
	})

	it('is cleared by sending, also after a restart', async () => {
		await typeText('hello')

		await fixture.device.runThunk(sendDraft(fixture.bob.address))
		expect(getDraft().text).toBe('')
		await fixture.device.reopen()

		expect(getDraft().text).toBe('')
	})

	it('is sent once after two taps', async () => {
		const { bob, device } = fixture
		await typeText('hello')

		await Promise.all([
			device.dispatch(sendDraft(bob.address)),
			device.dispatch(sendDraft(bob.address))
		])

		expect(device.getTexts()).toEqual(['hello'])
	})

	it('keeps what is typed while the message is being committed', async () => {
		await typeText('hello')

		await Promise.all([
			fixture.device.dispatch(sendDraft(fixture.bob.address)),
			typeText('hellonext')
		])

		expect(getDraft().text).toBe('next')
	})

	it('stays when the outbox write fails', async () => {
		const { bob, device } = fixture
		await typeText('hello')
		device.standIns.databaseStorage.failOperations('write')

		await expect(device.runThunk(sendDraft(bob.address))).rejects.toThrow(
			'write failure'
		)

		expect(getDraft().text).toBe('hello')
	})

	it('is refused when it holds the passphrase', async () => {
		await typeText(`my words: ${fixture.alice.passphrase}`)

		await expect(
			fixture.device.runThunk(sendDraft(fixture.bob.address))
		).rejects.toMatchObject({ code: 'contains_passphrase' })
	})

	it('shows the fee that a long reply then pays', async () => {
		const { bob, device } = fixture
		await fixture.receiveText()
		await device.runThunk(
			changeDraft(bob.address, {
				text: 'a'.repeat(748),
				replyTo: device.getMessages()[0]
			})
		)
		expect(selectDraftFee(device.getState(), bob.address)).toBe(
			2n * MESSAGE_FEE
		)

		await device.runThunk(sendDraft(bob.address))

		expect(device.getMessages()[1].fee).toBe(String(2n * MESSAGE_FEE))
	})
})
