import { type FC, useEffect } from 'react'
import type { ViewProps } from 'react-native'
import Animated, {
	Easing,
	ReduceMotion,
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'

import { DURATIONS_MS } from '@/config/theme.config'

interface FadeInViewProps extends ViewProps {
	/** The initial vertical displacement; a positive `offset` makes the view rise. */
	offset?: number
}

/** Fades in when mounted. With Reduce Motion, the fade is shorter and nothing moves. */
const FadeInView: FC<FadeInViewProps> = ({
	offset = 0,
	style,
	...viewProps
}) => {
	const isMotionReduced = useReducedMotion()
	const distance = isMotionReduced ? 0 : offset
	const progress = useSharedValue(0)
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ translateY: (1 - progress.get()) * distance }]
	}))

	useEffect(() => {
		progress.set(
			withTiming(1, {
				duration: isMotionReduced
					? DURATIONS_MS.toggle
					: DURATIONS_MS.transition,
				easing: Easing.out(Easing.quad),
				reduceMotion: ReduceMotion.Never
			})
		)
	}, [isMotionReduced, progress])

	return <Animated.View style={[style, animatedStyle]} {...viewProps} />
}

export default FadeInView
