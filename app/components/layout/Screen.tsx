import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import {
	type FC,
	type PropsWithChildren,
	type ReactNode,
	type Ref,
	useContext,
	useState
} from 'react'
import {
	type LayoutChangeEvent,
	type ScrollViewProps,
	type StyleProp,
	View,
	type ViewStyle
} from 'react-native'
import {
	KeyboardAvoidingView,
	KeyboardAwareScrollView,
	type KeyboardAwareScrollViewRef,
	KeyboardStickyView
} from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useScrollOverflow } from '@/hooks/useScrollOverflow'
import { createThemedStyles } from '@/hooks/useTheme'
import { useToastClearance } from '@/hooks/useToastClearance'

import { SPACING } from '@/config/theme.config'

interface ScreenProps extends PropsWithChildren {
	/** A header component, optionally followed by a banner. It covers the top inset. */
	header?: ReactNode
	/** Stays above the keyboard and the bottom inset. */
	footer?: ReactNode
	/** `surface` adds a fill and a top divider. */
	footerVariant?: 'plain' | 'surface'
	footerStyle?: StyleProp<ViewStyle>
	/** With `false`, `children` fill the screen without padding and scroll by themselves. */
	isScrollable?: boolean
	/** Horizontal padding of scrolling content and of the footer. */
	margin?: number
	contentStyle?: StyleProp<ViewStyle>
	refreshControl?: ScrollViewProps['refreshControl']
	scrollViewRef?: Ref<KeyboardAwareScrollViewRef>
	testID?: string
}

/** Leaves room for the error below a focused input. */
const FOCUSED_INPUT_MARGIN = 56

const Screen: FC<ScreenProps> = ({
	header,
	footer,
	footerVariant = 'plain',
	footerStyle,
	isScrollable = true,
	margin = SPACING.xl,
	contentStyle,
	refreshControl,
	scrollViewRef,
	testID,
	children
}) => {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined
	const bottomInset = hasTabBar ? 0 : insets.bottom
	const [footerHeight, setFooterHeight] = useState(0)
	const { isOverflowing, scrollViewProps } = useScrollOverflow()
	const reportFooterLayout = useToastClearance(!!footer)

	const handleFooterLayout = (event: LayoutChangeEvent) => {
		setFooterHeight(event.nativeEvent.layout.height)
		reportFooterLayout(event)
	}

	const footerView = !!footer && (
		<View
			onLayout={handleFooterLayout}
			style={[
				styles[footerVariant],
				isOverflowing && styles.dividedFooter,
				{ paddingBottom: bottomInset }
			]}
		>
			<View
				style={[
					styles.footer,
					{ paddingHorizontal: margin },
					footerStyle
				]}
			>
				{footer}
			</View>
		</View>
	)

	return (
		<View
			style={[styles.screen, !header && { paddingTop: insets.top }]}
			testID={testID}
		>
			{header}
			{isScrollable ? (
				<>
					<KeyboardAwareScrollView
						ref={scrollViewRef}
						{...scrollViewProps}
						bottomOffset={
							(footer ? footerHeight - bottomInset : 0) +
							FOCUSED_INPUT_MARGIN
						}
						keyboardShouldPersistTaps='handled'
						refreshControl={refreshControl}
						style={styles.fill}
						contentContainerStyle={[
							styles.scrollContent,
							{
								paddingHorizontal: margin,
								paddingBottom:
									SPACING.xl + (footer ? 0 : bottomInset)
							},
							contentStyle
						]}
					>
						{children}
					</KeyboardAwareScrollView>
					<KeyboardStickyView offset={{ opened: bottomInset }}>
						{footerView}
					</KeyboardStickyView>
				</>
			) : (
				<KeyboardAvoidingView
					behavior='padding'
					enabled={!hasTabBar}
					keyboardVerticalOffset={-bottomInset}
					style={styles.fill}
				>
					<View
						style={[
							styles.fill,
							!footer && { marginBottom: bottomInset },
							contentStyle
						]}
					>
						{children}
					</View>
					{footerView}
				</KeyboardAvoidingView>
			)}
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
	screen: { flex: 1, backgroundColor: colors.screenBackground },
	fill: { flex: 1 },
	scrollContent: { flexGrow: 1, gap: spacing.xl, paddingTop: spacing.xl },
	footer: { gap: spacing.lg, paddingVertical: spacing.lg },
	plain: {
		borderTopWidth: 1,
		borderTopColor: colors.screenBackground,
		backgroundColor: colors.screenBackground
	},
	dividedFooter: { borderTopColor: colors.divider },
	surface: {
		borderTopWidth: 1,
		borderTopColor: colors.divider,
		backgroundColor: colors.surface
	}
}))

export default Screen
