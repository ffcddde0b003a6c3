import { bytesToHex } from '@noble/hashes/utils.js'
import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { lockAccount } from '@/store/account/account.thunk'
import { selectHiddenChats } from '@/store/chats/chats.selector'
import { setChatHidden, startChat } from '@/store/chats/chats.thunk'
import { sendText } from '@/store/messages/messages.thunk'

import {
	enterPin,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

import { createMemoryBiometrics } from '../../../../dev/device/memory-biometrics'

const OTHER_PIN = '999999'

let network
let device
let alice
setUpNetwork(startedNetwork => (network = startedNetwork))

const findHeading = name => screen.findByRole('heading', { name })
const pressControl = async (role, name) =>
	fireEvent.press(await screen.findByRole(role, { name }))
const setAppState = state =>
	act(async () => device.standIns.appState.setValue(state))
const getShownWords = () =>
	screen.getAllByTestId('passphrase-word').map(text => text.props.children)

async function openSettings({ balance = '1', hasBiometrics = false } = {}) {
	alice = network.createFundedAccount('alice', { balances: { ADM: balance } })
	const biometrics = Object.assign(createMemoryBiometrics(), {
		isEnrolled: hasBiometrics
	})
	device = await renderApp(network, {
		account: alice,
		overrides: { biometrics }
	})
	await pressControl('tab', 'Settings')
}

async function addContact(nickname) {
	const { address, publicKey } = network.createEmptyAccount('bob')
	await device.runThunk(
		startChat({ address, publicKey: bytesToHex(publicKey), nickname })
	)
	return address
}

async function lockApp() {
	await pressButton('Lock now')
	await findHeading('Enter your PIN')
}

describe('preferences', () => {
	beforeEach(() => openSettings())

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
		await device.runThunk(setChatHidden(await addContact('Bob'), true))
		await pressButton(/^Hidden chats/)
		await pressButton('Restore the chat with Bob')

		expect(await screen.findByText('No hidden chats')).toBeOnTheScreen()
		expect(selectHiddenChats(device.getState())).toEqual([])
	})
})

describe('contact backup', () => {
	it('costs the fee that its button names', async () => {
		await openSettings()
		await addContact('Bob')
		await pressButton(/^Contact backup/)
		await pressButton('Back up for 0.001 ADM')
		await screen.findByText('No nickname is waiting for a backup')

		expect(alice.getBalance('ADM')).toBe(99_900_000n)
	})

	it('says when the balance does not cover the fee', async () => {
		await openSettings({ balance: '0.0001' })
		await addContact('Bob')
		await pressButton(/^Contact backup/)
		await pressButton(/^Back up for/)

		expect(
			await screen.findByText(/doesn’t cover the fee/)
		).toBeOnTheScreen()
	})
})

describe('secrets', () => {
	beforeEach(() => openSettings())

	async function revealPassphrase() {
		await pressButton(/^Show passphrase/)
		await enterPin()
		await pressButton('Show')
	}

	async function openKeys() {
		await pressButton(/^Export keys/)
		await enterPin()
		return within(await screen.findByTestId('key-BTC'))
	}

	it('shows the passphrase after the PIN and a tap', async () => {
		await revealPassphrase()

		expect(getShownWords().join(' ')).toBe(alice.passphrase)
	})

	it('withholds the passphrase after a wrong PIN', async () => {
		await pressButton(/^Show passphrase/)
		await enterPin(OTHER_PIN)
		await screen.findByText('Wrong PIN. 4 tries left')

		expect(
			screen.queryByTestId('passphrase-word', {
				includeHiddenElements: true
			})
		).toBeNull()
	})

	it('returns to Settings when the PIN sheet is closed', async () => {
		await pressButton(/^Show passphrase/)
		await pressButton('Close')

		expect(await findHeading('Settings')).toBeOnTheScreen()
	})

	it('masks the passphrase again in the background', async () => {
		await revealPassphrase()
		await setAppState('background')
		await setAppState('active')

		expect(new Set(getShownWords())).toEqual(new Set(['••••••']))
	})

	it('asks for the PIN again after a lock', async () => {
		await revealPassphrase()
		await act(async () => device.dispatch(lockAccount()))
		await enterPin()

		expect(
			await screen.findByText(/nobody can see your screen/)
		).toBeOnTheScreen()
	})

	it('keeps the passphrase out of the store', async () => {
		await revealPassphrase()
		const [firstWord, secondWord] = alice.passphrase.split(' ')

		expect(JSON.stringify(device.getState())).not.toMatch(
			new RegExp(`${firstWord}\\W+${secondWord}`)
		)
	})

	it('masks a key until it is tapped', async () => {
		const bitcoinCard = await openKeys()
		expect(bitcoinCard.getByTestId('private-key')).toHaveTextContent(/^•+$/)
		fireEvent.press(bitcoinCard.getByText('Show'))

		expect(bitcoinCard.getByTestId('private-key')).toHaveTextContent(
			/^[KL]\w{51}$/
		)
	})

	it('warns that one key of the adamant scheme opens three coins', async () => {
		await openKeys()
		expect(screen.queryByText('One key opens three coins')).toBeNull()
		await pressControl('radio', 'ADAMANT apps')

		expect(screen.getByText('One key opens three coins')).toBeOnTheScreen()
	})

	it('blocks screen capture while keys are open', async () => {
		await openKeys()

		expect(device.standIns.screenCapture.isCapturePrevented()).toBe(true)
	})

	it('unlocks with the new PIN after a change', async () => {
		await pressButton('Change PIN')
		await enterPin()
		await findHeading('Choose a new PIN')
		await enterPin(OTHER_PIN)
		await enterPin(OTHER_PIN)
		await lockApp()
		await enterPin(OTHER_PIN)

		expect(await findHeading('Settings')).toBeOnTheScreen()
	})
})

describe('biometric unlock', () => {
	beforeEach(() => openSettings({ hasBiometrics: true }))

	async function enableBiometrics() {
		await pressControl('switch', 'Biometric unlock')
		await enterPin()
	}

	it('has no key on the pad until it is turned on', async () => {
		await lockApp()

		expect(screen.queryByLabelText('Use biometrics')).toBeNull()
	})

	it('unlocks without the PIN', async () => {
		await enableBiometrics()
		await lockApp()
		await pressButton('Use biometrics')

		expect(await findHeading('Settings')).toBeOnTheScreen()
	})

	it('stays off when the check fails', async () => {
		device.standIns.biometrics.isCheckSuccessful = false
		await enableBiometrics()

		expect(
			await screen.findByRole('switch', { name: 'Biometric unlock' })
		).not.toBeChecked()
	})

	it('asks for the PIN when the enrolled biometrics have changed', async () => {
		await enableBiometrics()
		await lockApp()
		device.standIns.biometrics.storedKey = null
		await pressButton('Use biometrics')

		expect(await screen.findByText(/biometrics changed/)).toBeOnTheScreen()
	})
})

describe('locking', () => {
	beforeEach(() => openSettings())

	it('disables the pad for 60 s after five wrong PINs', async () => {
		await lockApp()
		for (let attemptCount = 0; attemptCount < 5; attemptCount++)
			await enterPin(OTHER_PIN)
		await network.advanceTime(13_000)
		expect(screen.getByText(/Try again in 0:47/)).toBeOnTheScreen()
		expect(screen.getByLabelText('1')).toBeDisabled()
		await network.advanceTime(47_000)
		await enterPin()

		expect(await findHeading('Settings')).toBeOnTheScreen()
	})

	it('reports a storage failure and accepts the next PIN', async () => {
		await lockApp()
		device.standIns.secureStorage.failOperations('read', 1)
		await enterPin()
		await screen.findByText('Something went wrong. Try again.')
		await enterPin()

		expect(await findHeading('Settings')).toBeOnTheScreen()
	})

	it('opens a payment link as a prefilled form only after unlocking', async () => {
		const address = network.createEmptyAccount('bob').getCoinAddress('BTC')
		await lockApp()
		await act(async () =>
			device.standIns.links.receiveUrl(`bitcoin:${address}?amount=0.25`)
		)
		expect(screen.queryByDisplayValue(address)).toBeNull()
		await enterPin()

		expect(await screen.findByDisplayValue(address)).toBeOnTheScreen()
		expect(screen.getByDisplayValue('0.25')).toBeOnTheScreen()
	})

	it('returns to the screen that was open before an auto-lock', async () => {
		await pressButton(/^Auto-lock/)
		await pressControl('radio', '1 minute')
		await pressButton('What is private')
		await network.advanceTime(60_000)
		expect(screen.queryByText('Who wrote to whom')).toBeNull()
		await enterPin()

		expect(await screen.findByText('Who wrote to whom')).toBeOnTheScreen()
	})

	it('covers the app while it is in the app switcher', async () => {
		await setAppState('inactive')
		expect(screen.getByTestId('brand-cover')).toBeOnTheScreen()
		await setAppState('active')

		expect(screen.queryByTestId('brand-cover')).toBeNull()
	})
})

describe('removing the account', () => {
	beforeEach(() => openSettings())

	it('returns to Welcome after Forget account', async () => {
		await lockApp()
		await pressButton('Forget account')
		await pressButton('Forget account')

		expect(await screen.findByText('Create account')).toBeOnTheScreen()
	})

	it('warns about unsent messages also while locked', async () => {
		const address = await addContact('Bob')
		await act(async () => device.setOnline(false))
		await device.runThunk(sendText(address, 'hello'))
		await lockApp()
		await pressButton('Forget account')

		expect(
			await screen.findByText('1 message is not sent yet')
		).toBeOnTheScreen()
	})

	it('offers another try when logging out fails', async () => {
		await pressButton('Log out')
		device.standIns.secureStorage.failOperations('write', 1)
		await pressButton('Log out')
		await pressButton('Try again')

		expect(await screen.findByText('Create account')).toBeOnTheScreen()
	})
})
