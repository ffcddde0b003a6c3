import { fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
	chooseCoin,
	openChat,
	renderFundedApp
} from '@/components/screens/send-transfer/test-support/transfer-screens'

import {
	enterPin,
	fillField,
	pressButton,
	pressEnabledButton,
	setUpNetwork
} from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function requestQuote() {
	await pressEnabledButton('Get a quote')
	await network.waitUntil(() => screen.queryByTestId('swap-reply'))
}

async function openSwap(options) {
	const { exchanger } = network.startBots()
	const app = await renderFundedApp(network, options)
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
	expect(screen.getByText('Publish your addresses first')).toBeOnTheScreen()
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

it('asks before discarding a typed amount', async () => {
	await openSwap({ hasOwnRecords: true })
	await fillField('Amount', '5')

	await pressButton('Close')

	expect(screen.getByText('Discard this swap?')).toBeOnTheScreen()
})
