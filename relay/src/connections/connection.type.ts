import type { Network } from '@sealpost/core'
import type { RateLimiterMemory } from 'rate-limiter-flexible'

import type { NetworkService } from '../feed/network-service'
import type { Subscriber, SubscriptionIndex } from '../feed/subscription-index'
import type { NodeSelection } from '../nodes/node-selection'
import type { RelayContext } from '../relay-context.type'

import type { CloseReason } from './close-reason.constant'

/** The relay's side of one client's socket. */
export interface ClientTransport {
	send(text: string): void
	close(code: number, reason: string): void
	getUnsentByteCount(): number
}

/** The transport's owner calls these, as methods, for the socket's events. */
export interface ConnectionHandler {
	receiveFrame(text: string): void
	handleClose(): void
}

export interface Client extends Subscriber {
	id: number
	/** Equal for the connections of one IP address; see `getClientKey`. */
	key: string
	selection: NodeSelection
	pendingRequestCount: number
	closeConnection(reason: CloseReason): void
}

/** The state that all connections share. */
export interface ConnectionContext extends RelayContext {
	services: Record<Network, NetworkService>
	subscriptions: SubscriptionIndex
	clients: Set<Client>
	requestLimiter: RateLimiterMemory
}
