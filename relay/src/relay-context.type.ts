import type { Network } from '@sealpost/core'
import type { Logger } from 'pino'

import type { NodeAdapterFactory } from './adapters/node-adapter.type'
import type { RelayIntervals, RelayLimits } from './config/relay-limits.config'
import type { NodeShareLimiter } from './nodes/node-share-limiter'
import type { RelayMetrics } from './observability/create-metrics'

export interface OperatorNode {
	network: Network
	/** May hold Basic credentials, which only the adapter receives. */
	url: string
}

export interface RelayOptions {
	nodes: readonly OperatorNode[]
	createAdapter: NodeAdapterFactory
	limits?: Partial<RelayLimits>
	intervals?: Partial<RelayIntervals>
	/** Defaults to no logging. */
	logger?: Logger
}

export interface RelayContext {
	createAdapter: NodeAdapterFactory
	limits: RelayLimits
	intervals: RelayIntervals
	logger: Logger
	metrics: RelayMetrics
	nodeShares: NodeShareLimiter
}
