import {
	act,
	fireEvent,
	screen,
	waitFor,
	within
} from '@testing-library/react-native'

import { lockAccount } from '@/store/account/account.thunk'

import {
	enterPin,
	fillField,
	pressButton,
	pressEnabledButton,
	setUpNetwork
} from '@/test-support/render-app'

import { TEST_PIN } from '../../../../dev/development.config'

import {
	chooseCoin,
	openChatForm,
	openForm
} from './test-support/transfer-screens'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function openReview() {
	const app = await openForm(network, 'BTC')
	await pressEnabledButton('Confirm')
	await screen.findByText('Enter your PIN to send')
	return app
}

describe('review', () => {
	it('returns to the wallet with a pending transfer', async () => {
		await openReview()
		network.chains.BTC.pauseMining()

		await enterPin()

		expect(await screen.findByText('−0.25 BTC')).toBeOnTheScreen()
		expect(screen.getByText('Pending')).toBeOnTheScreen()
	})

	it("keeps a form with typed text below a link's form that is sent", async () => {
		const { device, bob } = await openReview()
		await enterPin()
		await pressEnabledButton('Send')
		await fillField('Note', 'Rent')
		const uri = `bitcoin:${bob.getCoinAddress('BTC')}?amount=0.1`
		act(() => device.standIns.links.receiveUrl(uri))
		await pressEnabledButton('Confirm')
		await enterPin()

		await pressButton('Back')

		expect(await screen.findByDisplayValue('Rent')).toBeOnTheScreen()
	})

	it('keeps the PIN pad outside the summary that scrolls', async () => {
		await openReview()

		expect(
			within(screen.getByTestId('sheet-content')).getByText('Total')
		).toBeOnTheScreen()
		expect(
			within(screen.getByTestId('sheet-footer')).getByRole('button', {
				name: '0'
			})
		).toBeOnTheScreen()
	})

	it('repeats the fee above the PIN pad at a large font', async () => {
		await openReview()

		expect(screen.getByTestId('sheet-footer')).toHaveTextContent(
			/Network fee: [\d.]+ BTC/
		)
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

describe('a lock before the relay has answered the broadcast', () => {
	async function sendAndLock(device) {
		let hasBroadcast = false
		device.link.interceptFrames(({ text, sender }, deliver) => {
			hasBroadcast ||= JSON.parse(text).type === 'broadcast'
			if (sender === 'app' || !hasBroadcast) deliver(text)
		})
		await enterPin()
		await network.waitUntil(() => hasBroadcast)
		await act(() => device.dispatch(lockAccount()))
		await network.advanceTime(100)
		device.link.interceptFrames(null)
	}

	it('shows no toast on the Unlock screen', async () => {
		const { device } = await openReview()

		await sendAndLock(device)

		expect(screen.queryByText('Transfer sent')).toBeNull()
	})

	it('unlocks to the sent transfer, not to its form', async () => {
		const { device } = await openReview()
		await sendAndLock(device)

		await enterPin()

		expect(await screen.findByText('−0.25 BTC')).toBeOnTheScreen()
		expect(
			screen.queryByLabelText('Amount', { includeHiddenElements: true })
		).toBeNull()
	})

	it('unlocks to the chat of an in-chat transfer', async () => {
		const { device } = await openChatForm(network, {
			hasOwnRecords: true,
			hasPartnerRecords: true
		})
		await chooseCoin(/Bitcoin/)
		await fillField('Amount', '0.25')
		await pressEnabledButton('Confirm')
		await screen.findByText('Enter your PIN to send')
		await sendAndLock(device)

		await enterPin()

		expect(await screen.findByTestId('transfer-card')).toBeOnTheScreen()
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
		const { bob } = await openChatForm(network)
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

describe('a link that arrives while an in-chat transfer is being sent', () => {
	async function sendWithLink() {
		const { device, bob } = await openChatForm(network)
		await fillField('Amount', '1')
		await pressEnabledButton('Confirm')
		await enterPin(TEST_PIN.slice(0, -1))

		// Synchronous, so that the PIN check cannot finish before the link has opened its screen.
		fireEvent.press(screen.getByRole('button', { name: TEST_PIN.at(-1) }))
		act(() => device.standIns.links.receiveUrl(`adm:${bob.address}`))
		await screen.findByText('Transfer sent')
	}

	it('keeps its screen open', async () => {
		await sendWithLink()

		expect(
			screen.getByRole('heading', { name: 'New chat' })
		).toBeOnTheScreen()
	})

	it('leads back to the chat, not to the sent form', async () => {
		await sendWithLink()

		await pressButton('Close')

		expect(await screen.findByTestId('transfer-card')).toBeOnTheScreen()
	})
})
