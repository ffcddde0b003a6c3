import { StatusBar } from 'expo-status-bar'
import type { FC, PropsWithChildren } from 'react'
import { useColorScheme } from 'react-native'

import { type ColorScheme, THEMES } from '@/config/theme.config'

import { ThemeContext } from './theme.context'

interface ThemeProviderProps extends PropsWithChildren {
	appearance: ColorScheme | 'system'
}

const ThemeProvider: FC<ThemeProviderProps> = ({ appearance, children }) => {
	const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark'
	const colorScheme = appearance === 'system' ? systemScheme : appearance

	return (
		<ThemeContext value={THEMES[colorScheme]}>
			<StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />
			{children}
		</ThemeContext>
	)
}

export default ThemeProvider
