import type { Network } from '@sealpost/core'

import { NodeError } from '../adapters/node-error'
import { describeError } from '../observability/describe-error'
import type { RelayContext } from '../relay-context.type'

const DEFAULT_RETRY_AFTER_MS = 5000
const MAX_RETRY_AFTER_MS = 600_000

/** An ADM node counts these separately, so a 429 on reads must not block broadcasts. */
type RateLimitScope = 'status' | 'read' | 'write'

interface CallOptions {
	scope: RateLimitScope
	timeoutMs: number
}

export interface AdapterCaller {
	/** Settles within `timeoutMs` and rejects only with `NodeError`. */
	callAdapter<Value>(
		options: CallOptions,
		call: (signal: AbortSignal) => Promise<Value>
	): Promise<Value>
	/** Aborts running calls and refuses later ones. */
	stop(): void
}

/** Applies the timeout and the node's `Retry-After` to the adapter calls of one node. */
export function createAdapterCaller(
	network: Network,
	{ logger, metrics }: RelayContext
): AdapterCaller {
	const retryTimesMs: Record<RateLimitScope, number> = {
		status: 0,
		read: 0,
		write: 0
	}
	const runningControllers = new Set<AbortController>()
	let isStopped = false

	async function runWithTimeout<Value>(
		timeoutMs: number,
		call: (signal: AbortSignal) => Promise<Value>
	): Promise<Value> {
		const controller = new AbortController()
		const timer = setTimeout(() => controller.abort(), timeoutMs)
		runningControllers.add(controller)
		try {
			return await new Promise<Value>((resolve, reject) => {
				controller.signal.addEventListener('abort', () =>
					reject(
						new NodeError(
							'unavailable',
							`no reply within ${timeoutMs} ms`
						)
					)
				)
				call(controller.signal).then(resolve, reject)
			})
		} finally {
			clearTimeout(timer)
			runningControllers.delete(controller)
		}
	}

	function convertFailure(error: unknown, scope: RateLimitScope): NodeError {
		if (!(error instanceof NodeError)) {
			logger.error(
				{ network, ...describeError(error) },
				'node adapter threw an unexpected error'
			)
			return new NodeError('malformed_reply', 'node adapter failed')
		}
		if (error.kind !== 'rate_limited') return error
		const retryAfterMs = Math.min(
			error.retryAfterMs ?? DEFAULT_RETRY_AFTER_MS,
			MAX_RETRY_AFTER_MS
		)
		retryTimesMs[scope] = Date.now() + retryAfterMs
		return new NodeError('rate_limited', error.message, retryAfterMs)
	}

	return {
		async callAdapter({ scope, timeoutMs }, call) {
			if (isStopped) throw new NodeError('unreachable', 'node is stopped')
			const retryAfterMs = retryTimesMs[scope] - Date.now()
			if (retryAfterMs > 0)
				throw new NodeError(
					'rate_limited',
					'Retry-After has not elapsed',
					retryAfterMs
				)
			try {
				const value = await runWithTimeout(timeoutMs, call)
				metrics.nodeRequests.inc({ network, outcome: 'ok' })
				return value
			} catch (error) {
				const nodeError = convertFailure(error, scope)
				metrics.nodeRequests.inc({ network, outcome: nodeError.kind })
				throw nodeError
			}
		},
		stop() {
			isStopped = true
			for (const controller of runningControllers) controller.abort()
		}
	}
}
