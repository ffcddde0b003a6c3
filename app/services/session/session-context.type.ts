import type { AppDependencies } from '@/types/dependencies.type'

import type { Database } from '@/services/database/database.service'
import type { RelayClient } from '@/services/relay/relay-client.type'
import type { ServiceHost } from '@/services/service-host.type'

import type { SessionScope } from './session-scope'

/** Never enters Redux, navigation parameters or logs. The byte arrays are zeroed on lock. */
export interface AccountKeys {
	passphrase: string
	seed: Uint8Array
	address: string
	publicKey: Uint8Array
	secretKey: Uint8Array
}

/** What the services of one unlocked account share. */
export interface SessionContext extends Pick<
	AppDependencies,
	'appState' | 'clock' | 'configuration' | 'crypto' | 'fetch' | 'logger'
> {
	keys: AccountKeys
	database: Database
	relay: RelayClient
	scope: SessionScope
	/** Discards the event once the session has closed. */
	emitEvent: ServiceHost['emitEvent']
}

export type SessionEvent =
	| {
			type: 'session/opened'
			payload: { address: string; publicKey: string }
	  }
	| { type: 'session/closed' }
