import { useTranslation } from 'react-i18next'

import { useDependencies } from './useDependencies'
import { useToast } from './useToast'

/** Returns a function that opens the app's system settings and reports a failure with a toast. */
export function useOpenSystemSettings(): () => void {
	const { t } = useTranslation()
	const { links } = useDependencies()
	const { showToast } = useToast()

	const reportFailure = () =>
		showToast({ status: 'error', message: t('systemSettings.failed') })

	return () => void links.openSystemSettings().catch(reportFailure)
}
