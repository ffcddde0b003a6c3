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

it('does not prefer a node because its report is the newest', () => {
	const { socket } = createConnectedClient({}, NODES)

	socket.receiveFrame({ type: 'node', ...DISTANT_NODE, height: 150 })

	expect(getSelectedUrls(socket)).toEqual([FAST_NODE.url, DISTANT_NODE.url])
})

it('ranks the nodes again from reports of the same time', async () => {
	const { socket } = createConnectedClient({}, NODES)
	const advancedNode = { ...DISTANT_NODE, height: 150 }
	socket.receiveFrame({ type: 'node', ...advancedNode })

	const [{ requestId }] = socket.getFrames('query')
	socket.receiveFrame({
		type: 'result',
		requestId,
		value: { nodes: [FAST_NODE, advancedNode] }
	})
	await jest.advanceTimersByTimeAsync(0)

	expect(getSelectedUrls(socket)).toEqual([DISTANT_NODE.url, FAST_NODE.url])
})

it('does not repeat an unchanged selection', () => {
	const { changePreferences, socket } = createConnectedClient({}, NODES)
	const frameCount = socket.sentFrames.length

	changePreferences({ disabledNodeIds: ['ADM:https://unlisted.example'] })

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

it('asks again for the nodes of a network whose reports were lost', async () => {
	const { client, socket } = createConnectedClient()
	socket.send = text => {
		const { coin, requestId, type } = JSON.parse(text)
		const nodes = [createNode('https://btc.example', { network: 'BTC' })]
		if (type === 'ping')
			socket.receiveFrame({
				type: 'pong',
				networkTimeMs: 1_800_000_000_000
			})
		if (coin === 'BTC')
			socket.receiveFrame({ type: 'result', requestId, value: { nodes } })
	}

	await jest.advanceTimersByTimeAsync(60_000)

	expect(client.isNetworkReachable('BTC')).toBe(true)
})

it('sends its selection again after the relay finds no node in it', async () => {
	const { client, socket } = createConnectedClient({}, NODES)
	const query = client.sendQuery('ADM', 'balance', { address: 'U123456' })
	const [{ requestId }] = socket.getFrames('query')
	socket.receiveFrame({
		type: 'error',
		code: 'no_node',
		message: 'no selected node answered',
		requestId
	})
	await query.catch(() => undefined)
	socket.sentFrames.length = 0

	for (let elapsedMs = 0; elapsedMs < 60_000; elapsedMs += 5000) {
		await jest.advanceTimersByTimeAsync(5000)
		socket.receiveFrame({ type: 'pong', networkTimeMs: 1_800_000_000_000 })
	}

	expect(getSelectedUrls(socket)).toEqual([FAST_NODE.url, DISTANT_NODE.url])
})
