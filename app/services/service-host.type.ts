import type { Observable } from '@/types/subscription.type'

import type { AccountEvent, AccountPreferences } from './account/account.type'
import type { MessagingEvent } from './messaging/messaging.type'
import type {
	ConnectionEvent,
	NodePreferences
} from './relay/relay-client.type'
import type { SessionEvent } from './session/session-context.type'
import type { WalletEvent, WalletPreferences } from './wallets/wallets.type'

/** Each event is a serializable Redux action and holds no key. */
export type ServiceEvent =
	AccountEvent | ConnectionEvent | MessagingEvent | SessionEvent | WalletEvent

/** What the store gives the services, which do not import it. */
export interface ServiceHost {
	emitEvent(event: ServiceEvent): void
	/** Removes the persisted Redux state and writes none until the next session opens. */
	clearPersistedState(): Promise<void>
	accountPreferences: Observable<AccountPreferences>
	nodePreferences: Observable<NodePreferences>
	walletPreferences: Observable<WalletPreferences>
}
