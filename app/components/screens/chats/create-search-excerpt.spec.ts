import { createSearchExcerpt } from './create-search-excerpt'

it.each([
	['Meet at the Café today', 'CAFE', 'Café'],
	['Die Straße ist frei', 'strasse ist', 'Straße ist'],
	['🙂🙂 Ёжик в тумане', 'ежик', 'Ёжик']
])('finds the match in "%s" for "%s"', (text, query, expected) => {
	expect(createSearchExcerpt(text, query).match).toBe(expected)
})

it('prefers a match at the start of a word', () => {
	expect(createSearchExcerpt('Thanks, any time', 'an').before).toBe(
		'Thanks, '
	)
})

it('marks the first word of a query whose words are apart', () => {
	expect(createSearchExcerpt('The code of the door', 'door code').match).toBe(
		'door'
	)
})

it('shortens a long beginning at a word boundary', () => {
	const text = 'We talked for hours and then she said the code is 4711, twice'

	expect(createSearchExcerpt(text, '4711')).toEqual({
		before: '…code is ',
		match: '4711',
		after: ', twice'
	})
})

it('returns the whole text when it lacks the query', () => {
	expect(createSearchExcerpt('hello', 'photo')).toEqual({
		before: 'hello',
		match: '',
		after: ''
	})
})
