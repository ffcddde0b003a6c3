import type { LanguagePreference } from '@/locales/resolve-locale'

export type AccountStatus = 'loading' | 'absent' | 'locked' | 'unlocked'

export interface BiometricState {
	isAvailable: boolean
	isEnabled: boolean
}

export type AccountEvent =
	| { type: 'account/statusChanged'; payload: { status: AccountStatus } }
	| { type: 'account/lockoutChanged'; payload: { remainingSeconds: number } }
	| { type: 'account/biometricsChanged'; payload: BiometricState }
	| { type: 'account/notificationsChanged'; payload: { isEnabled: boolean } }
	| {
			type: 'account/unsentCountChanged'
			payload: { unsentMessageCount: number }
	  }
	| { type: 'account/forgotten' }

export interface AccountPreferences {
	autoLockMinutes: number
	language: LanguagePreference
}

export interface PinChange {
	currentPin: string
	newPin: string
}

/**
 * Asynchronous methods reject with `AccountError`. Those that need an unlocked
 * account reject with `SessionClosedError` when the app locks first.
 */
export interface AccountService {
	/** Reads the credential store and emits the account's status. After a failure it may be called again. */
	start(): Promise<void>

	/** Generates the pending passphrase and returns its words. */
	beginAccountCreation(): string[]
	/** Makes `text` the pending passphrase. Throws `InputError`. */
	beginLogIn(text: string): void
	/** Empty without a pending passphrase. */
	getPendingWords(): string[]
	cancelOnboarding(): void
	/** Encrypts the pending passphrase with `pin`, stores it and unlocks. */
	completeOnboarding(pin: string): Promise<void>

	unlockWithPin(pin: string): Promise<void>
	unlockWithBiometrics(prompt: string): Promise<void>
	lockAccount(): Promise<void>
	/** Postpones the auto-lock. Cheap enough to call on every touch. */
	recordActivity(): void

	/** Needs an unlocked account. Every method that takes a PIN shares one attempt count. */
	verifyPin(pin: string): Promise<void>
	changePin(change: PinChange): Promise<void>
	revealPassphrase(pin: string): Promise<string[]>
	enableBiometrics(request: { pin: string; prompt: string }): Promise<void>
	disableBiometrics(): Promise<void>
	setNotificationsEnabled(isEnabled: boolean): Promise<void>
	/** Copies `text` and clears the clipboard 60 s later. */
	copySecret(text: string): Promise<void>

	/** Removes every local trace of the account, locked or unlocked. */
	forgetAccount(): Promise<void>
}
