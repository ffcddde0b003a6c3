import { heightSchema } from '@sealpost/core'
import { z } from 'zod'

import type { AdapterContext } from '../adapter-context.type'
import { type JsonRpc, createJsonRpc, parseResult } from '../coins/json-rpc'
import type { NodeAdapter } from '../node-adapter.type'
import { NodeError } from '../node-error'
import { createUtxoAdapter } from '../utxo/create-utxo-adapter'
import { decodeRawBlock } from '../utxo/decode-raw-block'
import type { UtxoNode } from '../utxo/utxo-node.type'
import { bytesSchema, hashSchema } from '../utxo/utxo-reply.schema'

import {
	readBalance,
	readHistory,
	readUnspentOutputs
} from './address-requests'
import { findRawTransaction, findTransactions } from './find-transactions'

const RAW_BLOCK_VERBOSITY = 0

const chainInfoSchema = z.object({ chain: z.string(), blocks: heightSchema })

function createDashNode(rpc: JsonRpc): UtxoNode {
	return {
		async readHeight() {
			const { chain, blocks } = await rpc.fetchResult(
				['getblockchaininfo'],
				chainInfoSchema
			)
			if (chain !== 'main')
				throw new NodeError('wrong_network', 'chain is not "main"')
			return blocks
		},
		readBlockHash: height =>
			rpc.fetchResult(['getblockhash', height], hashSchema),
		async readBlock(height, hash) {
			const rawBlock = await rpc.fetchResult(
				['getblock', hash, RAW_BLOCK_VERBOSITY],
				bytesSchema
			)
			return decodeRawBlock({ network: 'DASH', height, hash, rawBlock })
		},
		readBalance: address => readBalance(rpc, address),
		readUnspentOutputs: address => readUnspentOutputs(rpc, address),
		readHistory: request => readHistory(rpc, request),
		findTransaction: async id =>
			(await findTransactions(rpc, [id]))[0] ?? null,
		findRawTransaction: id => findRawTransaction(rpc, id),
		async submitTransaction(rawTx) {
			const reply = await rpc.sendCall(['sendrawtransaction', rawTx])
			return reply.error
				? { isAccepted: false, ...reply.error }
				: { isAccepted: true, id: parseResult(reply, hashSchema) }
		}
	}
}

export function createDashAdapter({ http }: AdapterContext): NodeAdapter {
	return createUtxoAdapter('DASH', signal =>
		createDashNode(createJsonRpc(http, signal, { isLossless: true }))
	)
}
