import Lock from 'lucide-react-native/icons/lock'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import Chip from '@/components/ui/Chip'
import Icon from '@/components/ui/Icon'

import { FONT_SCALES, MIN_TOUCH_SIZE, SPACING } from '@/config/theme.config'

import type { PassphraseEntry } from './usePassphraseEntry'

const LogInFooter: FC<{ entry: PassphraseEntry }> = ({ entry }) => {
	const { t } = useTranslation('onboarding')

	const suggestions = (
		<ScrollView
			horizontal
			keyboardShouldPersistTaps='always'
			showsHorizontalScrollIndicator={false}
			contentContainerStyle={styles.line}
		>
			{entry.suggestions.map(word => (
				<Chip
					key={word}
					label={word}
					variant='tonal'
					onPress={() => entry.acceptSuggestion(word)}
				/>
			))}
		</ScrollView>
	)
	const privacyNote = (
		<View style={[styles.line, styles.note]}>
			<Icon icon={Lock} size='status' color='textHint' />
			<AppText
				maxFontSizeMultiplier={FONT_SCALES.large}
				variant='caption'
				color='textHint'
				style={styles.noteText}
			>
				{t('logIn.privacyNote')}
			</AppText>
		</View>
	)

	return (
		<View style={styles.footer}>
			{entry.suggestions.length > 0 ? suggestions : privacyNote}
			<Button
				label={t('logIn.submit')}
				isDisabled={!entry.canSubmit}
				onPress={entry.submitPassphrase}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	footer: { gap: SPACING.xs, marginTop: -SPACING.md },
	line: {
		minHeight: MIN_TOUCH_SIZE,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md
	},
	note: { justifyContent: 'center' },
	noteText: { flexShrink: 1 }
})

export default LogInFooter
