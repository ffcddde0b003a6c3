import type { SqlExecutor } from '@/types/storage.type'

interface MessagingState {
	/** The last result of the `balance` query. */
	balance: { confirmed: string; height: number; syncedAtMs: number }
	/** Network time minus device time. */
	clockOffsetMs: number
	/** The height at the first sync. Messages up to it are never marked unread. */
	restoreHeight: number
	/** The greatest height that any relay has served. It never decreases. */
	syncedHeight: number
	/** The height of the latest sync. Unlike `syncedHeight`, it recovers from a false report. */
	lastReadHeight: number
	isContactListRead: true
	isPublicKeyOnChain: true
}

export async function selectState<Name extends keyof MessagingState>(
	sql: SqlExecutor,
	name: Name
): Promise<MessagingState[Name] | null> {
	const [row] = await sql.selectRows<{ value_json: string }>(
		'SELECT value_json FROM messaging_state WHERE name = ?',
		[name]
	)
	return row ? (JSON.parse(row.value_json) as MessagingState[Name]) : null
}

export async function saveState<Name extends keyof MessagingState>(
	sql: SqlExecutor,
	name: Name,
	value: MessagingState[Name]
): Promise<void> {
	await sql.runStatement(
		'INSERT OR REPLACE INTO messaging_state (name, value_json) VALUES (?, ?)',
		[name, JSON.stringify(value)]
	)
}
