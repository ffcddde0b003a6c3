import type { RelayFrame } from '@sealpost/core'
import type { RateLimiterRes } from 'rate-limiter-flexible'

import { describeError } from '../observability/describe-error'
import { RequestError } from '../requests/request-error'

import { calculateFrameCost } from './calculate-frame-cost'
import type { Client, ConnectionContext } from './connection.type'
import {
	type DecodedFrame,
	type ReplyReference,
	decodeFrame
} from './decode-frame'
import { handleFrame } from './handle-frame'

/** A client that ignores `rate_limited` up to this multiple of its allowance is disconnected. */
const DISCONNECTION_FACTOR = 2

/** Dropping one of these would leave the client with wrong assumptions, such as a disabled node still in use. */
const CONTROL_FRAME_TYPES: readonly DecodedFrame['type'][] = [
	'subscribe',
	'select_nodes',
	'ping'
]

function createErrorFrame(
	error: unknown,
	reference: ReplyReference,
	{ logger, metrics }: ConnectionContext
): RelayFrame {
	if (!(error instanceof RequestError))
		logger.error(
			describeError(error),
			'frame handler threw an unexpected error'
		)
	const { code, message, retryAfterMs } =
		error instanceof RequestError
			? error
			: new RequestError(
					'internal_error',
					'the relay failed to handle the frame'
				)
	metrics.errors.inc({ code })
	return { type: 'error', code, message, retryAfterMs, ...reference }
}

async function handleWithinLimits(
	frame: DecodedFrame,
	usage: RateLimiterRes,
	client: Client,
	context: ConnectionContext
): Promise<RelayFrame | null> {
	const { maxRequestPointsPerMinute, maxPendingRequests } = context.limits
	context.metrics.frames.inc({ type: frame.type })
	if (CONTROL_FRAME_TYPES.includes(frame.type))
		return handleFrame(frame, client, context)
	if (usage.consumedPoints > maxRequestPointsPerMinute) {
		throw new RequestError(
			'rate_limited',
			`request points exceed ${maxRequestPointsPerMinute} per minute`,
			usage.msBeforeNext
		)
	}
	if (client.pendingRequestCount >= maxPendingRequests) {
		throw new RequestError(
			'limit_exceeded',
			`pending request count exceeds ${maxPendingRequests}`
		)
	}
	client.pendingRequestCount += 1
	try {
		return await handleFrame(frame, client, context)
	} finally {
		client.pendingRequestCount -= 1
	}
}

/** Applies the limits to one text frame and sends its reply. Frames start in their order of arrival. */
export async function processFrame(
	text: string,
	client: Client,
	context: ConnectionContext
): Promise<void> {
	const { limits, requestLimiter, clients } = context
	if (!clients.has(client)) return
	if (Buffer.byteLength(text) > limits.maxFrameBytes)
		return client.closeConnection('frame_too_large')

	const decoded = decodeFrame(text)
	// Unlike `consume`, `penalty` resolves over the limit too, so every frame waits the same number of microtasks.
	const usage = await requestLimiter.penalty(
		client.id,
		calculateFrameCost(decoded.frame, text.length)
	)
	if (!clients.has(client)) return
	if (
		usage.consumedPoints >
		limits.maxRequestPointsPerMinute * DISCONNECTION_FACTOR
	) {
		return client.closeConnection('request_rate_exceeded')
	}

	const reply = decoded.frame
		? await handleWithinLimits(decoded.frame, usage, client, context).catch(
				error => createErrorFrame(error, decoded.reference, context)
			)
		: createErrorFrame(decoded.error, decoded.reference, context)
	if (reply) client.sendText(JSON.stringify(reply))
}
