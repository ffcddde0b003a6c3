import { enterPin } from '../support/actions'
import { getChatRow } from '../support/chat-actions'

import { WRONG_PIN, clearFault, openWalletDevice, setFault } from './actions'
import { captureScreen, expect, test } from './fixtures'

test('send form', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openWalletDevice(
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
	await wallet.fillTransfer({ amount: '0.5' })
	await captureScreen(page, 'send-no-message-balance')
	await wallet.getButton('actions.close').click()
	await captureScreen(page, 'send-discard')
	await wallet.closeSheet()

	await wallet.chooseCoin('BTC')
	await wallet.getField('send:amount.label').fill('0.123456789')
	await captureScreen(page, 'send-invalid')
	await wallet.getField('send:amount.label').fill('0')
	await expect(page.getByText(t('send:errors.not_positive'))).toBeVisible()
	await captureScreen(page, 'send-zero')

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
	await captureScreen(page, 'send-token')
	await wallet.getButton('send:confirm').click()
	await enterPin(page, WRONG_PIN)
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

test('token without ETH', async ({ openDevice, standIn, t }) => {
	const { page, bob, wallet } = await openWalletDevice(
		{ openDevice, standIn, t },
		{ balances: { ADM: '1', USDT: '420' } }
	)
	await wallet.openWallet('USDT')
	await wallet.getButton('wallets:send').click()
	await wallet.fillTransfer({
		recipient: bob.getCoinAddress('ETH'),
		amount: '25'
	})
	await page
		.getByText(t('send:errors.insufficient_fee_balance'))
		.scrollIntoViewIfNeeded()
	await captureScreen(page, 'send-no-fee-balance')
})

test('review states', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openWalletDevice({ openDevice, standIn, t })
	await getChatRow(page, 'Hi Alice').click()
	await wallet.getButton('chat:composer.sendTransfer').click()
	await setFault(page, 'stall', 'relay')
	await wallet.chooseCoin('BTC')
	await captureScreen(page, 'send-loading')
	await clearFault(page)

	await wallet.fillTransfer({ amount: '0.001' })
	await wallet.getButton('send:confirm').click()
	await setFault(page, 'stall', 'crypto')
	await enterPin(page, WRONG_PIN)
	await captureScreen(page, 'send-review-sending')
	await clearFault(page)
	await page.context().setOffline(true)
	await captureScreen(page, 'send-review-offline')
	await page.context().setOffline(false)
	await enterPin(page, WRONG_PIN.repeat(4))
	await expect(wallet.getSheet().getByRole('alert')).toContainText(':')
	await captureScreen(page, 'send-review-lockout')
})

test('address records in a chat', async ({ openDevice, standIn, t }) => {
	const funding = { hasAddressRecords: false }
	const { page, alice, wallet } = await openWalletDevice(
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
