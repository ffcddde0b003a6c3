import { findAddressNetwork, normalizeAddress } from '../coins/address'
import { COINS, type Coin, type Network } from '../coins/coin.constant'
import { findCoinByContract } from '../coins/find-coins'
import { InputError } from '../errors/input-error'

import { removeInvisibleCharacters } from './remove-invisible-characters'

const ETHEREUM_ZERO_ADDRESS = `0x${'0'.repeat(40)}`

/** The network on which pasted `text` is a valid address. */
export function detectAddressNetwork(text: string): Network | undefined {
	return findAddressNetwork(removeInvisibleCharacters(text).trim())
}

/**
 * The canonical form of a recipient. For an address of another network, the
 * `invalid_address` error names that network in `details.network`.
 */
export function parseAddress(input: { text: string; coin: Coin }): string {
	const { text, coin } = input
	const { network } = COINS[coin]
	const address = normalizeAddress(
		network,
		removeInvisibleCharacters(text).trim()
	)
	if (address === null) {
		// `text` can be a private key pasted by mistake, so the message omits it.
		const message = `text of length ${text.length} is not an address on ${network}`
		const actualNetwork = detectAddressNetwork(text)
		const details = actualNetwork && { network: actualNetwork }
		throw new InputError('invalid_address', message, details)
	}
	if (address === ETHEREUM_ZERO_ADDRESS) {
		throw new InputError('invalid_address', 'text is the zero address')
	}
	const token = findCoinByContract(address)
	if (token) {
		const message = `text is the contract of ${token}`
		throw new InputError('token_contract', message, { coin: token })
	}
	return address
}
