import {
	type Coin,
	type DecodedEthereumTransaction,
	ETHEREUM_CHAIN_ID,
	decodeEthereumTransaction
} from '@sealpost/core'

import { createRefusal } from '../chain-state'
import type { BalanceChange, EntryIndexer } from '../ledger'

const TRANSFER_GAS = 21_000n
const TOKEN_TRANSFER_GAS = 52_000n

/** Amounts are decimal strings of base units, and addresses are in EIP-55 form. */
export interface EthereumEntry {
	id: string
	rawTx: string
	from: string
	to: string
	nonce: number
	value: string
	gasLimit: string
	maxFeePerGas: string
	maxPriorityFeePerGas: string
	/** What the transaction requests: a token transfer, or else the transfer of `value`. */
	transfer: { coin: Coin; to: string; amount: string }
	/** Absent until the transaction is first mined. */
	receipt?: { isSuccessful: boolean; fee: string }
}

export const getAccountKey = (coin: Coin, address: string): string =>
	`${coin}:${address.toLowerCase()}`
export const getNonceKey = (address: string): string =>
	`nonce:${address.toLowerCase()}`
export const getRequiredGas = (coin: Coin): bigint =>
	coin === 'ETH' ? TRANSFER_GAS : TOKEN_TRANSFER_GAS

export function getMaximumCost({
	value,
	gasLimit,
	maxFeePerGas
}: EthereumEntry): bigint {
	return BigInt(value) + BigInt(gasLimit) * BigInt(maxFeePerGas)
}

function decodeTransaction(rawTx: string): DecodedEthereumTransaction {
	try {
		return decodeEthereumTransaction(rawTx)
	} catch {
		throw createRefusal('rlp: invalid transaction')
	}
}

export function parseEthereumTransaction(rawTx: string): EthereumEntry {
	const { id, chainId, from, to, nonce, value, tokenTransfer, ...gas } =
		decodeTransaction(rawTx)
	if (chainId !== ETHEREUM_CHAIN_ID)
		throw createRefusal('invalid chain id for signer')
	if (to === null)
		throw createRefusal('the stand-in chain creates no contracts')
	const transfer = tokenTransfer ?? { coin: 'ETH', to, amount: value }
	return {
		id,
		rawTx,
		from,
		to,
		nonce,
		value: String(value),
		gasLimit: String(gas.gasLimit),
		maxFeePerGas: String(gas.maxFeePerGas),
		maxPriorityFeePerGas: String(gas.maxPriorityFeePerGas),
		transfer: { ...transfer, amount: String(transfer.amount) }
	}
}

/** An account key names both a history and a balance. The ledger counts nonces as a balance. */
export const ethereumIndexer: EntryIndexer<EthereumEntry> = {
	getIndexKeys: ({ from, transfer }) => [
		getAccountKey(transfer.coin, from),
		getAccountKey(transfer.coin, transfer.to)
	],
	getBalanceChanges({ from, transfer, receipt }): BalanceChange[] {
		const amount = receipt?.isSuccessful ? BigInt(transfer.amount) : 0n
		return [
			[getNonceKey(from), 1n],
			[getAccountKey('ETH', from), -BigInt(receipt?.fee ?? 0)],
			[getAccountKey(transfer.coin, from), -amount],
			[getAccountKey(transfer.coin, transfer.to), amount]
		]
	}
}
