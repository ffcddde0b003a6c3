import initSqlJs from 'sql.js'

import { createSqlJsDatabaseStorage } from './sql-js-database'

const KEY = new Uint8Array(32).fill(1)

async function createStorageWithTable(saveFile?) {
	const storage = createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs(),
		saveFile
	})
	const connection = await storage.openDatabase(KEY)
	await connection.executeScript('CREATE TABLE notes (text TEXT)')
	await connection.runStatement('INSERT INTO notes VALUES (?)', ['committed'])
	return { storage, connection }
}

async function readNotes(storage) {
	const connection = await storage.openDatabase(KEY)
	return connection.selectRows('SELECT text FROM notes')
}

it('keeps rows after closing and reopening', async () => {
	const { storage, connection } = await createStorageWithTable()

	await connection.close()

	expect(await readNotes(storage)).toEqual([{ text: 'committed' }])
})

it('refuses another key', async () => {
	const { storage, connection } = await createStorageWithTable()
	await connection.close()

	await expect(storage.openDatabase(new Uint8Array(32))).rejects.toThrow(
		'file is not a database'
	)
})

it('rolls back an open transaction when the connection is aborted', async () => {
	const { storage, connection } = await createStorageWithTable()
	await connection.executeScript('BEGIN IMMEDIATE')
	await connection.runStatement('DELETE FROM notes')

	storage.abortConnection()

	expect(await readNotes(storage)).toEqual([{ text: 'committed' }])
})

it('saves only committed rows', async () => {
	const saveFile = jest.fn()
	const { connection } = await createStorageWithTable(saveFile)
	await connection.executeScript('BEGIN IMMEDIATE')
	await connection.runStatement('DELETE FROM notes')

	const [initialFile] = saveFile.mock.lastCall
	const storage = createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs(),
		initialFile
	})

	expect(await readNotes(storage)).toEqual([{ text: 'committed' }])
})
