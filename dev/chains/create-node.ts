import type { Network } from '@sealpost/core'
import { type FeedListener, type NodeAdapter, NodeError } from '@sealpost/relay'

import { locateEntry, locateInPool } from './chain-state'
import type { Chain } from './chain.type'

/** A `stopped` node refuses connections; a `stalled` one accepts them and never answers. */
export const NODE_CONDITIONS = ['running', 'stopped', 'stalled'] as const
export type NodeCondition = (typeof NODE_CONDITIONS)[number]

export interface StandInNode {
	network: Network
	url: string
	adapter: NodeAdapter
	/** Received requests by adapter method or query method. */
	requestCounts: Record<string, number>
	setCondition(condition: NodeCondition): void
	/** Keeps the node `blockCount` blocks behind the tip. */
	setLag(blockCount: number): void
	setLatency(latencyMs: number): void
}

function waitForAbort(signal: AbortSignal): Promise<never> {
	return new Promise((_resolve, reject) => {
		const rejectRequest = (): void =>
			reject(new NodeError('unavailable', 'the node did not answer'))
		if (signal.aborted) rejectRequest()
		else signal.addEventListener('abort', rejectRequest, { once: true })
	})
}

export function createNode<Item>(chain: Chain<Item>, url: string): StandInNode {
	const { network, ledger } = chain
	const requestCounts: Record<string, number> = {}
	const feedListeners = new Set<FeedListener>()
	let condition: NodeCondition = 'running'
	let lagBlockCount = 0
	let latencyMs = 0

	const getHeight = (): number =>
		Math.max(0, ledger.getHeight() - lagBlockCount)
	const api = chain.rules.createNodeApi(getHeight)

	async function serveRequest<Result>(
		methodName: string,
		signal: AbortSignal,
		handleRequest: () => Result | Promise<Result>
	): Promise<Result> {
		if (condition === 'stopped')
			throw new NodeError(
				'unreachable',
				'the node refused the connection'
			)
		requestCounts[methodName] = (requestCounts[methodName] ?? 0) + 1
		if (condition === 'stalled') return waitForAbort(signal)
		if (latencyMs > 0)
			await new Promise(resolve => setTimeout(resolve, latencyMs))
		return handleRequest()
	}

	function notifyFeeds(
		notifyListener: (listener: FeedListener) => void
	): void {
		if (condition === 'running') [...feedListeners].forEach(notifyListener)
	}

	function closeFeeds(): void {
		for (const listener of [...feedListeners]) {
			feedListeners.delete(listener)
			listener.onClose()
		}
	}

	const queryHandlers: NodeAdapter['queryHandlers'] = {
		...api.queryHandlers,
		async transaction({ params: { id } }) {
			const locatedEntry = locateEntry(chain, id, getHeight())
			return {
				transaction: locatedEntry && api.reportEntry(locatedEntry),
				height: getHeight()
			}
		}
	}
	const servedHandlers = Object.entries(queryHandlers).map(
		([methodName, handleQuery]) => [
			methodName,
			(request: never, signal: AbortSignal) =>
				serveRequest<unknown>(methodName, signal, () =>
					handleQuery(request, signal)
				)
		]
	)

	const adapter: NodeAdapter = {
		queryHandlers: Object.fromEntries(servedHandlers),
		getStatus: signal =>
			serveRequest('getStatus', signal, () => ({
				height: getHeight(),
				timeMs:
					network === 'ADM' ? chain.options.getTimeMs() : undefined
			})),
		getBlock: (height, signal) =>
			serveRequest('getBlock', signal, () => {
				if (height > getHeight())
					throw new NodeError(
						'unavailable',
						`height ${height} is above the tip`
					)
				return {
					height,
					hash: ledger.getBlockHash(height),
					previousHash:
						height > 0 ? ledger.getBlockHash(height - 1) : null,
					transactions: ledger
						.getBlockEntries(height)
						.map(api.reportEntry)
				}
			}),
		broadcastTransaction: (rawTx, signal) =>
			serveRequest('broadcastTransaction', signal, () =>
				chain.receiveBroadcast(rawTx, api.observeBroadcast)
			)
	}

	// As on the real networks, only an ADM node registers keys and pushes; the relay polls the others.
	if (network === 'ADM') {
		adapter.registerPublicKey = (publicKey, signal) =>
			serveRequest('registerPublicKey', signal, () =>
				api.registerPublicKey?.(publicKey, signal)
			)
		adapter.openFeed = listener => {
			feedListeners.add(listener)
			if (condition === 'stopped') void Promise.resolve().then(closeFeeds)
			return () => void feedListeners.delete(listener)
		}
		chain.subscribe({
			onPoolEntry: entry =>
				notifyFeeds(listener =>
					listener.onPoolTransaction(
						api.reportEntry(locateInPool(entry))
					)
				),
			onHeight: () =>
				notifyFeeds(listener => listener.onHeight(getHeight()))
		})
	}

	return {
		network,
		url,
		adapter,
		requestCounts,
		setCondition(newCondition) {
			condition = newCondition
			if (condition === 'stopped') closeFeeds()
		},
		setLag(blockCount) {
			lagBlockCount = blockCount
		},
		setLatency(newLatencyMs) {
			latencyMs = newLatencyMs
		}
	}
}
