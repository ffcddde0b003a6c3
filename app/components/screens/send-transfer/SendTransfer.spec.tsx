import { ADDRESS_RECORD_KEYS } from '@sealpost/core'
import { act, screen, waitFor } from '@testing-library/react-native'

import { setCoinVisibility } from '@/store/wallets/wallets.thunk'

import {
	fillField,
	pressButton,
	pressEnabledButton,
	setUpNetwork
} from '@/test-support/render-app'

import {
	chooseCoin,
	openChatForm,
	openForm,
	renderFundedApp
} from './test-support/transfer-screens'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' })

describe('fields', () => {
	it.each([
		['0', 'Enter an amount above 0'],
		['1.2.3', 'Enter a number, such as 1.5'],
		['1,000', 'This amount can be read in two ways'],
		['0.123456789', 'Use at most 8 decimals'],
		['0.000001', 'The smallest amount is 0.00000546 BTC'],
		['1', 'Insufficient balance']
	])(
		'refuses the amount %s with "%s" and keeps the text',
		async (text, message) => {
			await openForm(network, 'BTC')

			await fillField('Amount', text)

			expect(await screen.findByText(message)).toBeOnTheScreen()
			expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text)
			expect(getConfirmButton()).toBeDisabled()
		}
	)

	it('names the network of an address that belongs to another coin', async () => {
		const { bob } = await openForm(network, 'BTC')

		await fillField('To', bob.getCoinAddress('ETH'))

		expect(
			await screen.findByText('This is not a Bitcoin address')
		).toBeOnTheScreen()
		expect(
			screen.getByText(/belongs to the Ethereum network/)
		).toBeOnTheScreen()
	})

	it('does not call an ADM comment local before the recipient is known', async () => {
		await openForm(network, 'ADM')

		await fillField('To', '')

		expect(screen.queryByText(/stays on this phone/)).toBeNull()
	})

	it('does not turn a private note into a comment when the coin changes', async () => {
		await openForm(network, 'BTC')
		await fillField('Note', 'Never lend to Bob again')

		await chooseCoin(/ADAMANT/)

		expect(screen.getByLabelText('Comment')).toHaveDisplayValue('')
	})

	it('says that the recipient sees an ADM comment', async () => {
		await openForm(network, 'ADM')

		await fillField('Comment', 'Rent')

		expect(screen.getByText('The recipient will see it.')).toBeOnTheScreen()
	})

	it('requires ETH for the fee of a token', async () => {
		await openForm(network, 'USDT')

		expect(
			await screen.findByText('You need ETH for the fee')
		).toBeOnTheScreen()
	})

	it('refuses the passphrase as a comment', async () => {
		const { alice } = await openForm(network, 'ADM')

		await fillField('Comment', alice.passphrase)

		expect(
			await screen.findByText('Never send your passphrase')
		).toBeOnTheScreen()
	})

	it('fills in the balance less the fee with Max', async () => {
		await openForm(network, 'ADM')

		await pressEnabledButton('Max')

		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.5')
	})

	it('warns about the own address without disabling Confirm', async () => {
		const { alice } = await openForm(network, 'ADM')

		await fillField('To', alice.address)

		expect(
			await screen.findByText('This is your own address')
		).toBeOnTheScreen()
		await waitFor(() => expect(getConfirmButton()).toBeEnabled())
	})

	it('keeps its values across a lock', async () => {
		const { bob, device } = await openForm(network, 'ADM')
		await fillField('Amount', '2.5')
		await network.advanceTime(1000)

		await act(device.lock)
		await act(device.unlock)

		expect(await screen.findByDisplayValue('2.5')).toBeOnTheScreen()
		expect(screen.getByLabelText('To')).toHaveDisplayValue(bob.address)
	})
})

describe('payment URIs', () => {
	it('takes the coin, address and amount from a pasted URI', async () => {
		const { bob, device } = await openForm(network, 'ADM')
		device.standIns.clipboard.text = `bitcoin:${bob.getCoinAddress('BTC')}?amount=0.02`

		await pressButton('Clear')
		await pressButton('Paste')

		expect(
			await screen.findByRole('button', { name: /^Coin: Bitcoin/ })
		).toBeOnTheScreen()
		expect(screen.getByLabelText('To')).toHaveDisplayValue(
			bob.getCoinAddress('BTC')
		)
		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('0.02')
	})

	it('clears an amount that was typed for another coin', async () => {
		const { bob } = await openForm(network, 'ADM')

		await fillField('To', `bitcoin:${bob.getCoinAddress('BTC')}`)

		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('')
	})

	it('keeps scanning after a code that is not an address', async () => {
		const { bob, device } = await openForm(network, 'BTC')
		const { camera } = device.standIns
		await pressButton('Clear')
		await pressButton('Scan QR')
		await screen.findByText('Point at a QR code')

		act(() => camera.scanCode('lunch menu'))
		await act(async () => camera.scanCode(bob.getCoinAddress('BTC')))

		expect(
			await screen.findByDisplayValue(bob.getCoinAddress('BTC'))
		).toBeOnTheScreen()
	})

	it('says that a scanned code changed the coin', async () => {
		const { bob, device } = await openForm(network, 'ADM')
		await pressButton('Scan QR')
		await screen.findByText('Point at a QR code')

		await act(async () =>
			device.standIns.camera.scanCode(
				`bitcoin:${bob.getCoinAddress('BTC')}`
			)
		)

		expect(screen.getByText('Coin changed to Bitcoin')).toBeOnTheScreen()
	})

	it('explains a denied camera', async () => {
		const { device } = await openForm(network, 'BTC')
		device.standIns.camera.isPermissionGranted = false

		await pressButton('Scan QR')

		expect(
			await screen.findByText('Camera access is off')
		).toBeOnTheScreen()
	})

	it('sends a linked hidden coin only after its wallet is shown', async () => {
		const { bob, device } = await renderFundedApp(network)
		act(() => void device.dispatch(setCoinVisibility('BTC', false)))

		act(() =>
			device.standIns.links.receiveUrl(
				`bitcoin:${bob.getCoinAddress('BTC')}?amount=0.02`
			)
		)
		await screen.findByText('1 BTC available')
		expect(getConfirmButton()).toBeDisabled()
		await pressButton('Show Bitcoin')

		await waitFor(() => expect(getConfirmButton()).toBeEnabled())
	})
})

describe('in a chat', () => {
	it('explains that the partner has published no address', async () => {
		await openChatForm(network, { hasOwnRecords: true })

		await chooseCoin(/Bitcoin/)

		expect(
			await screen.findByText(
				'They can’t receive this coin in a chat yet'
			)
		).toBeOnTheScreen()
	})

	it('enables Confirm once the partner has published an address', async () => {
		const { bob } = await openChatForm(network, { hasOwnRecords: true })
		await chooseCoin(/Bitcoin/)
		await fillField('Amount', '0.25')
		await screen.findByText('They can’t receive this coin in a chat yet')

		bob.writeRecord(ADDRESS_RECORD_KEYS.BTC, bob.getCoinAddress('BTC'))
		await network.advanceTime(30_000)

		await waitFor(() => expect(getConfirmButton()).toBeEnabled())
	})

	it('enables Confirm only when the own addresses are published and 2 blocks deep', async () => {
		await openChatForm(network, { hasPartnerRecords: true })
		await chooseCoin(/Bitcoin/)
		await fillField('Amount', '0.25')

		await pressButton('Publish addresses')
		await pressButton('Publish for 0.004 ADM')

		await screen.findByText('Publishing your addresses…')
		expect(getConfirmButton()).toBeDisabled()
		await network.waitUntil(
			() => !screen.queryByText('Publishing your addresses…')
		)
		await waitFor(() => expect(getConfirmButton()).toBeEnabled())
	})
})

describe('closing the form', () => {
	async function closeEditedForm() {
		await openForm(network, 'BTC')
		await fillField('Note', 'Rent')
		await pressButton('Close')
	}

	it('keeps the typed text when the user goes on editing', async () => {
		await closeEditedForm()

		await pressButton('Keep editing')

		expect(screen.getByLabelText('Note')).toHaveDisplayValue('Rent')
	})

	it('leaves once the user discards the typed text', async () => {
		await closeEditedForm()

		await pressButton('Discard')

		expect(screen.queryByLabelText('Note')).toBeNull()
	})
})
