import type { Reducer, Store } from '@reduxjs/toolkit'
import {
	type PersistConfig,
	type PersistedState,
	type Persistor,
	createMigrate,
	getStoredState,
	persistReducer,
	persistStore
} from 'redux-persist'

import type { Logger } from '@/types/device.type'
import type { KeyValueStorage } from '@/types/storage.type'

import {
	PERSISTED_SLICE_NAMES,
	type RootState,
	rootReducer
} from './root.reducer'

const PERSISTED_STATE_VERSION = 1

export interface Persistence {
	reducer: Reducer<RootState>
	/** Rejects when storage cannot be read, and may then be called again. */
	restoreState(store: Store): Promise<void>
	enableWrites(): void
	/** Removes the stored state and disables writes. */
	clearState(): Promise<void>
}

export function createPersistence(
	storage: KeyValueStorage,
	logger: Logger
): Persistence {
	let persistor: Persistor | undefined
	let storedState: PersistedState
	let isWriteEnabled = false

	const config: PersistConfig<RootState> = {
		key: 'sealpost',
		version: PERSISTED_STATE_VERSION,
		migrate: createMigrate({}),
		whitelist: PERSISTED_SLICE_NAMES,
		// By default a slow or failed read yields default state, which then overwrites the stored state.
		timeout: 0,
		getStoredState: async () => storedState,
		writeFailHandler: () => logger.logWarning('state_write_failed'),
		storage: {
			getItem: key => storage.getItem(key),
			removeItem: key => storage.removeItem(key),
			setItem: async (key, value) => {
				if (isWriteEnabled) await storage.setItem(key, value)
			}
		}
	}

	return {
		// `persistReducer` adds its own `_persist` key, which the app never reads.
		reducer: persistReducer(
			config,
			rootReducer
		) as unknown as Reducer<RootState>,
		async restoreState(store) {
			if (persistor) return
			storedState = (await getStoredState(config)) as PersistedState
			await new Promise<void>(resolve => {
				persistor = persistStore(store, null, resolve)
			})
		},
		enableWrites() {
			isWriteEnabled = true
		},
		async clearState() {
			isWriteEnabled = false
			await persistor?.flush()
			await storage.removeItem(`persist:${config.key}`)
		}
	}
}
