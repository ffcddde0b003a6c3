import type { KeyValueStorage } from '@/types/storage.type'

import { type FailureControls, createFailureInjector } from './failure-injector'

/** Stands in for both `KeyValueStorage` and `SecureStorage`. */
export interface MemoryStorage extends KeyValueStorage, FailureControls {
	items: Map<string, string>
}

export function createMemoryStorage(storageName: string): MemoryStorage {
	const items = new Map<string, string>()
	const failures = createFailureInjector(storageName)
	return {
		...failures.controls,
		items,
		async getItem(key) {
			failures.throwIfFailing('read')
			return items.get(key) ?? null
		},
		async setItem(key, value) {
			failures.throwIfFailing('write')
			items.set(key, value)
		},
		async removeItem(key) {
			failures.throwIfFailing('write')
			items.delete(key)
		}
	}
}
