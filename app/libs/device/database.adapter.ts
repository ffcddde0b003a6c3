import { bytesToHex } from '@noble/hashes/utils.js'
import { File } from 'expo-file-system'
import {
	type SQLiteDatabase,
	defaultDatabaseDirectory,
	openDatabaseAsync
} from 'expo-sqlite'

import type { DatabaseStorage, SqlConnection } from '@/types/storage.type'

const DATABASE_NAME = 'sealpost.db'
const KEY_LENGTH = 32
// expo-sqlite's `deleteDatabaseAsync` removes only the main file.
const FILE_SUFFIXES = ['-wal', '-shm', '-journal', '']

// Signed transfers are committed before their broadcast, so a commit must survive a power loss.
const DURABILITY_SCRIPT = `
PRAGMA journal_mode = WAL;
PRAGMA synchronous = FULL;
PRAGMA fullfsync = ON;
`

function getDatabaseFile(suffix: string): File {
	return new File(
		`file://${defaultDatabaseDirectory}`,
		DATABASE_NAME + suffix
	)
}

async function applyKey(
	database: SQLiteDatabase,
	key: Uint8Array
): Promise<void> {
	// The x'…' form is a raw key: SQLCipher skips its own key derivation.
	await database.execAsync(`PRAGMA key = "x'${bytesToHex(key)}'"`)
	// Plain SQLite ignores both pragmas and would store everything unencrypted.
	const row = await database.getFirstAsync<{ cipher_version: string }>(
		'PRAGMA cipher_version'
	)
	if (!row?.cipher_version)
		throw new Error(
			'PRAGMA cipher_version is empty: this build lacks SQLCipher'
		)
}

function createConnection(database: SQLiteDatabase): SqlConnection {
	return {
		executeScript: sql => database.execAsync(sql),
		async runStatement(sql, parameters = []) {
			const { changes } = await database.runAsync(sql, [...parameters])
			return { changedRowCount: changes }
		},
		selectRows: (sql, parameters = []) =>
			database.getAllAsync(sql, [...parameters]),
		close: () => database.closeAsync()
	}
}

export function createDatabaseStorage(): DatabaseStorage {
	return {
		async openDatabase(key) {
			if (key.length !== KEY_LENGTH)
				throw new RangeError(
					`key has length ${key.length}, expected ${KEY_LENGTH}`
				)
			const database = await openDatabaseAsync(DATABASE_NAME, {
				// A shared connection would be cached with its key and offered to the developer tools.
				useNewConnection: true,
				// The default also finalizes the statements that FTS owns. SQLite then
				// finalizes them again, and that use-after-free crashes the process.
				finalizeUnusedStatementsBeforeClosing: false
			})
			try {
				await applyKey(database, key)
				await database.execAsync(DURABILITY_SCRIPT)
			} catch (error) {
				await database.closeAsync()
				throw error
			}
			return createConnection(database)
		},
		hasDatabase: async () => getDatabaseFile('').exists,
		async deleteDatabase() {
			for (const file of FILE_SUFFIXES.map(getDatabaseFile)) {
				if (file.exists) file.delete()
			}
		}
	}
}
