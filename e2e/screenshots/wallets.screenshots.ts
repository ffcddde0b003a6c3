import { startRelayServer } from '@sealpost/relay'

import { getStandInRates } from '../../dev/chains/rate-table'
import { createRelayOptions } from '../../dev/chains/relay-options'
import { enterPin } from '../support/actions'
import { getChatRow } from '../support/chat-actions'
import { createWalletActions, toBaseUnits } from '../support/wallet-actions'

import { captureScreen, expect, test } from './fixtures'

const ELEVEN_MINUTES_MS = 11 * 60_000

async function openApp({ openDevice, standIn, t }, funding = {}, options = {}) {
	const alice = standIn.createFundedAccount('alice', funding)
	const bob = standIn.createFundedAccount('bob')
	standIn.seedMessages([{ sender: bob, recipient: alice, text: 'Hi Alice' }])
	const page = await openDevice({ account: alice, ...options })
	return { page, alice, bob, wallet: createWalletActions(page, t) }
}

async function scrollToEnd(page) {
	await page.mouse.move(8, 300)
	await page.mouse.wheel(0, 2000)
}

test('wallets', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openApp({ openDevice, standIn, t })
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
	await wallet.openCoinPicker()
	await captureScreen(page, 'coin-picker')
	await page.getByRole('radio', { name: 'Tether' }).click()
	await wallet.getField('wallets:request.amount').fill('25')
	await captureScreen(page, 'receive-token')
	await wallet.getButton('actions.back').click()

	await page.context().setOffline(true)
	await captureScreen(page, 'wallets-offline')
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
	const { page, wallet } = await openApp(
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

test('send form', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openApp(
		{ openDevice, standIn, t },
		{ balances: { ADM: '1', USDT: '420', ETH: '0.5', BTC: '0.02' } },
		{ camera: 'denied' }
	)
	await wallet.openWallets()
	await wallet.getButton('wallets:send').click()
	await captureScreen(page, 'send-empty')
	await wallet.getButton('scanner.title').click()
	await captureScreen(page, 'send-camera-denied')
	await wallet.getButton('actions.close').click()

	await wallet.getButton('wallets:send').click()
	await wallet.fillTransfer({ recipient: bob.address, amount: '1' })
	await captureScreen(page, 'send-insufficient')
	await wallet.getButton('actions.close').click()
	await captureScreen(page, 'send-discard')
	await wallet.closeSheet()

	await wallet.chooseCoin('BTC')
	await wallet.getField('send:amount.label').fill('0.123456789')
	await captureScreen(page, 'send-invalid')

	await wallet.chooseCoin('ETH')
	await wallet.fillTransfer({
		recipient: alice.getCoinAddress('ETH'),
		amount: '0.123456789012345678'
	})
	await captureScreen(page, 'send-long-amount')
	await wallet.getButton('send:confirm').click()
	await captureScreen(page, 'send-review-warning')
	await wallet.closeSheet()

	await wallet.chooseCoin('USDT')
	await wallet.fillTransfer({
		recipient: bob.getCoinAddress('ETH'),
		amount: '25'
	})
	await wallet.getButton('send:confirm').click()
	await enterPin(page, '000000')
	await expect(page.getByRole('alert')).toBeVisible()
	await captureScreen(page, 'send-review-wrong-pin')
	standIn.chains.ETH.setBroadcastBehavior('reject')
	await enterPin(page)
	await expect(
		page.getByText(t('send:failures.rejected.title'))
	).toBeVisible()
	await captureScreen(page, 'send-rejected')
	await wallet.closeSheet()
	await page.context().setOffline(true)
	await captureScreen(page, 'send-offline')
})

test('wallet detail', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openApp({
		openDevice,
		standIn,
		t
	})
	const amount = toBaseUnits('0.2', 'ETH')
	bob.sendChatTransfer(alice, { coin: 'ETH', amount, comment: 'Rent' })
	await getChatRow(page, bob.address.slice(0, 7)).click()
	await wallet.getButton('chat:composer.sendTransfer').click()
	await wallet.chooseCoin('ETH')
	await wallet.fillTransfer({ amount: '0.05' })
	await wallet.getField('send:comment.label').fill('Deposit for the studio')
	await captureScreen(page, 'send-in-chat')
	await wallet.getButton('send:confirm').click()
	await captureScreen(page, 'send-review')
	standIn.chains.ETH.pauseMining()
	await enterPin(page)
	await expect(wallet.getSheet()).toBeHidden()

	await wallet.getButton('actions.back').click()
	await wallet.openWallet('ETH')
	await captureScreen(page, 'wallet-detail')
	await page.getByTestId('transfer-row').first().click()
	await captureScreen(page, 'transfer-pending')
	await wallet.getButton('wallets:replacement.speed_up.action').click()
	await captureScreen(page, 'transfer-speed-up')
	await wallet.closeSheet()

	standIn.chains.ETH.mineBlocks(7)
	await expect(page.getByTestId('transfer-row').first()).toContainText(
		t('wallets:transfer.progress', { confirmationCount: 7, threshold: 12 })
	)
	await scrollToEnd(page)
	await captureScreen(page, 'wallet-detail-history')
	await page.getByTestId('transfer-row').last().click()
	await captureScreen(page, 'transfer-confirmed')
})

test('failed transfers', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openApp({
		openDevice,
		standIn,
		t
	})
	const hash = bob.sendCoins({
		coin: 'USDT',
		recipient: alice.getCoinAddress('USDT'),
		amount: toBaseUnits('25', 'USDT')
	})
	bob.sendPayload(alice, {
		kind: 'transfer_claim',
		coin: 'USDT',
		amount: String(toBaseUnits('250', 'USDT')),
		hash,
		comment: ''
	})
	await getChatRow(page, bob.address.slice(0, 7)).click()
	await page.getByText(t('wallets:transfer.statuses.mismatch')).last().click()
	await captureScreen(page, 'transfer-mismatch')
	await wallet.closeSheet()

	standIn.chains.ADM.setBroadcastBehavior('reject')
	await wallet.getButton('chat:composer.sendTransfer').click()
	await wallet.fillTransfer({ amount: '5' })
	await wallet.confirmTransfer()
	await page.getByText(t('wallets:transfer.statuses.failed')).last().click()
	await captureScreen(page, 'transfer-failed')
	await wallet.getButton('wallets:sendAgain.action').click()
	await captureScreen(page, 'transfer-send-again')
})

test('address records in a chat', async ({ openDevice, standIn, t }) => {
	const funding = { hasAddressRecords: false }
	const { page, alice, wallet } = await openApp(
		{ openDevice, standIn, t },
		funding
	)
	await getChatRow(page, 'Hi Alice').click()
	await wallet.getButton('chat:composer.sendTransfer').click()
	await wallet.chooseCoin('BTC')
	await captureScreen(page, 'send-publish-first')
	await wallet.getButton('actions.close').click()
	await wallet.getButton('actions.back').click()

	standIn.createFundedAccount('carol', funding).sendText(alice, 'Carol here')
	await getChatRow(page, 'Carol here').click()
	await wallet.getButton('chat:composer.sendTransfer').click()
	await wallet.chooseCoin('BTC')
	await captureScreen(page, 'send-partner-without-address')
})

test('swap', async ({ openDevice, standIn, t }) => {
	const { page, alice, wallet } = await openApp({ openDevice, standIn, t })
	standIn.bots.exchanger.sendText(alice, 'Ready to swap')
	await getChatRow(page, 'Ready to swap').click()
	await page.getByRole('button', { name: t('chat:swap.title') }).click()
	await wallet.fillTransfer({ amount: '80' })
	await captureScreen(page, 'swap')

	await wallet.getButton('swap:requestQuote').click()
	await captureScreen(page, 'swap-waiting')
	await page.getByTestId('swap-reply').waitFor()
	await captureScreen(page, 'swap-quote')
	await wallet.getButton('swap:reviewDeposit').click()
	await captureScreen(page, 'swap-review')
})
