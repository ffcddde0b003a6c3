import { ADM_TRANSACTION_TYPE, heightSchema } from '@sealpost/core'
import { type Socket, io } from 'socket.io-client'
import { z } from 'zod'

import type { AdapterContext } from '../adapter-context.type'
import { buildAuthorizationHeaders } from '../http-client'
import type { FeedListener } from '../node-adapter.type'

import { createNodeApi } from './node-api'
import { poolTransactionSchema } from './node-transaction.schema'

const CONNECT_TIMEOUT_MS = 5000

const socketSettingsSchema = z.object({
	wsClient: z.discriminatedUnion('enabled', [
		z.object({
			enabled: z.literal(true),
			port: z.int().min(1).max(65_535)
		}),
		z.object({ enabled: z.literal(false) })
	])
})

const newBlockSchema = z.object({ height: heightSchema })

/** An HTTPS node serves the socket through its proxy; an HTTP node on the port that it reports. */
export function locateSocket(
	nodeUrl: string,
	socketPort: number
): {
	origin: string
	path: string
	extraHeaders: Record<string, string>
} {
	const url = new URL(nodeUrl)
	if (url.protocol === 'https:') {
		return {
			origin: url.origin,
			path: `${url.pathname.replace(/\/+$/, '')}/socket.io`,
			extraHeaders: buildAuthorizationHeaders(url)
		}
	}
	return {
		origin: `http://${url.hostname}:${socketPort}`,
		path: '/socket.io',
		extraHeaders: {}
	}
}

function subscribeToNetwork(socket: Socket, listener: FeedListener): void {
	socket.on('connect', () => {
		// Without an `address` subscription, `types` matches every account.
		socket.emit('types', Object.values(ADM_TRANSACTION_TYPE))
		socket.emit('blocks', true)
	})
	// A malformed event is skipped; the block that the relay polls repeats its content.
	socket.on('newTrans', (payload: unknown) => {
		const transaction = poolTransactionSchema.safeParse(payload)
		if (transaction.success) listener.onPoolTransaction(transaction.data)
	})
	socket.on('newBlock', (payload: unknown) => {
		const block = newBlockSchema.safeParse(payload)
		if (block.success) listener.onHeight(block.data.height)
	})
}

/** Reports nothing for a node whose socket is disabled, so the relay keeps polling it. */
export function openFeed(
	{ endpoint, http }: AdapterContext,
	listener: FeedListener
): () => void {
	const controller = new AbortController()
	const statusTimer = setTimeout(reportFailure, CONNECT_TIMEOUT_MS)
	let socket: Socket | undefined

	function closeFeed(): void {
		controller.abort()
		clearTimeout(statusTimer)
		socket?.off().disconnect()
	}

	function reportFailure(): void {
		if (controller.signal.aborted) return
		closeFeed()
		listener.onClose()
	}

	async function connectSocket(): Promise<void> {
		const { wsClient } = await createNodeApi(
			http,
			controller.signal
		).fetchValue({
			path: '/node/status',
			schema: socketSettingsSchema
		})
		clearTimeout(statusTimer)
		if (controller.signal.aborted || !wsClient.enabled) return
		const { origin, ...options } = locateSocket(endpoint.url, wsClient.port)
		socket = io(origin, {
			...options,
			transports: ['websocket'],
			timeout: CONNECT_TIMEOUT_MS,
			reconnection: false,
			forceNew: true
		})
		socket
			.on('connect_error', reportFailure)
			.on('disconnect', reportFailure)
		subscribeToNetwork(socket, listener)
	}

	connectSocket().catch(reportFailure)
	return closeFeed
}
