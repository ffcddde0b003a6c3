import { ETHEREUM_CHAIN_ID } from '@sealpost/core'

import type { AdapterContext } from '../adapter-context.type'
import { type JsonRpc, createJsonRpc, parseResult } from '../coins/json-rpc'
import { parseRequestAddress, parseRequestId } from '../coins/parse-request'
import { createRestApi } from '../coins/rest-api'
import type { NodeAdapter, NodeStatus } from '../node-adapter.type'
import { NodeError } from '../node-error'

import { readBalance, readGasFee, readNonce } from './account-requests'
import { countSchema, quantitySchema } from './ethereum-reply.schema'
import { findRawTransaction } from './find-raw-transaction'
import { findTransactions } from './find-transactions'
import { createBlockScanner } from './history/block-candidates'
import { readHistory } from './history/read-history'
import { publishTransaction } from './publish-transaction'
import { readBlock, readHeight } from './read-block'

async function readStatus(rpc: JsonRpc): Promise<NodeStatus> {
	const [chainIdReply, heightReply] = await rpc.sendBatch([
		['eth_chainId'],
		['eth_blockNumber']
	])
	if (parseResult(chainIdReply, quantitySchema) !== ETHEREUM_CHAIN_ID)
		throw new NodeError(
			'wrong_network',
			`chain id is not ${ETHEREUM_CHAIN_ID}`
		)
	return { height: parseResult(heightReply, countSchema) }
}

export function createEthereumAdapter({ http }: AdapterContext): NodeAdapter {
	const createRpc = (signal: AbortSignal) => createJsonRpc(http, signal)
	const scanBlocks = createBlockScanner()

	return {
		getStatus: signal => readStatus(createRpc(signal)),
		getBlock: (height, signal) => readBlock(createRpc(signal), height),
		broadcastTransaction: (rawTx, signal) =>
			publishTransaction(createRpc(signal), rawTx),
		queryHandlers: {
			balance: async ({ coin, params }, signal) =>
				readBalance(
					createRpc(signal),
					coin,
					parseRequestAddress('ETH', params.address)
				),
			nonce: async ({ params }, signal) =>
				readNonce(
					createRpc(signal),
					parseRequestAddress('ETH', params.address)
				),
			gas_fee: ({ params }, signal) =>
				readGasFee(createRpc(signal), params),
			async transaction({ params }, signal) {
				const id = parseRequestId('ETH', params.id)
				const rpc = createRpc(signal)
				const height = await readHeight(rpc)
				const [transaction = null] = await findTransactions(rpc, [id])
				return { transaction, height }
			},
			raw_transaction: async ({ params }, signal) => ({
				rawTx: await findRawTransaction(
					createRpc(signal),
					parseRequestId('ETH', params.id)
				)
			}),
			history: async ({ coin, params }, signal) =>
				readHistory(
					{
						rpc: createRpc(signal),
						indexer: createRestApi(http, signal),
						scanBlocks
					},
					{
						coin,
						address: parseRequestAddress('ETH', params.address),
						cursor: params.cursor
					}
				)
		}
	}
}
