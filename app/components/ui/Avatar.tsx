import Sparkles from 'lucide-react-native/icons/sparkles'
import { type FC, useMemo } from 'react'
import { View } from 'react-native'

import { createThemedStyles, useTheme } from '@/hooks/useTheme'

import { createAvatarSvg } from '@/utils/create-avatar-svg'

import SvgImage from './SvgImage'

interface AvatarProps {
	address: string
	size?: number
	isAssistant?: boolean
}

const Avatar: FC<AvatarProps> = ({ address, size = 48, isAssistant }) => {
	const { colors, colorScheme } = useTheme()
	const styles = useStyles()
	const markup = useMemo(
		() => createAvatarSvg(address, colorScheme),
		[address, colorScheme]
	)

	if (!isAssistant) return <SvgImage markup={markup} size={size} />
	return (
		<View
			aria-hidden
			style={[styles.assistant, { width: size, height: size }]}
		>
			<Sparkles size={size / 2} color={colors.onPrimary} />
		</View>
	)
}

const useStyles = createThemedStyles(({ colors, radii }) => ({
	assistant: {
		alignItems: 'center',
		justifyContent: 'center',
		borderRadius: radii.full,
		backgroundColor: colors.primary
	}
}))

export default Avatar
