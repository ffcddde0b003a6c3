import { CHAT_TYPE } from '@sealpost/core'

import { getChatRow, getMessage, pressAndHold } from '../support/chat-actions'

import {
	closeSheet,
	getComposer,
	openChatWithMaya,
	pressButton,
	sendMessage,
	setFault
} from './actions'
import { captureScreen, expect, test } from './fixtures'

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

test('loading and unreadable chat', async ({ openDevice, standIn, t }) => {
	const texts = Array.from(
		{ length: 60 },
		(_, index) => `Message number ${index}`
	)
	const { page } = await openChatWithMaya({ openDevice, standIn }, texts)
	await pressButton(page, t('actions.back'))
	await setFault(page, 'stall', 'messages')
	await getChatRow(page, 'Maya').click()
	await captureScreen(page, 'chat-loading')
	await setFault(page, 'fail', 'messages')
	await expect(page.getByText(t('chat:loadFailed'))).toBeVisible()
	await captureScreen(page, 'chat-load-failed')
})

test('older page', async ({ openDevice, standIn }) => {
	const texts = Array.from(
		{ length: 200 },
		(_, index) => `Message number ${index}`
	)
	const { page } = await openChatWithMaya({ openDevice, standIn }, texts)
	await setFault(page, 'stall', 'messages')
	const list = page.getByTestId('message-list')
	await expect(async () => {
		await list.evaluate(
			element => (element.scrollTop = element.scrollHeight)
		)
		await page.waitForTimeout(500)
		await expect(list.getByRole('progressbar')).toBeInViewport({
			timeout: 500
		})
	}).toPass()
	await captureScreen(page, 'chat-loading-older')
})
