import { useCallback, useEffect, useState } from 'react'

import { useDependencies } from '@/hooks/useDependencies'

export const useStartup = (
	startRuntime: () => Promise<void>
): { hasFailed: boolean; start(): void } => {
	const { hideSplashScreen, logger } = useDependencies()
	const [hasFailed, setHasFailed] = useState(false)

	const start = useCallback(() => {
		setHasFailed(false)
		startRuntime()
			.catch(() => {
				logger.logWarning('startup_failed')
				setHasFailed(true)
			})
			.finally(hideSplashScreen)
	}, [hideSplashScreen, logger, startRuntime])

	useEffect(start, [start])

	return { hasFailed, start }
}
