import { NavigationContext } from '@react-navigation/native'
import {
	useCallback,
	useContext,
	useEffect,
	useState,
	useSyncExternalStore
} from 'react'
import type { LayoutChangeEvent } from 'react-native'

import { ToastClearanceContext } from '@/providers/overlay.context'

/** Unlike `useIsFocused`, this also works outside a navigator, where it returns `true`. */
function useIsScreenFocused(): boolean {
	const navigation = useContext(NavigationContext)
	const subscribeToFocus = useCallback(
		(listener: () => void) => {
			const removeFocusListener = navigation?.addListener(
				'focus',
				listener
			)
			const removeBlurListener = navigation?.addListener('blur', listener)
			return () => {
				removeFocusListener?.()
				removeBlurListener?.()
			}
		},
		[navigation]
	)
	return useSyncExternalStore(
		subscribeToFocus,
		() => navigation?.isFocused() ?? true
	)
}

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
