import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View } from 'react-native'

import AppText from '@/components/ui/AppText'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { type ColorToken, SPACING } from '@/config/theme.config'

interface SummaryRowProps extends PropsWithChildren {
	label: string
	/** Follows `children`. */
	value?: string
	valueColor?: ColorToken
	isTotal?: boolean
	/** The value wraps beside the label. Otherwise one that does not fit moves below it, unbroken. */
	isMultiline?: boolean
}

/** A label with its value at the end of the line, or below it at a large font. */
const SummaryRow: FC<SummaryRowProps> = ({
	label,
	value,
	valueColor,
	isTotal,
	isMultiline,
	children
}) => {
	const isLargeFont = useIsLargeFont()

	return (
		<View accessible style={!isLargeFont && styles.row}>
			<AppText
				variant={isTotal ? 'label' : 'detail'}
				color={isTotal ? 'textPrimary' : 'textHint'}
			>
				{label}
			</AppText>
			<View
				style={[
					styles.values,
					!isLargeFont && styles.endValues,
					!isLargeFont && isMultiline && styles.multilineValues
				]}
			>
				{children}
				{value !== undefined && (
					<AppText
						variant={isTotal ? 'label' : 'detail'}
						color={valueColor}
						align={isLargeFont ? 'left' : 'right'}
						isTabular
						style={styles.value}
					>
						{value}
					</AppText>
				)}
			</View>
		</View>
	)
}

const styles = StyleSheet.create({
	row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
	values: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		columnGap: SPACING.md
	},
	endValues: { flexGrow: 1, maxWidth: '100%', justifyContent: 'flex-end' },
	multilineValues: { flexBasis: 0, minWidth: 0 },
	value: { maxWidth: '100%' }
})

export default SummaryRow
