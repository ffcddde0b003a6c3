import { z } from 'zod'

import type { AdapterContext } from '../adapter-context.type'
import { assertReply } from '../assert-reply'
import { readConcurrently } from '../coins/iterate'
import {
	type RestApi,
	createRestApi,
	parseLosslessJson
} from '../coins/rest-api'
import type { NodeAdapter } from '../node-adapter.type'
import { createUtxoAdapter } from '../utxo/create-utxo-adapter'
import { summarizeReplyTransaction } from '../utxo/create-utxo-transaction'
import { convertTextRejection } from '../utxo/publish-transaction'
import type { UnspentOutput, UtxoNode } from '../utxo/utxo-node.type'
import {
	amountSchema,
	bytesSchema,
	coinAmountSchema,
	hashSchema,
	outputIndexSchema,
	signedAmountSchema
} from '../utxo/utxo-reply.schema'

import {
	calculateHeight,
	convertTransaction,
	getInclusion,
	tipSchema,
	transactionSchema
} from './insight-transaction'
import { readBlock } from './read-block'
import { readHistory } from './read-history'

const ABSENCE_TEXT = 'Not found'
/** Insight converts amounts in floating point, which is exact up to 15 digits. */
const MAX_EXACT_AMOUNT = 10n ** 15n

const blockIndexSchema = z.object({ blockHash: hashSchema })
const rawTransactionSchema = z.object({ rawtx: bytesSchema })
const acceptanceSchema = z.object({ txid: hashSchema })
const unspentOutputSchema = z.object({
	txid: hashSchema,
	vout: outputIndexSchema,
	amount: coinAmountSchema,
	satoshis: amountSchema.optional(),
	height: z.int().nullish(),
	confirmations: z.int().nullish()
})

async function findRawTransaction(
	api: RestApi,
	id: string
): Promise<string | null> {
	const text = await api.findText(`/api/rawtx/${id}`, ABSENCE_TEXT)
	return text === null
		? null
		: parseLosslessJson(text, rawTransactionSchema).rawtx
}

/** The app refuses to spend an output whose amount differs from that in its transaction. */
async function readExactAmount(
	api: RestApi,
	output: z.infer<typeof unspentOutputSchema>
): Promise<bigint> {
	const listedAmount = output.satoshis ?? output.amount
	if (listedAmount <= MAX_EXACT_AMOUNT) return listedAmount
	const rawTx = await findRawTransaction(api, output.txid)
	assertReply(rawTx !== null, 'hold the transaction of an unspent output')
	const amount = summarizeReplyTransaction('DOGE', rawTx).outputAmounts[
		output.vout
	]
	assertReply(amount !== undefined, 'hold the listed output')
	return amount
}

async function readUnspentOutputs(
	api: RestApi,
	address: string,
	tipHeight: number
): Promise<UnspentOutput[]> {
	// With the cache, older versions cap `confirmations`.
	const outputs = await api.fetchJson(
		`/api/addr/${address}/utxo?noCache=1`,
		z.array(unspentOutputSchema)
	)
	return readConcurrently(outputs, async output => ({
		transactionId: output.txid,
		outputIndex: output.vout,
		amount: String(await readExactAmount(api, output)),
		height: calculateHeight(output, tipHeight)
	}))
}

function createInsightNode(api: RestApi): UtxoNode {
	return {
		readHeight: () => api.fetchJson('/api/status', tipSchema),
		readBlockHash: async height =>
			(
				await api.fetchJson(
					`/api/block-index/${height}`,
					blockIndexSchema
				)
			).blockHash,
		readBlock: (height, hash) => readBlock(api, height, hash),
		async readBalance(address) {
			const [confirmed, poolChange] = await Promise.all([
				api.fetchJson(`/api/addr/${address}/balance`, amountSchema),
				api.fetchJson(
					`/api/addr/${address}/unconfirmedBalance`,
					signedAmountSchema
				)
			])
			return { confirmed, poolChange }
		},
		readUnspentOutputs: (address, tipHeight) =>
			readUnspentOutputs(api, address, tipHeight),
		readHistory: request => readHistory(api, request),
		async findTransaction(id, tipHeight) {
			const text = await api.findText(`/api/tx/${id}`, ABSENCE_TEXT)
			if (text === null) return null
			const transaction = parseLosslessJson(text, transactionSchema)
			return convertTransaction(
				transaction,
				getInclusion(transaction, tipHeight)
			)
		},
		findRawTransaction: id => findRawTransaction(api, id),
		async submitTransaction(rawTx) {
			const reply = await api.sendRequest({
				path: '/api/tx/send',
				json: { rawtx: rawTx }
			})
			if (reply.status !== 200) return convertTextRejection(reply)
			return {
				isAccepted: true,
				id: parseLosslessJson(reply.text, acceptanceSchema).txid
			}
		}
	}
}

export function createInsightAdapter({ http }: AdapterContext): NodeAdapter {
	return createUtxoAdapter('DOGE', signal =>
		createInsightNode(createRestApi(http, signal))
	)
}
