import { enterPin } from '../support/actions'
import { getMessage } from '../support/chat-actions'
import { createWalletActions } from '../support/wallet-actions'

import { closeSheet, openChatWithMaya, pressButton } from './actions'
import { captureScreen, expect, test } from './fixtures'

const ONE_ADM = 100_000_000n

test('transfer cards', async ({ openDevice, standIn, t }) => {
	const { page, alice, maya } = await openChatWithMaya(
		{ openDevice, standIn },
		['Morning! Paying you back now']
	)
	maya.sendChatTransfer(alice, {
		coin: 'ADM',
		amount: 15n * ONE_ADM,
		comment: 'For yesterday’s coffee ☕'
	})
	await expect(
		getMessage(page, t('wallets:transfer.titles.received'))
	).toBeVisible()
	const hash = maya.sendCoins({
		coin: 'USDT',
		recipient: alice.getCoinAddress('USDT'),
		amount: 25_000_000n
	})
	maya.sendPayload(alice, {
		kind: 'transfer_claim',
		coin: 'USDT',
		amount: '250000000',
		hash,
		comment: ''
	})
	await expect(
		getMessage(page, t('wallets:transfer.statuses.mismatch'))
	).toBeVisible()

	standIn.chains.ETH.pauseMining()
	alice.sendChatTransfer(maya, {
		coin: 'ETH',
		amount: 5n * 10n ** 16n,
		comment: 'Deposit for the studio'
	})
	standIn.chains.ETH.mineBlocks(7)
	await expect(getMessage(page, /Deposit/)).toContainText(/7 \S+ 12/)
	await captureScreen(page, 'chat-transfers')
})

test('failed and replaced transfers', async ({ openDevice, standIn, t }) => {
	const { page, alice, maya } = await openChatWithMaya(
		{ openDevice, standIn },
		['Sending the rent now']
	)
	const { chains } = standIn
	const wallet = createWalletActions(page, t)
	chains.ETH.revertTransactions()
	maya.sendChatTransfer(alice, { coin: 'USDT', amount: 120_000_000n })
	await expect(
		getMessage(page, t('wallets:transfer.failures.reverted'))
	).toBeVisible()

	chains.ETH.setBroadcastBehavior('stall')
	await pressButton(page, t('chat:composer.sendTransfer'))
	await wallet.chooseCoin('ETH')
	await wallet.fillTransfer({ amount: '1' })
	await wallet.confirmTransfer()
	await getMessage(page, '1 ETH').click()
	await wallet.getButton('wallets:replacement.speed_up.action').click()
	await enterPin(page)
	await expect(getMessage(page, t('wallets:transfer.spedUp'))).toBeVisible()
	await closeSheet(page, t)
	await captureScreen(page, 'chat-transfers-failed-replaced')
})
