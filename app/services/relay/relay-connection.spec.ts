import {
	createConnectedClient,
	createNode,
	createScriptedClient
} from './test-support/create-scripted-client'

const TWO_RELAYS = {
	relayUrls: ['wss://first.example', 'wss://second.example']
}

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.useRealTimers())

it('renews subscriptions on a new connection', () => {
	const { client, socket, sockets } = createConnectedClient()
	client.subscribeAddress({ coin: 'ADM', address: 'U123456' })

	socket.dropConnection()
	jest.advanceTimersByTime(1000)
	sockets[1].completeHandshake()

	expect(sockets[1].getFrames('subscribe')).toEqual([
		{ type: 'subscribe', coin: 'ADM', address: 'U123456' }
	])
})

it('moves to the next relay without a delay', () => {
	const { socket, sockets } = createConnectedClient(TWO_RELAYS)

	socket.dropConnection()
	jest.advanceTimersByTime(0)

	expect(sockets[1].url).toBe('wss://second.example')
})

it('closes a socket that does not answer a ping', () => {
	const { socket } = createConnectedClient()

	jest.advanceTimersByTime(35_000)

	expect(socket.isClosed).toBe(true)
})

it('closes a socket that never opens', () => {
	const { sockets } = createScriptedClient()

	jest.advanceTimersByTime(10_000)

	expect(sockets[0].isClosed).toBe(true)
})

it('keeps backing off from a relay that closes right after the handshake', () => {
	const { socket, sockets } = createConnectedClient()
	socket.dropConnection()
	jest.advanceTimersByTime(1000)
	sockets[1].completeHandshake()

	sockets[1].dropConnection()
	jest.advanceTimersByTime(1999)

	expect(sockets).toHaveLength(2)
})

it('opens no socket while the device is offline', () => {
	const { connectivity, sockets } = createConnectedClient()

	connectivity.setValue(false)
	jest.advanceTimersByTime(60_000)

	expect(sockets).toHaveLength(1)
})

it('reconnects at once when the network returns', () => {
	const { connectivity, sockets } = createConnectedClient()
	connectivity.setValue(false)

	connectivity.setValue(true)

	expect(sockets).toHaveLength(2)
})

it('skips the backoff on return to the foreground', () => {
	const { appState, socket, sockets } = createConnectedClient()
	socket.dropConnection()

	appState.setValue('active')

	expect(sockets).toHaveLength(2)
})

it('leaves a relay that the user removes', () => {
	const { changePreferences, sockets } = createConnectedClient(TWO_RELAYS)

	changePreferences({ relayUrls: ['wss://second.example'] })

	expect(sockets.map(socket => socket.isClosed)).toEqual([true, false])
})

it('leaves a relay that reaches no ADM node', () => {
	const { sockets } = createConnectedClient(TWO_RELAYS, [
		createNode('https://a.example', { status: 'offline' })
	])

	jest.advanceTimersByTime(10_001)

	expect(sockets[1].url).toBe('wss://second.example')
})

it('stays on a relay whose ADM nodes the user disabled', () => {
	const { sockets } = createConnectedClient({
		...TWO_RELAYS,
		disabledNodeIds: ['ADM:https://a.example']
	})

	jest.advanceTimersByTime(20_001)

	expect(sockets).toHaveLength(1)
})

it('reports an empty relay list', () => {
	const { events } = createScriptedClient({ relayUrls: [] })

	expect(events.at(-1).payload.status).toBe('no_relay')
})

it('stays connected after a malformed frame', () => {
	const { client, socket } = createConnectedClient()

	socket.receiveText('{"type":"tx"')

	expect(client.getRelayUrl()).toBe('wss://first.example')
})

it('closes the socket and leaves no timer when the session closes', () => {
	const { scope, socket } = createConnectedClient()

	scope.close()

	expect([socket.isClosed, jest.getTimerCount()]).toEqual([true, 0])
})
