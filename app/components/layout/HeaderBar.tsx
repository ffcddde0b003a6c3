import type { FC, PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/hooks/useTheme'

interface HeaderBarProps extends PropsWithChildren {
	variant?: 'surface' | 'transparent'
}

const HeaderBar: FC<HeaderBarProps> = ({ variant = 'surface', children }) => {
	const styles = useStyles()
	const insets = useSafeAreaInsets()

	return (
		<View style={[styles[variant], { paddingTop: insets.top }]}>
			<View style={styles.row}>{children}</View>
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	surface: {
		paddingHorizontal: spacing.xl,
		borderBottomWidth: 1,
		borderBottomColor: colors.divider,
		backgroundColor: colors.surface
	},
	transparent: { paddingHorizontal: spacing.xxl },
	row: {
		minHeight: 60,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingVertical: spacing.xs
	}
}))

export default HeaderBar
