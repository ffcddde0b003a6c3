import type { FaultKind, FaultTarget } from '../../dev/browser/preview-faults'
import { getChatRow, getMessage } from '../support/chat-actions'
import { createWalletActions } from '../support/wallet-actions'

import { expect } from './fixtures'

export const WRONG_PIN = '999999'

export const pressButton = (page, name) =>
	page.getByRole('button', { name }).last().click()

export const getComposer = (page, t) =>
	page.getByRole('textbox', { name: t('chat:composer.label') })

export const openTab = (page, name) => page.getByRole('tab', { name }).click()

export const setFault = (page, kind: FaultKind, target: FaultTarget) =>
	page.evaluate(hash => (location.hash = hash), `${kind}=${target}`)

export const clearFault = page => page.evaluate(() => (location.hash = ''))

export async function sendMessage(page, t, text) {
	await getComposer(page, t).fill(text)
	await pressButton(page, t('chat:composer.send'))
	await expect(getComposer(page, t)).toHaveValue('')
}

export async function closeSheet(page, t) {
	await page
		.getByRole('dialog')
		.getByRole('button', { name: t('actions.close') })
		.last()
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
}

/** Opens Alice's device in a chat with Maya, who has sent `texts`. */
export async function openChatWithMaya({ openDevice, standIn }, texts) {
	const alice = standIn.createFundedAccount('alice')
	const maya = standIn.createFundedAccount('maya')
	alice.writeContactList({ [maya.address]: 'Maya Lindqvist' })
	standIn.seedMessages(
		texts.map(text => ({ sender: maya, recipient: alice, text }))
	)
	const page = await openDevice({ account: alice })
	await getChatRow(page, 'Maya Lindqvist').click()
	await expect(getMessage(page, 'Maya').first()).toBeVisible()
	return { page, alice, maya }
}

/** Opens the device of Alice, who has `funding` and one message from Bob. */
export async function openWalletDevice(
	{ openDevice, standIn, t },
	funding = {},
	options = {}
) {
	const alice = standIn.createFundedAccount('alice', funding)
	const bob = standIn.createFundedAccount('bob')
	standIn.seedMessages([{ sender: bob, recipient: alice, text: 'Hi Alice' }])
	const page = await openDevice({ account: alice, ...options })
	return { page, alice, bob, wallet: createWalletActions(page, t) }
}
