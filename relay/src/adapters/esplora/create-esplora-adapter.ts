import { type QueryResult, heightSchema } from '@sealpost/core'
import { z } from 'zod'

import type { AdapterContext } from '../adapter-context.type'
import {
	type RestApi,
	createRestApi,
	parseLosslessJson
} from '../coins/rest-api'
import type { NodeAdapter } from '../node-adapter.type'
import { NodeError } from '../node-error'
import { parseReplyValue } from '../parse-json-reply'
import { createUtxoAdapter } from '../utxo/create-utxo-adapter'
import { decodeRawBlock } from '../utxo/decode-raw-block'
import { convertTextRejection } from '../utxo/publish-transaction'
import type { UtxoNode } from '../utxo/utxo-node.type'
import {
	bytesSchema,
	createScaledDecimalSchema,
	hashSchema
} from '../utxo/utxo-reply.schema'

import { convertTransaction } from './convert-transaction'
import { balanceSchema, unspentOutputSchema } from './esplora-reply.schema'
import { readHistory } from './read-history'

const ABSENCE_TEXT = 'Transaction not found'
/** Confirmation targets in blocks, in order of preference; a node can lack any of them. */
const FEE_TARGETS = ['2', '1', '3']

/** Satoshis per virtual byte, scaled to a kilobyte. */
const feeEstimatesSchema = z.record(z.string(), createScaledDecimalSchema(3))

async function readFeeRate(api: RestApi): Promise<QueryResult<'fee_rate'>> {
	const estimates = await api.fetchJson('/fee-estimates', feeEstimatesSchema)
	const [estimate] = FEE_TARGETS.flatMap(target => estimates[target] ?? [])
	if (!estimate)
		throw new NodeError('unavailable', 'node has no fee estimate')
	return { satoshisPerKilobyte: String(estimate.ceiling) }
}

function createEsploraNode(api: RestApi): UtxoNode {
	return {
		readHeight: () => api.fetchJson('/blocks/tip/height', heightSchema),
		async readBlockHash(height) {
			const text = await api.fetchText({
				path: `/block-height/${height}`
			})
			return parseReplyValue(text.trim(), hashSchema)
		},
		async readBlock(height, hash) {
			const rawBlock = await api.fetchText({
				path: `/block/${hash}/raw`,
				replyEncoding: 'hex'
			})
			return decodeRawBlock({ network: 'BTC', height, hash, rawBlock })
		},
		readBalance: address =>
			api.fetchJson(`/address/${address}`, balanceSchema),
		readUnspentOutputs: address =>
			api.fetchJson(
				`/address/${address}/utxo`,
				z.array(unspentOutputSchema)
			),
		readHistory: request => readHistory(api, request),
		async findTransaction(id) {
			const text = await api.findText(`/tx/${id}`, ABSENCE_TEXT)
			return text === null
				? null
				: convertTransaction(parseLosslessJson(text, z.unknown()))
		},
		async findRawTransaction(id) {
			const text = await api.findText(`/tx/${id}/hex`, ABSENCE_TEXT)
			return text === null
				? null
				: parseReplyValue(text.trim(), bytesSchema)
		},
		async submitTransaction(rawTx) {
			const reply = await api.sendRequest({ path: '/tx', text: rawTx })
			return reply.status === 200
				? { isAccepted: true, id: reply.text.trim() }
				: convertTextRejection(reply)
		}
	}
}

export function createEsploraAdapter({ http }: AdapterContext): NodeAdapter {
	const adapter = createUtxoAdapter('BTC', signal =>
		createEsploraNode(createRestApi(http, signal))
	)
	return {
		...adapter,
		queryHandlers: {
			...adapter.queryHandlers,
			fee_rate: (_, signal) => readFeeRate(createRestApi(http, signal))
		}
	}
}
