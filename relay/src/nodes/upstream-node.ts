import { COINS, type NodeHealth, getNodeId } from '@sealpost/core'
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible'

import type {
	ChainBlock,
	NodeAdapter,
	NodeEndpoint
} from '../adapters/node-adapter.type'
import { NodeError } from '../adapters/node-error'
import type { RelayContext } from '../relay-context.type'

import { createAdapterCaller } from './adapter-caller'
import { type HealthMonitor, createHealthMonitor } from './health-monitor'
import {
	type RequestOrigin,
	type RequestPriority,
	createRequestQueue
} from './request-queue'

interface UpstreamNodeOptions {
	/** Clients see `endpoint.url`, so it holds no operator credentials. */
	endpoint: NodeEndpoint
	adapter: NodeAdapter
	getTipHeight(): number
	onStatusChange(node: UpstreamNode): void
}

interface NodeRequest<Value> extends RequestOrigin {
	clientKey: string
	/** Concurrent requests with an equal key share one adapter call. */
	coalescingKey?: string
	call(signal: AbortSignal): Promise<Value>
}

export interface UpstreamNode extends NodeEndpoint {
	adapter: NodeAdapter
	health: HealthMonitor
	describeHealth(): NodeHealth
	hasFreeSlot(priority: RequestPriority): boolean
	/** Sends a client's request through the node's queue. Rejects only with `NodeError`. */
	sendRequest<Value>(request: NodeRequest<Value>): Promise<Value>
	/** Bypasses the queue, so that client load cannot delay the feed. */
	fetchBlock(height: number): Promise<ChainBlock>
	stop(): void
}

export function createUpstreamNode(
	options: UpstreamNodeOptions,
	context: RelayContext
): UpstreamNode {
	const { endpoint, adapter } = options
	const { intervals, limits } = context
	const caller = createAdapterCaller(endpoint.network, context)
	const queue = createRequestQueue(context)
	const historyLimiter = new RateLimiterMemory({
		points: limits.maxNodeHistoryReadsPerMinute,
		duration: 60
	})
	const sharedRequests = new Map<string, Promise<unknown>>()
	const health = createHealthMonitor({
		fetchStatus: () =>
			caller.callAdapter(
				{ scope: 'status', timeoutMs: intervals.statusTimeoutMs },
				signal => adapter.getStatus(signal)
			),
		getTipHeight: options.getTipHeight,
		onStatusChange: () => options.onStatusChange(node)
	})

	function reportFailure(error: NodeError): never {
		if (error.kind === 'unreachable' || error.kind === 'wrong_network') {
			health.markOffline(error.kind)
		} else if (error.kind === 'unavailable') {
			// One client's request can cause a server error, so only a health check decides for all clients.
			void health.checkHealth(intervals.healthMaxAgeMs)
		}
		throw error
	}

	async function queueRequest<Value>(
		request: NodeRequest<Value>
	): Promise<Value> {
		const scope = request.priority === 'write' ? 'write' : 'read'
		context.nodeShares.consumeShare(endpoint, request.clientKey, scope)
		if (request.priority === 'history') {
			await historyLimiter
				.consume('history')
				.catch(({ msBeforeNext }: RateLimiterRes) => {
					const message = `history reads exceed maxNodeHistoryReadsPerMinute ${limits.maxNodeHistoryReadsPerMinute}`
					throw new NodeError('rate_limited', message, msBeforeNext)
				})
		}
		return queue.runTask(request, async () => {
			if (health.state.status === 'offline')
				throw new NodeError('unreachable', 'node is offline')
			return caller
				.callAdapter(
					{ scope, timeoutMs: intervals.requestTimeoutMs },
					request.call
				)
				.catch(reportFailure)
		})
	}

	function sendRequest<Value>(request: NodeRequest<Value>): Promise<Value> {
		const { coalescingKey } = request
		if (coalescingKey === undefined) return queueRequest(request)
		const sharedRequest =
			sharedRequests.get(coalescingKey) ??
			queueRequest(request).finally(() =>
				sharedRequests.delete(coalescingKey)
			)
		sharedRequests.set(coalescingKey, sharedRequest)
		return sharedRequest as Promise<Value>
	}

	async function fetchBlock(height: number): Promise<ChainBlock> {
		const isUtxo = COINS[endpoint.network].family === 'utxo'
		const timeoutMs = isUtxo
			? intervals.utxoBlockTimeoutMs
			: intervals.requestTimeoutMs
		const block = await caller
			.callAdapter({ scope: 'read', timeoutMs }, signal =>
				adapter.getBlock(height, signal)
			)
			.catch(reportFailure)
		if (block.height === height) return block
		throw new NodeError(
			'malformed_reply',
			`expected block height ${height}, received ${block.height}`
		)
	}

	function describeHealth(): NodeHealth {
		const { status, pingMs, height } = health.state
		return { id: getNodeId(endpoint), ...endpoint, status, pingMs, height }
	}

	const node: UpstreamNode = {
		...endpoint,
		adapter,
		health,
		describeHealth,
		hasFreeSlot: queue.hasFreeSlot,
		sendRequest,
		fetchBlock,
		stop: caller.stop
	}
	return node
}
