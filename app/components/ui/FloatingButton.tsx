import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs'
import type { LucideIcon } from 'lucide-react-native'
import { type FC, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { useToastClearance } from '@/hooks/useToastClearance'

import {
	FLOATING_SHADOW,
	FONT_SCALES,
	RADII,
	SPACING
} from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'
import PressableSurface from './PressableSurface'

interface FloatingButtonProps {
	icon: LucideIcon
	label: string
	onPress(): void
}

const HEIGHT = 56

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = HEIGHT + 2 * SPACING.xl

const FloatingButton: FC<FloatingButtonProps> = ({ icon, label, onPress }) => {
	const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0
	const reportLayout = useToastClearance(true, tabBarHeight + SPACING.xl)

	return (
		<PressableSurface
			aria-label={label}
			onPress={() => onPress()}
			onLayout={reportLayout}
			fill='primary'
			pressedFill='primaryPressed'
			style={styles.button}
		>
			<Icon icon={icon} size='tab' color='onPrimary' />
			<AppText
				variant='label'
				color='onPrimary'
				maxFontSizeMultiplier={FONT_SCALES.large}
			>
				{label}
			</AppText>
		</PressableSurface>
	)
}

const styles = StyleSheet.create({
	button: {
		position: 'absolute',
		right: SPACING.xl,
		bottom: SPACING.xl,
		minHeight: HEIGHT,
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.md,
		paddingHorizontal: SPACING.xxl,
		borderRadius: RADII.full,
		boxShadow: FLOATING_SHADOW
	}
})

export default FloatingButton
