import type { CoinNetwork } from '@/types/wallet.type'

import { MINUTE_MS } from '@/config/time.constant'

interface TrackingRules {
	/** Confirmation count from which a reorganization is no longer looked for. */
	finalityDepth: number
	/** The official apps' bound on the difference between a claim's time and its block's. */
	claimTimeToleranceMs: number
	/** How far a block's timestamp can precede the broadcast of a transaction in it. */
	blockTimeLagMs: number
}

export const TRACKING_RULES: Record<CoinNetwork, TrackingRules> = {
	BTC: {
		finalityDepth: 6,
		claimTimeToleranceMs: 180 * MINUTE_MS,
		blockTimeLagMs: 10 * MINUTE_MS
	},
	ETH: {
		finalityDepth: 64,
		claimTimeToleranceMs: 20 * MINUTE_MS,
		blockTimeLagMs: 12_000
	},
	DOGE: {
		finalityDepth: 20,
		claimTimeToleranceMs: 15 * MINUTE_MS,
		blockTimeLagMs: 2 * MINUTE_MS
	},
	DASH: {
		finalityDepth: 6,
		claimTimeToleranceMs: 800_000,
		blockTimeLagMs: 3 * MINUTE_MS
	}
}

/** A transaction that this device did not sign is no longer polled after this time unseen. */
export const UNSEEN_TIMEOUT_MS = 180 * MINUTE_MS
