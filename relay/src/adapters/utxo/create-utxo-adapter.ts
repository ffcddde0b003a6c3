import { type UtxoNetwork, summarizeUtxoTransaction } from '@sealpost/core'

import { assertReply } from '../assert-reply'
import { parseRequestAddress, parseRequestId } from '../coins/parse-request'
import type { NodeAdapter, NodeStatus } from '../node-adapter.type'
import { NodeError } from '../node-error'

import {
	assertTransactionId,
	summarizeReplyTransaction
} from './create-utxo-transaction'
import { publishTransaction } from './publish-transaction'
import type { UtxoNode } from './utxo-node.type'

const GENESIS_HASHES: Record<UtxoNetwork, string> = {
	BTC: '000000000019d6689c085ae165831e934ff763ae46a2a6c172b3f1b60a8ce26f',
	DOGE: '1a91e3dace36e2be3bf030a65679fe821aa1d6ef92e7c9902eb318182c355691',
	DASH: '00000ffd590b1485b3caadc19b22e6379c733355108f107a430458cdf3407ab6'
}
const MAX_READ_ATTEMPTS = 2

/**
 * A block between two requests would count a transaction twice or not at all, and
 * would shift a height that is derived from confirmations, so it repeats `read`.
 */
async function readAtOneHeight<Value extends object>(
	node: UtxoNode,
	read: (tipHeight: number) => Promise<Value>
): Promise<Value & { height: number }> {
	let height = await node.readHeight()
	for (let attempt = 0; attempt < MAX_READ_ATTEMPTS; attempt += 1) {
		const value = await read(height)
		const laterHeight = await node.readHeight()
		if (laterHeight === height) return { ...value, height }
		height = laterHeight
	}
	throw new NodeError('unavailable', 'node height changed during each read')
}

/** The part of an adapter that BTC, DOGE and DASH share. */
export function createUtxoAdapter(
	network: UtxoNetwork,
	connectNode: (signal: AbortSignal) => UtxoNode
): NodeAdapter {
	let isNetworkVerified = false

	/** The status is polled, so the genesis hash is read only at first and after an outage. */
	async function getStatus(signal: AbortSignal): Promise<NodeStatus> {
		const node = connectNode(signal)
		try {
			const height = await node.readHeight()
			isNetworkVerified ||=
				(await node.readBlockHash(0)) === GENESIS_HASHES[network]
			if (isNetworkVerified) return { height }
			throw new NodeError(
				'wrong_network',
				`genesis hash is not that of ${network}`
			)
		} catch (error) {
			isNetworkVerified = false
			throw error
		}
	}

	return {
		getStatus,
		async getBlock(height, signal) {
			const node = connectNode(signal)
			return node.readBlock(height, await node.readBlockHash(height))
		},
		async broadcastTransaction(rawTx, signal) {
			const { id } = summarizeUtxoTransaction({ network, rawTx })
			await publishTransaction(connectNode(signal), { id, rawTx })
		},
		queryHandlers: {
			async balance({ params }, signal) {
				const address = parseRequestAddress(network, params.address)
				const node = connectNode(signal)
				const { confirmed, poolChange, height } = await readAtOneHeight(
					node,
					() => node.readBalance(address)
				)
				const unconfirmed = confirmed + poolChange
				assertReply(
					confirmed >= 0n && unconfirmed >= 0n,
					'hold a non-negative balance'
				)
				return {
					confirmed: String(confirmed),
					unconfirmed: String(unconfirmed),
					height
				}
			},
			async unspent_outputs({ params }, signal) {
				const address = parseRequestAddress(network, params.address)
				const node = connectNode(signal)
				return readAtOneHeight(node, async tipHeight => ({
					outputs: await node.readUnspentOutputs(address, tipHeight)
				}))
			},
			async history({ params }, signal) {
				const address = parseRequestAddress(network, params.address)
				const node = connectNode(signal)
				return readAtOneHeight(node, tipHeight =>
					node.readHistory({
						address,
						cursor: params.cursor,
						tipHeight
					})
				)
			},
			async transaction({ params }, signal) {
				const id = parseRequestId(network, params.id)
				const node = connectNode(signal)
				return readAtOneHeight(node, async tipHeight => {
					const transaction = await node.findTransaction(
						id,
						tipHeight
					)
					if (transaction) assertTransactionId(transaction, id)
					return { transaction }
				})
			},
			async raw_transaction({ params }, signal) {
				const id = parseRequestId(network, params.id)
				const rawTx = await connectNode(signal).findRawTransaction(id)
				if (rawTx !== null)
					assertTransactionId(
						summarizeReplyTransaction(network, rawTx),
						id
					)
				return { rawTx }
			}
		}
	}
}
