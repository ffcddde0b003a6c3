import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import {
	ActivityIndicator,
	type StyleProp,
	StyleSheet,
	View,
	type ViewStyle
} from 'react-native'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useTheme } from '@/hooks/useTheme'

import { type ColorToken, RADII, SPACING } from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'
import PressableSurface from './PressableSurface'

interface ButtonColors {
	fill?: ColorToken
	pressedFill?: ColorToken
	text: ColorToken
}

const VARIANTS = {
	primary: {
		fill: 'primary',
		pressedFill: 'primaryPressed',
		text: 'onPrimary'
	},
	secondary: { fill: 'surfaceElevated', text: 'textPrimary' },
	tonal: { fill: 'primaryContainer', text: 'primaryText' },
	danger: { fill: 'errorContainer', text: 'errorText' },
	destructive: {
		fill: 'errorFill',
		pressedFill: 'errorFill',
		text: 'onPrimary'
	},
	text: { text: 'primaryText' },
	dangerText: { text: 'errorText' }
} satisfies Record<string, ButtonColors>

interface ButtonProps {
	label: string
	onPress(): void
	variant?: keyof typeof VARIANTS
	size?: 'regular' | 'small'
	/** Omitted at a large font, where `label` needs the width. */
	icon?: LucideIcon
	isDisabled?: boolean
	isLoading?: boolean
	/** Replaces `label` for screen readers. */
	'aria-label'?: string
	style?: StyleProp<ViewStyle>
	testID?: string
}

function getButtonColors(
	colors: ButtonColors,
	isDisabled: boolean
): ButtonColors {
	if (!isDisabled) return colors
	return { fill: colors.fill && 'surfaceElevated', text: 'textHint' }
}

const Button: FC<ButtonProps> = ({
	label,
	onPress,
	variant = 'primary',
	size = 'regular',
	icon,
	isDisabled = false,
	isLoading = false,
	style,
	...viewProps
}) => {
	const { colors } = useTheme()
	const { fill, pressedFill, text } = getButtonColors(
		VARIANTS[variant],
		isDisabled && !isLoading
	)
	const isLargeFont = useIsLargeFont()
	const isSmall = size === 'small'

	return (
		<PressableSurface
			aria-label={label}
			aria-busy={isLoading}
			disabled={isDisabled || isLoading}
			onPress={() => onPress()}
			hitSlop={isSmall ? SPACING.xxs : undefined}
			fill={fill}
			pressedFill={pressedFill}
			style={[styles.button, styles[size], style]}
			{...viewProps}
		>
			<View style={[styles.content, isLoading && styles.invisible]}>
				{icon && !isLargeFont && (
					<Icon
						icon={icon}
						color={text}
						size={isSmall ? 'inline' : 'default'}
					/>
				)}
				<AppText
					variant={isSmall ? 'detailStrong' : 'label'}
					color={text}
					align='center'
					style={styles.label}
				>
					{label}
				</AppText>
			</View>
			{isLoading && (
				<ActivityIndicator
					aria-hidden
					color={colors[text]}
					style={StyleSheet.absoluteFill}
				/>
			)}
		</PressableSurface>
	)
}

const styles = StyleSheet.create({
	button: {
		maxWidth: '100%',
		justifyContent: 'center',
		paddingVertical: SPACING.md
	},
	regular: {
		minHeight: 52,
		paddingHorizontal: SPACING.xl,
		borderRadius: RADII.card
	},
	small: {
		minHeight: 40,
		paddingHorizontal: SPACING.xl,
		borderRadius: RADII.field
	},
	content: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.md
	},
	label: { flexShrink: 1 },
	invisible: { opacity: 0 }
})

export default Button
