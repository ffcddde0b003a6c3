import type { SocketFactory } from '@/types/device.type'

/** The part of the standard WebSocket that React Native, browsers and `ws` share. */
interface StandardSocket {
	readonly readyState: number
	addEventListener(
		type: 'open' | 'close' | 'error',
		listener: () => void
	): void
	addEventListener(
		type: 'message',
		listener: (event: { data?: unknown }) => void
	): void
	send(text: string): void
	close(): void
}

const OPEN_READY_STATE = 1

export function createSocketFactory(
	SocketClass: new (url: string) => StandardSocket
): SocketFactory {
	return (url, handlers) => {
		const socket = new SocketClass(url)
		let isCloseRequested = false
		socket.addEventListener('open', () => {
			// React Native on Android ignores `close` until the handshake has finished.
			if (isCloseRequested) socket.close()
			else handlers.onOpen()
		})
		socket.addEventListener('message', ({ data }) => {
			if (typeof data === 'string') handlers.onMessage(data)
		})
		// `close` follows every `error`, but `ws` throws an error that has no listener.
		socket.addEventListener('error', () => undefined)
		socket.addEventListener('close', () => handlers.onClose())
		return {
			send(text) {
				if (socket.readyState === OPEN_READY_STATE) socket.send(text)
			},
			close() {
				isCloseRequested = true
				socket.close()
			}
		}
	}
}
