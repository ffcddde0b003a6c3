import type { AppDependencies } from '@/types/dependencies.type'

import {
	type NotificationService,
	createNotificationService
} from '@/services/notifications/notification.service'
import type { ServiceHost } from '@/services/service-host.type'
import type { SessionManager } from '@/services/session/session-manager'

import {
	type AccountSummaryStore,
	createAccountSummaryStore
} from './account-summary-store'
import type { AccountStatus } from './account.type'
import { type BiometricUnlock, createBiometricUnlock } from './biometric-unlock'
import { type CredentialStore, createCredentialStore } from './credential-store'
import {
	type PinAttemptLimiter,
	createPinAttemptLimiter
} from './pin-attempt-limiter'
import { type SecretClipboard, createSecretClipboard } from './secret-clipboard'

/** What the parts of the account service share. */
export interface AccountContext {
	dependencies: AppDependencies
	host: ServiceHost
	sessions: SessionManager
	credentialStore: CredentialStore
	summaryStore: AccountSummaryStore
	pinAttempts: PinAttemptLimiter
	biometricUnlock: BiometricUnlock
	secretClipboard: SecretClipboard
	notifications: NotificationService
	emitStatus(status: AccountStatus): void
}

export function createAccountContext(
	dependencies: AppDependencies,
	host: ServiceHost,
	sessions: SessionManager
): AccountContext {
	const credentialStore = createCredentialStore(dependencies.secureStorage)
	return {
		dependencies,
		host,
		sessions,
		credentialStore,
		summaryStore: createAccountSummaryStore(dependencies.keyValueStorage),
		pinAttempts: createPinAttemptLimiter(dependencies, remainingSeconds =>
			host.emitEvent({
				type: 'account/lockoutChanged',
				payload: { remainingSeconds }
			})
		),
		biometricUnlock: createBiometricUnlock(
			dependencies,
			credentialStore,
			payload =>
				host.emitEvent({ type: 'account/biometricsChanged', payload })
		),
		secretClipboard: createSecretClipboard(dependencies),
		notifications: createNotificationService(dependencies, host),
		emitStatus: status =>
			host.emitEvent({
				type: 'account/statusChanged',
				payload: { status }
			})
	}
}
