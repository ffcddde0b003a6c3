import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet } from 'react-native'

import {
	type ColorToken,
	DISABLED_OPACITY,
	RADII,
	SPACING
} from '@/config/theme.config'

import Icon from './Icon'
import PressableSurface from './PressableSurface'

const VARIANTS = {
	secondary: {
		fill: 'surfaceElevated',
		pressedFill: 'surfacePressed',
		iconColor: 'textPrimary'
	},
	primary: {
		fill: 'primary',
		pressedFill: 'primaryPressed',
		iconColor: 'onPrimary'
	},
	plain: {
		fill: undefined,
		pressedFill: 'surfacePressed',
		iconColor: 'textHint'
	}
} as const

interface IconButtonProps {
	icon: LucideIcon
	/** Read by screen readers. */
	label: string
	onPress(): void
	variant?: keyof typeof VARIANTS
	color?: ColorToken
	isDisabled?: boolean
	testID?: string
}

const IconButton: FC<IconButtonProps> = ({
	icon,
	label,
	onPress,
	variant = 'secondary',
	color,
	isDisabled,
	testID
}) => {
	const { fill, pressedFill, iconColor } = VARIANTS[variant]

	return (
		<PressableSurface
			aria-label={label}
			disabled={isDisabled}
			onPress={() => onPress()}
			hitSlop={SPACING.xs}
			fill={fill}
			pressedFill={pressedFill}
			style={[styles.button, isDisabled && styles.disabled]}
			testID={testID}
		>
			<Icon icon={icon} color={color ?? iconColor} />
		</PressableSurface>
	)
}

const styles = StyleSheet.create({
	button: {
		width: 40,
		height: 40,
		borderRadius: RADII.full,
		alignItems: 'center',
		justifyContent: 'center'
	},
	disabled: { opacity: DISABLED_OPACITY }
})

export default IconButton
