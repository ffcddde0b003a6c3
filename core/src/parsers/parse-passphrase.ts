import { validateMnemonic } from 'bip39'

import {
	PASSPHRASE_WORDS,
	PASSPHRASE_WORD_COUNT,
	isPassphraseWord
} from '../adamant/passphrase'
import { InputError } from '../errors/input-error'

import { removeInvisibleCharacters } from './remove-invisible-characters'

const SEPARATOR_PATTERN = /[\s\d.,;:()"'`«»‹›‘-‟‐-―•-]+/

function normalizeText(text: string): string {
	return removeInvisibleCharacters(text).normalize('NFKD').toLowerCase()
}

/**
 * The lower-case words of `text`, without numbering and punctuation. It checks
 * nothing: call `hasOrderedNumbering` before the numbers are discarded.
 */
export function splitPassphraseWords(text: string): string[] {
	return normalizeText(text)
		.split(SEPARATOR_PATTERN)
		.filter(word => word !== '')
}

/**
 * False for a two-column list that was copied row by row. About 1 in 16 such
 * permutations passes the checksum and opens an unrelated account.
 */
export function hasOrderedNumbering(text: string): boolean {
	const numbers: string[] = normalizeText(text).match(/\d+/g) ?? []
	return numbers.every((number, index) => Number(number) === index + 1)
}

/** Returns the normalized passphrase, from which every key is derived. */
export function parsePassphrase(text: string): string {
	const words = splitPassphraseWords(text)
	if (words.length !== PASSPHRASE_WORD_COUNT) {
		throw new InputError(
			'word_count',
			`word count is ${words.length}, expected ${PASSPHRASE_WORD_COUNT}`,
			{ word_count: words.length }
		)
	}
	if (!hasOrderedNumbering(text)) {
		throw new InputError(
			'numbering_order',
			'numbering is not consecutive from 1'
		)
	}
	const wordIndex = words.findIndex(word => !isPassphraseWord(word))
	if (wordIndex !== -1) {
		throw new InputError(
			'unknown_word',
			`word at index ${wordIndex} is not in the BIP-39 list`,
			{ word_index: wordIndex }
		)
	}
	const passphrase = words.join(' ')
	if (!validateMnemonic(passphrase, PASSPHRASE_WORDS)) {
		throw new InputError(
			'invalid_checksum',
			'BIP-39 checksum does not match'
		)
	}
	return passphrase
}
