import {
	COINS,
	type Coin,
	type DerivationScheme,
	type QueryResult
} from '@sealpost/core'

import type { SessionContext } from '@/services/session/session-context.type'

import { createStaleBalanceMonitor } from './create-stale-balance-monitor'
import type { Keyring } from './keyring'
import { readIncomingAmount } from './read-incoming-amount'

/** After the last retry, the next resync, push or pull-to-refresh reads again. */
const RETRY_DELAYS_MS = [2000, 10_000, 60_000]

export interface BalanceReading extends QueryResult<'balance'> {
	coin: Coin
	scheme: DerivationScheme
	address: string
}

export interface BalanceReader {
	/** Emits the balance or the failure, and never rejects. Calls during a read share one more read. */
	refreshBalance(coin: Coin, scheme: DerivationScheme): Promise<void>
}

interface ReadState {
	reading: Promise<void> | null
	isRequested: boolean
	failureCount: number
	cancelRetry?: () => void
}

export function createBalanceReader(
	context: SessionContext,
	keyring: Keyring,
	onBalanceRead: (reading: BalanceReading) => void
): BalanceReader {
	const { clock, emitEvent, relay, scope } = context
	const states = new Map<string, ReadState>()
	const staleBalanceMonitor = createStaleBalanceMonitor(
		context,
		(coin, scheme) => void refreshBalance(coin, scheme)
	)

	async function readBalance(
		coin: Coin,
		scheme: DerivationScheme,
		state: ReadState
	): Promise<void> {
		const { network } = COINS[coin]
		state.cancelRetry?.()
		try {
			const address = (await keyring.getAddresses())[scheme][network]
			const result = await relay.sendQuery(coin, 'balance', { address })
			const incomingAmount = await readIncomingAmount(
				relay,
				{ coin, address },
				result
			)
			const balance = {
				amount: String(BigInt(result.unconfirmed) - incomingAmount),
				incomingAmount: String(incomingAmount),
				syncedAtMs: clock.getWallTimeMs()
			}
			state.failureCount = 0
			staleBalanceMonitor.recordReading(coin, scheme, result)
			emitEvent({
				type: 'wallets/balanceRead',
				payload: { coin, scheme, balance }
			})
			onBalanceRead({ ...result, coin, scheme, address })
		} catch {
			emitEvent({
				type: 'wallets/balanceReadFailed',
				payload: { coin, scheme }
			})
			const delayMs = RETRY_DELAYS_MS[state.failureCount++]
			if (delayMs === undefined || !relay.isNetworkReachable(network))
				return
			state.cancelRetry = scope.scheduleTimeout(
				() => void refreshBalance(coin, scheme),
				delayMs
			)
		}
	}

	// Reads of one balance never overlap, so a late reply cannot overwrite a newer one.
	async function readWhileRequested(
		coin: Coin,
		scheme: DerivationScheme,
		state: ReadState
	): Promise<void> {
		while (state.isRequested) {
			state.isRequested = false
			await readBalance(coin, scheme, state)
		}
		state.reading = null
	}

	function refreshBalance(
		coin: Coin,
		scheme: DerivationScheme
	): Promise<void> {
		const key = `${coin}:${scheme}`
		const state = states.get(key) ?? {
			reading: null,
			isRequested: false,
			failureCount: 0
		}
		states.set(key, state)
		state.isRequested = true
		state.reading ??= readWhileRequested(coin, scheme, state)
		return state.reading
	}

	return { refreshBalance }
}
