import type { Message } from '@/types/message.type'

import { getLocalDayIndex } from '@/utils/format-date'

/** Every field but `message` is a primitive, so a memoized row can take them as props. */
export interface MessageListItem {
	message: Message
	startsDay: boolean
	isFirstUnread: boolean
	/** The message follows one of the same sender closely. */
	isGrouped: boolean
}

const GROUP_INTERVAL_MS = 5 * 60_000

function isContinuation(message: Message, previous: Message): boolean {
	return (
		previous.direction === message.direction &&
		previous.content.kind === 'text' &&
		message.content.kind === 'text' &&
		previous.status !== 'failed' &&
		message.status !== 'failed' &&
		previous.reactions.length === 0 &&
		Math.abs(message.timeMs - previous.timeMs) <= GROUP_INTERVAL_MS
	)
}

/** `messages` and the result are newest first. */
export function createListItems(
	messages: readonly Message[],
	firstUnreadMessageId: string | null
): MessageListItem[] {
	return messages.map((message, index) => {
		const previous = messages[index + 1]
		const startsDay =
			!previous ||
			getLocalDayIndex(previous.timeMs) !==
				getLocalDayIndex(message.timeMs)
		const isFirstUnread = message.id === firstUnreadMessageId
		const isGrouped =
			!startsDay && !isFirstUnread && isContinuation(message, previous)
		return { message, startsDay, isFirstUnread, isGrouped }
	})
}
