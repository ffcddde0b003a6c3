import type { Network } from '@sealpost/core'

import { createAdamantAdapter } from './adamant/create-adamant-adapter'
import type { AdapterContext } from './adapter-context.type'
import { createDispatcher } from './create-dispatcher'
import { createDashAdapter } from './dash/create-dash-adapter'
import { createEsploraAdapter } from './esplora/create-esplora-adapter'
import { createEthereumAdapter } from './ethereum/create-ethereum-adapter'
import { createHttpClientFactory } from './http-client'
import { createInsightAdapter } from './insight/create-insight-adapter'
import { isAllowedAddress } from './is-allowed-address'
import type { NodeAdapter, NodeAdapterFactory } from './node-adapter.type'

const MEBIBYTE = 2 ** 20

const ADAPTER_CONSTRUCTORS: Record<
	Network,
	(context: AdapterContext) => NodeAdapter
> = {
	ADM: createAdamantAdapter,
	BTC: createEsploraAdapter,
	ETH: createEthereumAdapter,
	DOGE: createInsightAdapter,
	DASH: createDashAdapter
}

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
		const http = (
			endpoint.isCustom ? createCustomClient : createOperatorClient
		)(endpoint.url)
		return constructAdapter({ endpoint, http, admNethash })
	}
}
