import { isTimeReached } from '../chain-state'
import type { MessagingContext } from '../messaging-context.type'
import type { StoredMessage } from '../storage/stored-message.type'
import type { MessageSync } from '../sync/message-sync'

import type { AttemptLookup } from './attempt-lookup'
import { createOutboxTask } from './create-outbox-task'
import { resolveFailure } from './resolve-failure'

/** Three blocks. A longer wait suggests that the confirming push was lost. */
const OVERDUE_SYNC_INTERVAL_MS = 15_000

/** Ends the wait of each signed message, own or incoming, that no block includes in time. */
export function startConfirmationMonitor(
	context: MessagingContext,
	{
		lookUpAttempts,
		sync
	}: { lookUpAttempts: AttemptLookup; sync: MessageSync }
): void {
	const { chain, database, writer } = context
	let lastSyncTimeMs = 0

	async function expireMessage(
		message: StoredMessage,
		networkTimeMs: number
	): Promise<void> {
		// "Failed" would invite a second payment while the first is still in a pool.
		const isPayment =
			message.content.kind === 'adm_transfer' ||
			message.content.kind === 'transfer_claim'
		if (await lookUpAttempts(message, { shouldFollowPool: isPayment }))
			return
		await database.runTransaction(transaction =>
			writer.updateMessage(transaction, message.id, current =>
				current.deadlineMs === message.deadlineMs
					? resolveFailure(current, 'timeout', {
							height: chain.estimateHeight(),
							timeMs: networkTimeMs
						})
					: current
			)
		)
	}

	createOutboxTask(
		context,
		'monitor_confirmations',
		async (pendingMessages, networkTimeMs) => {
			let nextRunTimeMs = Infinity
			for (const message of pendingMessages) {
				if (message.deadlineMs === null) continue
				if (isTimeReached(message.deadlineMs, networkTimeMs)) {
					await expireMessage(message, networkTimeMs)
					continue
				}
				if (
					Math.max(message.timeMs, lastSyncTimeMs) +
						OVERDUE_SYNC_INTERVAL_MS <=
					networkTimeMs
				) {
					lastSyncTimeMs = networkTimeMs
					sync.requestSync()
				}
				nextRunTimeMs = Math.min(
					nextRunTimeMs,
					message.deadlineMs,
					Math.max(message.timeMs, lastSyncTimeMs) +
						OVERDUE_SYNC_INTERVAL_MS
				)
			}
			return nextRunTimeMs
		}
	)
}
