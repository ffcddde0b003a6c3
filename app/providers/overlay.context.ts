import { createContext } from 'react'

import type { Unsubscribe } from '@/types/subscription.type'

/** Keeps toasts `height` points above the bottom edge. Outside `ToastHost` there is no toast to move. */
export const ToastClearanceContext = createContext<
	((height: number) => Unsubscribe) | null
>(null)

/** Registers an open sheet with the listener for Android's back button. */
export const SheetContext = createContext<
	(onBackPress: () => void) => Unsubscribe
>(() => {
	throw new Error('SheetContext has no provider; render SheetHost')
})

/** `true` inside a sheet until its opening animation has ended. */
export const SheetOpeningContext = createContext(false)
