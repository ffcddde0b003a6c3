import { getChatRow } from '../support/chat-actions'

import {
	getComposer,
	openWalletDevice,
	pressButton,
	sendMessage
} from './actions'
import { captureScreen, expect, test } from './fixtures'

const FOUR_HOURS_MS = 4 * 3_600_000

test('bots', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.createFundedAccount('alice')
	})
	await pressButton(page, t('chats:newChat.title'))
	await pressButton(page, t('chats:exchanger'))
	await getComposer(page, t).fill('/')
	await captureScreen(page, 'chat-bot-empty')

	await sendMessage(page, t, '/rates ADM')
	await expect(page.getByRole('article')).toHaveCount(2)
	await sendMessage(page, t, '/calc 1000 ADM in USDT')
	await expect(page.getByRole('article')).toHaveCount(4)
	await getComposer(page, t).fill('/')
	await pressButton(page, t('chat:commands.older'))
	await pressButton(page, t('chat:commands.older'))
	await captureScreen(page, 'chat-bot-commands')
	await page.context().setOffline(true)
	await pressButton(page, t('chat:composer.send'))
	await getComposer(page, t).fill('/')
	await captureScreen(page, 'chat-bot-offline')
})

test('bot without an answer', async ({ openDevice, standIn, t }) => {
	const alice = standIn.createFundedAccount('alice')
	const silentBot = standIn.createFundedAccount('silent')
	const { chains } = standIn
	chains.runAtTime(chains.getTimeMs() - FOUR_HOURS_MS, () => {
		silentBot.sendPayload(alice, {
			kind: 'transfer_claim',
			coin: 'BTC',
			amount: '500000',
			hash: 'ab'.repeat(32),
			comment: ''
		})
		chains.ADM.mineBlocks()
		alice.sendText(silentBot, 'Where is my payout?')
		chains.ADM.mineBlocks()
	})
	const page = await openDevice({ account: alice })
	await getChatRow(page, 'payout').click()
	await pressButton(page, t('chats:actions.options'))
	await pressButton(page, t('chats:options.kind'))
	await page
		.getByRole('radio', { name: t('chats:options.kinds.other') })
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
	await pressButton(page, t('actions.back'))
	await expect(page.getByText(t('chat:list.noAnswer'))).toBeVisible()
	await captureScreen(page, 'chat-bot-no-answer')
})

test('swap', async ({ openDevice, standIn, t }) => {
	const { page, alice, wallet } = await openWalletDevice({
		openDevice,
		standIn,
		t
	})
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
	await wallet.closeSheet()
	await wallet.getButton('actions.close').click()
	await captureScreen(page, 'swap-discard')
})

test('a first swap', async ({ openDevice, standIn, t }) => {
	const { page, alice, wallet } = await openWalletDevice(
		{ openDevice, standIn, t },
		{ hasAddressRecords: false }
	)
	standIn.bots.exchanger.sendText(alice, 'Ready to swap')
	await getChatRow(page, 'Ready to swap').click()
	await page.getByRole('button', { name: t('chat:swap.title') }).click()
	await wallet.fillTransfer({ amount: '80' })
	await wallet.getButton('swap:requestQuote').click()
	await page.getByTestId('swap-reply').waitFor()
	await captureScreen(page, 'swap-publish-first')
})
