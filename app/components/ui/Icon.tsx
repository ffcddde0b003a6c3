import type { LucideIcon } from 'lucide-react-native'
import type { FC } from 'react'
import { View } from 'react-native'

import { useTheme } from '@/hooks/useTheme'

import { type ColorToken, ICON_SIZES } from '@/config/theme.config'

interface IconProps {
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

	return (
		<View aria-hidden>
			<Glyph size={ICON_SIZES[size]} color={colors[color]} />
		</View>
	)
}

export default Icon
