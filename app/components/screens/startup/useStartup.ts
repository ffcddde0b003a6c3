import { useCallback, useEffect, useState } from 'react'

import { useDependencies } from '@/hooks/useDependencies'

export const useStartup = (
	startRuntime: () => Promise<void>
): { hasFailed: boolean; startApp(): void } => {
	const { hideSplashScreen, logger } = useDependencies()
	const [hasFailed, setHasFailed] = useState(false)

	const startApp = useCallback(() => {
		setHasFailed(false)
		startRuntime()
			.catch(() => {
				logger.logWarning('startup_failed')
				setHasFailed(true)
			})
			.finally(hideSplashScreen)
	}, [hideSplashScreen, logger, startRuntime])

	useEffect(startApp, [startApp])

	return { hasFailed, startApp }
}
