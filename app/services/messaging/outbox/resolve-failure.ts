import type { MessageFailureCode } from '@/types/message.type'

import { markFailed, markQueued } from '../storage/message-transitions'
import type { StoredMessage } from '../storage/stored-message.type'

const FIRST_RETRY_DELAY_MS = 4000
const MAX_RETRY_DELAY_MS = 10 * 60_000
/** A relay can falsely report `not_sent`, and every attempt that confirms pays a fee. */
const MAX_NOT_SENT_RETRY_COUNT = 3

/**
 * An own claim always returns to the queue, because its coins have left. Another
 * message does so only if no node received it, and an ADM transfer never does.
 */
export function resolveFailure(
	message: StoredMessage,
	code: MessageFailureCode,
	chain: { height: number; timeMs: number }
): StoredMessage {
	const { content, outbox } = message
	if (!outbox || content.kind === 'adm_transfer')
		return markFailed(message, code, chain.height)
	const retryCount = outbox.automaticRetryCount
	const shouldRetry =
		content.kind === 'transfer_claim' ||
		(code === 'not_sent' && retryCount < MAX_NOT_SENT_RETRY_COUNT)
	if (!shouldRetry) return markFailed(message, code, chain.height)
	const delayMs = Math.min(
		FIRST_RETRY_DELAY_MS * 2 ** retryCount,
		MAX_RETRY_DELAY_MS
	)
	return markQueued(message, {
		automaticRetryCount: retryCount + 1,
		notBeforeMs: chain.timeMs + delayMs
	})
}
