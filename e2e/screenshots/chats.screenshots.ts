import { CHAT_TYPE } from '@sealpost/core'

import { enterPin, scanQrCode } from '../support/actions'
import {
	createContactUri,
	getChatRow,
	getMessage,
	pressAndHold
} from '../support/chat-actions'
import { createWalletActions } from '../support/wallet-actions'

import { captureScreen, expect, test } from './fixtures'

const ONE_ADM = 100_000_000n
const FOUR_HOURS_MS = 4 * 3_600_000

const pressButton = (page, name) =>
	page.getByRole('button', { name }).last().click()
const getComposer = (page, t) =>
	page.getByRole('textbox', { name: t('chat:composer.label') })

async function sendMessage(page, t, text) {
	await getComposer(page, t).fill(text)
	await pressButton(page, t('chat:composer.send'))
	await expect(getComposer(page, t)).toHaveValue('')
}

async function closeSheet(page, t) {
	await page
		.getByRole('dialog')
		.getByRole('button', { name: t('actions.close') })
		.last()
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
}

/** Opens Alice's device in a chat with Maya, who has sent `texts`. */
async function openChatWithMaya({ openDevice, standIn }, texts) {
	const alice = standIn.createFundedAccount('alice')
	const maya = standIn.createFundedAccount('maya')
	alice.writeContactList({ [maya.address]: 'Maya Lindqvist' })
	const messageIds = standIn.seedMessages(
		texts.map(text => ({ sender: maya, recipient: alice, text }))
	)
	const page = await openDevice({ account: alice })
	await getChatRow(page, 'Maya Lindqvist').click()
	await expect(getMessage(page, 'Maya').first()).toBeVisible()
	return { page, alice, maya, messageIds }
}

test.describe('with history', () => {
	test.use({ hasTestLogins: true })

	test('chat list', async ({ openDevice, standIn, t }) => {
		const alice = standIn.getAccount('alice')
		const page = await openDevice({ account: alice })
		await getChatRow(page, 'Daniel').click()
		await getComposer(page, t).fill(
			'I can come by tomorrow, but not before six'
		)
		await pressButton(page, t('actions.back'))
		const noor = standIn.createFundedAccount('noor', {
			balances: { ADM: '1' }
		})
		noor.sendText(alice, 'Hi, it’s Noor from the meetup')
		standIn
			.getAccount('maya')
			.sendText(alice, 'Perfect, see you at the station 🚆')
		await expect(getChatRow(page, 'station')).toBeVisible()
		await captureScreen(page, 'chats')

		await pressAndHold(getChatRow(page, 'Maya'))
		await captureScreen(page, 'chats-actions')
		await pressButton(page, t('chats:actions.hide'))
		await captureScreen(page, 'chats-hidden')
		await pressButton(page, t('actions.undo'))

		await page.getByRole('searchbox').fill('an')
		await expect(
			page.getByText(t('chats:search.messages'), { exact: true })
		).toBeVisible()
		await captureScreen(page, 'chats-search')
		await page.getByRole('searchbox').fill('zebra')
		await expect(page.getByText(t('chats:search.emptyTitle'))).toBeVisible()
		await captureScreen(page, 'chats-search-empty')
		await page.getByRole('searchbox').clear()

		await getChatRow(page, 'Maya').click()
		await captureScreen(page, 'chat-unread')
		await pressButton(page, t('actions.back'))
		await getChatRow(page, 'Bob').click()
		await captureScreen(page, 'chat')
		await pressButton(page, t('actions.back'))
		await page.context().setOffline(true)
		await captureScreen(page, 'chats-offline')
	})

	test('chat options', async ({ openDevice, standIn, t }) => {
		const page = await openDevice({ account: standIn.getAccount('alice') })
		await getChatRow(page, 'Maya').click()
		await pressButton(page, t('chats:actions.options'))
		await captureScreen(page, 'chat-options')
		for (const [key, screenName] of [
			['options.showQr', 'qr'],
			['nickname.label', 'nickname'],
			['options.kind', 'kind']
		]) {
			await pressButton(page, t(`chats:${key}`))
			await captureScreen(page, `chat-options-${screenName}`)
			await closeSheet(page, t)
		}

		await pressButton(page, t('chats:verify.title'))
		await captureScreen(page, 'verify-key')
		await pressButton(page, t('chats:verify.scan'))
		await scanQrCode(page, createContactUri(standIn.getAccount('bob')))
		await captureScreen(page, 'verify-key-mismatch')
		await pressButton(page, t('chats:verify.scan'))
		await scanQrCode(page, createContactUri(standIn.getAccount('maya')))
		await captureScreen(page, 'verify-key-verified')
	})
})

test('new account', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.getAccount('newcomer'),
		camera: 'denied'
	})
	await expect(page.getByText(t('chats:firstAdm.title'))).toBeVisible()
	await captureScreen(page, 'chats-empty')

	await pressButton(page, t('chats:myQr.title'))
	await captureScreen(page, 'my-qr')
	await pressButton(page, t('actions.back'))

	await getChatRow(page, t('chats:assistant')).click()
	await getComposer(page, t).fill('What is a block height?')
	await captureScreen(page, 'chat-zero-balance')
	await pressButton(page, t('actions.back'))

	await pressButton(page, t('chats:newChat.title'))
	await pressButton(page, t('scanner.title'))
	await captureScreen(page, 'new-chat-camera-denied')
})

test('new chat', async ({ openDevice, standIn, t }) => {
	const newcomer = standIn.getAccount('newcomer')
	const page = await openDevice({
		account: standIn.createFundedAccount('alice')
	})
	const addressField = page.getByRole('textbox', {
		name: t('chats:newChat.address')
	})
	await pressButton(page, t('chats:newChat.title'))
	await captureScreen(page, 'new-chat')

	await addressField.fill('tomas@example.org')
	await pressButton(page, t('chats:newChat.start'))
	await captureScreen(page, 'new-chat-invalid')

	await addressField.fill(newcomer.address)
	await pressButton(page, t('chats:newChat.start'))
	await expect(page.getByText(t('chats:errors.no_public_key'))).toBeVisible()
	await captureScreen(page, 'new-chat-no-key')

	await pressButton(page, t('scanner.title'))
	await captureScreen(page, 'new-chat-scanner')
	await scanQrCode(page, createContactUri(newcomer, { label: 'Tomas' }))
	await captureScreen(page, 'new-chat-filled')

	await pressButton(page, t('chats:newChat.start'))
	await expect(page.getByText(t('chats:invitation.title'))).toBeVisible()
	await captureScreen(page, 'new-chat-invitation')
	await pressButton(page, t('chats:invitation.skip'))
	await captureScreen(page, 'chat-empty')

	await pressButton(page, t('actions.back'))
	await pressButton(page, t('chats:newChat.title'))
	await page.context().setOffline(true)
	await addressField.fill(standIn.getAccount('stranger').address)
	await pressButton(page, t('chats:newChat.start'))
	await expect(page.getByText(t('chats:newChat.offlineTitle'))).toBeVisible()
	await captureScreen(page, 'new-chat-offline')
})

test('message statuses', async ({ openDevice, standIn, t }) => {
	const { page, alice } = await openChatWithMaya({ openDevice, standIn }, [
		'I found a cabin by the lake',
		'Two nights, with a sauna, and no neighbours for miles',
		'Shall we take the 10:15 train?'
	])
	await pressAndHold(getMessage(page, '10:15'))
	await captureScreen(page, 'chat-message-actions')
	await pressButton(page, t('chat:actions.details'))
	await captureScreen(page, 'chat-message-details')
	await closeSheet(page, t)

	await pressAndHold(getMessage(page, 'sauna'))
	await pressButton(page, t('chat:actions.react', { emoji: '❤️' }))
	await pressAndHold(getMessage(page, '10:15'))
	await pressButton(page, t('chat:actions.reply'))
	await sendMessage(page, t, 'Yes, that works for me')
	await sendMessage(page, t, 'I’ll get the tickets')
	await expect(getMessage(page, /tickets/)).toHaveAccessibleName(
		new RegExp(t('chats:status.confirmed'))
	)
	standIn.chains.ADM.setBroadcastBehavior('reject')
	await sendMessage(page, t, 'Window or aisle?')
	await expect(
		page.getByRole('button', { name: t('actions.retry') })
	).toBeVisible()
	standIn.chains.ADM.setBroadcastBehavior('stall')
	await sendMessage(page, t, 'Meet you at platform 4')
	await captureScreen(page, 'chat-statuses')

	await page.context().setOffline(true)
	await sendMessage(
		page,
		t,
		'The signal is gone, so this one has to wait for a while'
	)
	await pressAndHold(getMessage(page, 'tickets'))
	await pressButton(page, t('chat:actions.reply'))
	await getComposer(page, t).fill(
		'I think we should ask for 30 days instead of 14'
	)
	await captureScreen(page, 'chat-offline-reply')

	await getComposer(page, t).fill('All work and no play. '.repeat(46))
	await captureScreen(page, 'chat-too-long')
	await getComposer(page, t).fill(alice.passphrase)
	await pressButton(page, t('chat:composer.send'))
	await captureScreen(page, 'chat-passphrase-refused')
})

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

test('formatting and placeholders', async ({ openDevice, standIn }) => {
	const { page, alice, maya } = await openChatWithMaya(
		{ openDevice, standIn },
		[
			'**Packing list**\n- a *warm* sweater\n- ~~tent~~ `code 4711`\n\n> Check-in is at three',
			'שלום, נתראה מחר בתחנה',
			'Directions: https://example.org/cabins/by-the-lake?season=winter'
		]
	)
	const sendRichMessage = content =>
		maya.sendRawMessage(alice, {
			chatType: CHAT_TYPE.rich,
			plaintext: JSON.stringify(content)
		})
	await captureScreen(page, 'chat-formatting')

	sendRichMessage({
		files: [
			{
				name: 'cabin',
				extension: 'jpg',
				size: 482_000,
				id: 'file',
				nonce: '00'
			}
		],
		storage: { id: 'ipfs' },
		comment: 'The view'
	})
	sendRichMessage({ type: 'poll' })
	sendRichMessage({
		type: 'xmr_transaction',
		amount: '0.4',
		hash: 'ab'.repeat(32),
		comments: ''
	})
	await expect(page.getByRole('article')).toHaveCount(6)
	await captureScreen(page, 'chat-placeholders')

	await page.getByRole('link').click()
	await captureScreen(page, 'chat-open-link')
})

test('search result in a long chat', async ({ openDevice, standIn, t }) => {
	const texts = Array.from(
		{ length: 200 },
		(_, index) => `Message number ${index}`
	)
	const { page } = await openChatWithMaya(
		{ openDevice, standIn },
		texts.with(80, 'The door code is 4711')
	)
	await pressButton(page, t('actions.back'))
	await page.getByRole('searchbox').fill('door code')
	await getChatRow(page, '4711').click()
	await expect(getMessage(page, '4711')).toBeInViewport()
	await captureScreen(page, 'chat-search-result')
})

test('restore', async ({ openDevice, standIn, t }) => {
	const alice = standIn.createFundedAccount('alice')
	const maya = standIn.createFundedAccount('maya')
	standIn.seedMessages(
		Array.from({ length: 2000 }, (_, index) => ({
			sender: maya,
			recipient: alice,
			text: `Message number ${index}`
		}))
	)
	const page = await openDevice({ account: alice })
	await expect(page.getByText(t('chats:restore.title'))).toBeVisible()
	await captureScreen(page, 'chats-restoring')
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
})
