import { type Outpoint, formatOutpoint } from '@sealpost/core'

import type { BalanceChange, EntryIndexer } from '../ledger'

/** `amount` is a decimal string of base units. */
export interface UtxoOutput {
	address: string | null
	amount: string
}

export interface UtxoEntry {
	id: string
	rawTx: string
	/** `amount` is 0 until the pool has admitted the entry. */
	inputs: (Outpoint & UtxoOutput)[]
	outputs: UtxoOutput[]
	/** BIP-125. */
	isReplaceable: boolean
	/** A funding transaction spends an output that is not on the chain. */
	isFunding: boolean
}

export function sumOutputs(outputs: readonly UtxoOutput[]): bigint {
	return outputs.reduce((total, { amount }) => total + BigInt(amount), 0n)
}

export function calculateFee({ inputs, outputs }: UtxoEntry): bigint {
	return sumOutputs(inputs) - sumOutputs(outputs)
}

function listBalanceChanges(
	outputs: readonly UtxoOutput[],
	sign: bigint
): BalanceChange[] {
	return outputs.flatMap(({ address, amount }) =>
		address === null ? [] : [[address, sign * BigInt(amount)]]
	)
}

/** An address indexes its transactions, and an outpoint indexes the transaction that spends it. */
export const utxoIndexer: EntryIndexer<UtxoEntry> = {
	getIndexKeys: ({ inputs, outputs }) => [
		...inputs.map(formatOutpoint),
		...[...inputs, ...outputs].flatMap(({ address }) => address ?? [])
	],
	getBalanceChanges: ({ inputs, outputs }) => [
		...listBalanceChanges(inputs, -1n),
		...listBalanceChanges(outputs, 1n)
	]
}
