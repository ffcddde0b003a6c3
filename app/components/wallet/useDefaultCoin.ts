import type { Coin } from '@sealpost/core'

import { useAppSelector } from '@/hooks/useStore'

import { selectVisibleCoins } from '@/store/wallets/wallets.selector'

/** The first visible coin, for a form that was opened without one. */
export const useDefaultCoin = (): Coin =>
	useAppSelector(selectVisibleCoins)[0] ?? 'ADM'
