import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { TextInput } from 'react-native'

import {
	ADM_ONLY,
	createContactUri,
	findMessage,
	getComposer,
	renderChat,
	renderChatList,
	typeMessage
} from '@/components/screens/chats/test-support/chat-screens'

import {
	fillField,
	pressButton,
	scanCode,
	setUpNetwork
} from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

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
	expect(screen.getByLabelText('Address')).toHaveDisplayValue(getText(alice))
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

	expect(await screen.findByText('Camera access is off')).toBeOnTheScreen()
	await waitFor(() =>
		expect(focusInput.mock.contexts[0].props['aria-label']).toBe('Address')
	)
})

it('keeps scanning after a code that is no Sealpost address', async () => {
	const { device } = await renderNewChat()
	await pressButton(/^Scan QR/)

	await scanCode(network, device, 'WIFI:S:Cafe;;')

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

	expect(await screen.findByDisplayValue('My own words')).toBeOnTheScreen()
	expect(screen.getByRole('heading', { name: 'Bob' })).toBeOnTheScreen()
})

it('offers to send a scanned empty account its first ADM', async () => {
	const { device } = await renderNewChat()
	await pressButton(/^Scan QR/)
	await scanCode(
		network,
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

it('asks before discarding a typed address', async () => {
	await renderNewChat()
	await fillField('Address', 'U123')

	await pressButton('Close')
	await pressButton('Keep editing')

	expect(screen.getByLabelText('Address')).toHaveDisplayValue('U123')
})

it('closes without asking when only a link filled the form', async () => {
	const { device, bob } = await renderChatList(network)
	await act(async () =>
		device.standIns.links.receiveUrl(createContactUri(bob))
	)
	await screen.findByDisplayValue(bob.address)

	await pressButton('Close')

	expect(screen.getByRole('heading', { name: 'Chats' })).toBeOnTheScreen()
})
