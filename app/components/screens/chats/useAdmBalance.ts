import { useAppSelector } from '@/hooks/useStore'

import { selectWallet } from '@/store/wallets/wallets.selector'

/** In base units; `null` until the first read, which must not be taken for 0. */
export function useAdmBalance(): bigint | null {
	const amount = useAppSelector(
		state => selectWallet(state, 'ADM').balance?.amount
	)
	return amount === undefined ? null : BigInt(amount)
}
