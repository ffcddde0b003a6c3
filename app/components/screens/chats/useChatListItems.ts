import { useMemo } from 'react'

import { useDependencies } from '@/hooks/useDependencies'
import { useKnownBotNames } from '@/hooks/usePartner'
import { useAppSelector } from '@/hooks/useStore'

import type { Chat } from '@/types/chat.type'
import type { MessageSummary } from '@/types/message.type'

import {
	selectMatchingChats,
	selectVisibleChats
} from '@/store/chats/chats.selector'

export type ChatListItem = { key: string } & (
	| { kind: 'section'; section: 'chats' | 'messages' }
	| { kind: 'chat'; chat: Chat }
	| { kind: 'message'; message: MessageSummary }
)

const createChatItem = (chat: Chat): ChatListItem => ({
	kind: 'chat',
	key: chat.partnerAddress,
	chat
})

const createMessageItem = (message: MessageSummary): ChatListItem => ({
	kind: 'message',
	key: message.id,
	message
})

const createSection = (
	section: 'chats' | 'messages',
	items: ChatListItem[]
): ChatListItem[] =>
	items.length > 0
		? [{ kind: 'section', key: section, section }, ...items]
		: []

/** Stands in for the assistant's stored chat until the database has been read. */
const createAssistantChat = (partnerAddress: string): Chat => ({
	partnerAddress,
	isAssistant: true,
	isPinned: true,
	isHidden: false,
	unreadCount: 0,
	lastMessage: null,
	lastActivityMs: 0,
	draftText: ''
})

/** All visible chats or, with a `query`, the matching chats followed by `foundMessages`. */
export function useChatListItems(
	query: string,
	foundMessages: MessageSummary[]
): ChatListItem[] {
	const { assistantAddress } = useDependencies().configuration
	const botNames = useKnownBotNames()
	const chats = useAppSelector(state =>
		query
			? selectMatchingChats(state, query, botNames)
			: selectVisibleChats(state)
	)

	return useMemo(() => {
		if (query)
			return [
				...createSection('chats', chats.map(createChatItem)),
				...createSection(
					'messages',
					foundMessages.map(createMessageItem)
				)
			]
		return (
			chats.length > 0 ? chats : [createAssistantChat(assistantAddress)]
		).map(createChatItem)
	}, [assistantAddress, chats, foundMessages, query])
}
