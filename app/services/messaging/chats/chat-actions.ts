import type { MessagingContext } from '../messaging-context.type'
import type { MessagingService } from '../messaging.type'

import { publishChats, saveChatFields } from './chat-table'

type ChatActions = Pick<
	MessagingService,
	'markChatRead' | 'saveDraft' | 'setChatHidden' | 'setChatPinned'
>

export function createChatActions(context: MessagingContext): ChatActions {
	const { configuration, database } = context

	function changeChat(
		partnerAddress: string,
		fields: { is_pinned: number } | { is_hidden: number }
	): Promise<void> {
		return database.runTransaction(async transaction => {
			await saveChatFields(context, transaction, partnerAddress, fields)
			await publishChats(context, transaction, [partnerAddress])
		})
	}

	return {
		// It publishes no chat, so that a keystroke does not re-render the chat list.
		saveDraft: (partnerAddress, { text, replyToMessageId }) =>
			database.runTransaction(transaction =>
				saveChatFields(context, transaction, partnerAddress, {
					draft_text: text,
					draft_reply_to_id: replyToMessageId
				})
			),
		markChatRead: partnerAddress =>
			database.runTransaction(async transaction => {
				const { changedRowCount } = await transaction.runStatement(
					'UPDATE messages SET is_unread = 0 WHERE partner_address = ? AND is_unread = 1',
					[partnerAddress]
				)
				if (changedRowCount === 0) return
				await saveChatFields(context, transaction, partnerAddress, {
					unread_count: 0
				})
				await publishChats(context, transaction, [partnerAddress])
			}),
		setChatPinned: (partnerAddress, isPinned) =>
			changeChat(partnerAddress, { is_pinned: Number(isPinned) }),
		setChatHidden: (partnerAddress, isHidden) =>
			changeChat(partnerAddress, {
				is_hidden: Number(
					isHidden &&
						partnerAddress !== configuration.assistantAddress
				)
			})
	}
}
