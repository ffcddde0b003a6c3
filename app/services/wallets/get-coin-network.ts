import { COINS } from '@sealpost/core'

import type { CoinNetwork, ExternalCoin } from '@/types/wallet.type'

export function getCoinNetwork(coin: ExternalCoin): CoinNetwork {
	// Only ADM is on the ADM network.
	return COINS[coin].network as CoinNetwork
}
