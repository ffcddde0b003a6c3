import { once } from 'node:events'
import { WebSocket, WebSocketServer } from 'ws'

import { createSocketFactory } from './socket.adapter'

let server
let url

beforeEach(async () => {
	server = new WebSocketServer({ host: '127.0.0.1', port: 0 })
	await once(server, 'listening')
	url = `ws://127.0.0.1:${server.address().port}`
})
afterEach(() => new Promise(resolve => server.close(resolve)))

function openSocket(onOpen = () => undefined) {
	const events = []
	let socket
	const eventsAtClose = new Promise(resolve => {
		socket = createSocketFactory(WebSocket)(url, {
			onOpen() {
				events.push('open')
				onOpen(socket)
			},
			onMessage: text => events.push(text),
			onClose: () => resolve(events)
		})
	})
	return { socket, eventsAtClose }
}

it('sends and receives text frames', async () => {
	server.on('connection', peer =>
		peer.on('message', data => {
			peer.send(`echo ${data}`)
			peer.close()
		})
	)

	const { eventsAtClose } = openSocket(socket => socket.send('hello'))

	expect(await eventsAtClose).toEqual(['open', 'echo hello'])
})

it('ignores a binary frame', async () => {
	server.on('connection', peer => {
		peer.send(Uint8Array.of(1))
		peer.close()
	})

	expect(await openSocket().eventsAtClose).toEqual(['open'])
})

it('reports a refused handshake as a close', async () => {
	server.shouldHandle = () => false

	expect(await openSocket().eventsAtClose).toEqual([])
})

it('discards a frame that is sent before the socket opens', async () => {
	const { socket, eventsAtClose } = openSocket()

	expect(() => socket.send('early')).not.toThrow()

	socket.close()
	await eventsAtClose
})

it('closes a socket that opens although it was closed while connecting', async () => {
	// React Native on Android ignores `close` until the handshake has finished.
	class AndroidSocket extends WebSocket {
		close() {
			if (this.readyState !== WebSocket.CONNECTING) super.close()
		}
	}
	const event = new Promise(resolve => {
		const socket = createSocketFactory(AndroidSocket)(url, {
			onOpen() {
				resolve('open')
				socket.close()
			},
			onClose: () => resolve('close')
		})
		socket.close()
	})

	expect(await event).toBe('close')
})
