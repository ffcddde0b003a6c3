import type {
	ChainTransaction,
	Coin,
	Network,
	NodeHealth,
	QueryMethod,
	QueryParams,
	QueryResult
} from '@sealpost/core'

import type { Unsubscribe } from '@/types/subscription.type'

export type BroadcastOutcome =
	| { status: 'accepted' }
	/** The relay's claim; the transaction can still be mined. */
	| { status: 'rejected'; reason: string }
	/** A node may have it: the socket closed, the request timed out, or the relay does not know. */
	| { status: 'unknown' }
	/** The frame never left the device, or the relay reports that no node received it. */
	| { status: 'not_sent' }

export interface RelayEvents {
	/** Unverified. It can be lost, late or repeated. */
	transaction: { coin: Coin; transaction: ChainTransaction }
	block: { network: Network; height: number }
	/**
	 * `network` is reachable and pushes may have been missed, so read its state
	 * again. Emitted after connecting and subscribing, when a node becomes usable,
	 * on a reorganization, on return to the foreground, and periodically while the
	 * relay has no feed for `network`.
	 */
	resync: { network: Network }
}

export interface RelayClient {
	/** The connected relay, or `null`. */
	getRelayUrl(): string | null
	/** Whether a relay is connected and reports a usable, enabled node of `network`. */
	isNetworkReachable(network: Network): boolean
	/** Idempotent; renewed on every connection. */
	subscribeAddress(subscription: { coin: Coin; address: string }): void
	/** Rejects with `RelayError`, at once while disconnected. The result matches its schema. */
	sendQuery<Method extends QueryMethod>(
		coin: Coin,
		method: Method,
		params: QueryParams<Method>
	): Promise<QueryResult<Method>>
	/** `id` is computed locally. Never rejects. */
	broadcastTransaction(broadcast: {
		coin: Coin
		id: string
		rawTx: string
	}): Promise<BroadcastOutcome>
	/** Rejects with `RelayError`. */
	registerPublicKey(publicKey: string): Promise<void>
	/** Unix time at the ADM node, independent of the device clock. Rejects with `RelayError`. */
	getNetworkTimeMs(): Promise<number>
	addListener<Name extends keyof RelayEvents>(
		eventName: Name,
		listener: (event: RelayEvents[Name]) => void
	): Unsubscribe
}

export interface NodePreferences {
	/** Every relay to try, in order. */
	relayUrls: readonly string[]
	isAutomatic: boolean
	/** The node chosen for each network; used when `isAutomatic` is false. */
	manualNodeUrls: Partial<Record<Network, string>>
	disabledNodeIds: readonly string[]
	customNodes: readonly { network: Network; url: string }[]
}

export type ConnectionStatus =
	'offline' | 'no_relay' | 'connecting' | 'connected'

export type ConnectionEvent =
	| {
			type: 'connection/statusChanged'
			payload: { status: ConnectionStatus; relayUrl: string | null }
	  }
	| {
			type: 'connection/nodesChanged'
			payload: {
				nodes: NodeHealth[]
				activeNodeUrls: Partial<Record<Network, string>>
			}
	  }
