import { bytesToNumberBE } from '@noble/curves/utils.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js'

const HASH_DOMAIN = 'Sealpost safety code 1'
const GROUP_DIGIT_COUNT = 5
/** 8 groups are 40 digits, or 132 bits, per key. */
const GROUP_COUNT_PER_KEY = 8

function calculateFingerprint(publicKey: Uint8Array): string {
	const hash = sha256(concatBytes(utf8ToBytes(HASH_DOMAIN), publicKey))
	const digitCount = GROUP_DIGIT_COUNT * GROUP_COUNT_PER_KEY
	const digits = bytesToNumberBE(hash).toString()
	return digits.padStart(digitCount, '0').slice(-digitCount)
}

/**
 * Returns 16 groups of 5 digits, equal for either argument order. Each key has
 * its own half, so substituting both keys needs second preimages, not a collision.
 */
export function calculateSafetyCode(
	firstPublicKey: Uint8Array,
	secondPublicKey: Uint8Array
): string[] {
	const digits = [firstPublicKey, secondPublicKey]
		.map(calculateFingerprint)
		.sort()
		.join('')
	return Array.from({ length: 2 * GROUP_COUNT_PER_KEY }, (_, index) =>
		digits.slice(index * GROUP_DIGIT_COUNT, (index + 1) * GROUP_DIGIT_COUNT)
	)
}
