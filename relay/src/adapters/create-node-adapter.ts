import type { Network } from '@sealpost/core'

import { createAdamantAdapter } from './adamant/create-adamant-adapter'
import type { AdapterContext } from './adapter-context.type'
import { createDispatcher } from './create-dispatcher'
import { createHttpClientFactory } from './http-client'
import { isAllowedAddress } from './is-allowed-address'
import type { NodeAdapter, NodeAdapterFactory } from './node-adapter.type'

const MEBIBYTE = 2 ** 20

const ADAPTER_CONSTRUCTORS: Partial<
	Record<Network, (context: AdapterContext) => NodeAdapter>
> = { ADM: createAdamantAdapter }

interface NodeAdapterOptions {
	admNethash: string
	/** CIDR ranges that a custom node may use although they are not public. */
	allowedPrivateRanges: readonly string[]
}

/** The factory of the adapters for real nodes. It throws for an invalid URL. */
export function createNodeAdapterFactory({
	admNethash,
	allowedPrivateRanges
}: NodeAdapterOptions): NodeAdapterFactory {
	const createOperatorClient = createHttpClientFactory({
		dispatcher: createDispatcher(() => true),
		maxReplyBytes: 64 * MEBIBYTE,
		maxBufferedBytes: 512 * MEBIBYTE
	})
	const createCustomClient = createHttpClientFactory({
		dispatcher: createDispatcher(address =>
			isAllowedAddress(address, allowedPrivateRanges)
		),
		maxReplyBytes: 8 * MEBIBYTE,
		maxBufferedBytes: 128 * MEBIBYTE
	})

	return endpoint => {
		const constructAdapter = ADAPTER_CONSTRUCTORS[endpoint.network]
		if (!constructAdapter)
			throw new Error(`no adapter for network ${endpoint.network}`)
		const http = (
			endpoint.isCustom ? createCustomClient : createOperatorClient
		)(endpoint.url)
		return constructAdapter({ endpoint, http, admNethash })
	}
}
