import { clearFault, openTab, pressButton, setFault } from './actions'
import { captureScreen, expect, test } from './fixtures'

async function addNode(page, t, url) {
	await pressButton(page, t('nodes:addNode'))
	await page.getByRole('textbox').fill(url)
	await page
		.getByRole('button', { name: t('nodes:form.add'), exact: true })
		.click()
	await expect(page.getByRole('dialog')).toBeHidden()
}

test('nodes', async ({ openDevice, standIn, t }) => {
	standIn.chains.getNode('ADM', 3).setCondition('stopped')
	const page = await openDevice({
		account: standIn.createFundedAccount('alice')
	})
	await openTab(page, t('tabs.settings'))
	await page.getByRole('button', { name: t('nodes:title') }).click()
	await expect(page.getByText(t('nodes:noAnswer'))).toBeVisible()
	await captureScreen(page, 'nodes')

	await page.getByRole('button', { name: t('nodes:addNode') }).click()
	await captureScreen(page, 'nodes-add')
	await page.getByRole('textbox').fill('not a url')
	await page
		.getByRole('button', { name: t('nodes:form.add'), exact: true })
		.click()
	await captureScreen(page, 'nodes-add-invalid')
	await page.getByRole('textbox').fill(standIn.chains.getNode('ADM', 1).url)
	await captureScreen(page, 'nodes-add-duplicate')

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

	await addNode(
		page,
		t,
		`${standIn.chains.getNode('BTC', 'custom').url}/a/long/path/to/the/api`
	)
	await page
		.getByTestId(/^node-/)
		.last()
		.scrollIntoViewIfNeeded()
	await captureScreen(page, 'nodes-added-offline')
})

test('lagging node', async ({ openDevice, standIn, t }) => {
	standIn.chains.getNode('ADM', 2).setLag(20)
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openTab(page, t('tabs.settings'))
	await page.getByRole('button', { name: t('nodes:title') }).click()
	await expect(
		page.getByText(t('nodes:status.slow'), { exact: true })
	).toBeVisible()
	await captureScreen(page, 'nodes-slow')
})

test('no node', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openTab(page, t('tabs.settings'))
	await expect(
		page.getByText(t('settings:connection.connected'))
	).toBeVisible()
	await pressButton(page, t('nodes:title'))
	await setFault(page, 'stall', 'relay')
	await addNode(page, t, standIn.chains.getNode('ADM', 'custom').url)
	await page.getByText(t('nodes:status.checking')).scrollIntoViewIfNeeded()
	await captureScreen(page, 'nodes-checking')
	await clearFault(page)

	for (const nodeNumber of [1, 2])
		standIn.chains.getNode('BTC', nodeNumber).setCondition('stopped')
	await page.getByRole('radio', { name: 'Bitcoin' }).click()
	await expect(page.getByText(t('nodes:banner.no_node')).last()).toBeVisible({
		timeout: 60_000
	})
	await captureScreen(page, 'nodes-unreachable')
})

test('a removed built-in relay', async ({ openDevice, standIn, t }) => {
	const page = await openDevice({
		account: standIn.createFundedAccount('alice')
	})
	await openTab(page, t('tabs.settings'))
	await page.getByRole('button', { name: t('nodes:title') }).click()
	await page
		.getByTestId(/^relay-/)
		.getByRole('button')
		.click()
	await page.getByText(t('nodes:relays.restore')).scrollIntoViewIfNeeded()
	await captureScreen(page, 'nodes-relay-removed')
})
