import type { AdmBalanceTracker } from '../adm-balance'
import type { MessageCipher } from '../contacts/message-cipher'
import type { MessagingContext } from '../messaging-context.type'

import { createAttemptBroadcaster } from './attempt-broadcaster'
import type { AttemptLookup } from './attempt-lookup'
import { createAttemptSigner } from './attempt-signer'
import { createOutboxTask } from './create-outbox-task'
import { planSending } from './plan-sending'

/** Signs and broadcasts queued messages, in order within each chat. */
export function startOutboxSender(
	context: MessagingContext,
	{
		balance,
		cipher,
		lookUpAttempts
	}: {
		balance: AdmBalanceTracker
		cipher: MessageCipher
		lookUpAttempts: AttemptLookup
	}
): void {
	const signAttempt = createAttemptSigner(context, cipher)
	const broadcaster = createAttemptBroadcaster(context)

	const sendTask = createOutboxTask(
		context,
		'send_messages',
		async (pendingMessages, networkTimeMs) => {
			const nextRepeatTimeMs = await broadcaster.repeatAttempts(
				pendingMessages,
				networkTimeMs
			)
			const { dueMessages, nextDueTimeMs } = planSending(
				pendingMessages,
				networkTimeMs
			)
			for (const message of dueMessages) {
				if (await lookUpAttempts(message, { shouldFollowPool: true }))
					continue
				const attempt = await signAttempt(message)
				if (attempt)
					broadcaster.broadcastAttempt(
						attempt,
						context.chain.getLastTimeMs()
					)
			}
			return Math.min(nextRepeatTimeMs, nextDueTimeMs)
		}
	)
	balance.addRefreshListener(sendTask.requestRun)
}
