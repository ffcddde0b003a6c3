import type { Coin } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

export interface WalletKey {
	coin: Coin
	address: string
}

/** The part of an address's history that is stored without a gap. */
export interface HistoryRange {
	/** The height of the newest mined transaction that a completed sync stored; 0 without one. */
	newestHeight: number
	/** The block time of the oldest transaction read; `null` while none is mined. */
	oldestTimeMs: number | null
	/** Continues the history below the range; `null` at its end. */
	olderCursor: string | null
	/** The balance that prompted the last sync. */
	balanceKey: string | null
}

export async function findHistoryRange(
	sql: SqlExecutor,
	{ coin, address }: WalletKey
): Promise<HistoryRange | undefined> {
	const [range] = await sql.selectRows<HistoryRange>(
		`SELECT newest_height AS newestHeight, oldest_time_ms AS oldestTimeMs, older_cursor AS olderCursor, balance_key AS balanceKey
		FROM history_ranges WHERE coin = ? AND address = ?`,
		[coin, address]
	)
	return range
}

export async function saveHistoryRange(
	sql: SqlExecutor,
	{ coin, address }: WalletKey,
	range: HistoryRange
): Promise<void> {
	await sql.runStatement(
		'INSERT OR REPLACE INTO history_ranges VALUES (?, ?, ?, ?, ?, ?)',
		[
			coin,
			address,
			range.newestHeight,
			range.oldestTimeMs,
			range.olderCursor,
			range.balanceKey
		]
	)
}
