import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import { RADII, SPACING, TONES, type Tone } from '@/config/theme.config'

import AppText from './AppText'
import Icon from './Icon'

interface StatusPillProps {
	label: string
	icon: LucideIcon
	tone?: Tone
}

const StatusPill: FC<StatusPillProps> = ({ label, icon, tone = 'neutral' }) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]

	return (
		<View style={[styles.pill, { backgroundColor: colors[background] }]}>
			<Icon icon={icon} size='status' color={foreground} />
			<AppText
				variant='caption'
				color={foreground}
				isTabular
				style={styles.label}
			>
				{label}
			</AppText>
		</View>
	)
}

const styles = StyleSheet.create({
	pill: {
		minHeight: 24,
		maxWidth: '100%',
		flexDirection: 'row',
		alignItems: 'center',
		gap: SPACING.xs,
		paddingHorizontal: SPACING.md,
		borderRadius: RADII.card
	},
	label: { flexShrink: 1, fontWeight: '600' }
})

export default StatusPill
