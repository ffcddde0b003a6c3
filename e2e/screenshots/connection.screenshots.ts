import { createWalletActions } from '../support/wallet-actions'

import { openTab } from './actions'
import { captureScreen, expect, test } from './fixtures'

test('before the first connection', async ({ openDevice, standIn, t }) => {
	await standIn.relay.stop()
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await expect(page.getByText(t('nodes:banner.connecting'))).toBeVisible()
	await captureScreen(page, 'chats-connecting')

	await openTab(page, t('tabs.wallets'))
	await captureScreen(page, 'wallets-connecting')

	await page.getByTestId('wallet-BTC').click()
	await captureScreen(page, 'wallet-detail-connecting')
	const wallet = createWalletActions(page, t)
	await wallet.getButton('wallets:receive').click()
	await wallet.openCoinPicker()
	await captureScreen(page, 'coin-picker-loading')
})

test('no relay', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.getAccount('alice'),
		relayUrls: []
	})
	await expect(page.getByText(t('nodes:banner.no_relay'))).toBeVisible()
	await captureScreen(page, 'chats-no-relay')

	await page.getByText(t('nodes:banner.no_relay')).click()
	await captureScreen(page, 'nodes-add-relay')
})
