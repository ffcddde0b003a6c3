import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useDependencies } from './useDependencies'
import { useToast } from './useToast'

/** Returns a function that copies `text` and reports the outcome with a toast and a haptic. */
export function useCopyToClipboard(): (
	text: string,
	successMessage?: string
) => void {
	const { t } = useTranslation()
	const { clipboard, haptics } = useDependencies()
	const { showToast } = useToast()

	return useCallback(
		(text, successMessage = t('clipboard.copied')) => {
			const reportOutcome = (
				status: 'success' | 'error',
				message: string
			) => {
				haptics.playHaptic(status)
				showToast({ status, message })
			}
			clipboard.writeText(text).then(
				() => reportOutcome('success', successMessage),
				() => reportOutcome('error', t('clipboard.copyFailed'))
			)
		},
		[clipboard, haptics, showToast, t]
	)
}
