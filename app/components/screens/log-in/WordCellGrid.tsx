import { PASSPHRASE_WORD_COUNT } from '@sealpost/core'
import type { FC } from 'react'
import { View } from 'react-native'

import { useIsNarrowLayout } from '@/hooks/useIsNarrowLayout'
import { createThemedStyles } from '@/hooks/useTheme'

import WordCell from './WordCell'
import type { PassphraseEntry } from './usePassphraseEntry'

const WordCellGrid: FC<{ entry: PassphraseEntry }> = ({ entry }) => {
	const styles = useStyles()
	const columnCount = useIsNarrowLayout() ? 2 : 3
	const hasError =
		entry.failure !== null || entry.unknownWordIndexes.length > 0

	return (
		<View
			style={[
				styles.frame,
				entry.activeIndex !== null && styles.focused,
				hasError && styles.invalid
			]}
		>
			{Array.from(
				{ length: PASSPHRASE_WORD_COUNT / columnCount },
				(_, rowIndex) => (
					<View key={rowIndex} style={styles.row}>
						{Array.from(
							{ length: columnCount },
							(_, columnIndex) => (
								<WordCell
									key={columnIndex}
									entry={entry}
									index={rowIndex * columnCount + columnIndex}
								/>
							)
						)}
					</View>
				)
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	frame: {
		paddingVertical: spacing.sm,
		paddingHorizontal: 10,
		borderRadius: radii.card,
		borderWidth: 2,
		borderColor: colors.outline,
		backgroundColor: colors.surface
	},
	focused: { borderColor: colors.primaryText },
	invalid: { borderColor: colors.errorText },
	row: { flexDirection: 'row', gap: spacing.md }
}))

export default WordCellGrid
