import type { FC } from 'react'
import { View } from 'react-native'
import Toast, { type ToastConfig } from 'react-native-toast-message'

import { createThemedStyles } from '@/hooks/useTheme'
import type { ToastContent } from '@/hooks/useToast'

import {
	DURATIONS_MS,
	FLOATING_SHADOW,
	SPACING,
	TONES
} from '@/config/theme.config'

import AppText from './AppText'
import Button from './Button'
import FadeInView from './FadeInView'
import Icon from './Icon'
import { TONE_ICONS } from './Notice'

const ToastCard: FC<ToastContent & { isVisible: boolean }> = ({
	isVisible,
	message,
	status = 'success',
	icon,
	action
}) => {
	const styles = useStyles()
	const tone = status === 'info' ? 'primary' : status

	return (
		<FadeInView
			isVisible={isVisible}
			offset={SPACING.md}
			style={styles.card}
		>
			<Icon
				icon={icon ?? TONE_ICONS[tone]}
				color={TONES[tone].foreground}
			/>
			<AppText role='alert' variant='detailStrong' style={styles.message}>
				{message}
			</AppText>
			{action && (
				<Button
					label={action.label}
					variant='text'
					size='small'
					onPress={() => {
						Toast.hide()
						action.onPress()
					}}
					style={styles.action}
				/>
			)}
		</FadeInView>
	)
}

const TOAST_CONFIG: ToastConfig = {
	card: ({ isVisible, props }) => (
		<ToastCard {...props} isVisible={isVisible} />
	),
	cleared: () => null
}
// `FadeInView` animates the card, because it respects Reduce Motion. The library's container only waits for it.
const CONTAINER_ANIMATION = {
	enter: { type: 'timing', duration: 0 },
	exit: { type: 'timing', duration: 0, delay: DURATIONS_MS.transition }
} as const

/** The most recently mounted viewport shows the toasts, so a native modal renders its own. */
const ToastViewport: FC<{ bottomOffset: number }> = ({ bottomOffset }) => {
	const styles = useStyles()

	return (
		<View style={[styles.viewport, { bottom: bottomOffset }]}>
			<Toast
				type='card'
				config={TOAST_CONFIG}
				position='bottom'
				bottomOffset={SPACING.lg}
				avoidKeyboard={false}
				animationConfig={CONTAINER_ANIMATION}
			/>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	viewport: {
		position: 'absolute',
		top: 0,
		left: 0,
		right: 0,
		pointerEvents: 'box-none'
	},
	card: {
		minHeight: 52,
		alignSelf: 'stretch',
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		marginHorizontal: spacing.xl,
		paddingHorizontal: spacing.xl,
		borderRadius: radii.card,
		backgroundColor: colors.surfacePressed,
		boxShadow: FLOATING_SHADOW
	},
	message: { flex: 1, paddingVertical: spacing.lg },
	action: { marginRight: -spacing.lg }
}))

export default ToastViewport
