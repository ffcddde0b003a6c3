import { hexToBytes } from '@noble/hashes/utils.js'
import {
	type QueryParams,
	type ReportedAdmTransaction,
	convertToAdmTimestamp,
	deriveAdmAddress
} from '@sealpost/core'

import { listUnconfirmedEntries, locateInPool } from '../chain-state'
import type { ChainState, LocatedEntry, NodeApi } from '../chain.type'
import { type Ledger, countEntriesUpTo } from '../ledger'

import {
	type AdmEntry,
	admIndexer,
	getRecordKey,
	getSpentAmount
} from './adm-entry'

const HISTORY_RANGE_SIZE = 200
const MAX_RECORD_COUNT = 100

/** The newest whole blocks of the range, with about `HISTORY_RANGE_SIZE` transactions. */
function readHistoryRange(
	ledger: Ledger<AdmEntry>,
	params: QueryParams<'history_range'>,
	nodeHeight: number
) {
	const entries = ledger.getIndexedEntries(params.address)
	const toHeight = Math.min(params.toHeight ?? nodeHeight, nodeHeight)
	const endIndex = countEntriesUpTo(entries, toHeight)
	const firstIndex = Math.min(
		endIndex,
		countEntriesUpTo(entries, params.fromHeight - 1)
	)
	const isComplete = endIndex - firstIndex <= HISTORY_RANGE_SIZE
	const oldestHeight = isComplete
		? params.fromHeight
		: entries[endIndex - HISTORY_RANGE_SIZE]!.height
	const startIndex = isComplete
		? firstIndex
		: countEntriesUpTo(entries, oldestHeight - 1)
	const remainingCount = startIndex - firstIndex
	return {
		entries: entries.slice(startIndex, endIndex).reverse(),
		fromHeight: remainingCount === 0 ? params.fromHeight : oldestHeight,
		toHeight,
		remainingCount
	}
}

export function createAdmNodeApi(node: {
	state: ChainState<AdmEntry>
	getHeight(): number
	findSharedPublicKey(address: string): string | null
}): NodeApi<AdmEntry> {
	const { state, getHeight } = node
	const { ledger } = state
	// A registration or a broadcast teaches a key to this node only.
	const localPublicKeys = new Map<string, string>()

	const findPublicKey = (address: string): string | null =>
		localPublicKeys.get(address) ?? node.findSharedPublicKey(address)
	const listPoolEntries = (address: string): AdmEntry[] =>
		listUnconfirmedEntries(state, admIndexer, {
			indexKey: address,
			nodeHeight: getHeight()
		})

	function reportEntry({
		entry,
		height,
		timeMs
	}: LocatedEntry<AdmEntry>): ReportedAdmTransaction {
		return {
			...entry,
			height,
			recipientPublicKey:
				entry.recipientId && findPublicKey(entry.recipientId),
			blockTimestamp:
				timeMs === null ? null : convertToAdmTimestamp(timeMs)
		}
	}

	return {
		reportEntry,
		observeBroadcast: entry =>
			void localPublicKeys.set(entry.senderId, entry.senderPublicKey),
		async registerPublicKey(publicKey) {
			localPublicKeys.set(
				deriveAdmAddress(hexToBytes(publicKey)),
				publicKey
			)
		},
		queryHandlers: {
			async balance({ params: { address } }) {
				const confirmed = ledger.getBalance(address, getHeight())
				const unconfirmed = listPoolEntries(address)
					.filter(entry => entry.senderId === address)
					.reduce(
						(balance, entry) => balance - getSpentAmount(entry),
						confirmed
					)
				return {
					confirmed: String(confirmed),
					unconfirmed: String(unconfirmed > 0n ? unconfirmed : 0n),
					height: getHeight()
				}
			},
			async history_range({ params }) {
				const { entries, ...range } = readHistoryRange(
					ledger,
					params,
					getHeight()
				)
				return {
					...range,
					transactions: entries.map(reportEntry),
					height: getHeight()
				}
			},
			pool_transactions: async ({ params: { address } }) => ({
				transactions: listPoolEntries(address).map(entry =>
					reportEntry(locateInPool(entry))
				)
			}),
			async public_key({ params: { address } }) {
				const publicKey = findPublicKey(address)
				return {
					publicKey,
					isKnownAccount:
						publicKey !== null ||
						ledger.getBalance(address, getHeight()) > 0n
				}
			},
			async state_records({ params: { address, key } }) {
				const entries = ledger.getIndexedEntries(
					getRecordKey(address, key)
				)
				const visibleEntries = entries.slice(
					0,
					countEntriesUpTo(entries, getHeight())
				)
				return {
					transactions: visibleEntries
						.slice(-MAX_RECORD_COUNT)
						.reverse()
						.map(reportEntry),
					height: getHeight()
				}
			}
		}
	}
}
