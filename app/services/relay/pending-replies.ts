import type { Unsubscribe } from '@/types/subscription.type'

import type { SessionScope } from '@/services/session/session-scope'

import { RelayError } from './relay.error'

const REPLY_TIMEOUT_MS = 30_000

interface PendingReply<Reply> {
	promise: Promise<Reply>
	resolve(reply: Reply): void
	reject(error: RelayError): void
	cancelTimeout: Unsubscribe
}

export interface PendingReplies<Reply> {
	/** Callers that wait for the same `key` share one reply. */
	waitForReply(key: string): Promise<Reply>
	/** A reply that nobody waits for is ignored. */
	resolveReply(key: string, reply: Reply): void
	rejectReply(key: string, error: RelayError): void
	rejectAllReplies(error: RelayError): void
}

export function createPendingReplies<Reply>(
	scope: SessionScope
): PendingReplies<Reply> {
	const pendingReplies = new Map<string, PendingReply<Reply>>()

	function removeReply(key: string): PendingReply<Reply> | undefined {
		const pendingReply = pendingReplies.get(key)
		pendingReplies.delete(key)
		pendingReply?.cancelTimeout()
		return pendingReply
	}

	function rejectReply(key: string, error: RelayError): void {
		removeReply(key)?.reject(error)
	}

	function addReply(key: string): Promise<Reply> {
		let settlers!: Pick<PendingReply<Reply>, 'resolve' | 'reject'>
		const promise = new Promise<Reply>((resolve, reject) => {
			settlers = { resolve, reject }
		})
		const cancelTimeout = scope.scheduleTimeout(
			() =>
				rejectReply(
					key,
					new RelayError(
						'timeout',
						`no reply within ${REPLY_TIMEOUT_MS} ms`
					)
				),
			REPLY_TIMEOUT_MS
		)
		pendingReplies.set(key, { ...settlers, promise, cancelTimeout })
		return promise
	}

	return {
		waitForReply: key => pendingReplies.get(key)?.promise ?? addReply(key),
		resolveReply: (key, reply) => removeReply(key)?.resolve(reply),
		rejectReply,
		rejectAllReplies(error) {
			for (const key of [...pendingReplies.keys()])
				rejectReply(key, error)
		}
	}
}
