import {
	type QueryParams,
	type QueryResult,
	isAdmTransaction
} from '@sealpost/core'

import type { ChainBlock } from '../adapters/node-adapter.type'
import { countWithinFrameBudget } from '../utils/count-within-frame-budget'

/** A larger result needs paging, which the node adapter implements. */
const MAX_HISTORY_TRANSACTION_COUNT = 200

/** The newest blocks of one network, with consecutive heights. */
export interface RecentBlocks {
	getTipHeight(): number | undefined
	getBlockHash(height: number): string | undefined
	/** Replaces every block at or above `block.height`. */
	appendBlock(block: ChainBlock): void
	/** Returns `false`, and stores nothing, unless `block` is the parent of the oldest block. */
	prependBlock(block: ChainBlock): boolean
	/** Returns `null` unless the stored blocks cover the whole range. */
	readHistoryRange(
		params: QueryParams<'history_range'>
	): QueryResult<'history_range'> | null
}

export function createRecentBlocks(maxBlockCount: number): RecentBlocks {
	let blocks: ReturnType<typeof compactBlock>[] = []

	/** Only ADM history is served from memory, so other transactions are not retained. */
	function compactBlock(block: ChainBlock) {
		return {
			...block,
			transactions: block.transactions.filter(isAdmTransaction)
		}
	}

	function readHistoryRange(
		params: QueryParams<'history_range'>
	): QueryResult<'history_range'> | null {
		const [oldestBlock] = blocks
		const height = blocks.at(-1)?.height
		if (!oldestBlock || height === undefined) return null
		const { address, fromHeight, toHeight = height } = params
		const isStartCovered =
			fromHeight >= oldestBlock.height ||
			oldestBlock.previousHash === null
		if (!isStartCovered || fromHeight > toHeight || toHeight > height)
			return null

		const transactions = blocks
			.filter(
				block => block.height >= fromHeight && block.height <= toHeight
			)
			.flatMap(block => block.transactions)
			.filter(
				({ senderId, recipientId }) =>
					senderId === address || recipientId === address
			)
			.reverse()
		if (
			transactions.length > MAX_HISTORY_TRANSACTION_COUNT ||
			countWithinFrameBudget(transactions) < transactions.length
		)
			return null
		return { transactions, fromHeight, toHeight, remainingCount: 0, height }
	}

	return {
		getTipHeight: () => blocks.at(-1)?.height,
		getBlockHash: height =>
			blocks.find(block => block.height === height)?.hash,
		appendBlock(block) {
			const ancestors = blocks.filter(
				({ height }) => height < block.height
			)
			blocks = [...ancestors, compactBlock(block)].slice(-maxBlockCount)
		},
		prependBlock(block) {
			if (blocks[0]?.previousHash !== block.hash) return false
			blocks.unshift(compactBlock(block))
			return true
		},
		readHistoryRange
	}
}
