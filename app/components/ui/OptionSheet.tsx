import Check from 'lucide-react-native/icons/check'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import AppText from './AppText'
import BottomSheet, { type BottomSheetProps } from './BottomSheet'
import Icon from './Icon'
import ListRow from './ListRow'

export interface SheetOption<Value> {
	value: Value
	label: string
	description?: string
	leading?: ReactNode
}

interface OptionSheetProps<Value> extends BottomSheetProps {
	options: readonly SheetOption<Value>[]
	selectedValue: Value
	/** `onClose` is called after it. */
	onSelect(value: Value): void
}

function OptionSheet<Value extends string | number | null>({
	options,
	selectedValue,
	onSelect,
	children,
	...sheetProps
}: OptionSheetProps<Value>): ReactElement {
	const styles = useStyles()

	const renderOption = ({
		value,
		label,
		description,
		leading
	}: SheetOption<Value>) => {
		const isSelected = value === selectedValue
		return (
			<ListRow
				key={String(value)}
				role='radio'
				aria-checked={isSelected}
				minHeight={52}
				leading={leading}
				trailing={
					isSelected && <Icon icon={Check} color='primaryText' />
				}
				onPress={() => {
					onSelect(value)
					sheetProps.onClose()
				}}
				style={[styles.option, isSelected && styles.selectedOption]}
			>
				<AppText variant={isSelected ? 'label' : 'body'}>
					{label}
				</AppText>
				{!!description && (
					<AppText variant='detail' color='textHint'>
						{description}
					</AppText>
				)}
			</ListRow>
		)
	}

	return (
		<BottomSheet {...sheetProps}>
			<View
				role='radiogroup'
				aria-label={sheetProps.title}
				style={styles.options}
			>
				{options.map(renderOption)}
			</View>
			{children}
		</BottomSheet>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	options: { marginHorizontal: -spacing.md },
	option: { paddingLeft: spacing.md, borderRadius: radii.field },
	selectedOption: { backgroundColor: colors.primaryContainer }
}))

export default OptionSheet
