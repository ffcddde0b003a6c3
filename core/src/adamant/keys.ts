import { ed25519 } from '@noble/curves/ed25519.js'
import { sha256 } from '@noble/hashes/sha2.js'
import { hexToBytes } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

import { publicKeySchema } from '../relay-protocol/primitive.schema'

import { AdamantError } from './adamant-error'
import { formatHashNumber } from './encoding'

export interface MessagingKeys {
	address: string
	/** 32-byte Ed25519 public key. */
	publicKey: Uint8Array
	/** 64 bytes: the Ed25519 seed, then `publicKey`. */
	secretKey: Uint8Array
}

export function deriveAdmAddress(publicKey: Uint8Array): string {
	return `U${formatHashNumber(sha256(publicKey))}`
}

/** `seed` is the 64-byte BIP-39 seed. */
export function deriveMessagingKeys(seed: Uint8Array): MessagingKeys {
	const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(sha256(seed))
	return { address: deriveAdmAddress(publicKey), publicKey, secretKey }
}

/**
 * Rejects non-canonical encodings and small-order points: anyone can compute
 * the shared key of a small-order point and forge its signatures.
 */
export function isValidPublicKey(publicKey: Uint8Array): boolean {
	try {
		return !ed25519.Point.fromBytes(publicKey).isSmallOrder()
	} catch {
		return false
	}
}

/** Checks an untrusted lower-case hexadecimal key from a relay or a QR code. */
export function isPublicKeyOfAddress(account: {
	publicKeyHex: string
	address: string
}): boolean {
	if (!publicKeySchema.safeParse(account.publicKeyHex).success) return false
	const publicKey = hexToBytes(account.publicKeyHex)
	return (
		deriveAdmAddress(publicKey) === account.address &&
		isValidPublicKey(publicKey)
	)
}

/** The secretbox key of a chat, from Ed25519 keys; equal in both directions. */
export function deriveSharedKey(keys: {
	ownSecretKey: Uint8Array
	partnerPublicKey: Uint8Array
}): Uint8Array {
	const { ownSecretKey, partnerPublicKey } = keys
	if (!isValidPublicKey(partnerPublicKey)) {
		throw new AdamantError(
			'invalid_public_key',
			'partnerPublicKey is not a canonical Ed25519 point of large order'
		)
	}
	const ownSeed = ownSecretKey.subarray(0, nacl.sign.seedLength)
	return nacl.box.before(
		ed25519.utils.toMontgomery(partnerPublicKey),
		ed25519.utils.toMontgomerySecret(ownSeed)
	)
}
