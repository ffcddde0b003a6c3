import { useWindowDimensions } from 'react-native'

import { FONT_SCALES } from '@/config/theme.config'

// Android reports the 130% setting as a 32-bit float, 1.2999999523.
const FONT_SCALE_TOLERANCE = 0.001

export const useIsLargeFont = (): boolean =>
	useWindowDimensions().fontScale >= FONT_SCALES.large - FONT_SCALE_TOLERANCE
