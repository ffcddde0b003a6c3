import { createContext, useContext } from 'react'

import type { Message } from '@/types/message.type'

/** The value is stable for the life of the screen, so reading it never re-renders a row. */
export interface ChatActions {
	openActions(messageId: string): void
	openLink(url: string): void
	openTransfer(transferId: string): void
	showMessage(messageId: string): void
	replyToMessage(message: Message): void
	retryMessage(messageId: string): void
}

export const ChatActionsContext = createContext<ChatActions | null>(null)

export function useChatActions(): ChatActions {
	const actions = useContext(ChatActionsContext)
	if (!actions) throw new Error('ChatActionsContext has no provider')
	return actions
}
