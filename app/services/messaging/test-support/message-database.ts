import initSqlJs from 'sql.js'

import { MESSAGING_TABLES } from '@/services/database/migrations/001-messaging-tables'

import { createSqlJsDatabaseStorage } from '../../../../dev/device/sql-js-database'
import type { StoredMessage } from '../storage/stored-message.type'

export async function openMessageDatabase() {
	const sql = await createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs()
	}).openDatabase(new Uint8Array(32))
	await sql.executeScript(MESSAGING_TABLES)
	return sql
}

export function createStoredMessage(
	fields: Partial<StoredMessage>
): StoredMessage {
	return {
		id: '1',
		partnerAddress: 'U123456',
		direction: 'in',
		content: { kind: 'text', text: 'hello' },
		fee: '100000',
		status: 'confirmed',
		failure: null,
		signed: {
			transactionId: '1',
			timestamp: 1,
			signature: '',
			nonce: null
		},
		height: 1,
		timeMs: 1,
		deadlineMs: null,
		outbox: null,
		isUnread: false,
		...fields
	}
}
