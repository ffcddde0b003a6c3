import { hexToBytes } from '@noble/hashes/utils.js'
import { Transaction } from 'micro-eth-signer'

import { CoinError } from '../coin-error'
import type { Coin } from '../coin.constant'
import { findCoinByContract } from '../find-coins'

import { toChecksumAddress } from './ethereum-address'
import type { GasParameters } from './plan-gas-fee'
import { decodeTransferData } from './transfer-call'

/** Addresses are in EIP-55 form. A `gasPrice` appears as both fees per gas. */
export interface DecodedEthereumTransaction extends GasParameters {
	id: string
	/** `null` for a legacy transaction without replay protection. */
	chainId: bigint | null
	/** Recovered from the signature. */
	from: string
	nonce: number
	/** `null` for a contract creation. */
	to: string | null
	value: bigint
	data: string
	/** What a direct `transfer` call of a supported token requests; it can still revert. */
	tokenTransfer: { coin: Coin; to: string; amount: bigint } | null
}

function findTokenTransfer(
	contract: string,
	data: string
): DecodedEthereumTransaction['tokenTransfer'] {
	const coin = findCoinByContract(contract)
	if (!coin) return null
	const transfer = decodeTransferData(data)
	return transfer && { coin, ...transfer }
}

function readTransaction(rawTx: string): DecodedEthereumTransaction {
	if (!rawTx.startsWith('0x')) throw new Error('rawTx lacks the prefix 0x')
	const transaction = Transaction.fromBytes(hexToBytes(rawTx.slice(2)))
	const { raw } = transaction
	const nonce = Number(raw.nonce)
	if (!Number.isSafeInteger(nonce)) {
		throw new Error(`nonce ${raw.nonce} is not a safe integer`)
	}
	const data = raw.data || '0x'
	const isGasPriced = 'gasPrice' in raw
	return {
		id: transaction.hash,
		chainId: raw.chainId ?? null,
		from: transaction.sender,
		nonce,
		to: raw.to === '0x' ? null : toChecksumAddress(raw.to),
		value: raw.value,
		data,
		gasLimit: raw.gasLimit,
		maxFeePerGas: isGasPriced ? raw.gasPrice : raw.maxFeePerGas,
		maxPriorityFeePerGas: isGasPriced
			? raw.gasPrice
			: raw.maxPriorityFeePerGas,
		tokenTransfer: findTokenTransfer(raw.to, data)
	}
}

/** Reads a signed transaction of type 0 to 4. Throws `malformed_transaction`. */
export function decodeEthereumTransaction(
	rawTx: string
): DecodedEthereumTransaction {
	try {
		return readTransaction(rawTx)
	} catch (cause) {
		const message = `rawTx of length ${rawTx.length} is not a signed Ethereum transaction`
		throw new CoinError('malformed_transaction', message, { cause })
	}
}
