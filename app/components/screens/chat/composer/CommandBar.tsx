import ArrowDown from 'lucide-react-native/icons/arrow-down'
import ArrowUp from 'lucide-react-native/icons/arrow-up'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'
import Chip from '@/components/ui/Chip'
import FadeInView from '@/components/ui/FadeInView'
import IconButton from '@/components/ui/IconButton'

import { useHaptics } from '@/hooks/useHaptics'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

import { getCommandName, stepCommand, suggestCommands } from './commands'

interface CommandBarProps {
	text: string
	/** Sent commands, newest first and without duplicates. */
	history: readonly string[]
	isExchanger: boolean
	onSelect(text: string): void
}

const CommandBar: FC<CommandBarProps> = ({
	text,
	history,
	isExchanger,
	onSelect
}) => {
	const { t } = useTranslation(['chat', 'common'])
	const haptics = useHaptics()
	const isLargeFont = useIsLargeFont()
	const suggestions = suggestCommands({ text, history, isExchanger })
	const historyIndex = history.indexOf(text)

	function selectFromHistory(direction: 'older' | 'newer'): void {
		haptics.playHaptic('selection')
		onSelect(stepCommand({ text, history, direction }))
	}

	return (
		<FadeInView
			role='toolbar'
			aria-label={t('commands.title')}
			offset={SPACING.md}
			style={!isLargeFont && styles.row}
		>
			<ScrollView
				horizontal
				keyboardShouldPersistTaps='always'
				showsHorizontalScrollIndicator={false}
				style={!isLargeFont && styles.scroller}
				contentContainerStyle={styles.chips}
			>
				{suggestions.map(name => (
					<Chip
						key={name}
						label={name}
						isMono
						variant={
							name === getCommandName(text) ? 'tonal' : 'neutral'
						}
						onPress={() => onSelect(`${name} `)}
					/>
				))}
				{history.length === 0 && !isExchanger && (
					<AppText variant='detail' color='textHint'>
						{t('commands.empty')}
					</AppText>
				)}
			</ScrollView>
			<View style={styles.row}>
				{historyIndex !== -1 && (
					<AppText variant='caption' color='textHint' isTabular>
						{t('common:progress', {
							current: historyIndex + 1,
							total: history.length
						})}
					</AppText>
				)}
				<IconButton
					icon={ArrowUp}
					label={t('commands.older')}
					isDisabled={history.length === 0}
					onPress={() => selectFromHistory('older')}
				/>
				<IconButton
					icon={ArrowDown}
					label={t('commands.newer')}
					isDisabled={history.length === 0}
					onPress={() => selectFromHistory('newer')}
				/>
			</View>
		</FadeInView>
	)
}

const styles = StyleSheet.create({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		justifyContent: 'flex-end',
		gap: SPACING.md
	},
	scroller: { flex: 1 },
	chips: { alignItems: 'center', gap: SPACING.sm, minHeight: 44 }
})

export default CommandBar
