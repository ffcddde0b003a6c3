import { useRef, useState } from 'react'

import { useHaptics } from '@/hooks/useHaptics'

import type { SubmittedTransfer } from '@/types/transfer.type'

import { AccountError } from '@/store/account/account.thunk'

import { type SendFailure, getSendFailure } from './get-send-failure'

export interface Submission {
	isSending: boolean
	failure: SendFailure | null
	/** Rejects only with the error of the PIN check, which the PIN prompt shows. */
	runSubmission(
		send: () => Promise<Pick<SubmittedTransfer, 'isRejected'>>,
		onSent: () => void
	): Promise<void>
	clearFailure(): void
}

/** The state of an action that takes the PIN and spends coins. */
export function useSubmission(): Submission {
	const haptics = useHaptics()
	const [isSending, setIsSending] = useState(false)
	const [failure, setFailure] = useState<SendFailure | null>(null)

	// State changes only on the next render, which a second tap can precede.
	const isRunningRef = useRef(false)

	function reportFailure(cause: SendFailure): void {
		haptics.playHaptic('error')
		setFailure(cause)
	}

	return {
		isSending,
		failure,
		async runSubmission(send, onSent) {
			if (isRunningRef.current) return
			isRunningRef.current = true
			setIsSending(true)
			try {
				const { isRejected } = await send()
				if (isRejected) return reportFailure('rejected')
				haptics.playHaptic('success')
				onSent()
			} catch (error) {
				if (error instanceof AccountError) throw error
				reportFailure(getSendFailure(error))
			} finally {
				isRunningRef.current = false
				setIsSending(false)
			}
		},
		clearFailure: () => setFailure(null)
	}
}
