import { useEffect, useState } from 'react'

import type { ScrollRequest } from './useListScroll'

const HIGHLIGHT_DURATION_MS = 2000

/** The id of the message that `request` jumps to, for a short time after the jump. */
export function useHighlightedMessage(
	request: ScrollRequest | null
): string | null {
	const [expiredRequest, setExpiredRequest] = useState<ScrollRequest | null>(
		null
	)

	useEffect(() => {
		if (request?.kind !== 'message') return
		const timer = setTimeout(
			() => setExpiredRequest(request),
			HIGHLIGHT_DURATION_MS
		)
		return () => clearTimeout(timer)
	}, [request])

	return request?.kind === 'message' && request !== expiredRequest
		? request.messageId
		: null
}
