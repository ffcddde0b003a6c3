import { useTranslation } from 'react-i18next'

import { useDependencies } from './useDependencies'
import { useHaptics } from './useHaptics'
import { useToast } from './useToast'

/** Returns a function that reports the outcome of `clipboardWrite` with a toast and a haptic. */
export function useReportCopy(): (
	clipboardWrite: Promise<void>,
	successMessage: string
) => void {
	const { t } = useTranslation()
	const haptics = useHaptics()
	const { showToast } = useToast()

	function reportOutcome(status: 'success' | 'error', message: string): void {
		haptics.playHaptic(status)
		showToast({ status, message })
	}

	return (clipboardWrite, successMessage) => {
		clipboardWrite.then(
			() => reportOutcome('success', successMessage),
			() => reportOutcome('error', t('clipboard.copyFailed'))
		)
	}
}

export function useCopyToClipboard(): (
	text: string,
	successMessage?: string
) => void {
	const { t } = useTranslation()
	const { clipboard } = useDependencies()
	const reportCopy = useReportCopy()

	return (text, successMessage = t('clipboard.copied')) =>
		reportCopy(clipboard.writeText(text), successMessage)
}
