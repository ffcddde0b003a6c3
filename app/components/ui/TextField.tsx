import { type FC, type ReactNode, useState } from 'react'
import { StyleSheet } from 'react-native'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING, TYPOGRAPHY } from '@/config/theme.config'

import { MONO_FONT_FAMILY } from './AppText'
import AppTextInput, { type AppTextInputProps } from './AppTextInput'
import Field, { type FieldTexts } from './Field'

interface TextFieldProps extends FieldTexts, AppTextInputProps {
	/** For an address or a URL: monospaced, without autocorrection or capitalization, and wrapped at a large font. */
	isMono?: boolean
	leading?: ReactNode
	/** A button or an icon at the end of the frame. */
	accessory?: ReactNode
}

const VERBATIM_INPUT_PROPS = {
	autoCapitalize: 'none',
	autoCorrect: false,
	spellCheck: false
} as const

const WRAPPING_INPUT_PROPS = {
	multiline: true,
	scrollEnabled: false,
	submitBehavior: 'blurAndSubmit'
} as const

const TextField: FC<TextFieldProps> = ({
	label,
	labelNote,
	hint,
	error,
	errorDetail,
	isMono,
	leading,
	accessory,
	onFocus,
	onBlur,
	style,
	...inputProps
}) => {
	const isLargeFont = useIsLargeFont()
	const [isFocused, setIsFocused] = useState(false)

	return (
		<Field
			label={label}
			labelNote={labelNote}
			hint={hint}
			error={error}
			errorDetail={errorDetail}
			isFocused={isFocused}
			frameStyle={[
				!!leading && styles.leadingFrame,
				!!accessory && styles.accessoryFrame
			]}
		>
			{leading}
			<AppTextInput
				aria-label={label}
				accessibilityHint={error}
				onFocus={event => {
					setIsFocused(true)
					onFocus?.(event)
				}}
				onBlur={event => {
					setIsFocused(false)
					onBlur?.(event)
				}}
				style={[styles.input, isMono && styles.mono, style]}
				{...(isMono && VERBATIM_INPUT_PROPS)}
				{...(isMono && isLargeFont && WRAPPING_INPUT_PROPS)}
				{...inputProps}
			/>
			{accessory}
		</Field>
	)
}

const styles = StyleSheet.create({
	leadingFrame: { paddingLeft: SPACING.lg },
	accessoryFrame: { paddingRight: SPACING.sm },
	input: { flex: 1, alignSelf: 'stretch', paddingVertical: SPACING.lg },
	mono: { fontFamily: MONO_FONT_FAMILY, fontSize: TYPOGRAPHY.mono.fontSize }
})

export default TextField
