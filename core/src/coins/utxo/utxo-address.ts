import { bytesToHex, hexToBytes } from '@noble/hashes/utils.js'
import { Address, OutScript } from '@scure/btc-signer'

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

/** Nodes attribute only these exact forms to an address, and not one with a non-minimal push. */
const SCRIPT_PATTERNS: [OutputType, RegExp][] = [
	['pkh', /^76a914(.{40})88ac$/],
	['sh', /^a914(.{40})87$/],
	['wpkh', /^0014(.{40})$/],
	['wsh', /^0020(.{64})$/],
	['tr', /^5120(.{64})$/]
]

/**
 * The address that an output script pays, or `null` when it has none. `OutScript.decode`
 * is not used, since its curve arithmetic takes seconds for the outputs of a block.
 */
export function getScriptAddress(
	network: UtxoNetwork,
	script: Uint8Array
): string | null {
	const scriptHex = bytesToHex(script)
	for (const [type, pattern] of SCRIPT_PATTERNS) {
		const payloadHex = pattern.exec(scriptHex)?.[1]
		if (payloadHex === undefined || !isSupportedType(network, type))
			continue
		const payload = hexToBytes(payloadHex)
		return Address(UTXO_NETWORKS[network].encoding).encode(
			type === 'tr' ? { type, pubkey: payload } : { type, hash: payload }
		)
	}
	return null
}
