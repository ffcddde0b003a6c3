import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { mnemonicToSeedSync } from 'bip39'
import nodeCrypto from 'node:crypto'
import nacl from 'tweetnacl'

import { createCryptoProvider } from './crypto.adapter'

const crypto = createCryptoProvider(nodeCrypto)
const scryptRequest = {
	password: utf8ToBytes('password'),
	salt: utf8ToBytes('NaCl'),
	N: 1024,
	r: 8,
	p: 16,
	keyLength: 16
}

it('matches the scrypt vector of RFC 7914', async () => {
	expect(bytesToHex(await crypto.deriveScryptKey(scryptRequest))).toBe(
		'fdbabe1c9d3472007856e7190d01e9fe'
	)
})

it('allows the memory that N = 2^15 needs', async () => {
	await expect(
		crypto.deriveScryptKey({ ...scryptRequest, N: 2 ** 15, p: 3 })
	).resolves.toHaveLength(16)
})

it('rejects invalid scrypt parameters', async () => {
	await expect(
		crypto.deriveScryptKey({ ...scryptRequest, N: 1000 })
	).rejects.toThrow(/scrypt/)
})

it('rejects with the error that the module passes to its callback', async () => {
	const error = new Error('out of memory')
	const failingCrypto = createCryptoProvider({
		...nodeCrypto,
		scrypt: (...parameters) => parameters.at(-1)(error)
	})

	await expect(failingCrypto.deriveScryptKey(scryptRequest)).rejects.toBe(
		error
	)
})

it('derives the same seed as bip39', async () => {
	const passphrase = `${'abandon '.repeat(11)}about`

	expect(bytesToHex(await crypto.deriveSeed(passphrase))).toBe(
		mnemonicToSeedSync(passphrase).toString('hex')
	)
})

describe('signature verifier', () => {
	const { publicKey, secretKey } = nacl.sign.keyPair.fromSeed(
		new Uint8Array(32).fill(7)
	)
	const message = Uint8Array.of(1, 2, 3)
	const signature = nacl.sign.detached(message, secretKey)

	it('accepts a signature of tweetnacl', () => {
		expect(
			crypto.createSignatureVerifier(publicKey)(message, signature)
		).toBe(true)
	})

	it('refuses the signature of another message', () => {
		expect(
			crypto.createSignatureVerifier(publicKey)(
				Uint8Array.of(1, 2, 4),
				signature
			)
		).toBe(false)
	})
})
