import { useCallback } from 'react'
import {
	Easing,
	useAnimatedStyle,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'

import { DURATIONS_MS } from '@/config/theme.config'

import { useHaptics } from './useHaptics'

interface Shake {
	/** For an `Animated.View`. */
	shakeStyle: ReturnType<
		typeof useAnimatedStyle<{ transform: { translateX: number }[] }>
	>
	/** Plays the error haptic and, except with Reduce Motion, the animation. */
	startShake(): void
}

const AMPLITUDE = 8
const OSCILLATION_COUNT = 3

export function useShake(): Shake {
	const haptics = useHaptics()
	const phase = useSharedValue(0)
	const shakeStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: AMPLITUDE * Math.sin(phase.get()) }]
	}))

	const startShake = useCallback(() => {
		haptics.playHaptic('error')
		phase.set(0)
		phase.set(
			withTiming(2 * Math.PI * OSCILLATION_COUNT, {
				duration: DURATIONS_MS.shake,
				easing: Easing.linear
			})
		)
	}, [haptics, phase])

	return { shakeStyle, startShake }
}
