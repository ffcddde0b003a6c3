import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

interface ConfirmationProgressProps {
	confirmationCount: number
	threshold: number
}

const ConfirmationProgress: FC<ConfirmationProgressProps> = ({
	confirmationCount,
	threshold
}) => {
	const { t } = useTranslation()
	const styles = useStyles()

	return (
		<View
			accessible
			role='progressbar'
			aria-label={t('confirmations')}
			aria-valuemin={0}
			aria-valuemax={threshold}
			aria-valuenow={Math.min(confirmationCount, threshold)}
			style={styles.bar}
		>
			{Array.from({ length: threshold }, (_, index) => (
				<View
					key={index}
					style={[
						styles.segment,
						index < confirmationCount && styles.filled
					]}
				/>
			))}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	bar: { flexDirection: 'row', gap: spacing.xxs },
	segment: {
		flex: 1,
		height: 4,
		borderRadius: radii.full,
		backgroundColor: colors.outline,
		opacity: 0.35
	},
	filled: { backgroundColor: colors.warningText, opacity: 1 }
}))

export default ConfirmationProgress
