import { Transaction } from 'micro-eth-signer'

import { CoinError } from '../coin-error'
import type { SignedCoinTransaction } from '../signed-transaction.type'

import type { GasParameters } from './plan-gas-fee'
import type { EthereumCall } from './transfer-call'

/** Ethereum mainnet. Never taken from a node. */
export const ETHEREUM_CHAIN_ID = 1n

interface EthereumSigningRequest {
	call: EthereumCall
	fee: GasParameters
	nonce: number
	privateKey: Uint8Array
}

function prepareTransaction({ call, fee, nonce }: EthereumSigningRequest) {
	try {
		return Transaction.prepare({
			type: 'eip1559',
			chainId: ETHEREUM_CHAIN_ID,
			nonce: BigInt(nonce),
			to: call.to,
			value: call.value,
			data: call.data,
			gasLimit: fee.gasLimit,
			maxFeePerGas: fee.maxFeePerGas,
			maxPriorityFeePerGas: fee.maxPriorityFeePerGas
		})
	} catch (cause) {
		const message = `transaction with nonce ${nonce} and gasLimit ${fee.gasLimit} is invalid`
		throw new CoinError('malformed_transaction', message, { cause })
	}
}

/**
 * Signs with RFC 6979: the same request gives the same bytes. Throws
 * `malformed_transaction` for an implausible nonce or too little gas.
 */
export function signEthereumTransaction(
	request: EthereumSigningRequest
): SignedCoinTransaction {
	// Extra entropy would change the id and needs `crypto`, which Hermes lacks.
	const hasExtraEntropy = false
	const transaction = prepareTransaction(request).signBy(
		request.privateKey,
		hasExtraEntropy
	)
	return { id: transaction.hash, rawTx: transaction.toHex() }
}
