export const DEFAULT_LIMITS = {
	/** Admits a standard 100 kB transaction in hexadecimal. */
	maxFrameBytes: 262_144,
	maxSubscriptions: 100,
	maxCustomNodes: 10,
	/** Per connection; see `calculateFrameCost`. */
	maxRequestPointsPerMinute: 6000,
	/** Per connection. A transfer reads one transaction per input, all at once. */
	maxPendingRequests: 1000,
	maxUnsentBytes: 8_388_608,
	maxConnections: 20_000,
	/** A carrier-grade NAT puts many users behind one address. */
	maxConnectionsPerIp: 500,
	maxNodeConcurrency: 32,
	maxNodeQueueLength: 5000,
	/** An ADM node admits 3,000 reads a minute; the rest is left for lookups and the feed. */
	maxNodeHistoryReadsPerMinute: 2000,
	/** One IP address's queries to an ADM node; each takes 1 to 4 of the node's 3,000 reads. */
	maxNodeReadsPerIpPerMinute: 500,
	/** One IP address's share of an ADM node's 300 broadcasts and registrations. */
	maxNodeWritesPerIpPerMinute: 100,
	/** Blocks kept per network, for reorganizations and for ADM history. */
	recentBlockCount: 150
}
export type RelayLimits = typeof DEFAULT_LIMITS

export const DEFAULT_INTERVALS = {
	healthCheckMs: 10_000,
	customHealthCheckMs: 30_000,
	/** An older health check is repeated for a `node_health` query or after a failed request. */
	healthMaxAgeMs: 3000,
	blockPollMs: 2000,
	/** A request without an answer after this delay also goes to the next node. */
	hedgeDelayMs: 2000,
	statusTimeoutMs: 3000,
	requestTimeoutMs: 12_000,
	/** A full UTXO block takes many requests. */
	utxoBlockTimeoutMs: 120_000,
	heartbeatMs: 60_000,
	shutdownTimeoutMs: 5000
}
export type RelayIntervals = typeof DEFAULT_INTERVALS
