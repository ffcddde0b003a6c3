import {
	type ClientFrame,
	FrameError,
	type RelayFrame,
	parseRelayFrame
} from '@sealpost/core'

import type { AppDependencies } from '@/types/dependencies.type'
import type { Unsubscribe } from '@/types/subscription.type'

import type { SessionScope } from '@/services/session/session-scope'

const PING_INTERVAL_MS = 25_000
const PONG_TIMEOUT_MS = 10_000

export interface Pong {
	networkTimeMs: number | null
	roundTripMs: number
}

export interface RelaySocketOptions {
	url: string
	dependencies: Pick<AppDependencies, 'clock' | 'createSocket' | 'logger'>
	scope: SessionScope
	onFrame(frame: Exclude<RelayFrame, { type: 'pong' }>): void
	/** The first pong follows the relay's list of nodes and completes the handshake. */
	onPong(pong: Pong): void
	/** The socket closed or stopped answering. Not called after `close`. */
	onFailure(): void
}

export interface RelaySocket {
	sendFrame(frame: ClientFrame): void
	/** Does nothing while a ping is unanswered. */
	sendPing(): void
	close(): void
}

/** One WebSocket with frame parsing and a heartbeat that detects a half-open connection. */
export function openRelaySocket(options: RelaySocketOptions): RelaySocket {
	const { clock, createSocket, logger } = options.dependencies
	let state: 'opening' | 'open' | 'closed' = 'opening'
	let pingTimeMs: number | null = null
	let cancelTimer: Unsubscribe | undefined

	function replaceTimer(callback: () => void, delayMs: number): void {
		cancelTimer?.()
		cancelTimer = options.scope.scheduleTimeout(callback, delayMs)
	}

	function sendFrame(frame: ClientFrame): void {
		if (state === 'open') socket.send(JSON.stringify(frame))
	}

	function sendPing(): void {
		if (state !== 'open' || pingTimeMs !== null) return
		pingTimeMs = clock.getMonotonicTimeMs()
		replaceTimer(handleFailure, PONG_TIMEOUT_MS)
		sendFrame({ type: 'ping' })
	}

	function handlePong(networkTimeMs: number | null): void {
		if (pingTimeMs === null) return
		const roundTripMs = clock.getMonotonicTimeMs() - pingTimeMs
		pingTimeMs = null
		replaceTimer(sendPing, PING_INTERVAL_MS)
		options.onPong({ networkTimeMs, roundTripMs })
	}

	function readFrame(text: string): RelayFrame | null {
		try {
			return parseRelayFrame(text)
		} catch (error) {
			if (!(error instanceof FrameError)) throw error
			logger.logWarning('relay_frame_malformed', { length: text.length })
			return null
		}
	}

	function handleMessage(text: string): void {
		const frame = state === 'open' ? readFrame(text) : null
		if (!frame) return
		if (frame.type === 'pong') handlePong(frame.networkTimeMs)
		else options.onFrame(frame)
	}

	function handleOpen(): void {
		if (state !== 'opening') return
		state = 'open'
		sendPing()
	}

	function close(): void {
		if (state === 'closed') return
		state = 'closed'
		cancelTimer?.()
		socket.close()
	}

	function handleFailure(): void {
		if (state === 'closed') return
		close()
		options.onFailure()
	}

	const socket = createSocket(options.url, {
		onOpen: handleOpen,
		onMessage: handleMessage,
		onClose: handleFailure
	})
	replaceTimer(handleFailure, PONG_TIMEOUT_MS)
	return { sendFrame, sendPing, close }
}
