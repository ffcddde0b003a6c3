import { normalizeAddress } from '../coins/address'
import type { Coin } from '../coins/coin.constant'
import { ETHEREUM_CHAIN_ID } from '../coins/ethereum/sign-ethereum-transaction'
import { findCoinByContract } from '../coins/find-coins'
import { InputError } from '../errors/input-error'

import { parseAddress } from './parse-address'
import { parseScientificAmount } from './parse-decimal-amount'
import type { UriParameters } from './parse-uri-query'
import type { PaymentUri } from './payment-uri.type'

/** Captures the target address, the chain id and the function name. */
const ETHEREUM_PATH = /^(?:pay-)?([^@/]*)(?:@([^/]*))?(?:\/(.*))?$/i

function createPayment(
	coin: Coin,
	recipient: string,
	amount: string | undefined
): PaymentUri {
	return {
		coin,
		address: parseAddress({ text: recipient, coin }),
		...(amount !== undefined && { amount: parseScientificAmount(amount) })
	}
}

function parseTokenTransfer(
	contract: string,
	parameters: UriParameters
): PaymentUri {
	if (normalizeAddress('ETH', contract) === null) {
		const message = `contract of length ${contract.length} is not an address`
		throw new InputError('invalid_address', message)
	}
	const coin = findCoinByContract(contract)
	if (!coin) {
		const message = `contract ${contract} is not a supported token`
		throw new InputError('unsupported_token', message)
	}
	const value = parseScientificAmount(parameters.get('value') ?? '0')
	if (value !== 0n) {
		const message = `value ${value} accompanies a token transfer`
		throw new InputError('invalid_amount', message)
	}
	const recipient = parameters.get('address') ?? ''
	return createPayment(coin, recipient, parameters.get('uint256'))
}

/** EIP-681. `path` is the text between the scheme and the query. */
export function parseEthereumUri(
	path: string,
	parameters: UriParameters
): PaymentUri {
	const [, target = '', chainId, functionName] =
		ETHEREUM_PATH.exec(path) ?? []
	if (chainId !== undefined && chainId !== String(ETHEREUM_CHAIN_ID)) {
		const message = `chain id is not ${ETHEREUM_CHAIN_ID}`
		throw new InputError('unsupported_chain', message)
	}
	if (!functionName)
		return createPayment('ETH', target, parameters.get('value'))
	if (functionName !== 'transfer') {
		throw new InputError('unsupported_function', 'function is not transfer')
	}
	return parseTokenTransfer(target, parameters)
}
