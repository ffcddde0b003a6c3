import { bytesToHex } from '@noble/hashes/utils.js'
import { Mutex } from 'async-mutex'

import type { AppDependencies } from '@/types/dependencies.type'

import { openDatabase } from '@/services/database/open-database'
import {
	type FormDraftService,
	createFormDraftService
} from '@/services/form-drafts/form-draft.service'
import { createMessagingService } from '@/services/messaging/messaging.service'
import type { MessagingService } from '@/services/messaging/messaging.type'
import {
	type ManagedRelayClient,
	createRelayClient
} from '@/services/relay/relay-client.service'
import {
	type RelayRanking,
	createRelayRanking
} from '@/services/relay/relay-ranking'
import type { ServiceEvent, ServiceHost } from '@/services/service-host.type'
import { createWalletService } from '@/services/wallets/wallets.service'
import type { WalletService } from '@/services/wallets/wallets.type'

import { SessionClosedError } from './session-closed.error'
import type { AccountKeys, SessionContext } from './session-context.type'
import { createSessionScope } from './session-scope'

/** The services of one unlocked account. */
export interface Session {
	context: SessionContext
	relay: ManagedRelayClient
	messaging: MessagingService
	wallets: WalletService
	formDrafts: FormDraftService
}

export interface SessionManager {
	/** Opens the database and starts the services. Takes ownership of `keys`. */
	openSession(keys: AccountKeys): Promise<void>
	/** Stops the services, closes the database and zeroes the keys. */
	closeSession(): Promise<void>
	/** Throws `SessionClosedError` while the app is locked. */
	getSession(): Session
	hasSession(): boolean
}

async function createSession(
	dependencies: AppDependencies,
	host: ServiceHost,
	keys: AccountKeys,
	ranking: RelayRanking
): Promise<Session> {
	const database = await openDatabase(dependencies.databaseStorage, keys.seed)
	const scope = createSessionScope(dependencies)
	const emitEvent = (event: ServiceEvent): void => {
		if (!scope.isClosed()) host.emitEvent(event)
	}
	const relay = createRelayClient({
		dependencies,
		scope,
		preferences: host.nodePreferences,
		ranking,
		emitEvent
	})
	const { appState, clock, configuration, crypto, fetch, logger } =
		dependencies
	const context = {
		appState,
		clock,
		configuration,
		crypto,
		fetch,
		logger,
		keys,
		database,
		relay,
		scope,
		emitEvent
	}
	const messaging = createMessagingService(context)
	const wallets = createWalletService(
		context,
		messaging,
		host.walletPreferences
	)
	const formDrafts = createFormDraftService(database)
	return { context, relay, messaging, wallets, formDrafts }
}

export function createSessionManager(
	dependencies: AppDependencies,
	host: ServiceHost
): SessionManager {
	// Opening waits for closing, so that one database connection exists at a time.
	const mutex = new Mutex()
	const relayRanking = createRelayRanking(
		dependencies.clock,
		dependencies.configuration.relayUrls
	)
	let session: Session | null = null

	async function stopSession(): Promise<void> {
		if (!session) return
		const { scope, database, keys } = session.context
		session = null
		scope.close()
		host.emitEvent({ type: 'session/closed' })
		try {
			await database.close()
		} finally {
			keys.seed.fill(0)
			keys.secretKey.fill(0)
		}
	}

	async function startSession(keys: AccountKeys): Promise<void> {
		await stopSession()
		session = await createSession(dependencies, host, keys, relayRanking)
		host.emitEvent({
			type: 'session/opened',
			payload: {
				address: keys.address,
				publicKey: bytesToHex(keys.publicKey)
			}
		})
		session.messaging.start()
		session.wallets.start()
		session.relay.start()
	}

	return {
		openSession: keys => mutex.runExclusive(() => startSession(keys)),
		closeSession: () => mutex.runExclusive(stopSession),
		getSession() {
			if (!session) throw new SessionClosedError()
			return session
		},
		hasSession: () => session !== null
	}
}
