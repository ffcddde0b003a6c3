import { PASSPHRASE_WORD_COUNT } from '@sealpost/core'
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste'
import Eraser from 'lucide-react-native/icons/eraser'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import OnboardingScreen from '@/components/account/OnboardingScreen'
import ScreenIntro from '@/components/account/ScreenIntro'
import AppText from '@/components/ui/AppText'
import Button from '@/components/ui/Button'
import FieldError from '@/components/ui/FieldError'
import Notice from '@/components/ui/Notice'

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'

import { SPACING } from '@/config/theme.config'

import LogInFooter from './LogInFooter'
import WordCellGrid from './WordCellGrid'
import { usePassphraseEntry } from './usePassphraseEntry'

const LogIn: FC = () => {
	const { t } = useTranslation(['onboarding', 'common'])
	const entry = usePassphraseEntry()
	const { cells, failure, knownWordCount } = entry
	const [unknownWordIndex] = entry.unknownWordIndexes
	// Below a two-column grid, the Paste button and an error would be outside the window.
	const isGridTall = useIsNarrowLayout()

	const status = (
		<>
			<View style={styles.statusLine}>
				<AppText variant='detail' color='textHint' isTabular>
					{t('logIn.wordCount', {
						current: knownWordCount,
						total: PASSPHRASE_WORD_COUNT
					})}
				</AppText>
				{cells.includes('') && unknownWordIndex === undefined ? (
					<Button
						label={t('common:actions.paste')}
						icon={ClipboardPaste}
						variant='secondary'
						size='small'
						onPress={() => void entry.pasteFromClipboard()}
					/>
				) : (
					<Button
						label={t('common:actions.clear')}
						icon={Eraser}
						variant='secondary'
						size='small'
						onPress={entry.clearCells}
					/>
				)}
			</View>
			{failure !== null && (
				<Notice
					tone='error'
					title={t(
						failure === 'emptyClipboard'
							? 'logIn.nothingToPaste'
							: 'logIn.invalid'
					)}
					message={t(`logIn.failures.${failure}`)}
				/>
			)}
			{unknownWordIndex !== undefined && (
				<FieldError
					message={t('logIn.unknownWord', {
						number: unknownWordIndex + 1
					})}
				/>
			)}
		</>
	)

	return (
		<OnboardingScreen footer={<LogInFooter entry={entry} />}>
			<ScreenIntro
				title={t('logIn.title')}
				message={t('logIn.message')}
			/>
			{isGridTall && status}
			<WordCellGrid entry={entry} />
			{!isGridTall && status}
		</OnboardingScreen>
	)
}

const styles = StyleSheet.create({
	statusLine: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		gap: SPACING.md,
		marginTop: -SPACING.xs
	}
})

export default LogIn
