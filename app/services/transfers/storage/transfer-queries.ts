import type { Coin, Network } from '@sealpost/core'

import type { SqlExecutor, SqlValue } from '@/types/storage.type'

import type { HistoryPosition } from '@/services/wallets/wallets.type'

import type {
	CoinRecord,
	Tracking,
	TransferRecord
} from '../transfer-record.type'

import { parseRecord } from './record-json'

export type ReferenceKind = 'message' | 'hash' | 'spend_key'

async function selectRecords(
	sql: SqlExecutor,
	clauses: string,
	parameters: readonly SqlValue[]
): Promise<TransferRecord[]> {
	const rows = await sql.selectRows<{ record_json: string }>(
		`SELECT record_json FROM transfers ${clauses}`,
		parameters
	)
	return rows.map(row => parseRecord(row.record_json))
}

export function isCoinRecord(
	record: TransferRecord | undefined
): record is CoinRecord {
	return record !== undefined && record.origin !== 'adm'
}

export async function findRecord(
	sql: SqlExecutor,
	id: string
): Promise<TransferRecord | undefined> {
	return (await selectRecords(sql, 'WHERE id = ?', [id]))[0]
}

export function findReferencedRecords(
	sql: SqlExecutor,
	kind: ReferenceKind,
	values: readonly string[]
): Promise<TransferRecord[]> {
	return selectRecords(
		sql,
		'WHERE id IN (SELECT transfer_id FROM transfer_references WHERE kind = ? AND value IN (SELECT value FROM json_each(?)))',
		[kind, JSON.stringify(values)]
	)
}

/** The records of `network` with an attempt whose hash is `hash`. */
export async function findRecordsByHash(
	sql: SqlExecutor,
	network: Network,
	hash: string
): Promise<CoinRecord[]> {
	const records = await findReferencedRecords(sql, 'hash', [hash])
	return records
		.filter(isCoinRecord)
		.filter(record => record.network === network)
}

/** Newest first. */
export async function listTrackedIds(
	sql: SqlExecutor,
	filter: { network: Network; tracking: Tracking; limit?: number }
): Promise<string[]> {
	const rows = await sql.selectRows<{ id: string }>(
		'SELECT id FROM transfers WHERE network = ? AND tracking = ? ORDER BY time_ms DESC LIMIT ?',
		[filter.network, filter.tracking, filter.limit ?? -1]
	)
	return rows.map(row => row.id)
}

/** The payments from `address` whose outcome is not final. */
export async function listUnsettledPayments(
	sql: SqlExecutor,
	network: Network,
	address: string
): Promise<CoinRecord[]> {
	const records = await selectRecords(
		sql,
		"INDEXED BY transfers_by_tracking WHERE network = ? AND tracking IN ('active', 'recent') AND wallet_address = ? AND recipient_address IS NOT NULL",
		[network, address]
	)
	return records.filter(isCoinRecord)
}

interface PageFilter {
	coin: Coin
	address: string
	before: HistoryPosition | null
	oldestTimeMs: number
	limit: number
}

export function listWalletRecords(
	sql: SqlExecutor,
	filter: PageFilter
): Promise<TransferRecord[]> {
	const { coin, address, before, oldestTimeMs, limit } = filter
	return selectRecords(
		sql,
		'WHERE coin = ? AND wallet_address = ? AND time_ms >= ? AND (time_ms, hash, id) < (?, ?, ?) ORDER BY time_ms DESC, hash DESC, id DESC LIMIT ?',
		[
			coin,
			address,
			oldestTimeMs,
			before?.timeMs ?? Number.MAX_SAFE_INTEGER,
			before?.hash ?? '',
			before?.id ?? '',
			limit
		]
	)
}

/** Newest first. */
export function listPaymentsToAddress(
	sql: SqlExecutor,
	filter: { network: Network; address: string; limit: number }
): Promise<TransferRecord[]> {
	return selectRecords(
		sql,
		'WHERE network = ? AND recipient_address = ? ORDER BY time_ms DESC LIMIT ?',
		[filter.network, filter.address, filter.limit]
	)
}

export async function findLastPaymentToPartner(
	sql: SqlExecutor,
	network: Network,
	partnerAddress: string
): Promise<TransferRecord | undefined> {
	const clauses =
		'WHERE network = ? AND partner_address = ? AND recipient_address IS NOT NULL ORDER BY time_ms DESC LIMIT 1'
	return (await selectRecords(sql, clauses, [network, partnerAddress]))[0]
}

/** The earlier recipients that end in the same four characters as `address`. */
export async function listRecipientsWithSameSuffix(
	sql: SqlExecutor,
	network: Network,
	address: string
): Promise<string[]> {
	const rows = await sql.selectRows<{ recipient_address: string }>(
		`SELECT DISTINCT recipient_address FROM transfers INDEXED BY transfers_by_recipient_suffix
		WHERE network = ? AND recipient_address IS NOT NULL AND lower(substr(recipient_address, -4)) = lower(substr(?, -4))`,
		[network, address]
	)
	return rows.map(row => row.recipient_address)
}
