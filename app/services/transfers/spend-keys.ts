import { type CoinTransaction, formatOutpoint } from '@sealpost/core'

import type { SigningPlan } from './transfer-record.type'

export function formatNonceKey(address: string, nonce: number): string {
	return `${address.toLowerCase()}:${nonce}`
}

export function getTransactionSpendKeys(
	transaction: CoinTransaction
): string[] {
	return transaction.family === 'utxo'
		? transaction.inputs.map(formatOutpoint)
		: [formatNonceKey(transaction.from, transaction.nonce)]
}

export function getPlanSpendKeys(plan: SigningPlan): string[] {
	return plan.family === 'utxo'
		? plan.inputs.map(formatOutpoint)
		: [formatNonceKey(plan.ownAddress, plan.nonce)]
}

export function listSpendKeys(record: {
	attempts: readonly { spendKeys: string[] }[]
}): string[] {
	return record.attempts.flatMap(attempt => attempt.spendKeys)
}
