import type { FC, PropsWithChildren } from 'react'
import { StyleSheet, View, useWindowDimensions } from 'react-native'

import BrandMark from '@/components/ui/BrandMark'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

import { SPACING } from '@/config/theme.config'

import ScreenIntro from './ScreenIntro'

interface PinLayoutProps extends PropsWithChildren {
	title: string
	message: string
}

const MIN_MARK_WINDOW_HEIGHT = 800

/** Centres a title and a `PinPad`. The mark appears only where the pad still fits without scrolling. */
const PinLayout: FC<PinLayoutProps> = ({ title, message, children }) => {
	const isLargeFont = useIsLargeFont()
	const { height } = useWindowDimensions()

	return (
		<View style={styles.layout}>
			{!isLargeFont && height >= MIN_MARK_WINDOW_HEIGHT && (
				<View style={styles.mark}>
					<BrandMark size={64} />
				</View>
			)}
			<ScreenIntro title={title} message={message} align='center' />
			{children}
		</View>
	)
}

const styles = StyleSheet.create({
	layout: { flexGrow: 1, justifyContent: 'center', gap: SPACING.xxl },
	mark: { alignSelf: 'center', marginBottom: -SPACING.xs }
})

export default PinLayout
