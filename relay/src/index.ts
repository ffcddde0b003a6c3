export type * from './adapters/node-adapter.type'
export { NodeError, type NodeErrorKind } from './adapters/node-error'
export {
	DEFAULT_LIMITS,
	type RelayIntervals,
	type RelayLimits
} from './config/relay-limits.config'
export type {
	ClientTransport,
	ConnectionHandler
} from './connections/connection.type'
export { type Relay, createRelay } from './create-relay'
export type { OperatorNode, RelayOptions } from './relay-context.type'
export {
	type RelayServer,
	type RelayServerOptions,
	startRelayServer
} from './server/start-relay-server'
export { createNodeAdapterFactory } from './adapters/create-node-adapter'
export { ADM_MAINNET_NETHASH } from './config/built-in-nodes.constant'
