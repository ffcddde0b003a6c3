import { randomBytes } from '@noble/hashes/utils.js'
import nacl from 'tweetnacl'

jest.mock('expo-crypto', () => ({ getRandomValues: bytes => bytes.fill(9) }))

beforeAll(async () => {
	Object.defineProperty(globalThis, 'crypto', {
		value: undefined,
		writable: true
	})
	await import('./install-random-source')
})

it('gives tweetnacl the bytes of expo-crypto', () => {
	expect(nacl.randomBytes(3)).toEqual(Uint8Array.of(9, 9, 9))
})

it('gives the noble libraries the bytes of expo-crypto', () => {
	expect(randomBytes(3)).toEqual(Uint8Array.of(9, 9, 9))
})
