import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex } from '@noble/hashes/utils.js'
import type { Database, SqlJsStatic, Statement } from 'sql.js'

import type {
	DatabaseStorage,
	SqlConnection,
	SqlValue
} from '@/types/storage.type'

import {
	type FailureControls,
	type FailureInjector,
	createFailureInjector
} from './failure-injector'

/** `bytes` is a plain SQLite file: the stand-in checks the key and encrypts nothing. */
export interface DatabaseFile {
	keyHash: string
	bytes: Uint8Array
}

export interface SqlJsDatabaseOptions {
	sqlJs: SqlJsStatic
	initialFile?: DatabaseFile | null
	/** Awaited after every commit, and with `null` after a deletion. */
	saveFile?(file: DatabaseFile | null): Promise<void>
}

export interface SqlJsDatabaseStorage extends DatabaseStorage, FailureControls {
	isOpen(): boolean
	/** Ends the open connection as a process exit does: an open transaction rolls back. */
	abortConnection(): void
}

/** Compiling a statement costs more than running it. */
type StatementCache = Map<string, Statement>

function selectRows<Row>(
	database: Database,
	statements: StatementCache,
	sql: string,
	parameters: readonly SqlValue[]
): Row[] {
	const statement = statements.get(sql) ?? database.prepare(sql)
	statements.set(sql, statement)
	try {
		statement.bind([...parameters])
		const rows: Row[] = []
		while (statement.step()) rows.push(statement.getAsObject() as Row)
		return rows
	} finally {
		statement.reset()
	}
}

/** `export` reopens the database, which frees every statement and resets `foreign_keys`. */
function exportDatabase(
	database: Database,
	statements: StatementCache
): Uint8Array {
	const [row] = selectRows<{ foreign_keys: number }>(
		database,
		statements,
		'PRAGMA foreign_keys',
		[]
	)
	const bytes = database.export()
	statements.clear()
	if (row?.foreign_keys) database.run('PRAGMA foreign_keys = ON')
	return bytes
}

function rollBackTransaction(database: Database): void {
	try {
		database.run('ROLLBACK')
	} catch {
		// sql.js cannot tell whether a transaction is open; without one, ROLLBACK fails.
	}
}

function createConnection(options: {
	getDatabase(): Database
	statements: StatementCache
	failures: FailureInjector
	onCommit(): Promise<void>
	onClose(): void
}): SqlConnection {
	const { getDatabase, statements, failures, onCommit, onClose } = options
	let isInTransaction = false
	return {
		async executeScript(sql) {
			const isRollback = /^ROLLBACK$/i.test(sql)
			if (!isRollback) failures.throwIfFailing('write')
			getDatabase().exec(sql)
			if (/^BEGIN\b/i.test(sql)) isInTransaction = true
			if (isRollback || /^COMMIT$/i.test(sql)) isInTransaction = false
			if (!isInTransaction) await onCommit()
		},
		async runStatement(sql, parameters = []) {
			failures.throwIfFailing('write')
			selectRows(getDatabase(), statements, sql, parameters)
			const changedRowCount = getDatabase().getRowsModified()
			if (!isInTransaction) await onCommit()
			return { changedRowCount }
		},
		async selectRows(sql, parameters = []) {
			failures.throwIfFailing('read')
			return selectRows(getDatabase(), statements, sql, parameters)
		},
		close: async () => onClose()
	}
}

export function createSqlJsDatabaseStorage({
	sqlJs,
	initialFile = null,
	saveFile
}: SqlJsDatabaseOptions): SqlJsDatabaseStorage {
	const failures = createFailureInjector('databaseStorage')
	let file = initialFile
	let openDatabase: Database | null = null

	function closeDatabase(): void {
		if (!openDatabase || !file) return
		rollBackTransaction(openDatabase)
		file = { ...file, bytes: openDatabase.export() }
		openDatabase.close()
		openDatabase = null
	}

	return {
		...failures.controls,
		hasDatabase: async () => file !== null,
		isOpen: () => openDatabase !== null,
		abortConnection: closeDatabase,
		async openDatabase(key) {
			failures.throwIfFailing('read')
			if (openDatabase)
				throw new Error('database already has an open connection')
			const keyHash = bytesToHex(sha256(key))
			// The message is the one that SQLCipher gives for a wrong key.
			if (file && file.keyHash !== keyHash)
				throw new Error('file is not a database')
			const database = new sqlJs.Database(file?.bytes)
			// Locking and journaling an in-memory file only cost time.
			database.run('PRAGMA locking_mode = EXCLUSIVE')
			database.run('PRAGMA journal_mode = MEMORY')
			const statements: StatementCache = new Map()
			file ??= { keyHash, bytes: new Uint8Array() }
			openDatabase = database

			function getDatabase(): Database {
				if (openDatabase !== database)
					throw new Error('database connection is closed')
				return database
			}

			return createConnection({
				getDatabase,
				statements,
				failures,
				onCommit: async () =>
					saveFile?.({
						keyHash,
						bytes: exportDatabase(database, statements)
					}),
				onClose() {
					if (openDatabase === database) closeDatabase()
				}
			})
		},
		async deleteDatabase() {
			failures.throwIfFailing('write')
			if (openDatabase)
				throw new Error(
					'cannot delete a database that has an open connection'
				)
			file = null
			await saveFile?.(null)
		}
	}
}
