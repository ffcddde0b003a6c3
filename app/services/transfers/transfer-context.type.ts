import type { MessagingService } from '@/services/messaging/messaging.type'
import type { SessionContext } from '@/services/session/session-context.type'
import type { Keyring } from '@/services/wallets/keyring'
import type { OwnAddressRecords } from '@/services/wallets/own-address-records'
import type { PublishedAddresses } from '@/services/wallets/published-addresses'

import type { RawTransactions } from './raw-transactions'
import type { TransferWriter } from './storage/transfer-writer'

/** What tracking, history and sending share. */
export interface TransferContext extends SessionContext {
	messaging: MessagingService
	keyring: Keyring
	ownRecords: OwnAddressRecords
	publishedAddresses: PublishedAddresses
	rawTransactions: RawTransactions
	writer: TransferWriter
}
