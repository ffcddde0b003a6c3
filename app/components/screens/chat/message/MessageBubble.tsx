import { getTextDirection } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { useFontScale } from '@/hooks/useFontScale'
import { useFormatters } from '@/hooks/useFormatters'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { usePartner } from '@/hooks/usePartner'

import type { Message } from '@/types/message.type'

import { ICON_SIZES, SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'
import { isCommand } from '../composer/commands'

import AttachmentBody from './AttachmentBody'
import MessageFrame from './MessageFrame'
import MessageStatusIcon from './MessageStatusIcon'
import TextBlocks from './TextBlocks'
import { getMessageText } from './get-message-text'
import { MESSAGE_PALETTES } from './message-palette.constant'
import { useMessageStatus } from './useMessageStatus'
import { useSenderName } from './useSenderName'
import { useTextBlocks } from './useTextBlocks'

interface MessageBubbleProps {
	message: Message
	isGrouped: boolean
}

/** The average width of a character of the `caption` style. */
const CAPTION_CHARACTER_WIDTH = 7

const PLACEHOLDER_NOTES = {
	attachment: 'chat:message.attachmentNote',
	unsupported: 'chat:message.unsupportedNote',
	unknown_coin_claim: 'chat:message.unknownCoinNote'
} as const

const hasPlaceholder = (kind: string): kind is keyof typeof PLACEHOLDER_NOTES =>
	kind in PLACEHOLDER_NOTES

/** Any message except a transfer that the wallet tracks. */
const MessageBubble: FC<MessageBubbleProps> = ({ message, isGrouped }) => {
	const { t } = useTranslation(['chats', 'chat'])
	const { formatTime } = useFormatters()
	const fontScale = useFontScale()
	const isLargeFont = useIsLargeFont()
	const { openLink } = useChatActions()
	const { botKind } = usePartner(message.partnerAddress)
	const status = useMessageStatus(message)
	const { content, direction } = message
	const isOutgoing = direction === 'out'
	const text = getMessageText(content)
	const { blocks, plainText, urls } = useTextBlocks(
		text,
		isOutgoing && botKind !== null && isCommand(text)
	)

	const palette = MESSAGE_PALETTES[status === 'failed' ? status : direction]
	const note =
		hasPlaceholder(content.kind) && t(PLACEHOLDER_NOTES[content.kind])
	const time = formatTime(message.timeMs)
	const caption = status === 'queued' ? t('status.queued') : time
	const hasStatus = isOutgoing || status === 'failed'
	const label = [
		`${useSenderName(message)}: ${plainText}`,
		note,
		time,
		hasStatus && t(`status.${status}`)
	]

	// The caption is drawn over an empty inline view at the end of the last line.
	const isCaptionInline =
		!isLargeFont &&
		!note &&
		blocks.at(-1)?.kind === 'paragraph' &&
		getTextDirection(plainText.slice(plainText.lastIndexOf('\n') + 1)) ===
			'ltr'
	const captionWidth =
		SPACING.md +
		caption.length * CAPTION_CHARACTER_WIDTH * fontScale +
		(hasStatus
			? ICON_SIZES.status * Math.max(fontScale, 1) + SPACING.xs
			: 0)

	return (
		<MessageFrame
			message={message}
			isGrouped={isGrouped}
			palette={palette}
			label={label.filter(Boolean).join(', ')}
			urls={urls}
			testID='message'
		>
			{content.kind === 'attachment' && (
				<AttachmentBody files={content.files} palette={palette} />
			)}
			{content.kind === 'unknown_coin_claim' && (
				<AppText variant='label' color={palette.text}>
					{`${content.amountText} ${content.ticker}`}
				</AppText>
			)}
			{(!note || plainText !== '') && (
				<TextBlocks
					blocks={blocks}
					color={palette.text}
					onLinkPress={openLink}
					trailing={
						isCaptionInline && (
							<View style={{ width: captionWidth, height: 1 }} />
						)
					}
				/>
			)}
			{note && (
				<AppText
					variant='detail'
					color={palette.secondaryText}
					style={styles.note}
				>
					{note}
				</AppText>
			)}
			<View
				style={[
					styles.caption,
					isCaptionInline ? styles.inlineCaption : styles.captionLine
				]}
			>
				<AppText
					variant='caption'
					color={palette.secondaryText}
					isTabular
				>
					{caption}
				</AppText>
				{hasStatus && (
					<MessageStatusIcon
						status={message.status}
						color={palette.secondaryText}
					/>
				)}
			</View>
		</MessageFrame>
	)
}

const styles = StyleSheet.create({
	note: { fontStyle: 'italic' },
	caption: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
	inlineCaption: {
		position: 'absolute',
		right: SPACING.lg - 1,
		bottom: SPACING.md
	},
	captionLine: { alignSelf: 'flex-end', marginTop: -SPACING.xs }
})

export default MessageBubble
