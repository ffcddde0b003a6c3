import { MAX_NODE_LAG_BLOCKS, type NodeHealth } from '@sealpost/core'

import type { NodeStatus } from '../adapters/node-adapter.type'
import { NodeError, type NodeErrorKind } from '../adapters/node-error'

export interface HealthState extends Pick<
	NodeHealth,
	'status' | 'pingMs' | 'height'
> {
	/** The node's clock minus the relay's; kept while the node is offline. */
	clockOffsetMs: number | null
	/** Why the node is offline. */
	failureKind: NodeErrorKind | null
	/** Start time of the last completed check. */
	checkedAtMs: number | null
}

interface HealthMonitorOptions {
	fetchStatus(): Promise<NodeStatus>
	getTipHeight(): number
	/** Also called after the first check, whatever its result. */
	onStatusChange(): void
}

export interface HealthMonitor {
	readonly state: Readonly<HealthState>
	/** Joins a running check, and skips the check when the last one is younger than `maxAgeMs`. Never rejects. */
	checkHealth(maxAgeMs?: number): Promise<void>
	/** Compares the last reported height with the current tip. */
	updateLagStatus(): void
	markOffline(failureKind: NodeErrorKind): void
}

export function createHealthMonitor({
	fetchStatus,
	getTipHeight,
	onStatusChange
}: HealthMonitorOptions): HealthMonitor {
	const state: HealthState = {
		status: 'offline',
		pingMs: null,
		height: null,
		clockOffsetMs: null,
		failureKind: null,
		checkedAtMs: null
	}
	let reportedStatus: NodeHealth['status'] | null = null
	let runningCheck: Promise<void> | null = null

	function setStatus(status: NodeHealth['status']): void {
		state.status = status
		if (status === reportedStatus) return
		reportedStatus = status
		onStatusChange()
	}

	function updateLagStatus(): void {
		if (state.height === null) return
		const lag = getTipHeight() - state.height
		setStatus(lag > MAX_NODE_LAG_BLOCKS ? 'slow' : 'online')
	}

	function markOffline(failureKind: NodeErrorKind): void {
		state.pingMs = null
		state.height = null
		state.failureKind = failureKind
		setStatus('offline')
	}

	async function runCheck(): Promise<void> {
		const startedAtMs = Date.now()
		try {
			const { height, timeMs } = await fetchStatus()
			state.pingMs = Math.max(0, Date.now() - startedAtMs)
			state.height = height
			state.failureKind = null
			// Ignoring the reply's latency errs toward the past; a node refuses future timestamps.
			if (timeMs !== undefined) state.clockOffsetMs = timeMs - Date.now()
			updateLagStatus()
		} catch (error) {
			if (!(error instanceof NodeError)) throw error
			// A node that answers 429 is running, so it keeps its status.
			if (error.kind !== 'rate_limited' || state.height === null)
				markOffline(error.kind)
		} finally {
			state.checkedAtMs = startedAtMs
		}
	}

	async function checkHealth(maxAgeMs = 0): Promise<void> {
		const ageMs = Math.abs(Date.now() - (state.checkedAtMs ?? -Infinity))
		if (ageMs < maxAgeMs) return
		runningCheck ??= runCheck().finally(() => {
			runningCheck = null
		})
		await runningCheck
	}

	return { state, checkHealth, updateLagStatus, markOffline }
}
