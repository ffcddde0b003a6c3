import { enterPin } from '../support/actions'
import { getChatRow, pressAndHold } from '../support/chat-actions'

import {
	getComposer,
	openChatWithMaya,
	openTab,
	pressButton,
	sendMessage,
	setFault
} from './actions'
import { captureScreen, expect, test } from './fixtures'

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
	await setFault(page, 'fail', 'clipboard')
	await pressButton(page, t('chats:actions.copyAddress'))
	await captureScreen(page, 'my-qr-copy-failed')
	await expect(page.getByText(t('clipboard.copyFailed'))).toBeHidden()
	await pressButton(page, t('actions.back'))

	await getChatRow(page, t('chats:assistant')).click()
	await captureScreen(page, 'chat-assistant-empty')
	await getComposer(page, t).fill('What is a block height?')
	await captureScreen(page, 'chat-zero-balance')
	await pressButton(page, t('actions.back'))

	await pressButton(page, t('chats:newChat.title'))
	await pressButton(page, t('scanner.title'))
	await captureScreen(page, 'new-chat-camera-denied')
})

test('loading and unreadable chat list', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openTab(page, t('tabs.settings'))
	await pressButton(page, t('settings:lockNow'))
	await setFault(page, 'stall', 'chats')
	await enterPin(page)
	await openTab(page, t('tabs.chats'))
	await captureScreen(page, 'chats-loading')
	await setFault(page, 'fail', 'chats')
	await expect(page.getByText(t('chats:loadFailed.title'))).toBeVisible()
	await captureScreen(page, 'chats-load-failed')
})

test('long and failed rows', async ({ openDevice, standIn, t }) => {
	const { page, alice } = await openChatWithMaya({ openDevice, standIn }, [
		'Are you coming?'
	])
	standIn.chains.ADM.setBroadcastBehavior('reject')
	await sendMessage(
		page,
		t,
		'Donaudampfschifffahrtsgesellschaftskapitänsmützenabzeichen'
	)
	await expect(
		page.getByRole('button', { name: t('actions.retry') })
	).toBeVisible()
	await captureScreen(page, 'chat-long-word')
	standIn.chains.ADM.setBroadcastBehavior('accept')

	await pressButton(page, t('chats:actions.options'))
	await pressButton(page, t('chats:nickname.label'))
	await page
		.getByRole('dialog')
		.getByRole('textbox')
		.fill('Maya Konstantinovna Lindqvist-Okafor')
	await pressButton(page, t('actions.save'))
	await expect(page.getByRole('dialog')).toBeHidden()
	await captureScreen(page, 'chat-options-long-name')
	await pressButton(page, t('actions.back'))
	await pressButton(page, t('actions.back'))

	const noor = standIn.createFundedAccount('noor')
	for (let index = 0; index < 100; index++)
		noor.sendText(
			alice,
			`Reminder ${index + 1}: the meetup moves to the big hall`
		)
	await expect(getChatRow(page, 'Reminder')).toContainText('99+')
	await captureScreen(page, 'chats-long-and-failed')

	await getChatRow(page, 'Reminder').click()
	await pressButton(page, t('chats:actions.options'))
	await captureScreen(page, 'chat-options-no-nickname')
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
