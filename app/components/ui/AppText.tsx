import type { FC } from 'react'
import {
	Platform,
	StyleSheet,
	Text,
	type TextProps,
	type TextStyle
} from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import {
	type ColorToken,
	FONT_SCALES,
	TYPOGRAPHY,
	type TextVariant
} from '@/config/theme.config'

export interface AppTextProps extends TextProps {
	variant?: TextVariant
	color?: ColorToken
	align?: TextStyle['textAlign']
	/** Gives every digit the same width, for amounts, timers and heights. */
	isTabular?: boolean
}

export const MONO_FONT_FAMILY = Platform.select({
	ios: 'Menlo',
	default: 'monospace'
})

const AppText: FC<AppTextProps> = ({
	variant = 'body',
	color = 'textPrimary',
	align,
	isTabular,
	style,
	...textProps
}) => {
	const { colors } = useTheme()
	const isOversized = variant === 'display' || variant === 'heading'

	return (
		<Text
			maxFontSizeMultiplier={
				isOversized ? FONT_SCALES.large : FONT_SCALES.maximum
			}
			style={[
				TYPOGRAPHY[variant],
				{ color: colors[color], textAlign: align },
				variant === 'mono' && styles.mono,
				isTabular && styles.tabular,
				style
			]}
			{...textProps}
		/>
	)
}

const styles = StyleSheet.create({
	mono: { fontFamily: MONO_FONT_FAMILY },
	tabular: { fontVariant: ['tabular-nums'] }
})

export default AppText
