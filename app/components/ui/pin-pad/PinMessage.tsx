import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { FC } from 'react'
import { View } from 'react-native'

import { useFontScale } from '@/hooks/useFontScale'
import { createThemedStyles } from '@/hooks/useTheme'

import { FONT_SCALES } from '@/config/theme.config'

import AppText from '../AppText'
import Icon from '../Icon'

export interface PinMessageProps {
	title?: string
	hint?: string
	/** Replaces `title` and `hint`. */
	error?: string
	errorIcon?: LucideIcon
}

/** Fits `title` with one line of `hint`, or two lines of `error`. */
const AREA_HEIGHT = 44

/** Keeps its height when empty, so that a message does not move the keys. */
const PinMessage: FC<PinMessageProps> = ({
	title,
	hint,
	error,
	errorIcon = CircleAlert
}) => {
	const styles = useStyles()
	const minHeight = AREA_HEIGHT * useFontScale(FONT_SCALES.large)

	return (
		<View style={[styles.area, { minHeight }]}>
			{error ? (
				<View accessible role='alert' style={styles.errorPill}>
					<Icon icon={errorIcon} size='inline' color='errorText' />
					<AppText
						maxFontSizeMultiplier={FONT_SCALES.large}
						variant='detailStrong'
						color='errorText'
						isTabular
						style={styles.errorText}
					>
						{error}
					</AppText>
				</View>
			) : (
				<>
					{!!title && (
						<AppText
							maxFontSizeMultiplier={FONT_SCALES.large}
							variant='label'
							align='center'
						>
							{title}
						</AppText>
					)}
					{!!hint && (
						<AppText
							maxFontSizeMultiplier={FONT_SCALES.large}
							variant='detail'
							color='textHint'
							align='center'
						>
							{hint}
						</AppText>
					)}
				</>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	area: { alignItems: 'center', justifyContent: 'center' },
	errorPill: {
		minHeight: 40,
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.md,
		paddingVertical: spacing.xxs,
		paddingHorizontal: spacing.xl,
		borderRadius: 20,
		backgroundColor: colors.errorContainer
	},
	errorText: { flexShrink: 1 }
}))

export default PinMessage
