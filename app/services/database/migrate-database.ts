import type { Database } from './database.service'

/** Applies each script that `PRAGMA user_version` has not counted, in its own transaction. */
export async function migrateDatabase(
	database: Database,
	migrations: readonly string[]
): Promise<void> {
	const [row] = await database.runRead(sql =>
		sql.selectRows<{ user_version: number }>('PRAGMA user_version')
	)
	const storedVersion = row?.user_version ?? 0
	if (storedVersion > migrations.length) {
		throw new Error(
			`database version ${storedVersion} exceeds supported version ${migrations.length}`
		)
	}
	for (const [index, script] of migrations.entries()) {
		if (index < storedVersion) continue
		await database.runTransaction(async transaction => {
			await transaction.executeScript(script)
			await transaction.executeScript(
				`PRAGMA user_version = ${index + 1}`
			)
		})
	}
}
