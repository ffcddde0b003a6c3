import { DefaultTheme, type Theme } from '@react-navigation/native'
import { useMemo } from 'react'

import { useTheme } from '@/hooks/useTheme'

export const useNavigationTheme = (): Theme => {
	const { colors, colorScheme } = useTheme()

	return useMemo(
		() => ({
			dark: colorScheme === 'dark',
			fonts: DefaultTheme.fonts,
			colors: {
				primary: colors.primaryText,
				background: colors.screenBackground,
				card: colors.surface,
				text: colors.textPrimary,
				border: colors.divider,
				notification: colors.primary
			}
		}),
		[colorScheme, colors]
	)
}
