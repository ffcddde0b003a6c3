import type { RelayClient, RelayEvents } from './relay-client.type'

type ListenerSets = {
	[Name in keyof RelayEvents]: Set<(event: RelayEvents[Name]) => void>
}

export interface RelayEventEmitter extends Pick<RelayClient, 'addListener'> {
	emit<Name extends keyof RelayEvents>(
		eventName: Name,
		event: RelayEvents[Name]
	): void
}

export function createRelayEventEmitter(): RelayEventEmitter {
	const listeners: ListenerSets = {
		transaction: new Set(),
		block: new Set(),
		resync: new Set()
	}
	return {
		addListener(eventName, listener) {
			listeners[eventName].add(listener)
			return () => listeners[eventName].delete(listener)
		},
		emit(eventName, event) {
			for (const listener of [...listeners[eventName]]) listener(event)
		}
	}
}
