import type { Session } from '@/services/session/session-manager'

import type { AccountContext } from './account-context'

/** Copies the count out of the database, because "Forget account" warns about it while locked. */
export function trackUnsentMessages(
	{ host, summaryStore }: AccountContext,
	session: Session
): void {
	const { keys, scope } = session.context
	let storedCount: number | undefined

	async function storeCount(): Promise<void> {
		const unsentMessageCount = await session.messaging.countUnsentMessages()
		if (unsentMessageCount === storedCount) return
		storedCount = unsentMessageCount
		host.emitEvent({
			type: 'account/unsentCountChanged',
			payload: { unsentMessageCount }
		})
		await summaryStore.writeSummary({
			address: keys.address,
			unsentMessageCount
		})
	}

	const updateCount = (): void =>
		scope.runInBackground('store_unsent_count', storeCount)

	scope.addCleanup(session.messaging.subscribeToChanges(updateCount))
	// This last read is queued behind every write, before the database closes.
	scope.addCleanup(updateCount)
	updateCount()
}
