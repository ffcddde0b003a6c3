import type { FC } from 'react'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

import { useHaptics } from '@/hooks/useHaptics'
import { createThemedStyles } from '@/hooks/useTheme'

import { DISABLED_OPACITY, DURATIONS_MS, SPACING } from '@/config/theme.config'

import AppPressable from './AppPressable'

interface SwitchProps {
	/** Read by screen readers. */
	label: string
	isOn: boolean
	onChange(isOn: boolean): void
	isDisabled?: boolean
	testID?: string
}

const THUMB_TRAVEL = 20
const OFF_THUMB_SCALE = 16 / 22

const Switch: FC<SwitchProps> = ({
	label,
	isOn,
	onChange,
	isDisabled,
	testID
}) => {
	const styles = useStyles()
	const haptics = useHaptics()
	const thumbStyle = useAnimatedStyle(() => {
		const timing = { duration: DURATIONS_MS.toggle }
		return {
			transform: [
				{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, timing) },
				{ scale: withTiming(isOn ? 1 : OFF_THUMB_SCALE, timing) }
			]
		}
	})

	const toggleValue = () => {
		haptics.playHaptic('selection')
		onChange(!isOn)
	}

	return (
		<AppPressable
			role='switch'
			aria-label={label}
			aria-checked={isOn}
			disabled={isDisabled}
			onPress={toggleValue}
			hitSlop={SPACING.md}
			style={[
				styles.track,
				isOn && styles.onTrack,
				isDisabled && styles.disabled
			]}
			testID={testID}
		>
			<Animated.View
				style={[styles.thumb, isOn && styles.onThumb, thumbStyle]}
			/>
		</AppPressable>
	)
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
	track: {
		width: 48,
		height: 28,
		padding: 1,
		borderRadius: radii.full,
		borderWidth: 2,
		borderColor: colors.outline,
		backgroundColor: colors.surfaceElevated
	},
	onTrack: { borderColor: colors.primary, backgroundColor: colors.primary },
	thumb: {
		width: 22,
		height: 22,
		borderRadius: radii.full,
		backgroundColor: colors.textHint
	},
	onThumb: { backgroundColor: colors.onPrimary },
	disabled: { opacity: DISABLED_OPACITY }
}))

export default Switch
