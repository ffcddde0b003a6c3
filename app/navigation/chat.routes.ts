import ChatOptions from '@/components/screens/chat-options/ChatOptions'
import Chat from '@/components/screens/chat/Chat'
import MyQr from '@/components/screens/my-qr/MyQr'
import NewChat from '@/components/screens/new-chat/NewChat'
import VerifyKey from '@/components/screens/verify-key/VerifyKey'

import type { RouteTable } from './route.type'

export { default as ChatsTab } from '@/components/screens/chats/Chats'

export type ChatParamList = {
	/** With `messageId`, the chat opens at that message. */
	Chat: { address: string; messageId?: string }
	/** `uri` is an ADM address or URI that prefills the form. */
	NewChat: { uri?: string } | undefined
	MyQr: undefined
	ChatOptions: { address: string }
	VerifyKey: { address: string }
}

export const CHAT_ROUTES: RouteTable<ChatParamList> = {
	Chat,
	NewChat,
	MyQr,
	ChatOptions,
	VerifyKey
}
