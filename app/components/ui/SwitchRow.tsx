import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'

import SettingsRow from './SettingsRow'
import Switch from './Switch'

interface SwitchRowProps {
	icon: LucideIcon
	/** Also the label of the switch. */
	title: string
	subtitle?: string
	isOn: boolean
	onChange(isOn: boolean): void
}

const SwitchRow: FC<SwitchRowProps> = ({ isOn, onChange, ...rowProps }) => (
	<SettingsRow
		{...rowProps}
		trailing={
			<Switch label={rowProps.title} isOn={isOn} onChange={onChange} />
		}
	/>
)

export default SwitchRow
