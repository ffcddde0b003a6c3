import type { CryptoProvider } from '@sealpost/core'
import { scryptSync } from 'node:crypto'
import path from 'node:path'

export const FIXTURES_DIRECTORY = path.join(__dirname, 'fixtures')
export const STORAGE_FILE_NAME = 'storage.json'
export const DATABASE_FILE_NAME = 'database.sqlite'

const SCRYPT_MEMORY_LIMIT = 128 * 1024 * 1024

/** The content of `STORAGE_FILE_NAME`. */
export interface StoredItems {
	secureStorage: Record<string, string>
	keyValueStorage: Record<string, string>
	/** SHA-256 of the database key, so that a change of its derivation fails to open the fixture. */
	databaseKeyHash: string
}

/** The test provider's cheap scrypt would hide a change of the PIN's key derivation. */
export function addRealScrypt(crypto: CryptoProvider): CryptoProvider {
	return {
		...crypto,
		deriveScryptKey: async ({ password, salt, keyLength, N, r, p }) =>
			scryptSync(password, salt, keyLength, {
				N,
				r,
				p,
				maxmem: SCRYPT_MEMORY_LIMIT
			})
	}
}
