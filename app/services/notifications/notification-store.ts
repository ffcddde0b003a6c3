import { hmac } from '@noble/hashes/hmac.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import { NETWORKS } from '@sealpost/core'
import { z } from 'zod'

import type { AppDependencies } from '@/types/dependencies.type'

import { parseStoredJson } from '@/utils/parse-stored-json'

const STATE_KEY = 'sealpost.notifications'
const HASH_KEY_NAME = 'sealpost.notification-key'
const HASH_KEY_LENGTH = 32
const HASH_KEY_OPTIONS = { isReadableInBackground: true }

const networkSchema = z.enum(NETWORKS)

const stateSchema = z.object({
	version: z.literal(1),
	address: z.string(),
	language: z.enum(['en', 'ru', 'system']),
	nodePreferences: z.object({
		relayUrls: z.array(z.string()).readonly(),
		isAutomatic: z.boolean(),
		manualNodeUrls: z.partialRecord(networkSchema, z.string()),
		disabledNodeIds: z.array(z.string()).readonly(),
		customNodes: z
			.array(z.object({ network: networkSchema, url: z.string() }))
			.readonly()
	}),
	/** Partners are public, but which of them the user hid is not. */
	hiddenAddressHashes: z.array(z.string()),
	/** Every block up to this height was shown or checked; `null` before the first sync. */
	cursorHeight: z.int().nonnegative().nullable(),
	/** Transactions above `cursorHeight` that the app showed. */
	shownTransactionIds: z.array(z.string())
})

/** All that the background task knows: it runs without Redux and without the database. */
export type NotificationState = z.infer<typeof stateSchema>

export type AddressHasher = (address: string) => string

export interface NotificationStore {
	/** `null` while notifications are off. */
	readState(): Promise<NotificationState | null>
	writeState(state: NotificationState): Promise<void>
	createHashKey(): Promise<void>
	/** `null` when the keystore has no key. */
	readAddressHasher(): Promise<AddressHasher | null>
	removeAll(): Promise<void>
}

export function createNotificationStore({
	crypto,
	keyValueStorage,
	secureStorage
}: Pick<
	AppDependencies,
	'crypto' | 'keyValueStorage' | 'secureStorage'
>): NotificationStore {
	return {
		readState: async () =>
			parseStoredJson(
				await keyValueStorage.getItem(STATE_KEY),
				stateSchema
			),
		writeState: state =>
			keyValueStorage.setItem(STATE_KEY, JSON.stringify(state)),
		createHashKey: () =>
			secureStorage.setItem(
				HASH_KEY_NAME,
				bytesToHex(crypto.getRandomBytes(HASH_KEY_LENGTH)),
				HASH_KEY_OPTIONS
			),
		async readAddressHasher() {
			const keyHex = await secureStorage.getItem(
				HASH_KEY_NAME,
				HASH_KEY_OPTIONS
			)
			if (keyHex === null) return null
			const key = hexToBytes(keyHex)
			return address =>
				bytesToHex(hmac(sha256, key, utf8ToBytes(address)))
		},
		async removeAll() {
			await keyValueStorage.removeItem(STATE_KEY)
			await secureStorage.removeItem(HASH_KEY_NAME, HASH_KEY_OPTIONS)
		}
	}
}
