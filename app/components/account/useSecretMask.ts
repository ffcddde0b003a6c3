import { useEffect, useState } from 'react'

import { useDependencies } from '@/hooks/useDependencies'

interface SecretMask {
	isMasked: boolean
	toggleMask(): void
}

/** The mask returns whenever the app leaves the foreground. */
export function useSecretMask(isInitiallyMasked = true): SecretMask {
	const { appState } = useDependencies()
	const [isMasked, setIsMasked] = useState(isInitiallyMasked)

	useEffect(
		() =>
			appState.subscribe(state => {
				if (state !== 'active') setIsMasked(true)
			}),
		[appState]
	)

	return { isMasked, toggleMask: () => setIsMasked(!isMasked) }
}
