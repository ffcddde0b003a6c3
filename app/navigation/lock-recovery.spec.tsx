import { act, screen } from '@testing-library/react-native'

import {
	renderChat,
	renderChatList
} from '@/components/screens/chats/test-support/chat-screens'

import { lockAccount } from '@/store/account/account.thunk'
import { setAutoLockMinutes } from '@/store/settings/settings.slice'

import {
	enterPin,
	fillField,
	pressButton,
	pressControl,
	setUpNetwork
} from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function lockAndUnlock(device) {
	await act(() => device.dispatch(lockAccount()))
	await enterPin()
}

async function renderNicknameSheet() {
	const { device } = await renderChat(network)
	await pressButton('Chat options')
	await pressButton(/^Nickname/)
	return device
}

async function renderNodes() {
	const { device } = await renderChatList(network)
	await pressControl('tab', 'Settings')
	await pressButton(/^Nodes/)
	return device
}

describe('after a lock', () => {
	it('restores the search text', async () => {
		const { device } = await renderChatList(network)
		await fillField('Search chats', 'alice')

		await lockAndUnlock(device)

		expect(await screen.findByDisplayValue('alice')).toBeOnTheScreen()
	})

	it('opens the nickname sheet with its text', async () => {
		const device = await renderNicknameSheet()
		await fillField('Nickname', 'Robe')

		await lockAndUnlock(device)

		expect(await screen.findByDisplayValue('Robe')).toBeOnTheScreen()
	})

	it('leaves a dismissed sheet closed', async () => {
		const device = await renderNicknameSheet()
		await fillField('Nickname', 'Robe')
		await pressButton('Close')

		await lockAndUnlock(device)

		await screen.findByRole('button', { name: /^Nickname/ })
		expect(screen.queryByDisplayValue('Robe')).toBeNull()
	})

	it('adds a typed node to the network that was selected', async () => {
		const device = await renderNodes()
		await pressControl('radio', 'Ethereum')
		await pressButton('Add custom node')
		await fillField('Node URL', 'eth-custom.stand-in.test')

		await lockAndUnlock(device)
		await pressButton('Add')

		expect(device.getState().nodes.customNodes).toEqual([
			{ network: 'ETH', url: 'https://eth-custom.stand-in.test' }
		])
	})

	it('opens the relay sheet with its text', async () => {
		const device = await renderNodes()
		await pressButton('Add relay')
		await fillField('Relay URL', 'wss://relay.exa')

		await lockAndUnlock(device)

		expect(
			await screen.findByDisplayValue('wss://relay.exa')
		).toBeOnTheScreen()
	})

	it('restores a form that a link covered with the same form', async () => {
		const { device, bob } = await renderChatList(network)
		await pressButton('New chat')
		await fillField('Nickname', 'First')
		await act(async () =>
			device.standIns.links.receiveUrl(`adm:${bob.address}`)
		)
		await fillField('Nickname', 'Second')

		await lockAndUnlock(device)

		expect(
			await screen.findByDisplayValue('First', {
				includeHiddenElements: true
			})
		).toBeTruthy()
	})
})

it('keeps the text of a sheet that a link has covered', async () => {
	const device = await renderNicknameSheet()
	const { address } = network.createEmptyAccount('carol')
	await fillField('Nickname', 'Robe')

	await act(async () => device.standIns.links.receiveUrl(`adm:${address}`))
	await pressButton('Close')

	expect(await screen.findByDisplayValue('Robe')).toBeOnTheScreen()
})

it('deletes the draft of a screen that the user leaves', async () => {
	const { device } = await renderChatList(network)
	await pressButton('New chat')
	await fillField('Nickname', 'Robe')

	await pressButton('Close')
	await pressButton('Discard')

	const rows = await device
		.getSession()
		.context.database.runRead(sql =>
			sql.selectRows('SELECT values_json FROM form_drafts')
		)
	expect(rows).toEqual([])
})

it('postpones the auto-lock on a press without a touch, as a screen reader sends it', async () => {
	const { device } = await renderChat(network)
	await act(async () => device.dispatch(setAutoLockMinutes(1)))
	await pressButton('Chat options')

	await network.advanceTime(40_000)
	await pressControl('switch', /^Pin/)
	await network.advanceTime(40_000)

	expect(device.getState().account.status).toBe('unlocked')
})

it('covers the QR scanner in the app switcher', async () => {
	const { device } = await renderChatList(network)
	await pressButton('New chat')
	await pressButton(/^Scan QR/)
	await network.waitUntil(device.standIns.camera.isPreviewMounted)

	await act(async () => device.standIns.appState.setValue('inactive'))

	expect(screen.getByLabelText('Scan QR')).toContainElement(
		screen.getAllByTestId('brand-cover')[0]
	)
})
