import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet } from 'react-native'

import AppText from '@/components/ui/AppText'
import IconTile from '@/components/ui/IconTile'
import ListRow from '@/components/ui/ListRow'

interface ActionRowProps {
	icon: LucideIcon
	label: string
	note?: string
	isDestructive?: boolean
	onPress(): void
}

/** A row of a `rows` card that acts at once, so it has no chevron. */
const ActionRow: FC<ActionRowProps> = ({
	icon,
	label,
	note,
	isDestructive,
	onPress
}) => (
	<ListRow
		minHeight={56}
		leading={
			<IconTile icon={icon} tone={isDestructive ? 'error' : 'primary'} />
		}
		onPress={onPress}
	>
		<AppText
			color={isDestructive ? 'errorText' : 'textPrimary'}
			style={styles.label}
		>
			{label}
		</AppText>
		{!!note && (
			<AppText variant='detail' color='textHint'>
				{note}
			</AppText>
		)}
	</ListRow>
)

const styles = StyleSheet.create({ label: { fontWeight: '500' } })

export default ActionRow
