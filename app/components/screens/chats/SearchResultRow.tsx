import { type FC, memo } from 'react'
import { useTranslation } from 'react-i18next'

import AppText from '@/components/ui/AppText'

import { useFormatters } from '@/hooks/useFormatters'

import type { MessageSummary } from '@/types/message.type'

import ChatRowLayout from './ChatRowLayout'
import { createSearchExcerpt } from './create-search-excerpt'
import { useMessagePreview } from './useMessagePreview'

interface SearchResultRowProps {
	message: MessageSummary
	query: string
	onOpen(address: string, messageId: string): void
}

const SearchResultRow: FC<SearchResultRowProps> = ({
	message,
	query,
	onOpen
}) => {
	const { t } = useTranslation('chats')
	const time = useFormatters().formatChatListTime(message.timeMs)
	const { title, text } = useMessagePreview(message)
	const { before, match, after } = createSearchExcerpt(text, query)
	const sender = message.direction === 'out' ? `${t('row.you')} ` : ''
	const prefix = title ? `${title} · ` : sender

	return (
		<ChatRowLayout
			address={message.partnerAddress}
			description={`${time}, ${prefix}${before}${match}${after}`}
			time={
				<AppText variant='caption' color='textHint' isTabular>
					{time}
				</AppText>
			}
			preview={
				<>
					{prefix + before}
					<AppText variant='detailStrong' color='primaryText'>
						{match}
					</AppText>
					{after}
				</>
			}
			onPress={() => onOpen(message.partnerAddress, message.id)}
		/>
	)
}

export default memo(SearchResultRow)
