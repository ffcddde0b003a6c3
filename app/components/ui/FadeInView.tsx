import type { FC } from 'react'
import type { ViewProps } from 'react-native'
import Animated, { useAnimatedStyle } from 'react-native-reanimated'

import { usePresence } from '@/hooks/usePresence'

interface FadeInViewProps extends ViewProps {
	/** The initial vertical displacement; a positive `offset` makes the view rise. */
	offset?: number
	/** `false` reverses the fade and then removes the view. */
	isVisible?: boolean
}

/** Fades in when mounted. With Reduce Motion, the fade is shorter and nothing moves. */
const FadeInView: FC<FadeInViewProps> = ({
	offset = 0,
	isVisible = true,
	style,
	...viewProps
}) => {
	const { isPresent, progress, isMotionReduced } = usePresence(isVisible)
	const distance = isMotionReduced ? 0 : offset
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		transform: [{ translateY: (1 - progress.get()) * distance }]
	}))

	if (!isPresent) return null
	return (
		<Animated.View
			aria-hidden={!isVisible}
			style={[
				style,
				!isVisible && { pointerEvents: 'none' },
				animatedStyle
			]}
			{...viewProps}
		/>
	)
}

export default FadeInView
