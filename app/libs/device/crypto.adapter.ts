import { concatBytes, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js'
import type { CryptoProvider } from '@sealpost/core'
import { Buffer } from 'buffer'

const BIP39_SALT = 'mnemonic'
const BIP39_ITERATION_COUNT = 2048
const BIP39_SEED_LENGTH = 64
// RFC 8410: the DER header of an Ed25519 SubjectPublicKeyInfo.
const ED25519_SPKI_PREFIX = hexToBytes('302a300506032b6570032100')

type KeyCallback = (error: Error | null, key?: Uint8Array) => void

/** The part of the Node.js crypto API that `react-native-quick-crypto` also implements. */
interface CryptoModule<PublicKey> {
	randomBytes(byteCount: number): Uint8Array
	scrypt(
		password: Uint8Array,
		salt: Uint8Array,
		keyLength: number,
		options: { N: number; r: number; p: number; maxmem: number },
		callback: KeyCallback
	): void
	pbkdf2(
		password: Uint8Array,
		salt: Uint8Array,
		iterationCount: number,
		keyLength: number,
		digest: string,
		callback: KeyCallback
	): void
	createPublicKey(input: {
		key: Buffer
		format: 'der'
		type: 'spki'
	}): PublicKey
	verify(
		algorithm: null,
		message: Uint8Array,
		publicKey: NoInfer<PublicKey>,
		signature: Uint8Array
	): boolean
}

function awaitKey(
	deriveKey: (callback: KeyCallback) => void
): Promise<Uint8Array> {
	return new Promise((resolve, reject) => {
		deriveKey((error, key) => {
			if (!key) return reject(error)
			// Callers zero their copy, so the module's buffer must not keep the key.
			resolve(new Uint8Array(key))
			key.fill(0)
		})
	})
}

export function createCryptoProvider<PublicKey>(
	cryptoModule: CryptoModule<PublicKey>
): CryptoProvider {
	return {
		getRandomBytes: byteCount =>
			new Uint8Array(cryptoModule.randomBytes(byteCount)),
		deriveScryptKey({ password, salt, N, r, p, keyLength }) {
			// scrypt needs slightly more than 128 * N * r bytes; the default limit is 32 MiB.
			const maxmem = 256 * r * (N + p)
			return awaitKey(callback =>
				cryptoModule.scrypt(
					password,
					salt,
					keyLength,
					{ N, r, p, maxmem },
					callback
				)
			)
		},
		deriveSeed: passphrase =>
			awaitKey(callback =>
				cryptoModule.pbkdf2(
					utf8ToBytes(passphrase),
					utf8ToBytes(BIP39_SALT),
					BIP39_ITERATION_COUNT,
					BIP39_SEED_LENGTH,
					'sha512',
					callback
				)
			),
		createSignatureVerifier(publicKey) {
			const keyObject = cryptoModule.createPublicKey({
				key: Buffer.from(concatBytes(ED25519_SPKI_PREFIX, publicKey)),
				format: 'der',
				type: 'spki'
			})
			return (message, signature) =>
				cryptoModule.verify(null, message, keyObject, signature)
		}
	}
}
