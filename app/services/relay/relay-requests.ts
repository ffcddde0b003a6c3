import {
	type ClientFrame,
	QUERY_SCHEMAS,
	type QueryResult,
	type RelayFrame
} from '@sealpost/core'

import type { SessionScope } from '@/services/session/session-scope'

import { createPendingReplies } from './pending-replies'
import type { BroadcastOutcome, RelayClient } from './relay-client.type'
import type { RelayConnection } from './relay-connection'
import { RelayError } from './relay.error'

const MAX_RATE_LIMIT_RETRY_COUNT = 3
const MAX_RATE_LIMIT_DELAY_MS = 5000
/** A relay that answers pings but no requests is left after this many timeouts in a row. */
const MAX_TIMEOUT_COUNT = 3

export type ReplyFrame = Extract<
	RelayFrame,
	{ type: 'ack' | 'error' | 'reject' | 'result' }
>

export interface RelayRequests extends Pick<
	RelayClient,
	'broadcastTransaction' | 'registerPublicKey' | 'sendQuery'
> {
	handleReply(frame: ReplyFrame): void
	handleDisconnection(): void
}

function getBroadcastOutcome(error: RelayError): BroadcastOutcome {
	switch (error.code) {
		case 'no_node':
		case 'rate_limited':
			return { status: 'not_sent' }
		case 'invalid_request':
		case 'limit_exceeded':
			return { status: 'rejected', reason: error.message }
		default:
			return { status: 'unknown' }
	}
}

function getRetryDelayMs(error: unknown): number | null {
	if (!(error instanceof RelayError) || error.code !== 'rate_limited')
		return null
	const delayMs = error.retryAfterMs ?? MAX_RATE_LIMIT_DELAY_MS
	return delayMs <= MAX_RATE_LIMIT_DELAY_MS ? delayMs : null
}

/** Matches queries and broadcasts with their replies. */
export function createRelayRequests(
	connection: RelayConnection,
	scope: SessionScope
): RelayRequests {
	const results = createPendingReplies<unknown>(scope)
	const outcomes = createPendingReplies<BroadcastOutcome>(scope)
	let requestCount = 0
	let timeoutCount = 0

	function countTimeout(error: RelayError): never {
		if (error.code === 'timeout') timeoutCount += 1
		if (timeoutCount >= MAX_TIMEOUT_COUNT) connection.failOver()
		throw error
	}

	function sendRequest(
		createFrame: (requestId: string) => ClientFrame
	): Promise<unknown> {
		if (!connection.getRelayUrl())
			return Promise.reject(
				new RelayError('disconnected', 'no relay is connected')
			)
		requestCount += 1
		const requestId = String(requestCount)
		const result = results.waitForReply(requestId)
		connection.sendFrame(createFrame(requestId))
		return result.catch(countTimeout)
	}

	async function sendRequestWithRetry(
		createFrame: (requestId: string) => ClientFrame
	): Promise<unknown> {
		for (let retryCount = 0; ; retryCount += 1) {
			try {
				return await sendRequest(createFrame)
			} catch (error) {
				const delayMs = getRetryDelayMs(error)
				if (
					delayMs === null ||
					retryCount === MAX_RATE_LIMIT_RETRY_COUNT
				)
					throw error
				await scope.waitForDelay(delayMs)
			}
		}
	}

	function handleReply(frame: ReplyFrame): void {
		timeoutCount = 0
		switch (frame.type) {
			case 'result':
				return results.resolveReply(
					String(frame.requestId),
					frame.value
				)
			case 'ack':
				return outcomes.resolveReply(frame.id, { status: 'accepted' })
			case 'reject':
				return outcomes.resolveReply(frame.id, {
					status: 'rejected',
					reason: frame.reason
				})
			case 'error': {
				const error = new RelayError(
					frame.code,
					frame.message,
					frame.retryAfterMs
				)
				if (frame.requestId !== undefined)
					results.rejectReply(String(frame.requestId), error)
				if (frame.id !== undefined)
					outcomes.rejectReply(frame.id, error)
			}
		}
	}

	return {
		async sendQuery(coin, method, params) {
			const value = await sendRequestWithRetry(requestId => ({
				type: 'query',
				requestId,
				coin,
				method,
				params
			}))
			const parsedValue = QUERY_SCHEMAS[method].result.safeParse(value)
			if (!parsedValue.success)
				throw new RelayError(
					'malformed_result',
					`result of method "${method}" does not match its schema`
				)
			return parsedValue.data as QueryResult<typeof method>
		},
		async registerPublicKey(publicKey) {
			await sendRequestWithRetry(requestId => ({
				type: 'register_public_key',
				requestId,
				publicKey
			}))
		},
		async broadcastTransaction({ coin, id, rawTx }) {
			if (!connection.getRelayUrl()) return { status: 'not_sent' }
			const outcome = outcomes.waitForReply(id)
			connection.sendFrame({ type: 'broadcast', coin, rawTx })
			return outcome.catch(countTimeout).catch(getBroadcastOutcome)
		},
		handleReply,
		handleDisconnection() {
			timeoutCount = 0
			const error = new RelayError(
				'disconnected',
				'the relay connection closed'
			)
			results.rejectAllReplies(error)
			outcomes.rejectAllReplies(error)
		}
	}
}
