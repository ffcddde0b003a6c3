import type { Coin, QueryResult } from '@sealpost/core'

import type { RelayClient } from '@/services/relay/relay-client.type'
import { describePayment } from '@/services/transfers/tracking/describe-payment'

/**
 * The part of `unconfirmed` that other senders can still replace. A balance nets
 * it against the own pending spending, so only the pool transactions reveal it.
 */
export async function readIncomingAmount(
	relay: RelayClient,
	{ coin, address }: { coin: Coin; address: string },
	balance: QueryResult<'balance'>
): Promise<bigint> {
	const unconfirmedAmount = BigInt(balance.unconfirmed)
	const poolChange = unconfirmedAmount - BigInt(balance.confirmed)
	if (poolChange === 0n) return 0n
	const { transactions } = await relay.sendQuery(coin, 'history', { address })
	const listedAmount = transactions
		.filter(({ height }) => height === null)
		.map(transaction => describePayment(coin, address, transaction))
		.reduce(
			(total, payment) =>
				payment?.direction === 'in'
					? total + BigInt(payment.amount)
					: total,
			0n
		)
	// The page can omit pool transactions, and can list some that are newer than `balance`.
	if (listedAmount < poolChange) return poolChange
	return listedAmount < unconfirmedAmount ? listedAmount : unconfirmedAmount
}
