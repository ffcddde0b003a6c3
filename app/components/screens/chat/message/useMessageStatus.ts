import { useAppSelector } from '@/hooks/useStore'

import type { Message, MessageStatus } from '@/types/message.type'

import { selectIsNetworkReachable } from '@/store/connection/connection.selector'

/** Online, a message leaves the outbox at once, so `queued` is shown only without a connection. */
export function useMessageStatus(message: Message): MessageStatus | 'queued' {
	return useAppSelector(state =>
		message.status === 'pending' &&
		message.isQueued &&
		!selectIsNetworkReachable(state, 'ADM')
			? 'queued'
			: message.status
	)
}
