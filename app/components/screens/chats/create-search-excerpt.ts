import { normalizeSearchText } from '@sealpost/core'

interface SearchExcerpt {
	before: string
	match: string
	after: string
}

const LEADING_CHARACTER_COUNT = 12

/** Messages match by word prefixes, so the start of a word is preferred, and the first word of `query` suffices. */
function findMatch(
	text: string,
	query: string
): { offset: number; length: number } {
	const [firstWord = ''] = query.split(' ')
	const match = text.includes(query) ? query : firstWord
	const wordOffset = ` ${text}`.indexOf(` ${match}`)
	return {
		offset: wordOffset === -1 ? text.indexOf(match) : wordOffset,
		length: match.length
	}
}

/** Splits `text` at the first match of `query`, and shortens a long beginning so that the match is visible. */
export function createSearchExcerpt(
	text: string,
	query: string
): SearchExcerpt {
	const characters = Array.from(text)
	const foldedCharacters = characters.map(character =>
		character === ' ' ? character : normalizeSearchText(character)
	)
	// Folding changes lengths, so each code unit records the character that it came from.
	const sourceIndexes = foldedCharacters.flatMap((folded, index) =>
		new Array<number>(folded.length).fill(index)
	)
	const { offset, length } = findMatch(
		foldedCharacters.join(''),
		normalizeSearchText(query)
	)
	const start = sourceIndexes[offset]
	if (start === undefined) return { before: text, match: '', after: '' }

	const end = sourceIndexes[offset + length] ?? characters.length
	const isShortened = start > 2 * LEADING_CHARACTER_COUNT
	const before = characters
		.slice(isShortened ? start - LEADING_CHARACTER_COUNT : 0, start)
		.join('')
	return {
		before: isShortened ? `…${before.replace(/^\S* /, '')}` : before,
		match: characters.slice(start, end).join(''),
		after: characters.slice(end).join('')
	}
}
