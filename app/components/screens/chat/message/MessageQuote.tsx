import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import PreviewText from '@/components/screens/chats/PreviewText'
import AppPressable from '@/components/ui/AppPressable'
import AppText from '@/components/ui/AppText'

import { useTheme } from '@/hooks/useTheme'

import type { MessageSummary } from '@/types/message.type'

import { MIN_TOUCH_SIZE, RADII, SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'

import type { MessagePalette } from './message-palette.constant'
import { useSenderName } from './useSenderName'

interface QuoteProps<Quoted> {
	message: Quoted
	palette: MessagePalette
}

const QuotedMessage: FC<QuoteProps<MessageSummary>> = ({
	message,
	palette
}) => {
	const { showMessage } = useChatActions()

	return (
		<AppPressable
			role='button'
			onPress={() => showMessage(message.id)}
			style={styles.button}
		>
			<AppText
				variant='detailStrong'
				color={palette.accent}
				numberOfLines={1}
			>
				{useSenderName(message)}
			</AppText>
			<PreviewText message={message} color={palette.text} />
		</AppPressable>
	)
}

const MessageQuote: FC<QuoteProps<MessageSummary | null>> = ({
	message,
	palette
}) => {
	const { t } = useTranslation('chat')
	const { colors } = useTheme()

	return (
		<View
			style={[styles.quote, { backgroundColor: colors[palette.inset] }]}
		>
			<View
				style={[
					styles.bar,
					{ backgroundColor: colors[palette.accent] }
				]}
			/>
			{message ? (
				<QuotedMessage message={message} palette={palette} />
			) : (
				<AppText
					variant='detail'
					color={palette.secondaryText}
					style={styles.unavailable}
				>
					{t('message.quoteUnavailable')}
				</AppText>
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	quote: {
		marginHorizontal: -SPACING.xs,
		borderRadius: RADII.quote,
		overflow: 'hidden'
	},
	bar: { position: 'absolute', top: 0, bottom: 0, width: 3 },
	button: {
		minHeight: MIN_TOUCH_SIZE,
		paddingVertical: SPACING.xs,
		paddingHorizontal: SPACING.lg
	},
	unavailable: { paddingVertical: SPACING.sm, paddingHorizontal: SPACING.lg }
})

export default MessageQuote
