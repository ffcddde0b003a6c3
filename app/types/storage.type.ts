/** Unencrypted storage for non-secret state. */
export interface KeyValueStorage {
	getItem(key: string): Promise<string | null>
	setItem(key: string, value: string): Promise<void>
	removeItem(key: string): Promise<void>
}

export interface SecureItemOptions {
	/** Makes the item readable while the device is locked, for a background task. */
	isReadableInBackground?: boolean
}

/** The platform keystore. A failed read rejects; `null` means that the item is absent. */
export interface SecureStorage {
	getItem(key: string, options?: SecureItemOptions): Promise<string | null>
	setItem(
		key: string,
		value: string,
		options?: SecureItemOptions
	): Promise<void>
	removeItem(key: string, options?: SecureItemOptions): Promise<void>
}

export type SqlValue = string | number | null

export interface SqlExecutor {
	/** Runs one or more statements without parameters. */
	executeScript(sql: string): Promise<void>
	runStatement(
		sql: string,
		parameters?: readonly SqlValue[]
	): Promise<{ changedRowCount: number }>
	selectRows<Row>(
		sql: string,
		parameters?: readonly SqlValue[]
	): Promise<Row[]>
}

export interface SqlConnection extends SqlExecutor {
	close(): Promise<void>
}

/** The encrypted SQLite database. */
export interface DatabaseStorage {
	openDatabase(key: Uint8Array): Promise<SqlConnection>
	hasDatabase(): Promise<boolean>
	/** Succeeds when no database exists. */
	deleteDatabase(): Promise<void>
}
