import {
	selectHiddenChats,
	selectMatchingChats,
	selectUnreadTotal,
	selectVisibleChats
} from '@/store/chats/chats.selector'
import {
	markChatRead,
	setChatHidden,
	setChatPinned
} from '@/store/chats/chats.thunk'
import { setNickname } from '@/store/contacts/contacts.thunk'
import { selectDraft, selectDraftFee } from '@/store/messages/messages.selector'
import {
	changeDraft,
	closeChat,
	openChat,
	sendDraft
} from '@/store/messages/messages.thunk'

import {
	type ChatFixture,
	MESSAGE_FEE,
	createAdmAccount,
	createChatFixture
} from '../test-support/chat-fixture'

let fixture: ChatFixture

beforeEach(async () => {
	fixture = await createChatFixture()
})
afterEach(() => fixture.network.stop())

const getAssistantAddress = () =>
	fixture.device.dependencies.configuration.assistantAddress
const getListedAddresses = () =>
	selectVisibleChats(fixture.device.getState()).map(
		chat => chat.partnerAddress
	)

async function receiveText(sender = fixture.bob, text = 'hello') {
	sender.sendText(fixture.alice, text)
	await fixture.waitForBlock()
	return sender
}

describe('the chat list', () => {
	it('has only the assistant at first', () => {
		expect(getListedAddresses()).toEqual([getAssistantAddress()])
	})

	it('lists the assistant, then chats by last activity', async () => {
		await receiveText()
		const carol = await receiveText(
			createAdmAccount(fixture.network, 'carol')
		)

		expect(getListedAddresses()).toEqual([
			getAssistantAddress(),
			carol.address,
			fixture.bob.address
		])
	})

	it('lists a pinned chat before a more recent one', async () => {
		await receiveText()
		const carol = await receiveText(
			createAdmAccount(fixture.network, 'carol')
		)

		await fixture.device.runThunk(setChatPinned(fixture.bob.address, true))

		expect(getListedAddresses()).toEqual([
			getAssistantAddress(),
			fixture.bob.address,
			carol.address
		])
	})

	it('shows the preview and the unread count offline after a restart', async () => {
		await receiveText(fixture.bob, 'first')
		await receiveText(fixture.bob, 'second')
		fixture.device.setOnline(false)

		await fixture.device.reopen()

		expect(fixture.device.getChat()).toMatchObject({
			unreadCount: 2,
			lastMessage: { content: { text: 'second' } }
		})
	})

	it('keeps a chat read when its message confirms afterwards', async () => {
		const { alice, bob, device, network } = fixture
		bob.sendText(alice, 'hello')
		await network.advanceTime(0)

		await device.runThunk(markChatRead(bob.address))
		await fixture.waitForBlock()

		expect(selectUnreadTotal(device.getState())).toBe(0)
	})

	it('keeps the row of another chat when a message arrives', async () => {
		await receiveText()
		const chat = fixture.device.getChat()

		await receiveText(createAdmAccount(fixture.network, 'carol'))

		expect(fixture.device.getChat()).toBe(chat)
	})

	it.each(['ЁЖ', 'ежик'])('finds a nickname by %s', async query => {
		await receiveText()
		await fixture.device.runThunk(setNickname(fixture.bob.address, 'Ёжик'))

		expect(selectMatchingChats(fixture.device.getState(), query)).toEqual([
			fixture.device.getChat()
		])
	})

	it('finds a part of an address', async () => {
		await receiveText()

		expect(
			selectMatchingChats(
				fixture.device.getState(),
				fixture.bob.address.slice(-8)
			)
		).toEqual([fixture.device.getChat()])
	})

	it('loads after a failed read', async () => {
		const { device, network } = fixture
		await device.lock()
		const unsubscribe = device.runtime.store.subscribe(() => {
			if (!device.runtime.services.sessions.hasSession()) return
			unsubscribe()
			device.standIns.databaseStorage.failOperations('read', 1)
		})

		await device.unlock()
		expect(device.getState().chats.loadStatus).toBe('failed')
		await network.advanceTime(2000)

		expect(device.getState().chats.loadStatus).toBe('loaded')
	})
})

describe('a hidden chat', () => {
	beforeEach(async () => {
		await receiveText()
		await fixture.device.runThunk(setChatHidden(fixture.bob.address, true))
	})

	it('stays hidden and uncounted when a message arrives', async () => {
		await receiveText()

		expect(getListedAddresses()).toEqual([getAssistantAddress()])
		expect(selectUnreadTotal(fixture.device.getState())).toBe(0)
	})

	it('returns with its messages when restored', async () => {
		await fixture.device.runThunk(setChatHidden(fixture.bob.address, false))

		expect(selectHiddenChats(fixture.device.getState())).toEqual([])
		expect(selectUnreadTotal(fixture.device.getState())).toBe(1)
	})

	it('is absent from search results', async () => {
		expect(
			(
				await fixture.device
					.getMessaging()
					.searchMessages({ text: 'hello' })
			).messages
		).toEqual([])
	})

	it('is part of the notification baseline', async () => {
		expect(
			await fixture.device.getMessaging().readNotificationBaseline()
		).toMatchObject({ hiddenAddresses: [fixture.bob.address] })
	})

	it('is never the assistant', async () => {
		await fixture.device.runThunk(
			setChatHidden(getAssistantAddress(), true)
		)

		expect(getListedAddresses()).toEqual([getAssistantAddress()])
	})
})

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
		await receiveText()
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
		await receiveText()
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

it('counts queued and failed messages as unsent', async () => {
	const { chain, device } = fixture
	await device.sendText('confirmed')
	await fixture.waitForBlock()
	chain.setBroadcastBehavior('reject')
	await device.sendText('failed')
	device.setOnline(false)
	await device.sendText('queued')

	await expect(device.getMessaging().countUnsentMessages()).resolves.toBe(2)
})
