import Pin from 'lucide-react-native/icons/pin'
import { type FC, memo } from 'react'
import { useTranslation } from 'react-i18next'

import MessageStatusIcon from '@/components/screens/chat/message/MessageStatusIcon'
import AppText from '@/components/ui/AppText'
import CountBadge from '@/components/ui/CountBadge'
import Icon from '@/components/ui/Icon'

import { useFormatters } from '@/hooks/useFormatters'

import type { Chat } from '@/types/chat.type'

import type { ColorToken } from '@/config/theme.config'

import ChatRowLayout from './ChatRowLayout'
import { useMessagePreview } from './useMessagePreview'

interface ChatRowProps {
	chat: Chat
	onOpen(address: string): void
	onLongPress?(address: string): void
}

interface RowPreview {
	prefix?: string | null
	prefixColor?: ColorToken
	text: string
}

const ChatRow: FC<ChatRowProps> = ({ chat, onOpen, onLongPress }) => {
	const { t } = useTranslation('chats')
	const { formatChatListTime } = useFormatters()
	const { partnerAddress, lastMessage, unreadCount, isAssistant } = chat
	const { title, text, status } = useMessagePreview(lastMessage)
	const draftText = chat.draftText.replace(/\s+/g, ' ').trim()
	const isOutgoing = lastMessage?.direction === 'out'
	const isUnread = unreadCount > 0
	const isPinned = chat.isPinned || isAssistant
	const time = lastMessage && formatChatListTime(chat.lastActivityMs)
	const isUnsettledTransfer = title !== null && status !== 'confirmed'
	const visibleStatus = isOutgoing || isUnsettledTransfer ? status : null

	function getPreview(): RowPreview {
		if (draftText)
			return {
				prefix: t('row.draft'),
				prefixColor: 'errorText',
				text: draftText
			}
		if (!lastMessage)
			return {
				text: t(isAssistant ? 'row.assistantPrompt' : 'row.noMessages')
			}
		if (title)
			return {
				prefix: title,
				prefixColor: status === 'failed' ? 'errorText' : 'primaryText',
				text: text && `· ${text}`
			}
		return { prefix: isOutgoing ? t('row.you') : null, text }
	}

	const preview = getPreview()
	const description = [
		time,
		[preview.prefix, preview.text].filter(Boolean).join(' '),
		isUnread && t('row.unread', { count: unreadCount }),
		visibleStatus && t(`row.status.${visibleStatus}`),
		isPinned && t('row.pinned')
	]

	return (
		<ChatRowLayout
			address={partnerAddress}
			description={description.filter(Boolean).join(', ')}
			time={
				time && (
					<>
						{visibleStatus && (
							<MessageStatusIcon
								status={visibleStatus}
								color='textHint'
							/>
						)}
						<AppText
							variant='caption'
							color={isUnread ? 'primaryText' : 'textHint'}
							isTabular
						>
							{time}
						</AppText>
					</>
				)
			}
			preview={
				<>
					{!!preview.prefix && (
						<AppText
							variant={draftText ? 'detailStrong' : 'detail'}
							color={preview.prefixColor ?? 'primaryText'}
						>
							{`${preview.prefix} `}
						</AppText>
					)}
					{preview.text}
				</>
			}
			isEmphasized={isUnread}
			mark={
				isUnread ? (
					<CountBadge count={unreadCount} />
				) : (
					isPinned && (
						<Icon icon={Pin} size='inline' color='textHint' />
					)
				)
			}
			onPress={() => onOpen(partnerAddress)}
			onLongPress={onLongPress && (() => onLongPress(partnerAddress))}
		/>
	)
}

export default memo(ChatRow)
