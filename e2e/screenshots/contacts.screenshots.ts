import { scanQrCode } from '../support/actions'
import { createContactUri, getChatRow } from '../support/chat-actions'

import { clearFault, closeSheet, pressButton, setFault } from './actions'
import { captureScreen, expect, test } from './fixtures'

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
	await pressButton(page, t('actions.close'))
	await captureScreen(page, 'new-chat-discard')
	await closeSheet(page, t)

	await addressField.fill(standIn.getAccount('alice').address)
	await pressButton(page, t('chats:newChat.start'))
	await captureScreen(page, 'new-chat-own-address')

	const nicknameField = page.getByRole('textbox', {
		name: t('chats:nickname.label')
	})
	await nicknameField.fill('Tomas '.repeat(8))
	await captureScreen(page, 'new-chat-long-nickname')
	await nicknameField.clear()

	await addressField.fill(newcomer.address)
	await setFault(page, 'stall', 'relay')
	await pressButton(page, t('chats:newChat.start'))
	await captureScreen(page, 'new-chat-loading')
	await clearFault(page)
	await expect(page.getByText(t('chats:errors.no_public_key'))).toBeVisible()
	await captureScreen(page, 'new-chat-no-key')

	await pressButton(page, t('scanner.title'))
	await captureScreen(page, 'new-chat-scanner')
	await scanQrCode(page, 'https://example.org/menu')
	await captureScreen(page, 'new-chat-other-code')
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

test.describe('with history', () => {
	test.use({ hasTestLogins: true })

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
