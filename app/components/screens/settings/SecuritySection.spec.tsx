import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { lockAccount } from '@/store/account/account.thunk'

import {
	enterPin,
	findHeading,
	pressButton,
	pressControl,
	setUpNetwork
} from '@/test-support/render-app'

import {
	OTHER_PIN,
	lockApp,
	openSettings,
	setAppState
} from './test-support/settings-screens'

let network
let device
let alice
setUpNetwork(startedNetwork => (network = startedNetwork))

const getShownWords = () =>
	screen.getAllByTestId('passphrase-word').map(text => text.props.children)

describe('secrets', () => {
	beforeEach(async () => ({ alice, device } = await openSettings(network)))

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
		await setAppState(device, 'background')
		await setAppState(device, 'active')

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
	beforeEach(
		async () =>
			({ device } = await openSettings(network, { hasBiometrics: true }))
	)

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
	beforeEach(async () => ({ device } = await openSettings(network)))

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
		await setAppState(device, 'inactive')
		expect(screen.getByTestId('brand-cover')).toBeOnTheScreen()
		await setAppState(device, 'active')

		expect(screen.queryByTestId('brand-cover')).toBeNull()
	})
})
