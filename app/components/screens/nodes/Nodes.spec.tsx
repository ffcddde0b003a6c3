import { act, fireEvent, screen, within } from '@testing-library/react-native'

import { pressButton, renderApp, setUpNetwork } from '@/test-support/render-app'

let network
setUpNetwork(startedNetwork => (network = startedNetwork))

const getNodeRow = host => within(screen.getByTestId(`node-${host}`))

async function pressControl(role, name) {
	fireEvent.press(await screen.findByRole(role, { name }))
	await network.advanceTime(100)
}

const toggleNode = host => pressControl('switch', `Use ${host}`)

async function openNodes() {
	const device = await renderApp(network, {
		account: network.createEmptyAccount('alice')
	})
	await pressControl('tab', 'Settings')
	await pressControl('button', /^Nodes/)
	return device
}

it('marks a node more than 10 blocks behind as slow', async () => {
	await openNodes()
	network.chains.ADM.mineBlocks(20)

	network.chains.getNode('ADM', 2).setLag(15)
	await network.advanceTime(30_000)

	expect(
		getNodeRow('adm-2.stand-in.test').getByText('Slow')
	).toBeOnTheScreen()
})

it('takes a disabled node out of use', async () => {
	await openNodes()

	await toggleNode('adm-1.stand-in.test')
	await toggleNode('adm-2.stand-in.test')

	expect(
		getNodeRow('adm-3.stand-in.test').getByText('In use')
	).toBeOnTheScreen()
})

it('asks for a node when all are disabled', async () => {
	await openNodes()

	for (const nodeNumber of [1, 2, 3])
		await toggleNode(`adm-${nodeNumber}.stand-in.test`)

	expect(screen.getByText('Turn on a node to connect')).toBeOnTheScreen()
})

it('names the tokens under Ethereum', async () => {
	await openNodes()

	await pressControl('radio', 'Ethereum')

	expect(
		screen.getByText(/USDT, USDC, DAI, LSK, FLUX, BZZ, SKL/)
	).toBeOnTheScreen()
})

it('refuses a node that is already listed', async () => {
	await openNodes()
	await pressButton('Add custom node')

	fireEvent.changeText(
		screen.getByLabelText('Node URL'),
		'ADM-1.stand-in.test/'
	)
	await pressButton('Add')

	expect(
		screen.getByText('This node is already in the list')
	).toBeOnTheScreen()
})

it('shows the last known status while offline', async () => {
	const device = await openNodes()

	act(() => device.setOnline(false))

	expect(screen.getByText('Last known status')).toBeOnTheScreen()
})

it('shows "Connecting…" at once when the connection was already slow', async () => {
	await renderApp(network, { account: network.createEmptyAccount('alice') })
	act(() => network.relays[0].stop())
	await network.advanceTime(100)
	await network.advanceTime(3000)

	await pressControl('button', /Connecting…/)

	expect(screen.getByText('Sealpost keeps trying')).toBeOnTheScreen()
})

it('connects again after the built-in relay is restored', async () => {
	const device = await openNodes()
	await pressButton(/^Remove relay/)

	await pressButton('Restore built-in relays')
	await network.advanceTime(1000)

	expect(device.getState().connection.status).toBe('connected')
})
