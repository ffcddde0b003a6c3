import {
	type UnspentOutput,
	type UtxoTransaction,
	formatOutpoint
} from '@sealpost/core'

import {
	listUnconfirmedEntries,
	locateEntry,
	locateInPool,
	readHistoryPage
} from '../chain-state'
import type { ChainState, LocatedEntry, NodeApi } from '../chain.type'
import { sumBalanceChanges } from '../ledger'

import { type UtxoEntry, calculateFee, utxoIndexer } from './utxo-entry'

/** Includes pool outputs and omits outputs spent in the pool. */
export function listUnspentOutputs(
	state: ChainState<UtxoEntry>,
	address: string,
	nodeHeight: number
): UnspentOutput[] {
	const locatedEntries = [
		...state.ledger
			.getIndexedEntries(address)
			.filter(({ height }) => height <= nodeHeight),
		...listUnconfirmedEntries(state, utxoIndexer, {
			indexKey: address,
			nodeHeight
		}).map(locateInPool)
	]
	const spentOutpoints = new Set(
		locatedEntries.flatMap(({ entry }) => entry.inputs.map(formatOutpoint))
	)
	return locatedEntries
		.flatMap(({ entry, height }) =>
			entry.outputs.flatMap((output, outputIndex) =>
				output.address === address
					? {
							transactionId: entry.id,
							outputIndex,
							amount: BigInt(output.amount),
							height
						}
					: []
			)
		)
		.filter(output => !spentOutpoints.has(formatOutpoint(output)))
}

export function createUtxoNodeApi(node: {
	state: ChainState<UtxoEntry>
	getHeight(): number
	getFeeRate(): bigint
}): NodeApi<UtxoEntry> {
	const { state, getHeight } = node
	const { ledger } = state
	const listPoolEntries = (address: string): UtxoEntry[] =>
		listUnconfirmedEntries(state, utxoIndexer, {
			indexKey: address,
			nodeHeight: getHeight()
		})

	function reportEntry({
		entry,
		height,
		timeMs
	}: LocatedEntry<UtxoEntry>): UtxoTransaction {
		return {
			family: 'utxo',
			id: entry.id,
			height,
			blockHash: height === null ? null : ledger.getBlockHash(height),
			blockTimeMs: timeMs,
			fee: String(calculateFee(entry)),
			inputs: entry.inputs,
			outputs: entry.outputs
		}
	}

	return {
		reportEntry,
		queryHandlers: {
			async balance({ params: { address } }) {
				const confirmed = ledger.getBalance(address, getHeight())
				const poolChange = sumBalanceChanges(
					listPoolEntries(address).flatMap(
						utxoIndexer.getBalanceChanges
					),
					address
				)
				return {
					confirmed: String(confirmed),
					unconfirmed: String(confirmed + poolChange),
					height: getHeight()
				}
			},
			async history({ params: { address, cursor } }) {
				const { entries, nextCursor } = readHistoryPage(state, {
					indexKey: address,
					nodeHeight: getHeight(),
					cursor
				})
				const poolEntries =
					cursor === undefined
						? listPoolEntries(address).reverse().map(locateInPool)
						: []
				return {
					transactions: [...poolEntries, ...entries].map(reportEntry),
					nextCursor,
					height: getHeight()
				}
			},
			raw_transaction: async ({ params: { id } }) => ({
				rawTx: locateEntry(state, id, getHeight())?.entry.rawTx ?? null
			}),
			unspent_outputs: async ({ params: { address } }) => ({
				outputs: listUnspentOutputs(state, address, getHeight()).map(
					output => ({ ...output, amount: String(output.amount) })
				),
				height: getHeight()
			}),
			fee_rate: async () => ({
				satoshisPerKilobyte: String(node.getFeeRate())
			})
		}
	}
}
