import { useCallback, useEffect, useState } from 'react'

import { useDependencies } from '@/hooks/useDependencies'

import { isPaymentLink } from './resolve-link'

export interface PendingLink {
	url: string | null
	clearUrl(): void
}

/** Holds the newest payment link until an unlocked account can open it. */
export const usePendingLink = (): PendingLink => {
	const { links, logger } = useDependencies()
	const [url, setUrl] = useState<string | null>(null)

	useEffect(() => {
		const receiveUrl = (receivedUrl: string | null): void => {
			if (receivedUrl !== null && isPaymentLink(receivedUrl))
				setUrl(receivedUrl)
		}
		links
			.getInitialUrl()
			.then(receiveUrl, () => logger.logWarning('initial_url_failed'))
		return links.subscribe(receiveUrl)
	}, [links, logger])

	return { url, clearUrl: useCallback(() => setUrl(null), []) }
}
