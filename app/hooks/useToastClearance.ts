import { useCallback, useContext, useEffect, useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import { ToastClearanceContext } from '@/providers/overlay.context'

import { useIsScreenFocused } from './useIsScreenFocused'

/** Returns the `onLayout` handler for a view at the bottom edge that a toast must not cover. */
export function useToastClearance(
	isEnabled = true,
	extraHeight = 0
): (event: LayoutChangeEvent) => void {
	const registerClearance = useContext(ToastClearanceContext)
	const isActive = useIsScreenFocused() && isEnabled
	const [height, setHeight] = useState(0)

	useEffect(() => {
		if (isActive) return registerClearance?.(height + extraHeight)
	}, [extraHeight, height, isActive, registerClearance])

	return useCallback(event => setHeight(event.nativeEvent.layout.height), [])
}
