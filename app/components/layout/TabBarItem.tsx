import type { BottomTabNavigationOptions } from '@react-navigation/bottom-tabs'
import type { FC } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import AppPressable from '@/components/ui/AppPressable'
import AppText from '@/components/ui/AppText'
import CountBadge from '@/components/ui/CountBadge'

import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { FONT_SCALES, ICON_SIZES } from '@/config/theme.config'

interface TabBarItemProps {
	label: string
	renderIcon: BottomTabNavigationOptions['tabBarIcon']
	unreadCount: number
	isSelected: boolean
	onPress(): void
}

const TabBarItem: FC<TabBarItemProps> = ({
	label,
	renderIcon,
	unreadCount,
	isSelected,
	onPress
}) => {
	const { t } = useTranslation()
	const { colors } = useTheme()
	const styles = useStyles()
	const color = isSelected ? 'primaryText' : 'textHint'
	const hasUnread = unreadCount > 0

	return (
		<AppPressable
			role='tab'
			accessibilityValue={{
				text: hasUnread
					? t('tabs.unread', { total: unreadCount })
					: undefined
			}}
			aria-selected={isSelected}
			onPress={onPress}
			style={styles.tab}
		>
			{({ pressed }) => (
				<>
					<View
						aria-hidden
						style={[
							styles.pill,
							pressed && styles.pressedPill,
							isSelected && styles.selectedPill
						]}
					>
						{renderIcon?.({
							focused: isSelected,
							color: colors[color],
							size: ICON_SIZES.tab
						})}
						{hasUnread && (
							<View style={styles.badge}>
								<CountBadge count={unreadCount} size='small' />
							</View>
						)}
					</View>
					<AppText
						variant='caption'
						color={color}
						numberOfLines={1}
						maxFontSizeMultiplier={FONT_SCALES.large}
					>
						{label}
					</AppText>
				</>
			)}
		</AppPressable>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	tab: {
		flex: 1,
		minHeight: 56,
		alignItems: 'center',
		gap: spacing.xxs,
		paddingTop: spacing.sm,
		paddingBottom: spacing.xxs
	},
	pill: {
		width: 56,
		height: 30,
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.full,
		backgroundColor: colors.surface
	},
	pressedPill: { backgroundColor: colors.surfaceElevated },
	selectedPill: { backgroundColor: colors.primaryContainer },
	badge: {
		position: 'absolute',
		top: -spacing.xs,
		left: 34,
		padding: spacing.xxs,
		borderRadius: radii.full,
		backgroundColor: colors.surface
	}
}))

export default TabBarItem
