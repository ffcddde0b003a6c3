export interface ScryptRequest {
	password: Uint8Array
	salt: Uint8Array
	N: number
	r: number
	p: number
	keyLength: number
}

export type SignatureVerifier = (
	message: Uint8Array,
	signature: Uint8Array
) => boolean

/** The operations that are too slow in JavaScript on Hermes, and random bytes. */
export interface CryptoProvider {
	getRandomBytes(byteCount: number): Uint8Array
	deriveScryptKey(request: ScryptRequest): Promise<Uint8Array>
	/** The 64-byte BIP-39 seed of a normalized passphrase, with an empty password. */
	deriveSeed(passphrase: string): Promise<Uint8Array>
	/** Imports a 32-byte Ed25519 public key once; cache the result per sender. */
	createSignatureVerifier(publicKey: Uint8Array): SignatureVerifier
}
