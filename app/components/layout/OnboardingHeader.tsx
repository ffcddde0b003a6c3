import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppText from '@/components/ui/AppText'
import IconButton from '@/components/ui/IconButton'

import { createThemedStyles } from '@/hooks/useTheme'

import { FONT_SCALES } from '@/config/theme.config'

import HeaderBar from './HeaderBar'

interface OnboardingHeaderProps {
	onBack?(): void
	/** Counts from 1. Without it, the header has no step indicator. */
	step?: number
	stepCount?: number
}

const OnboardingHeader: FC<OnboardingHeaderProps> = ({
	onBack,
	step,
	stepCount = 3
}) => {
	const { t } = useTranslation()
	const styles = useStyles()

	return (
		<HeaderBar variant='transparent'>
			<View style={styles.side}>
				{onBack && (
					<IconButton
						icon={ArrowLeft}
						label={t('actions.back')}
						onPress={onBack}
					/>
				)}
			</View>
			{step !== undefined && (
				<>
					<View style={styles.indicator}>
						{Array.from({ length: stepCount }, (_, index) => (
							<View
								key={index}
								style={[
									styles.segment,
									index < step && styles.reached
								]}
							/>
						))}
					</View>
					<AppText
						variant='caption'
						color='textHint'
						align='right'
						maxFontSizeMultiplier={FONT_SCALES.large}
						style={styles.side}
					>
						{t('progress', { current: step, total: stepCount })}
					</AppText>
				</>
			)}
		</HeaderBar>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	side: { flex: 1 },
	indicator: { width: 120, flexDirection: 'row', gap: spacing.xs },
	segment: {
		flex: 1,
		height: 4,
		borderRadius: radii.full,
		backgroundColor: colors.surfacePressed
	},
	reached: { backgroundColor: colors.primaryText }
}))

export default OnboardingHeader
