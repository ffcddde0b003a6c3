import {
	type StyleProp,
	StyleSheet,
	Text,
	TextInput,
	type TextStyle
} from 'react-native'

import { FONT_SCALES } from '@/config/theme.config'

import type { TextSystem } from '@/providers/text-system.context'

interface ScalableProps {
	style?: StyleProp<TextStyle>
	maxFontSizeMultiplier?: number | null
}

/** Scales text as a phone does. react-native-web has no font scale and ignores `maxFontSizeMultiplier`. */
export function createBrowserTextSystem(fontScale: number): TextSystem {
	function scaleStyle({
		style,
		maxFontSizeMultiplier
	}: ScalableProps): StyleProp<TextStyle> {
		const scale = Math.min(
			fontScale,
			maxFontSizeMultiplier ?? FONT_SCALES.maximum
		)
		const { fontSize, lineHeight } = StyleSheet.flatten(style) ?? {}
		return [
			style,
			fontSize !== undefined && { fontSize: fontSize * scale },
			lineHeight !== undefined && { lineHeight: lineHeight * scale }
		]
	}

	return {
		fontScale,
		Text: props => <Text {...props} style={scaleStyle(props)} />,
		TextInput: props => <TextInput {...props} style={scaleStyle(props)} />
	}
}
