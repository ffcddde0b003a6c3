import { normalizeSearchText } from './normalize-search-text'

const matchesQuery = (text: string, query: string) =>
	normalizeSearchText(text).includes(normalizeSearchText(query))

describe('normalizeSearchText', () => {
	it.each([
		['ПРИВЕТ', 'привет'],
		['Ёжик', 'ежик'],
		['Cafe\u0301', 'CAFÉ'],
		['Straße', 'STRASSE'],
		['İstanbul', 'istanbul'],
		['ΟΔΟΣΤΡΩΜΑ', 'οδός'],
		['ＡＤＭ', 'adm'],
		['مَرْحَبًا', 'مرحبا'],
		['שָׁלוֹם', 'שלום'],
		['two\n  words', 'two words'],
		['zero\u200Bwidth', 'zerowidth']
	])('finds in %j the query %j', (text, query) => {
		expect(matchesQuery(text, query)).toBe(true)
	})

	it.each([
		['कम', 'काम'],
		['한', '하']
	])('does not find in %j the different word %j', (text, query) => {
		expect(matchesQuery(text, query)).toBe(false)
	})
})
