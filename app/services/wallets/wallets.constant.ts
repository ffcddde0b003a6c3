import type { DerivationScheme } from '@sealpost/core'

import type { CoinNetwork } from '@/types/wallet.type'

export const COIN_NETWORKS: readonly CoinNetwork[] = [
	'BTC',
	'ETH',
	'DOGE',
	'DASH'
]

export const DERIVATION_SCHEMES: readonly DerivationScheme[] = [
	'standard',
	'adamant'
]
