import { InputError } from '../errors/input-error'
import { removeInvisibleCharacters } from '../parsers/remove-invisible-characters'

/** Applies to outgoing messages only. */
export const MAX_MESSAGE_CODE_POINT_COUNT = 1000

export function countCodePoints(text: string): number {
	return Array.from(text).length
}

/**
 * True when `text` has every word of the normalized `passphrase` in any order,
 * since all orders of 12 words can be tried, or has them without separators.
 */
export function containsPassphrase(input: {
	text: string
	passphrase: string
}): boolean {
	const normalizedText = removeInvisibleCharacters(input.text)
		.normalize('NFKD')
		.toLowerCase()
	const textWords: string[] = normalizedText.match(/[a-z]+/g) ?? []
	const passphraseWords = input.passphrase.split(' ')
	const countWord = (words: string[], word: string) =>
		words.filter(candidate => candidate === word).length
	return (
		textWords.join('').includes(passphraseWords.join('')) ||
		passphraseWords.every(
			word =>
				countWord(textWords, word) >= countWord(passphraseWords, word)
		)
	)
}

/** Throws `InputError`: `empty_message`, `message_too_long` or `contains_passphrase`. */
export function validateMessageText(input: {
	text: string
	passphrase: string
}): void {
	if (removeInvisibleCharacters(input.text).trim() === '') {
		throw new InputError('empty_message', 'text has no visible character')
	}
	const codePointCount = countCodePoints(input.text)
	if (codePointCount > MAX_MESSAGE_CODE_POINT_COUNT) {
		throw new InputError(
			'message_too_long',
			`code point count ${codePointCount} exceeds ${MAX_MESSAGE_CODE_POINT_COUNT}`,
			{ code_point_count: codePointCount }
		)
	}
	if (containsPassphrase(input)) {
		throw new InputError(
			'contains_passphrase',
			"text contains the account's passphrase"
		)
	}
}
