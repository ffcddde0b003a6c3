import type { Message } from '@/types/message.type'

import { keepIfEqual } from '@/utils/keep-if-equal'

/** Returns `messages` newest first, reusing each unchanged message and, if nothing changed, the array. */
export function reuseMessages(
	previousMessages: Message[],
	messages: readonly Message[]
): Message[] {
	const previousById = new Map(
		previousMessages.map(message => [message.id, message])
	)
	const nextMessages = messages
		.map(message => {
			const previous = previousById.get(message.id)
			return previous === message
				? message
				: keepIfEqual(previous, message)
		})
		.sort((first, second) => (first.sortKey < second.sortKey ? 1 : -1))
	const isUnchanged =
		nextMessages.length === previousMessages.length &&
		nextMessages.every(
			(message, index) => message === previousMessages[index]
		)
	return isUnchanged ? previousMessages : nextMessages
}

export function mergeMessages(
	previousMessages: Message[],
	addedMessages: readonly Message[],
	removedIds: readonly string[] = []
): Message[] {
	const replacedIds = new Set([
		...removedIds,
		...addedMessages.map(message => message.id)
	])
	return reuseMessages(previousMessages, [
		...addedMessages,
		...previousMessages.filter(message => !replacedIds.has(message.id))
	])
}
