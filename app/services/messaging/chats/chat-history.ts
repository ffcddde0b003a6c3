import type { DatabaseTransaction } from '@/services/database/database.service'

import type { MessagingContext } from '../messaging-context.type'
import type { MessagingService } from '../messaging.type'
import { selectMessage, selectMessagesIn } from '../storage/message-table'
import {
	getChangedMessage,
	getTargetId,
	isCommand,
	isVisible
} from '../storage/stored-message'
import type {
	MessageChange,
	StoredMessage
} from '../storage/stored-message.type'

import { selectChats, selectDraft } from './chat-table'
import {
	searchMessages,
	selectCommands,
	selectContinuedPage,
	selectFirstUnreadMessage,
	selectPage
} from './message-pages'
import { createMessageViews } from './message-views'

type ChatHistory = Pick<
	MessagingService,
	'closeChat' | 'continuePage' | 'loadPage' | 'openChat' | 'searchMessages'
>

/** The changed messages, the targets of changed reactions, and the replies to changed messages. */
async function selectAffectedMessages(
	transaction: DatabaseTransaction,
	changes: readonly MessageChange[]
): Promise<StoredMessage[]> {
	const changedMessages = changes.map(getChangedMessage)
	const reactions = changedMessages.filter(
		message => message.content.kind === 'reaction'
	)
	const messages = [
		...changes.flatMap(change => change.next ?? []),
		...(await selectMessagesIn(
			transaction,
			'transaction_id',
			reactions.flatMap(reaction => getTargetId(reaction) ?? [])
		)),
		...(await selectMessagesIn(
			transaction,
			'target_id',
			changedMessages.flatMap(
				message => message.signed?.transactionId ?? []
			)
		))
	]
	return [...new Map(messages.map(message => [message.id, message])).values()]
}

/**
 * Pages are emitted while the database is held, as changes are, so the store
 * receives both in the order in which they happened.
 */
export function createChatHistory(context: MessagingContext): ChatHistory {
	const { configuration, database, emitEvent, writer } = context
	// A navigation stack can hold two screens of one chat.
	const openCounts = new Map<string, number>()

	async function publishChanges(
		transaction: DatabaseTransaction,
		partnerAddress: string,
		changes: readonly MessageChange[]
	): Promise<void> {
		const affectedMessages = await selectAffectedMessages(
			transaction,
			changes
		)
		const visibleMessages = affectedMessages.filter(
			message =>
				message.partnerAddress === partnerAddress && isVisible(message)
		)
		const payload = {
			partnerAddress,
			messages: await createMessageViews(transaction, visibleMessages),
			removedIds: changes.flatMap(({ previous, next }) =>
				previous && !(next && isVisible(next)) ? previous.id : []
			),
			commands: changes.map(getChangedMessage).some(isCommand)
				? await selectCommands(transaction, partnerAddress)
				: undefined
		}
		transaction.addCommitListener(() =>
			emitEvent({ type: 'messaging/messagesChanged', payload })
		)
	}

	writer.addObserver(async (transaction, changes) => {
		for (const partnerAddress of openCounts.keys()) {
			const chatChanges = changes.filter(
				change =>
					getChangedMessage(change).partnerAddress === partnerAddress
			)
			if (chatChanges.length > 0)
				await publishChanges(transaction, partnerAddress, chatChanges)
		}
	})

	return {
		openChat: (partnerAddress, messageId) =>
			database.runRead(async sql => {
				const firstUnreadMessage = await selectFirstUnreadMessage(
					sql,
					partnerAddress
				)
				const anchor = messageId
					? await selectMessage(sql, messageId)
					: firstUnreadMessage
				const payload = {
					partnerAddress,
					page: await selectPage(sql, partnerAddress, anchor),
					firstUnreadMessageId: firstUnreadMessage?.id ?? null,
					draft: await selectDraft(sql, partnerAddress),
					commands: await selectCommands(sql, partnerAddress)
				}
				openCounts.set(
					partnerAddress,
					(openCounts.get(partnerAddress) ?? 0) + 1
				)
				emitEvent({ type: 'messaging/chatOpened', payload })
			}),
		closeChat: partnerAddress =>
			database.runRead(async sql => {
				const openCount = (openCounts.get(partnerAddress) ?? 0) - 1
				if (openCount > 0) {
					openCounts.set(partnerAddress, openCount)
				} else {
					openCounts.delete(partnerAddress)
					emitEvent({
						type: 'messaging/chatClosed',
						payload: { partnerAddress }
					})
				}
				// The chat list learns of the draft only now.
				emitEvent({
					type: 'messaging/chatsChanged',
					payload: await selectChats(sql, configuration, [
						partnerAddress
					])
				})
			}),
		continuePage: (partnerAddress, continuation) =>
			database.runRead(async sql => {
				const page = await selectContinuedPage(
					sql,
					partnerAddress,
					continuation
				)
				emitEvent({
					type: 'messaging/pageLoaded',
					payload: { partnerAddress, page, continuation }
				})
			}),
		loadPage: (partnerAddress, messageId) =>
			database.runRead(async sql => {
				const page = await selectPage(
					sql,
					partnerAddress,
					messageId ? await selectMessage(sql, messageId) : null
				)
				emitEvent({
					type: 'messaging/pageLoaded',
					payload: { partnerAddress, page, continuation: null }
				})
			}),
		searchMessages: query =>
			database.runRead(sql => searchMessages(sql, query))
	}
}
