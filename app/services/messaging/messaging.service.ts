import type { SessionContext } from '@/services/session/session-context.type'

import type { MessagingService } from './messaging.type'

export function createMessagingService(
	context: SessionContext
): MessagingService {
	return {
		start: () =>
			context.relay.subscribeAddress({
				coin: 'ADM',
				address: context.keys.address
			})
	} as MessagingService
}
