import type { ClientFrame } from '@sealpost/core'

import type { AppDependencies } from '@/types/dependencies.type'
import type { Unsubscribe } from '@/types/subscription.type'

import type { SessionScope } from '@/services/session/session-scope'

import { calculateReconnectDelay } from './calculate-reconnect-delay'
import type { ConnectionStatus } from './relay-client.type'
import {
	type RelaySocket,
	type RelaySocketOptions,
	openRelaySocket
} from './relay-socket'

export type RelayDependencies = Pick<
	AppDependencies,
	'appState' | 'clock' | 'connectivity' | 'createSocket' | 'crypto' | 'logger'
>

interface RelayConnectionOptions extends Pick<
	RelaySocketOptions,
	'onFrame' | 'onPong'
> {
	dependencies: RelayDependencies
	scope: SessionScope
	getRelayUrls(): readonly string[]
	/** Also called when one connection attempt replaces another. */
	onStatusChange(status: ConnectionStatus): void
}

export interface RelayConnection {
	getRelayUrl(): string | null
	sendFrame(frame: ClientFrame): void
	sendPing(): void
	/** Starts again with the first relay, without a delay. */
	restart(): void
	/** Leaves the current relay for the next one. */
	failOver(): void
}

/** Keeps one socket open to the first relay that answers. */
export function createRelayConnection(
	options: RelayConnectionOptions
): RelayConnection {
	const { dependencies, scope } = options
	let socket: RelaySocket | null = null
	let connectedUrl: string | null = null
	let relayIndex = 0
	let failureCount = 0
	let cancelReconnect: Unsubscribe | undefined

	function closeSocket(status: ConnectionStatus): void {
		cancelReconnect?.()
		socket?.close()
		socket = null
		connectedUrl = null
		options.onStatusChange(status)
	}

	function openSocket(): void {
		const relayUrls = options.getRelayUrls()
		const url = relayUrls[relayIndex % relayUrls.length]
		if (url === undefined) return closeSocket('no_relay')
		if (!dependencies.connectivity.getValue()) return closeSocket('offline')
		closeSocket('connecting')
		socket = openRelaySocket({
			url,
			dependencies,
			scope,
			onFrame: options.onFrame,
			onFailure: failOver,
			onPong(pong) {
				options.onPong(pong)
				// The handshake does not reset the backoff: a relay may close right after it.
				if (connectedUrl) failureCount = 0
				else {
					connectedUrl = url
					options.onStatusChange('connected')
				}
			}
		})
	}

	function failOver(): void {
		closeSocket('connecting')
		relayIndex += 1
		failureCount += 1
		const [randomByte = 0] = dependencies.crypto.getRandomBytes(1)
		const delayMs = calculateReconnectDelay({
			failureCount,
			relayCount: options.getRelayUrls().length,
			jitter: randomByte / 255
		})
		cancelReconnect = scope.scheduleTimeout(openSocket, delayMs)
	}

	function restart(): void {
		if (scope.isClosed()) return
		relayIndex = 0
		failureCount = 0
		openSocket()
	}

	scope.addCleanup(() => closeSocket('offline'))

	return {
		getRelayUrl: () => connectedUrl,
		sendFrame: frame => socket?.sendFrame(frame),
		sendPing: () => socket?.sendPing(),
		restart,
		failOver
	}
}
