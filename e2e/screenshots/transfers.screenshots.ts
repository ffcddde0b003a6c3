import { enterPin } from '../support/actions'
import { getChatRow } from '../support/chat-actions'
import { toBaseUnits } from '../support/wallet-actions'

import { openWalletDevice } from './actions'
import { captureScreen, expect, test } from './fixtures'

test('wallet detail', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openWalletDevice({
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
	await page.getByTestId('transfer-row').last().scrollIntoViewIfNeeded()
	await captureScreen(page, 'wallet-detail-history')
	await page.getByTestId('transfer-row').last().click()
	await captureScreen(page, 'transfer-confirmed')
})

test('failed transfers', async ({ openDevice, standIn, t }) => {
	const { page, alice, bob, wallet } = await openWalletDevice({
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
	await wallet.closeSheet()
	await wallet.getButton('actions.back').click()
	await wallet.openWallet('ADM')
	await page.getByTestId('transfer-row').first().scrollIntoViewIfNeeded()
	await captureScreen(page, 'wallet-detail-failed')
})

test('transfer on hold', async ({ openDevice, standIn, t }) => {
	const { page, wallet } = await openWalletDevice({ openDevice, standIn, t })
	const chain = standIn.chains.ETH
	async function sendEther(amount) {
		await wallet.getButton('chat:composer.sendTransfer').click()
		await wallet.chooseCoin('ETH')
		await wallet.fillTransfer({ amount })
		await wallet.confirmTransfer()
	}
	await getChatRow(page, 'Hi Alice').click()
	chain.setBroadcastBehavior('stall', 1)
	await sendEther('0.1')
	await sendEther('0.2')
	const [firstHash] = chain.pool.keys()
	chain.pool.delete(firstHash)
	chain.setBroadcastBehavior('reject', 1)

	await page
		.getByText(t('wallets:transfer.statuses.blocked'))
		.click({ timeout: 90_000 })
	await captureScreen(page, 'transfer-on-hold')
	await wallet.getButton('wallets:replacement.unblock.action').click()
	await captureScreen(page, 'transfer-resume')
	await wallet.closeSheet()

	chain.setBroadcastBehavior('drop')
	await page.getByText(t('wallets:transfer.statuses.blocked')).click()
	await wallet.getButton('wallets:replacement.cancel.action').click()
	await enterPin(page)
	await page
		.getByText(t('wallets:transfer.blockedCancellation'))
		.scrollIntoViewIfNeeded()
	await captureScreen(page, 'transfer-on-hold-cancelling')
	await wallet.closeSheet()
	await wallet.getButton('chat:composer.sendTransfer').click()
	await wallet.chooseCoin('ETH')
	await page
		.getByText(t('send:failures.cancellation_pending.title'))
		.scrollIntoViewIfNeeded()
	await captureScreen(page, 'send-cancellation-pending')
})
