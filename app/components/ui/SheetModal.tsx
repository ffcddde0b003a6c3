import {
	BottomSheetBackdrop,
	type BottomSheetBackdropProps,
	type BottomSheetBackgroundProps,
	BottomSheetModal
} from '@gorhom/bottom-sheet'
import {
	type FC,
	type PropsWithChildren,
	useCallback,
	useLayoutEffect,
	useRef,
	useState
} from 'react'
import { View, useWindowDimensions } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { createThemedStyles } from '@/hooks/useTheme'
import { useToastClearance } from '@/hooks/useToastClearance'

import { DURATIONS_MS } from '@/config/theme.config'

import { SheetOpeningContext } from '@/providers/overlay.context'

import Frozen from './Frozen'
import { useSheetFade } from './useSheetFade'

interface SheetModalProps extends PropsWithChildren {
	isOpen: boolean
	isDismissible: boolean
	/** Uses almost the whole window, for content that shares it with a footer. */
	isTall: boolean
	onClose(): void
}

const MAX_HEIGHT_RATIOS = { regular: 0.9, tall: 0.96 }
const HANDLE_AREA_HEIGHT = 16
const OPEN_SPRING = { stiffness: 320, damping: 34, mass: 1 }
const CLOSE_TIMING = { duration: DURATIONS_MS.sheetClose }

// The library's own handle and background carry English accessibility labels.
const SheetHandle: FC = () => <View style={useStyles().handle} />
const SheetBackground: FC<BottomSheetBackgroundProps> = ({ style }) => (
	<View style={[style, useStyles().background]} />
)

/** One presentation of a sheet: it opens when mounted and cannot reopen. */
const SheetModal: FC<SheetModalProps> = ({
	isOpen,
	isDismissible,
	isTall,
	onClose,
	children
}) => {
	const styles = useStyles()
	const insets = useSafeAreaInsets()
	const windowHeight = useWindowDimensions().height
	const reportLayout = useToastClearance(isOpen, HANDLE_AREA_HEIGHT)
	const [isOpening, setIsOpening] = useState(true)
	const { FadeContainer, isShown } = useSheetFade(isOpen, isOpening)
	const modalRef = useRef<BottomSheetModal>(null)
	const isPresentedRef = useRef(false)
	const isOpenRef = useRef(isOpen)

	useLayoutEffect(() => {
		if (!isShown) return
		const modal = modalRef.current
		isPresentedRef.current = true
		modal?.present()
		return () => {
			if (!isPresentedRef.current) return
			isPresentedRef.current = false
			modal?.dismiss(CLOSE_TIMING)
		}
	}, [isShown])

	useLayoutEffect(() => {
		isOpenRef.current = isOpen
	}, [isOpen])

	const handleDismiss = () => {
		// Still set only when a drag or the scrim closed the sheet.
		if (!isPresentedRef.current) return
		isPresentedRef.current = false
		onClose()
	}

	const handleChange = (snapIndex: number) => {
		if (snapIndex < 0) return
		setIsOpening(false)
		// The library ignores a `dismiss` that precedes its first layout.
		if (!isPresentedRef.current) modalRef.current?.dismiss(CLOSE_TIMING)
	}

	// Touches are captured while closing, so that a double tap cannot repeat an action.
	const isClosing = () => !isOpenRef.current || !isPresentedRef.current

	const renderBackdrop = useCallback(
		(props: BottomSheetBackdropProps) => (
			<View aria-hidden style={styles.backdrop}>
				<BottomSheetBackdrop
					{...props}
					appearsOnIndex={0}
					disappearsOnIndex={-1}
					opacity={1}
					accessibilityRole='none'
					pressBehavior={isDismissible ? 'close' : 'none'}
					style={[props.style, styles.scrim]}
				/>
			</View>
		),
		[isDismissible, styles]
	)

	return (
		// A render in the commit that dismisses without an animation would add the portal again.
		<Frozen isFrozen={!isOpen}>
			<BottomSheetModal
				ref={modalRef}
				onDismiss={handleDismiss}
				onChange={handleChange}
				stackBehavior='push'
				enablePanDownToClose={isDismissible}
				maxDynamicContentSize={
					windowHeight *
					MAX_HEIGHT_RATIOS[isTall ? 'tall' : 'regular']
				}
				topInset={insets.top}
				keyboardBlurBehavior='restore'
				animationConfigs={OPEN_SPRING}
				containerComponent={FadeContainer}
				backdropComponent={renderBackdrop}
				backgroundComponent={SheetBackground}
				handleComponent={SheetHandle}
				accessible={false}
				accessibilityRole={null}
				accessibilityLabel={null}
			>
				<View
					onLayout={reportLayout}
					onStartShouldSetResponderCapture={isClosing}
					style={styles.content}
				>
					<SheetOpeningContext value={isOpening}>
						{children}
					</SheetOpeningContext>
				</View>
			</BottomSheetModal>
		</Frozen>
	)
}

const useStyles = createThemedStyles(({ colors, spacing, radii }) => ({
	content: { flexGrow: 1, flexShrink: 1 },
	backdrop: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
	scrim: { backgroundColor: colors.scrim },
	background: {
		borderTopLeftRadius: radii.sheet,
		borderTopRightRadius: radii.sheet,
		backgroundColor: colors.surface
	},
	handle: {
		alignSelf: 'center',
		width: 36,
		height: 4,
		marginTop: spacing.md,
		marginBottom: spacing.xs,
		borderRadius: radii.full,
		backgroundColor: colors.outline
	}
}))

export default SheetModal
