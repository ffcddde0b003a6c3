import { createDeviceStandIns } from '../../../dev/testing/create-device-stand-ins'

import { createDatabase } from './database.service'
import { migrateDatabase } from './migrate-database'

const CREATE_TABLE = 'CREATE TABLE notes (text TEXT)'

const insertNote = (transaction, text) =>
	transaction.runStatement('INSERT INTO notes (text) VALUES (?)', [text])
const readNotes = database =>
	database.runRead(sql => sql.selectRows('SELECT * FROM notes'))

async function insertNoteAndFail(transaction) {
	await insertNote(transaction, 'discarded')
	throw new Error('operation failed')
}

let openDatabase
let database

beforeEach(async () => {
	const { databaseStorage } = await createDeviceStandIns()
	openDatabase = async () =>
		createDatabase(await databaseStorage.openDatabase(new Uint8Array(32)))
	database = await openDatabase()
	await migrateDatabase(database, [CREATE_TABLE])
})

it('rolls back a transaction whose operation throws', async () => {
	await expect(database.runTransaction(insertNoteAndFail)).rejects.toThrow(
		'operation failed'
	)

	expect(await readNotes(database)).toEqual([])
})

it('does not show an uncommitted row to a concurrent read', async () => {
	const [, notes] = await Promise.allSettled([
		database.runTransaction(insertNoteAndFail),
		readNotes(database)
	])

	expect(notes.value).toEqual([])
})

it('discards the commit listeners of a rolled-back transaction', async () => {
	const listener = jest.fn()

	await Promise.allSettled([
		database.runTransaction(transaction => {
			transaction.addCommitListener(listener)
			return insertNoteAndFail(transaction)
		})
	])

	expect(listener).not.toHaveBeenCalled()
})

it('commits a queued write before it closes', async () => {
	void database.runTransaction(transaction => insertNote(transaction, 'kept'))

	await database.close()

	expect(await readNotes(await openDatabase())).toEqual([{ text: 'kept' }])
})

it('rejects an operation after closing', async () => {
	await database.close()

	await expect(readNotes(database)).rejects.toMatchObject({
		name: 'SessionClosedError'
	})
})

describe('migrateDatabase', () => {
	const ADD_COLUMN = 'ALTER TABLE notes ADD COLUMN author TEXT'

	it('keeps existing rows', async () => {
		await database.runTransaction(transaction =>
			insertNote(transaction, 'kept')
		)

		await migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN])

		expect(await readNotes(database)).toEqual([
			{ text: 'kept', author: null }
		])
	})

	it('repeats a script that failed halfway', async () => {
		await expect(
			migrateDatabase(database, [CREATE_TABLE, `${ADD_COLUMN}; INVALID`])
		).rejects.toThrow()

		await expect(
			migrateDatabase(database, [CREATE_TABLE, ADD_COLUMN])
		).resolves.toBeUndefined()
	})

	it('refuses a database of a later version', async () => {
		await expect(migrateDatabase(database, [])).rejects.toThrow(
			'database version 1 exceeds supported version 0'
		)
	})
})
