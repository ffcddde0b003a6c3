import type { UtxoNetwork } from '../coin.constant'

import { UTXO_NETWORKS } from './utxo-network.constant'
import type { Outpoint, UnspentOutput } from './utxo.type'

/** A key for sets and maps of outputs. */
export function formatOutpoint(outpoint: Outpoint): string {
	return `${outpoint.transactionId}:${outpoint.outputIndex}`
}

export function deduplicateOutputs(
	outputs: readonly UnspentOutput[]
): UnspentOutput[] {
	const entries = outputs.map(
		output => [formatOutpoint(output), output] as const
	)
	return [...new Map(entries).values()]
}

function isMature(
	network: UtxoNetwork,
	output: UnspentOutput,
	tipHeight: number
): boolean {
	if (!output.isCoinbase) return true
	if (output.height === null) return false
	const confirmationCount = tipHeight - output.height + 1
	return confirmationCount >= UTXO_NETWORKS[network].coinbaseMaturity
}

/** The distinct, mature outputs that are not already inputs, largest first. */
export function listCandidates(request: {
	network: UtxoNetwork
	unspentOutputs: readonly UnspentOutput[]
	requiredInputs: readonly Outpoint[]
	tipHeight: number
}): UnspentOutput[] {
	const { network, unspentOutputs, requiredInputs, tipHeight } = request
	const requiredOutpoints = new Set(requiredInputs.map(formatOutpoint))
	return deduplicateOutputs(unspentOutputs)
		.filter(output => !requiredOutpoints.has(formatOutpoint(output)))
		.filter(output => isMature(network, output, tipHeight))
		.sort((first, second) => Number(second.amount - first.amount))
}
