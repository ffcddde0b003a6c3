import { configureStore } from '@reduxjs/toolkit'
import { SUPPORTED_COINS } from '@sealpost/core'

import { rootReducer } from '@/store/root.reducer'

import { selectWalletPreferences } from './wallet-preferences.selector'
import {
	selectCoinOrder,
	selectTotalFiatValue,
	selectVisibleCoins,
	selectWallet
} from './wallets.selector'
import { reorderCoins } from './wallets.slice'
import { setCoinVisibility } from './wallets.thunk'

const createStore = () => configureStore({ reducer: rootReducer })

function createBalanceEvent(coin, amount) {
	return {
		type: 'wallets/balanceRead',
		payload: {
			coin,
			scheme: 'standard',
			balance: { amount, incomingAmount: '0', syncedAtMs: 0 }
		}
	}
}

function createRatesEvent(coins) {
	const rates = coins.map(coin => ({
		coin,
		usdPrice: '1',
		fiat: 'USD',
		fiatPerUsd: '1',
		fetchedAt: new Date(0).toISOString()
	}))
	return { type: 'rates/fetched', payload: { rates, nowMs: 0 } }
}

it('omits a hidden coin from the visible coins', () => {
	const store = createStore()

	store.dispatch(setCoinVisibility('DOGE', false))

	expect(selectVisibleCoins(store.getState())).toEqual(
		SUPPORTED_COINS.filter(coin => coin !== 'DOGE')
	)
})

it('refuses to hide the last visible coin', () => {
	const store = createStore()

	const results = SUPPORTED_COINS.map(coin =>
		store.dispatch(setCoinVisibility(coin, false))
	)

	expect(results.at(-1)).toBe(false)
	expect(selectVisibleCoins(store.getState())).toEqual(['SKL'])
})

it('keeps the coins that a new order omits', () => {
	const store = createStore()

	store.dispatch(reorderCoins(['SKL', 'BTC']))

	expect(selectCoinOrder(store.getState())).toEqual([
		'SKL',
		'BTC',
		...SUPPORTED_COINS.filter(coin => coin !== 'SKL' && coin !== 'BTC')
	])
})

it('adds fiat values without a floating-point error', () => {
	const store = createStore()

	for (const event of [
		createRatesEvent(['USDT', 'USDC']),
		createBalanceEvent('USDT', '100000'),
		createBalanceEvent('USDC', '200000')
	])
		store.dispatch(event)

	expect(selectTotalFiatValue(store.getState()).value).toBe(0.3)
})

it('has no total without rates', () => {
	const store = createStore()

	store.dispatch(createBalanceEvent('USDT', '100000'))

	expect(selectTotalFiatValue(store.getState())).toBeNull()
})

it('keeps the identity of unrelated selections when a balance changes', () => {
	const store = createStore()
	const [wallet, preferences] = [
		selectWallet(store.getState(), 'BTC'),
		selectWalletPreferences(store.getState())
	]

	store.dispatch(createBalanceEvent('USDT', '1'))

	expect(selectWallet(store.getState(), 'BTC')).toBe(wallet)
	expect(selectWalletPreferences(store.getState())).toBe(preferences)
})

it('appends a coin that the persisted order lacks when a session opens', () => {
	const state = createStore().getState()
	const coinOrder = SUPPORTED_COINS.filter(coin => coin !== 'SKL').reverse()

	const nextState = rootReducer(
		{ ...state, wallets: { ...state.wallets, coinOrder } },
		{ type: 'session/opened', payload: { address: 'U1', publicKey: '00' } }
	)

	expect(selectCoinOrder(nextState)).toEqual([...coinOrder, 'SKL'])
})
