import type { AccountContext } from './account-context'
import { finishErasure } from './erase-account'
import { waitForAppState } from './wait-for-app-state'

/** Finishes an interrupted erasure, then emits the state of the stored account. */
export async function loadAccount(context: AccountContext): Promise<void> {
	if (context.sessions.hasSession()) return
	const { appState, databaseStorage } = context.dependencies
	// iOS renders the app during a background launch, when the keychain can be locked.
	await waitForAppState(appState, state => state !== 'background')
	await context.secretClipboard.clearSecret()

	const record = await context.credentialStore.readRecord()
	if (record.state === 'absent') {
		await context.biometricUnlock.publishState(false)
		return context.emitStatus('absent')
	}

	// iOS keychain entries survive an uninstall. A damaged key-value store also
	// reads as empty, so only the absence of the database confirms a reinstall.
	const summary = await context.summaryStore.readSummary()
	const isReinstall = !summary && !(await databaseStorage.hasDatabase())
	if (record.state === 'erased' || isReinstall) return finishErasure(context)

	await context.pinAttempts.restoreLockout()
	await context.notifications.publishState()
	await context.biometricUnlock.publishState(
		record.state === 'present' &&
			record.credentials.biometricPassphrase !== null
	)
	context.host.emitEvent({
		type: 'account/unsentCountChanged',
		payload: { unsentMessageCount: summary?.unsentMessageCount ?? 0 }
	})
	context.emitStatus('locked')
}
