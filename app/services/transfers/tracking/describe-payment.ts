import {
	COINS,
	type Coin,
	type CoinTransaction,
	type EthereumTransaction,
	type UtxoTransaction,
	findCoinByContract
} from '@sealpost/core'

import type { Transfer } from '@/types/transfer.type'

export type Payment = Pick<
	Transfer,
	'direction' | 'amount' | 'fromAddress' | 'toAddress'
>

function sumAmounts(entries: readonly { amount: string | null }[]): bigint {
	return entries.reduce(
		(total, { amount }) => total + BigInt(amount ?? 0),
		0n
	)
}

function describeUtxoPayment(
	ownAddress: string,
	{ inputs, outputs }: UtxoTransaction
): Payment {
	const isOwn = ({ address }: { address: string | null }): boolean =>
		address === ownAddress
	const ownInputs = inputs.filter(isOwn)
	const foreignOutputs = outputs.filter(
		output => !isOwn(output) && output.amount !== '0'
	)
	const outgoing = {
		direction: 'out',
		fromAddress: ownAddress,
		toAddress:
			foreignOutputs.length > 0
				? (foreignOutputs[0]?.address ?? null)
				: ownAddress
	} as const
	if (inputs.length > 0 && ownInputs.length === inputs.length) {
		// In a payment to the own address, the first output is the amount and the second is change.
		return {
			...outgoing,
			amount: String(
				sumAmounts(
					foreignOutputs.length > 0
						? foreignOutputs
						: outputs.slice(0, 1)
				)
			)
		}
	}
	const balanceChange =
		sumAmounts(outputs.filter(isOwn)) - sumAmounts(ownInputs)
	if (balanceChange < 0n)
		return { ...outgoing, amount: String(-balanceChange) }
	const fromAddress = inputs.find(input => !isOwn(input))?.address ?? null
	return {
		direction: 'in',
		amount: String(balanceChange),
		fromAddress,
		toAddress: ownAddress
	}
}

/** A token counts only at its exact contract, whatever name another contract uses. */
function listEthereumMovements(
	coin: Coin,
	transaction: EthereumTransaction
): { from: string; to: string | null; amount: string }[] {
	if (COINS[coin].contract === undefined)
		return [
			{
				from: transaction.from,
				to: transaction.to,
				amount: transaction.value
			}
		]
	return transaction.tokenTransfers.filter(
		({ contract }) => findCoinByContract(contract) === coin
	)
}

function describeEthereumPayment(
	coin: Coin,
	ownAddress: string,
	transaction: EthereumTransaction
): Payment | null {
	const movements = listEthereumMovements(coin, transaction).filter(
		({ amount }) => amount !== '0'
	)
	const sent = movements.filter(({ from }) => from === ownAddress)
	const matching =
		sent.length > 0 ? sent : movements.filter(({ to }) => to === ownAddress)
	const [first] = matching
	// Anyone can make a reverted transaction name an address; only its sender paid for it.
	if (
		!first ||
		(transaction.isSuccessful === false && transaction.from !== ownAddress)
	)
		return null
	return {
		direction: sent.length > 0 ? 'out' : 'in',
		amount: String(sumAmounts(matching)),
		fromAddress: first.from,
		toAddress: first.to
	}
}

/** How `transaction` moves `coin` at `ownAddress`; `null` when it moves none, as address poisoning does. */
export function describePayment(
	coin: Coin,
	ownAddress: string,
	transaction: CoinTransaction
): Payment | null {
	const payment =
		transaction.family === 'utxo'
			? describeUtxoPayment(ownAddress, transaction)
			: describeEthereumPayment(coin, ownAddress, transaction)
	return payment?.amount === '0' ? null : payment
}

/** Whether a mined Ethereum transaction failed, or moved no `amount` of the token to `toAddress`. */
export function hasReverted(
	transaction: CoinTransaction,
	expected: { coin: Coin; toAddress: string; amount: string }
): boolean {
	if (transaction.family !== 'ethereum' || transaction.height === null)
		return false
	const isMoved = listEthereumMovements(expected.coin, transaction).some(
		({ to, amount }) =>
			to === expected.toAddress && amount === expected.amount
	)
	return transaction.isSuccessful !== true || !isMoved
}
