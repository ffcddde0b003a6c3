import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'

import { useToast } from '@/hooks/useToast'

import { getChatErrorCode } from './get-chat-error-code'

/** Returns a stable rejection handler for a messaging thunk. */
export function useErrorToast(): (error: unknown) => void {
	const { t } = useTranslation('chats')
	const { showToast } = useToast()

	return useCallback(
		error => {
			const code = getChatErrorCode(error)
			if (code)
				showToast({ status: 'error', message: t(`errors.${code}`) })
		},
		[showToast, t]
	)
}
