import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFontScale } from '@/hooks/useFontScale'
import { useIsLargeFont } from '@/hooks/useIsLargeFont'
import { createThemedStyles } from '@/hooks/useTheme'

import AppText from './AppText'

interface PassphraseGridProps {
	words: readonly string[]
	isMasked?: boolean
}

/** The same for every word, so that it reveals no word length. */
const MASK = '••••••'
const NUMBER_WIDTH = 22

const PassphraseGrid: FC<PassphraseGridProps> = ({ words, isMasked }) => {
	const { t } = useTranslation()
	const styles = useStyles()
	const numberWidth = NUMBER_WIDTH * useFontScale()
	const isLargeFont = useIsLargeFont()

	const cells = words.map((word, index) => {
		const number = index + 1
		const label = isMasked
			? t('passphrase.maskedWord', { number })
			: t('passphrase.word', { number, word })
		return (
			<View
				key={number}
				accessible
				role='listitem'
				aria-label={label}
				style={styles.cell}
			>
				<AppText
					color='textHint'
					align='right'
					isTabular
					style={{ minWidth: numberWidth }}
				>
					{number}
				</AppText>
				<AppText variant='label' testID='passphrase-word'>
					{isMasked ? MASK : word}
				</AppText>
			</View>
		)
	})
	const middleIndex = Math.ceil(cells.length / 2)
	const columns = isLargeFont
		? [cells]
		: [cells.slice(0, middleIndex), cells.slice(middleIndex)]

	return (
		<View style={styles.grid}>
			{columns.map((column, index) => (
				<View key={index} role='list' style={styles.column}>
					{column}
				</View>
			))}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	grid: { flexDirection: 'row', gap: spacing.md },
	column: { flex: 1, gap: spacing.md },
	cell: {
		minHeight: 48,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingLeft: spacing.lg,
		borderRadius: radii.field,
		borderWidth: 1,
		borderColor: colors.divider,
		backgroundColor: colors.surface
	}
}))

export default PassphraseGrid
