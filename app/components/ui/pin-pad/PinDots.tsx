import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { usePulseStyle } from '@/hooks/usePulseStyle'
import { createThemedStyles } from '@/hooks/useTheme'

import { DURATIONS_MS } from '@/config/theme.config'

interface PinDotsProps {
	dotCount: number
	filledCount: number
	isPulsing: boolean
}

const PinDot: FC<{ isFilled: boolean }> = ({ isFilled }) => {
	const styles = useStyles()
	const fillStyle = useAnimatedStyle(() => ({
		opacity: withTiming(isFilled ? 1 : 0, { duration: DURATIONS_MS.toggle })
	}))

	return (
		<View>
			<View style={styles.outline} />
			<Animated.View style={[styles.fill, fillStyle]} />
		</View>
	)
}

const PinDots: FC<PinDotsProps> = ({ dotCount, filledCount, isPulsing }) => {
	const { t } = useTranslation()
	const styles = useStyles()
	const pulseStyle = usePulseStyle(isPulsing)

	return (
		<Animated.View
			accessible
			role='img'
			aria-label={t('pin.entered', {
				current: filledCount,
				total: dotCount
			})}
			aria-busy={isPulsing}
			style={[styles.row, pulseStyle]}
		>
			{Array.from({ length: dotCount }, (_, index) => (
				<PinDot key={index} isFilled={index < filledCount} />
			))}
		</Animated.View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	row: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xl },
	outline: {
		width: 14,
		height: 14,
		borderRadius: radii.full,
		borderWidth: 1.5,
		borderColor: colors.outline
	},
	fill: {
		position: 'absolute',
		inset: 0,
		borderRadius: radii.full,
		backgroundColor: colors.primaryText
	}
}))

export default PinDots
