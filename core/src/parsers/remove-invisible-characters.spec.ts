import { removeInvisibleCharacters } from './remove-invisible-characters'

it('removes zero-width and bidirectional control characters', () => {
	expect(
		removeInvisibleCharacters(
			'\uFEFFa\u200B\u200Fb\u202A\u202Ec\u2060\u2066\u2069'
		)
	).toBe('abc')
})

it('keeps whitespace', () => {
	expect(removeInvisibleCharacters(' a\u202Fb\n')).toBe(' a\u202Fb\n')
})
