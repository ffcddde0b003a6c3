import type { SqlExecutor } from '@/types/storage.type'

import type { SessionContext } from '@/services/session/session-context.type'

import { saveState, selectState } from './storage/state-table'

/** Nodes and relays replace blocks only this close to the tip. */
export const REORGANIZATION_WINDOW_BLOCKS = 30

/** Exceeds every timeout and retry delay of the outbox. */
const MAX_SCHEDULED_DELAY_MS = 15 * 60_000

/** A time beyond every delay came from a relay with a wrong clock, and waiting for it would block a chat. */
export function isTimeReached(
	scheduledTimeMs: number,
	networkTimeMs: number
): boolean {
	const delayMs = scheduledTimeMs - networkTimeMs
	return delayMs <= 0 || delayMs > MAX_SCHEDULED_DELAY_MS
}

/** The ADM chain's height and time, as last reported. */
export interface ChainState {
	load(sql: SqlExecutor): Promise<void>
	saveClockOffset(sql: SqlExecutor): Promise<void>
	setHeight(height: number): void
	/** The reported height, or else the stored one. */
	estimateHeight(): number
	/** Rejects with `RelayError`. */
	fetchTimeMs(): Promise<number>
	/** The last result of `fetchTimeMs`, which a jump of the device clock cannot move ahead. */
	getLastTimeMs(): number
	/** Device time corrected by its last known error. For display, never for signing or a timeout. */
	estimateTimeMs(): number
}

export function createChainState({ clock, relay }: SessionContext): ChainState {
	let reportedHeight: number | null = null
	let storedHeight = 0
	let clockOffsetMs: number | null = null
	let lastTimeMs: number | null = null

	const estimateTimeMs = (): number =>
		Math.floor(clock.getWallTimeMs() + (clockOffsetMs ?? 0))

	return {
		async load(sql) {
			storedHeight = (await selectState(sql, 'lastReadHeight')) ?? 0
			const storedOffsetMs = await selectState(sql, 'clockOffsetMs')
			clockOffsetMs ??= storedOffsetMs
		},
		saveClockOffset: sql =>
			saveState(sql, 'clockOffsetMs', clockOffsetMs ?? 0),
		setHeight(height) {
			reportedHeight = height
		},
		estimateHeight: () => reportedHeight ?? storedHeight,
		async fetchTimeMs() {
			lastTimeMs = await relay.getNetworkTimeMs()
			clockOffsetMs = lastTimeMs - clock.getWallTimeMs()
			return lastTimeMs
		},
		getLastTimeMs: () => lastTimeMs ?? estimateTimeMs(),
		estimateTimeMs
	}
}
