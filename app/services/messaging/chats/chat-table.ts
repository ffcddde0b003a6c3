import type { Chat } from '@/types/chat.type'
import type { BuildConfiguration } from '@/types/dependencies.type'
import type { Draft } from '@/types/message.type'
import type { SqlExecutor } from '@/types/storage.type'

import type { DatabaseTransaction } from '@/services/database/database.service'

import type { MessagingContext } from '../messaging-context.type'
import {
	JSON_LIST,
	parseMessageRow,
	selectMessage
} from '../storage/message-table'
import { getChangedMessage, isVisible } from '../storage/stored-message'
import type {
	MessageChange,
	StoredMessage
} from '../storage/stored-message.type'

import { createMessageSummary } from './message-views'

const CHAT_QUERY =
	'SELECT chats.*, message_json FROM chats LEFT JOIN messages ON messages.id = last_message_id'

interface ChatFields {
	unread_count: number
	is_pinned: number
	is_hidden: number
	draft_text: string
	draft_reply_to_id: string | null
}

interface ChatRow extends ChatFields {
	partner_address: string
	created_at_ms: number
	message_json: string | null
}

function createChat(
	configuration: BuildConfiguration,
	partnerAddress: string,
	row?: ChatRow
): Chat {
	const isAssistant = partnerAddress === configuration.assistantAddress
	const lastMessage = row?.message_json
		? createMessageSummary(
				parseMessageRow({
					message_json: row.message_json,
					is_unread: 0
				})
			)
		: null
	return {
		partnerAddress,
		isAssistant,
		isPinned: isAssistant || row?.is_pinned === 1,
		isHidden: row?.is_hidden === 1,
		unreadCount: row?.unread_count ?? 0,
		lastMessage,
		lastActivityMs: lastMessage?.timeMs ?? row?.created_at_ms ?? 0,
		draftText: row?.draft_text ?? ''
	}
}

export async function selectAllChats(
	sql: SqlExecutor,
	configuration: BuildConfiguration
): Promise<Chat[]> {
	const rows = await sql.selectRows<ChatRow>(CHAT_QUERY)
	const chats = rows.map(row =>
		createChat(configuration, row.partner_address, row)
	)
	return chats.some(chat => chat.isAssistant)
		? chats
		: [createChat(configuration, configuration.assistantAddress), ...chats]
}

export async function selectChats(
	sql: SqlExecutor,
	configuration: BuildConfiguration,
	addresses: readonly string[]
): Promise<Chat[]> {
	const rows = await sql.selectRows<ChatRow>(
		`${CHAT_QUERY} WHERE chats.partner_address IN ${JSON_LIST}`,
		[JSON.stringify(addresses)]
	)
	return rows.map(row => createChat(configuration, row.partner_address, row))
}

export async function publishChats(
	{ configuration, emitEvent }: MessagingContext,
	transaction: DatabaseTransaction,
	addresses: readonly string[]
): Promise<void> {
	const chats = await selectChats(transaction, configuration, addresses)
	transaction.addCommitListener(() =>
		emitEvent({ type: 'messaging/chatsChanged', payload: chats })
	)
}

export async function selectDraft(
	sql: SqlExecutor,
	partnerAddress: string
): Promise<Draft> {
	const [row] = await sql.selectRows<ChatFields>(
		'SELECT * FROM chats WHERE partner_address = ?',
		[partnerAddress]
	)
	const quotedMessage = row?.draft_reply_to_id
		? await selectMessage(sql, row.draft_reply_to_id)
		: null
	return {
		text: row?.draft_text ?? '',
		replyTo: quotedMessage && createMessageSummary(quotedMessage)
	}
}

export async function selectHiddenAddresses(
	sql: SqlExecutor
): Promise<string[]> {
	const rows = await sql.selectRows<{ partner_address: string }>(
		'SELECT partner_address FROM chats WHERE is_hidden = 1'
	)
	return rows.map(row => row.partner_address)
}

/** Creates the chat if it does not exist. */
export async function saveChatFields(
	{ chain }: MessagingContext,
	sql: SqlExecutor,
	partnerAddress: string,
	fields: Partial<ChatFields>
): Promise<void> {
	const columns = Object.keys(fields)
	await sql.runStatement(
		`INSERT INTO chats (partner_address, created_at_ms, ${columns.join(', ')})
		VALUES (?, ?, ${columns.map(() => '?').join(', ')})
		ON CONFLICT (partner_address) DO UPDATE SET ${columns.map(column => `${column} = excluded.${column}`).join(', ')}`,
		[partnerAddress, chain.estimateTimeMs(), ...Object.values(fields)]
	)
}

function countUnread(message: StoredMessage | null): number {
	return message?.isUnread && isVisible(message) ? 1 : 0
}

/** Keeps `last_message_id` and `unread_count` current without reading a chat's history. */
export async function updateChangedChats(
	context: MessagingContext,
	transaction: DatabaseTransaction,
	changes: readonly MessageChange[]
): Promise<void> {
	const unreadDeltas = new Map<string, number>()
	for (const change of changes) {
		const { previous, next } = change
		if (![previous, next].some(message => message && isVisible(message)))
			continue
		const { partnerAddress } = getChangedMessage(change)
		unreadDeltas.set(
			partnerAddress,
			(unreadDeltas.get(partnerAddress) ?? 0) +
				countUnread(next) -
				countUnread(previous)
		)
	}
	if (unreadDeltas.size === 0) return
	await transaction.runStatement(
		`INSERT INTO chats (partner_address, created_at_ms, unread_count, last_message_id)
		SELECT delta.key, ?, delta.value, (
			SELECT messages.id FROM messages WHERE partner_address = delta.key AND is_visible = 1 ORDER BY sort_key DESC LIMIT 1
		) FROM json_each(?) AS delta WHERE true
		ON CONFLICT (partner_address) DO UPDATE SET
			unread_count = unread_count + excluded.unread_count,
			last_message_id = excluded.last_message_id`,
		[
			context.chain.estimateTimeMs(),
			JSON.stringify(Object.fromEntries(unreadDeltas))
		]
	)
	await publishChats(context, transaction, [...unreadDeltas.keys()])
}
