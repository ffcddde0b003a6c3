import { act, screen } from '@testing-library/react-native'

import { selectHiddenChats } from '@/store/chats/chats.selector'
import { setChatHidden } from '@/store/chats/chats.thunk'
import { sendText } from '@/store/messages/messages.thunk'

import {
	findHeading,
	pressButton,
	pressControl,
	setUpNetwork
} from '@/test-support/render-app'

import {
	addContact,
	lockApp,
	openSettings
} from './test-support/settings-screens'

let network
let device
let alice
setUpNetwork(startedNetwork => (network = startedNetwork))

describe('preferences', () => {
	beforeEach(async () => ({ alice, device } = await openSettings(network)))

	it.each([
		['Fiat currency', /^EUR/, { fiat: 'EUR' }],
		['Appearance', 'Light', { appearance: 'light' }],
		['Auto-lock', '15 minutes', { autoLockMinutes: 15 }]
	])('stores the choice of %s', async (title, option, expectedSettings) => {
		await pressButton(new RegExp(`^${title}`))
		await pressControl('radio', option)

		expect(device.getState().settings).toMatchObject(expectedSettings)
	})

	it('copies the own address', async () => {
		await pressButton(/^Copy my address/)
		await screen.findByText('Address copied')

		expect(device.standIns.clipboard.text).toBe(alice.address)
	})

	it('shows the connection status on the Nodes row', async () => {
		await act(async () => device.setOnline(false))

		expect(
			await screen.findByRole('button', { name: /^Nodes/ })
		).toHaveTextContent(/Offline/)
	})

	it('has no biometric row on a phone without biometrics', () => {
		expect(screen.queryByText('Biometric unlock')).toBeNull()
	})

	it('turns notifications on', async () => {
		await pressControl('switch', 'Notifications')

		expect(
			await screen.findByRole('switch', {
				name: 'Notifications',
				checked: true
			})
		).toBeOnTheScreen()
	})

	it('explains a refused notification permission', async () => {
		device.standIns.notifications.isPermissionGranted = false
		await pressControl('switch', 'Notifications')

		expect(
			await findHeading('Notifications are not allowed')
		).toBeOnTheScreen()
	})

	it('restores a hidden chat', async () => {
		await device.runThunk(
			setChatHidden(await addContact(network, device, 'Bob'), true)
		)
		await pressButton(/^Hidden chats/)
		await pressButton('Restore the chat with Bob')

		expect(await screen.findByText('No hidden chats')).toBeOnTheScreen()
		expect(selectHiddenChats(device.getState())).toEqual([])
	})
})

describe('contact backup', () => {
	it('costs the fee that its button names', async () => {
		const { alice, device } = await openSettings(network)
		await addContact(network, device, 'Bob')
		await pressButton(/^Contact backup/)
		await pressButton('Back up for 0.001 ADM')
		await screen.findByText('No nickname is waiting for a backup')

		expect(alice.getBalance('ADM')).toBe(99_900_000n)
	})

	it('says when the balance does not cover the fee', async () => {
		const { device } = await openSettings(network, { balance: '0.0001' })
		await addContact(network, device, 'Bob')
		await pressButton(/^Contact backup/)
		await pressButton(/^Back up for/)

		expect(
			await screen.findByText(/doesn’t cover the fee/)
		).toBeOnTheScreen()
	})
})

describe('removing the account', () => {
	beforeEach(async () => ({ device } = await openSettings(network)))

	it('returns to Welcome after Forget account', async () => {
		await lockApp()
		await pressButton('Forget account')
		await pressButton('Forget account')

		expect(await screen.findByText('Create account')).toBeOnTheScreen()
	})

	it('warns about nicknames that are not backed up', async () => {
		await addContact(network, device, 'Bob')

		await pressButton('Log out')

		expect(
			await screen.findByText('1 nickname is not backed up')
		).toBeOnTheScreen()
	})

	it('warns about unsent messages also while locked', async () => {
		const address = await addContact(network, device, 'Bob')
		await act(async () => device.setOnline(false))
		await device.runThunk(sendText(address, 'hello'))
		await lockApp()
		await pressButton('Forget account')

		expect(
			await screen.findByText('1 message is not sent yet')
		).toBeOnTheScreen()
	})

	it('reports a failure to log out once', async () => {
		await pressButton('Log out')
		device.standIns.secureStorage.failOperations('write', 1)

		await pressButton('Log out')

		expect(
			screen.getAllByText('Couldn’t remove the account from this phone.')
		).toHaveLength(1)
	})

	it('offers another try when logging out fails', async () => {
		await pressButton('Log out')
		device.standIns.secureStorage.failOperations('write', 1)
		await pressButton('Log out')
		await pressButton('Try again')

		expect(await screen.findByText('Create account')).toBeOnTheScreen()
	})
})
