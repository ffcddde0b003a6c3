import type { SqlExecutor, SqlValue } from '@/types/storage.type'

import { createSearchTokens } from './search-tokens'
import {
	NO_PARTNER,
	getSortKey,
	getTargetId,
	isCommand,
	isVisible
} from './stored-message'
import type { StoredMessage } from './stored-message.type'

/** Keeps a statement below SQLite's limit of 32,766 parameters. */
const MAX_ROWS_PER_STATEMENT = 200

/** The right side of `IN` for one parameter that holds a JSON array. */
export const JSON_LIST = '(SELECT value FROM json_each(?))'

const COLUMNS: Record<string, (message: StoredMessage) => SqlValue> = {
	id: message => message.id,
	partner_address: message => message.partnerAddress,
	status: message => message.status,
	sort_key: getSortKey,
	time_ms: message => message.timeMs,
	transaction_id: message => message.signed?.transactionId ?? null,
	height: message => message.height,
	timestamp: message => message.signed?.timestamp ?? null,
	target_id: getTargetId,
	claim_hash: ({ content }) =>
		content.kind === 'transfer_claim' ? content.hash : null,
	replaces_hash: ({ content }) =>
		content.kind === 'transfer_claim'
			? (content.replacesHash ?? null)
			: null,
	record_key: ({ content }) =>
		content.kind === 'record' ? content.key : null,
	search_tokens: message => createSearchTokens(message.content),
	is_visible: message => Number(isVisible(message)),
	is_command: message => Number(isCommand(message)),
	is_encrypted: message => Number(message.encryptedContent !== undefined),
	is_unsent: ({ outbox, partnerAddress, status }) =>
		Number(
			outbox !== null &&
				partnerAddress !== NO_PARTNER &&
				status !== 'confirmed'
		),
	// `isUnread` lives in its column alone, so that one statement marks a chat as read.
	message_json: message =>
		JSON.stringify({ ...message, isUnread: undefined }),
	is_unread: message => Number(message.isUnread && isVisible(message))
}
const COLUMN_NAMES = Object.keys(COLUMNS)
const ROW_PLACEHOLDER = `(${COLUMN_NAMES.map(() => '?').join(', ')})`
const COLUMN_UPDATES = COLUMN_NAMES.filter(name => name !== 'id')
	.map(name => `${name} = excluded.${name}`)
	.join(', ')

export interface MessageRow {
	message_json: string
	is_unread: number
}

export function parseMessageRow(row: MessageRow): StoredMessage {
	return {
		...(JSON.parse(row.message_json) as StoredMessage),
		isUnread: row.is_unread === 1
	}
}

export async function upsertMessages(
	sql: SqlExecutor,
	messages: readonly StoredMessage[]
): Promise<void> {
	for (
		let index = 0;
		index < messages.length;
		index += MAX_ROWS_PER_STATEMENT
	) {
		const batch = messages.slice(index, index + MAX_ROWS_PER_STATEMENT)
		await sql.runStatement(
			`INSERT INTO messages (${COLUMN_NAMES.join(', ')})
			VALUES ${batch.map(() => ROW_PLACEHOLDER).join(', ')}
			ON CONFLICT (id) DO UPDATE SET ${COLUMN_UPDATES}`,
			batch.flatMap(message =>
				Object.values(COLUMNS).map(getValue => getValue(message))
			)
		)
	}
}

export async function deleteMessages(
	sql: SqlExecutor,
	ids: readonly string[]
): Promise<void> {
	if (ids.length === 0) return
	const parameters = [JSON.stringify(ids)]
	await sql.runStatement(
		`DELETE FROM messages WHERE id IN ${JSON_LIST}`,
		parameters
	)
	await sql.runStatement(
		`DELETE FROM attempts WHERE message_id IN ${JSON_LIST}`,
		parameters
	)
}

/** `clause` follows `FROM messages` and is always a constant. */
export async function selectMessages(
	sql: SqlExecutor,
	clause: string,
	parameters: readonly SqlValue[] = []
): Promise<StoredMessage[]> {
	const rows = await sql.selectRows<MessageRow>(
		`SELECT message_json, is_unread FROM messages ${clause}`,
		parameters
	)
	return rows.map(parseMessageRow)
}

export async function selectMessage(
	sql: SqlExecutor,
	id: string
): Promise<StoredMessage | null> {
	const [message] = await selectMessages(sql, 'WHERE id = ?', [id])
	return message ?? null
}

export async function selectMessagesIn(
	sql: SqlExecutor,
	column:
		'id' | 'transaction_id' | 'target_id' | 'claim_hash' | 'replaces_hash',
	values: readonly string[]
): Promise<StoredMessage[]> {
	if (values.length === 0) return []
	return selectMessages(sql, `WHERE ${column} IN ${JSON_LIST}`, [
		JSON.stringify(values)
	])
}

/** In chat order, so the unsigned messages come last, in the order of their sequence numbers. */
export function selectPendingMessages(
	sql: SqlExecutor
): Promise<StoredMessage[]> {
	return selectMessages(sql, "WHERE status = 'pending' ORDER BY sort_key")
}

export function selectConfirmedMessages(
	sql: SqlExecutor,
	range: { fromHeight: number; toHeight: number }
): Promise<StoredMessage[]> {
	return selectMessages(sql, 'WHERE height BETWEEN ? AND ?', [
		range.fromHeight,
		range.toHeight
	])
}

/** Counts this device's queued, pending and failed messages, which the chain cannot restore. */
export async function countUnsentMessages(sql: SqlExecutor): Promise<number> {
	const [row] = await sql.selectRows<{ count: number }>(
		'SELECT COUNT(*) AS count FROM messages WHERE is_unsent = 1'
	)
	return row?.count ?? 0
}
