import { type Store, configureStore } from '@reduxjs/toolkit'

import type { AppDependencies } from '@/types/dependencies.type'
import type { Observable } from '@/types/subscription.type'

import { type AppServices, createServices } from '@/services/create-services'

import { selectNodePreferences } from './nodes/nodes.selector'
import { createPersistence } from './persistence'
import type { RootState } from './root.reducer'
import { selectAccountPreferences } from './settings/account-preferences.selector'
import type { AppDispatch } from './thunk'
import { selectWalletPreferences } from './wallets/wallet-preferences.selector'

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

/** The whole app without React. */
export interface AppRuntime {
	store: AppStore
	services: AppServices
	/** Reads the persisted state and the credential store. After a failure it may be called again. */
	start(): Promise<void>
}

export function createRuntime(dependencies: AppDependencies): AppRuntime {
	const persistence = createPersistence(
		dependencies.keyValueStorage,
		dependencies.logger
	)

	function observeState<Value>(
		selectValue: (state: RootState) => Value
	): Observable<Value> {
		const getValue = (): Value => selectValue(store.getState())
		return {
			getValue,
			subscribe(listener) {
				let previousValue = getValue()
				return store.subscribe(() => {
					const value = getValue()
					if (value === previousValue) return
					previousValue = value
					listener(value)
				})
			}
		}
	}

	const services = createServices(dependencies, {
		emitEvent(event) {
			if (event.type === 'session/opened') persistence.enableWrites()
			store.dispatch(event)
		},
		clearPersistedState: persistence.clearState,
		accountPreferences: observeState(selectAccountPreferences),
		nodePreferences: observeState(state =>
			selectNodePreferences(state, dependencies.configuration.relayUrls)
		),
		walletPreferences: observeState(selectWalletPreferences)
	})

	const store: AppStore = configureStore({
		reducer: persistence.reducer,
		// The state holds decrypted messages, which no debugging tool may receive.
		devTools: false,
		middleware: getDefaultMiddleware =>
			getDefaultMiddleware({
				thunk: { extraArgument: services },
				// Both checks traverse every loaded message on each action.
				immutableCheck: false,
				serializableCheck: false
			})
	})

	return {
		store,
		services,
		async start() {
			await persistence.restoreState(store)
			await services.account.start()
		}
	}
}
