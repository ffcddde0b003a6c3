import { hexToBytes } from '@noble/hashes/utils.js'

const HEX_PREFIX_PATTERN = /^[0-9a-fA-F]*/

// `ignoreBOM` keeps a leading U+FEFF in the result.
const utf8Decoder = new TextDecoder('utf-8', { ignoreBOM: true })

/** Invalid sequences become U+FFFD. */
export function decodeUtf8(bytes: Uint8Array): string {
	return utf8Decoder.decode(bytes)
}

/** Decodes as a node does: up to the first pair that is not hexadecimal. */
export function decodeHexPrefix(text: string): Uint8Array {
	const digitCount = HEX_PREFIX_PATTERN.exec(text)?.[0].length ?? 0
	return hexToBytes(text.slice(0, digitCount - (digitCount % 2)))
}

/** Returns `null` unless all of `text` is pairs of hexadecimal digits. */
export function decodeStrictHex(text: string): Uint8Array | null {
	const bytes = decodeHexPrefix(text)
	return bytes.length * 2 === text.length ? bytes : null
}

/** The first 8 bytes of `hash` as a little-endian integer, in decimal. */
export function formatHashNumber(hash: Uint8Array): string {
	const view = new DataView(hash.buffer, hash.byteOffset)
	return view.getBigUint64(0, true).toString()
}

/** Returns `undefined` when `text` is not JSON. */
export function parseJson(text: string): unknown {
	try {
		return JSON.parse(text)
	} catch {
		return undefined
	}
}
