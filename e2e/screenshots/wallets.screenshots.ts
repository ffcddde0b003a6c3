import { SUPPORTED_COINS } from '@sealpost/core'
import { startRelayServer } from '@sealpost/relay'

import { getStandInRates } from '../../dev/chains/rate-table'
import { createRelayOptions } from '../../dev/chains/relay-options'
import { createWalletActions } from '../support/wallet-actions'

import { openWalletDevice, pressButton, setFault } from './actions'
import { captureScreen, expect, test } from './fixtures'

const ELEVEN_MINUTES_MS = 11 * 60_000

test('wallets', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openWalletDevice({ openDevice, standIn, t })
	await wallet.openWallets()
	await expect(page.getByTestId('wallet-SKL')).toContainText('SKL')
	await captureScreen(page, 'wallets')

	await wallet.getButton('wallets:edit.title').click()
	await wallet.toggleCoin('DOGE')
	await wallet.dragCoin('ETH', 1.2)
	await captureScreen(page, 'wallets-edit')
	await page.mouse.up()
	await wallet.getButton('actions.done').click()

	await wallet.getButton('wallets:receive').click()
	await captureScreen(page, 'receive')
	await setFault(page, 'fail', 'clipboard')
	await pressButton(page, t('chats:actions.copyAddress'))
	await captureScreen(page, 'receive-copy-failed')
	await expect(page.getByText(t('clipboard.copyFailed'))).toBeHidden()
	await wallet.openCoinPicker()
	await captureScreen(page, 'coin-picker')
	await page.getByRole('radio', { name: 'Tether' }).click()
	await wallet.getField('wallets:request.amount').fill('25')
	await captureScreen(page, 'receive-token')
	await wallet.getButton('actions.back').click()

	await page.context().setOffline(true)
	await captureScreen(page, 'wallets-offline')
	await wallet.getButton('wallets:receive').click()
	await wallet.openCoinPicker()
	await captureScreen(page, 'coin-picker-offline')
})

test('empty wallets', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({ account: standIn.getAccount('newcomer') })
	const wallet = createWalletActions(page, t)
	await wallet.openWallets()
	await expect(page.getByTestId('wallet-SKL')).toContainText('0 SKL')
	await captureScreen(page, 'wallets-empty')
	await wallet.getButton('wallets:receive').click()
	await wallet.openCoinPicker()
	await captureScreen(page, 'coin-picker-empty')
	await wallet.closeSheet()
	await wallet.getButton('actions.back').click()

	await wallet.getButton('wallets:edit.title').click()
	for (const coin of SUPPORTED_COINS.toReversed())
		await wallet.toggleCoin(coin)
	await expect(page.getByText(t('wallets:edit.lastVisible'))).toBeVisible()
	await captureScreen(page, 'wallets-edit-last-visible')
})

test('wallets of a new account', async ({ openDevice, standIn, t }) => {
	for (const nodeNumber of [1, 2])
		standIn.chains.getNode('BTC', nodeNumber).setCondition('stopped')
	const page = await openDevice({ account: standIn.getAccount('newcomer') })
	const wallet = createWalletActions(page, t)
	await wallet.openWallets()
	await expect(page.getByText(t('wallets:balance.outdated'))).toBeVisible()
	await captureScreen(page, 'wallets-not-updated')

	await page.getByTestId('wallet-BTC').click()
	await captureScreen(page, 'wallet-detail-error')
	await wallet.getButton('actions.back').click()
	await page.getByTestId('wallet-ADM').click()
	await expect(page.getByText(t('wallets:detail.emptyTitle'))).toBeVisible()
	await captureScreen(page, 'wallet-detail-empty')
})

test('long balance', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openWalletDevice(
		{ openDevice, standIn, t },
		{ balances: { ADM: '1', USDC: '123456789.123456' } }
	)
	await wallet.openWallets()
	await expect(page.getByTestId('wallet-USDC')).toContainText('789')
	await page.getByTestId('wallet-USDC').scrollIntoViewIfNeeded()
	await captureScreen(page, 'wallets-long-balance')
	await page.getByTestId('wallet-USDC').click()
	await expect(page.getByTestId('transfer-row')).toBeAttached()
	await captureScreen(page, 'wallet-detail-long-balance')
	await page.context().setOffline(true)
	await captureScreen(page, 'wallet-detail-offline')
})

test('stale and missing rates', async ({ openDevice, standIn, t }) => {
	const account = standIn.createFundedAccount('alice')
	const fetchedAt = new Date(Date.now() - ELEVEN_MINUTES_MS).toISOString()
	const tables = {
		'wallets-stale-rates': getStandInRates().map(rate => ({
			...rate,
			fetchedAt
		})),
		'wallets-no-rates': []
	}
	for (const [screenName, table] of Object.entries(tables)) {
		const relay = await startRelayServer({
			...createRelayOptions(standIn.chains),
			host: '127.0.0.1',
			port: 0,
			getRates: () => table
		})
		const page = await openDevice({
			account,
			relayUrls: [`ws://127.0.0.1:${relay.port}`]
		})
		await createWalletActions(page, t).openWallets()
		await expect(page.getByTestId('wallet-SKL')).toContainText('SKL')
		await captureScreen(page, screenName)
		await relay.stop()
	}
})

test('wallet addresses', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openWalletDevice(
		{ openDevice, standIn, t },
		{ scheme: 'adamant', balances: { ADM: '10', BTC: '0.02', USDT: '420' } }
	)
	await wallet.openWallets()
	await expect(page.getByText(t('wallets:offer.title'))).toBeVisible()
	await captureScreen(page, 'wallets-offer')
	await wallet.getButton('wallets:offer.decline').click()
	await captureScreen(page, 'wallets-inactive-funds')

	await wallet.getButton('wallets:addresses.title').click()
	await captureScreen(page, 'wallet-addresses')
	await page.getByRole('radio', { checked: false }).click()
	await captureScreen(page, 'wallet-addresses-switch')
	await wallet.closeSheet()
	await wallet.getButton('wallets:records.publish').click()
	await captureScreen(page, 'wallet-addresses-publish')
})
