import type { Rate } from '@sealpost/core'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Registry } from 'prom-client'

import { createRelay } from '../create-relay'
import type { RelayOptions } from '../relay-context.type'

import { createHttpServer, createJsonReply, listenOnPort } from './http-routes'
import { attachSocketServer } from './socket-server'

const SHUTDOWN_POLL_MS = 10
const CLOSE_HANDSHAKE_TIMEOUT_MS = 1000

export interface RelayServerOptions extends RelayOptions {
	host: string
	/** 0 selects a free port. */
	port: number
	getRates(): readonly Rate[]
	/** CIDR ranges of the proxies whose `X-Forwarded-For` is believed. */
	trustedProxies?: readonly string[]
}

export interface RelayServer {
	port: number
	metricsRegistry: Registry
	/** Stops listening, lets pending requests finish within `shutdownTimeoutMs`, then closes every socket. */
	stop(): Promise<void>
}

async function waitUntil(
	isSatisfied: () => boolean,
	timeoutMs: number
): Promise<void> {
	const deadlineMs = Date.now() + timeoutMs
	while (!isSatisfied() && Date.now() < deadlineMs)
		await sleep(SHUTDOWN_POLL_MS)
}

export async function startRelayServer(
	options: RelayServerOptions
): Promise<RelayServer> {
	const relay = createRelay(options)
	const httpServer = createHttpServer(
		{
			'/': () => createJsonReply({ name: 'sealpost-relay' }),
			'/health': () =>
				createJsonReply({
					status: 'ok',
					networks: relay.summarizeNetworks()
				}),
			'/rates': () => createJsonReply(options.getRates())
		},
		'*'
	)
	const socketServer = attachSocketServer(
		httpServer,
		relay,
		options.trustedProxies ?? []
	)

	async function stop(): Promise<void> {
		let isClosed = false
		httpServer.close(() => {
			isClosed = true
		})
		await waitUntil(
			() => !relay.hasPendingRequests(),
			relay.context.intervals.shutdownTimeoutMs
		)
		relay.stop()
		httpServer.closeAllConnections()
		await waitUntil(() => isClosed, CLOSE_HANDSHAKE_TIMEOUT_MS)
		socketServer.terminate()
	}

	try {
		await relay.start()
		const port = await listenOnPort(httpServer, options.host, options.port)
		return { port, metricsRegistry: relay.context.metrics.registry, stop }
	} catch (error) {
		await stop()
		throw error
	}
}
