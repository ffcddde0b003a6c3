import { formatPaymentUri, parseAmount } from '@sealpost/core'
import { act, screen } from '@testing-library/react-native'

import {
	pressButton,
	pressControl,
	pressEnabledButton,
	renderApp
} from '@/test-support/render-app'

const BALANCES = { ADM: '10', BTC: '1', USDT: '50' }

/** Renders the app of Alice, who holds `BALANCES`. Bob holds only ADM. */
export async function renderFundedApp(
	network,
	{ hasOwnRecords = false, hasPartnerRecords = false } = {}
) {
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
export async function openForm(network, coin) {
	const app = await renderFundedApp(network)
	const uri = formatPaymentUri({
		coin,
		address: app.bob.getCoinAddress(coin),
		amount: parseAmount({ text: '0.25', coin, locale: 'en' })
	})
	act(() => app.device.standIns.links.receiveUrl(uri))
	await screen.findByText(/available$/)
	return app
}

export async function openChat(account, partner) {
	partner.sendText(account, 'Hi Alice')
	await pressButton(/Hi Alice/)
}

export async function openChatForm(network, options) {
	const app = await renderFundedApp(network, options)
	await openChat(app.alice, app.bob)
	await pressEnabledButton('Send transfer')
	return app
}

export async function chooseCoin(name, fieldLabel = 'Coin') {
	await pressButton(new RegExp(`^${fieldLabel}:`))
	await pressControl('radio', name)
}
