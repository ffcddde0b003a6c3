import type { FC } from 'react'
import { useEffect } from 'react'
import type { DimensionValue } from 'react-native'
import Animated, {
	ReduceMotion,
	useAnimatedStyle,
	useSharedValue,
	withDelay,
	withTiming
} from 'react-native-reanimated'

import { usePulseStyle } from '@/hooks/usePulseStyle'
import { useTheme } from '@/hooks/useTheme'

import { DURATIONS_MS, RADII } from '@/config/theme.config'

interface SkeletonProps {
	width: DimensionValue
	height?: number
	radius?: number
}

/** A load that finishes within this delay shows no placeholder. */
const APPEARANCE_DELAY_MS = 150

const Skeleton: FC<SkeletonProps> = ({
	width,
	height = 14,
	radius = RADII.badge
}) => {
	const { colors } = useTheme()
	const pulseStyle = usePulseStyle(true)
	const opacity = useSharedValue(0)
	const appearanceStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

	useEffect(() => {
		const fadeIn = withTiming(1, { duration: DURATIONS_MS.toggle })
		opacity.set(withDelay(APPEARANCE_DELAY_MS, fadeIn, ReduceMotion.Never))
	}, [opacity])

	return (
		<Animated.View aria-hidden style={[{ width }, appearanceStyle]}>
			<Animated.View
				style={[
					{
						height,
						borderRadius: radius,
						backgroundColor: colors.skeleton
					},
					pulseStyle
				]}
			/>
		</Animated.View>
	)
}

export default Skeleton
