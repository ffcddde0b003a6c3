import { createFixturePerTest } from '@/services/test-support/create-fixture-per-test'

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

import {
	createAdmAccount,
	createChatFixture
} from '../test-support/chat-fixture'

const fixture = createFixturePerTest(createChatFixture)

const getAssistantAddress = () =>
	fixture.device.dependencies.configuration.assistantAddress
const getListedAddresses = () =>
	selectVisibleChats(fixture.device.getState()).map(
		chat => chat.partnerAddress
	)

describe('the chat list', () => {
	it('has only the assistant at first', () => {
		expect(getListedAddresses()).toEqual([getAssistantAddress()])
	})

	it('lists the assistant, then chats by last activity', async () => {
		await fixture.receiveText()
		const carol = createAdmAccount(fixture.network, 'carol')
		await fixture.receiveText('hello', carol)

		expect(getListedAddresses()).toEqual([
			getAssistantAddress(),
			carol.address,
			fixture.bob.address
		])
	})

	it('lists a pinned chat before a more recent one', async () => {
		await fixture.receiveText()
		const carol = createAdmAccount(fixture.network, 'carol')
		await fixture.receiveText('hello', carol)

		await fixture.device.runThunk(setChatPinned(fixture.bob.address, true))

		expect(getListedAddresses()).toEqual([
			getAssistantAddress(),
			fixture.bob.address,
			carol.address
		])
	})

	it('shows the preview and the unread count offline after a restart', async () => {
		await fixture.receiveText('first')
		await fixture.receiveText('second')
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
		await fixture.receiveText()
		const chat = fixture.device.getChat()

		await fixture.receiveText(
			'hello',
			createAdmAccount(fixture.network, 'carol')
		)

		expect(fixture.device.getChat()).toBe(chat)
	})

	it.each(['ЁЖ', 'ежик'])('finds a nickname by %s', async query => {
		await fixture.receiveText()
		await fixture.device.runThunk(setNickname(fixture.bob.address, 'Ёжик'))

		expect(selectMatchingChats(fixture.device.getState(), query)).toEqual([
			fixture.device.getChat()
		])
	})

	it('finds a part of an address', async () => {
		await fixture.receiveText()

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
		await fixture.receiveText()
		await fixture.device.runThunk(setChatHidden(fixture.bob.address, true))
	})

	it('stays hidden and uncounted when a message arrives', async () => {
		await fixture.receiveText()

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
