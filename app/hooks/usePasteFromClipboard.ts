import { useTranslation } from 'react-i18next'

import { useDependencies } from './useDependencies'
import { useToast } from './useToast'

/** Returns a function that passes the trimmed clipboard text to `onPaste`, or shows a toast when there is none. */
export function usePasteFromClipboard(
	onPaste: (text: string) => void
): () => Promise<void> {
	const { t } = useTranslation()
	const { clipboard } = useDependencies()
	const { showToast } = useToast()

	return async () => {
		const text = (await clipboard.readText().catch(() => '')).trim()
		if (text === '')
			showToast({ status: 'info', message: t('clipboard.empty') })
		else onPaste(text)
	}
}
