import { formatPaymentUri, parseAmount } from '@sealpost/core'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { setCoinVisibility } from '@/store/wallets/wallets.thunk'

import {
	enterPin,
	pressButton,
	renderApp,
	setUpNetwork
} from '@/test-support/render-app'

import { TEST_PIN } from '../../../../dev/development.config'

const BALANCES = { ADM: '10', BTC: '1', USDT: '50' }

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function startApp({
	hasOwnRecords = false,
	hasPartnerRecords = false
} = {}) {
	const alice = network.createFundedAccount('alice', {
		balances: BALANCES,
		hasAddressRecords: hasOwnRecords
	})
	const bob = network.createFundedAccount('bob', {
		balances: { ADM: '1' },
		hasAddressRecords: hasPartnerRecords
	})
	const device = await renderApp(network, { account: alice })
	return { alice, bob, device }
}

/** Opens the form by a link that pays Bob 0.25 of `coin`. */
async function openForm(coin) {
	const app = await startApp()
	const uri = formatPaymentUri({
		coin,
		address: app.bob.getCoinAddress(coin),
		amount: parseAmount({ text: '0.25', coin, locale: 'en' })
	})
	act(() => app.device.standIns.links.receiveUrl(uri))
	await screen.findByText(/available$/)
	return app
}

async function openChat(account, partner) {
	partner.sendText(account, 'Hi Alice')
	fireEvent.press(await screen.findByText('Hi Alice'))
	await network.advanceTime(0)
}

async function openChatForm(options) {
	const app = await startApp(options)
	await openChat(app.alice, app.bob)
	await pressEnabledButton('Send transfer')
	return app
}

async function fillField(label, text) {
	fireEvent.changeText(screen.getByLabelText(label), text)
	await network.advanceTime(0)
}

const getConfirmButton = () => screen.getByRole('button', { name: 'Confirm' })

async function pressEnabledButton(name) {
	fireEvent.press(
		await screen.findByRole('button', { name, disabled: false })
	)
	await network.advanceTime(0)
}

async function chooseCoin(name, fieldLabel = 'Coin') {
	await pressButton(new RegExp(`^${fieldLabel}:`))
	fireEvent.press(await screen.findByRole('radio', { name }))
	await network.advanceTime(0)
}

async function openReview() {
	const app = await openForm('BTC')
	await pressEnabledButton('Confirm')
	await screen.findByText('Enter your PIN to send')
	return app
}

describe('fields', () => {
	it('gives each invalid amount its own message and keeps the text', async () => {
		await openForm('BTC')

		for (const [text, message] of [
			['0', 'Enter an amount above 0'],
			['1.2.3', 'Enter a number, such as 1.5'],
			['1,000', 'This amount can be read in two ways'],
			['0.123456789', 'Use at most 8 decimals'],
			['0.000001', 'The smallest amount is 0.00000546 BTC'],
			['1', 'Insufficient balance']
		]) {
			await fillField('Amount', text)

			expect(await screen.findByText(message)).toBeOnTheScreen()
			expect(screen.getByLabelText('Amount')).toHaveDisplayValue(text)
			expect(getConfirmButton()).toBeDisabled()
		}
	})

	it('names the network of an address that belongs to another coin', async () => {
		const { bob } = await openForm('BTC')

		await fillField('To', bob.getCoinAddress('ETH'))

		expect(
			await screen.findByText('This is not a Bitcoin address')
		).toBeOnTheScreen()
		expect(
			screen.getByText(/belongs to the Ethereum network/)
		).toBeOnTheScreen()
	})

	it('does not call an ADM comment local before the recipient is known', async () => {
		await openForm('ADM')

		await fillField('To', '')

		expect(screen.queryByText(/stays on this phone/)).toBeNull()
	})

	it('requires ETH for the fee of a token', async () => {
		await openForm('USDT')

		expect(
			await screen.findByText('You need ETH for the fee')
		).toBeOnTheScreen()
	})

	it('refuses the passphrase as a comment', async () => {
		const { alice } = await openForm('ADM')

		await fillField('Comment', alice.passphrase)

		expect(
			await screen.findByText('Never send your passphrase')
		).toBeOnTheScreen()
	})

	it('fills in the balance less the fee with Max', async () => {
		await openForm('ADM')

		await pressEnabledButton('Max')

		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('9.5')
	})

	it('warns about the own address without disabling Confirm', async () => {
		const { alice } = await openForm('ADM')

		await fillField('To', alice.address)

		expect(
			await screen.findByText('This is your own address')
		).toBeOnTheScreen()
		await waitFor(() => expect(getConfirmButton()).toBeEnabled())
	})

	it('keeps its values across a lock', async () => {
		const { bob, device } = await openForm('ADM')
		await fillField('Amount', '2.5')
		await network.advanceTime(1000)

		await device.lock()
		await device.unlock()

		expect(await screen.findByDisplayValue('2.5')).toBeOnTheScreen()
		expect(screen.getByLabelText('To')).toHaveDisplayValue(bob.address)
	})
})

describe('payment URIs', () => {
	it('takes the coin, address and amount from a pasted URI', async () => {
		const { bob, device } = await openForm('ADM')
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
		const { bob } = await openForm('ADM')

		await fillField('To', `bitcoin:${bob.getCoinAddress('BTC')}`)

		expect(screen.getByLabelText('Amount')).toHaveDisplayValue('')
	})

	it('keeps scanning after a code that is not an address', async () => {
		const { bob, device } = await openForm('BTC')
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
		const { bob, device } = await openForm('ADM')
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
		const { device } = await openForm('BTC')
		device.standIns.camera.isPermissionGranted = false

		await pressButton('Scan QR')

		expect(
			await screen.findByText('Camera access is off')
		).toBeOnTheScreen()
	})

	it('sends a linked hidden coin only after its wallet is shown', async () => {
		const { bob, device } = await startApp()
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

describe('review', () => {
	it('returns to the wallet with a pending transfer', async () => {
		await openReview()
		network.chains.BTC.pauseMining()

		await enterPin()

		expect(await screen.findByText('−0.25 BTC')).toBeOnTheScreen()
		expect(screen.getByText('Pending')).toBeOnTheScreen()
	})

	it('sends once when the last digit is tapped twice', async () => {
		await openReview()
		await enterPin(TEST_PIN.slice(0, -1))
		const lastKey = screen.getByRole('button', { name: TEST_PIN.at(-1) })

		await act(async () => {
			fireEvent.press(lastKey)
			fireEvent.press(lastKey)
		})

		await screen.findByText('−0.25 BTC')
		await network.advanceTime(3000)
		expect(network.chains.BTC.receivedBroadcasts).toHaveLength(1)
	})

	it('sends nothing with a wrong PIN', async () => {
		await openReview()

		await enterPin('000000')

		expect(
			await screen.findByText('Wrong PIN. 4 tries left')
		).toBeOnTheScreen()
		expect(network.chains.BTC.receivedBroadcasts).toEqual([])
	})

	it('keeps the form after a rejection', async () => {
		await openReview()
		network.chains.BTC.setBroadcastBehavior('reject')

		await enterPin()
		await screen.findByText('The network refused it')
		await pressButton('Back')

		expect(await screen.findByLabelText('Amount')).toHaveDisplayValue(
			'0.25'
		)
	})

	it('disables the PIN pad offline', async () => {
		const { device } = await openReview()

		act(() => device.setOnline(false))

		await waitFor(() =>
			expect(screen.getByRole('button', { name: '1' })).toBeDisabled()
		)
	})
})

describe('in a chat', () => {
	it('explains that the partner has published no address', async () => {
		await openChatForm({ hasOwnRecords: true })

		await chooseCoin(/Bitcoin/)

		expect(
			await screen.findByText(
				'They can’t receive this coin in a chat yet'
			)
		).toBeOnTheScreen()
	})

	it('enables Confirm only when the own addresses are published and 2 blocks deep', async () => {
		await openChatForm({ hasPartnerRecords: true })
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

describe('transfer details', () => {
	it('cancels a pending transfer', async () => {
		const { bob } = await openReview()
		network.chains.BTC.pauseMining()
		await enterPin()
		fireEvent.press(await screen.findByText('−0.25 BTC'))

		await pressButton('Cancel transfer')
		await enterPin()
		await screen.findByText('Cancelling')
		network.chains.BTC.resumeMining()

		expect(await screen.findByText('Cancelled')).toBeOnTheScreen()
		expect(bob.getBalance('BTC')).toBe(0n)
	})

	it('warns before it sends a failed ADM transfer again', async () => {
		const { bob } = await openChatForm({})
		network.chains.ADM.setBroadcastBehavior('reject', 1)
		await fillField('Amount', '2')
		await pressEnabledButton('Confirm')
		await enterPin()
		fireEvent.press(await screen.findByText('Failed'))

		await pressButton('Send again')
		expect(
			screen.getByText('The first transfer may still arrive')
		).toBeOnTheScreen()
		await enterPin()

		await waitFor(() => expect(bob.getBalance('ADM')).toBe(299_900_000n))
	})
})

describe('swap', () => {
	async function requestQuote() {
		await pressEnabledButton('Get a quote')
		await network.waitUntil(() => screen.queryByTestId('swap-reply'))
	}

	async function openSwap(options) {
		const { exchanger } = network.startBots()
		const app = await startApp(options)
		await openChat(app.alice, exchanger)
		await pressButton(/Exchange coins/)
		return exchanger
	}

	async function openBitcoinQuote() {
		const exchanger = await openSwap({ hasOwnRecords: true })
		await chooseCoin(/Bitcoin/, 'You send')
		await fillField('Amount', '0,005')
		await requestQuote()
		return exchanger
	}

	it('requires a new quote after the amount changes', async () => {
		await openBitcoinQuote()

		await fillField('Amount', '0.006')

		expect(
			await screen.findByRole('button', { name: 'Get a quote' })
		).toBeOnTheScreen()
		expect(screen.queryByTestId('swap-reply')).toBeNull()
	})

	it('requires the record of the payout network for a deposit of ADM', async () => {
		await openSwap({ hasOwnRecords: false })
		await fillField('Amount', '5')

		await requestQuote()

		expect(
			await screen.findByRole('button', { name: 'Review swap' })
		).toBeDisabled()
		expect(
			screen.getByText('Publish your addresses first')
		).toBeOnTheScreen()
	})

	it('leaves the fee of the quote out of the maximum deposit of ADM', async () => {
		await openSwap({ hasOwnRecords: true })
		await screen.findByText('10 ADM available')

		await pressEnabledButton('Max')
		await requestQuote()

		expect(
			await screen.findByRole('button', {
				name: 'Review swap',
				disabled: false
			})
		).toBeOnTheScreen()
	})

	it('sends the deposit with the target ticker as its comment', async () => {
		const exchanger = await openBitcoinQuote()

		await pressEnabledButton('Review swap')
		await enterPin()

		await waitFor(() =>
			expect(exchanger.readMessages().at(-1).payload).toMatchObject({
				kind: 'transfer_claim',
				coin: 'BTC',
				amount: '500000',
				comment: 'USDT'
			})
		)
	})

	it('offers no replacement of a deposit', async () => {
		await openBitcoinQuote()
		network.chains.BTC.pauseMining()
		await pressEnabledButton('Review swap')
		await enterPin()

		fireEvent.press(await screen.findByTestId('transfer-card'))

		await screen.findByRole('button', { name: 'Check again' })
		expect(screen.queryByRole('button', { name: 'Speed up' })).toBeNull()
	})
})

describe('closing the form', () => {
	async function closeEditedForm() {
		await openForm('BTC')
		await fillField('Comment', 'Rent')
		await pressButton('Close')
	}

	it('keeps the typed text when the user goes on editing', async () => {
		await closeEditedForm()

		await pressButton('Keep editing')

		expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Rent')
	})

	it('leaves once the user discards the typed text', async () => {
		await closeEditedForm()

		await pressButton('Discard')

		expect(screen.queryByLabelText('Comment')).toBeNull()
	})
})
