import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import Animated, {
	useAnimatedStyle,
	useSharedValue
} from 'react-native-reanimated'

import { usePresence } from '@/hooks/usePresence'

import { BANNER_HEIGHT } from './Banner'
import Frozen from './Frozen'

/**
 * Slides a banner out from under the header when `children` appear, and back
 * when they disappear. A banner that the screen opens with is not animated.
 */
const BannerSlot: FC<PropsWithChildren> = ({ children }) => {
	const isVisible = Boolean(children)
	const { isPresent, progress, isMotionReduced } = usePresence(
		isVisible,
		isVisible ? 1 : 0
	)
	const height = useSharedValue(BANNER_HEIGHT)
	const animatedStyle = useAnimatedStyle(() => ({
		opacity: progress.get(),
		marginTop: isMotionReduced ? 0 : (progress.get() - 1) * height.get()
	}))

	if (!isPresent) return null
	return (
		<View
			aria-hidden={!isVisible}
			style={[styles.slot, !isVisible && styles.exiting]}
		>
			<Animated.View
				onLayout={event => height.set(event.nativeEvent.layout.height)}
				style={animatedStyle}
			>
				<Frozen isFrozen={!isVisible}>{children}</Frozen>
			</Animated.View>
		</View>
	)
}

const styles = StyleSheet.create({
	slot: { overflow: 'hidden' },
	exiting: { pointerEvents: 'none' }
})

export default BannerSlot
