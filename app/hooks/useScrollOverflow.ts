import { useState } from 'react'
import type { ScrollViewProps } from 'react-native'

interface ScrollOverflow {
	isOverflowing: boolean
	scrollViewProps: Pick<ScrollViewProps, 'onLayout' | 'onContentSizeChange'>
}

/** Layout rounds heights to whole pixels. */
const HEIGHT_TOLERANCE = 1

/** Whether the content of the scroll view that receives `scrollViewProps` is taller than the view. */
export function useScrollOverflow(): ScrollOverflow {
	const [viewportHeight, setViewportHeight] = useState(Infinity)
	const [contentHeight, setContentHeight] = useState(0)

	return {
		isOverflowing: contentHeight > viewportHeight + HEIGHT_TOLERANCE,
		scrollViewProps: {
			onLayout: event =>
				setViewportHeight(event.nativeEvent.layout.height),
			onContentSizeChange: (_width, height) => setContentHeight(height)
		}
	}
}
