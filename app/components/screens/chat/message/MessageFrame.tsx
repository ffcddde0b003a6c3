import type { FC, PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native'

import AppPressable from '@/components/ui/AppPressable'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useTheme } from '@/hooks/useTheme'

import type { Message } from '@/types/message.type'

import { DURATIONS_MS, RADII, SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'

import MessageQuote from './MessageQuote'
import type { MessagePalette } from './message-palette.constant'

interface MessageFrameProps extends PropsWithChildren {
	message: Message
	isGrouped?: boolean
	palette: MessagePalette
	/** A screen reader reads the frame as one element. */
	label: string
	/** Offered as actions, since a screen reader cannot reach the links inside that element. */
	urls?: readonly string[]
	onPress?(): void
	style?: StyleProp<ViewStyle>
	testID: string
}

const SENDER_CORNER_RADIUS = 4
const PRESSED_OPACITY = 0.85

/** The shape, quote and gestures that a bubble and a transfer card share. */
const MessageFrame: FC<MessageFrameProps> = ({
	message,
	isGrouped,
	palette,
	label,
	urls = [],
	onPress,
	style,
	testID,
	children
}) => {
	const { t } = useTranslation('chat')
	const { colors } = useTheme()
	const isLargeFont = useIsLargeFont()
	const { openActions, openLink, showMessage } = useChatActions()
	const quotedId = message.quote?.message?.id
	const side = message.direction === 'out' ? 'Right' : 'Left'
	const shape = {
		maxWidth: isLargeFont ? '92%' : '80%',
		backgroundColor: colors[palette.fill],
		borderColor: colors[palette.border ?? palette.fill],
		[`borderBottom${side}Radius`]: SENDER_CORNER_RADIUS,
		[`borderTop${side}Radius`]: isGrouped
			? SENDER_CORNER_RADIUS
			: RADII.bubble
	} as const

	const readerActions = [
		{
			name: 'longpress',
			label: t('message.actions'),
			run: () => openActions(message.id)
		},
		...(quotedId
			? [
					{
						name: 'quote',
						label: t('message.showQuote'),
						run: () => showMessage(quotedId)
					}
				]
			: []),
		...urls.map(url => ({
			name: url,
			label: url,
			run: () => openLink(url)
		}))
	]

	return (
		<AppPressable
			role='article'
			aria-label={label}
			accessibilityActions={readerActions.map(({ name, label }) => ({
				name,
				label
			}))}
			onAccessibilityAction={({ nativeEvent }) =>
				readerActions
					.find(({ name }) => name === nativeEvent.actionName)
					?.run()
			}
			onPress={onPress}
			onLongPress={() => openActions(message.id)}
			delayLongPress={DURATIONS_MS.longPress}
			hitSlop={SPACING.xs}
			style={({ pressed }) => [
				styles.frame,
				shape,
				style,
				pressed && styles.pressed
			]}
			testID={testID}
		>
			{message.quote && (
				<MessageQuote
					message={message.quote.message}
					palette={palette}
				/>
			)}
			{children}
		</AppPressable>
	)
}

const styles = StyleSheet.create({
	frame: {
		gap: SPACING.sm,
		paddingVertical: SPACING.md - 1,
		paddingHorizontal: SPACING.lg - 1,
		borderWidth: 1,
		borderRadius: RADII.bubble
	},
	pressed: { opacity: PRESSED_OPACITY }
})

export default MessageFrame
