import X from 'lucide-react-native/icons/x'
import {
	type FC,
	type PropsWithChildren,
	type ReactNode,
	useContext,
	useEffect,
	useEffectEvent,
	useState
} from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, StyleSheet, View } from 'react-native'

import { useIsScreenFocused } from '@/hooks/useIsScreenFocused'

import { FONT_SCALES, SPACING } from '@/config/theme.config'

import { SheetContext } from '@/providers/overlay.context'

import AppText from './AppText'
import IconButton from './IconButton'
import SheetBody from './SheetBody'
import SheetModal from './SheetModal'

export interface BottomSheetProps extends PropsWithChildren {
	isOpen: boolean
	/** Called when the user dismisses the sheet; it must set `isOpen` to `false`. */
	onClose(): void
	title: string
	isDismissible?: boolean
	/** Stays in view while the title and `children` scroll above it, so it can cover a warning. */
	footer?: ReactNode
}

/** `children` render in the portal of `SheetHost` and receive only the contexts above it. */
const BottomSheet: FC<BottomSheetProps> = ({
	isOpen: isRequested,
	onClose,
	title,
	isDismissible = true,
	footer,
	children
}) => {
	const { t } = useTranslation()
	const registerOpenSheet = useContext(SheetContext)
	// A link can push another screen, which the portal would still cover.
	const isOpen = useIsScreenFocused() && isRequested
	const [presentation, setPresentation] = useState({
		isOpen: false,
		count: 0
	})
	if (presentation.isOpen !== isOpen) {
		setPresentation({
			isOpen,
			count: presentation.count + (isOpen ? 1 : 0)
		})
	}

	const requestClose = () => {
		if (isDismissible) onClose()
	}
	const handleBackPress = useEffectEvent(requestClose)

	useEffect(() => {
		if (!isOpen) return
		Keyboard.dismiss()
		return registerOpenSheet(() => handleBackPress())
	}, [isOpen, registerOpenSheet])

	if (presentation.count === 0) return null
	return (
		<SheetModal
			key={presentation.count}
			isOpen={isOpen}
			isDismissible={isDismissible}
			isTall={Boolean(footer)}
			onClose={onClose}
		>
			<View
				role='dialog'
				aria-label={title}
				onAccessibilityEscape={requestClose}
				style={styles.dialog}
			>
				<SheetBody footer={footer}>
					<View style={styles.header}>
						<AppText
							role='heading'
							variant='title'
							maxFontSizeMultiplier={FONT_SCALES.large}
							style={styles.title}
						>
							{title}
						</AppText>
						<IconButton
							icon={X}
							label={t('actions.close')}
							isDisabled={!isDismissible}
							onPress={onClose}
						/>
					</View>
					{children}
				</SheetBody>
			</View>
		</SheetModal>
	)
}

const styles = StyleSheet.create({
	dialog: { flexGrow: 1, flexShrink: 1 },
	header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
	title: { flex: 1 }
})

export default BottomSheet
