import type { FC } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import { FONT_SCALES } from '@/config/theme.config'

import AppText from './AppText'

interface CountBadgeProps {
	count: number
	size?: 'regular' | 'small'
}

const MAX_COUNT = 99

const CountBadge: FC<CountBadgeProps> = ({ count, size = 'regular' }) => {
	const styles = useStyles()

	return (
		<View style={[styles.badge, styles[size]]}>
			<AppText
				variant='caption'
				color='onPrimary'
				isTabular
				numberOfLines={1}
				maxFontSizeMultiplier={FONT_SCALES.large}
				style={styles.count}
			>
				{count > MAX_COUNT ? `${MAX_COUNT}+` : count}
			</AppText>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	badge: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.full,
		backgroundColor: colors.primary
	},
	regular: { minWidth: 22, minHeight: 22, paddingHorizontal: spacing.sm },
	small: { minWidth: 18, minHeight: 18, paddingHorizontal: spacing.xs },
	count: { fontWeight: '700' }
}))

export default CountBadge
