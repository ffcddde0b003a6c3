import { type CryptoProvider, deriveMessagingKeys } from '@sealpost/core'

import type { AccountKeys } from '@/services/session/session-context.type'
import type { Session } from '@/services/session/session-manager'

import { MINUTE_MS } from '@/config/time.constant'

import type { AccountContext } from './account-context'
import { type ExpiryTimer, startExpiryTimer } from './expiry-timer'
import { trackUnsentMessages } from './track-unsent-messages'

export interface AccountLock {
	unlockAccount(keys: AccountKeys): Promise<void>
	lockAccount(): Promise<void>
	recordActivity(): void
}

export async function deriveAccountKeys(
	crypto: CryptoProvider,
	passphrase: string
): Promise<AccountKeys> {
	const seed = await crypto.deriveSeed(passphrase)
	return { passphrase, seed, ...deriveMessagingKeys(seed) }
}

export function createAccountLock(context: AccountContext): AccountLock {
	const { dependencies, host, sessions } = context
	let autoLockTimer: ExpiryTimer | undefined

	async function lockAccount(): Promise<void> {
		if (!sessions.hasSession()) return
		context.emitStatus('locked')
		await sessions
			.closeSession()
			.catch(() => dependencies.logger.logWarning('session_close_failed'))
	}

	function startAutoLock({ context: { scope } }: Session): void {
		autoLockTimer = startExpiryTimer(dependencies, {
			getDurationMs: () =>
				host.accountPreferences.getValue().autoLockMinutes * MINUTE_MS,
			onExpire: () => void lockAccount()
		})
		scope.addCleanup(autoLockTimer.cancelTimer)
		scope.addCleanup(
			host.accountPreferences.subscribe(autoLockTimer.checkExpiry)
		)
	}

	return {
		async unlockAccount(keys) {
			await sessions.openSession(keys)
			const session = sessions.getSession()
			trackUnsentMessages(context, session)
			context.notifications.followSession(session)
			context.emitStatus('unlocked')
			startAutoLock(session)
		},
		lockAccount,
		recordActivity: () => autoLockTimer?.postponeExpiry()
	}
}
