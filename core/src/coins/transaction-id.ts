import { admTransactionSchema, calculateTransactionId } from '../adamant'

import { CoinError } from './coin-error'
import { COINS, type Coin, type Network } from './coin.constant'
import { decodeEthereumTransaction } from './ethereum/decode-ethereum-transaction'
import { summarizeUtxoTransaction } from './utxo/decode-utxo-transaction'

/**
 * The form that the relay protocol uses, or `null` when `id` is not a
 * transaction id of `network`. A hash settles one claim, so every spelling of
 * it has to give the same string.
 */
export function normalizeTransactionId(
	network: Network,
	id: string
): string | null {
	if (network === 'ADM') return /^(0|[1-9]\d{0,19})$/.test(id) ? id : null
	const digits = /^(?:0x)?([0-9a-f]{64})$/.exec(id.toLowerCase())?.[1]
	if (digits === undefined) return null
	return network === 'ETH' ? `0x${digits}` : digits
}

function calculateAdmTransactionId(rawTx: string): string {
	try {
		const transaction = admTransactionSchema.parse(JSON.parse(rawTx))
		return calculateTransactionId(transaction)
	} catch (cause) {
		const message = `rawTx of length ${rawTx.length} is not an ADM transaction`
		throw new CoinError('malformed_transaction', message, { cause })
	}
}

/** `rawTx` is JSON for ADM and hexadecimal otherwise. Throws `malformed_transaction`. */
export function calculateRawTransactionId(request: {
	coin: Coin
	rawTx: string
}): string {
	const { coin, rawTx } = request
	const { network } = COINS[coin]
	if (network === 'ADM') return calculateAdmTransactionId(rawTx)
	if (network === 'ETH') return decodeEthereumTransaction(rawTx).id
	return summarizeUtxoTransaction({ network, rawTx }).id
}
