import { NETWORKS, type Network } from '@sealpost/core'
import { pino } from 'pino'
import { RateLimiterMemory } from 'rate-limiter-flexible'

import { DEFAULT_INTERVALS, DEFAULT_LIMITS } from './config/relay-limits.config'
import { ClientConnection } from './connections/client-connection'
import type {
	Client,
	ClientTransport,
	ConnectionContext,
	ConnectionHandler
} from './connections/connection.type'
import {
	type NetworkService,
	createNetworkService
} from './feed/network-service'
import { createSubscriptionIndex } from './feed/subscription-index'
import { createNodeShareLimiter } from './nodes/node-share-limiter'
import { publishNodeHealth } from './nodes/publish-node-health'
import { createMetrics } from './observability/create-metrics'
import type { RelayContext, RelayOptions } from './relay-context.type'

interface NetworkSummary {
	network: Network
	nodeCount: number
	usableNodeCount: number
	feedHeight: number | null
}

export interface Relay {
	/** The options with their defaults applied, and the metrics. */
	context: RelayContext
	/** Resolves when every node has had a health check and the recent ADM blocks are loaded. */
	start(): Promise<void>
	/** Closes every connection and aborts running node requests. */
	stop(): void
	/**
	 * Sends one `node` frame per operator node before it returns. Connections with
	 * one `clientKey` share the limits per IP address; without it, none does.
	 */
	acceptConnection(
		transport: ClientTransport,
		clientKey?: string
	): ConnectionHandler
	hasPendingRequests(): boolean
	summarizeNetworks(): NetworkSummary[]
}

/** The relay without sockets: it does no I/O except through `createAdapter` and the transports. */
export function createRelay(options: RelayOptions): Relay {
	const limits = { ...DEFAULT_LIMITS, ...options.limits }
	const context: RelayContext = {
		createAdapter: options.createAdapter,
		limits,
		intervals: { ...DEFAULT_INTERVALS, ...options.intervals },
		logger:
			options.logger ??
			pino({ enabled: false }, { write: () => undefined }),
		metrics: createMetrics(),
		nodeShares: createNodeShareLimiter(limits)
	}
	const clients = new Set<Client>()
	const subscriptions = createSubscriptionIndex(limits.maxSubscriptions)
	const services = NETWORKS.map(network =>
		createNetworkService(
			{
				network,
				operatorNodes: options.nodes,
				subscriptions,
				onStatusChange: node => publishNodeHealth(clients, node)
			},
			context
		)
	)
	const connectionContext: ConnectionContext = {
		...context,
		services: Object.fromEntries(
			services.map(service => [service.pool.network, service])
		) as Record<Network, NetworkService>,
		subscriptions,
		clients,
		requestLimiter: new RateLimiterMemory({
			points: limits.maxRequestPointsPerMinute,
			duration: 60
		})
	}
	const operatorNodes = services.flatMap(service => service.pool.nodes)
	let connectionCount = 0
	let isStopped = false

	return {
		context,
		async start() {
			await Promise.all(services.map(service => service.start()))
		},
		stop() {
			isStopped = true
			for (const client of clients)
				client.closeConnection('shutting_down')
			for (const service of services) service.stop()
		},
		acceptConnection(transport, clientKey) {
			connectionCount += 1
			const client = new ClientConnection(
				connectionCount,
				clientKey ?? `connection ${connectionCount}`,
				transport,
				connectionContext
			)
			if (isStopped) client.closeConnection('shutting_down')
			for (const node of operatorNodes) publishNodeHealth([client], node)
			return client
		},
		hasPendingRequests: () =>
			[...clients].some(client => client.pendingRequestCount > 0),
		summarizeNetworks: () =>
			services.map(({ pool, feed }) => ({
				network: pool.network,
				nodeCount: pool.nodes.length,
				usableNodeCount: pool.getRankedNodes().length,
				feedHeight: feed.getHeight() ?? null
			}))
	}
}
