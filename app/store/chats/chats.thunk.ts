import type { NewChat } from '@/services/messaging/messaging.type'

import { createSessionThunk } from '../thunk'

export const reloadChats = createSessionThunk(({ session }) =>
	session.messaging.reloadChats()
)

export const startChat = createSessionThunk(({ session }, chat: NewChat) =>
	session.messaging.startChat(chat)
)

export const markChatRead = createSessionThunk(
	({ session }, partnerAddress: string) =>
		session.messaging.markChatRead(partnerAddress)
)

export const setChatPinned = createSessionThunk(
	({ session }, partnerAddress: string, isPinned: boolean) =>
		session.messaging.setChatPinned(partnerAddress, isPinned)
)

export const setChatHidden = createSessionThunk(
	({ session }, partnerAddress: string, isHidden: boolean) =>
		session.messaging.setChatHidden(partnerAddress, isHidden)
)
