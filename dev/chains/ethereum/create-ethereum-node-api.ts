import {
	COINS,
	type EthereumTransaction,
	type QueryParams,
	type QueryResult,
	decodeTransferData,
	findCoinByContract
} from '@sealpost/core'

import {
	createRefusal,
	getPoolEntries,
	locateEntry,
	readHistoryPage
} from '../chain-state'
import type { ChainState, LocatedEntry, NodeApi } from '../chain.type'

import {
	type EthereumEntry,
	getAccountKey,
	getNonceKey,
	getRequiredGas
} from './ethereum-entry'

const PRIORITY_FEE_PER_GAS = 100_000_000n

/** The first nonce that no block and no consecutive pool transaction uses. */
export function getPendingNonce(
	state: ChainState<EthereumEntry>,
	address: string
): number {
	const nonceKey = getNonceKey(address)
	const poolNonces = getPoolEntries(state)
		.filter(({ from }) => getNonceKey(from) === nonceKey)
		.map(({ nonce }) => nonce)
	let nonce = Number(state.ledger.getBalance(nonceKey))
	while (poolNonces.includes(nonce)) nonce += 1
	return nonce
}

export function estimateGasFee(
	{ ledger }: ChainState<EthereumEntry>,
	call: QueryParams<'gas_fee'>,
	baseFeePerGas: bigint
): QueryResult<'gas_fee'> {
	const token = findCoinByContract(call.to)
	if (BigInt(call.value) > ledger.getBalance(getAccountKey('ETH', call.from)))
		throw createRefusal('insufficient funds for transfer')
	if (token) {
		const transfer = decodeTransferData(call.data)
		if (
			!transfer ||
			transfer.amount > ledger.getBalance(getAccountKey(token, call.from))
		)
			throw createRefusal('execution reverted')
	}
	return {
		baseFeePerGas: String(baseFeePerGas),
		priorityFeePerGas: String(PRIORITY_FEE_PER_GAS),
		gasEstimate: String(getRequiredGas(token ?? 'ETH'))
	}
}

/** As on a real node, a balance and a history ignore the pool. */
export function createEthereumNodeApi(node: {
	state: ChainState<EthereumEntry>
	getHeight(): number
	getBaseFee(): bigint
}): NodeApi<EthereumEntry> {
	const { state, getHeight } = node
	const { ledger } = state

	function reportEntry({
		entry,
		height,
		timeMs
	}: LocatedEntry<EthereumEntry>): EthereumTransaction {
		const { id, from, to, value, nonce, transfer } = entry
		const { contract } = COINS[transfer.coin]
		const receipt = height === null ? undefined : entry.receipt
		return {
			family: 'ethereum',
			id,
			height,
			blockHash:
				height === null ? null : `0x${ledger.getBlockHash(height)}`,
			blockTimeMs: timeMs,
			fee: receipt?.fee ?? null,
			from,
			to,
			value,
			nonce,
			isSuccessful: receipt?.isSuccessful ?? null,
			tokenTransfers: contract
				? [{ contract, from, to: transfer.to, amount: transfer.amount }]
				: []
		}
	}

	return {
		reportEntry,
		queryHandlers: {
			async balance({ coin, params: { address } }) {
				const balance = String(
					ledger.getBalance(getAccountKey(coin, address), getHeight())
				)
				return {
					confirmed: balance,
					unconfirmed: balance,
					height: getHeight()
				}
			},
			async history({ coin, params: { address, cursor } }) {
				const { entries, nextCursor } = readHistoryPage(state, {
					indexKey: getAccountKey(coin, address),
					nodeHeight: getHeight(),
					cursor
				})
				return {
					transactions: entries.map(reportEntry),
					nextCursor,
					height: getHeight()
				}
			},
			raw_transaction: async ({ params: { id } }) => ({
				rawTx: locateEntry(state, id, getHeight())?.entry.rawTx ?? null
			}),
			gas_fee: async ({ params }) =>
				estimateGasFee(state, params, node.getBaseFee()),
			nonce: async ({ params: { address } }) => ({
				latest: Number(
					ledger.getBalance(getNonceKey(address), getHeight())
				),
				pending: getPendingNonce(state, address)
			})
		}
	}
}
