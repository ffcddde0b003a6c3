import {
	type AdmTransaction,
	calculateAdmTransactionFee,
	calculateTransactionId
} from '@sealpost/core'

import type { EntryIndexer } from '../ledger'

export interface AdmEntry extends AdmTransaction {
	id: string
	fee: number
}

export const getSenderKey = (address: string): string => `sender:${address}`
export const getRecordKey = (address: string, key: string): string =>
	`record:${address}:${key}`

export function createAdmEntry(transaction: AdmTransaction): AdmEntry {
	return {
		...transaction,
		id: calculateTransactionId(transaction),
		fee: Number(calculateAdmTransactionFee(transaction))
	}
}

export function getSpentAmount({ amount, fee }: AdmEntry): bigint {
	return BigInt(amount) + BigInt(fee)
}

/** An address is both the index key of its transactions and the key of its balance. */
export const admIndexer: EntryIndexer<AdmEntry> = {
	getIndexKeys({ senderId, recipientId, asset }) {
		const indexKeys = [senderId, getSenderKey(senderId)]
		if (recipientId) indexKeys.push(recipientId)
		if (asset.state) indexKeys.push(getRecordKey(senderId, asset.state.key))
		return indexKeys
	},
	getBalanceChanges: entry => [
		[entry.senderId, -getSpentAmount(entry)],
		[entry.recipientId ?? entry.senderId, BigInt(entry.amount)]
	]
}
