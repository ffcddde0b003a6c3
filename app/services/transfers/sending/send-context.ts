import type {
	Coin,
	QueryMethod,
	QueryParams,
	QueryResult
} from '@sealpost/core'

import { createExpiringCache } from '@/services/wallets/expiring-cache'

import type { TransferTracker } from '../tracking/transfer-tracker'
import type { TransferContext } from '../transfer-context.type'

/** Long enough that typing causes no requests; `submitTransfer` reads the chain again. */
export const QUOTE_CACHE_LIFETIME_MS = 30_000

export interface SendContext extends TransferContext {
	tracker: TransferTracker
	/** `key` determines the type of the value. */
	getCached<Value>(
		key: string,
		loadValue: () => Promise<Value>
	): Promise<Value>
	sendCachedQuery<Method extends QueryMethod>(
		coin: Coin,
		method: Method,
		params: QueryParams<Method>
	): Promise<QueryResult<Method>>
	clearCache(): void
}

export function createSendContext(
	context: TransferContext,
	tracker: TransferTracker
): SendContext {
	const cache = createExpiringCache<unknown>(
		context.clock,
		QUOTE_CACHE_LIFETIME_MS
	)

	function getCached<Value>(
		key: string,
		loadValue: () => Promise<Value>
	): Promise<Value> {
		return cache.getValue(key, loadValue) as Promise<Value>
	}

	return {
		...context,
		tracker,
		getCached,
		sendCachedQuery: (coin, method, params) =>
			getCached(JSON.stringify([coin, method, params]), () =>
				context.relay.sendQuery(coin, method, params)
			),
		clearCache: cache.clear
	}
}
