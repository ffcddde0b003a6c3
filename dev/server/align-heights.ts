import { NETWORKS } from '@sealpost/core'

import type { StandInChains } from '../chains/create-stand-in-chains'

const GENESIS_TIME_MS = Date.UTC(2026, 0, 1)

/**
 * Adds empty blocks up to the height that continuous mining would have reached.
 * Heights then keep rising when the saved state is lost, so an app's cached
 * sync cursor never lies above the tip.
 */
export function alignHeights(chains: StandInChains): void {
	for (const network of NETWORKS) {
		const { ledger, options } = chains.getChain(network)
		const expectedHeight = Math.floor(
			(chains.getTimeMs() - GENESIS_TIME_MS) / options.blockIntervalMs
		)
		ledger.addEmptyBlocks(Math.max(0, expectedHeight - ledger.getHeight()))
	}
}
