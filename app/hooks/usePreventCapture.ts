import { useEffect } from 'react'

import { useDependencies } from './useDependencies'

/** Blocks screenshots and screen recording while the calling component is mounted. */
export function usePreventCapture(): void {
	const { screenCapture } = useDependencies()
	useEffect(() => screenCapture.preventCapture(), [screenCapture])
}
