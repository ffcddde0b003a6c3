import type { Page } from '@playwright/test'
import { NETWORKS, SUPPORTED_COINS } from '@sealpost/core'

import {
	createAccount,
	logIn,
	openSetting,
	submitPassphrase
} from './support/account-actions'
import { enterPin } from './support/actions'
import { expect, test } from './support/fixtures'

const OTHER_PIN = '905172'

/** The messaging address, then one wallet address per network; tokens share Ethereum's. */
async function readAddresses(page: Page): Promise<string[]> {
	await page.getByRole('tab', { name: 'Settings' }).click()
	const addresses = [await page.getByTestId('own-address').innerText()]
	await page.getByRole('tab', { name: 'Wallets' }).click()
	for (const network of NETWORKS) {
		await page.getByTestId(`wallet-${network}`).click()
		addresses.push(await page.getByTestId('wallet-address').innerText())
		await page.getByRole('button', { name: 'Back' }).click()
	}
	return addresses
}

test('acceptance 1: a new account has no chats and 12 empty wallets', async ({
	openDevice
}) => {
	const page = await openDevice()

	await createAccount(page)

	await expect(
		page.getByText('No chats yet – start one with an address')
	).toBeVisible()
	await page.getByRole('tab', { name: 'Wallets' }).click()
	expect(SUPPORTED_COINS).toHaveLength(12)
	for (const coin of SUPPORTED_COINS)
		await expect(
			page
				.getByTestId(`wallet-${coin}`)
				.getByText(`0 ${coin}`, { exact: true })
		).toBeVisible()
})

test('acceptance 2: the same 12 words give the same addresses on another device', async ({
	openDevice
}) => {
	const firstDevice = await openDevice()
	const passphrase = await createAccount(firstDevice)
	const expectedAddresses = await readAddresses(firstDevice)
	// The ADM wallet has the messaging address; every other address is distinct.
	expect(new Set(expectedAddresses).size).toBe(NETWORKS.length)
	const secondDevice = await openDevice()

	await logIn(secondDevice, passphrase)

	expect(await readAddresses(secondDevice)).toEqual(expectedAddresses)
})

test('acceptance 3: a bad checksum is refused and creates no account', async ({
	openDevice
}) => {
	const page = await openDevice()

	await submitPassphrase(
		page,
		'swamp calm absurd fringe ghost number great joke right recall diagram slush'
	)

	await expect(page.getByText('Invalid passphrase')).toBeVisible()
	await page.reload()
	await expect(
		page.getByRole('button', { name: 'Create account' })
	).toBeVisible()
})

test('the lockout continues after a restart', async ({ openDevice }) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await openSetting(page, 'Lock now')
	for (let attemptCount = 0; attemptCount < 5; attemptCount++)
		await enterPin(page, OTHER_PIN)
	await expect(page.getByRole('alert')).toContainText('Try again in')

	await page.reload()

	await expect(page.getByRole('alert')).toContainText('Try again in')
	await expect(
		page.getByRole('button', { name: '1', exact: true })
	).toBeDisabled()
})

test('only the new PIN unlocks after a change of PIN', async ({
	openDevice
}) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await openSetting(page, 'Change PIN')
	await enterPin(page)
	await expect(
		page.getByRole('heading', { name: 'Choose a new PIN' })
	).toBeVisible()
	await enterPin(page, OTHER_PIN)
	await enterPin(page, OTHER_PIN)
	await expect(page.getByText('PIN changed')).toBeVisible()

	await page.reload()

	await enterPin(page)
	await expect(page.getByText('Wrong PIN. 4 tries left')).toBeVisible()
	await enterPin(page, OTHER_PIN)
	await expect(
		page.getByRole('heading', { name: 'Chats', exact: true })
	).toBeVisible()
})

test('the chosen language applies at once and after a restart', async ({
	openDevice
}) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await openSetting(page, 'Language')

	await page.getByRole('radio', { name: 'Русский' }).click()

	await expect(page.getByRole('heading', { name: 'Настройки' })).toBeVisible()
	await page.getByRole('button', { name: 'Заблокировать' }).click()
	await page.reload()
	await expect(
		page.getByRole('heading', { name: 'Введите PIN' })
	).toBeVisible()
})

test('logging out leaves no account after a restart', async ({
	openDevice
}) => {
	const page = await openDevice({ account: { name: 'carol' } })
	await openSetting(page, 'Log out')
	await expect(
		page.getByText('You need your passphrase to get back in')
	).toBeVisible()

	await page
		.getByRole('dialog')
		.getByRole('button', { name: 'Log out' })
		.click()

	await expect(
		page.getByRole('button', { name: 'Create account' })
	).toBeVisible()
	await page.reload()
	await expect(
		page.getByRole('button', { name: 'Create account' })
	).toBeVisible()
})
