import { getRandomValues } from 'expo-crypto'

import { getRandomBytes } from './random.adapter'

jest.mock('expo-crypto', () => ({
	getRandomValues: jest.fn(bytes => bytes.fill(9))
}))

it('returns the bytes of expo-crypto', () => {
	expect(getRandomBytes(3)).toEqual(Uint8Array.of(9, 9, 9))
})

it('throws when the system has no random source', () => {
	getRandomValues.mockImplementationOnce(() => {
		throw new Error('unavailable')
	})

	expect(() => getRandomBytes(3)).toThrow('unavailable')
})
