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

/**
 * Whether a transaction with `spendKeys` prevents every attempt from confirming.
 * A replacement can add an input, and spending only that one leaves the original valid.
 */
export function conflictsWithEveryAttempt(
	record: { attempts: readonly { spendKeys: string[] }[] },
	spendKeys: readonly string[]
): boolean {
	const usedKeys = new Set(spendKeys)
	// A claimed attempt has no keys until a node reports it.
	const attempts = record.attempts.filter(
		attempt => attempt.spendKeys.length > 0
	)
	return (
		attempts.length > 0 &&
		attempts.every(attempt =>
			attempt.spendKeys.some(key => usedKeys.has(key))
		)
	)
}
