import { useContext } from 'react'
import { useWindowDimensions } from 'react-native'

import { FONT_SCALES } from '@/config/theme.config'

import { TextSystemContext } from '@/providers/text-system.context'

/** The scale of text whose `maxFontSizeMultiplier` is `maxScale`, for sizing a view around it. */
export function useFontScale(maxScale: number = FONT_SCALES.maximum): number {
	const windowScale = useWindowDimensions().fontScale
	const { fontScale = windowScale } = useContext(TextSystemContext)

	return Math.min(fontScale, maxScale)
}
