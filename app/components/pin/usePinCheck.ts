import type { LucideIcon } from 'lucide-react-native'
import Timer from 'lucide-react-native/icons/timer'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAppSelector } from '@/hooks/useStore'

import { selectLockoutSeconds } from '@/store/account/account.selector'
import { AccountError } from '@/store/account/account.thunk'

/** Props for `PinPad`. */
interface PinCheck {
	onSubmit(pin: string): Promise<boolean>
	error: string | undefined
	errorIcon: LucideIcon | undefined
	isDisabled: boolean
}

function formatCountdown(totalSeconds: number): string {
	const seconds = String(totalSeconds % 60).padStart(2, '0')
	return `${Math.floor(totalSeconds / 60)}:${seconds}`
}

/** Turns a rejection of `submitPin`, and the lockout, into the message and state of a `PinPad`. */
export function usePinCheck(
	submitPin: (pin: string) => Promise<unknown>
): PinCheck {
	const { t } = useTranslation()
	const lockoutSeconds = useAppSelector(selectLockoutSeconds)
	const [failureMessage, setFailureMessage] = useState<string>()

	function describeFailure(error: unknown): string | undefined {
		if (!(error instanceof AccountError)) return t('errors.generic')
		switch (error.code) {
			case 'wrong_pin':
				return t('pin.wrong', {
					count: error.details.remainingAttemptCount ?? 0
				})
			// The countdown reports it, and no message must remain afterwards.
			case 'pin_locked_out':
				return undefined
			case 'credentials_unreadable':
				return t('pin.unreadable')
			default:
				return t('errors.generic')
		}
	}

	async function onSubmit(pin: string): Promise<boolean> {
		setFailureMessage(undefined)
		try {
			await submitPin(pin)
			return true
		} catch (error) {
			setFailureMessage(describeFailure(error))
			return false
		}
	}

	const isLockedOut = lockoutSeconds > 0
	return {
		onSubmit,
		error: isLockedOut
			? t('pin.lockedOut', { time: formatCountdown(lockoutSeconds) })
			: failureMessage,
		errorIcon: isLockedOut ? Timer : undefined,
		isDisabled: isLockedOut
	}
}
