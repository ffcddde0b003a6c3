import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useIsScreenFocused } from './useIsScreenFocused'

/** Has the screen reader speak `message` when it appears or changes; iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
	// Covered screens stay mounted, and would each repeat the same banner.
	const isScreenFocused = useIsScreenFocused()

	useEffect(() => {
		if (message && isScreenFocused)
			AccessibilityInfo.announceForAccessibility(message)
	}, [isScreenFocused, message])
}
