import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet } from 'react-native'

import { DISABLED_OPACITY, RADII, SPACING } from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'
import PressableSurface from './PressableSurface'

const VARIANTS = {
	neutral: {
		fill: 'surfaceElevated',
		pressedFill: 'surfacePressed',
		text: 'textBody'
	},
	tonal: {
		fill: 'primaryContainer',
		pressedFill: 'surfacePressed',
		text: 'primaryText'
	},
	selected: {
		fill: 'primary',
		pressedFill: 'primaryPressed',
		text: 'onPrimary'
	}
} as const

interface ChipProps {
	label: string
	onPress(): void
	/** When set, the chip is one option of a single choice and has the `radio` role. */
	isSelected?: boolean
	variant?: 'neutral' | 'tonal'
	icon?: LucideIcon
	isMono?: boolean
	isDisabled?: boolean
	testID?: string
}

const Chip: FC<ChipProps> = ({
	label,
	onPress,
	isSelected,
	variant = 'neutral',
	icon,
	isMono,
	isDisabled,
	testID
}) => {
	const { fill, pressedFill, text } =
		VARIANTS[isSelected ? 'selected' : variant]

	return (
		<PressableSurface
			role={isSelected === undefined ? 'button' : 'radio'}
			aria-label={label}
			aria-checked={isSelected}
			disabled={isDisabled}
			onPress={() => onPress()}
			hitSlop={SPACING.xs}
			fill={fill}
			pressedFill={pressedFill}
			style={[styles.chip, isDisabled && styles.disabled]}
			testID={testID}
		>
			{icon && <Icon icon={icon} size='inline' color={text} />}
			<AppText
				variant={isMono ? 'mono' : 'detailStrong'}
				color={text}
				style={styles.label}
			>
				{label}
			</AppText>
		</PressableSurface>
	)
}

const styles = StyleSheet.create({
	chip: {
		minHeight: 36,
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.sm,
		paddingVertical: SPACING.xs,
		paddingHorizontal: 14,
		borderRadius: RADII.sheet
	},
	label: { flexShrink: 1, fontWeight: '600' },
	disabled: { opacity: DISABLED_OPACITY }
})

export default Chip
