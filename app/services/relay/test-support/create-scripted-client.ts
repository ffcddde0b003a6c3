import { createSessionScope } from '@/services/session/session-scope'

import { createOffsetClock } from '../../../../dev/device/offset-clock'
import { createRelayClient } from '../relay-client.service'

export const NETWORK_TIME_MS = 1_800_000_000_000

export function createNode(url, overrides = {}) {
	const network = overrides.network ?? 'ADM'
	return {
		id: `${network}:${url}`,
		network,
		url,
		isCustom: false,
		status: 'online',
		pingMs: 50,
		height: 100,
		...overrides
	}
}

function createObservable(value) {
	const listeners = new Set()
	return {
		getValue: () => value,
		subscribe(listener) {
			listeners.add(listener)
			return () => listeners.delete(listener)
		},
		setValue(nextValue) {
			value = nextValue
			listeners.forEach(listener => listener(value))
		}
	}
}

function createScriptedSocket(url, handlers) {
	const socket = {
		url,
		sentFrames: [],
		isClosed: false,
		send: text => socket.sentFrames.push(JSON.parse(text)),
		close: () => (socket.isClosed = true),
		receiveText: handlers.onMessage,
		receiveFrame: frame => handlers.onMessage(JSON.stringify(frame)),
		getFrames: type =>
			socket.sentFrames.filter(frame => frame.type === type),
		dropConnection: handlers.onClose,
		completeHandshake(nodes = [createNode('https://a.example')]) {
			handlers.onOpen()
			nodes.forEach(node =>
				socket.receiveFrame({ type: 'node', ...node })
			)
			socket.receiveFrame({
				type: 'pong',
				networkTimeMs: NETWORK_TIME_MS
			})
		}
	}
	return socket
}

/** A started relay client whose sockets the test drives frame by frame. Needs Jest's fake timers. */
export function createScriptedClient(preferenceOverrides = {}) {
	const sockets = []
	const events = []
	const resyncedNetworks = []
	const preferences = createObservable({
		relayUrls: ['wss://first.example'],
		isAutomatic: true,
		manualNodeUrls: {},
		disabledNodeIds: [],
		customNodes: [],
		...preferenceOverrides
	})
	const dependencies = {
		appState: createObservable('active'),
		connectivity: createObservable(true),
		crypto: { getRandomBytes: () => Uint8Array.of(0) },
		logger: { logWarning: jest.fn() },
		clock: createOffsetClock(),
		createSocket(url, handlers) {
			sockets.push(createScriptedSocket(url, handlers))
			return sockets.at(-1)
		}
	}
	const scope = createSessionScope(dependencies)
	const client = createRelayClient({
		dependencies,
		scope,
		preferences,
		emitEvent: event => events.push(event)
	})
	client.addListener('resync', ({ network }) =>
		resyncedNetworks.push(network)
	)
	client.start()
	const changePreferences = changes =>
		preferences.setValue({ ...preferences.getValue(), ...changes })
	return {
		client,
		sockets,
		events,
		resyncedNetworks,
		scope,
		changePreferences,
		...dependencies
	}
}

export function createConnectedClient(preferenceOverrides, nodes) {
	const scripted = createScriptedClient(preferenceOverrides)
	scripted.sockets[0].completeHandshake(nodes)
	return { ...scripted, socket: scripted.sockets[0] }
}
