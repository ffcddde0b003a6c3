import { getPlainText } from '@sealpost/core'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { getMessageText } from '@/components/screens/chat/message/get-message-text'
import { useDescribeTransfer } from '@/components/screens/transfer-detail/useDescribeTransfer'
import { useCoinFormatters } from '@/components/wallet/useCoinFormatters'

import type {
	MessageContent,
	MessageStatus,
	MessageSummary
} from '@/types/message.type'

import { useMessageTransfer } from './useMessageTransfer'

interface MessagePreview {
	/** Names content that is not text, such as "You sent 0.05 ETH". */
	title: string | null
	/** The sender's words on one line, without formatting. */
	text: string
	/** For a transfer, the status that the wallet shows. */
	status: MessageStatus | null
}

export function useMessagePreview(
	message: MessageSummary | null
): MessagePreview {
	const { t } = useTranslation('chats')
	const { formatCoins } = useCoinFormatters()
	const describeTransfer = useDescribeTransfer()
	const transfer = useMessageTransfer(message)
	const sourceText = message ? getMessageText(message.content) : ''
	const text = useMemo(
		() => getPlainText(sourceText).replace(/\s+/g, ' ').trim(),
		[sourceText]
	)

	function getTitle(content: MessageContent): string | null {
		if (transfer)
			return `${describeTransfer(transfer).title} ${formatCoins(transfer.amount, transfer.coin)}`
		switch (content.kind) {
			case 'text':
				return null
			case 'adm_transfer':
			case 'transfer_claim':
				return t('preview.transfer')
			case 'unknown_coin_claim':
				return t('preview.unverifiedTransfer')
			case 'attachment':
				return t('preview.attachment', { count: content.files.length })
			case 'unsupported':
				return t('preview.unsupported')
		}
	}

	return {
		title: message && getTitle(message.content),
		text,
		status: transfer?.status ?? message?.status ?? null
	}
}
