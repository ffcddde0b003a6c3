import type { TransferRecord } from '../transfer-record.type'

/** JSON has no `bigint`, so an amount in a signing plan is stored as `{"bigint": "123"}`. */
const BIGINT_TAG = 'bigint'

function encodeBigint(_key: string, value: unknown): unknown {
	return typeof value === 'bigint' ? { [BIGINT_TAG]: String(value) } : value
}

function decodeBigint(_key: string, value: unknown): unknown {
	const isTagged =
		typeof value === 'object' && value !== null && BIGINT_TAG in value
	return isTagged ? BigInt(String(value[BIGINT_TAG])) : value
}

export function serializeRecord(record: TransferRecord): string {
	return JSON.stringify(record, encodeBigint)
}

/** The database is authenticated and only `serializeRecord` writes `json`. */
export function parseRecord(json: string): TransferRecord {
	return JSON.parse(json, decodeBigint) as TransferRecord
}
