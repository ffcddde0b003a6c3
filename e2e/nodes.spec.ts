import { expect, test } from './support/fixtures'

const getHost = url => new URL(url).host
const getNodeRow = (page, node) => page.getByTestId(`node-${getHost(node.url)}`)
const getActiveNodeRow = page =>
	page.getByTestId(/^node-/).filter({ hasText: 'In use' })

async function openNodes(page) {
	await page.getByRole('tab', { name: 'Settings' }).click()
	await page.getByRole('button', { name: 'Nodes' }).click()
}

async function findActiveNode(page, standIn) {
	const rowId = await getActiveNodeRow(page).getAttribute('data-testid')
	return [1, 2, 3]
		.map(nodeNumber => standIn.chains.getNode('ADM', nodeNumber))
		.find(node => rowId.endsWith(getHost(node.url)))
}

test('acceptance 10: the app switches to another node when the one in use stops', async ({
	openDevice,
	standIn
}) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openNodes(page)
	const stoppedNode = await findActiveNode(page, standIn)

	stoppedNode.setCondition('stopped')

	await expect(getNodeRow(page, stoppedNode)).toContainText('Offline')
	await expect(getActiveNodeRow(page)).toContainText('Online')
})

test('a banner appears when every node is offline', async ({
	openDevice,
	standIn
}) => {
	const page = await openDevice({ account: standIn.getAccount('alice') })

	for (const nodeNumber of [1, 2, 3])
		standIn.chains.getNode('ADM', nodeNumber).setCondition('stopped')

	await expect(
		page.getByRole('button', { name: 'No node reachable' })
	).toBeVisible()
})

test('a custom node chosen manually is the one in use', async ({
	openDevice,
	standIn
}) => {
	const customHost = getHost(standIn.chains.getNode('ADM', 'custom').url)
	const page = await openDevice({ account: standIn.getAccount('alice') })
	await openNodes(page)

	await expect(getActiveNodeRow(page)).toBeVisible()
	await page.getByRole('switch', { name: 'Choose automatically' }).click()
	await page.getByRole('button', { name: 'Add custom node' }).click()
	await page.getByRole('textbox', { name: 'Node URL' }).fill(customHost)
	await page.getByRole('button', { name: 'Add', exact: true }).click()
	await expect(page.getByRole('dialog')).toBeHidden()
	await page.getByRole('button', { name: `Choose ${customHost}` }).click()

	await expect(getActiveNodeRow(page)).toContainText(customHost)
})

test('the app asks for a relay when it has none, and connects to it', async ({
	openDevice,
	standIn
}) => {
	const page = await openDevice({
		account: standIn.getAccount('alice'),
		relayUrls: []
	})

	await page.getByRole('button', { name: 'No relay is set' }).click()
	await page
		.getByRole('textbox', { name: 'Relay URL' })
		.fill(standIn.relay.url)
	await page.getByRole('button', { name: 'Add', exact: true }).click()

	await expect(page.getByTestId(/^relay-/)).toContainText('In use')
})

test('the app moves to the second relay when the first stops', async ({
	openDevice,
	standIn
}) => {
	const secondRelay = await standIn.startRelay()
	const page = await openDevice({
		account: standIn.getAccount('alice'),
		relayUrls: [standIn.relay.url, secondRelay.url]
	})
	await openNodes(page)
	await expect(page.getByTestId(`relay-${standIn.relay.url}`)).toContainText(
		'In use'
	)

	await standIn.relay.stop()

	await expect(page.getByTestId(`relay-${secondRelay.url}`)).toContainText(
		'In use'
	)
})
