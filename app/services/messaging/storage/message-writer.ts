import type { DatabaseTransaction } from '@/services/database/database.service'

import { assignClaimCards } from './assign-claim-cards'
import { deleteMessages, selectMessage, upsertMessages } from './message-table'
import { getChangedMessage } from './stored-message'
import type { MessageChange, StoredMessage } from './stored-message.type'

type ChangeObserver = (
	transaction: DatabaseTransaction,
	changes: readonly MessageChange[]
) => Promise<void> | void

/** The only writer of messages, so that everything derived from them commits with them. */
export interface MessageWriter {
	/** `observer` runs inside the transaction, after the rows are written. */
	addObserver(observer: ChangeObserver): void
	/** `changes` holds each message at most once. */
	saveChanges(
		transaction: DatabaseTransaction,
		changes: readonly MessageChange[]
	): Promise<void>
	/** Applies `update` to the current row, unless the row is gone or `update` returns its argument. */
	updateMessage(
		transaction: DatabaseTransaction,
		id: string,
		update: (message: StoredMessage) => StoredMessage
	): Promise<void>
}

function getSavedMessages(changes: readonly MessageChange[]): StoredMessage[] {
	return changes.flatMap(change => change.next ?? [])
}

function mergeChanges(changes: readonly MessageChange[]): MessageChange[] {
	const changesById = new Map<string, MessageChange>()
	for (const change of changes) {
		const { id } = getChangedMessage(change)
		const earlier = changesById.get(id)
		changesById.set(
			id,
			earlier && change.next
				? { previous: earlier.previous, next: change.next }
				: change
		)
	}
	return [...changesById.values()]
}

export function createMessageWriter(): MessageWriter {
	const observers: ChangeObserver[] = []

	async function saveChanges(
		transaction: DatabaseTransaction,
		changes: readonly MessageChange[]
	): Promise<void> {
		if (changes.length === 0) return
		await upsertMessages(transaction, getSavedMessages(changes))
		await deleteMessages(
			transaction,
			changes.flatMap(change =>
				change.next === null ? change.previous.id : []
			)
		)
		const cardChanges = await assignClaimCards(
			transaction,
			changes.map(getChangedMessage)
		)
		await upsertMessages(transaction, getSavedMessages(cardChanges))
		const allChanges = mergeChanges([...changes, ...cardChanges])
		for (const observer of observers)
			await observer(transaction, allChanges)
	}

	return {
		addObserver(observer) {
			observers.push(observer)
		},
		saveChanges,
		async updateMessage(transaction, id, update) {
			const previous = await selectMessage(transaction, id)
			if (!previous) return
			const next = update(previous)
			if (next !== previous)
				await saveChanges(transaction, [{ previous, next }])
		}
	}
}
