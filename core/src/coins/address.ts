import { NETWORKS, type Network } from './coin.constant'
import { normalizeEthereumAddress } from './ethereum/ethereum-address'
import { normalizeUtxoAddress } from './utxo/utxo-address'

const ADM_ADDRESS_LIMIT = 2n ** 64n
/** The characters that every address of one type starts with. */
const TYPE_PREFIX = /^(0x|bc1.|.)/
const COMPARED_CHARACTER_COUNT = 4

// A node confirms a transfer to a number with a leading zero or above the
// limit, but no key derives such an address, so the coins are lost.
function normalizeAdmAddress(address: string): string | null {
	if (!/^[Uu][1-9]\d{5,19}$/.test(address)) return null
	const digits = address.slice(1)
	return BigInt(digits) < ADM_ADDRESS_LIMIT ? `U${digits}` : null
}

/** The canonical form of `address`, or `null` when it is invalid on `network`. */
export function normalizeAddress(
	network: Network,
	address: string
): string | null {
	if (network === 'ADM') return normalizeAdmAddress(address)
	if (network === 'ETH') return normalizeEthereumAddress(address)
	return normalizeUtxoAddress(network, address)
}

/** The address formats of the five networks are disjoint. */
export function findAddressNetwork(address: string): Network | undefined {
	return NETWORKS.find(network => normalizeAddress(network, address) !== null)
}

function foldCase(network: Network, address: string): string {
	const isCaseInsensitive =
		network === 'ETH' || (network === 'BTC' && /^bc1/i.test(address))
	return isCaseInsensitive ? address.toLowerCase() : address
}

/** Ignores letter case only where the encoding does. Validates neither address. */
export function isSameAddress(
	network: Network,
	first: string,
	second: string
): boolean {
	return foldCase(network, first) === foldCase(network, second)
}

function abbreviateAddress(network: Network, address: string): string {
	const body = foldCase(network, address).replace(TYPE_PREFIX, '')
	return (
		body.slice(0, COMPARED_CHARACTER_COUNT) +
		body.slice(-COMPARED_CHARACTER_COUNT)
	)
}

/**
 * Detects address poisoning: `address` is not among `knownAddresses`, but has
 * the first and last four characters of one, after the type prefix.
 */
export function isSimilarAddress(request: {
	network: Network
	address: string
	knownAddresses: readonly string[]
}): boolean {
	const { network, address, knownAddresses } = request
	if (
		knownAddresses.some(knownAddress =>
			isSameAddress(network, knownAddress, address)
		)
	) {
		return false
	}
	const abbreviation = abbreviateAddress(network, address)
	return knownAddresses.some(
		knownAddress =>
			abbreviateAddress(network, knownAddress) === abbreviation
	)
}
