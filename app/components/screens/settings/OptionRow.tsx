import type { LucideIcon } from 'lucide-react-native'
import { type ReactElement, useState } from 'react'

import AppText from '@/components/ui/AppText'
import OptionSheet, { type SheetOption } from '@/components/ui/OptionSheet'
import SettingsRow from '@/components/ui/SettingsRow'

interface OptionRowProps<Value> {
	icon: LucideIcon
	title: string
	options: readonly SheetOption<Value>[]
	selectedValue: Value
	onSelect(value: Value): void
	/** Shown below the options. */
	note?: string
}

/** A settings row that shows the selected option and opens a sheet with all of them. */
function OptionRow<Value extends string | number>({
	icon,
	note,
	...sheetProps
}: OptionRowProps<Value>): ReactElement {
	const [isOpen, setIsOpen] = useState(false)
	const { title, options, selectedValue } = sheetProps

	return (
		<>
			<SettingsRow
				icon={icon}
				title={title}
				value={
					options.find(({ value }) => value === selectedValue)?.label
				}
				onPress={() => setIsOpen(true)}
			/>
			<OptionSheet
				{...sheetProps}
				isOpen={isOpen}
				onClose={() => setIsOpen(false)}
			>
				{!!note && (
					<AppText variant='detail' color='textHint'>
						{note}
					</AppText>
				)}
			</OptionSheet>
		</>
	)
}

export default OptionRow
