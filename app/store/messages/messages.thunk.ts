import type { Draft } from '@/types/message.type'

import type { ReactionOrder } from '@/services/messaging/messaging.type'

import { type SessionThunkApi, createSessionThunk } from '../thunk'

import { selectDraft, selectOpenChat } from './messages.selector'
import { messagesSlice } from './messages.slice'

function saveStoredDraft(
	{ getState, session }: SessionThunkApi,
	partnerAddress: string
): Promise<void> {
	const { replyTo, text } = selectDraft(getState(), partnerAddress)
	return session.messaging.saveDraft(partnerAddress, {
		text,
		replyToMessageId: replyTo?.id ?? null
	})
}

async function showLatestPage(
	{ getState, session }: SessionThunkApi,
	partnerAddress: string
): Promise<void> {
	if (selectOpenChat(getState(), partnerAddress)?.newerCursor)
		await session.messaging.loadPage(partnerAddress)
}

export const openChat = createSessionThunk(
	({ session }, partnerAddress: string, messageId?: string) =>
		session.messaging.openChat(partnerAddress, messageId)
)

export const closeChat = createSessionThunk(
	({ session }, partnerAddress: string) =>
		session.messaging.closeChat(partnerAddress)
)

/** Does nothing at the end of the chat. */
export const loadMoreMessages = createSessionThunk(
	async (
		{ getState, session },
		partnerAddress: string,
		direction: 'older' | 'newer'
	) => {
		const chat = selectOpenChat(getState(), partnerAddress)
		const cursor =
			direction === 'older' ? chat?.olderCursor : chat?.newerCursor
		if (cursor)
			await session.messaging.continuePage(partnerAddress, {
				direction,
				cursor
			})
	}
)

/** Loads the page around `messageId`, unless that message is loaded. */
export const loadMessagesAround = createSessionThunk(
	async (
		{ getState, session },
		partnerAddress: string,
		messageId: string
	) => {
		const isLoaded = selectOpenChat(
			getState(),
			partnerAddress
		)?.messages.some(message => message.id === messageId)
		if (!isLoaded)
			await session.messaging.loadPage(partnerAddress, messageId)
	}
)

export const loadLatestMessages = createSessionThunk(showLatestPage)

/** Updates the store at once, then the database. */
export const changeDraft = createSessionThunk(
	(api, partnerAddress: string, fields: Partial<Draft>) => {
		const draft = {
			...selectDraft(api.getState(), partnerAddress),
			...fields
		}
		api.dispatch(messagesSlice.actions.setDraft({ partnerAddress, draft }))
		return saveStoredDraft(api, partnerAddress)
	}
)

/** The draft clears once the message is committed; a rejection keeps it. */
export const sendDraft = createSessionThunk(
	async (api, partnerAddress: string) => {
		const { context, messaging } = api.session
		const { replyTo, text } = selectDraft(api.getState(), partnerAddress)
		const messageId = await messaging.sendText({
			partnerAddress,
			text,
			replyToMessageId: replyTo?.id,
			isDraft: true
		})
		// The message is queued, so a later failure must not look like a failed send.
		context.scope.runInBackground('finish_sending', async () => {
			await saveStoredDraft(api, partnerAddress)
			await showLatestPage(api, partnerAddress)
		})
		return messageId
	}
)

/** Sends `text` and leaves the draft as it is. Resolves to the message's id. */
export const sendText = createSessionThunk(
	({ session }, partnerAddress: string, text: string) =>
		session.messaging.sendText({ partnerAddress, text })
)

export const sendReaction = createSessionThunk(
	({ session }, order: ReactionOrder) => session.messaging.sendReaction(order)
)

export const retryMessage = createSessionThunk(
	({ session }, messageId: string) =>
		session.messaging.retryMessage(messageId)
)

export const deleteMessage = createSessionThunk(
	({ session }, messageId: string) =>
		session.messaging.deleteMessage(messageId)
)

export const searchMessages = createSessionThunk(
	({ session }, text: string, offset?: number) =>
		session.messaging.searchMessages({ text, offset })
)
