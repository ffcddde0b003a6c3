import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { View } from 'react-native'

import { useFontScale } from '@/hooks/useFontScale'
import { useTheme } from '@/hooks/useTheme'

import { type ColorToken, FONT_SCALES, ICON_SIZES } from '@/config/theme.config'

export interface IconProps {
	icon: LucideIcon
	size?: keyof typeof ICON_SIZES
	color?: ColorToken
}

/** A decorative icon; the text or control beside it carries the label. */
const Icon: FC<IconProps> = ({
	icon: Glyph,
	size = 'default',
	color = 'textPrimary'
}) => {
	const { colors } = useTheme()
	const iconScale = Math.max(useFontScale(FONT_SCALES.large), 1)

	return (
		<View aria-hidden>
			<Glyph size={ICON_SIZES[size] * iconScale} color={colors[color]} />
		</View>
	)
}

export default Icon
