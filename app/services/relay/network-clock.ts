import type { Clock } from '@/types/device.type'

import type { SessionScope } from '@/services/session/session-scope'

import { createPendingReplies } from './pending-replies'
import type { RelayConnection } from './relay-connection'
import type { Pong } from './relay-socket'
import { RelayError } from './relay.error'

// A node accepts a message from 0.5 s ahead of its time to 6 s behind it.
const MAX_LATENCY_CORRECTION_MS = 400
const MAX_ROUND_TRIP_MS = 2000
// Longer than the ping interval, so only a suspended process has an older sample.
const MAX_SAMPLE_AGE_MS = 40_000

interface TimeSample {
	networkTimeMs: number
	roundTripMs: number
	monotonicTimeMs: number
}

export interface NetworkClock {
	getNetworkTimeMs(): Promise<number>
	handlePong(pong: Pong): void
	handleDisconnection(): void
}

/** Extrapolates the ADM node's time from the last pong. */
export function createNetworkClock(
	connection: RelayConnection,
	clock: Clock,
	scope: SessionScope
): NetworkClock {
	const pongs = createPendingReplies<void>(scope)
	let sample: TimeSample | null = null

	const isAccurate = ({
		roundTripMs,
		monotonicTimeMs
	}: TimeSample): boolean =>
		roundTripMs <= MAX_ROUND_TRIP_MS &&
		clock.getMonotonicTimeMs() - monotonicTimeMs <= MAX_SAMPLE_AGE_MS

	return {
		async getNetworkTimeMs() {
			if (!connection.getRelayUrl())
				throw new RelayError('disconnected', 'no relay is connected')
			if (!sample || !isAccurate(sample)) {
				const pong = pongs.waitForReply('pong')
				connection.sendPing()
				await pong
			}
			if (!sample)
				throw new RelayError(
					'no_node',
					'the relay reports no network time'
				)
			return Math.round(
				sample.networkTimeMs +
					clock.getMonotonicTimeMs() -
					sample.monotonicTimeMs
			)
		},
		handlePong({ networkTimeMs, roundTripMs }) {
			sample =
				networkTimeMs === null
					? null
					: {
							networkTimeMs:
								networkTimeMs +
								Math.min(
									roundTripMs / 2,
									MAX_LATENCY_CORRECTION_MS
								),
							roundTripMs,
							monotonicTimeMs: clock.getMonotonicTimeMs()
						}
			pongs.resolveReply('pong')
		},
		handleDisconnection() {
			sample = null
			pongs.rejectAllReplies(
				new RelayError('disconnected', 'the relay connection closed')
			)
		}
	}
}
