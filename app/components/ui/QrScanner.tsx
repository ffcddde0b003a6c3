import { StatusBar } from 'expo-status-bar'
import X from 'lucide-react-native/icons/x'
import { type FC, useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, Modal, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import AppSwitcherCover from '@/components/layout/AppSwitcherCover'

import { useDependencies } from '@/hooks/useDependencies'
import { useIsScreenFocused } from '@/hooks/useIsScreenFocused'

import {
	FIXED_COLORS,
	FONT_SCALES,
	RADII,
	SPACING,
	THEMES
} from '@/config/theme.config'

import AppText from './AppText'
import IconButton from './IconButton'
import ToastViewport from './ToastViewport'

interface QrScannerProps {
	isOpen: boolean
	/** Scanning continues until the caller closes the scanner, so it can reject a code with a toast. */
	onScan(text: string): void
	/** Called when the camera may not be used, followed by `onClose`. */
	onDenied(): void
	onClose(): void
}

/** The camera reports a code on every frame; the same code is passed on once per interval. */
const REPEAT_INTERVAL_MS = 3000

const ScannerView: FC<Omit<QrScannerProps, 'isOpen'>> = ({
	onScan,
	onDenied,
	onClose
}) => {
	const { t } = useTranslation()
	const { camera, clock } = useDependencies()
	const insets = useSafeAreaInsets()
	const [isPermitted, setIsPermitted] = useState(false)
	const lastScanRef = useRef<{ text: string; timeMs: number }>(null)

	const handlePermission = useEffectEvent((isGranted: boolean) => {
		if (isGranted) return setIsPermitted(true)
		onDenied()
		onClose()
	})

	useEffect(() => {
		let isMounted = true
		Keyboard.dismiss()
		void camera
			.requestPermission()
			.catch(() => false)
			.then(isGranted => isMounted && handlePermission(isGranted))
		return () => {
			isMounted = false
		}
	}, [camera])

	const handleScan = (text: string) => {
		const timeMs = clock.getMonotonicTimeMs()
		const lastScan = lastScanRef.current
		if (
			lastScan?.text === text &&
			timeMs - lastScan.timeMs < REPEAT_INTERVAL_MS
		)
			return
		lastScanRef.current = { text, timeMs }
		onScan(text)
	}

	// A refusal must not present and dismiss the modal within one transition.
	if (!isPermitted) return null
	return (
		<Modal
			animationType='fade'
			statusBarTranslucent
			navigationBarTranslucent
			aria-label={t('scanner.title')}
			onRequestClose={onClose}
		>
			<StatusBar style='light' />
			<View style={styles.preview}>
				<camera.Preview onScan={handleScan} />
			</View>
			<View style={styles.target}>
				<View style={styles.frame} />
				<AppText
					variant='detailStrong'
					color='onPrimary'
					align='center'
					style={styles.hint}
				>
					{t('scanner.hint')}
				</AppText>
			</View>
			<View
				style={[styles.header, { paddingTop: insets.top + SPACING.lg }]}
			>
				<IconButton
					icon={X}
					label={t('actions.close')}
					onPress={onClose}
				/>
				<AppText
					role='heading'
					variant='title'
					color='onPrimary'
					maxFontSizeMultiplier={FONT_SCALES.large}
				>
					{t('scanner.title')}
				</AppText>
			</View>
			<ToastViewport bottomOffset={insets.bottom} />
			<AppSwitcherCover />
		</Modal>
	)
}

const QrScanner: FC<QrScannerProps> = ({ isOpen, ...viewProps }) => {
	// A link can push another screen, which the modal would still cover.
	const isScreenFocused = useIsScreenFocused()

	return isOpen && isScreenFocused ? <ScannerView {...viewProps} /> : null
}

const styles = StyleSheet.create({
	preview: {
		position: 'absolute',
		inset: 0,
		backgroundColor: FIXED_COLORS.black
	},
	header: {
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.lg,
		paddingHorizontal: SPACING.xl,
		paddingBottom: SPACING.lg,
		backgroundColor: THEMES.dark.colors.scrim
	},
	target: {
		position: 'absolute',
		inset: 0,
		alignItems: 'center',
		justifyContent: 'center',
		gap: SPACING.xxxl,
		padding: SPACING.xxxl,
		pointerEvents: 'none'
	},
	frame: {
		width: 248,
		height: 248,
		borderRadius: RADII.sheet,
		borderWidth: 3,
		borderColor: FIXED_COLORS.white
	},
	hint: {
		paddingVertical: SPACING.md,
		paddingHorizontal: SPACING.xl,
		borderRadius: RADII.bubble,
		overflow: 'hidden',
		backgroundColor: THEMES.dark.colors.scrim
	}
})

export default QrScanner
