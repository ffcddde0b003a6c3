import { useWindowDimensions } from 'react-native'

import { useIsLargeFont } from '@/hooks/useIsLargeFont'

const MAX_NARROW_WIDTH = 340

/** Whether the window is too narrow, or the font too large, for two wide columns. */
export function useIsNarrowLayout(): boolean {
	const isLargeFont = useIsLargeFont()
	return useWindowDimensions().width <= MAX_NARROW_WIDTH || isLargeFont
}
