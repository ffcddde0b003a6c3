import {
	BottomTabBarHeightCallbackContext,
	type BottomTabBarProps
} from '@react-navigation/bottom-tabs'
import { type FC, useContext } from 'react'
import { type LayoutChangeEvent, View } from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'
import { useToastClearance } from '@/hooks/useToastClearance'

import TabBarItem from './TabBarItem'

/** Reads `title`, `tabBarIcon` and a numeric `tabBarBadge` from each route's options. */
const TabBar: FC<BottomTabBarProps> = ({
	state,
	descriptors,
	navigation,
	insets
}) => {
	const styles = useStyles()
	const reportLayout = useToastClearance()
	const reportHeight = useContext(BottomTabBarHeightCallbackContext)

	const handleLayout = (event: LayoutChangeEvent) => {
		reportLayout(event)
		reportHeight?.(event.nativeEvent.layout.height)
	}

	return (
		<View
			role='tablist'
			onLayout={handleLayout}
			style={[styles.bar, { paddingBottom: insets.bottom }]}
		>
			{state.routes.map((route, index) => {
				const options = descriptors[route.key]?.options
				const isSelected = index === state.index
				const selectTab = () => {
					const event = navigation.emit({
						type: 'tabPress',
						target: route.key,
						canPreventDefault: true
					})
					if (!isSelected && !event.defaultPrevented)
						navigation.navigate(route.name, route.params)
				}
				return (
					<TabBarItem
						key={route.key}
						label={options?.title ?? route.name}
						renderIcon={options?.tabBarIcon}
						unreadCount={Number(options?.tabBarBadge ?? 0)}
						isSelected={isSelected}
						onPress={selectTab}
					/>
				)
			})}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	bar: {
		flexDirection: 'row',
		paddingHorizontal: spacing.lg,
		borderTopWidth: 1,
		borderTopColor: colors.divider,
		backgroundColor: colors.surface
	}
}))

export default TabBar
