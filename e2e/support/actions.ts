import type { Page } from '@playwright/test'

import { TEST_PIN } from '../../dev/development.config'

export async function enterPin(page: Page, pin = TEST_PIN): Promise<void> {
	for (const digit of pin)
		await page.getByRole('button', { name: digit, exact: true }).click()
}

/** Presents a QR code with the content `text` to the open scanner. */
export async function scanQrCode(page: Page, text: string): Promise<void> {
	await page.getByRole('textbox', { name: 'QR code content' }).fill(text)
	await page.getByRole('button', { name: 'Simulate scan' }).click()
}
