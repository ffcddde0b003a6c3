import { createAccount } from './support/account-actions'
import { scanQrCode } from './support/actions'
import { getChatRow, getMessage, sendMessage } from './support/chat-actions'
import { expect, test } from './support/fixtures'
import { createWalletActions } from './support/wallet-actions'

const ONE_ADM = 100_000_000n

/** Returns the content of the QR code, which "Copy link" also copies. */
async function readOwnUri(page) {
	await page.getByRole('button', { name: 'My QR code' }).click()
	await page.getByRole('button', { name: 'Copy link' }).click()
	await expect(page.getByText('Link copied')).toBeVisible()
	const uri = await page.evaluate(() => navigator.clipboard.readText())
	await page.getByRole('button', { name: 'Back' }).click()
	return uri
}

const readOwnAddress = page => page.getByText(/^U\d+$/).innerText()

test('acceptance 12: a denied camera shows an explanation and focuses the address field', async ({
	standIn,
	openDevice
}) => {
	const page = await openDevice({
		account: standIn.getAccount('newcomer'),
		camera: 'denied'
	})
	await page.getByRole('button', { name: 'New chat' }).click()

	await page.getByRole('button', { name: 'Scan QR' }).click()

	await expect(
		page.getByText(/uses the camera only to scan QR codes/)
	).toBeVisible()
	await expect(page.getByRole('textbox', { name: 'Address' })).toBeFocused()
})

test('two people create accounts and chat', async ({ standIn, openDevice }) => {
	const [annPage, benPage] = await Promise.all([openDevice(), openDevice()])
	await Promise.all([createAccount(annPage), createAccount(benPage)])
	const benAddress = await readOwnAddress(benPage)
	for (const address of [await readOwnAddress(annPage), benAddress])
		standIn.chains.fundAddress('ADM', address, ONE_ADM)
	for (const page of [annPage, benPage])
		await expect(page.getByText('Get your first ADM')).toBeHidden()

	await annPage.getByRole('button', { name: 'New chat' }).click()
	await annPage.getByRole('textbox', { name: 'Address' }).fill(benAddress)
	await annPage.getByRole('textbox', { name: 'Nickname' }).fill('Ben')
	await annPage.getByRole('button', { name: 'Start chat' }).click()
	await sendMessage(annPage, 'Hi Ben, it’s Ann')
	await getChatRow(benPage, 'Hi Ben, it’s Ann').click()
	await sendMessage(benPage, 'Hi Ann!')

	await expect(getMessage(annPage, 'Ben: Hi Ann!')).toBeVisible()
})

test('an invitation lets an empty account answer', async ({
	standIn,
	openDevice
}) => {
	const [alicePage, newcomerPage] = await Promise.all([
		openDevice({ account: standIn.createFundedAccount('alice') }),
		openDevice({ account: standIn.getAccount('newcomer') })
	])
	const uri = await readOwnUri(newcomerPage)
	await alicePage.getByRole('button', { name: 'New chat' }).click()
	await alicePage.getByRole('button', { name: 'Scan QR' }).click()
	await scanQrCode(alicePage, uri)
	await alicePage.getByRole('button', { name: 'Start chat' }).click()

	await alicePage.getByRole('button', { name: 'Send 1 ADM' }).click()
	await createWalletActions(alicePage).confirmTransfer()
	await getChatRow(
		newcomerPage,
		'You received 1 ADM · Welcome to Sealpost!'
	).click()
	await sendMessage(newcomerPage, 'Thank you!')

	await expect(
		getMessage(alicePage, /^You sent 1 ADM, Confirmed/)
	).toBeVisible()
	await expect(getMessage(alicePage, 'Thank you!')).toBeVisible()
})
