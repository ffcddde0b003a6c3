import { type FC, memo, useEffect, useState } from 'react'
import { View } from 'react-native'

import { isTransferContent } from '@/components/screens/chats/useMessageTransfer'
import FadeInView from '@/components/ui/FadeInView'

import { useFormatters } from '@/hooks/useFormatters'
import { useHaptics } from '@/hooks/useHaptics'
import { createThemedStyles } from '@/hooks/useTheme'

import { SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'
import MessageBubble from '../message/MessageBubble'
import Reactions from '../message/Reactions'
import RetryBar from '../message/RetryBar'
import SwipeToReply from '../message/SwipeToReply'
import TransferMessage from '../message/TransferMessage'

import ListPill from './ListPill'
import UnreadDivider from './UnreadDivider'
import type { MessageListItem } from './create-list-items'

interface MessageRowProps extends MessageListItem {
	isHighlighted: boolean
}

const MessageRow: FC<MessageRowProps> = ({
	message,
	startsDay,
	isFirstUnread,
	isGrouped,
	isHighlighted
}) => {
	const styles = useStyles()
	const haptics = useHaptics()
	const { formatDayLabel } = useFormatters()
	const { replyToMessage } = useChatActions()
	// A message that mounts as pending has just been sent or received.
	const [isNew] = useState(message.status === 'pending')
	const Container = isNew ? FadeInView : View
	const { content } = message
	const hasJustFailed = isNew && message.status === 'failed'

	useEffect(() => {
		if (hasJustFailed) haptics.playHaptic('error')
	}, [haptics, hasJustFailed])

	return (
		<Container {...(isNew && { offset: SPACING.md })}>
			{startsDay && <ListPill label={formatDayLabel(message.timeMs)} />}
			{isFirstUnread && <UnreadDivider />}
			<SwipeToReply
				isEnabled={message.canReply}
				onReply={() => replyToMessage(message)}
			>
				<View
					style={[
						styles.row,
						styles[message.direction],
						isGrouped && styles.grouped,
						isHighlighted && styles.highlighted
					]}
				>
					{isTransferContent(content) ? (
						<TransferMessage message={message} />
					) : (
						<MessageBubble
							message={message}
							isGrouped={isGrouped}
						/>
					)}
					{message.reactions.length > 0 && (
						<Reactions message={message} />
					)}
					{message.canRetry && content.kind !== 'adm_transfer' && (
						<RetryBar messageId={message.id} />
					)}
				</View>
			</SwipeToReply>
		</Container>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	row: { marginTop: spacing.md, paddingHorizontal: spacing.lg },
	in: { alignItems: 'flex-start' },
	out: { alignItems: 'flex-end' },
	grouped: { marginTop: spacing.xxs },
	highlighted: { backgroundColor: colors.primaryContainer }
}))

export default memo(MessageRow)
