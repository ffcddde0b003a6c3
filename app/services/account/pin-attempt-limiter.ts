import type { AppDependencies } from '@/types/dependencies.type'
import type { Unsubscribe } from '@/types/subscription.type'

import { MAX_PIN_ATTEMPT_COUNT, PIN_LOCKOUT_MS } from './account.constant'
import { AccountError } from './account.error'

const ATTEMPT_COUNT_KEY = 'sealpost.pin-attempt-count'
const SECOND_MS = 1000

/** Calls must not overlap: the account service serializes them. */
export interface PinAttemptLimiter {
	/** Restarts the whole lockout when the stored count is at the limit. */
	restoreLockout(): Promise<void>
	assertNotLockedOut(): void
	/** Counts one attempt, then runs `checkPin`, which resolves to `null` for a wrong PIN. */
	runAttempt<Result>(checkPin: () => Promise<Result | null>): Promise<Result>
	resetAttempts(): Promise<void>
}

/** No end time is stored, because after a restart only the wall clock could be compared with it. */
export function createPinAttemptLimiter(
	{
		secureStorage,
		clock,
		logger
	}: Pick<AppDependencies, 'secureStorage' | 'clock' | 'logger'>,
	onLockoutChange: (remainingSeconds: number) => void
): PinAttemptLimiter {
	let attemptCount = 0
	let lockoutEndMs: number | null = null
	let cancelCountdown: Unsubscribe | undefined
	let pendingReset = Promise.resolve()

	function updateCountdown(): number {
		cancelCountdown?.()
		if (lockoutEndMs === null) return 0
		const remainingMs = Math.max(
			0,
			Math.ceil(lockoutEndMs - clock.getMonotonicTimeMs())
		)
		const remainingSeconds = Math.ceil(remainingMs / SECOND_MS)
		if (remainingMs > 0) {
			cancelCountdown = clock.scheduleTimeout(
				updateCountdown,
				remainingMs % SECOND_MS || SECOND_MS
			)
			onLockoutChange(remainingSeconds)
		} else {
			pendingReset = resetAttemptsOrWarn()
		}
		return remainingSeconds
	}

	function startLockoutAtLimit(): void {
		if (attemptCount < MAX_PIN_ATTEMPT_COUNT) return
		lockoutEndMs = clock.getMonotonicTimeMs() + PIN_LOCKOUT_MS
		updateCountdown()
	}

	async function resetAttempts(): Promise<void> {
		cancelCountdown?.()
		if (lockoutEndMs !== null) onLockoutChange(0)
		lockoutEndMs = null
		attemptCount = 0
		await secureStorage.removeItem(ATTEMPT_COUNT_KEY)
	}

	/** A count that stays stored only makes the next start stricter. */
	function resetAttemptsOrWarn(): Promise<void> {
		return resetAttempts().catch(() =>
			logger.logWarning('pin_attempt_reset_failed')
		)
	}

	function assertNotLockedOut(): void {
		const remainingLockoutSeconds = updateCountdown()
		if (remainingLockoutSeconds === 0) return
		throw new AccountError(
			'pin_locked_out',
			`PIN entry is locked out for ${remainingLockoutSeconds} s`,
			{ remainingLockoutSeconds }
		)
	}

	return {
		async restoreLockout() {
			const storedCount = Number(
				(await secureStorage.getItem(ATTEMPT_COUNT_KEY)) ?? 0
			)
			const isValidCount =
				Number.isInteger(storedCount) && storedCount >= 0
			attemptCount = isValidCount ? storedCount : MAX_PIN_ATTEMPT_COUNT
			startLockoutAtLimit()
		},
		assertNotLockedOut,
		async runAttempt(checkPin) {
			assertNotLockedOut()
			await pendingReset
			// Written first, so that ending the process during the check gives no free attempt.
			await secureStorage.setItem(
				ATTEMPT_COUNT_KEY,
				String(attemptCount + 1)
			)
			attemptCount += 1
			try {
				const result = await checkPin()
				if (result !== null) {
					await resetAttemptsOrWarn()
					return result
				}
			} finally {
				startLockoutAtLimit()
			}
			assertNotLockedOut()
			const remainingAttemptCount = MAX_PIN_ATTEMPT_COUNT - attemptCount
			throw new AccountError(
				'wrong_pin',
				`pin is wrong, ${remainingAttemptCount} attempts remain`,
				{ remainingAttemptCount }
			)
		},
		resetAttempts
	}
}
