import { Children, type FC, type PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

/** Places buttons side by side, and stacks them at a large font or when their labels do not fit. */
const ButtonRow: FC<PropsWithChildren> = ({ children }) => {
	const isLargeFont = useIsLargeFont()

	return (
		<View style={styles.row}>
			{Children.map(
				children,
				child =>
					child && (
						<View
							style={
								isLargeFont ? styles.fullWidthCell : styles.cell
							}
						>
							{child}
						</View>
					)
			)}
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
	cell: { flexGrow: 1, minWidth: '48%', maxWidth: '100%' },
	fullWidthCell: { width: '100%' }
})

export default ButtonRow
