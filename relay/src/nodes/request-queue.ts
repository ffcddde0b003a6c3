import { NodeError } from '../adapters/node-error'
import type { RelayContext } from '../relay-context.type'

const PRIORITIES = ['write', 'lookup', 'history'] as const
export type RequestPriority = (typeof PRIORITIES)[number]

/** The share of the node's concurrency that a priority may fill; the rest stays free for higher ones. */
const CONCURRENCY_SHARES: Record<RequestPriority, number> = {
	write: 1,
	lookup: 0.75,
	history: 0.5
}
const BUSY_RETRY_MS = 2000

export interface RequestOrigin {
	priority: RequestPriority
	clientId: number
}

export interface RequestQueue {
	hasFreeSlot(priority: RequestPriority): boolean
	/** Rejects with `rate_limited`, without running `task`, when the queue is full or too slow. */
	runTask<Value>(
		origin: RequestOrigin,
		task: () => Promise<Value>
	): Promise<Value>
}

/** Serves priorities in order, and the clients within one priority in round-robin order. */
export function createRequestQueue({
	limits,
	intervals
}: RelayContext): RequestQueue {
	const waitersByPriority: Record<
		RequestPriority,
		Map<number, (() => void)[]>
	> = {
		write: new Map(),
		lookup: new Map(),
		history: new Map()
	}
	const waitingCounts = { write: 0, lookup: 0, history: 0 }
	let runningCount = 0

	function hasFreeSlot(priority: RequestPriority): boolean {
		return (
			runningCount <
			limits.maxNodeConcurrency * CONCURRENCY_SHARES[priority]
		)
	}

	function waitForSlot({ priority, clientId }: RequestOrigin): Promise<void> {
		const waiters = waitersByPriority[priority].get(clientId) ?? []
		// A queue that other clients have filled still admits one request per client.
		if (
			waiters.length > 0 &&
			waitingCounts[priority] >= limits.maxNodeQueueLength
		) {
			const message = `queue length reached maxNodeQueueLength ${limits.maxNodeQueueLength}`
			throw new NodeError('rate_limited', message, BUSY_RETRY_MS)
		}
		waitingCounts[priority] += 1
		return new Promise(resolve => {
			waiters.push(resolve)
			waitersByPriority[priority].set(clientId, waiters)
		})
	}

	function resumeNextWaiter(): void {
		for (const priority of PRIORITIES) {
			const waitersByClient = waitersByPriority[priority]
			const [nextEntry] = waitersByClient
			if (!nextEntry || !hasFreeSlot(priority)) continue
			const [clientId, waiters] = nextEntry
			waitingCounts[priority] -= 1
			runningCount += 1
			waiters.shift()?.()
			// Reinsertion moves the client to the end of the map's iteration order.
			waitersByClient.delete(clientId)
			if (waiters.length > 0) waitersByClient.set(clientId, waiters)
			return
		}
	}

	async function runTask<Value>(
		origin: RequestOrigin,
		task: () => Promise<Value>
	): Promise<Value> {
		const deadlineMs = Date.now() + intervals.requestTimeoutMs
		if (hasFreeSlot(origin.priority)) runningCount += 1
		else await waitForSlot(origin)
		try {
			if (Date.now() >= deadlineMs) {
				const message = `queue time reached requestTimeoutMs ${intervals.requestTimeoutMs}`
				throw new NodeError('rate_limited', message, BUSY_RETRY_MS)
			}
			return await task()
		} finally {
			runningCount -= 1
			resumeNextWaiter()
		}
	}

	return { hasFreeSlot, runTask }
}
