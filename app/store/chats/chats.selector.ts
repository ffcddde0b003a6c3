import { createSelector } from '@reduxjs/toolkit'
import { normalizeSearchText } from '@sealpost/core'

import type { Chat, RestoreProgress } from '@/types/chat.type'

import type { RootState } from '../root.reducer'

import type { ChatsState } from './chats.slice'

function compareChats(first: Chat, second: Chat): number {
	return (
		Number(second.isAssistant) - Number(first.isAssistant) ||
		Number(second.isPinned) - Number(first.isPinned) ||
		second.lastActivityMs - first.lastActivityMs ||
		(first.partnerAddress < second.partnerAddress ? -1 : 1)
	)
}

const selectSortedChats = createSelector(
	[(state: RootState) => state.chats.chatsByAddress],
	chatsByAddress => Object.values(chatsByAddress).sort(compareChats)
)

/** The assistant, then pinned chats, then the rest by last activity. */
export const selectVisibleChats = createSelector([selectSortedChats], chats =>
	chats.filter(chat => !chat.isHidden)
)

export const selectHiddenChats = createSelector([selectSortedChats], chats =>
	chats.filter(chat => chat.isHidden)
)

export const selectUnreadTotal = createSelector([selectVisibleChats], chats =>
	chats.reduce((total, chat) => total + chat.unreadCount, 0)
)

/**
 * Visible chats whose name or address contains `query`. `defaultNames` holds the
 * translated names, by address, of bots that have no nickname.
 */
export const selectMatchingChats = createSelector(
	[
		selectVisibleChats,
		(state: RootState) => state.contacts.contactsByAddress,
		(_state: RootState, query: string) => query,
		(
			_state: RootState,
			_query: string,
			defaultNames?: Readonly<Record<string, string>>
		) => defaultNames
	],
	(chats, contactsByAddress, query, defaultNames) => {
		const normalizedQuery = normalizeSearchText(query)
		return chats.filter(({ partnerAddress }) => {
			const name =
				contactsByAddress[partnerAddress]?.nickname ??
				defaultNames?.[partnerAddress] ??
				''
			return [name, partnerAddress].some(text =>
				normalizeSearchText(text).includes(normalizedQuery)
			)
		})
	}
)

export function selectChat(
	state: RootState,
	partnerAddress: string
): Chat | undefined {
	return state.chats.chatsByAddress[partnerAddress]
}

export function selectChatsLoadStatus(
	state: RootState
): ChatsState['loadStatus'] {
	return state.chats.loadStatus
}

export function selectRestoreProgress(
	state: RootState
): RestoreProgress | null {
	return state.chats.restoreProgress
}
