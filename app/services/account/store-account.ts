import type { AccountKeys } from '@/services/session/session-context.type'

import type { AccountContext } from './account-context'
import { finishErasure } from './erase-account'
import { encryptWithPin } from './passphrase-encryption'

/** Data without credentials remains after a failed erasure, or when the system resets its keystore. */
async function removeOrphanedData(
	context: AccountContext,
	address: string
): Promise<void> {
	const record = await context.credentialStore.readRecord()
	if (record.state === 'present' || record.state === 'unreadable') {
		throw new Error(
			`credential record is ${record.state}, expected absent or erased`
		)
	}
	const summary = await context.summaryStore.readSummary()
	const isOtherAccount = summary
		? summary.address !== address
		: await context.dependencies.databaseStorage.hasDatabase()
	// The same account keeps its database, which holds the outbox and transfers in flight.
	if (record.state === 'erased' || isOtherAccount)
		await finishErasure(context)
}

export async function storeAccount(
	context: AccountContext,
	keys: AccountKeys,
	pin: string
): Promise<void> {
	const { clock, crypto } = context.dependencies
	const pinProtection = await encryptWithPin(crypto, keys.passphrase, pin)
	await removeOrphanedData(context, keys.address)
	// Credentials without a summary would look like those of a removed installation.
	await context.summaryStore.writeSummary({
		address: keys.address,
		unsentMessageCount: 0
	})
	await context.credentialStore.writeCredentials({
		version: 1,
		createdAt: new Date(clock.getWallTimeMs()).toISOString(),
		...pinProtection,
		biometricPassphrase: null
	})
}
