import Reply from 'lucide-react-native/icons/reply'
import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'
import { Gesture, GestureDetector } from 'react-native-gesture-handler'
import Animated, {
	clamp,
	useAnimatedStyle,
	useSharedValue,
	withTiming
} from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import Icon from '@/components/ui/Icon'

import { DURATIONS_MS, SPACING } from '@/config/theme.config'

interface SwipeToReplyProps extends PropsWithChildren {
	isEnabled: boolean
	onReply(): void
}

const ACTIVATION_DISTANCE = 16
const REPLY_DISTANCE = 48
const MAX_DISTANCE = 64
const RETURN_TIMING = { duration: DURATIONS_MS.transition }

/** The swipe goes left, since a swipe to the right is the back gesture on iOS. */
const SwipeToReply: FC<SwipeToReplyProps> = ({
	isEnabled,
	onReply,
	children
}) => {
	const distance = useSharedValue(0)
	const swipe = Gesture.Pan()
		.enabled(isEnabled)
		.activeOffsetX(-ACTIVATION_DISTANCE)
		.failOffsetX(ACTIVATION_DISTANCE)
		.failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
		.onUpdate(({ translationX }) => {
			distance.set(clamp(-translationX, 0, MAX_DISTANCE))
		})
		.onEnd((_event, isCompleted) => {
			if (isCompleted && distance.get() >= REPLY_DISTANCE)
				scheduleOnRN(onReply)
			distance.set(withTiming(0, RETURN_TIMING))
		})
	const contentStyle = useAnimatedStyle(() => ({
		transform: [{ translateX: -distance.get() }]
	}))
	const iconStyle = useAnimatedStyle(() => ({
		opacity: Math.min(1, distance.get() / REPLY_DISTANCE)
	}))

	return (
		<GestureDetector gesture={swipe} touchAction='pan-y'>
			<View collapsable={false}>
				<Animated.View style={[styles.icon, iconStyle]}>
					<Icon icon={Reply} color='primaryText' />
				</Animated.View>
				<Animated.View style={contentStyle}>{children}</Animated.View>
			</View>
		</GestureDetector>
	)
}

const styles = StyleSheet.create({
	icon: {
		position: 'absolute',
		top: 0,
		bottom: 0,
		right: SPACING.lg,
		justifyContent: 'center'
	}
})

export default SwipeToReply
