import { Mutex } from 'async-mutex'

import type { SqlConnection, SqlExecutor } from '@/types/storage.type'

import { SessionClosedError } from '@/services/session/session-closed.error'

export interface DatabaseTransaction extends SqlExecutor {
	/** Runs `callback` after the commit; a rollback discards it. */
	addCommitListener(callback: () => void): void
}

/**
 * Operations run one at a time, in call order. Inside `operation`, use only its
 * argument: calling the database again deadlocks, and awaiting the network
 * blocks every other operation.
 */
export interface Database {
	runRead<Result>(
		operation: (sql: SqlExecutor) => Promise<Result>
	): Promise<Result>
	runTransaction<Result>(
		operation: (transaction: DatabaseTransaction) => Promise<Result>
	): Promise<Result>
	/** Finishes the queued operations; later ones reject with `SessionClosedError`. */
	close(): Promise<void>
}

export function createDatabase(connection: SqlConnection): Database {
	const mutex = new Mutex()
	let isClosed = false

	function enqueueOperation<Result>(
		operation: () => Promise<Result>
	): Promise<Result> {
		if (isClosed) return Promise.reject(new SessionClosedError())
		return mutex.runExclusive(operation)
	}

	async function commitOperation<Result>(
		operation: (transaction: DatabaseTransaction) => Promise<Result>
	): Promise<Result> {
		const commitListeners: (() => void)[] = []
		let result: Result
		await connection.executeScript('BEGIN IMMEDIATE')
		try {
			result = await operation({
				executeScript: sql => connection.executeScript(sql),
				runStatement: (sql, parameters) =>
					connection.runStatement(sql, parameters),
				selectRows: (sql, parameters) =>
					connection.selectRows(sql, parameters),
				addCommitListener: callback => commitListeners.push(callback)
			})
			await connection.executeScript('COMMIT')
		} catch (error) {
			// SQLite rolls back by itself on errors such as a full disk, and ROLLBACK then fails.
			await connection.executeScript('ROLLBACK').catch(() => undefined)
			throw error
		}
		for (const listener of commitListeners) listener()
		return result
	}

	return {
		runRead: operation => enqueueOperation(() => operation(connection)),
		runTransaction: operation =>
			enqueueOperation(() => commitOperation(operation)),
		close() {
			isClosed = true
			return mutex.runExclusive(() => connection.close())
		}
	}
}
