import {
	createPublicKey,
	pbkdf2Sync,
	randomBytes,
	scryptSync,
	verify
} from 'node:crypto'

import type { CryptoProvider } from '../crypto-provider.type'

const ED25519_SPKI_PREFIX = Buffer.from('302a300506032b6570032100', 'hex')

export const nodeCryptoProvider: CryptoProvider = {
	getRandomBytes: byteCount => new Uint8Array(randomBytes(byteCount)),
	async deriveScryptKey({ password, salt, keyLength, N, r, p }) {
		const options = { N, r, p, maxmem: 256 * N * r }
		return new Uint8Array(scryptSync(password, salt, keyLength, options))
	},
	async deriveSeed(passphrase) {
		return new Uint8Array(
			pbkdf2Sync(passphrase, 'mnemonic', 2048, 64, 'sha512')
		)
	},
	createSignatureVerifier(publicKey) {
		const key = createPublicKey({
			key: Buffer.concat([ED25519_SPKI_PREFIX, publicKey]),
			format: 'der',
			type: 'spki'
		})
		return (message, signature) => verify(null, message, key, signature)
	}
}
