import type { AdmTransaction } from '@sealpost/core'

import type { SqlExecutor } from '@/types/storage.type'

import { JSON_LIST } from './message-table'
import type { Attempt } from './stored-message.type'

interface AttemptRow {
	transaction_id: string
	message_id: string
	transaction_json: string
}

export async function insertAttempt(
	sql: SqlExecutor,
	attempt: Attempt
): Promise<void> {
	await sql.runStatement(
		'INSERT INTO attempts (transaction_id, message_id, transaction_json) VALUES (?, ?, ?)',
		[
			attempt.transactionId,
			attempt.messageId,
			JSON.stringify(attempt.transaction)
		]
	)
}

export async function selectAttemptsIn(
	sql: SqlExecutor,
	column: 'transaction_id' | 'message_id',
	values: readonly string[]
): Promise<Attempt[]> {
	if (values.length === 0) return []
	const rows = await sql.selectRows<AttemptRow>(
		`SELECT * FROM attempts WHERE ${column} IN ${JSON_LIST}`,
		[JSON.stringify(values)]
	)
	return rows.map(row => ({
		transactionId: row.transaction_id,
		messageId: row.message_id,
		transaction: JSON.parse(row.transaction_json) as AdmTransaction
	}))
}
