import { selectWallet } from '@/store/wallets/wallets.selector'

import { SIMULATED_COINS } from '../simulation.constant'
import type { Invariant } from '../simulation.type'

export const findWrongBalance: Invariant = ({ devices, network }) => {
	for (const { app, name, user } of devices) {
		for (const coin of SIMULATED_COINS) {
			const { balance } = selectWallet(app.getState(), coin)
			const expectedAmount = String(
				network.chains.getBalance(coin, user.getCoinAddress(coin))
			)
			if (
				balance?.amount !== expectedAmount ||
				balance.incomingAmount !== '0'
			)
				return `${name} shows ${balance?.amount} ${coin} with ${balance?.incomingAmount} incoming; the chain has ${expectedAmount}`
		}
	}
	return undefined
}
