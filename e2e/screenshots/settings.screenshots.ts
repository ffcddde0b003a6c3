import { enterPin } from '../support/actions'
import {
	createContactUri,
	getChatRow,
	pressAndHold
} from '../support/chat-actions'

import {
	WRONG_PIN,
	closeSheet,
	openTab,
	pressButton,
	setFault
} from './actions'
import { captureScreen, expect, test } from './fixtures'

test('secrets', async ({ openDevice, t }) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await openTab(page, t('tabs.settings'))

	await pressButton(page, t('settings:showPassphrase'))
	await captureScreen(page, 'show-passphrase-pin')
	await enterPin(page, WRONG_PIN)
	await captureScreen(page, 'show-passphrase-wrong-pin')
	await enterPin(page)
	await expect(page.getByRole('dialog')).toBeHidden()
	await captureScreen(page, 'show-passphrase')
	await pressButton(page, t('onboarding:secret.show'))
	await captureScreen(page, 'show-passphrase-revealed')
	await pressButton(page, t('actions.back'))

	await pressButton(page, t('settings:keys.title'))
	await enterPin(page)
	await expect(page.getByRole('dialog')).toBeHidden()
	await page
		.getByTestId('key-ADM')
		.getByRole('button', { name: t('onboarding:secret.show') })
		.click()
	await captureScreen(page, 'export-keys')
	await page
		.getByRole('radio', {
			name: t('wallets:addresses.schemes.adamant.name')
		})
		.click()
	await captureScreen(page, 'export-keys-adamant')
	await page
		.getByTestId('key-ETH')
		.getByRole('button', { name: t('onboarding:secret.show') })
		.click()
	await captureScreen(page, 'export-keys-scrolled')
	await pressButton(page, t('actions.back'))

	await pressButton(page, t('settings:changePin.title'))
	await captureScreen(page, 'change-pin')
})

test('settings', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.createFundedAccount('alice', {
			balances: { ADM: '1' }
		}),
		hasBiometrics: true
	})
	await openTab(page, t('tabs.settings'))
	await expect(
		page.getByText(t('settings:connection.connected'))
	).toBeVisible()
	await captureScreen(page, 'settings')

	for (const setting of [
		'fiat',
		'appearance',
		'language',
		'autoLock',
		'backup'
	]) {
		await pressButton(page, t(`settings:${setting}.title`))
		await captureScreen(page, `settings-${setting.toLowerCase()}`)
		await closeSheet(page, t)
	}
	await page
		.getByRole('button', { name: t('settings:logOut.action') })
		.scrollIntoViewIfNeeded()
	await captureScreen(page, 'settings-scrolled')

	await pressButton(page, t('settings:privacy.title'))
	await captureScreen(page, 'privacy')
	await pressButton(page, t('actions.back'))
	await pressButton(page, t('settings:hiddenChats.title'))
	await captureScreen(page, 'hidden-chats-empty')
})

test('settings with a contact', async ({ openDevice, standIn, t }) => {
	const bob = standIn.createFundedAccount('bob', { balances: { ADM: '1' } })
	const page = await openDevice({
		account: standIn.createFundedAccount('alice', {
			balances: { ADM: '1' }
		})
	})
	await pressButton(page, t('chats:newChat.title'))
	await page
		.getByRole('textbox', { name: t('chats:newChat.address') })
		.fill(createContactUri(bob))
	await page
		.getByRole('textbox', { name: t('chats:nickname.label') })
		.fill('Maximilian Konstantinovich')
	await pressButton(page, t('chats:newChat.start'))
	await page
		.getByRole('textbox', { name: t('chat:composer.label') })
		.fill('hello')
	await page.context().setOffline(true)
	await pressButton(page, t('chat:composer.send'))
	await pressButton(page, t('actions.back'))
	await pressAndHold(getChatRow(page, 'Maximilian'))
	await pressButton(page, t('chats:actions.hide'))
	await expect(page.getByRole('dialog')).toBeHidden()

	await openTab(page, t('tabs.settings'))
	await captureScreen(page, 'settings-offline')
	await pressButton(page, t('settings:hiddenChats.title'))
	await captureScreen(page, 'hidden-chats')
	await pressButton(page, t('actions.back'))
	await pressButton(page, t('settings:logOut.action'))
	await captureScreen(page, 'log-out-unsent')
	await closeSheet(page, t)

	await pressButton(page, t('settings:backup.title'))
	await captureScreen(page, 'settings-backup-offline')
	await page.context().setOffline(false)
	await expect(
		page.getByText(t('settings:backup.failures.offline'))
	).toBeHidden()
	await captureScreen(page, 'settings-backup-changed')
})

test('failed setting and log out', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openTab(page, t('tabs.settings'))
	await setFault(page, 'fail', 'keystore')
	await page
		.getByRole('switch', { name: t('settings:notifications.title') })
		.click()
	await expect(page.getByText(t('settings:saveFailed'))).toBeVisible()
	await captureScreen(page, 'settings-save-failed')
	await expect(page.getByText(t('settings:saveFailed'))).toBeHidden()

	await setFault(page, 'stall', 'keystore')
	await pressButton(page, t('settings:logOut.action'))
	await page
		.getByRole('dialog')
		.getByRole('button', { name: t('settings:logOut.action') })
		.click()
	await captureScreen(page, 'log-out-pending')
	await setFault(page, 'fail', 'keystore')
	await expect(
		page.getByText(t('onboarding:forget.failed')).first()
	).toBeVisible()
	await captureScreen(page, 'log-out-failed')
})
