import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { FC, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { type ColorToken, SPACING, type Tone } from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'
import IconTile from './IconTile'
import ListRow from './ListRow'

interface SettingsRowProps {
	icon: LucideIcon
	tone?: Tone
	title: string
	subtitle?: string
	value?: string
	valueColor?: ColorToken
	/** A control such as a `Switch`, for a row without `onPress`. At a large font it moves under the text. */
	trailing?: ReactNode
	onPress?(): void
	isDisabled?: boolean
	testID?: string
}

const SettingsRow: FC<SettingsRowProps> = ({
	icon,
	tone,
	title,
	subtitle,
	value,
	valueColor = 'textHint',
	trailing,
	onPress,
	isDisabled,
	testID
}) => {
	const isLargeFont = useIsLargeFont()
	const chevron = onPress && (
		<Icon icon={ChevronRight} size='compact' color='textHint' />
	)

	return (
		<ListRow
			leading={
				<IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
			}
			trailing={
				(!isLargeFont && trailing) ||
				(chevron && <View style={styles.chevron}>{chevron}</View>)
			}
			minHeight={subtitle ? 64 : 56}
			onPress={onPress}
			isDisabled={isDisabled}
			testID={testID}
		>
			<View style={!isLargeFont && styles.titleLine}>
				<AppText
					color={isDisabled ? 'textHint' : 'textPrimary'}
					style={styles.title}
				>
					{title}
				</AppText>
				{!!value && (
					<AppText variant='detail' color={valueColor}>
						{value}
					</AppText>
				)}
			</View>
			{!!subtitle && (
				<AppText variant='detail' color='textHint'>
					{subtitle}
				</AppText>
			)}
			{isLargeFont && !!trailing && (
				<View style={styles.stackedControl}>{trailing}</View>
			)}
		</ListRow>
	)
}

const styles = StyleSheet.create({
	titleLine: {
		flexDirection: 'row',
		flexWrap: 'wrap',
		alignItems: 'center',
		justifyContent: 'space-between',
		columnGap: SPACING.md
	},
	title: { flexShrink: 1, fontWeight: '500' },
	stackedControl: { alignSelf: 'flex-start', marginVertical: SPACING.md },
	chevron: { marginLeft: -SPACING.md }
})

export default SettingsRow
