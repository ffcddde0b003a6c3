import { openDatabaseAsync } from 'expo-sqlite'

import { createDatabaseStorage } from './database.adapter'

const mockFileUris = new Set()

jest.mock('expo-sqlite', () => ({
	defaultDatabaseDirectory: '/data/SQLite',
	openDatabaseAsync: jest.fn()
}))
jest.mock('expo-file-system', () => ({
	File: class {
		constructor(directory, name) {
			this.uri = `${directory}/${name}`
		}
		get exists() {
			return mockFileUris.has(this.uri)
		}
		delete() {
			if (!mockFileUris.delete(this.uri))
				throw new Error('file does not exist')
		}
	}
}))

const KEY = new Uint8Array(32).fill(0xab)
const DATABASE_URI = 'file:///data/SQLite/sealpost.db'
const storage = createDatabaseStorage()
let database

beforeEach(() => {
	mockFileUris.clear()
	database = {
		execAsync: jest.fn(),
		getFirstAsync: jest.fn(async () => ({
			cipher_version: '4.7.0 community'
		})),
		runAsync: jest.fn(async () => ({ changes: 2, lastInsertRowId: 9 })),
		getAllAsync: jest.fn(async () => [{ id: 1 }]),
		closeAsync: jest.fn()
	}
	openDatabaseAsync.mockResolvedValue(database)
})

it('sets the raw key before any other statement', async () => {
	await storage.openDatabase(KEY)

	expect(database.execAsync).toHaveBeenNthCalledWith(
		1,
		`PRAGMA key = "x'${'ab'.repeat(32)}'"`
	)
})

it('leaves the statements of the search index for SQLite to finalize', async () => {
	await storage.openDatabase(KEY)

	expect(openDatabaseAsync).toHaveBeenLastCalledWith(
		'sealpost.db',
		expect.objectContaining({
			finalizeUnusedStatementsBeforeClosing: false
		})
	)
})

it('refuses a key that SQLCipher would treat as a password', async () => {
	await expect(storage.openDatabase(new Uint8Array(31))).rejects.toThrow(
		'key has length 31, expected 32'
	)
})

it.each([null, { cipher_version: '' }])(
	'writes nothing when cipher_version is %j',
	async row => {
		database.getFirstAsync.mockResolvedValue(row)

		await expect(storage.openDatabase(KEY)).rejects.toThrow(
			'lacks SQLCipher'
		)
		expect(database.execAsync).toHaveBeenCalledTimes(1)
	}
)

it('closes the connection when the key is wrong', async () => {
	database.execAsync
		.mockResolvedValueOnce()
		.mockRejectedValueOnce(new Error('file is not a database'))

	await expect(storage.openDatabase(KEY)).rejects.toThrow(
		'file is not a database'
	)
	expect(database.closeAsync).toHaveBeenCalled()
})

it('synchronizes every commit to the disk', async () => {
	await storage.openDatabase(KEY)

	expect(database.execAsync).toHaveBeenLastCalledWith(
		expect.stringContaining('PRAGMA synchronous = FULL')
	)
})

it('reports the changed row count of a statement', async () => {
	const connection = await storage.openDatabase(KEY)

	expect(await connection.runStatement('DELETE FROM chats')).toEqual({
		changedRowCount: 2
	})
})

it('binds the parameters of a query', async () => {
	const connection = await storage.openDatabase(KEY)

	await connection.selectRows('SELECT ?, ?', ["'", null])

	expect(database.getAllAsync).toHaveBeenCalledWith('SELECT ?, ?', [
		"'",
		null
	])
})

it('deletes the write-ahead log with the database', async () => {
	for (const suffix of ['', '-wal', '-shm'])
		mockFileUris.add(DATABASE_URI + suffix)

	await storage.deleteDatabase()

	expect([...mockFileUris]).toEqual([])
})

it('succeeds in deleting an absent database', async () => {
	await expect(storage.deleteDatabase()).resolves.toBeUndefined()
})

it('reports whether the database file exists', async () => {
	const hadDatabase = await storage.hasDatabase()
	mockFileUris.add(DATABASE_URI)

	expect([hadDatabase, await storage.hasDatabase()]).toEqual([false, true])
})
