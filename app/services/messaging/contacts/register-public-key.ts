import { bytesToHex } from '@noble/hashes/utils.js'

import { createSerialTask } from '@/services/session/serial-task'

import type { MessagingContext } from '../messaging-context.type'
import { saveState, selectState } from '../storage/state-table'

/** A node counts a registration against its limit for broadcasts. */
const MIN_REGISTRATION_INTERVAL_MS = 60_000

/**
 * Lets others encrypt to an account that has never sent a transaction. A
 * registration reaches only the current nodes, so it repeats on each `resync`.
 */
export function startPublicKeyRegistration({
	database,
	keys,
	relay,
	scope,
	writer
}: MessagingContext): void {
	const registrationTask = createSerialTask(
		scope,
		'register_public_key',
		async () => {
			if (
				await database.runRead(sql =>
					selectState(sql, 'isPublicKeyOnChain')
				)
			)
				return
			if (!relay.isNetworkReachable('ADM')) return
			await relay.registerPublicKey(bytesToHex(keys.publicKey))
			await scope.waitForDelay(MIN_REGISTRATION_INTERVAL_MS)
		}
	)

	writer.addObserver(async (transaction, changes) => {
		const hasSent = changes.some(
			({ next }) =>
				next?.direction === 'out' && next.status === 'confirmed'
		)
		if (hasSent) await saveState(transaction, 'isPublicKeyOnChain', true)
	})
	relay.addListener('resync', ({ network }) => {
		if (network === 'ADM') registrationTask.requestRun()
	})
}
