import type { Observable } from '@/types/subscription.type'

import type { MessagingService } from '@/services/messaging/messaging.type'
import type { SessionContext } from '@/services/session/session-context.type'

import type { WalletPreferences, WalletService } from './wallets.type'

export function createWalletService(
	context: SessionContext,
	messaging: MessagingService,
	preferences: Observable<WalletPreferences>
): WalletService {
	return { start: () => void [context, messaging, preferences] }
}
