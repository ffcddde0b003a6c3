import { act, fireEvent, screen } from '@testing-library/react-native'

import {
	findButton,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

import {
	ADM_ONLY,
	createContactUri,
	renderChat,
	renderChatList,
	sendMessage,
	typeMessage
} from './test-support/chat-screens'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

const getRowNames = () =>
	screen
		.getAllByTestId('chat-row')
		.map(row => row.props.accessibilityLabel.split(',')[0])

describe('chat list', () => {
	async function renderTwoChats() {
		const { alice } = await renderChatList(network)
		network
			.createFundedAccount('carol', ADM_ONLY)
			.sendText(alice, 'Hello from Carol')
		await findButton(/Hello from Carol/)
	}

	it('shows the assistant, the empty state and the first-ADM card for a new account', async () => {
		await renderApp(network, {
			account: network.createEmptyAccount('newcomer')
		})

		expect(await screen.findByText('Get your first ADM')).toBeOnTheScreen()
		expect(
			await screen.findByText('No chats yet – start one with an address')
		).toBeOnTheScreen()
		expect(getRowNames()).toEqual(['AI assistant'])
	})

	it('says that chats load once online while a restored account has never connected', async () => {
		const device = await renderApp(network)
		await act(async () => device.setOnline(false))

		await act(() =>
			device.logIn(network.createFundedAccount('alice', ADM_ONLY))
		)

		expect(
			await screen.findByText('Your chats load once you’re online')
		).toBeOnTheScreen()
	})

	it('keeps the empty state offline once the account has connected', async () => {
		const device = await renderApp(network, {
			account: network.createEmptyAccount('newcomer')
		})
		await screen.findByText('Get your first ADM')

		await act(async () => device.setOnline(false))

		expect(
			screen.getByText('No chats yet – start one with an address')
		).toBeOnTheScreen()
	})

	it('orders chats by last activity below the assistant', async () => {
		await renderTwoChats()

		expect(getRowNames()).toEqual([
			'AI assistant',
			expect.stringMatching(/^U/),
			'Bob'
		])
	})

	it('moves a pinned chat above newer ones', async () => {
		await renderTwoChats()
		fireEvent(await findButton(/^Bob/), 'longPress')

		await pressButton('Pin chat')

		await findButton(/^Bob.*Pinned/)
		expect(getRowNames()[1]).toBe('Bob')
	})

	it('counts unread messages, and the chat then opens with a divider', async () => {
		const { alice, bob } = await renderChatList(network)
		bob.sendText(alice, 'one')
		bob.sendText(alice, 'two')

		await pressButton(/^Bob, .*2 unread/)

		expect(await screen.findByText('Unread messages')).toBeOnTheScreen()
	})

	it('previews a draft', async () => {
		await renderChat(network)
		await typeMessage('See you\nsoon')

		await pressButton('Back')

		expect(
			await findButton(/^Bob, .*Draft: See you soon/)
		).toBeOnTheScreen()
	})

	it('marks a chat whose last message failed', async () => {
		await renderChat(network)
		network.chains.ADM.setBroadcastBehavior('reject')
		await sendMessage('hello')

		await pressButton('Back')

		expect(await findButton(/^Bob, .*You: hello, Failed/)).toBeOnTheScreen()
	})

	it("previews an unverified claim with the wallet's status", async () => {
		const { alice, bob } = await renderChatList(network)

		bob.sendPayload(alice, {
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: '100000000',
			hash: 'ab'.repeat(32),
			comment: 'Paid'
		})
		await network.advanceTime(5000)

		expect(
			await findButton(/Incoming 1 BTC · Paid, .*Pending/)
		).toBeOnTheScreen()
	})

	it('restores a hidden chat on Undo', async () => {
		await renderChatList(network)
		fireEvent(await findButton(/^Bob/), 'longPress')
		await pressButton(/^Hide chat/)
		await screen.findByText('Chat hidden')
		expect(getRowNames()).toEqual(['AI assistant'])

		await pressButton('Undo')

		expect(await findButton(/^Bob/)).toBeOnTheScreen()
	})

	it('puts the address and the public key in the link of My QR', async () => {
		const { device, alice } = await renderChatList(network)
		await pressButton('My QR code')

		await pressButton('Copy link')

		await screen.findByText('Link copied')
		expect(device.standIns.clipboard.text).toBe(createContactUri(alice))
	})
})

describe('search', () => {
	const searchFor = text =>
		fireEvent.changeText(screen.getByLabelText('Search chats'), text)

	it('finds a chat by a part of its address', async () => {
		const { bob } = await renderChatList(network)

		searchFor(bob.address.slice(5, 12))

		expect(getRowNames()).toEqual(['Bob'])
	})

	it('opens a found message that is outside the latest page', async () => {
		const texts = Array.from(
			{ length: 60 },
			(_, index) => `Message ${index}`
		)
		await renderChatList(network, ['Код от двери', ...texts])
		searchFor('ДВЕРИ')

		await pressButton(/Код от двери/)

		const { data } = (await screen.findByTestId('message-list')).props
		expect(data.at(-1).message.content.text).toBe('Код от двери')
		expect(
			screen.getByRole('button', { name: 'Jump to latest' })
		).toBeOnTheScreen()
	})

	it('says when nothing matches', async () => {
		await renderChatList(network)

		searchFor('zebra')

		expect(await screen.findByText('No chats found')).toBeOnTheScreen()
	})
})
