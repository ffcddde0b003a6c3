import type { Unsubscribe } from '@/types/subscription.type'

import {
	type SerialTask,
	createSerialTask
} from '@/services/session/serial-task'

import type { MessagingContext } from '../messaging-context.type'
import { selectPendingMessages } from '../storage/message-table'
import type { StoredMessage } from '../storage/stored-message.type'

/** Resolves to the network time of the next run, or `Infinity`. */
type PendingMessageHandler = (
	pendingMessages: StoredMessage[],
	networkTimeMs: number
) => Promise<number>

/**
 * Runs `handleMessages` while the network is reachable: after a pending message
 * changes, on `resync`, and at the time that it returns. The state is read from
 * the database on each run, so a restart resumes at any step.
 */
export function createOutboxTask(
	context: MessagingContext,
	taskName: string,
	handleMessages: PendingMessageHandler
): SerialTask {
	const { chain, database, relay, scope, writer } = context
	let cancelTimer: Unsubscribe | undefined

	const task = createSerialTask(scope, taskName, async () => {
		cancelTimer?.()
		if (!relay.isNetworkReachable('ADM')) return
		const pendingMessages = await database.runRead(selectPendingMessages)
		if (pendingMessages.length === 0) return
		const nextRunTimeMs = await handleMessages(
			pendingMessages,
			await chain.fetchTimeMs()
		)
		if (nextRunTimeMs === Infinity) return
		cancelTimer = scope.scheduleTimeout(
			task.requestRun,
			Math.max(0, nextRunTimeMs - (await chain.fetchTimeMs()))
		)
	})

	writer.addObserver((transaction, changes) => {
		const hasPendingMessage = changes.some(
			({ previous, next }) =>
				previous?.status === 'pending' || next?.status === 'pending'
		)
		if (hasPendingMessage) transaction.addCommitListener(task.requestRun)
	})
	relay.addListener('resync', ({ network }) => {
		if (network === 'ADM') task.requestRun()
	})
	return task
}
