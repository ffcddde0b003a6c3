import { LRUCache } from 'lru-cache'

import { listIntegers, readConcurrently } from '../../coins/iterate'
import type { JsonRpc } from '../../coins/json-rpc'
import { NodeError } from '../../node-error'
import type { NodeTransaction } from '../ethereum-reply.schema'
import { readBlockBody } from '../read-block'

import type { Candidate, HistoryScope } from './candidate.type'

const MAX_INDEXER_LAG_BLOCKS = 12
const MAX_CACHED_PAYMENT_COUNT = 10_000
/** Bounds the time for which a replaced block hides the payments of its successor. */
const CACHE_TTL_MS = 24_000

type Payment = Pick<NodeTransaction, 'hash' | 'from' | 'to'>

/** Lists the ETH payments of `scope.address` in the blocks above `indexedHeight`. */
export type BlockScanner = (
	rpc: JsonRpc,
	scope: HistoryScope,
	indexedHeight: number
) => Promise<Candidate[]>

/** Every client's first page needs the same few blocks, so one node's scanner caches them. */
export function createBlockScanner(): BlockScanner {
	const paymentsByHeight = new LRUCache<number, Payment[]>({
		ttl: CACHE_TTL_MS,
		maxSize: MAX_CACHED_PAYMENT_COUNT,
		sizeCalculation: payments => payments.length + 1
	})

	async function listPayments(
		rpc: JsonRpc,
		height: number
	): Promise<Payment[]> {
		const cachedPayments = paymentsByHeight.get(height)
		if (cachedPayments) return cachedPayments
		const { transactions } = await readBlockBody(rpc, height)
		const payments = transactions
			.filter(({ value }) => value > 0n)
			.map(({ hash, from, to }) => ({ hash, from, to }))
		paymentsByHeight.set(height, payments)
		return payments
	}

	return async (rpc, { address, toHeight }, indexedHeight) => {
		if (toHeight - indexedHeight > MAX_INDEXER_LAG_BLOCKS)
			throw new NodeError(
				'unavailable',
				`indexed height ${indexedHeight} lags behind ${toHeight}`
			)
		const account = address.toLowerCase()
		const candidatesByBlock = await readConcurrently(
			listIntegers(indexedHeight + 1, toHeight),
			async height =>
				(await listPayments(rpc, height))
					.filter(
						({ from, to }) => from === account || to === account
					)
					.map(({ hash }) => ({ id: hash, height }))
		)
		return candidatesByBlock.flat()
	}
}
