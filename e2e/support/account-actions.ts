import { type Page, expect } from '@playwright/test'

import { enterPin } from './actions'

/** Picks the right word for each question of "Confirm 3 words". */
export async function confirmWords(
	page: Page,
	words: readonly string[]
): Promise<void> {
	await expect(page.getByRole('radiogroup')).toHaveCount(3)
	for (const question of await page.getByRole('radiogroup').all()) {
		const wordNumber = Number(
			(await question.getAttribute('aria-label'))!.replace(/\D/g, '')
		)
		await question
			.getByRole('radio', { name: words[wordNumber - 1], exact: true })
			.click()
	}
}

export async function readPassphraseWords(page: Page): Promise<string[]> {
	await expect(page.getByTestId('passphrase-word')).toHaveCount(12)
	return page.getByTestId('passphrase-word').allInnerTexts()
}

async function setPin(page: Page): Promise<void> {
	await expect(
		page.getByRole('heading', { name: 'Choose a PIN' })
	).toBeVisible()
	await enterPin(page)
	await enterPin(page)
	await expect(
		page.getByRole('heading', { name: 'Chats', exact: true })
	).toBeVisible()
}

/** Goes from Welcome to the chat list, and returns the passphrase. */
export async function createAccount(page: Page): Promise<string> {
	await page.getByRole('button', { name: 'Create account' }).click()
	const words = await readPassphraseWords(page)
	await page.getByRole('button', { name: 'I wrote it down' }).click()
	await confirmWords(page, words)
	await page.getByRole('button', { name: 'Continue' }).click()
	await setPin(page)
	return words.join(' ')
}

/** Starts on Welcome. It types key by key, so each space must move the focus. */
export async function submitPassphrase(
	page: Page,
	passphrase: string
): Promise<void> {
	await page.getByRole('button', { name: 'Log in with passphrase' }).click()
	await page.getByRole('textbox', { name: 'Word 1', exact: true }).click()
	await page.keyboard.type(passphrase)
	await page.getByRole('button', { name: 'Log in', exact: true }).click()
}

/** Goes from Welcome to the chat list. */
export async function logIn(page: Page, passphrase: string): Promise<void> {
	await submitPassphrase(page, passphrase)
	await setPin(page)
}

export async function openSetting(page: Page, name: string): Promise<void> {
	await page.getByRole('tab', { name: 'Settings' }).click()
	await page.getByRole('button', { name }).click()
}
