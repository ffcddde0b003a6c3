import { useEffect, useState } from 'react'
import {
	Easing,
	ReduceMotion,
	type SharedValue,
	useReducedMotion,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'

import { DURATIONS_MS } from '@/config/theme.config'

interface Presence {
	/** `isVisible`, or the exit transition is still running. */
	isPresent: boolean
	/** 0 when hidden, 1 when visible. */
	progress: SharedValue<number>
	isMotionReduced: boolean
}

/** Runs the transition that follows each change of `isVisible`, and the first one from `initialProgress`. */
export function usePresence(
	isVisible: boolean,
	initialProgress: 0 | 1 = 0
): Presence {
	const isMotionReduced = useReducedMotion()
	const durationMs = isMotionReduced
		? DURATIONS_MS.toggle
		: DURATIONS_MS.transition
	const progress = useSharedValue<number>(initialProgress)
	const [isPresent, setIsPresent] = useState(isVisible)
	if (isVisible && !isPresent) setIsPresent(true)

	useEffect(() => {
		if (!isPresent) return
		progress.set(
			withTiming(isVisible ? 1 : 0, {
				duration: durationMs,
				easing: Easing.out(Easing.quad),
				reduceMotion: ReduceMotion.Never
			})
		)
		if (isVisible) return
		const timer = setTimeout(() => setIsPresent(false), durationMs)
		return () => clearTimeout(timer)
	}, [durationMs, isPresent, isVisible, progress])

	return { isPresent, progress, isMotionReduced }
}
