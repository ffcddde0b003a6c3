import {
	act,
	fireEvent,
	screen,
	waitFor,
	within
} from '@testing-library/react-native'

import {
	selectHistory,
	selectHistoryStatus
} from '@/store/transfers/transfers.selector'

import { pressButton, renderApp, setUpNetwork } from '@/test-support/render-app'

import { getStandInRates } from '../../../../dev/chains/rate-table'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

async function openWallets(funding = {}) {
	const account = network.createFundedAccount('alice', {
		balances: { ADM: '100', BTC: '0.5' },
		hasAddressRecords: false,
		...funding
	})
	const device = await renderApp(network, { account })
	fireEvent.press(await screen.findByRole('tab', { name: 'Wallets' }))
	return { account, device }
}

const getRow = coin => within(screen.getByTestId(`wallet-${coin}`))

describe('Wallets', () => {
	it('shows each balance with its value, and their total', async () => {
		await openWallets()

		expect(await screen.findByText('$45,002.00')).toBeOnTheScreen()
		expect(getRow('BTC').getByText('0.5 BTC')).toBeOnTheScreen()
		expect(getRow('BTC').getByText('$45,000.00')).toBeOnTheScreen()
	})

	it('never shows an unread balance as 0', async () => {
		for (const nodeNumber of [1, 2])
			network.chains.getNode('BTC', nodeNumber).setCondition('stopped')

		await openWallets()

		expect(await getRow('BTC').findByText('Not updated')).toBeOnTheScreen()
		expect(
			getRow('BTC').getByLabelText('Balance unknown')
		).toBeOnTheScreen()
		expect(
			await screen.findByText('Some coins are not counted')
		).toBeOnTheScreen()
	})

	it('names the time of rates that are over 10 minutes old', async () => {
		const fetchedAt = new Date(Date.now() - 11 * 60_000).toISOString()
		network.relays[0].getRates = () =>
			getStandInRates().map(rate => ({ ...rate, fetchedAt }))

		await openWallets()

		expect(await screen.findByText(/^Rates from \d+:49/)).toBeOnTheScreen()
	})

	it('hides the total and fiat values without rates', async () => {
		network.relays[0].getRates = () => []

		await openWallets()

		await screen.findByText('0.5 BTC')
		expect(screen.queryByText('Total balance')).toBeNull()
		expect(screen.queryByText(/\$/)).toBeNull()
	})

	it('keeps the balances and disables Send offline', async () => {
		const { device } = await openWallets()
		await screen.findByText('0.5 BTC')

		act(() => device.setOnline(false))

		await waitFor(() =>
			expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()
		)
		expect(screen.getByText('0.5 BTC')).toBeOnTheScreen()
	})

	it('shows the funds of an account from the official apps once the offer is accepted', async () => {
		await openWallets({ scheme: 'adamant' })
		await screen.findByText('0 BTC')

		await pressButton('Use existing addresses')

		expect(await screen.findByText('0.5 BTC')).toBeOnTheScreen()
	})

	it('reports the funds on the other addresses after the offer is declined', async () => {
		await openWallets({ scheme: 'adamant' })

		await pressButton('Not now')

		expect(
			await screen.findByText('Not counted here: BTC.')
		).toBeOnTheScreen()
	})
})

describe('Edit wallets', () => {
	it('moves a coin with an accessibility action', async () => {
		await openWallets()
		await pressButton('Edit wallets')

		fireEvent(
			await screen.findByRole('button', { name: 'Reorder Bitcoin' }),
			'accessibilityAction',
			{ nativeEvent: { actionName: 'moveUp' } }
		)
		await pressButton('Done')

		expect(screen.getAllByTestId(/^wallet-/)[0]).toHaveTextContent(
			/^Bitcoin/
		)
	})
})

describe('Wallet detail', () => {
	it('copies the address without its grouping', async () => {
		const { account, device } = await openWallets()
		fireEvent.press(screen.getByTestId('wallet-BTC'))

		await pressButton('Copy address')

		await screen.findByText('Address copied')
		expect(device.standIns.clipboard.text).toBe(
			account.getCoinAddress('BTC')
		)
	})

	it('shows the confirmations of an incoming transfer', async () => {
		const { account } = await openWallets()
		network.chains.ETH.pauseMining()
		network.chains.fundAddress(
			'ETH',
			account.getCoinAddress('ETH'),
			10n ** 18n
		)
		network.chains.ETH.mineBlocks(6)

		fireEvent.press(screen.getByTestId('wallet-ETH'))

		expect(await screen.findByText('Pending · 7 of 12')).toBeOnTheScreen()
	})

	it('loads older transactions at the end of the list', async () => {
		const { account, device } = await openWallets({
			balances: { ADM: '1' }
		})
		for (let index = 0; index < 60; index += 1)
			network.chains.fundAddress(
				'ETH',
				account.getCoinAddress('ETH'),
				10n ** 15n
			)
		const countLoadedTransfers = () =>
			selectHistory(device.getState(), 'ETH').length
		fireEvent.press(screen.getByTestId('wallet-ETH'))
		await waitFor(() =>
			expect(selectHistoryStatus(device.getState(), 'ETH')).toBe('ready')
		)
		const firstPageLength = countLoadedTransfers()

		fireEvent(screen.getAllByTestId('transfer-row')[0], 'endReached')

		await waitFor(() =>
			expect(countLoadedTransfers()).toBeGreaterThan(firstPageLength)
		)
	})
})

describe('Receive', () => {
	it('puts the requested amount into the payment link', async () => {
		const { account, device } = await openWallets()
		fireEvent.press(screen.getByTestId('wallet-BTC'))
		await pressButton('Receive')

		fireEvent.changeText(await screen.findByLabelText('Amount'), '0,25')
		await pressButton('Copy payment link')

		await screen.findByText('Payment link copied')
		expect(device.standIns.clipboard.text).toBe(
			`bitcoin:${account.getCoinAddress('BTC')}?amount=0.25`
		)
	})

	it('names the Ethereum network for a token', async () => {
		await openWallets()
		fireEvent.press(screen.getByTestId('wallet-USDT'))

		await pressButton('Receive')

		expect(
			await screen.findByText('Ethereum network only')
		).toBeOnTheScreen()
	})
})

describe('Wallet addresses', () => {
	async function openWalletAddresses() {
		const app = await openWallets({ scheme: 'adamant' })
		await pressButton('Not now')
		await pressButton('Wallet addresses')
		return app
	}

	it('switches the scheme only after a confirmation', async () => {
		const { device } = await openWalletAddresses()

		fireEvent.press(await screen.findByRole('radio', { checked: false }))
		expect(device.getState().wallets.scheme).toBe('standard')
		await pressButton('Switch')

		expect(device.getState().wallets.scheme).toBe('adamant')
	})

	it('publishes the four addresses for the fee that it names', async () => {
		const { account } = await openWalletAddresses()

		await pressButton('Publish addresses')
		await pressButton('Publish for 0.004 ADM')

		await network.waitUntil(
			() => screen.queryAllByText('Published').length === 4
		)
		expect(account.getBalance('ADM')).toBe(9_999_600_000n)
	})
})

it('shows a loading history, not an error, while the app is connecting', async () => {
	const device = await renderApp(network)
	network.relays[0].stop()
	await act(() => device.logIn(network.createEmptyAccount('alice')))
	fireEvent.press(await screen.findByRole('tab', { name: 'Wallets' }))

	fireEvent.press(screen.getByTestId('wallet-BTC'))
	await network.advanceTime(1000)

	expect(
		screen.getByRole('progressbar', { name: 'Loading' })
	).toBeOnTheScreen()
})
