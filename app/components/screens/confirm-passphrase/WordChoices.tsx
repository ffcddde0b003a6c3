import Check from 'lucide-react-native/icons/check'
import X from 'lucide-react-native/icons/x'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated from 'react-native-reanimated'

import AppText from '@/components/ui/AppText'
import FieldError from '@/components/ui/FieldError'
import Icon from '@/components/ui/Icon'
import PressableSurface from '@/components/ui/PressableSurface'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { useIsShortWindow } from '@/hooks/useIsShortWindow'
import { useShake } from '@/hooks/useShake'
import { createThemedStyles } from '@/hooks/useTheme'

import type { WordQuestion } from './create-word-questions'

interface WordChoicesProps {
	question: WordQuestion
	selectedWord: string | undefined
	onSelect(word: string): void
}

const CHOICE_FILLS = {
	idle: 'surface',
	correct: 'primaryContainer',
	wrong: 'errorContainer'
} as const

const WordChoices: FC<WordChoicesProps> = ({
	question: { wordIndex, expectedWord, choices },
	selectedWord,
	onSelect
}) => {
	const { t } = useTranslation('onboarding')
	const styles = useStyles()
	const isLargeFont = useIsLargeFont()
	// Where the screen scrolls, the footer can cover the space below the choices.
	const isErrorAbove = useIsShortWindow() || isLargeFont
	const { shakeStyle, startShake } = useShake()
	const number = wordIndex + 1
	const isWrong = selectedWord !== undefined && selectedWord !== expectedWord

	const selectWord = (word: string) => {
		if (word === selectedWord) return
		if (word !== expectedWord) startShake()
		onSelect(word)
	}

	const renderChoice = (word: string) => {
		const selectedState = isWrong ? 'wrong' : 'correct'
		const state = word === selectedWord ? selectedState : 'idle'
		return (
			<PressableSurface
				key={word}
				role='radio'
				aria-label={word}
				aria-checked={word === selectedWord}
				fill={CHOICE_FILLS[state]}
				onPress={() => selectWord(word)}
				style={[
					styles.choice,
					styles[state],
					isLargeFont && styles.fullWidth
				]}
			>
				<AppText
					variant='label'
					color={state === 'wrong' ? 'errorText' : 'textPrimary'}
				>
					{word}
				</AppText>
				{state === 'correct' && (
					<Icon icon={Check} color='primaryText' />
				)}
				{state === 'wrong' && <Icon icon={X} color='errorText' />}
			</PressableSurface>
		)
	}

	const error = isWrong && (
		<FieldError message={t('confirm.wrongWord', { number })} />
	)

	return (
		<View style={styles.question}>
			{(isErrorAbove && error) || (
				<AppText variant='detailStrong' color='textBody'>
					{t('wordLabel', { number })}
				</AppText>
			)}
			<Animated.View
				role='radiogroup'
				aria-label={t('wordLabel', { number })}
				style={[styles.choices, shakeStyle]}
			>
				{choices.map(renderChoice)}
			</Animated.View>
			{!isErrorAbove && error}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	question: { gap: spacing.md },
	choices: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
	choice: {
		flexBasis: '45%',
		flexGrow: 1,
		minHeight: 48,
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'space-between',
		paddingHorizontal: spacing.lg,
		borderRadius: radii.field,
		borderWidth: 2
	},
	fullWidth: { flexBasis: '100%' },
	// The padding compensates for the thinner border, so that a selection does not move the word.
	idle: {
		borderWidth: 1,
		borderColor: colors.divider,
		paddingHorizontal: spacing.lg + 1
	},
	correct: { borderColor: colors.primaryText },
	wrong: { borderColor: colors.errorText }
}))

export default WordChoices
