import type { FC, ReactNode } from 'react'
import {
	type StyleProp,
	View,
	type ViewProps,
	type ViewStyle
} from 'react-native'

import { createThemedStyles } from '@/hooks/useTheme'

import { DURATIONS_MS } from '@/config/theme.config'

import AppPressable from './AppPressable'

interface ListRowProps extends ViewProps {
	leading?: ReactNode
	trailing?: ReactNode
	minHeight?: number
	/** Draws a bottom divider that is inset to the text. */
	hasDivider?: boolean
	isDisabled?: boolean
	onPress?(): void
	onLongPress?(): void
	style?: StyleProp<ViewStyle>
}

const ListRow: FC<ListRowProps> = ({
	leading,
	trailing,
	minHeight = 64,
	hasDivider,
	isDisabled,
	onPress,
	onLongPress,
	style,
	children,
	...viewProps
}) => {
	const styles = useStyles()
	const content = (
		<>
			{leading}
			<View
				style={[
					styles.body,
					{ minHeight },
					hasDivider && styles.divider
				]}
			>
				<View style={styles.text}>{children}</View>
				{trailing}
			</View>
		</>
	)

	if (!onPress && !onLongPress) {
		return (
			<View style={[styles.row, style]} {...viewProps}>
				{content}
			</View>
		)
	}
	return (
		<AppPressable
			role='button'
			disabled={isDisabled}
			onPress={onPress && (() => onPress())}
			onLongPress={onLongPress}
			delayLongPress={DURATIONS_MS.longPress}
			style={({ pressed }) => [
				styles.row,
				style,
				pressed && styles.pressed
			]}
			{...viewProps}
		>
			{content}
		</AppPressable>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	row: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingLeft: spacing.xl
	},
	pressed: { backgroundColor: colors.surfaceElevated },
	body: {
		flex: 1,
		flexDirection: 'row',
		alignItems: 'center',
		gap: spacing.lg,
		paddingVertical: spacing.md,
		paddingRight: spacing.xl
	},
	divider: { borderBottomWidth: 1, borderBottomColor: colors.divider },
	text: { flex: 1 }
}))

export default ListRow
