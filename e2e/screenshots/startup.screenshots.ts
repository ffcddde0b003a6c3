import { pressButton, setFault } from './actions'
import { captureScreen, expect, test } from './fixtures'

test('startup', async ({ openDevice, t }) => {
	const page = await openDevice()
	await setFault(page, 'stall', 'keystore')
	await page.reload()
	await expect(page.getByTestId('brand-cover')).toBeVisible()
	await captureScreen(page, 'splash')
	await setFault(page, 'fail', 'keystore')
	await expect(page.getByText(t('startup.failedTitle'))).toBeVisible()
	await captureScreen(page, 'storage-failure')
})

test('error boundary', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })
	// React logs the error that the boundary catches.
	page.removeAllListeners('console')
	await setFault(page, 'fail', 'camera')
	await pressButton(page, t('chats:newChat.title'))
	await pressButton(page, t('scanner.title'))
	await expect(page.getByText(t('errors.screen'))).toBeVisible()
	await captureScreen(page, 'error-boundary')
})
