import type { HttpClient } from './http-client'
import type { NodeEndpoint } from './node-adapter.type'

/** What the adapter of one node is constructed from. */
export interface AdapterContext {
	/** `endpoint.url` may hold credentials. The relay opens no feed on a custom node. */
	endpoint: NodeEndpoint
	/** Bound to `endpoint.url`, and guarded when the node is custom. */
	http: HttpClient
	/** The genesis hash that an ADM node must report. */
	admNethash: string
}
