import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import type { CryptoProvider } from '@sealpost/core'
import nacl from 'tweetnacl'

import { PIN_LENGTH } from '@/config/pin.constant'

import { AccountError } from './account.error'
import type { Credentials, EncryptedText } from './credential-store'

// One of the OWASP-recommended settings; it needs 32 MiB.
const SCRYPT_PARAMETERS = { N: 2 ** 15, r: 8, p: 3 }
const SALT_LENGTH = 16
const PIN_HASH_LENGTH = 32
const PIN_PATTERN = new RegExp(`^[0-9]{${PIN_LENGTH}}$`)

export const ENCRYPTION_KEY_LENGTH = nacl.secretbox.keyLength

type PinProtection = Pick<
	Credentials,
	'scrypt' | 'salt' | 'pinHash' | 'encryptedPassphrase'
>

export function assertPinFormat(pin: string): void {
	if (PIN_PATTERN.test(pin)) return
	throw new AccountError(
		'invalid_pin_format',
		`pin has length ${pin.length}, expected ${PIN_LENGTH} digits`
	)
}

export function encryptPassphrase(
	crypto: CryptoProvider,
	passphrase: string,
	key: Uint8Array
): EncryptedText {
	const nonce = crypto.getRandomBytes(nacl.secretbox.nonceLength)
	const ciphertext = nacl.secretbox(utf8ToBytes(passphrase), nonce, key)
	return { nonce: bytesToHex(nonce), ciphertext: bytesToHex(ciphertext) }
}

/** Returns `null` when `key` is wrong or the ciphertext was modified. */
export function decryptPassphrase(
	{ nonce, ciphertext }: EncryptedText,
	key: Uint8Array
): string | null {
	const plaintext = nacl.secretbox.open(
		hexToBytes(ciphertext),
		hexToBytes(nonce),
		key
	)
	if (!plaintext) return null
	const passphrase = new TextDecoder().decode(plaintext)
	plaintext.fill(0)
	return passphrase
}

async function derivePinKeys(
	crypto: CryptoProvider,
	pin: string,
	{ scrypt, salt }: Pick<Credentials, 'scrypt' | 'salt'>
) {
	const bytes = await crypto.deriveScryptKey({
		...scrypt,
		password: utf8ToBytes(pin),
		salt: hexToBytes(salt),
		keyLength: ENCRYPTION_KEY_LENGTH + PIN_HASH_LENGTH
	})
	return {
		key: bytes.subarray(0, ENCRYPTION_KEY_LENGTH),
		pinHash: bytes.subarray(ENCRYPTION_KEY_LENGTH)
	}
}

export async function encryptWithPin(
	crypto: CryptoProvider,
	passphrase: string,
	pin: string
): Promise<PinProtection> {
	const parameters = {
		scrypt: SCRYPT_PARAMETERS,
		salt: bytesToHex(crypto.getRandomBytes(SALT_LENGTH))
	}
	const { key, pinHash } = await derivePinKeys(crypto, pin, parameters)
	const encryptedPassphrase = encryptPassphrase(crypto, passphrase, key)
	key.fill(0)
	return { ...parameters, pinHash: bytesToHex(pinHash), encryptedPassphrase }
}

/** Resolves to the passphrase, or to `null` when `pin` is wrong. */
export async function decryptWithPin(
	crypto: CryptoProvider,
	protection: PinProtection,
	pin: string
): Promise<string | null> {
	const { key, pinHash } = await derivePinKeys(crypto, pin, protection)
	const passphrase = decryptPassphrase(protection.encryptedPassphrase, key)
	key.fill(0)
	const isCorrectPin = nacl.verify(pinHash, hexToBytes(protection.pinHash))
	if (isCorrectPin && passphrase === null) {
		throw new AccountError(
			'credentials_unreadable',
			'pinHash matches, but encryptedPassphrase fails authentication'
		)
	}
	return passphrase
}
