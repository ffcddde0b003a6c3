import { useTranslation } from 'react-i18next'

import { usePartner } from '@/hooks/usePartner'

import type { MessageSummary } from '@/types/message.type'

export function useSenderName(message: MessageSummary): string {
	const { t } = useTranslation('chats')
	const { name } = usePartner(message.partnerAddress)
	return message.direction === 'out' ? t('you') : name
}
