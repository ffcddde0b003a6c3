import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'
import PressableSurface from '@/components/ui/PressableSurface'

import { usePartner } from '@/hooks/usePartner'
import { createThemedStyles } from '@/hooks/useTheme'

import type { Message } from '@/types/message.type'

import { SPACING } from '@/config/theme.config'

import { useChatActions } from '../chat-actions.context'

import MessageStatusIcon from './MessageStatusIcon'

const Reactions: FC<{ message: Message }> = ({ message }) => {
	const { t } = useTranslation('chats')
	const styles = useStyles()
	const { openActions } = useChatActions()
	const partner = usePartner(message.partnerAddress)

	return (
		<View style={styles.row}>
			{message.reactions.map(({ direction, emoji, status }) => {
				const name = direction === 'out' ? t('you') : partner.name
				return (
					<PressableSurface
						key={direction}
						aria-label={`${name}: ${emoji}, ${t(`status.${status}`)}`}
						onPress={() => openActions(message.id)}
						hitSlop={SPACING.md}
						fill={
							status === 'failed'
								? 'errorContainer'
								: direction === 'out'
									? 'primaryContainer'
									: 'surfaceElevated'
						}
						style={styles.pill}
					>
						<AppText
							variant='detail'
							numberOfLines={1}
							style={styles.emoji}
						>
							{emoji}
						</AppText>
						{status !== 'confirmed' && (
							<MessageStatusIcon
								status={status}
								color='textHint'
							/>
						)}
					</PressableSurface>
				)
			})}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	row: {
		flexDirection: 'row',
		marginTop: -spacing.xs,
		paddingHorizontal: spacing.md
	},
	pill: {
		minHeight: 28,
		maxWidth: 120,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.xs,
		paddingHorizontal: spacing.md,
		borderRadius: radii.full,
		borderWidth: 2,
		borderColor: colors.screenBackground
	},
	emoji: { flexShrink: 1 }
}))

export default Reactions
