import {
	type NetworkState,
	NetworkStateType,
	addNetworkStateListener,
	getNetworkStateAsync
} from 'expo-network'

import type { AppState, Logger } from '@/types/device.type'
import type { Observable } from '@/types/subscription.type'

/** Reports a connection unless the system denies one: a wrong "offline" would stop every attempt. */
export function createConnectivity(
	appState: Observable<AppState>,
	logger: Logger
): Observable<boolean> {
	const listeners = new Set<(isConnected: boolean) => void>()
	let isConnected = true
	let updateCount = 0

	function applyState({ type }: NetworkState): void {
		updateCount += 1
		// The module's own `isConnected` is also false for a network of unknown type.
		const nextIsConnected = type !== NetworkStateType.NONE
		if (nextIsConnected === isConnected) return
		isConnected = nextIsConnected
		for (const listener of [...listeners]) listener(isConnected)
	}

	function refreshState(): void {
		const startUpdateCount = updateCount
		getNetworkStateAsync().then(
			state => {
				// An event that arrived during the read is newer than its result.
				if (updateCount === startUpdateCount) applyState(state)
			},
			() => logger.logWarning('network_state_read_failed')
		)
	}

	addNetworkStateListener(applyState)
	// A suspended process receives no events.
	appState.subscribe(state => {
		if (state === 'active') refreshState()
	})
	refreshState()

	return {
		getValue: () => isConnected,
		subscribe(listener) {
			listeners.add(listener)
			return () => void listeners.delete(listener)
		}
	}
}
