import { z } from 'zod'

import type { SecureStorage } from '@/types/storage.type'

import { parseStoredJson } from '@/utils/parse-stored-json'

import { AccountError } from './account.error'

const CREDENTIALS_KEY = 'sealpost.credentials'
// One write destroys the secret and records that an erasure has to finish.
const TOMBSTONE = 'erased'

const hexSchema = z.string().regex(/^([0-9a-f]{2})+$/)
const encryptedTextSchema = z.object({
	nonce: hexSchema,
	ciphertext: hexSchema
})
export type EncryptedText = z.infer<typeof encryptedTextSchema>

const credentialsSchema = z.object({
	version: z.literal(1),
	createdAt: z.iso.datetime(),
	scrypt: z.object({
		N: z.int().positive(),
		r: z.int().positive(),
		p: z.int().positive()
	}),
	salt: hexSchema,
	pinHash: hexSchema,
	encryptedPassphrase: encryptedTextSchema,
	/** The passphrase under the biometric key, which does not depend on the PIN. */
	biometricPassphrase: encryptedTextSchema.nullable()
})
export type Credentials = z.infer<typeof credentialsSchema>

export type CredentialRecord =
	| { state: 'absent' | 'erased' | 'unreadable' }
	| { state: 'present'; credentials: Credentials }

/** One keystore value, so that every change is atomic. */
export interface CredentialStore {
	readRecord(): Promise<CredentialRecord>
	/** Rejects with `credentials_unreadable` unless the record is present. */
	readCredentials(): Promise<Credentials>
	writeCredentials(credentials: Credentials): Promise<void>
	writeTombstone(): Promise<void>
	removeRecord(): Promise<void>
}

export function createCredentialStore(storage: SecureStorage): CredentialStore {
	async function readRecord(): Promise<CredentialRecord> {
		const text = await storage.getItem(CREDENTIALS_KEY)
		if (text === null) return { state: 'absent' }
		if (text === TOMBSTONE) return { state: 'erased' }
		const credentials = parseStoredJson(text, credentialsSchema)
		return credentials
			? { state: 'present', credentials }
			: { state: 'unreadable' }
	}

	return {
		readRecord,
		async readCredentials() {
			const record = await readRecord()
			if (record.state === 'present') return record.credentials
			throw new AccountError(
				'credentials_unreadable',
				`credential record is ${record.state}`
			)
		},
		writeCredentials: credentials =>
			storage.setItem(CREDENTIALS_KEY, JSON.stringify(credentials)),
		writeTombstone: () => storage.setItem(CREDENTIALS_KEY, TOMBSTONE),
		removeRecord: () => storage.removeItem(CREDENTIALS_KEY)
	}
}
