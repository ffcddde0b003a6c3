import type { Page } from '@playwright/test'

import { confirmWords, readPassphraseWords } from '../support/account-actions'
import { enterPin } from '../support/actions'
import {
	createContactUri,
	getChatRow,
	pressAndHold
} from '../support/chat-actions'

import { captureScreen, expect, test } from './fixtures'

const PASSPHRASE =
	'calm swamp absurd fringe ghost number great joke right recall diagram slush'
const WRONG_PIN = '999999'

const pressButton = (page: Page, name: string) =>
	page.getByRole('button', { name }).last().click()

async function closeSheet(page: Page, closeLabel: string) {
	await page
		.getByRole('dialog')
		.getByRole('button', { name: closeLabel })
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
}

test('create account', async ({ openDevice, t }) => {
	const page = await openDevice()
	await expect(page.getByRole('heading')).toBeVisible()
	await captureScreen(page, 'welcome')

	await pressButton(page, t('onboarding:welcome.create'))
	const words = await readPassphraseWords(page)
	await captureScreen(page, 'passphrase')
	await pressButton(page, t('onboarding:secret.hide'))
	await pressButton(page, t('actions.copy'))
	await captureScreen(page, 'passphrase-hidden-copied')
	await expect(page.getByText(t('onboarding:secret.copied'))).toBeHidden()

	await pressButton(page, t('onboarding:passphrase.continue'))
	await captureScreen(page, 'confirm-passphrase')
	await confirmWords(page, words)
	await page.getByRole('radio', { checked: false }).last().click()
	await captureScreen(page, 'confirm-passphrase-wrong')
	await confirmWords(page, words)

	await pressButton(page, t('actions.continue'))
	await enterPin(page, '123')
	await captureScreen(page, 'set-pin')
	await enterPin(page, '456')
	await captureScreen(page, 'set-pin-repeat')
	await enterPin(page, WRONG_PIN)
	await captureScreen(page, 'set-pin-mismatch')
})

test('log in', async ({ openDevice, t }) => {
	const page = await openDevice()
	const firstCell = page.getByRole('textbox').first()
	await pressButton(page, t('onboarding:welcome.logIn'))
	await captureScreen(page, 'log-in')

	await firstCell.fill(`${PASSPHRASE} calm`)
	await captureScreen(page, 'log-in-too-many-words')
	await firstCell.fill(
		'mushroom minimum canyon maple ticket gentle silent pepper har'
	)
	await captureScreen(page, 'log-in-suggestions')
	await firstCell.fill(PASSPHRASE.replace('great', 'propane'))
	await captureScreen(page, 'log-in-unknown-word')
	await firstCell.fill(PASSPHRASE.replace('calm swamp', 'swamp calm'))
	await pressButton(page, t('onboarding:logIn.submit'))
	await captureScreen(page, 'log-in-invalid')
})

test('unlock', async ({ openDevice, t }) => {
	const page = await openDevice({
		account: { name: 'carol' },
		hasBiometrics: true
	})
	await page.getByRole('tab', { name: t('tabs.settings') }).click()
	await page
		.getByRole('switch', { name: t('settings:biometrics.title') })
		.click()
	await captureScreen(page, 'settings-biometrics')
	await enterPin(page)
	await expect(page.getByRole('dialog')).toBeHidden()

	await pressButton(page, t('settings:lockNow'))
	await captureScreen(page, 'unlock')
	await enterPin(page, WRONG_PIN.repeat(2))
	await expect(page.getByRole('alert')).toBeVisible()
	await captureScreen(page, 'unlock-wrong-pin')
	await enterPin(page, WRONG_PIN.repeat(3))
	await expect(page.getByRole('alert')).toContainText(':')
	await captureScreen(page, 'unlock-lockout')
	await pressButton(page, t('onboarding:forget.action'))
	await captureScreen(page, 'forget-account')
})

test('secrets', async ({ openDevice, t }) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await page.getByRole('tab', { name: t('tabs.settings') }).click()

	await pressButton(page, t('settings:showPassphrase'))
	await captureScreen(page, 'show-passphrase-pin')
	await enterPin(page)
	await expect(page.getByRole('dialog')).toBeHidden()
	await captureScreen(page, 'show-passphrase')
	await pressButton(page, t('actions.back'))

	await pressButton(page, t('settings:keys.title'))
	await enterPin(page)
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
	await page.getByRole('tab', { name: t('tabs.settings') }).click()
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
		await closeSheet(page, t('actions.close'))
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

	await page.getByRole('tab', { name: t('tabs.settings') }).click()
	await captureScreen(page, 'settings-offline')
	await pressButton(page, t('settings:hiddenChats.title'))
	await captureScreen(page, 'hidden-chats')
	await pressButton(page, t('actions.back'))
	await pressButton(page, t('settings:logOut.action'))
	await captureScreen(page, 'log-out-unsent')
	await closeSheet(page, t('actions.close'))

	await pressButton(page, t('settings:backup.title'))
	await captureScreen(page, 'settings-backup-offline')
	await page.context().setOffline(false)
	await expect(
		page.getByText(t('settings:backup.failures.offline'))
	).toBeHidden()
	await captureScreen(page, 'settings-backup-changed')
})
