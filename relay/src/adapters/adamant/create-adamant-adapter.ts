import type { AdapterContext } from '../adapter-context.type'
import type { NodeAdapter } from '../node-adapter.type'

import {
	readBalance,
	readPoolTransactions,
	readPublicKey,
	readStateRecords,
	registerPublicKey
} from './account-requests'
import { findTransaction } from './find-transaction'
import { createNodeApi } from './node-api'
import { openFeed } from './open-feed'
import { publishTransaction } from './publish-transaction'
import { readBlock } from './read-block'
import { readHistoryRange } from './read-history-range'
import { readHeight, readStatus } from './read-status'

/**
 * Anybody can send an account messages of about 250 kB of JSON. A page of those
 * must stay within the reply limit of the node's HTTP client.
 */
const HISTORY_PAGE_SIZE = { operator: 200, custom: 30 }

export function createAdamantAdapter(context: AdapterContext): NodeAdapter {
	const { endpoint, http, admNethash } = context
	const pageSize =
		HISTORY_PAGE_SIZE[endpoint.isCustom ? 'custom' : 'operator']
	const createApi = (signal: AbortSignal) => createNodeApi(http, signal)

	return {
		getStatus: signal => readStatus(createApi(signal), admNethash),
		getBlock: (height, signal) => readBlock(createApi(signal), height),
		broadcastTransaction: (rawTx, signal) =>
			publishTransaction(createApi(signal), rawTx),
		registerPublicKey: (publicKey, signal) =>
			registerPublicKey(createApi(signal), publicKey),
		openFeed: listener => openFeed(context, listener),
		queryHandlers: {
			balance: ({ params }, signal) =>
				readBalance(createApi(signal), params.address),
			async transaction({ params }, signal) {
				const api = createApi(signal)
				const height = await readHeight(api)
				return {
					transaction: await findTransaction(api, params.id),
					height
				}
			},
			history_range: ({ params }, signal) =>
				readHistoryRange(createApi(signal), params, pageSize),
			pool_transactions: ({ params }, signal) =>
				readPoolTransactions(createApi(signal), params.address),
			public_key: ({ params }, signal) =>
				readPublicKey(createApi(signal), params.address),
			state_records: ({ params }, signal) =>
				readStateRecords(createApi(signal), params)
		}
	}
}
