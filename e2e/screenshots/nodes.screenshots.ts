import { captureScreen, expect, test } from './fixtures'

test('nodes', async ({ openDevice, standIn, t }) => {
	standIn.chains.getNode('ADM', 3).setCondition('stopped')
	const page = await openDevice({
		account: standIn.createFundedAccount('alice')
	})
	await page.getByRole('tab', { name: t('tabs.settings') }).click()
	await page.getByRole('button', { name: t('nodes:title') }).click()
	await expect(page.getByText(t('nodes:noAnswer'))).toBeVisible()
	await captureScreen(page, 'nodes')

	await page.getByRole('button', { name: t('nodes:addNode') }).click()
	await page.getByRole('textbox').fill('not a url')
	await page
		.getByRole('button', { name: t('nodes:form.add'), exact: true })
		.click()
	await captureScreen(page, 'nodes-add-invalid')

	await page
		.getByRole('textbox')
		.fill(standIn.chains.getNode('ADM', 'custom').url)
	await page
		.getByRole('button', { name: t('nodes:form.add'), exact: true })
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
	await page.getByRole('switch', { name: t('nodes:automatic.title') }).click()
	await captureScreen(page, 'nodes-manual')

	await page.getByRole('switch', { name: t('nodes:automatic.title') }).click()
	await page.getByRole('radio', { name: 'Ethereum' }).click()
	for (const nodeSwitch of await page
		.getByTestId(/^node-/)
		.getByRole('switch')
		.all())
		await nodeSwitch.click()
	await captureScreen(page, 'nodes-all-disabled')

	await page.getByRole('radio', { name: 'Bitcoin' }).click()
	await page.context().setOffline(true)
	await captureScreen(page, 'nodes-offline')
})

test('no relay', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.getAccount('alice'),
		relayUrls: []
	})
	await expect(page.getByText(t('nodes:banner.no_relay'))).toBeVisible()
	await captureScreen(page, 'chats-no-relay')

	await page.getByText(t('nodes:banner.no_relay')).click()
	await captureScreen(page, 'nodes-add-relay')
})
