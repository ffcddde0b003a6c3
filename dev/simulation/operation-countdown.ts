import type { SqlJsDatabaseStorage } from '../device/sql-js-database'

/**
 * Places a fault between two I/O operations of a device: SQL statements and
 * frames. All awaits between the same two operations leave the same state
 * outside the process, so these positions cover every await.
 */
export interface OperationCountdown {
	/** Calls `callback` just before the operation `operationCount` from now. Returns a function that cancels it. */
	scheduleCallback(operationCount: number, callback: () => void): () => void
	countOperation(): void
}

export function createOperationCountdown(): OperationCountdown {
	const entries = new Set<{ remainingCount: number; callback(): void }>()
	return {
		scheduleCallback(operationCount, callback) {
			const entry = { remainingCount: operationCount, callback }
			entries.add(entry)
			return () => void entries.delete(entry)
		},
		countOperation() {
			for (const entry of entries) {
				entry.remainingCount -= 1
				if (entry.remainingCount > 0) continue
				entries.delete(entry)
				entry.callback()
			}
		}
	}
}

export function countStatements(
	storage: SqlJsDatabaseStorage,
	{ countOperation }: OperationCountdown
): SqlJsDatabaseStorage {
	return {
		...storage,
		async openDatabase(key) {
			const connection = await storage.openDatabase(key)
			return {
				...connection,
				executeScript(sql) {
					countOperation()
					return connection.executeScript(sql)
				},
				runStatement(sql, parameters) {
					countOperation()
					return connection.runStatement(sql, parameters)
				},
				selectRows(sql, parameters) {
					countOperation()
					return connection.selectRows(sql, parameters)
				}
			}
		}
	}
}
