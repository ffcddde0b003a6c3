import { useEffect } from 'react'
import {
	useAnimatedStyle,
	useReducedMotion,
	useSharedValue,
	withRepeat,
	withTiming
} from 'react-native-reanimated'

import { DURATIONS_MS } from '@/config/theme.config'

const MIN_OPACITY = 0.5
const REPEAT_FOREVER = -1

type PulseStyle = ReturnType<typeof useAnimatedStyle<{ opacity: number }>>

/** Cycles the opacity while `isActive`, except with Reduce Motion. */
export function usePulseStyle(isActive: boolean): PulseStyle {
	const isMotionReduced = useReducedMotion()
	const opacity = useSharedValue(1)

	useEffect(() => {
		if (!isActive || isMotionReduced) return
		const fadeOut = withTiming(MIN_OPACITY, {
			duration: DURATIONS_MS.pulse / 2
		})
		opacity.set(withRepeat(fadeOut, REPEAT_FOREVER, true))
		return () => opacity.set(1)
	}, [isActive, isMotionReduced, opacity])

	return useAnimatedStyle(() => ({ opacity: opacity.get() }))
}
