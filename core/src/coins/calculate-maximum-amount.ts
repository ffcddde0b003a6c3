import { InputError } from '../errors/input-error'

import { COINS, type Coin } from './coin.constant'

interface MaximumAmountRequest {
	coin: Coin
	balance: bigint
	/** In base units of the network's native coin. */
	fee: bigint
	/** The native coin's balance, which pays a token's fee. Unused for a native coin. */
	feeBalance?: bigint
}

/**
 * The largest amount that can be sent with a known fee. A UTXO fee depends on
 * the inputs, so those coins use `planUtxoTransfer` with `amount: 'maximum'`.
 */
export function calculateMaximumAmount(request: MaximumAmountRequest): bigint {
	const { coin, balance, fee, feeBalance = 0n } = request
	const isToken = COINS[coin].contract !== undefined
	const amount = isToken ? balance : balance - fee
	if (amount < COINS[coin].minimumAmount) {
		const message = `balance ${balance} with fee ${fee} leaves less than the minimum amount of ${coin}`
		throw new InputError('insufficient_balance', message)
	}
	if (isToken && fee > feeBalance) {
		const message = `fee ${fee} exceeds feeBalance ${feeBalance}`
		throw new InputError('insufficient_fee_balance', message)
	}
	return amount
}
