import { SessionClosedError } from '@/services/session/session-closed.error'

export type AccountErrorCode =
	| 'wrong_pin'
	| 'pin_locked_out'
	| 'invalid_pin_format'
	| 'no_pending_passphrase'
	/** The biometric check failed or the user cancelled it. */
	| 'biometrics_failed'
	/** Enrolled biometrics changed, so biometric unlock is now off. */
	| 'biometrics_invalidated'
	| 'notifications_denied'
	/** The credential store is damaged or has an unknown format; the passphrase restores the account. */
	| 'credentials_unreadable'
	/** Storage or another device service failed; the operation may be repeated. */
	| 'device_failure'

interface AccountErrorDetails {
	/** Set for `wrong_pin`. */
	remainingAttemptCount?: number
	/** Set for `pin_locked_out`. */
	remainingLockoutSeconds?: number
}

export class AccountError extends Error {
	override readonly name = 'AccountError'

	constructor(
		readonly code: AccountErrorCode,
		message: string,
		readonly details: Readonly<AccountErrorDetails> = {}
	) {
		super(message)
	}
}

/** Converts an untyped failure of `operation` to the code `device_failure`. */
export async function wrapDeviceFailure<Result>(
	operation: () => Promise<Result>
): Promise<Result> {
	try {
		return await operation()
	} catch (error) {
		if (
			error instanceof AccountError ||
			error instanceof SessionClosedError
		)
			throw error
		const failure = new AccountError(
			'device_failure',
			'a device operation failed; see cause'
		)
		failure.cause = error
		throw failure
	}
}
