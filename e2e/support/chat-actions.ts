import { formatPaymentUri } from '@sealpost/core'

/** Longer than the app's long-press delay. */
const LONG_PRESS_MS = 500

export const pressAndHold = locator => locator.click({ delay: LONG_PRESS_MS })

export const getChatRow = (page, name) =>
	page.getByTestId('chat-row').filter({ hasText: name })

/** A bubble or a transfer card. Its accessible name ends with its status. */
export const getMessage = (page, name) => page.getByRole('article', { name })

export const getComposer = page =>
	page.getByRole('textbox', { name: 'Message' })

export async function sendMessage(page, text) {
	await getComposer(page).fill(text)
	await page.getByRole('button', { name: 'Send message' }).click()
}

/** What the "My QR code" screen of `account` shows. */
export const createContactUri = ({ address, publicKey }, fields = {}) =>
	formatPaymentUri({
		coin: 'ADM',
		address,
		publicKey: Buffer.from(publicKey).toString('hex'),
		...fields
	})
