import { NETWORKS, type Network } from '@sealpost/core'
import {
	existsSync,
	mkdirSync,
	readFileSync,
	renameSync,
	writeFileSync
} from 'node:fs'
import path from 'node:path'

import type { ChainSnapshot } from '../chains/chain.type'
import type { StandInChains } from '../chains/create-stand-in-chains'
import type { Entry } from '../chains/ledger'

const FORMAT_VERSION = 1
const SAVE_INTERVAL_MS = 1000

interface ChainFile {
	version: number
	savedAtMs: number
	snapshots: Record<Network, ChainSnapshot<Entry>>
}

/** Returns false when `filePath` holds no chains of this format. Adds the blocks of the downtime. */
export function restoreChains(
	chains: StandInChains,
	filePath: string
): boolean {
	if (!existsSync(filePath)) return false
	const { version, savedAtMs, snapshots } = JSON.parse(
		readFileSync(filePath, 'utf8')
	) as ChainFile
	if (version !== FORMAT_VERSION) return false
	for (const network of NETWORKS) {
		const chain = chains.getChain(network)
		chain.restoreSnapshot(snapshots[network])
		chain.ledger.addEmptyBlocks(
			Math.ceil(
				Math.max(0, Date.now() - savedAtMs) /
					chain.options.blockIntervalMs
			)
		)
	}
	return true
}

/** Saves the chains whenever a transaction has changed. Returns the function that saves them a last time. */
export function persistChains(
	chains: StandInChains,
	filePath: string
): () => void {
	let savedContent = ''

	function saveChains(isForced: boolean): void {
		const snapshots = Object.fromEntries(
			NETWORKS.map(network => [
				network,
				chains.getChain(network).createSnapshot()
			])
		)
		const content = JSON.stringify(
			Object.values(snapshots).map(({ ledger, pool }) => [
				ledger.entries.length,
				ledger.forkHeights,
				pool
			])
		)
		if (content === savedContent && !isForced) return
		savedContent = content
		// The rename is atomic, so a killed process leaves a complete file.
		writeFileSync(
			`${filePath}.tmp`,
			JSON.stringify({
				version: FORMAT_VERSION,
				savedAtMs: Date.now(),
				snapshots
			})
		)
		renameSync(`${filePath}.tmp`, filePath)
	}

	mkdirSync(path.dirname(filePath), { recursive: true })
	const timer = setInterval(() => saveChains(false), SAVE_INTERVAL_MS)
	return () => {
		clearInterval(timer)
		saveChains(true)
	}
}
