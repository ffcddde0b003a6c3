import type { ComponentType } from 'react'

import type { RouteTable } from './route.type'

export type ChatParamList = {
	Chat: { address: string; messageId?: string }
	/** `uri` is an ADM address or URI that prefills the form. */
	NewChat: { uri?: string } | undefined
	MyQr: undefined
}

export const ChatsTab: ComponentType = () => null

export const CHAT_ROUTES: Partial<RouteTable<ChatParamList>> = {}
