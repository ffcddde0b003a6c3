import { type Rate, SUPPORTED_COINS, rateSchema } from '@sealpost/core'
import { z } from 'zod'

import type { SessionContext } from '@/services/session/session-context.type'
import { getCurrentTimeMs } from '@/services/wallets/get-current-time'

const TICK_INTERVAL_MS = 30_000
const FETCH_INTERVAL_MS = 4 * 60_000
const FETCH_TIMEOUT_MS = 15_000

const supportedRateSchema = rateSchema.extend({ coin: z.enum(SUPPORTED_COINS) })

export interface RatesService {
	start(): void
	/** Never rejects: after a failure the last rates stay, and become stale. */
	refreshRates(): Promise<void>
}

/** The socket and `GET /rates` share a host, a port and any path prefix. */
export function getRatesUrl(relayUrl: string): string {
	const [baseUrl = ''] = relayUrl.split(/[?#]/)
	return `${baseUrl.replace(/^ws/i, 'http').replace(/\/+$/, '')}/rates`
}

export function createRatesService(context: SessionContext): RatesService {
	const { appState, clock, emitEvent, logger, relay, scope } = context
	let lastFetch: { relayUrl: string; timeMs: number } | null = null

	async function fetchRates(relayUrl: string): Promise<Rate[]> {
		const controller = new AbortController()
		const cancelTimeout = scope.scheduleTimeout(
			() => controller.abort(),
			FETCH_TIMEOUT_MS
		)
		// A browser's `fetch` throws when it is called as a method of another object.
		const { fetch } = context
		try {
			const response = await fetch(getRatesUrl(relayUrl), {
				signal: controller.signal
			})
			if (!response.ok)
				throw new Error(`GET /rates returned status ${response.status}`)
			// One malformed row must not hide the others.
			const rows = z.array(z.unknown()).parse(await response.json())
			return rows.flatMap(
				row => supportedRateSchema.safeParse(row).data ?? []
			)
		} finally {
			cancelTimeout()
		}
	}

	async function checkAge(): Promise<void> {
		emitEvent({
			type: 'rates/ageChecked',
			payload: { nowMs: await getCurrentTimeMs(context) }
		})
	}

	async function refreshRates(): Promise<void> {
		const relayUrl = relay.getRelayUrl()
		if (relayUrl === null) return
		lastFetch = { relayUrl, timeMs: clock.getMonotonicTimeMs() }
		try {
			const rates = await fetchRates(relayUrl)
			emitEvent({
				type: 'rates/fetched',
				payload: { rates, nowMs: await getCurrentTimeMs(context) }
			})
		} catch {
			lastFetch = null
			logger.logWarning('rates_fetch_failed')
		}
	}

	function refreshWhenDue(): void {
		const isCurrent =
			lastFetch?.relayUrl === relay.getRelayUrl() &&
			clock.getMonotonicTimeMs() - lastFetch.timeMs < FETCH_INTERVAL_MS
		if (!isCurrent && appState.getValue() === 'active')
			scope.runInBackground('refresh_rates', refreshRates)
	}

	function runTick(): void {
		scope.runInBackground('check_rate_age', checkAge)
		refreshWhenDue()
		scope.scheduleTimeout(runTick, TICK_INTERVAL_MS)
	}

	function handleAppStateChange(): void {
		if (appState.getValue() !== 'active') return
		// The monotonic clock may have paused while the device slept.
		lastFetch = null
		scope.runInBackground('check_rate_age', checkAge)
		refreshWhenDue()
	}

	return {
		start() {
			scope.addCleanup(relay.addListener('resync', refreshWhenDue))
			scope.addCleanup(appState.subscribe(handleAppStateChange))
			runTick()
		},
		refreshRates
	}
}
