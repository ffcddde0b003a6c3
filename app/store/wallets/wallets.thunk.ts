import type { Coin } from '@sealpost/core'

import type { Unsubscribe } from '@/types/subscription.type'
import type { CoinNetwork } from '@/types/wallet.type'

import { type AppThunk, createSessionThunk } from '@/store/thunk'

import { selectVisibleCoins } from './wallets.selector'
import { walletsSlice } from './wallets.slice'

/** Returns `false` when it refuses to hide the last visible coin. */
export function setCoinVisibility(
	coin: Coin,
	isVisible: boolean
): AppThunk<boolean> {
	return (dispatch, getState) => {
		const { hideCoin, showCoin } = walletsSlice.actions
		dispatch(isVisible ? showCoin(coin) : hideCoin(coin))
		return selectVisibleCoins(getState()).includes(coin) === isVisible
	}
}

export const refreshWallets = createSessionThunk(({ session }) =>
	session.wallets.refreshWallets()
)

/** For an effect of the open wallet screen: return the result as its cleanup. */
export function watchWallet(coin: Coin): AppThunk<Unsubscribe | undefined> {
	return (_dispatch, _getState, { sessions }) =>
		sessions.hasSession()
			? sessions.getSession().wallets.watchWallet(coin)
			: undefined
}

export const refreshAddressRecords = createSessionThunk(({ session }) =>
	session.wallets.refreshAddressRecords()
)

/** `networks` are those of `selectAddressPublication`, whose fee the user has accepted. */
export const publishAddresses = createSessionThunk(
	({ session }, networks: readonly CoinNetwork[]) =>
		session.wallets.publishAddresses(networks)
)
