import type { SessionContext } from '@/services/session/session-context.type'

import type { ChainState } from './chain-state'
import type { MessageWriter } from './storage/message-writer'

/** What every part of the messaging service shares. */
export interface MessagingContext extends SessionContext {
	chain: ChainState
	writer: MessageWriter
}
