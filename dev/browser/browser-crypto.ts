import { ed25519 } from '@noble/curves/ed25519.js'
import { scryptAsync } from '@noble/hashes/scrypt.js'
import { randomBytes } from '@noble/hashes/utils.js'
import type { CryptoProvider } from '@sealpost/core'
import { mnemonicToSeed } from 'bip39'

/** The preview's storage is unencrypted, so the production cost would only slow down every PIN check. */
const PREVIEW_SCRYPT_COST = 1024

export function createBrowserCryptoProvider(): CryptoProvider {
	return {
		getRandomBytes: randomBytes,
		deriveScryptKey: ({ password, salt, r, p, keyLength }) =>
			scryptAsync(password, salt, {
				N: PREVIEW_SCRYPT_COST,
				r,
				p,
				dkLen: keyLength
			}),
		deriveSeed: async passphrase =>
			new Uint8Array(await mnemonicToSeed(passphrase)),
		createSignatureVerifier: publicKey => (message, signature) =>
			ed25519.verify(signature, message, publicKey, { zip215: false })
	}
}
