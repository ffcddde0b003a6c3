import { EventEmitter, once } from 'node:events'
import { createServer } from 'node:http'
import { Server } from 'socket.io'

import { locateSocket } from './open-feed'
import {
	createFailure,
	getSocketEvents,
	useRecordedNode
} from './test-support/recorded-node'

const node = useRecordedNode()

let socketServer
let feed

beforeEach(async () => {
	const httpServer = createServer()
	socketServer = new Server(httpServer)
	await once(httpServer.listen(0, '127.0.0.1'), 'listening')
	node.routes['/node/status'].body.wsClient.port = httpServer.address().port
})
afterEach(async () => {
	feed?.closeFeed()
	await socketServer.close()
})

function openFeed() {
	const events = new EventEmitter()
	const listener = {
		onPoolTransaction: jest.fn(),
		onHeight: jest.fn(height => events.emit(`height ${height}`)),
		onClose: jest.fn(() => events.emit('close'))
	}
	feed = { ...listener, events, closeFeed: node.adapter.openFeed(listener) }
}

/** Resolves to the node's end of the connection, once the adapter has subscribed. */
function connectFeed() {
	openFeed()
	return new Promise(resolve =>
		socketServer.on('connection', socket => {
			const subscriptions = []
			socket.onAny((...parameters) => subscriptions.push(parameters))
			socket.on('blocks', () => resolve({ socket, subscriptions }))
		})
	)
}

async function replayRecording(socket) {
	for (const { event, payload } of getSocketEvents())
		socket.emit(event, payload)
	await once(feed.events, 'height 7')
}

it('subscribes to the whole network without naming an address', async () => {
	const { subscriptions } = await connectFeed()

	expect(subscriptions).toEqual([
		['types', [0, 8, 9]],
		['blocks', true]
	])
})

it('reports each block height', async () => {
	await replayRecording((await connectFeed()).socket)

	expect(feed.onHeight.mock.calls.flat()).toEqual([5, 6, 7])
})

it('reports each pool transaction without a height', async () => {
	await replayRecording((await connectFeed()).socket)

	expect(feed.onPoolTransaction.mock.calls.flat()).toMatchObject(
		getSocketEvents()
			.filter(({ event }) => event === 'newTrans')
			.map(({ payload: { id, asset } }) => ({
				id,
				asset,
				height: null,
				blockTimestamp: null
			}))
	)
})

it('continues after malformed events', async () => {
	const { socket } = await connectFeed()
	socket.emit('newTrans', null)
	socket.emit('newBlock', { height: 'tip' })

	await replayRecording(socket)

	expect(feed.onHeight).toHaveBeenCalledTimes(3)
	expect(feed.onPoolTransaction).toHaveBeenCalledTimes(4)
})

it.each([
	[
		'the node ends the connection',
		async () => (await connectFeed()).socket.disconnect(true)
	],
	[
		'the node refuses the connection',
		() => {
			socketServer.use((_, next) =>
				next(new Error('too many connections'))
			)
			openFeed()
		}
	],
	[
		'the status request fails',
		() => {
			node.routes['/node/status'] = createFailure('Blockchain is loading')
			openFeed()
		}
	]
])('reports one closure when %s', async (_, causeFailure) => {
	await causeFailure()

	await once(feed.events, 'close')

	expect(feed.onClose).toHaveBeenCalledTimes(1)
})

it('disconnects without a report when the relay closes it', async () => {
	const { socket } = await connectFeed()

	feed.closeFeed()
	await once(socket, 'disconnect')

	expect(feed.onClose).not.toHaveBeenCalled()
})

it.each([
	['https://adm.test', { origin: 'https://adm.test', path: '/socket.io' }],
	[
		'https://adm.test:8443/node/',
		{ origin: 'https://adm.test:8443', path: '/node/socket.io' }
	],
	[
		'https://a:b@adm.test',
		{
			origin: 'https://adm.test',
			extraHeaders: { authorization: 'Basic YTpi' }
		}
	],
	['http://[::1]:36666', { origin: 'http://[::1]:36668', path: '/socket.io' }]
])('locates the socket of %s', (url, expected) => {
	expect(locateSocket(url, 36_668)).toMatchObject(expected)
})
