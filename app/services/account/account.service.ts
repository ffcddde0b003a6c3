import {
	PASSPHRASE_ENTROPY_BYTE_COUNT,
	generatePassphrase,
	parsePassphrase
} from '@sealpost/core'
import { Mutex } from 'async-mutex'

import type { AppDependencies } from '@/types/dependencies.type'

import type { ServiceHost } from '@/services/service-host.type'
import { SessionClosedError } from '@/services/session/session-closed.error'
import type {
	Session,
	SessionManager
} from '@/services/session/session-manager'

import { createAccountContext } from './account-context'
import { createAccountLock, deriveAccountKeys } from './account-lock'
import { AccountError, wrapDeviceFailure } from './account.error'
import type { AccountService, PinChange } from './account.type'
import { eraseAccount } from './erase-account'
import { loadAccount } from './load-account'
import {
	assertPinFormat,
	decryptWithPin,
	encryptWithPin
} from './passphrase-encryption'
import { storeAccount } from './store-account'

export function createAccountService(
	dependencies: AppDependencies,
	host: ServiceHost,
	sessions: SessionManager
): AccountService {
	const { appState, crypto } = dependencies
	const context = createAccountContext(dependencies, host, sessions)
	const { biometricUnlock, credentialStore, notifications, pinAttempts } =
		context
	const lock = createAccountLock(context)
	const mutex = new Mutex()
	let pendingPassphrase: string | null = null

	/** Concurrent PIN checks would otherwise share one counted attempt. Locking never waits here. */
	function runExclusive<Result>(
		operation: () => Promise<Result>
	): Promise<Result> {
		return wrapDeviceFailure(() => mutex.runExclusive(operation))
	}

	/** Withholds the result when the session that asked for it has closed. */
	async function runInSession<Result>(
		operation: (session: Session) => Promise<Result>
	): Promise<Result> {
		const session = sessions.getSession()
		const assertSessionOpen = (): void => {
			if (session.context.scope.isClosed()) throw new SessionClosedError()
		}
		return runExclusive(async () => {
			assertSessionOpen()
			const result = await operation(session)
			assertSessionOpen()
			return result
		})
	}

	async function readPassphrase(pin: string): Promise<string> {
		assertPinFormat(pin)
		const credentials = await credentialStore.readCredentials()
		return pinAttempts.runAttempt(() =>
			decryptWithPin(crypto, credentials, pin)
		)
	}

	function unlockWithPassphrase(
		getPassphrase: () => Promise<string>
	): Promise<void> {
		return runExclusive(async () => {
			if (sessions.hasSession()) return
			await lock.unlockAccount(
				await deriveAccountKeys(crypto, await getPassphrase())
			)
		})
	}

	async function completeOnboarding(pin: string): Promise<void> {
		assertPinFormat(pin)
		if (pendingPassphrase === null)
			throw new AccountError(
				'no_pending_passphrase',
				'no passphrase is pending'
			)
		const keys = await deriveAccountKeys(crypto, pendingPassphrase)
		await storeAccount(context, keys, pin)
		pendingPassphrase = null
		try {
			await lock.unlockAccount(keys)
		} catch (error) {
			context.emitStatus('locked')
			throw error
		}
	}

	async function changePin({ currentPin, newPin }: PinChange): Promise<void> {
		assertPinFormat(newPin)
		const pinProtection = await encryptWithPin(
			crypto,
			await readPassphrase(currentPin),
			newPin
		)
		const credentials = await credentialStore.readCredentials()
		await credentialStore.writeCredentials({
			...credentials,
			...pinProtection
		})
	}

	const getPendingWords = (): string[] => pendingPassphrase?.split(' ') ?? []

	return {
		async start() {
			await runExclusive(() => loadAccount(context))
			// The user can enroll or remove biometrics while the app is in the background.
			appState.subscribe(state => {
				if (state === 'active') void biometricUnlock.publishState()
			})
		},

		beginAccountCreation() {
			pendingPassphrase = generatePassphrase(
				crypto.getRandomBytes(PASSPHRASE_ENTROPY_BYTE_COUNT)
			)
			return getPendingWords()
		},
		beginLogIn(text) {
			// Cleared first, so that invalid text never leaves an earlier passphrase pending.
			pendingPassphrase = null
			pendingPassphrase = parsePassphrase(text)
		},
		getPendingWords,
		cancelOnboarding() {
			pendingPassphrase = null
		},
		completeOnboarding: pin => runExclusive(() => completeOnboarding(pin)),

		unlockWithPin: pin => unlockWithPassphrase(() => readPassphrase(pin)),
		unlockWithBiometrics: prompt =>
			unlockWithPassphrase(() => {
				pinAttempts.assertNotLockedOut()
				return biometricUnlock.readPassphrase(prompt)
			}),
		lockAccount: lock.lockAccount,
		recordActivity: lock.recordActivity,

		async verifyPin(pin) {
			await runInSession(() => readPassphrase(pin))
		},
		changePin: change => runInSession(() => changePin(change)),
		revealPassphrase: pin =>
			runInSession(async () => (await readPassphrase(pin)).split(' ')),
		enableBiometrics: ({ pin, prompt }) =>
			runInSession(async () =>
				biometricUnlock.enableUnlock(await readPassphrase(pin), prompt)
			),
		disableBiometrics: () => runInSession(biometricUnlock.disableUnlock),
		setNotificationsEnabled: isEnabled =>
			runInSession(session =>
				isEnabled
					? notifications.enableNotifications(session)
					: notifications.disableNotifications()
			),
		copySecret: text =>
			wrapDeviceFailure(() => context.secretClipboard.copySecret(text)),

		forgetAccount: () => runExclusive(() => eraseAccount(context))
	}
}
