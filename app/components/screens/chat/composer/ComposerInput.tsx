import { type FC, useEffect, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { type TextInput, View } from 'react-native'

import AppTextInput from '@/components/ui/AppTextInput'

import { createThemedStyles } from '@/hooks/useTheme'

import { SPACING, TYPOGRAPHY } from '@/config/theme.config'

import { isCommand } from './commands'

interface ComposerInputProps {
	text: string
	isEditable: boolean
	focusRequestCount: number
	onChangeText(text: string): void
}

/** It has no `maxLength`: that would cut off pasted text, and it counts code units. */
const ComposerInput: FC<ComposerInputProps> = ({
	text,
	isEditable,
	focusRequestCount,
	onChangeText
}) => {
	const { t } = useTranslation('chat')
	const styles = useStyles()
	const inputRef = useRef<TextInput>(null)

	useEffect(() => {
		if (focusRequestCount > 0) inputRef.current?.focus()
	}, [focusRequestCount])

	return (
		<View style={styles.frame}>
			<AppTextInput
				ref={inputRef}
				aria-label={t('composer.label')}
				placeholder={t('composer.label')}
				value={text}
				onChangeText={onChangeText}
				editable={isEditable}
				multiline
				hitSlop={SPACING.xxs}
				autoCorrect={!isCommand(text)}
				style={styles.input}
			/>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	frame: {
		flex: 1,
		borderRadius: 20,
		backgroundColor: colors.surfaceElevated
	},
	input: {
		minHeight: 40,
		maxHeight: 128,
		paddingTop: 9,
		paddingBottom: 9,
		paddingHorizontal: spacing.xl,
		lineHeight: TYPOGRAPHY.body.lineHeight
	}
}))

export default ComposerInput
