import type { Coin } from '@sealpost/core'

import { useAppSelector } from '@/hooks/useStore'

import type { FiatValue } from '@/types/wallet.type'

import { selectFiatValue } from '@/store/rates/rates.selector'

/** `amount` is in base units. The result is `null` without an amount or a rate. */
export const useFiatValue = (
	coin: Coin,
	amount: string | null
): FiatValue | null =>
	useAppSelector(state => selectFiatValue(state, coin, amount))
