import { type ReactElement, useState } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

/** Pull to refresh. `refresh` reports its own failures through the store. */
export function useRefreshControl(
	refresh: () => Promise<unknown>
): ReactElement<RefreshControlProps> {
	const { colors } = useTheme()
	const [isRefreshing, setIsRefreshing] = useState(false)

	function handleRefresh(): void {
		const stopRefreshing = () => setIsRefreshing(false)
		setIsRefreshing(true)
		refresh().then(stopRefreshing, stopRefreshing)
	}

	return (
		<RefreshControl
			refreshing={isRefreshing}
			onRefresh={handleRefresh}
			tintColor={colors.primaryText}
			colors={[colors.primaryText]}
			progressBackgroundColor={colors.surfaceElevated}
		/>
	)
}
