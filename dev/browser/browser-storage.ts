import { createStore, del, get, set } from 'idb-keyval'
import initSqlJs from 'sql.js'
import sqlWasmUrl from 'sql.js/dist/sql-wasm-browser.wasm'

import type { Biometrics } from '@/types/device.type'
import type { DatabaseStorage, KeyValueStorage } from '@/types/storage.type'

import {
	type DatabaseFile,
	createSqlJsDatabaseStorage
} from '../device/sql-js-database'

const DATABASE_FILE_KEY = 'file'
const BIOMETRIC_KEY = 'key'

const openStore = (profile: string, storageName: string) =>
	createStore(`sealpost/${profile}/${storageName}`, 'items')

export function createBrowserStorage(
	profile: string,
	storageName: string
): KeyValueStorage {
	const store = openStore(profile, storageName)
	return {
		getItem: async key => (await get<string>(key, store)) ?? null,
		setItem: (key, value) => set(key, value, store),
		removeItem: key => del(key, store)
	}
}

export async function createBrowserDatabaseStorage(
	profile: string
): Promise<DatabaseStorage> {
	const store = openStore(profile, 'database')
	return createSqlJsDatabaseStorage({
		sqlJs: await initSqlJs({ locateFile: () => sqlWasmUrl }),
		initialFile: await get<DatabaseFile | null>(DATABASE_FILE_KEY, store),
		saveFile: file => set(DATABASE_FILE_KEY, file, store)
	})
}

/** Every check succeeds. */
export function createBrowserBiometrics(
	profile: string,
	isEnrolled: boolean
): Biometrics {
	const storage = createBrowserStorage(profile, 'biometrics')
	return {
		isAvailable: async () => isEnrolled,
		storeKey: key => storage.setItem(BIOMETRIC_KEY, key),
		readKey: () => storage.getItem(BIOMETRIC_KEY),
		deleteKey: () => storage.removeItem(BIOMETRIC_KEY)
	}
}
