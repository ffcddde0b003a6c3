import { BottomSheetScrollView } from '@gorhom/bottom-sheet'
import {
	type FC,
	type PropsWithChildren,
	type ReactNode,
	useState
} from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useScrollOverflow } from '@/hooks/useScrollOverflow'
import { createThemedStyles } from '@/hooks/useTheme'

import { SPACING } from '@/config/theme.config'

/** `children` scroll; `footer` stays at the sheet's bottom edge. */
const SheetBody: FC<PropsWithChildren<{ footer?: ReactNode }>> = ({
	footer,
	children
}) => {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const [footerHeight, setFooterHeight] = useState(0)
	const { isOverflowing, scrollViewProps } = useScrollOverflow()
	const bottomPadding = Math.max(insets.bottom + SPACING.md, SPACING.xl)

	return (
		<>
			<BottomSheetScrollView
				keyboardShouldPersistTaps='handled'
				{...scrollViewProps}
				testID='sheet-content'
			>
				<View style={styles.content}>{children}</View>
				{/* The sheet takes the height of its scrolling content, which must therefore reserve the footer's. */}
				<View
					style={{
						height: footer
							? footerHeight + SPACING.md
							: bottomPadding
					}}
				/>
			</BottomSheetScrollView>
			{!!footer && (
				<View
					onLayout={event =>
						setFooterHeight(event.nativeEvent.layout.height)
					}
					style={[
						styles.footer,
						isOverflowing && styles.dividedFooter,
						{ paddingBottom: bottomPadding }
					]}
					testID='sheet-footer'
				>
					{footer}
				</View>
			)}
		</>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	content: {
		gap: spacing.xl,
		paddingTop: spacing.xs,
		paddingHorizontal: spacing.xl
	},
	footer: {
		position: 'absolute',
		right: 0,
		bottom: 0,
		left: 0,
		gap: spacing.md,
		paddingTop: spacing.md - 1,
		paddingHorizontal: spacing.xl,
		borderTopWidth: 1,
		borderTopColor: colors.surface,
		backgroundColor: colors.surface
	},
	dividedFooter: { borderTopColor: colors.surfacePressed }
}))

export default SheetBody
