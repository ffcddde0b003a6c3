import type { AccountContext } from './account-context'

/** Runs every step even when one fails, then rejects with the first failure. */
async function runAllSteps(
	steps: readonly (() => Promise<void>)[]
): Promise<void> {
	const errors: unknown[] = []
	for (const runStep of steps)
		await runStep().catch(error => errors.push(error))
	if (errors.length > 0) throw errors[0]
}

/**
 * Removes everything that belongs to an account. The credential record goes
 * last: while its tombstone exists, the next start repeats this function.
 */
export async function finishErasure(context: AccountContext): Promise<void> {
	const { biometrics, databaseStorage } = context.dependencies
	try {
		await runAllSteps([
			() => context.sessions.closeSession(),
			() => context.secretClipboard.clearSecret(),
			() => context.notifications.disableNotifications(),
			() => biometrics.deleteKey(),
			() => databaseStorage.deleteDatabase(),
			() => context.host.clearPersistedState(),
			() => context.pinAttempts.resetAttempts(),
			() => context.summaryStore.removeSummary()
		])
		await context.credentialStore.removeRecord()
	} finally {
		context.host.emitEvent({ type: 'account/forgotten' })
		await context.biometricUnlock.publishState(false)
	}
}

/** Changes nothing when the first write fails; after it, the account is gone. */
export async function eraseAccount(context: AccountContext): Promise<void> {
	await context.credentialStore.writeTombstone()
	context.emitStatus('loading')
	await finishErasure(context)
}
