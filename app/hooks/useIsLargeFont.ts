import { FONT_SCALES } from '@/config/theme.config'

import { useFontScale } from './useFontScale'

// Android reports the 130% setting as a 32-bit float, 1.2999999523.
const FONT_SCALE_TOLERANCE = 0.001

export const useIsLargeFont = (): boolean =>
	useFontScale() >= FONT_SCALES.large - FONT_SCALE_TOLERANCE
