import { createContext } from 'react'

import { THEMES, type Theme } from '@/config/theme.config'

export const ThemeContext = createContext<Theme>(THEMES.dark)
