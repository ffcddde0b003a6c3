import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import {
	FONT_SCALES,
	RADII,
	SPACING,
	TONES,
	type Tone
} from '@/config/theme.config'

import AppText from './AppText'

interface BadgeProps {
	label: string
	tone?: Tone
}

const Badge: FC<BadgeProps> = ({ label, tone = 'neutral' }) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]

	return (
		<View style={[styles.badge, { backgroundColor: colors[background] }]}>
			<AppText
				maxFontSizeMultiplier={FONT_SCALES.large}
				variant='overline'
				color={foreground}
				style={styles.label}
			>
				{label}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	badge: {
		minHeight: 18,
		justifyContent: 'center',
		paddingHorizontal: SPACING.sm,
		borderRadius: RADII.badge
	},
	label: { letterSpacing: 0.3 }
})

export default Badge
