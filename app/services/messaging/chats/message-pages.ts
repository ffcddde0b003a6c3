import type { MessagePage } from '@/types/message.type'
import type { SqlExecutor } from '@/types/storage.type'

import type { MessageSearchResult, PageContinuation } from '../messaging.type'
import { selectMessages } from '../storage/message-table'
import { createMatchExpression } from '../storage/search-tokens'
import { MAX_SORT_KEY, getSortKey } from '../storage/stored-message'
import type { StoredMessage } from '../storage/stored-message.type'

import { createMessageSummary, createMessageViews } from './message-views'

const PAGE_SIZE = 40
const SEARCH_PAGE_SIZE = 50
/** The command history holds the distinct ones among this many sent commands. */
const RECENT_COMMAND_COUNT = 100

const SLICE_CLAUSES = {
	older: 'sort_key < ? ORDER BY sort_key DESC',
	newer: 'sort_key > ? ORDER BY sort_key',
	fromKey: 'sort_key >= ? ORDER BY sort_key'
}

/** `messages` is newest first; `cursor` is `null` at the end of the chat. */
async function selectSlice(
	sql: SqlExecutor,
	partnerAddress: string,
	kind: keyof typeof SLICE_CLAUSES,
	sortKey: string
): Promise<{ messages: StoredMessage[]; cursor: string | null }> {
	const rows = await selectMessages(
		sql,
		`WHERE partner_address = ? AND is_visible = 1 AND ${SLICE_CLAUSES[kind]} LIMIT ?`,
		[partnerAddress, sortKey, PAGE_SIZE + 1]
	)
	const messages = rows.slice(0, PAGE_SIZE)
	const lastMessage =
		rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined
	return {
		messages: kind === 'older' ? messages : messages.reverse(),
		cursor: lastMessage ? getSortKey(lastMessage) : null
	}
}

/** Only the cursor in the direction of `continuation` is meaningful. */
export async function selectContinuedPage(
	sql: SqlExecutor,
	partnerAddress: string,
	{ cursor, direction }: PageContinuation
): Promise<MessagePage> {
	const slice = await selectSlice(sql, partnerAddress, direction, cursor)
	return {
		messages: await createMessageViews(sql, slice.messages),
		olderCursor: direction === 'older' ? slice.cursor : null,
		newerCursor: direction === 'newer' ? slice.cursor : null
	}
}

/** The messages on both sides of `anchor`, or the latest without one. */
export async function selectPage(
	sql: SqlExecutor,
	partnerAddress: string,
	anchor: StoredMessage | null
): Promise<MessagePage> {
	if (anchor?.partnerAddress !== partnerAddress) {
		return selectContinuedPage(sql, partnerAddress, {
			direction: 'older',
			cursor: MAX_SORT_KEY
		})
	}
	const newer = await selectSlice(
		sql,
		partnerAddress,
		'fromKey',
		getSortKey(anchor)
	)
	const older = await selectSlice(
		sql,
		partnerAddress,
		'older',
		getSortKey(anchor)
	)
	return {
		messages: await createMessageViews(sql, [
			...newer.messages,
			...older.messages
		]),
		olderCursor: older.cursor,
		newerCursor: newer.cursor
	}
}

export async function selectFirstUnreadMessage(
	sql: SqlExecutor,
	partnerAddress: string
): Promise<StoredMessage | null> {
	const [message] = await selectMessages(
		sql,
		'WHERE partner_address = ? AND is_unread = 1 ORDER BY sort_key LIMIT 1',
		[partnerAddress]
	)
	return message ?? null
}

/** Newest first. The history is the sent messages themselves, so a restore rebuilds it. */
export async function selectCommands(
	sql: SqlExecutor,
	partnerAddress: string
): Promise<string[]> {
	const messages = await selectMessages(
		sql,
		'WHERE partner_address = ? AND is_command = 1 ORDER BY sort_key DESC LIMIT ?',
		[partnerAddress, RECENT_COMMAND_COUNT]
	)
	return [
		...new Set(
			messages.flatMap(({ content }) =>
				content.kind === 'text' ? content.text : []
			)
		)
	]
}

export async function searchMessages(
	sql: SqlExecutor,
	{ text, offset = 0 }: { text: string; offset?: number }
): Promise<MessageSearchResult> {
	const expression = createMatchExpression(text)
	if (expression === null) return { messages: [], hasMore: false }
	const rows = await selectMessages(
		sql,
		`WHERE row_id IN (SELECT docid FROM message_search WHERE message_search MATCH ?)
		AND is_visible AND partner_address NOT IN (SELECT partner_address FROM chats WHERE is_hidden = 1)
		ORDER BY time_ms DESC, sort_key DESC LIMIT ? OFFSET ?`,
		[expression, SEARCH_PAGE_SIZE + 1, offset]
	)
	return {
		messages: rows
			.slice(0, SEARCH_PAGE_SIZE)
			.flatMap(message => createMessageSummary(message) ?? []),
		hasMore: rows.length > SEARCH_PAGE_SIZE
	}
}
