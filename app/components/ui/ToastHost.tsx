import { type FC, type PropsWithChildren, useCallback, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { useKeyboardState } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ToastClearanceContext } from '@/providers/overlay.context'

import ToastViewport from './ToastViewport'

/** Keeps a toast on the screen above a sheet of full height. */
const MIN_VIEWPORT_HEIGHT = 88

/** Shows toasts above `children`, clear of the keyboard and of every view that uses `useToastClearance`. */
const ToastHost: FC<PropsWithChildren> = ({ children }) => {
	const insets = useSafeAreaInsets()
	const windowHeight = useWindowDimensions().height
	const keyboardHeight = useKeyboardState(state =>
		state.isVisible ? state.height : 0
	)
	const [clearances, setClearances] = useState<{ height: number }[]>([])

	const registerClearance = useCallback((height: number) => {
		const clearance = { height }
		setClearances(current => [...current, clearance])
		return () =>
			setClearances(current =>
				current.filter(other => other !== clearance)
			)
	}, [])

	const barHeight = Math.max(
		insets.bottom,
		...clearances.map(({ height }) => height)
	)
	const keyboardOffset = Math.max(keyboardHeight - insets.bottom, 0)
	const maxOffset = windowHeight - insets.top - MIN_VIEWPORT_HEIGHT

	return (
		<ToastClearanceContext value={registerClearance}>
			{children}
			<ToastViewport
				bottomOffset={Math.min(barHeight + keyboardOffset, maxOffset)}
			/>
		</ToastClearanceContext>
	)
}

export default ToastHost
