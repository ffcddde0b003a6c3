import { useBottomSheetInternal } from '@gorhom/bottom-sheet'
import {
	type FC,
	type Ref,
	useContext,
	useEffect,
	useImperativeHandle,
	useRef
} from 'react'
import {
	type FocusEvent,
	type TextInput,
	type TextInputProps
} from 'react-native'

import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { FONT_SCALES, TYPOGRAPHY } from '@/config/theme.config'

import { ActivityContext } from '@/providers/activity.context'
import { SheetOpeningContext } from '@/providers/overlay.context'
import { TextSystemContext } from '@/providers/text-system.context'

export interface AppTextInputProps extends TextInputProps {
	ref?: Ref<TextInput | null>
}

/** A themed input without a frame, for a screen or a sheet. */
const AppTextInput: FC<AppTextInputProps> = ({
	ref,
	autoFocus,
	onFocus,
	onChangeText,
	style,
	...inputProps
}) => {
	const { colors, colorScheme } = useTheme()
	const textSystem = useContext(TextSystemContext)
	const styles = useStyles()
	const sheet = useBottomSheetInternal(true)
	const isSheetOpening = useContext(SheetOpeningContext)
	const reportActivity = useContext(ActivityContext)
	const inputRef = useRef<TextInput>(null)
	useImperativeHandle<TextInput | null, TextInput | null>(
		ref,
		() => inputRef.current,
		[]
	)

	// Focusing an input that is still below the window would displace its sheet.
	useEffect(() => {
		if (autoFocus && !isSheetOpening) inputRef.current?.focus()
	}, [autoFocus, isSheetOpening])

	const handleFocus = (event: FocusEvent) => {
		// A sheet moves above the keyboard only for an input that registers as its `target`.
		const { target } = event.nativeEvent
		sheet?.animatedKeyboardState.set(state => ({ ...state, target }))
		onFocus?.(event)
	}

	const handleChangeText = (text: string) => {
		// The keyboard's touches do not reach the app, so typing would not postpone the auto-lock.
		reportActivity()
		onChangeText?.(text)
	}

	return (
		<textSystem.TextInput
			ref={inputRef}
			onFocus={handleFocus}
			onChangeText={handleChangeText}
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
