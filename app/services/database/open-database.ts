import { hkdf } from '@noble/hashes/hkdf.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { utf8ToBytes } from '@noble/hashes/utils.js'

import type { DatabaseStorage } from '@/types/storage.type'

import { type Database, createDatabase } from './database.service'
import { migrateDatabase } from './migrate-database'
import { MIGRATIONS } from './migrations'

// Part of the stored format: another value cannot open existing databases.
const DATABASE_KEY_INFO = 'sealpost/database-key/v1'
const DATABASE_KEY_LENGTH = 32

export async function openDatabase(
	storage: DatabaseStorage,
	seed: Uint8Array
): Promise<Database> {
	const key = hkdf(
		sha256,
		seed,
		undefined,
		utf8ToBytes(DATABASE_KEY_INFO),
		DATABASE_KEY_LENGTH
	)
	const database = createDatabase(await storage.openDatabase(key))
	try {
		await migrateDatabase(database, MIGRATIONS)
	} catch (error) {
		await database.close()
		throw error
	}
	return database
}
