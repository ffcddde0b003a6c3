import { getRandomValues } from 'expo-crypto'
import nacl from 'tweetnacl'

import { getRandomBytes, installNaclRandomSource } from './random.adapter'

jest.mock('expo-crypto', () => ({
	getRandomValues: jest.fn(bytes => bytes.fill(9))
}))

it('gives tweetnacl the bytes of expo-crypto', () => {
	installNaclRandomSource()

	expect(nacl.randomBytes(3)).toEqual(Uint8Array.of(9, 9, 9))
})

it('throws when the system has no random source', () => {
	getRandomValues.mockImplementationOnce(() => {
		throw new Error('unavailable')
	})

	expect(() => getRandomBytes(3)).toThrow('unavailable')
})
