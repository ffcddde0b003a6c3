import { once } from 'node:events'
import { WebSocket } from 'ws'

export async function connectSocket(port, options) {
	const socket = new WebSocket(`ws://127.0.0.1:${port}`, options)
	const frames = []
	socket.on('message', data => frames.push(JSON.parse(data)))
	const closeCode = once(socket, 'close').then(([code]) => code)
	await once(socket, 'open')

	const sendFrame = frame => socket.send(JSON.stringify(frame))
	async function waitForFrame(type) {
		while (!frames.some(frame => frame.type === type))
			await once(socket, 'message')
		return frames.find(frame => frame.type === type)
	}
	function sendPing() {
		sendFrame({ type: 'ping' })
		return waitForFrame('pong')
	}
	return { socket, frames, closeCode, sendFrame, sendPing, waitForFrame }
}
