import { captureScreen, expect, test } from './fixtures'

test('before the first connection', async ({ openDevice, standIn, t }) => {
	await standIn.relay.stop()
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await expect(page.getByText(t('nodes:banner.connecting'))).toBeVisible()
	await captureScreen(page, 'chats-connecting')

	await page.getByRole('tab', { name: t('tabs.wallets') }).click()
	await captureScreen(page, 'wallets-connecting')

	await page.getByTestId('wallet-BTC').click()
	await captureScreen(page, 'wallet-detail-connecting')
})

test('lagging node', async ({ openDevice, standIn, t }) => {
	standIn.chains.getNode('ADM', 2).setLag(20)
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await page.getByRole('tab', { name: t('tabs.settings') }).click()
	await page.getByRole('button', { name: t('nodes:title') }).click()
	await expect(
		page.getByText(t('nodes:status.slow'), { exact: true })
	).toBeVisible()
	await captureScreen(page, 'nodes-slow')
})
