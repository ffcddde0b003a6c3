import type { Network } from '../coins/coin.constant'

import { ADM_TRANSACTION_TYPE } from './adamant.constant'
import type { AdmTransaction } from './transaction.schema'

export const CONTACT_LIST_RECORD_KEY = 'contact_list'

/** Every ERC-20 token uses the record of its network, ETH. */
export const ADDRESS_RECORD_KEYS = {
	BTC: 'btc:address',
	ETH: 'eth:address',
	DOGE: 'doge:address',
	DASH: 'dash:address'
} as const satisfies Record<Exclude<Network, 'ADM'>, string>

/**
 * Returns the value of a verified transaction if it is the expected record,
 * otherwise `null`. The signature does not fix the boundary between value and
 * key, and covers no `asset.state` on a transaction of another type.
 */
export function getRecordValue(
	transaction: AdmTransaction,
	expected: { ownerAddress: string; key: string }
): string | null {
	const { state } = transaction.asset
	const isExpectedRecord =
		transaction.type === ADM_TRANSACTION_TYPE.record &&
		transaction.senderId === expected.ownerAddress &&
		state?.key === expected.key
	return isExpectedRecord ? state.value : null
}
