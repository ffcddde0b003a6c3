import { type FC, useContext } from 'react'
import {
	Platform,
	StyleSheet,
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

import { TextSystemContext } from '@/providers/text-system.context'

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
	const { Text } = useContext(TextSystemContext)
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
