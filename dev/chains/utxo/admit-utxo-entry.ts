import { type Outpoint, type UtxoNetwork, formatOutpoint } from '@sealpost/core'

import { createRefusal, getPoolEntries, locateEntry } from '../chain-state'
import type { ChainState } from '../chain.type'

import { type UtxoEntry, calculateFee } from './utxo-entry'

// The texts in this file are those of Bitcoin Core.
const MISSING_INPUT_REASON = 'bad-txns-inputs-missingorspent'

/** In base units. BTC has the P2WPKH dust limit and a rate that allows for the witness discount. */
const RELAY_POLICIES: Record<
	UtxoNetwork,
	{ dustLimit: bigint; feePerKilobyte: bigint }
> = {
	BTC: { dustLimit: 294n, feePerKilobyte: 400n },
	DOGE: { dustLimit: 100_000n, feePerKilobyte: 100_000n },
	DASH: { dustLimit: 540n, feePerKilobyte: 1000n }
}

export function isSpentInBlock(
	{ ledger }: ChainState<UtxoEntry>,
	outpoint: Outpoint
): boolean {
	return ledger.getIndexedEntries(formatOutpoint(outpoint)).length > 0
}

/** Compares the input's public key with the spent output; the signature itself is not verified. */
function resolveInput(
	state: ChainState<UtxoEntry>,
	input: UtxoEntry['inputs'][number]
): UtxoEntry['inputs'][number] {
	const output = locateEntry(state, input.transactionId, Infinity)?.entry
		.outputs[input.outputIndex]
	if (!output || isSpentInBlock(state, input))
		throw createRefusal(MISSING_INPUT_REASON)
	if (output.address !== input.address)
		throw createRefusal('mandatory-script-verify-flag-failed')
	return { ...input, amount: output.amount }
}

function addDescendants(
	entries: readonly UtxoEntry[],
	poolEntries: readonly UtxoEntry[]
): UtxoEntry[] {
	const ids = new Set(entries.map(({ id }) => id))
	// The pool lists a parent before its children.
	for (const { id, inputs } of poolEntries) {
		if (inputs.some(input => ids.has(input.transactionId))) ids.add(id)
	}
	return poolEntries.filter(({ id }) => ids.has(id))
}

function replaceConflicts(
	state: ChainState<UtxoEntry>,
	entry: UtxoEntry,
	relayFee: bigint
): void {
	const outpoints = new Set(entry.inputs.map(formatOutpoint))
	const poolEntries = getPoolEntries(state)
	const conflicts = poolEntries.filter(({ inputs }) =>
		inputs.some(input => outpoints.has(formatOutpoint(input)))
	)
	if (conflicts.some(conflict => !conflict.isReplaceable))
		throw createRefusal('txn-mempool-conflict')
	const replacedEntries = addDescendants(conflicts, poolEntries)
	if (
		replacedEntries.some(({ id }) =>
			entry.inputs.some(input => input.transactionId === id)
		)
	)
		throw createRefusal('bad-txns-spends-conflicting-tx')
	const replacedFee = replacedEntries.reduce(
		(total, replacedEntry) => total + calculateFee(replacedEntry),
		0n
	)
	if (calculateFee(entry) < replacedFee + relayFee)
		throw createRefusal('insufficient fee')
	for (const { id } of replacedEntries) state.pool.delete(id)
}

/** Returns `parsedEntry` with its input amounts. */
export function admitUtxoEntry(
	network: UtxoNetwork,
	state: ChainState<UtxoEntry>,
	parsedEntry: UtxoEntry
): UtxoEntry {
	const { dustLimit, feePerKilobyte } = RELAY_POLICIES[network]
	const { inputs, outputs, rawTx } = parsedEntry
	if (new Set(inputs.map(formatOutpoint)).size < inputs.length)
		throw createRefusal('bad-txns-inputs-duplicate')
	if (outputs.some(({ amount }) => BigInt(amount) < dustLimit))
		throw createRefusal('dust')
	const entry = {
		...parsedEntry,
		inputs: inputs.map(input => resolveInput(state, input))
	}
	const relayFee = (feePerKilobyte * BigInt(rawTx.length / 2)) / 1000n
	if (calculateFee(entry) < 0n) throw createRefusal('bad-txns-in-belowout')
	if (calculateFee(entry) < relayFee)
		throw createRefusal('min relay fee not met')
	replaceConflicts(state, entry, relayFee)
	return entry
}
