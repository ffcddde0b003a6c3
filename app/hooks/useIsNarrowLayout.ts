import { useWindowDimensions } from 'react-native'

import { useIsLargeFont } from './useIsLargeFont'

const MIN_REGULAR_WINDOW_WIDTH = 360

/** Whether a narrow window or a large font leaves room for less on each line. */
export function useIsNarrowLayout(): boolean {
	const isLargeFont = useIsLargeFont()
	const { width } = useWindowDimensions()
	return isLargeFont || width < MIN_REGULAR_WINDOW_WIDTH
}
