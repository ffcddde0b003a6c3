import { createTransactionVerifier } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

import { createSerialTask } from '@/services/session/serial-task'
import type { SessionContext } from '@/services/session/session-context.type'

import { createAdmBalanceTracker } from './adm-balance'
import { createLedgerReads } from './adm-ledger'
import { createChainState } from './chain-state'
import { createChatActions } from './chats/chat-actions'
import { createChatHistory } from './chats/chat-history'
import { selectAllChats, updateChangedChats } from './chats/chat-table'
import { createContactActions } from './contacts/contact-actions'
import { createContactBackup } from './contacts/contact-backup'
import { selectAllContacts } from './contacts/contact-table'
import { createMessageCipher } from './contacts/message-cipher'
import { createPublicKeyDirectory } from './contacts/public-key-directory'
import { startPublicKeyRegistration } from './contacts/register-public-key'
import type { MessagingContext } from './messaging-context.type'
import type { MessagingService } from './messaging.type'
import { selectNotificationBaseline } from './notification-baseline'
import { createAttemptLookup } from './outbox/attempt-lookup'
import { createOutboxActions } from './outbox/outbox-actions'
import { createOutboxQueue } from './outbox/outbox-queue'
import { startConfirmationMonitor } from './outbox/start-confirmation-monitor'
import { startOutboxSender } from './outbox/start-outbox-sender'
import { countUnsentMessages } from './storage/message-table'
import { createMessageWriter } from './storage/message-writer'
import { createMessageSync } from './sync/message-sync'
import { createTransactionDecoder } from './sync/transaction-decoder'
import { createTransactionImporter } from './sync/transaction-importer'

function createMessagingContext(
	session: SessionContext,
	onChange: () => void
): MessagingContext {
	const context: MessagingContext = {
		...session,
		chain: createChainState(session),
		writer: createMessageWriter(),
		emitEvent(event) {
			session.emitEvent(event)
			if (
				event.type === 'messaging/chatsChanged' ||
				event.type === 'messaging/restoreProgressed'
			)
				onChange()
		}
	}
	context.writer.addObserver(async (transaction, changes) => {
		await updateChangedChats(context, transaction, changes)
		transaction.addCommitListener(onChange)
	})
	return context
}

export function createMessagingService(
	session: SessionContext
): MessagingService {
	const changeListeners = new Set<() => void>()
	const context = createMessagingContext(session, () =>
		changeListeners.forEach(listener => listener())
	)
	const { chain, configuration, database, emitEvent, keys, relay, scope } =
		context
	const verifyTransaction = createTransactionVerifier(context.crypto)
	const cipher = createMessageCipher(context)
	const directory = createPublicKeyDirectory(context, cipher)
	const balance = createAdmBalanceTracker(context)
	const decodeTransactions = createTransactionDecoder(context, {
		cipher,
		directory,
		verifyTransaction
	})
	const importer = createTransactionImporter(context, {
		balance,
		decodeTransactions,
		directory
	})
	const lookUpAttempts = createAttemptLookup(context, importer)
	const queue = createOutboxQueue(context, balance)
	const backup = createContactBackup(context, importer, queue)

	async function loadStoredState(sql: SqlExecutor): Promise<void> {
		const chats = await selectAllChats(sql, configuration)
		const contacts = await selectAllContacts(sql, configuration)
		emitEvent({ type: 'messaging/loaded', payload: { chats, contacts } })
		await chain.load(sql)
		await balance.load(sql)
		await backup.load(sql)
	}

	const loadTask = createSerialTask(scope, 'load_chats', () =>
		database.runRead(loadStoredState).catch((error: unknown) => {
			emitEvent({ type: 'messaging/loadFailed' })
			throw error
		})
	)

	return {
		start() {
			loadTask.requestRun()
			const sync = createMessageSync(context, importer)
			startOutboxSender(context, { balance, cipher, lookUpAttempts })
			startConfirmationMonitor(context, { lookUpAttempts, sync })
			startPublicKeyRegistration(context)
			relay.subscribeAddress({ coin: 'ADM', address: keys.address })
		},
		reloadChats: loadTask.requestRun,
		...createChatHistory(context),
		...createChatActions(context),
		...createContactActions(context, directory),
		...createOutboxActions(context, { directory, lookUpAttempts, queue }),
		...createLedgerReads(context, verifyTransaction),
		backUpContacts: backup.backUpContacts,
		findPublicKey: directory.findPublicKey,
		getAdmBalance: balance.getBalance,
		refreshAdmBalance: balance.refreshBalance,
		enqueueAdmTransfer: queue.enqueueAdmTransfer,
		enqueueClaim: queue.enqueueClaim,
		enqueueRecord: queue.enqueueRecord,
		releaseClaim: queue.releaseClaim,
		discardHeldClaim: queue.discardHeldClaim,
		countUnsentMessages: () => database.runRead(countUnsentMessages),
		readNotificationBaseline: () =>
			database.runRead(selectNotificationBaseline),
		subscribeToChanges(listener) {
			changeListeners.add(listener)
			return () => changeListeners.delete(listener)
		}
	}
}
