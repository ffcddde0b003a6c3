import { COINS, type Coin } from '@sealpost/core'

import { selectConnectionProblem } from '@/store/connection/connection.selector'
import type { RootState } from '@/store/root.reducer'
import { selectWallet } from '@/store/wallets/wallets.selector'

/** The last read failed, or no node of the coin's network can be asked. */
export const selectIsBalanceOutdated = (
	state: RootState,
	coin: Coin
): boolean =>
	selectWallet(state, coin).isOutdated ||
	selectConnectionProblem(state, COINS[coin].network) === 'no_node'

/** The balance has never been read, and a read can be expected. */
export function selectIsBalanceLoading(state: RootState, coin: Coin): boolean {
	const { balance, isOutdated } = selectWallet(state, coin)
	const problem = selectConnectionProblem(state, COINS[coin].network)
	return (
		!balance &&
		!isOutdated &&
		(problem === null || problem === 'connecting')
	)
}
