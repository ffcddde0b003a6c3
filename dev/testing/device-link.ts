import type { ConnectionHandler } from '@sealpost/relay'

import type { SocketFactory } from '@/types/device.type'
import type { Observable } from '@/types/subscription.type'

import type { TestRelay } from './test-relay'

export interface TransmittedFrame {
	sender: 'app' | 'relay'
	relayUrl: string
	text: string
}

/** Calls `deliver` once, never (loss), twice (repetition), later (delay) or with other text (forgery). */
export type FrameInterceptor = (
	frame: TransmittedFrame,
	deliver: (text: string) => void
) => void

/** The network between one device and the relays. Frames travel as microtasks, so they need no timer. */
export interface DeviceLink {
	createSocket: SocketFactory
	fetch: typeof fetch
	/** Every frame that either side has sent, in order. */
	frames: TransmittedFrame[]
	/** `null` removes the interceptor. */
	interceptFrames(interceptor: FrameInterceptor | null): void
	dropSockets(): void
}

function runLater(callback: () => void): void {
	void Promise.resolve().then(callback)
}

export function createDeviceLink(
	relays: readonly TestRelay[],
	connectivity: Observable<boolean>
): DeviceLink {
	const frames: TransmittedFrame[] = []
	const socketClosers = new Set<() => void>()
	let frameInterceptor: FrameInterceptor | null = null

	function findReachableRelay(url: string): TestRelay | undefined {
		if (!connectivity.getValue()) return undefined
		return relays.find(
			relay =>
				relay.getCore() && new URL(relay.url).host === new URL(url).host
		)
	}

	const createSocket: SocketFactory = (relayUrl, handlers) => {
		let connection: ConnectionHandler | undefined
		let isClosed = false

		function transmitFrame(
			frame: TransmittedFrame,
			receiveText: (text: string) => void
		): void {
			if (isClosed) return
			frames.push(frame)
			const deliver = (text: string): void =>
				runLater(() => {
					if (!isClosed) receiveText(text)
				})
			if (frameInterceptor) frameInterceptor(frame, deliver)
			else deliver(frame.text)
		}

		function closeSocket(): void {
			if (isClosed) return
			isClosed = true
			socketClosers.delete(closeSocket)
			runLater(() => {
				connection?.handleClose()
				handlers.onClose()
			})
		}

		socketClosers.add(closeSocket)
		runLater(() => {
			const core = findReachableRelay(relayUrl)?.getCore()
			if (!core || isClosed) return closeSocket()
			connection = core.acceptConnection({
				send: text =>
					transmitFrame(
						{ sender: 'relay', relayUrl, text },
						handlers.onMessage
					),
				close: closeSocket,
				getUnsentByteCount: () => 0
			})
			handlers.onOpen()
		})
		return {
			send: text =>
				transmitFrame({ sender: 'app', relayUrl, text }, receivedText =>
					connection?.receiveFrame(receivedText)
				),
			close: closeSocket
		}
	}

	function dropSockets(): void {
		for (const closeSocket of [...socketClosers]) closeSocket()
	}

	connectivity.subscribe(isOnline => {
		if (!isOnline) dropSockets()
	})

	return {
		createSocket,
		frames,
		dropSockets,
		interceptFrames(interceptor) {
			frameInterceptor = interceptor
		},
		async fetch(input) {
			const url = String(input)
			const relay = findReachableRelay(url)
			if (!relay) throw new TypeError('Network request failed')
			if (new URL(url).pathname !== '/rates')
				return new Response(null, { status: 404 })
			try {
				return new Response(JSON.stringify(relay.getRates()))
			} catch {
				return new Response(null, { status: 500 })
			}
		}
	}
}
