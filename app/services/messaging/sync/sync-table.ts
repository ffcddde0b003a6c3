import type { RestoreProgress } from '@/types/chat.type'
import type { SqlExecutor } from '@/types/storage.type'

/** Blocks below a relay's cursor that it has not served yet. */
export interface SyncGap {
	/** `null` for a gap that is not stored yet. */
	id: number | null
	relayUrl: string
	fromHeight: number
	toHeight: number
	mutableFromHeight: number
	totalCount: number
	remainingCount: number
}

export async function selectCursor(
	sql: SqlExecutor,
	relayUrl: string
): Promise<number | null> {
	const [row] = await sql.selectRows<{ height: number }>(
		'SELECT height FROM sync_cursors WHERE relay_url = ?',
		[relayUrl]
	)
	return row?.height ?? null
}

export async function saveCursor(
	sql: SqlExecutor,
	relayUrl: string,
	height: number
): Promise<void> {
	await sql.runStatement(
		'INSERT OR REPLACE INTO sync_cursors (relay_url, height) VALUES (?, ?)',
		[relayUrl, height]
	)
}

/** Makes the next sync read the relay's whole history again. */
export async function deleteRelayProgress(
	sql: SqlExecutor,
	relayUrl: string
): Promise<void> {
	await sql.runStatement('DELETE FROM sync_cursors WHERE relay_url = ?', [
		relayUrl
	])
	await sql.runStatement('DELETE FROM sync_gaps WHERE relay_url = ?', [
		relayUrl
	])
}

/** Newest first. */
export function selectGaps(
	sql: SqlExecutor,
	relayUrl: string
): Promise<SyncGap[]> {
	return sql.selectRows<SyncGap>(
		`SELECT id, relay_url AS relayUrl, from_height AS fromHeight, to_height AS toHeight,
			mutable_from_height AS mutableFromHeight, total_count AS totalCount, remaining_count AS remainingCount
		FROM sync_gaps WHERE relay_url = ? ORDER BY to_height DESC`,
		[relayUrl]
	)
}

/** Removes a gap that no longer holds a block. */
export async function saveGap(sql: SqlExecutor, gap: SyncGap): Promise<void> {
	if (gap.toHeight >= gap.fromHeight) {
		await sql.runStatement(
			`INSERT OR REPLACE INTO sync_gaps (id, relay_url, from_height, to_height, mutable_from_height, total_count, remaining_count)
			VALUES (?, ?, ?, ?, ?, ?, ?)`,
			[
				gap.id,
				gap.relayUrl,
				gap.fromHeight,
				gap.toHeight,
				gap.mutableFromHeight,
				gap.totalCount,
				gap.remainingCount
			]
		)
	} else if (gap.id !== null) {
		await sql.runStatement('DELETE FROM sync_gaps WHERE id = ?', [gap.id])
	}
}

export function calculateProgress(
	gaps: readonly SyncGap[]
): RestoreProgress | null {
	if (gaps.length === 0) return null
	const totalCount = gaps.reduce((total, gap) => total + gap.totalCount, 0)
	const remainingCount = gaps.reduce(
		(total, gap) => total + gap.remainingCount,
		0
	)
	return {
		restoredCount: Math.max(0, totalCount - remainingCount),
		totalCount
	}
}
