import { useContext } from 'react'
import { StyleSheet } from 'react-native'

import { THEMES, type Theme } from '@/config/theme.config'

import { ThemeContext } from '@/providers/theme.context'

export const useTheme = (): Theme => useContext(ThemeContext)

/** Builds one style sheet per theme and returns a hook that selects the current one. */
export function createThemedStyles<
	Styles extends StyleSheet.NamedStyles<Styles>
>(createStyles: (theme: Theme) => Styles): () => Styles {
	const styleSheets = {
		dark: StyleSheet.create(createStyles(THEMES.dark)),
		light: StyleSheet.create(createStyles(THEMES.light))
	}
	return function useStyles() {
		return styleSheets[useTheme().colorScheme]
	}
}
