import { Address, OutScript } from '@scure/btc-signer'
import { equalBytes } from '@scure/btc-signer/utils.js'

import { InputError } from '../../errors/input-error'
import type { UtxoNetwork } from '../coin.constant'

import {
	OUTPUT_TYPES,
	type OutputType,
	UTXO_NETWORKS
} from './utxo-network.constant'

interface DecodedAddress {
	type: OutputType
	script: Uint8Array
}

// The library also decodes `p2a`, which anyone can spend.
function isSupportedType(
	network: UtxoNetwork,
	type: string
): type is OutputType {
	if (!(type in OUTPUT_TYPES)) return false
	const hasSegwit = UTXO_NETWORKS[network].encoding.bech32 !== ''
	return hasSegwit || !OUTPUT_TYPES[type as OutputType].isSegwit
}

function tryDecodeAddress(
	network: UtxoNetwork,
	address: string
): DecodedAddress | null {
	try {
		const output = Address(UTXO_NETWORKS[network].encoding).decode(address)
		if (!isSupportedType(network, output.type)) return null
		// Encoding also checks that a Taproot key is an x coordinate of the curve.
		return { type: output.type, script: OutScript.encode(output) }
	} catch {
		return null
	}
}

export function normalizeUtxoAddress(
	network: UtxoNetwork,
	address: string
): string | null {
	const decoded = tryDecodeAddress(network, address)
	if (!decoded) return null
	return OUTPUT_TYPES[decoded.type].isSegwit ? address.toLowerCase() : address
}

/** The output type and script of `address`. Throws `invalid_address`. */
export function decodeUtxoAddress(
	network: UtxoNetwork,
	address: string
): DecodedAddress {
	const decoded = tryDecodeAddress(network, address)
	if (decoded) return decoded
	const message = `address of length ${address.length} is invalid on ${network}`
	throw new InputError('invalid_address', message)
}

/** The address that an output script pays, or `null` when it has none. */
export function getScriptAddress(
	network: UtxoNetwork,
	script: Uint8Array
): string | null {
	try {
		const output = OutScript.decode(script)
		if (!isSupportedType(network, output.type)) return null
		// A script with a non-minimal push decodes alike, but nodes do not
		// attribute it to the address.
		if (!equalBytes(OutScript.encode(output), script)) return null
		return Address(UTXO_NETWORKS[network].encoding).encode(output)
	} catch {
		return null
	}
}
