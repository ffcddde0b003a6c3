import {
	PASSPHRASE_WORD_COUNT,
	hasOrderedNumbering,
	splitPassphraseWords
} from '@sealpost/core'

export type EntryRefusal = 'tooManyWords' | 'numberingOrder'

type EntryResult =
	| {
			cells: string[]
			/** The cell that takes the next character; `null` when a whole passphrase was entered at once. */
			nextIndex: number | null
	  }
	| { refusal: EntryRefusal }

export const EMPTY_CELLS: readonly string[] = Array.from(
	{ length: PASSPHRASE_WORD_COUNT },
	() => ''
)

/** Whether a letter typed after `text` would start a new word. */
function endsWithSeparator(text: string): boolean {
	return (
		splitPassphraseWords(`${text}a`).length >
		splitPassphraseWords(text).length
	)
}

/**
 * Applies the typed or pasted `text` of the cell at `cellIndex`. A whole
 * passphrase replaces every cell; fewer words fill the cells from `cellIndex`.
 */
export function enterCellText(
	cells: readonly string[],
	cellIndex: number,
	text: string
): EntryResult {
	const words = splitPassphraseWords(text)
	const isWholePassphrase = words.length === PASSPHRASE_WORD_COUNT
	const endIndex = cellIndex + words.length
	// Truncation could open an unrelated account: the first 12 of 24 words can have a valid checksum.
	if (!isWholePassphrase && endIndex > PASSPHRASE_WORD_COUNT)
		return { refusal: 'tooManyWords' }
	if (words.length > 1 && !hasOrderedNumbering(text))
		return { refusal: 'numberingOrder' }
	if (isWholePassphrase) return { cells: words, nextIndex: null }

	const nextCells = [...cells]
	nextCells.splice(
		cellIndex,
		Math.max(words.length, 1),
		words[0] ?? '',
		...words.slice(1)
	)
	if (words.length === 0) return { cells: nextCells, nextIndex: cellIndex }
	if (!endsWithSeparator(text))
		return { cells: nextCells, nextIndex: endIndex - 1 }
	if (endIndex < PASSPHRASE_WORD_COUNT)
		return { cells: nextCells, nextIndex: endIndex }
	// The last cell keeps the separator, so that a 13th word is refused and not appended to the 12th.
	nextCells[endIndex - 1] += ' '
	return { cells: nextCells, nextIndex: endIndex - 1 }
}
