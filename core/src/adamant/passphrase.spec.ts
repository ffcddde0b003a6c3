import {
	generatePassphrase,
	isPassphraseWord,
	suggestPassphraseWords
} from './passphrase'

describe('generatePassphrase', () => {
	it('matches the BIP-39 test vector', () => {
		expect(generatePassphrase(new Uint8Array(16).fill(0x7f))).toBe(
			'legal winner thank year wave sausage worth useful legal winner thank yellow'
		)
	})

	it('refuses entropy that would not give 12 words', () => {
		expect(() => generatePassphrase(new Uint8Array(32))).toThrow(
			'length 32, expected 16'
		)
	})
})

describe('isPassphraseWord', () => {
	it('ignores case and surrounding whitespace', () => {
		expect(isPassphraseWord(' Calm ')).toBe(true)
	})

	it.each(['cal', 'abeille', ''])('rejects "%s"', word => {
		expect(isPassphraseWord(word)).toBe(false)
	})
})

describe('suggestPassphraseWords', () => {
	it('returns the first four words with the prefix', () => {
		expect(suggestPassphraseWords('Ab')).toEqual([
			'abandon',
			'ability',
			'able',
			'about'
		])
	})

	it.each(['', 'zz'])('returns nothing for "%s"', prefix => {
		expect(suggestPassphraseWords(prefix)).toEqual([])
	})
})
