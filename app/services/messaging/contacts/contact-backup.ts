import {
	AdamantError,
	CONTACT_LIST_RECORD_KEY,
	type ContactList,
	decryptContactList,
	encryptContactList,
	getContactNames,
	mergeContactNames,
	normalizeAddress
} from '@sealpost/core'

import type { ContactBackupStatus } from '@/types/chat.type'
import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'
import { createSerialTask } from '@/services/session/serial-task'

import type { MessagingContext } from '../messaging-context.type'
import { MessagingError } from '../messaging.error'
import type { OutboxQueue } from '../outbox/outbox-queue'
import { selectMessages } from '../storage/message-table'
import { saveState, selectState } from '../storage/state-table'
import type { StoredMessage } from '../storage/stored-message.type'
import type { TransactionImporter } from '../sync/transaction-importer'

import { mergeBackedUpNicknames, selectAllContacts } from './contact-table'

/** How many of the newest records are tried before the list counts as absent. */
const MAX_CANDIDATE_COUNT = 5

export interface ContactBackup {
	load(sql: SqlExecutor): Promise<void>
	backUpContacts(): Promise<void>
}

function selectRecords(sql: SqlExecutor): Promise<StoredMessage[]> {
	return selectMessages(
		sql,
		'WHERE record_key = ? ORDER BY sort_key DESC LIMIT ?',
		[CONTACT_LIST_RECORD_KEY, MAX_CANDIDATE_COUNT]
	)
}

function selectConfirmedRecords(sql: SqlExecutor): Promise<StoredMessage[]> {
	return selectMessages(
		sql,
		'WHERE record_key = ? AND height IS NOT NULL ORDER BY sort_key DESC LIMIT ?',
		[CONTACT_LIST_RECORD_KEY, MAX_CANDIDATE_COUNT]
	)
}

function getBackupStatus([
	newestRecord
]: readonly StoredMessage[]): ContactBackupStatus {
	return !newestRecord || newestRecord.status === 'confirmed'
		? 'idle'
		: newestRecord.status
}

function getNamesByAddress(
	contactList: ContactList
): Record<string, string | null> {
	const names = getContactNames(contactList)
	const addresses = Object.keys(contactList).filter(
		address => normalizeAddress('ADM', address) === address
	)
	return Object.fromEntries(
		addresses.map(address => [address, names[address] ?? null])
	)
}

/** Keeps nicknames in step with the account's encrypted contact list on the chain. */
export function createContactBackup(
	context: MessagingContext,
	importer: TransactionImporter,
	queue: OutboxQueue
): ContactBackup {
	const {
		configuration,
		crypto,
		database,
		emitEvent,
		keys,
		logger,
		relay,
		scope,
		writer
	} = context

	function decryptNewestList(records: readonly StoredMessage[]): ContactList {
		for (const { content } of records) {
			if (content.kind !== 'record') continue
			try {
				return decryptContactList({
					value: content.value,
					secretKey: keys.secretKey
				})
			} catch (error) {
				if (!(error instanceof AdamantError)) throw error
				logger.logWarning('contact_list_dropped', {
					reason: error.code
				})
			}
		}
		return {}
	}

	function encryptList(contactList: ContactList): string {
		try {
			return encryptContactList({
				contactList,
				secretKey: keys.secretKey,
				getRandomBytes: byteCount => crypto.getRandomBytes(byteCount)
			})
		} catch (error) {
			if (error instanceof AdamantError)
				throw new MessagingError(
					'contact_list_too_large',
					error.message
				)
			throw error
		}
	}

	async function applyConfirmedList(
		transaction: DatabaseTransaction
	): Promise<void> {
		const records = await selectConfirmedRecords(transaction)
		const names = getNamesByAddress(decryptNewestList(records))
		await mergeBackedUpNicknames(transaction, names, {
			isOwnList: Boolean(records[0]?.outbox)
		})
		const contacts = await selectAllContacts(transaction, configuration)
		const status = getBackupStatus(await selectRecords(transaction))
		transaction.addCommitListener(() => {
			emitEvent({ type: 'messaging/contactsChanged', payload: contacts })
			emitEvent({
				type: 'messaging/backupStatusChanged',
				payload: status
			})
		})
	}

	async function importRecords(): Promise<void> {
		const { transactions } = await relay.sendQuery('ADM', 'state_records', {
			address: keys.address,
			key: CONTACT_LIST_RECORD_KEY
		})
		await importer.importTransactions(
			transactions.slice(0, MAX_CANDIDATE_COUNT)
		)
	}

	async function enqueueMergedList(
		transaction: DatabaseTransaction
	): Promise<void> {
		const contacts = await selectAllContacts(transaction, configuration)
		const changedNames = contacts
			.filter(contact => !contact.isBackedUp)
			.map(contact => [contact.address, contact.nickname ?? ''] as const)
		const records = await selectRecords(transaction)
		const pendingRecords = records.filter(
			record => record.status === 'pending'
		)
		const newestList = decryptNewestList([
			...pendingRecords,
			...(await selectConfirmedRecords(transaction))
		])
		const mergedList = mergeContactNames(
			newestList,
			Object.fromEntries(changedNames)
		)
		// A second tap, or a list without changes, must not pay another fee.
		if (JSON.stringify(mergedList) === JSON.stringify(newestList)) return
		await queue.enqueueRecord(transaction, {
			key: CONTACT_LIST_RECORD_KEY,
			value: encryptList(mergedList)
		})
	}

	// The history sync also delivers the list, but in a long history only after a while.
	const firstReadTask = createSerialTask(
		scope,
		'read_contact_list',
		async () => {
			if (
				await database.runRead(sql =>
					selectState(sql, 'isContactListRead')
				)
			)
				return
			if (!relay.isNetworkReachable('ADM')) return
			await importRecords()
			await database.runTransaction(transaction =>
				saveState(transaction, 'isContactListRead', true)
			)
		}
	)
	relay.addListener('resync', ({ network }) => {
		if (network === 'ADM') firstReadTask.requestRun()
	})
	writer.addObserver(async (transaction, changes) => {
		const isListChanged = changes.some(
			({ next }) =>
				next?.content.kind === 'record' &&
				next.content.key === CONTACT_LIST_RECORD_KEY
		)
		if (isListChanged) await applyConfirmedList(transaction)
	})

	return {
		async load(sql) {
			emitEvent({
				type: 'messaging/backupStatusChanged',
				payload: getBackupStatus(await selectRecords(sql))
			})
		},
		async backUpContacts() {
			// Each write replaces the whole list, so it must follow a successful read.
			await importRecords()
			await queue.runPaidTransaction(enqueueMergedList)
		}
	}
}
