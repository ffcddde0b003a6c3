import { TEST_PIN } from '../../dev/development.config'
import { confirmWords, readPassphraseWords } from '../support/account-actions'
import { enterPin } from '../support/actions'

import {
	WRONG_PIN,
	clearFault,
	openTab,
	pressButton,
	setFault
} from './actions'
import { captureScreen, expect, test } from './fixtures'

const PASSPHRASE =
	'calm swamp absurd fringe ghost number great joke right recall diagram slush'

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
	await setFault(page, 'fail', 'clipboard')
	await pressButton(page, t('actions.copy'))
	await captureScreen(page, 'passphrase-copy-failed')
	await expect(page.getByText(t('clipboard.copyFailed'))).toBeHidden()

	await pressButton(page, t('onboarding:passphrase.continue'))
	await captureScreen(page, 'confirm-passphrase')
	await confirmWords(page, words)
	await page.getByRole('radio', { checked: false }).last().click()
	await captureScreen(page, 'confirm-passphrase-wrong')
	await page.getByRole('radio', { checked: false }).first().click()
	await captureScreen(page, 'confirm-passphrase-second-mistake')
	await expect(
		page.getByText(t('onboarding:confirm.checkAgain'))
	).toBeHidden()
	await pressButton(page, t('onboarding:passphrase.continue'))
	await confirmWords(page, words)

	await pressButton(page, t('actions.continue'))
	await enterPin(page, '123')
	await captureScreen(page, 'set-pin')
	await enterPin(page, '456')
	await captureScreen(page, 'set-pin-repeat')
	await enterPin(page, WRONG_PIN)
	await captureScreen(page, 'set-pin-mismatch')
	await setFault(page, 'stall', 'crypto')
	await enterPin(page, TEST_PIN.repeat(2))
	await captureScreen(page, 'set-pin-encrypting')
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
	await openTab(page, t('tabs.settings'))
	await page
		.getByRole('switch', { name: t('settings:biometrics.title') })
		.click()
	await captureScreen(page, 'settings-biometrics')
	await enterPin(page)
	await expect(page.getByRole('dialog')).toBeHidden()

	await pressButton(page, t('settings:lockNow'))
	await captureScreen(page, 'unlock')
	await setFault(page, 'stall', 'crypto')
	await enterPin(page, WRONG_PIN)
	await captureScreen(page, 'unlock-decrypting')
	await clearFault(page)
	await enterPin(page, WRONG_PIN)
	await expect(page.getByRole('alert')).toBeVisible()
	await captureScreen(page, 'unlock-wrong-pin')
	await enterPin(page, WRONG_PIN.repeat(3))
	await expect(page.getByRole('alert')).toContainText(':')
	await captureScreen(page, 'unlock-lockout')
	await pressButton(page, t('onboarding:forget.action'))
	await captureScreen(page, 'forget-account')
})
