import { ADM_MINIMUM_FEE } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import PressableSurface from '@/components/ui/PressableSurface'

import { useFormatters } from '@/hooks/useFormatters'

import {
	FONT_SCALES,
	MIN_TOUCH_SIZE,
	RADII,
	SPACING
} from '@/config/theme.config'

interface ReactionPickerProps {
	selectedEmoji: string | undefined
	/** Receives an empty string to remove the reaction. */
	onSelect(emoji: string): void
}

const EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏']

const ReactionPicker: FC<ReactionPickerProps> = ({
	selectedEmoji,
	onSelect
}) => {
	const { t } = useTranslation('chat')
	const { formatAmount } = useFormatters()
	// A reaction sent from another app must be removable here too.
	const emojis =
		selectedEmoji && !EMOJIS.includes(selectedEmoji)
			? [...EMOJIS.slice(0, -1), selectedEmoji]
			: EMOJIS

	return (
		<View style={styles.picker}>
			<View style={styles.row}>
				{emojis.map(emoji => {
					const isSelected = emoji === selectedEmoji
					return (
						<PressableSurface
							key={emoji}
							aria-label={t(
								isSelected
									? 'actions.removeReaction'
									: 'actions.react',
								{ emoji }
							)}
							onPress={() => onSelect(isSelected ? '' : emoji)}
							fill={isSelected ? 'primary' : 'surfaceElevated'}
							style={styles.button}
						>
							<AppText
								variant='title'
								numberOfLines={1}
								maxFontSizeMultiplier={FONT_SCALES.large}
							>
								{emoji}
							</AppText>
						</PressableSurface>
					)
				})}
			</View>
			<AppText variant='caption' color='textHint' align='center'>
				{t('actions.reactionFee', {
					fee: formatAmount(ADM_MINIMUM_FEE, 'ADM')
				})}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	picker: { gap: SPACING.md },
	row: { flexDirection: 'row', justifyContent: 'space-between' },
	button: {
		width: MIN_TOUCH_SIZE + SPACING.xxs,
		aspectRatio: 1,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: RADII.full
	}
})

export default ReactionPicker
