import { type FC, type ReactNode, useState } from 'react'
import type { PressableProps, StyleProp, ViewStyle } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useReducedMotion,
	withTiming
} from 'react-native-reanimated'

import { useTheme } from '@/hooks/useTheme'

import { type ColorToken, DURATIONS_MS } from '@/config/theme.config'

import AppPressable from './AppPressable'

interface PressableSurfaceProps extends Omit<
	PressableProps,
	'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
	/** Transparent when absent. */
	fill?: ColorToken
	pressedFill?: ColorToken
	style?: StyleProp<ViewStyle>
	children: ReactNode
}

const PRESSED_SCALE = 0.97

const AnimatedPressable = Animated.createAnimatedComponent(AppPressable)

/** The base of every button: it changes its fill and scales down while pressed. */
const PressableSurface: FC<PressableSurfaceProps> = ({
	fill,
	pressedFill = 'surfacePressed',
	style,
	...pressableProps
}) => {
	const { colors } = useTheme()
	const isMotionReduced = useReducedMotion()
	const [isPressed, setIsPressed] = useState(false)
	const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1
	const scaleStyle = useAnimatedStyle(() => ({
		transform: [
			{ scale: withTiming(scale, { duration: DURATIONS_MS.press }) }
		]
	}))
	const currentFill = isPressed ? pressedFill : fill

	return (
		<AnimatedPressable
			role='button'
			onPressIn={() => setIsPressed(true)}
			onPressOut={() => setIsPressed(false)}
			style={[
				style,
				currentFill && { backgroundColor: colors[currentFill] },
				scaleStyle
			]}
			{...pressableProps}
		/>
	)
}

export default PressableSurface
