import { PASSPHRASE_WORD_COUNT } from '@sealpost/core'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, type TextInputProps, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import AppTextInput from '@/components/ui/AppTextInput'

import { useFontScale } from '@/hooks/useFontScale'
import { createThemedStyles } from '@/hooks/useTheme'

import { FONT_SCALES, MIN_TOUCH_SIZE } from '@/config/theme.config'

import type { PassphraseEntry } from './usePassphraseEntry'

/** Keeps the words out of the keyboard's dictionary and out of autofill. */
const SECRET_INPUT_PROPS: TextInputProps = {
	autoCapitalize: 'none',
	autoComplete: 'off',
	autoCorrect: false,
	importantForAutofill: 'no',
	spellCheck: false,
	textContentType: 'none',
	// Android keyboards ignore `autoCorrect`, but learn nothing from a password field.
	keyboardType: Platform.select({
		android: 'visible-password',
		default: 'ascii-capable'
	})
}
const NUMBER_WIDTH = 24
const MIN_WIDE_WORD_LENGTH = 8

const WordCell: FC<{ entry: PassphraseEntry; index: number }> = ({
	entry,
	index
}) => {
	const { t } = useTranslation('onboarding')
	const styles = useStyles()
	const numberWidth = NUMBER_WIDTH * useFontScale(FONT_SCALES.large)
	const text = entry.cells[index] ?? ''
	const isUnknown = entry.unknownWordIndexes.includes(index)

	return (
		<View style={styles.cell}>
			<View
				aria-hidden
				style={[
					styles.background,
					text !== '' && styles.filled,
					index === entry.activeIndex && styles.active,
					isUnknown && styles.unknown
				]}
			>
				<AppText
					variant='detail'
					color='textHint'
					align='right'
					isTabular
					maxFontSizeMultiplier={FONT_SCALES.large}
					style={{ width: numberWidth }}
				>
					{index + 1}
				</AppText>
			</View>
			<AppTextInput
				{...SECRET_INPUT_PROPS}
				ref={input => entry.registerInput(index, input)}
				aria-label={t('wordLabel', { number: index + 1 })}
				value={text}
				returnKeyType={
					index === PASSPHRASE_WORD_COUNT - 1 ? 'done' : 'next'
				}
				submitBehavior='submit'
				maxFontSizeMultiplier={FONT_SCALES.unbroken}
				onFocus={() => entry.activateCell(index)}
				onChangeText={nextText => entry.changeCell(index, nextText)}
				onSubmitEditing={() => entry.finishCell(index)}
				onKeyPress={({ nativeEvent }) => {
					if (nativeEvent.key === 'Backspace')
						entry.handleBackspace(index)
				}}
				style={[
					styles.input,
					{ paddingLeft: numberWidth + 6 },
					text.length >= MIN_WIDE_WORD_LENGTH && styles.wideWord,
					isUnknown && styles.unknownWord
				]}
			/>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	cell: { flex: 1 },
	// Inset, so that the input is a full touch target although the cell looks lower.
	background: {
		position: 'absolute',
		top: spacing.xs,
		right: 0,
		bottom: spacing.xs,
		left: 0,
		justifyContent: 'center',
		borderRadius: radii.quote,
		borderWidth: 1,
		borderColor: colors.divider
	},
	filled: {
		borderColor: colors.surfaceElevated,
		backgroundColor: colors.surfaceElevated
	},
	active: {
		borderColor: colors.primaryContainer,
		backgroundColor: colors.primaryContainer
	},
	unknown: {
		borderColor: colors.errorText,
		backgroundColor: colors.errorContainer
	},
	input: {
		position: 'relative',
		minHeight: MIN_TOUCH_SIZE,
		fontSize: 14,
		fontWeight: '600'
	},
	wideWord: { fontSize: 12 },
	unknownWord: { color: colors.errorText }
}))

export default WordCell
