import type { SqlExecutor } from '@/types/storage.type'

import { selectHiddenAddresses } from './chats/chat-table'
import type { NotificationBaseline } from './messaging.type'
import { selectMessages, selectPendingMessages } from './storage/message-table'
import { selectState } from './storage/state-table'

const MAX_RECENT_ID_COUNT = 200

export async function selectNotificationBaseline(
	sql: SqlExecutor
): Promise<NotificationBaseline> {
	const lastReadHeight = await selectState(sql, 'lastReadHeight')
	const recentMessages = [
		...(await selectPendingMessages(sql)),
		...(await selectMessages(
			sql,
			'WHERE height > ? ORDER BY height DESC LIMIT ?',
			[lastReadHeight ?? 0, MAX_RECENT_ID_COUNT]
		))
	]
	const recentIncomingIds = recentMessages.flatMap(({ direction, signed }) =>
		direction === 'in' && signed ? signed.transactionId : []
	)
	return {
		hiddenAddresses: await selectHiddenAddresses(sql),
		lastReadHeight,
		recentIncomingIds: recentIncomingIds.slice(0, MAX_RECENT_ID_COUNT)
	}
}
