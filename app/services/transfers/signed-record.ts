import type { CoinNetwork } from '@/types/wallet.type'

import type {
	SignedAttempt,
	SignedRecord,
	SigningPlan
} from './transfer-record.type'

/** The attempt that is rebroadcast and that a replacement builds on; none when all were rejected. */
export function findCurrentAttempt(
	record: SignedRecord
): SignedAttempt | undefined {
	return record.attempts.filter(attempt => !attempt.isRejected).at(-1)
}

export function isRejected(record: SignedRecord): boolean {
	return record.failure?.code === 'rejected'
}

/** Whether the transfer has used, or can still use, its inputs or nonce with a node's consent. */
export function holdsSpendKeys(record: SignedRecord): boolean {
	return !isRejected(record) && record.failure?.code !== 'conflict'
}

/** Once an attempt is mined, the inputs that only the other attempts spend are free. */
export function listReservedSpendKeys(record: SignedRecord): string[] {
	if (!holdsSpendKeys(record)) return []
	return record.attempts
		.filter(({ hash }) => record.height === null || hash === record.hash)
		.flatMap(attempt => attempt.spendKeys)
}

/** The current plan of each Ethereum transfer, or the original one when all were rejected. */
export function listEthereumPlans(records: readonly SignedRecord[]) {
	return records.flatMap(record => {
		const plan = (findCurrentAttempt(record) ?? record.attempts[0])?.plan
		return plan?.family === 'ethereum' ? [{ ...plan, record }] : []
	})
}

export function supportsReplacement(network: CoinNetwork): boolean {
	return network === 'BTC' || network === 'ETH'
}

/** An exchanger follows only the hash that was announced first, so only a blocked deposit can be replaced, by its cancellation. */
export function isReplaceable(record: SignedRecord): boolean {
	return (
		supportsReplacement(record.network) &&
		record.status === 'pending' &&
		record.height === null &&
		(!record.isExchangerDeposit || record.isBlocked === true)
	)
}

/** On Ethereum, the maximum. */
export function getPlanFee(plan: SigningPlan): bigint {
	return plan.family === 'utxo' ? plan.fee : plan.gas.maximumFee
}
