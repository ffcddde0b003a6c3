import type {
	ChainTransaction,
	Coin,
	Network,
	QueryMethod,
	QueryParams,
	QueryResult
} from '@sealpost/core'

export interface NodeEndpoint {
	network: Network
	url: string
	/** A client named `url`, so it is untrusted. */
	isCustom: boolean
}

export interface NodeStatus {
	height: number
	/** Unix time at the node; ADM only. */
	timeMs?: number
}

export interface ChainBlock {
	height: number
	hash: string
	/** `null` for the genesis block. */
	previousHash: string | null
	transactions: ChainTransaction[]
}

export interface FeedListener {
	onPoolTransaction(transaction: ChainTransaction): void
	onHeight(height: number): void
	/** The connection failed or ended. The adapter does not reconnect. */
	onClose(): void
}

export type NodeQueryMethod = Exclude<QueryMethod, 'node_health'>

export type QueryHandler<Method extends NodeQueryMethod> = (
	request: { coin: Coin; params: QueryParams<Method> },
	signal: AbortSignal
) => Promise<QueryResult<Method>>

/**
 * One node's API in the relay protocol's terms. An adapter neither retries nor
 * fails over; every method rejects with a `NodeError` and never substitutes an
 * empty or zero value for a failure.
 */
export interface NodeAdapter {
	/** Rejects with `wrong_network` when the node serves another chain. */
	getStatus(signal: AbortSignal): Promise<NodeStatus>
	/** Rejects with `unavailable` when `height` is above the node's tip. */
	getBlock(height: number, signal: AbortSignal): Promise<ChainBlock>
	/** Resolves when the node accepts the transaction or already has it. */
	broadcastTransaction(rawTx: string, signal: AbortSignal): Promise<void>
	/** The reads that exist on this node's network. */
	queryHandlers: { [Method in NodeQueryMethod]?: QueryHandler<Method> }
	/** ADM only. */
	registerPublicKey?(publicKey: string, signal: AbortSignal): Promise<void>
	/**
	 * Opens the node's push connection for the whole network and returns the
	 * function that closes it. Without one, the relay polls `getStatus`.
	 */
	openFeed?(listener: FeedListener): () => void
}

export type NodeAdapterFactory = (endpoint: NodeEndpoint) => NodeAdapter
