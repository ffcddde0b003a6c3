import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { StyleSheet, View } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import { RADII, TONES, type Tone } from '@/config/theme.config'

import Icon from './Icon'

interface IconTileProps {
	icon: LucideIcon
	tone?: Tone
	variant?: 'settings' | 'round' | 'emptyState'
}

const IconTile: FC<IconTileProps> = ({
	icon,
	tone = 'primary',
	variant = 'settings'
}) => {
	const { colors } = useTheme()
	const { background, foreground } = TONES[tone]

	return (
		<View
			style={[
				styles.tile,
				styles[variant],
				{ backgroundColor: colors[background] }
			]}
		>
			<Icon
				icon={icon}
				color={foreground}
				size={variant === 'emptyState' ? 'emptyState' : 'default'}
			/>
		</View>
	)
}

const styles = StyleSheet.create({
	tile: { alignItems: 'center', justifyContent: 'center' },
	settings: { width: 36, height: 36, borderRadius: RADII.field },
	round: { width: 40, height: 40, borderRadius: RADII.full },
	emptyState: { width: 56, height: 56, borderRadius: 20 }
})

export default IconTile
