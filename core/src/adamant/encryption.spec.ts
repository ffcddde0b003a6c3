import { hexToBytes } from '@noble/hashes/utils.js'
import fc from 'fast-check'

import vectors from '../../fixtures/adamant.json'
import { getSharedKey } from '../test-support/adamant-vectors'
import { PROPERTY_OPTIONS } from '../test-support/property-options'

import { decryptMessage, encryptMessage } from './encryption'

const sharedKey = getSharedKey('sender', 'recipient')
const nonce = new Uint8Array(24).fill(7)
const decryptionError = expect.objectContaining({ code: 'decryption_failed' })

describe('decryptMessage', () => {
	it.each(vectors.messages)('decrypts the message $name', vector => {
		const plaintext = decryptMessage({
			ciphertext: hexToBytes(vector.transaction.asset.chat.message),
			nonce: hexToBytes(vector.nonceHex),
			sharedKey: getSharedKey(vector.recipient, vector.sender)
		})

		expect(plaintext).toBe(vector.plaintext)
	})

	it('restores any Unicode text', () => {
		const property = fc.property(
			fc.string({ unit: 'binary' }),
			plaintext => {
				const ciphertext = encryptMessage({
					plaintext,
					nonce,
					sharedKey
				})
				expect(decryptMessage({ ciphertext, nonce, sharedKey })).toBe(
					plaintext
				)
			}
		)

		fc.assert(property, {
			...PROPERTY_OPTIONS,
			examples: [['\uFEFFleading byte order mark']]
		})
	})

	it('rejects the key of another chat', () => {
		const ciphertext = encryptMessage({
			plaintext: 'hello',
			nonce,
			sharedKey: getSharedKey('sender', 'random_1')
		})

		expect(() => decryptMessage({ ciphertext, nonce, sharedKey })).toThrow(
			decryptionError
		)
	})

	it('throws a typed error for arbitrary ciphertext and nonce', () => {
		const nonces = fc.uint8Array({ minLength: 23, maxLength: 25 })
		const property = fc.property(
			fc.uint8Array({ size: 'medium' }),
			nonces,
			(ciphertext, nonce) => {
				expect(() =>
					decryptMessage({ ciphertext, nonce, sharedKey })
				).toThrow(decryptionError)
			}
		)

		fc.assert(property, PROPERTY_OPTIONS)
	})
})
