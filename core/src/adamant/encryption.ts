import { utf8ToBytes } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

import { AdamantError } from './adamant-error'
import { NONCE_BYTE_COUNT } from './adamant.constant'
import { decodeUtf8 } from './encoding'

export interface EncryptedMessage {
	ciphertext: Uint8Array
	nonce: Uint8Array
}

/** `nonce` is `NONCE_BYTE_COUNT` random bytes that are never used again. */
export function encryptMessage(message: {
	plaintext: string
	nonce: Uint8Array
	sharedKey: Uint8Array
}): Uint8Array {
	const { plaintext, nonce, sharedKey } = message
	return nacl.secretbox(utf8ToBytes(plaintext), nonce, sharedKey)
}

/** Throws `AdamantError` with the code `decryption_failed`. */
export function decryptMessage(
	message: EncryptedMessage & { sharedKey: Uint8Array }
): string {
	const { ciphertext, nonce, sharedKey } = message
	const plaintextBytes =
		nonce.length === NONCE_BYTE_COUNT
			? nacl.secretbox.open(ciphertext, nonce, sharedKey)
			: null
	if (plaintextBytes === null) {
		throw new AdamantError(
			'decryption_failed',
			`ciphertext of length ${ciphertext.length} with nonce of length ${nonce.length} failed authentication`
		)
	}
	return decodeUtf8(plaintextBytes)
}
