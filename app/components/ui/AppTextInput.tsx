import { useBottomSheetInternal } from '@gorhom/bottom-sheet'
import type { FC, Ref } from 'react'
import { type FocusEvent, TextInput, type TextInputProps } from 'react-native'

import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { FONT_SCALES, TYPOGRAPHY } from '@/config/theme.config'

export interface AppTextInputProps extends TextInputProps {
	ref?: Ref<TextInput>
}

/** A themed input without a frame, for a screen or a sheet. */
const AppTextInput: FC<AppTextInputProps> = ({
	onFocus,
	style,
	...inputProps
}) => {
	const { colors, colorScheme } = useTheme()
	const styles = useStyles()
	const sheet = useBottomSheetInternal(true)

	const handleFocus = (event: FocusEvent) => {
		// A sheet moves above the keyboard only for an input that registers as its `target`.
		const { target } = event.nativeEvent
		sheet?.animatedKeyboardState.set(state => ({ ...state, target }))
		onFocus?.(event)
	}

	return (
		<TextInput
			onFocus={handleFocus}
			placeholderTextColor={colors.textHint}
			cursorColor={colors.primaryText}
			selectionColor={colors.primary}
			keyboardAppearance={colorScheme}
			maxFontSizeMultiplier={FONT_SCALES.maximum}
			style={[styles.input, style]}
			{...inputProps}
		/>
	)
}

const useStyles = createThemedStyles(({ colors }) => ({
	input: {
		minWidth: 0,
		padding: 0,
		fontSize: TYPOGRAPHY.body.fontSize,
		color: colors.textPrimary,
		// The enclosing frame shows the focus.
		outlineStyle: 'solid',
		outlineWidth: 0
	}
}))

export default AppTextInput
