import {
	createConnectedClient,
	createNode,
	createScriptedClient
} from './test-support/create-scripted-client'

const FAST_NODE = createNode('https://fast.example', { pingMs: 20 })
const DISTANT_NODE = createNode('https://distant.example', { pingMs: 200 })
const NODES = [DISTANT_NODE, FAST_NODE]

const getSelectedUrls = socket =>
	socket.getFrames('select_nodes').findLast(frame => frame.network === 'ADM')
		.urls

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('selects nodes before it sends an address', () => {
	const { client, sockets } = createScriptedClient()
	client.subscribeAddress({ coin: 'ADM', address: 'U123456' })

	sockets[0].completeHandshake(NODES)

	expect([
		...new Set(sockets[0].sentFrames.map(frame => frame.type))
	]).toEqual(['ping', 'select_nodes', 'subscribe'])
})

it('withdraws a node as soon as the user disables it', () => {
	const { changePreferences, socket } = createConnectedClient({}, NODES)

	changePreferences({ disabledNodeIds: [FAST_NODE.id] })

	expect(getSelectedUrls(socket)).toEqual([DISTANT_NODE.url])
})

it('switches to another node when the one in use goes offline', () => {
	const { events, socket } = createConnectedClient({}, NODES)

	socket.receiveFrame({ type: 'node', ...FAST_NODE, status: 'offline' })

	expect(events.at(-1).payload.activeNodeUrls).toEqual({
		ADM: DISTANT_NODE.url
	})
})

it('sends no frame for a report that leaves the selection unchanged', () => {
	const { socket } = createConnectedClient({}, NODES)
	const frameCount = socket.sentFrames.length

	socket.receiveFrame({ type: 'node', ...FAST_NODE, pingMs: 25 })

	expect(socket.sentFrames).toHaveLength(frameCount)
})

it('requests a resync of each reachable network after connecting', () => {
	const offlineNode = createNode('https://btc.example', {
		network: 'BTC',
		status: 'offline'
	})

	const { resyncedNetworks } = createConnectedClient({}, [
		FAST_NODE,
		offlineNode
	])

	expect(resyncedNetworks).toEqual(['ADM'])
})

it('requests a resync when a block height repeats', () => {
	const { resyncedNetworks, socket } = createConnectedClient()
	socket.receiveFrame({ type: 'block', coin: 'ADM', height: 101 })

	socket.receiveFrame({ type: 'block', coin: 'ADM', height: 101 })

	expect(resyncedNetworks).toEqual(['ADM', 'ADM'])
})

it('polls a network that only a custom node serves', () => {
	const customNode = createNode('https://own.example', { isCustom: true })
	const { resyncedNetworks, socket } = createConnectedClient(
		{ customNodes: [customNode] },
		[]
	)
	socket.receiveFrame({ type: 'node', ...customNode })

	jest.advanceTimersByTime(20_000)

	expect(resyncedNetworks).toEqual(['ADM', 'ADM', 'ADM'])
})

it('does not poll a network with a feed', () => {
	const { resyncedNetworks } = createConnectedClient()

	jest.advanceTimersByTime(20_000)

	expect(resyncedNetworks).toEqual(['ADM'])
})
