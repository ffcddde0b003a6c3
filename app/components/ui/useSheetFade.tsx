import { type FC, type PropsWithChildren, useCallback } from 'react'
import { StyleSheet } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useReducedMotion
} from 'react-native-reanimated'

import { usePresence } from '@/hooks/usePresence'

interface SheetFade {
	/** Wraps the sheet and its scrim. */
	FadeContainer: FC<PropsWithChildren> | undefined
	/** `isOpen`, or the sheet is still fading out. */
	isShown: boolean
}

/** With Reduce Motion the library moves a sheet in one frame, so the sheet fades instead. */
export function useSheetFade(isOpen: boolean, isOpening: boolean): SheetFade {
	const isMotionReduced = useReducedMotion()
	// While it is opening, the sheet is still being measured below the window.
	const { isPresent, progress } = usePresence(
		isOpen && !isOpening && isMotionReduced
	)
	const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }))
	const FadeContainer = useCallback(
		({ children }: PropsWithChildren) => (
			<Animated.View
				style={[styles.container, fadeStyle]}
				testID='sheet-fade'
			>
				{children}
			</Animated.View>
		),
		[fadeStyle]
	)

	return {
		FadeContainer: isMotionReduced ? FadeContainer : undefined,
		isShown: isOpen || isPresent
	}
}

const styles = StyleSheet.create({
	container: { position: 'absolute', inset: 0, pointerEvents: 'box-none' }
})
