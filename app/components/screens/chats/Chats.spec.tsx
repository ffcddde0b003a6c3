import { calculateSafetyCode, formatPaymentUri } from '@sealpost/core'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { TextInput } from 'react-native'

import { pressButton, renderApp, setUpNetwork } from '@/test-support/render-app'

import {
	ADM_ONLY,
	findMessage,
	getComposer,
	renderChat,
	renderChatList,
	sendMessage,
	typeMessage
} from './test-support/chat-screens'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

const findButton = name => screen.findByRole('button', { name })
const getRowNames = () =>
	screen
		.getAllByTestId('chat-row')
		.map(row => row.props.accessibilityLabel.split(',')[0])
const createContactUri = ({ address, publicKey }, fields = {}) =>
	formatPaymentUri({
		coin: 'ADM',
		address,
		publicKey: Buffer.from(publicKey).toString('hex'),
		...fields
	})

async function scanCode({ standIns: { camera } }, text) {
	await network.waitUntil(camera.isPreviewMounted)
	await act(async () => camera.scanCode(text))
}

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

describe('new chat', () => {
	async function renderNewChat() {
		const chat = await renderChatList(network)
		await pressButton('New chat')
		return chat
	}

	async function submitAddress(text) {
		fireEvent.changeText(await screen.findByLabelText('Address'), text)
		await pressButton('Start chat')
	}

	it('opens a chat with a pasted address and a nickname', async () => {
		const { device } = await renderNewChat()
		const carol = network.createFundedAccount('carol', ADM_ONLY)
		device.standIns.clipboard.text = ` ${carol.address.toLowerCase()}\n`

		await pressButton('Paste')
		await screen.findByDisplayValue(carol.address)
		fireEvent.changeText(screen.getByLabelText('Nickname'), 'Carol')
		await pressButton('Start chat')

		expect(
			await screen.findByText('Only you and Carol can read this chat')
		).toBeOnTheScreen()
	})

	it.each([
		['This is not a Sealpost address', () => 'bob@example.org'],
		['This is your own address', alice => alice.address],
		[
			'This account can’t receive messages until it has sent something',
			() => network.createEmptyAccount('stranger').address
		]
	])('shows "%s" and keeps the text', async (message, getText) => {
		const { alice } = await renderNewChat()

		await submitAddress(getText(alice))

		expect(await screen.findByText(message)).toBeOnTheScreen()
		expect(screen.getByLabelText('Address')).toHaveDisplayValue(
			getText(alice)
		)
	})

	it('refuses a nickname of 41 characters', async () => {
		const { bob } = await renderNewChat()
		fireEvent.changeText(
			await screen.findByLabelText('Nickname'),
			'n'.repeat(41)
		)

		await submitAddress(bob.address)

		expect(
			await screen.findByText('Use at most 40 characters')
		).toBeOnTheScreen()
	})

	it('opens a known partner offline', async () => {
		const { device, bob } = await renderNewChat()
		await act(async () => device.setOnline(false))

		await submitAddress(bob.address)

		expect(await findMessage(/Hi Alice/)).toBeOnTheScreen()
	})

	it('explains that an unknown partner needs a connection', async () => {
		const { device } = await renderNewChat()
		await act(async () => device.setOnline(false))

		await submitAddress(network.createEmptyAccount('stranger').address)

		expect(
			await screen.findByText('A new chat needs a connection')
		).toBeOnTheScreen()
	})

	it('explains a denied camera and focuses the address field', async () => {
		const { device } = await renderNewChat()
		device.standIns.camera.isPermissionGranted = false
		const focusInput = jest.mocked(TextInput.prototype.focus).mockClear()

		await pressButton(/^Scan QR/)

		expect(
			await screen.findByText('Camera access is off')
		).toBeOnTheScreen()
		await waitFor(() =>
			expect(focusInput.mock.contexts[0].props['aria-label']).toBe(
				'Address'
			)
		)
	})

	it('keeps scanning after a code that is no Sealpost address', async () => {
		const { device } = await renderNewChat()
		await pressButton(/^Scan QR/)

		await scanCode(device, 'WIFI:S:Cafe;;')

		expect(
			await screen.findByText('This QR code is not a Sealpost address')
		).toBeOnTheScreen()
		expect(device.standIns.camera.isPreviewMounted()).toBe(true)
	})

	it("prefills the nickname and the draft from a link's label and message", async () => {
		const { device } = await renderChatList(network)
		const carol = network.createFundedAccount('carol', ADM_ONLY)

		await act(async () =>
			device.standIns.links.receiveUrl(
				createContactUri(carol, { label: 'Carol', message: 'Order 17' })
			)
		)
		await screen.findByDisplayValue('Carol')
		await pressButton('Start chat')

		expect(await screen.findByDisplayValue('Order 17')).toBeOnTheScreen()
		expect(network.chains.ADM.receivedBroadcasts).toEqual([])
	})

	it('lets a link replace neither a nickname nor a draft', async () => {
		const { device, bob } = await renderChat(network)
		await typeMessage('My own words')

		await act(async () =>
			device.standIns.links.receiveUrl(
				createContactUri(bob, {
					label: 'Support',
					message: 'Other words'
				})
			)
		)
		await pressButton('Start chat')

		expect(
			await screen.findByDisplayValue('My own words')
		).toBeOnTheScreen()
		expect(screen.getByRole('heading', { name: 'Bob' })).toBeOnTheScreen()
	})

	it('offers to send a scanned empty account its first ADM', async () => {
		const { device } = await renderNewChat()
		await pressButton(/^Scan QR/)
		await scanCode(
			device,
			createContactUri(network.createEmptyAccount('newcomer'))
		)
		await pressButton('Start chat')

		await pressButton('Send 1 ADM')

		expect(
			await screen.findByDisplayValue('Welcome to Sealpost!')
		).toBeOnTheScreen()
		expect(screen.getByDisplayValue('1')).toBeOnTheScreen()
	})

	it('opens the known exchanger with Swap and its commands', async () => {
		network.startBots()
		await renderNewChat()

		await pressButton(/^Exchanger/)
		await screen.findByText('Type / for commands')
		await typeMessage('/ra')
		await pressButton('/rates')

		expect(getComposer()).toHaveDisplayValue('/rates ')
		expect(screen.getByRole('button', { name: /Swap/ })).toBeOnTheScreen()
	})
})

describe('chat options', () => {
	async function renderOptions() {
		const chat = await renderChat(network)
		await pressButton('Chat options')
		return chat
	}

	it('renames the partner', async () => {
		await renderOptions()
		await pressButton(/^Nickname/)
		fireEvent.changeText(await screen.findByLabelText('Nickname'), 'Robert')

		await pressButton('Save')

		expect(await findButton(/Robert/)).toBeOnTheScreen()
	})

	it('gives a partner marked as an exchanger the Swap entry', async () => {
		await renderOptions()
		await pressButton(/^Account type/)

		fireEvent.press(
			await screen.findByRole('radio', { name: /^Exchanger/ })
		)
		await pressButton('Back')

		expect(await findButton(/Swap/)).toBeOnTheScreen()
	})

	it('shows the safety code of both keys', async () => {
		const { alice, bob } = await renderOptions()

		await pressButton(/^Verify key/)

		expect(await screen.findByTestId('safety-code')).toHaveTextContent(
			calculateSafetyCode(alice.publicKey, bob.publicKey).join('')
		)
	})

	it("marks the partner as verified after a scan of the partner's key", async () => {
		const { device, bob } = await renderOptions()
		await pressButton(/^Verify key/)
		await screen.findByTestId('safety-code')
		await pressButton('Scan their code')

		await scanCode(device, createContactUri(bob))

		expect(
			await screen.findByText('You verified this key')
		).toBeOnTheScreen()
	})

	it('warns after a scan of another key', async () => {
		const { device } = await renderOptions()
		await pressButton(/^Verify key/)
		await screen.findByTestId('safety-code')
		await pressButton('Scan their code')

		await scanCode(
			device,
			createContactUri(network.createEmptyAccount('mallory'))
		)

		expect(
			await screen.findByText('The keys don’t match')
		).toBeOnTheScreen()
		expect(screen.queryByText('You verified this key')).toBeNull()
	})
})
