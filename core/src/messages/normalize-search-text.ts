import { removeInvisibleCharacters } from '../parsers/remove-invisible-characters'

// Accents, Hebrew points, Arabic vowel marks and variation selectors: people
// omit them when they type a query. Other marks, such as Indic vowels, are letters.
const OPTIONAL_MARK_PATTERN =
	/[\u0300-\u036F]|[\u0591-\u05BD]|[\u05C1\u05C2]|[\u064B-\u065F]|[\uFE00-\uFE0F]/g

/**
 * Apply it to the stored text and to the query, then match substrings. It
 * ignores case, accents, character width and the amount of whitespace.
 */
export function normalizeSearchText(text: string): string {
	return (
		removeInvisibleCharacters(text)
			.normalize('NFKD')
			// The round trip through upper case folds `ẞ` and `ß` to `ss`, and `ı` to `i`.
			.toLowerCase()
			.toUpperCase()
			.toLowerCase()
			// The lower case of sigma depends on its position in the word.
			.replace(/ς/g, 'σ')
			.replace(OPTIONAL_MARK_PATTERN, '')
			.normalize('NFC')
			.replace(/\s+/g, ' ')
			.trim()
	)
}
