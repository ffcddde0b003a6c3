import type { Rate } from '@sealpost/core'
import { type Relay, type RelayOptions, createRelay } from '@sealpost/relay'

import { getStandInRates } from '../chains/rate-table'

/** The real relay core behind a URL that only test devices resolve. */
export interface TestRelay {
	url: string
	/** Serves `GET /rates`. A test may replace it; when it throws, the reply is HTTP 500. */
	getRates(): readonly Rate[]
	/** `null` while the relay is stopped. */
	getCore(): Relay | null
	/** Starts a new process, which shares no state with the previous one. */
	start(): Promise<void>
	stop(): void
}

export function createTestRelay(url: string, options: RelayOptions): TestRelay {
	let core: Relay | null = null
	return {
		url,
		getRates: getStandInRates,
		getCore: () => core,
		async start() {
			core?.stop()
			core = createRelay(options)
			await core.start()
		},
		stop() {
			core?.stop()
			core = null
		}
	}
}
